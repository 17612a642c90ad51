import path from 'node:path';
import { installChromium } from './lib/chromium.js';
import { MOBILE, ROOT, Stop, announce, run, runPackage, script } from './lib/commands.js';
import { filesBelow } from './lib/files.js';
import { installPackages } from './lib/packages.js';
import { buildWeb } from './lib/web-build.js';

/** Every test file but the app's, which jest runs. Node 20's runner takes no patterns. */
const nodeTests = () =>
  filesBelow(ROOT, ['mobile', 'build', 'data', 'data-demo'])
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => path.relative(ROOT, file));

async function runNodeTests() {
  const { findPostgres, startPostgres } = await import('../backend/testing/postgres.js');
  const given = process.env.TEST_DATABASE_URL;
  const postgres = !given && findPostgres() ? await startPostgres() : null;
  const url = given ?? postgres?.url;
  if (!url) announce('PostgreSQL is not installed, so the backend is tested on SQLite alone');
  // Ctrl+C ends the tests, and this process must outlive them to stop PostgreSQL.
  const outlive = () => {};
  process.on('SIGINT', outlive);
  try {
    await run(process.execPath, ['--test', '--test-reporter=spec', ...nodeTests()], {
      name: 'The rules and backend tests',
      env: { TEST_DATABASE_URL: url },
    });
  } finally {
    await postgres?.stop();
    process.off('SIGINT', outlive);
  }
}

const STAGES = {
  async lint() {
    await runPackage('eslint', ['--max-warnings', '0', '.']);
    await runPackage('prettier', ['--check', '.']);
  },
  backend: runNodeTests,
  app: () => runPackage('jest', [], { cwd: MOBILE }),
  async browser() {
    await installChromium();
    await buildWeb();
    await runPackage('@playwright/test', ['test']);
  },
};

// `npm test` runs every stage; `npm test -- lint app` only those named.
await script(async () => {
  const named = process.argv.slice(2);
  const unknown = named.find((stage) => !Object.hasOwn(STAGES, stage));
  if (unknown)
    throw new Stop(`There is no stage "${unknown}". Choose from: ${Object.keys(STAGES).join(', ')}.`);
  await installPackages();
  for (const stage of named.length ? named : Object.keys(STAGES)) {
    announce(`Testing: ${stage}`);
    await STAGES[stage]();
  }
});
