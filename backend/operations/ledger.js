import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';

const FORMAT = 1;

const LAYOUT = `
  create table if not exists businesses (id text primary key, complete integer not null);
  create table if not exists counters (businessId text, series text, year integer, next integer not null,
    primary key (businessId, series, year));
  create table if not exists erasedCustomers (businessId text, id text, primary key (businessId, id));
  create table if not exists deletionRequests (businessId text, id text, memberId text, scope text,
    status text, requestedAt text, purgeAt text, primary key (businessId, id));
  pragma user_version = ${FORMAT}`;

const NOTE = {
  businesses: `insert into businesses values (@id, @complete)
    on conflict do update set complete = excluded.complete`,
  counters: `insert into counters values (@businessId, @series, @year, @next)
    on conflict do update set next = max(next, excluded.next)`,
  erasedCustomers: 'insert into erasedCustomers values (@businessId, @id) on conflict do nothing',
  deletionRequests: `insert into deletionRequests values (@businessId, @id, @memberId, @scope, @status, @requestedAt, @purgeAt)
    on conflict do update set status = excluded.status, purgeAt = excluded.purgeAt where status = 'pending'`,
};

async function readFacts(db) {
  const businesses = await db.selectFrom('businesses').select(['id', 'numbersConfirmed']).execute();
  return {
    counters: await db.selectFrom('counters').selectAll().execute(),
    erasedCustomers: await db
      .selectFrom('customers')
      .select(['businessId', 'id'])
      .where('erasedAt', 'is not', null)
      .execute(),
    deletionRequests: await db.selectFrom('deletionRequests').selectAll().execute(),
    businesses: businesses.map(({ id, numbersConfirmed }) => ({ id, complete: Number(numbersConfirmed) })),
  };
}

function openFile(file) {
  const sqlite = new Sqlite(file);
  try {
    if (sqlite.pragma('user_version', { simple: true }) > FORMAT) throw new Error('a newer Bilty wrote it');
    // Commits are not flushed: what a power cut takes from here, `catchUp` copies again from the database.
    sqlite.exec(`pragma journal_mode = wal; pragma synchronous = normal; ${LAYOUT}`);
    return sqlite;
  } catch (error) {
    sqlite.close();
    throw new Error(`The ledger ${file} cannot be opened: ${error.message}.`);
  }
}

/**
 * What a restore must never undo: the highest numbers, and who was deleted. It is a file of its own,
 * in no backup, and holds only ids. A business is `complete` when every number it has used is here.
 */
export function openLedger({ dataDir, ledgerDir = dataDir }) {
  mkdirSync(ledgerDir, { recursive: true, mode: 0o700 });
  const sqlite = openFile(join(ledgerDir, 'ledger.sqlite'));
  const statements = Object.fromEntries(
    Object.entries(NOTE).map(([table, text]) => [table, sqlite.prepare(text)]),
  );
  const { immediate: note } = sqlite.transaction((facts) => {
    for (const [table, rows] of Object.entries(facts)) for (const row of rows) statements[table].run(row);
  });

  return {
    onCommit({ businessId, numbers = [], erased = [], deletionRequests = [] }) {
      const own = (row) => ({ ...row, businessId });
      try {
        note({ counters: numbers.map(own), erasedCustomers: erased.map(own), deletionRequests });
      } catch (error) {
        // The change itself is saved, so its caller must not be told that it failed.
        console.error(`The ledger missed a change, and will catch up within the hour: ${error.message}`);
      }
    },
    /** Adds what other machines wrote, and whatever a crash kept from reaching here. */
    catchUp: async (db) => note(await readFacts(db)),
    read: () =>
      Object.fromEntries(
        Object.keys(NOTE).map((table) => [table, sqlite.prepare(`select * from ${table}`).all()]),
      ),
    close: () => sqlite.close(),
  };
}
