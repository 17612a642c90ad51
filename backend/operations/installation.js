import { sql } from 'kysely';
import { openDatabase } from '../core/database.js';
import { inSnapshot } from '../core/snapshot.js';
import { openMediaStore } from '../core/media-store.js';
import { allTables, inBatches } from '../core/tables.js';
import { openLedger } from './ledger.js';

/** Runs `work({db, media})` on the data that these settings name. */
export async function withData(settings, work) {
  const db = await openDatabase(settings);
  try {
    return await work({ db, media: openMediaStore(settings) });
  } finally {
    await db.destroy();
  }
}

export async function withLedger(settings, work) {
  const ledger = openLedger(settings);
  try {
    return await work(ledger);
  } finally {
    ledger.close();
  }
}

/** Whether no business was ever set up here. */
export async function isBlank(db) {
  const any = (table) => db.selectFrom(table).select('id').limit(1).executeTakeFirst();
  return !(await any('businesses')) && !(await any('deletionRequests'));
}

async function copyPictures(rows, from, to) {
  for (const { businessId, key } of rows) {
    const business = { id: businessId };
    await to.media.put({ ...to, business }, key, await from.media.get({ ...from, business }, key));
  }
}

/**
 * Copies one moment of `source` to the other engine, in one transaction. A PostgreSQL target is
 * emptied first; a SQLite one is always a new file.
 */
export async function copyData(source, target) {
  const tables = await allTables();
  const intoPostgres = target.db.engine === 'postgres';
  await inSnapshot(source, (from) =>
    target.db.transaction().execute(async (db) => {
      if (intoPostgres)
        await sql`truncate ${sql.join(tables.map(({ name }) => sql.table(name)))}`.execute(db);
      for (const { name, columns, key } of tables) {
        for await (const rows of inBatches(from.db.withoutPlugins().selectFrom(name).select(columns), key)) {
          await db.insertInto(name).values(rows).execute();
          if (name === 'media') await copyPictures(rows, from, { ...target, db });
        }
        // Without statistics, the next tables' foreign keys may be checked through the wrong index.
        if (intoPostgres) await sql`analyze ${sql.table(name)}`.execute(db);
      }
    }),
  );
}
