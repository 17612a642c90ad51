import { toIso, toMs } from '#domain/days.js';

/**
 * A column's name says how it is stored, on both engines: `at` and `…At` as epoch milliseconds,
 * flags as 0 or 1, lists and objects as JSON text. Every query's result is decoded by these names,
 * aliases included.
 */
const INSTANT = { encode: toMs, decode: toIso };
const FLAG = { encode: Number, decode: Boolean };
const JSON_TEXT = { encode: JSON.stringify, decode: JSON.parse };

const named = (codec, names) => names.split(' ').map((name) => [name, codec]);
const CODECS = new Map([
  ...named(FLAG, 'active done dropped hasVehicle pickupLift dropLift reverseCharge numbersConfirmed'),
  ...named(
    JSON_TEXT,
    'items inventory otherSources damages photoKeys frozen prefixes sources templates result',
  ),
]);

const codecOf = (column) =>
  CODECS.get(column) ?? (column === 'at' || column.endsWith('At') ? INSTANT : undefined);

export const encodeValue = (column, value) =>
  value === null ? null : (codecOf(column)?.encode(value) ?? value);

/** A record as a row to insert or set. Undefined fields are left out. */
export function encode(record) {
  const row = {};
  for (const column in record)
    if (record[column] !== undefined) row[column] = encodeValue(column, record[column]);
  return row;
}

export const decodingPlugin = {
  transformQuery: ({ node }) => node,
  async transformResult({ result }) {
    for (const column in result.rows[0]) {
      const decode = codecOf(column)?.decode;
      if (!decode) continue;
      for (const row of result.rows) if (row[column] !== null) row[column] = decode(row[column]);
    }
    return result;
  },
};
