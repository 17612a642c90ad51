import { PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { inSnapshot } from './snapshot.js';

// The default page cost is that of a spinning disk, and makes the planner scan tables in place of their indexes.
export const POSTGRES_OPTIONS = '-c jit=off -c random_page_cost=1.1';

function poolOf(connectionString, max) {
  // Amounts and their sums stay far below 2^53.
  const types = new pg.TypeOverrides();
  for (const type of [pg.types.builtins.INT8, pg.types.builtins.NUMERIC]) types.setTypeParser(type, Number);
  const pool = new pg.Pool({
    connectionString,
    max,
    types,
    connectionTimeoutMillis: 10_000,
    options: POSTGRES_OPTIONS,
  });
  // A lost connection fails the query that is using it; unheard, its event would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

async function joinSnapshot(spare, snapshot, read) {
  const { rows } = await sql`select pg_export_snapshot() as name`.execute(snapshot);
  return inSnapshot({ db: spare }, async ({ db }) => {
    await sql`set transaction snapshot ${sql.lit(rows[0].name)}`.execute(db);
    return read(db);
  });
}

/** Second connections have their own pool, or requests that hold one each could wait on each other for ever. */
export const postgresEngine = (connectionString) => ({
  engine: 'postgres',
  dialect: poolOf(connectionString, 10),
  spareDialect: poolOf(connectionString, 2),
  joinSnapshot,
});
