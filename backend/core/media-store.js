import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

/**
 * Where uploaded bytes live. The `media` table always lists them; `put` runs inside the write that
 * adds the row. Keys are validated uuids, so they are safe as file names.
 */

export const mediaFolder = (dataDir) => join(dataDir, 'media');

function inFolder(root) {
  return {
    async put({ business }, key, bytes) {
      const folder = join(root, business.id);
      await mkdir(folder, { recursive: true, mode: 0o700 });
      await writeFile(join(folder, key), bytes, { flush: true });
      if (process.platform === 'win32') return;
      // A new file's name survives a power cut only once its folder is flushed too.
      const entry = await open(folder);
      await entry.sync().finally(() => entry.close());
    },
    get: ({ business }, key) => readFile(join(root, business.id, key)),
    removeBusiness: (businessId) => rm(join(root, businessId), { recursive: true, force: true }),
  };
}

/** Several processes share PostgreSQL but no disk, so the bytes go in the row, and go with it. */
const inDatabase = {
  put: ({ db, business }, key, bytes) =>
    db
      .updateTable('media')
      .set({ bytes })
      .where('businessId', '=', business.id)
      .where('key', '=', key)
      .execute(),
  async get({ db, business }, key) {
    const row = db
      .selectFrom('media')
      .select('bytes')
      .where('businessId', '=', business.id)
      .where('key', '=', key);
    return (await row.executeTakeFirstOrThrow()).bytes;
  },
  removeBusiness: async () => {},
};

export const openMediaStore = ({ databaseUrl, dataDir }) =>
  databaseUrl || !dataDir ? inDatabase : inFolder(mediaFolder(dataDir));
