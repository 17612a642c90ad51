import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SqliteDialect } from 'kysely';

const KEPT_STATEMENTS = 500;

export const SQLITE_PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = ON',
  'cache_size = -26000',
];

export const sqliteFile = (dataDir) => join(dataDir, 'bilty.sqlite');

/** Rows made here from the driver's arrays cost half as much as the driver's own objects. */
function withQuickRows(statement) {
  if (!statement.reader) return statement;
  statement.raw();
  let names = [];
  let blank;
  function toRow(values) {
    // This holds for the first row, and again when a migration has widened a `select *`.
    if (values.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    const row = { ...blank };
    for (let place = 0; place < names.length; place++) row[names[place]] = values[place];
    return row;
  }
  return { reader: true, all: (parameters) => statement.all(parameters).map(toRow) };
}

/** Without a data folder, the database lives in memory. */
export function sqliteDialect(dataDir) {
  if (dataDir) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const sqlite = new Sqlite(dataDir ? sqliteFile(dataDir) : ':memory:');
  for (const pragma of SQLITE_PRAGMAS) sqlite.pragma(pragma);

  // Kysely prepares every query anew, which costs more than running most of them.
  const statements = new Map();
  function prepare(text) {
    if (!statements.has(text)) {
      if (statements.size >= KEPT_STATEMENTS) statements.delete(statements.keys().next().value);
      statements.set(text, withQuickRows(sqlite.prepare(text)));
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
