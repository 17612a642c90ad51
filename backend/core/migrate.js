import { readdirSync } from 'node:fs';
import { inTransaction } from './transaction.js';

const FOLDER = new URL('../migrations/', import.meta.url);
// Any number that every server process agrees on.
const MIGRATION_LOCK = 4_172_027;

const knownMigrations = () =>
  readdirSync(FOLDER)
    .filter((file) => /^\d{3}-[\w-]+\.js$/.test(file))
    .map((file) => file.slice(0, -3))
    .sort();

/**
 * Applies what is missing in one transaction, so a crash leaves the database as it was. Kysely's
 * own migrator uses no transaction on SQLite. A migration exports `up(db, engine)`.
 */
export function migrate(database) {
  return inTransaction(database, async (db) => {
    if (db.engine === 'postgres') {
      await db
        .selectNoFrom((eb) => eb.fn('pg_advisory_xact_lock', [eb.lit(MIGRATION_LOCK)]).as('lock'))
        .execute();
    }
    await db.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (c) => c.primaryKey())
      .execute();
    const applied = (await db.selectFrom('migrations').select('name').execute()).map((row) => row.name);
    const known = knownMigrations();
    const unknown = applied.find((name) => !known.includes(name));
    if (unknown) {
      throw new Error(
        `This database was written by a newer Bilty (it has "${unknown}"). Upgrade Bilty to open it.`,
      );
    }
    for (const name of known.filter((candidate) => !applied.includes(candidate))) {
      const { up } = await import(new URL(`${name}.js`, FOLDER));
      await up(db, db.engine);
      await db.insertInto('migrations').values({ name }).execute();
    }
  });
}
