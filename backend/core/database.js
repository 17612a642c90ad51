import { Kysely } from 'kysely';
import { decodingPlugin } from './columns.js';
import { migrate } from './migrate.js';
import { sqliteDialect } from './sqlite.js';

/** A migrated Kysely database whose `engine` is 'sqlite' or 'postgres'. `log` hears every query. */
export async function openDatabase({ databaseUrl, dataDir }, { log } = {}) {
  const options = { plugins: [decodingPlugin], log };
  const db = databaseUrl
    ? (await import('./postgres.js')).openPostgres(databaseUrl, options)
    : Object.assign(new Kysely({ ...options, dialect: sqliteDialect(dataDir) }), { engine: 'sqlite' });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

export const checkDatabase = (db) => db.selectFrom('migrations').select('name').limit(1).execute();
