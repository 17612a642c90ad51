import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

// The default page cost is that of a spinning disk, and makes the planner scan tables in place of their indexes.
export const POSTGRES_OPTIONS = '-c jit=off -c random_page_cost=1.1';

function openPool(connectionString, options, max) {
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
  return Object.assign(new Kysely({ ...options, dialect: new PostgresDialect({ pool }) }), {
    engine: 'postgres',
  });
}

/** Second connections have a `spare` pool, or requests that hold one each could wait on each other for ever. */
export function openPostgres(connectionString, options) {
  const db = openPool(connectionString, options, 10);
  const spare = openPool(connectionString, options, 2);
  const destroy = db.destroy.bind(db);
  return Object.assign(db, { spare, destroy: () => destroy().finally(() => spare.destroy()) });
}
