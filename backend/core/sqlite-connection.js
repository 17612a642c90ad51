import Sqlite from 'better-sqlite3';
import { boundedCache } from './bounded-cache.js';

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

/** As much of the driver's database as Kysely uses. */
export function connectSqlite(file, pragmas) {
  const sqlite = new Sqlite(file);
  for (const pragma of pragmas) sqlite.pragma(pragma);
  // Kysely prepares every query anew, which costs more than running most of them.
  const statements = boundedCache(500);
  return {
    prepare: (text) => statements(text, () => withQuickRows(sqlite.prepare(text))),
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
}
