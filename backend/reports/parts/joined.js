import { sql } from 'kysely';

/**
 * Many small values are far cheaper to fetch as one text than as a row each. `value` must be valid
 * JSON, such as a number or an id in quotes, and never users' text. Nulls are left out.
 */
export const joined = (value) => sql`string_agg(cast(${value} as text), ',')`;

/** The values in some such texts. */
export const unjoined = (texts) => JSON.parse(`[${texts.filter((text) => text !== null)}]`);
