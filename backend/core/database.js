import { Kysely } from 'kysely';
import { decodingPlugin } from './columns.js';
import { migrate } from './migrate.js';
import { sqliteEngine } from './sqlite.js';

/** Where the engine has a spare connection, `inTwinOf(snapshot, read)` reads that snapshot's rows on it. */
function connect({ engine, dialect, spareDialect, joinSnapshot }, log) {
  const open = (chosen) =>
    Object.assign(new Kysely({ dialect: chosen, plugins: [decodingPlugin], log }), { engine });
  const db = open(dialect);
  if (!spareDialect) return db;
  const spare = open(spareDialect);
  const destroy = db.destroy.bind(db);
  return Object.assign(db, {
    inTwinOf: (snapshot, read) => joinSnapshot(spare, snapshot, read),
    destroy: () => spare.destroy().finally(destroy),
  });
}

/** A migrated Kysely database whose `engine` is 'sqlite' or 'postgres'. `log` hears every query. */
export async function openDatabase({ databaseUrl, dataDir }, { log } = {}) {
  const db = connect(
    databaseUrl ? (await import('./postgres.js')).postgresEngine(databaseUrl) : sqliteEngine(dataDir),
    log,
  );
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

export const checkDatabase = (db) => db.selectFrom('migrations').select('name').limit(1).execute();
