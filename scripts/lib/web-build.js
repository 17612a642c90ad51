import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { MOBILE, ROOT, Stop, announce, runExpo } from './commands.js';
import { filesBelow } from './files.js';

const STAMP = 'sources.sha256';

/** By content, because a checkout or a copy changes every file's date. */
function sourcesHash() {
  const sources = [
    path.join(ROOT, 'package-lock.json'),
    ...filesBelow(path.join(ROOT, 'domain')),
    ...filesBelow(MOBILE, ['testing', 'android', 'ios']),
  ].filter((file) => !file.endsWith('.test.js'));
  const hash = createHash('sha256');
  for (const file of sources) hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex');
}

/** Builds the browser version into `out`, unless what is there was built from today's sources. */
export async function buildWeb(out = path.join(ROOT, 'build', 'web')) {
  const hash = sourcesHash();
  const stamp = path.join(out, STAMP);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;
  if (existsSync(out) && !existsSync(stamp) && filesBelow(out).length > 0) {
    throw new Stop(`${out} holds other files, which a build would replace. Choose an empty folder.`);
  }

  announce('Building the browser version. This takes about a minute.');
  mkdirSync(path.dirname(out), { recursive: true });
  // Built aside, so that a failed build leaves the last good one in place.
  const aside = mkdtempSync(`${out}-`);
  try {
    const built = path.join(aside, 'web');
    await runExpo(['export', '--platform', 'web', '--output-dir', built], {
      env: { NODE_ENV: 'production' },
      // `npm pack` runs this, and its own standard output must stay the name of the archive.
      stdio: ['ignore', process.stderr, process.stderr],
    });
    writeFileSync(path.join(built, STAMP), hash);
    rmSync(out, { recursive: true, force: true });
    renameSync(built, out);
  } finally {
    rmSync(aside, { recursive: true, force: true });
  }
}
