import { buildApp } from '../app.js';
import { systemClock } from '../core/clock.js';
import { openDatabase } from '../core/database.js';
import { openMediaStore } from '../core/media-store.js';
import { createSender } from '../core/senders.js';

/** The running server with its upkeep: `{port, db, stop()}`. Stopping lets requests in flight finish. */
export async function startServer(
  settings,
  { clock = systemClock, sender = createSender(settings), ...options } = {},
) {
  const db = await openDatabase(settings);
  const media = openMediaStore(settings);
  try {
    const app = await buildApp({ settings, db, clock, media, sender, ...options });
    await app.listen({ port: settings.port, host: settings.host });
    return { port: app.server.address().port, db, stop: () => app.close().then(() => db.destroy()) };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
