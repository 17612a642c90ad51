import { buildApp } from '../app.js';
import { systemClock } from '../core/clock.js';
import { openDatabase } from '../core/database.js';
import { openMediaStore } from '../core/media-store.js';
import { createSender } from '../core/senders.js';
import { openLedger } from './ledger.js';
import { startUpkeep } from './upkeep.js';

/** Browsers keep connections open, which would hold a closing server up long after its last answer. */
function hangUpOnceAnswered(app) {
  let unanswered = 0;
  let closing = false;
  const hangUp = () => closing && !unanswered && app.server.closeAllConnections();
  app.server.on('request', (_request, response) => {
    unanswered += 1;
    response.on('close', () => {
      unanswered -= 1;
      hangUp();
    });
  });
  app.addHook('preClose', async () => {
    closing = true;
    setImmediate(hangUp);
  });
}

/**
 * The running server: `{port, db, runUpkeep(), stop()}`. Stopping lets requests in flight finish.
 * Other `options` go to `buildApp`.
 */
export async function startServer(
  settings,
  { clock = systemClock, sender = createSender(settings), ...options } = {},
) {
  const closers = [];
  async function stop() {
    while (closers.length) await closers.pop()();
  }

  try {
    const db = await openDatabase(settings);
    closers.push(() => db.destroy());
    const ledger = openLedger(settings);
    closers.push(ledger.close);
    const shared = { settings, db, clock, media: openMediaStore(settings) };
    const upkeep = await startUpkeep({ ...shared, ledger });
    closers.push(upkeep.stop);
    const app = await buildApp({ ...shared, sender, onCommit: ledger.onCommit, ...options });
    closers.push(() => app.close());
    hangUpOnceAnswered(app);
    await app.listen({ port: settings.port, host: settings.host });
    return { port: app.server.address().port, db, runUpkeep: upkeep.run, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
