import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT, script } from './lib/commands.js';
import { installPackages } from './lib/packages.js';
import { buildWeb } from './lib/web-build.js';

// `launch.js FILE [arguments]` gets the checkout ready, then runs FILE as if Node had been given it.
await script(async () => {
  await installPackages();
  await buildWeb();
  process.argv.splice(1, 2, path.join(ROOT, process.argv[2]));
  await import(pathToFileURL(process.argv[1]));
});
