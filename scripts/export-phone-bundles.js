import { statSync } from 'node:fs';
import path from 'node:path';
import { ROOT, runExpo, script } from './lib/commands.js';
import { filesBelow } from './lib/files.js';
import { installPackages } from './lib/packages.js';

const OUT = path.join(ROOT, 'build', 'phone');

// The bundles catch imports that only the browser accepts, and need no Android or Apple SDK.
await script(async () => {
  await installPackages();
  // The Hermes compiler is not published for Linux on Arm.
  const plain = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  await runExpo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', OUT, ...plain]);
  for (const bundle of filesBelow(path.join(OUT, '_expo'))) {
    console.log(`${path.basename(path.dirname(bundle))}: ${(statSync(bundle).size / 1e6).toFixed(2)} MB`);
  }
});
