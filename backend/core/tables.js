import { sql } from 'kysely';
import { openDatabase } from './database.js';

const BATCH = 200;

async function readLayout() {
  const db = await openDatabase({});
  const { rows } = await sql`
    select t.name as "table", c.name as "column", c.pk as "place"
    from sqlite_schema t, pragma_table_info(t.name) c
    where t.type = 'table' and t.name <> 'migrations' and t.name not like 'sqlite%'
    order by t.rowid, c.cid`.execute(db);
  await db.destroy();
  return [...new Set(rows.map((row) => row.table))].map((name) => {
    // A picture's bytes are reached through the media store, wherever they lie.
    const own = rows.filter((row) => row.table === name && row.column !== 'bytes');
    const key = own.filter((row) => row.place).sort((a, b) => a.place - b.place);
    return { name, columns: own.map((row) => row.column), key: key.map((row) => row.column) };
  });
}

let layout;

/**
 * Every table as `{name, columns, key}`, each after those that it refers to. Both engines have the
 * same layout, so it is read from an empty SQLite: a new migration's table is then exported, backed
 * up and purged without being listed anywhere.
 */
export const allTables = () => (layout ??= readLayout());

export const businessTables = async () => (await allTables()).filter(({ key }) => key[0] === 'businessId');

/** The rows of `query` in the order of a table's `key`, some at a time, letting other requests in between. */
export async function* inBatches(query, key) {
  const ordered = key.reduce((sorted, column) => sorted.orderBy(column), query).limit(BATCH);
  const after = (row) =>
    sql`(${sql.join(key.map(sql.ref))}) > (${sql.join(key.map((column) => row[column]))})`;
  let rows = await ordered.execute();
  while (rows.length) {
    yield rows;
    await new Promise(setImmediate);
    rows = await ordered.where(after(rows.at(-1))).execute();
  }
}

/** SQLite's log keeps old versions of changed pages until it is emptied. */
export async function emptyLog(db) {
  if (db.engine !== 'sqlite') return;
  const { rows } = await sql`pragma wal_checkpoint(truncate)`.execute(db);
  if (rows[0].busy)
    throw new Error('Another program is reading the database, so its log could not be emptied.');
}

/** Clears away what deleted rows left in the database's files. */
export async function scrub(db) {
  await sql`vacuum`.execute(db);
  await emptyLog(db);
}

/** Until it has measured fast-growing tables, PostgreSQL checks their foreign keys by scanning a whole business. */
export async function refreshStatistics(db, tables) {
  if (db.engine === 'postgres')
    await sql`analyze (skip_locked) ${sql.join(tables.map((name) => sql.table(name)))}`.execute(db);
}
