import { setAside } from './backups.js';
import { emptyFolder, requireDatabase, requireStopped } from './data-folder.js';
import { copyData, isBlank, withData } from './installation.js';

/**
 * Moves the SQLite data in `dataDir` into the empty PostgreSQL at `databaseUrl`. The old files become
 * a backup, whose folder this resolves to: left in place, no deletion would ever reach them.
 */
export async function moveToPostgres(settings, { now }) {
  if (!settings.databaseUrl)
    throw new Error('Set DATABASE_URL to the empty PostgreSQL database to move into.');
  const old = { ...settings, databaseUrl: undefined };
  requireDatabase(old.dataDir);
  requireStopped(old.dataDir);
  await withData(settings, async (target) => {
    if (!(await isBlank(target.db)))
      throw new Error('That PostgreSQL database already holds a business. Use an empty one.');
    await withData(old, (source) => copyData(source, target));
  });
  const kept = await setAside(old, now, 'before-move');
  await emptyFolder(old.dataDir);
  return kept;
}
