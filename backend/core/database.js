import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';
import { decodingPlugin } from './columns.js';
import { migrate } from './migrate.js';

const KEPT_STATEMENTS = 500;

export const SQLITE_PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = ON',
  'cache_size = -48000',
];

export const sqliteFile = (dataDir) => join(dataDir, 'bilty.sqlite');

/** Without a data folder, the database lives in memory. */
function sqliteDialect(dataDir) {
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const sqlite = new Sqlite(dataDir ? sqliteFile(dataDir) : ':memory:');
  for (const pragma of SQLITE_PRAGMAS) sqlite.pragma(pragma);

  // Kysely prepares every query anew, which costs more than running most of them.
  const statements = new Map();
  function prepare(text) {
    if (!statements.has(text)) {
      if (statements.size >= KEPT_STATEMENTS) statements.delete(statements.keys().next().value);
      statements.set(text, sqlite.prepare(text));
    }
    return statements.get(text);
  }
  return new SqliteDialect({
    database: {
      prepare,
      close: () => sqlite.close(),
      get inTransaction() {
        return sqlite.inTransaction;
      },
    },
  });
}

function postgresDialect(connectionString) {
  // Amounts and their sums stay far below 2^53.
  const types = new pg.TypeOverrides();
  for (const type of [pg.types.builtins.INT8, pg.types.builtins.NUMERIC]) types.setTypeParser(type, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    options: '-c jit=off',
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
