import { runExpo, script } from './lib/commands.js';
import { installPackages } from './lib/packages.js';

await script(async () => {
  await installPackages();
  // A phone reaches the API over the local network, not on the loopback address.
  process.env.HOST ??= '0.0.0.0';
  const { stop } = await import('../backend/server.js');
  try {
    await runExpo(['start', ...process.argv.slice(2)]);
  } finally {
    await stop();
  }
});
