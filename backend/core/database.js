import { Kysely } from 'kysely';
import { decodingPlugin } from './columns.js';
import { migrate } from './migrate.js';
import { sqliteDialect } from './sqlite.js';

/** A migrated Kysely database whose `engine` is 'sqlite' or 'postgres'. `log` hears every query. */
export async function openDatabase({ databaseUrl, dataDir }, { log } = {}) {
  const dialect = databaseUrl
    ? (await import('./postgres.js')).postgresDialect(databaseUrl)
    : sqliteDialect(dataDir);
  const db = new Kysely({ dialect, plugins: [decodingPlugin], log });
  db.engine = databaseUrl ? 'postgres' : 'sqlite';
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

/** Runs `read(ctx)` on one unchanging view of the data, so that figures from several queries agree. */
export function inSnapshot(ctx, read) {
  const transaction = ctx.db.transaction();
  const steady =
    ctx.db.engine === 'postgres' ? transaction.setIsolationLevel('repeatable read') : transaction;
  return steady.execute((db) => read({ ...ctx, db }));
}

export const checkDatabase = (db) => db.selectFrom('migrations').select('name').limit(1).execute();
