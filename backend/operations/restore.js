import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { join } from 'node:path';
import { sqliteFile } from '../core/sqlite.js';
import { mediaFolder } from '../core/media-store.js';
import { scrub } from '../core/tables.js';
import { setAside } from './backups.js';
import {
  copyFolder,
  emptyFolder,
  makeFolder,
  remove,
  requireDatabase,
  requireSound,
  requireStopped,
} from './data-folder.js';
import { copyData, withData, withLedger } from './installation.js';
import { replayLedger } from './replay.js';

async function install(settings, staged) {
  if (settings.databaseUrl) {
    return withData({ dataDir: staged }, (source) =>
      withData(settings, (target) => copyData(source, target)),
    );
  }
  await emptyFolder(settings.dataDir);
  await makeFolder(mediaFolder(staged));
  for (const part of [mediaFolder, sqliteFile]) await rename(part(staged), part(settings.dataDir));
}

/**
 * Replaces the installation's data with a backup's, prepared on a copy so that a bad backup changes
 * nothing. `confirmNumbers` says that the ledger may have missed numbers. Resolves to `replaced`, the
 * backup of what was there, with what `replayLedger` gives.
 */
export async function restore(settings, folder, { now, confirmNumbers = false }) {
  const { dataDir, databaseUrl } = settings;
  requireDatabase(folder);
  if (!databaseUrl) requireStopped(dataDir);
  const hasData = databaseUrl || existsSync(sqliteFile(dataDir));
  const staged = join(dataDir, 'restoring');

  return withLedger(settings, async (ledger) => {
    const catchUp = () => withData(settings, ({ db }) => ledger.catchUp(db));
    try {
      await remove(staged);
      await copyFolder(folder, staged);
      requireSound(staged);
      // A damaged database is the usual reason for a restore, and then the ledger alone must do.
      if (hasData)
        await catchUp().catch((error) => console.error(`The present data cannot be read: ${error.message}`));
      const facts = { ...ledger.read(), ...(confirmNumbers && { businesses: [] }) };
      const toCheck = await withData({ dataDir: staged }, async (copy) => {
        const names = await replayLedger(copy, facts, now);
        await scrub(copy.db);
        return names;
      });
      const replaced = hasData ? await setAside(settings, now, 'before-restore') : null;
      await install(settings, staged);
      await catchUp();
      return { replaced, ...toCheck };
    } finally {
      await remove(staged);
    }
  });
}
