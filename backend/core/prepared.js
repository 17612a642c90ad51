import { boundedCache } from './bounded-cache.js';

const COMPILED = { sqlite: boundedCache(500), postgres: boundedCache(500) };

/**
 * The rows of a query that is built only once, since building a small one costs more than running it.
 * `build(slots)` gets a stand-in for each of `values`; whatever else shapes its SQL must be in `name`.
 */
export async function runPrepared(db, name, values, build) {
  const fields = Object.keys(values);
  const query = COMPILED[db.engine](`${name} ${fields}`, () =>
    build(Object.fromEntries(fields.map((field) => [field, Symbol(field)]))).compile(),
  );
  const parameters = query.parameters.map((slot) => {
    // It would be sent again for every later caller, whatever their business.
    if (typeof slot !== 'symbol') throw new TypeError(`The query "${name}" binds a value that is not a slot`);
    return values[slot.description];
  });
  return (await db.executeQuery({ ...query, parameters })).rows;
}

export const insertPrepared = (db, table, row) =>
  runPrepared(db, `insert ${table}`, row, (slots) => db.insertInto(table).values(slots));
