import { PostgresDialect } from 'kysely';
import pg from 'pg';

// The default page cost is that of a spinning disk, and makes the planner scan tables in place of their indexes.
export const POSTGRES_OPTIONS = '-c jit=off -c random_page_cost=1.1';

export function postgresDialect(connectionString) {
  // Amounts and their sums stay far below 2^53.
  const types = new pg.TypeOverrides();
  for (const type of [pg.types.builtins.INT8, pg.types.builtins.NUMERIC]) types.setTypeParser(type, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    options: POSTGRES_OPTIONS,
  });
  // A lost connection fails the query that is using it; unheard, its event would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}
