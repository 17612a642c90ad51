import { HOUR } from '#domain/days.js';
import { emptyLog } from '../core/tables.js';
import { purgeDue, sweepExpired } from '../services/purge.js';
import { backUpDaily, removeOldBackups } from './backups.js';
import { isBlank } from './installation.js';

/** A chore that fails holds up neither the others nor the server. */
const attempt = (chore, work) =>
  work().catch((error) =>
    console.error(`${chore} failed, and will be tried again within the hour: ${error.message}`),
  );

/**
 * The server's own chores, now and then hourly: `{run(), stop()}`. It resolves once what is due has
 * been deleted, while the first backup may still be going on.
 */
export async function startUpkeep({ settings, db, media, clock, ledger }) {
  async function tidy() {
    const now = clock.now();
    await attempt('Clearing expired sign-ins', () => sweepExpired({ db, now }));
    await attempt('Deleting businesses', () => purgeDue({ db, media, now }).then(() => emptyLog(db)));
    await attempt('Updating the ledger', () => ledger.catchUp(db));
  }

  const keepBackups = () =>
    attempt('The daily backup', async () => {
      // A blank database beside old backups is waiting to be restored from one.
      if (await isBlank(db)) return;
      await removeOldBackups(settings, clock.now());
      if (settings.dailyBackup) await backUpDaily(settings, { db, media }, clock.now());
    });

  await tidy();
  let busy = keepBackups();
  const run = () => (busy = busy.then(tidy).then(keepBackups));
  const timer = setInterval(run, HOUR);
  return {
    run,
    stop() {
      clearInterval(timer);
      return busy;
    },
  };
}
