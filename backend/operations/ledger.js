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
  create table if not exists members (businessId text, id text, revision integer not null, role text not null,
    active integer not null, name text, identity text, primary key (businessId, id));
  create table if not exists withdrawnInvites (businessId text, id text, primary key (businessId, id));
  pragma user_version = ${FORMAT}`;

const NOTE = {
  businesses: `insert into businesses values (@id, @complete)
    on conflict do update set complete = excluded.complete`,
  counters: `insert into counters values (@businessId, @series, @year, @next)
    on conflict do update set next = max(next, excluded.next)`,
  erasedCustomers: 'insert into erasedCustomers values (@businessId, @id) on conflict do nothing',
  deletionRequests: `insert into deletionRequests values (@businessId, @id, @memberId, @scope, @status, @requestedAt, @purgeAt)
    on conflict do update set status = excluded.status, purgeAt = excluded.purgeAt where status = 'pending'`,
  members: `insert into members values (@businessId, @id, @revision, @role, @active, @name, @identity)
    on conflict do update set revision = excluded.revision, role = excluded.role, active = excluded.active,
    name = excluded.name, identity = excluded.identity where excluded.revision > revision`,
  withdrawnInvites: 'insert into withdrawnInvites values (@businessId, @id) on conflict do nothing',
};

// The rewrite leaves no byte of a former owner's name in the file or its log.
const FORGET_DELETED = `
  delete from members where businessId in
    (select businessId from deletionRequests where scope = 'business' and status = 'done');
  vacuum;
  pragma wal_checkpoint(truncate)`;

/** Only an owner is named: one who joined after the backup may be all that the business has. */
function standingOf({ businessId, id, revision, role, active, name, identity }) {
  const person = active && role === 'owner' ? { name, identity } : { name: null, identity: null };
  return { businessId, id, revision, role, active: Number(active), ...person };
}

/** An accepted invite is removed too, but lives on as the member with its id. */
const readWithdrawnInvites = (db) =>
  db
    .selectFrom('removals as r')
    .leftJoin('members as m', (join) =>
      join.onRef('m.businessId', '=', 'r.businessId').onRef('m.id', '=', 'r.id'),
    )
    .select(['r.businessId', 'r.id'])
    .where('r.resource', '=', 'invites')
    .where('m.id', 'is', null)
    .execute();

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
    members: (await db.selectFrom('members').selectAll().execute()).map(standingOf),
    withdrawnInvites: await readWithdrawnInvites(db),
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
 * What a restore must never undo: the highest numbers, who was deleted, and who has access. It is a
 * file of its own, in no backup. A business is `complete` when every number it has used is here.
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
    onCommit({ businessId, numbers = [], erased = [], deletionRequests = [], members = [], withdrawn = [] }) {
      const own = (row) => ({ ...row, businessId });
      try {
        note({
          counters: numbers.map(own),
          erasedCustomers: erased.map(own),
          deletionRequests,
          members: members.map(standingOf),
          withdrawnInvites: withdrawn.map(own),
        });
      } catch (error) {
        // The change itself is saved, so its caller must not be told that it failed.
        console.error(`The ledger missed a change, and will catch up within the hour: ${error.message}`);
      }
    },
    /** Adds what other machines wrote, and whatever a crash kept from reaching here. */
    async catchUp(db) {
      note(await readFacts(db));
      sqlite.exec(FORGET_DELETED);
    },
    read: () =>
      Object.fromEntries(
        Object.keys(NOTE).map((table) => [table, sqlite.prepare(`select * from ${table}`).all()]),
      ),
    close: () => sqlite.close(),
  };
}
