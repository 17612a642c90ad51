import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { decodingPlugin } from './columns.js';
import { migrate } from './migrate.js';
import { sqliteDialect } from './sqlite.js';

export { sqliteFile } from './sqlite.js';

// The default page cost is that of a spinning disk, and makes the planner scan tables in place of their indexes.
export const POSTGRES_OPTIONS = '-c jit=off -c random_page_cost=1.1';

function postgresDialect(connectionString) {
  // Amounts and their sums stay far below 2^53.
  const types = new pg.TypeOverrides();
  for (const type of [pg.types.builtins.INT8, pg.types.builtins.NUMERIC]) types.setTypeParser(type, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    options: POSTGRES_OPTIONS,
  });
  // A lost connection fails the query that is using it; unheard, its event would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

/** A migrated Kysely database whose `engine` is 'sqlite' or 'postgres'. `log` hears every query. */
export async function openDatabase({ databaseUrl, dataDir }, { log } = {}) {
  const dialect = databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(dataDir);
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
