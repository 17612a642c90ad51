import { statSync } from 'node:fs';
import path from 'node:path';
import { ROOT, runExpo, script, Stop } from './lib/commands.js';
import { filesBelow } from './lib/files.js';
import { installPackages } from './lib/packages.js';

const OUT = path.join(ROOT, 'build', 'phone');
const MOST_ANDROID_MB = 5;

// The bundles catch imports that only the browser accepts, and need no Android or Apple SDK.
await script(async () => {
  await installPackages();
  // The Hermes compiler is not published for Linux on Arm.
  const plain = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  // As in a Gradle release build, whose `-output-source-map` moves the debug information out of the bundle.
  const release = ['--source-maps', ...plain];
  await runExpo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', OUT, ...release]);
  for (const bundle of filesBelow(path.join(OUT, '_expo')).filter((file) => !file.endsWith('.map'))) {
    const platform = path.basename(path.dirname(bundle));
    const megabytes = statSync(bundle).size / 1e6;
    console.log(`${platform}: ${megabytes.toFixed(2)} MB`);
    if (platform === 'android' && megabytes >= MOST_ANDROID_MB)
      throw new Stop(`The Android bundle must stay under ${MOST_ANDROID_MB} MB.`);
  }
});
