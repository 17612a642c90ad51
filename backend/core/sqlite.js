import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { SqliteDialect } from 'kysely';
import { connectSqlite } from './sqlite-connection.js';
import { readerDialect } from './sqlite-reader.js';

export const SQLITE_PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = ON',
  'cache_size = -16000',
];

export const sqliteFile = (dataDir) => join(dataDir, 'bilty.sqlite');

/** Without a data folder, the database lives in memory, where no second connection can reach it. */
export function sqliteEngine(dataDir) {
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = dataDir && sqliteFile(dataDir);
  return {
    engine: 'sqlite',
    dialect: new SqliteDialect({ database: connectSqlite(file || ':memory:', SQLITE_PRAGMAS) }),
    spareDialect: file && readerDialect(file),
    // A snapshot holds the only connection that writes, so the reader sees the same rows.
    joinSnapshot: (spare, _snapshot, read) => read(spare),
  };
}
