import { sql } from 'kysely';
import { DAY_OPERATORS } from '#domain/conditions.js';
import { DAY, startOfDay } from '#domain/days.js';
import { encodeValue } from './columns.js';

const likePattern = (text) => `%${text.replace(/[!%_]/g, '!$&')}%`;

const dayNumber = (column) =>
  sql`(${sql.ref(column)} + ${sql.lit(-startOfDay('1970-01-01'))}) / ${sql.lit(DAY)}`;

function toExpression(eb, condition, prefix) {
  if (condition.any) return eb.or(condition.any.map((conditions) => allOf(conditions, prefix)(eb)));
  const [field, operator, value] = condition;
  const column = prefix + field;
  if (operator === 'contains') return sql`${sql.ref(column)} like ${likePattern(value)} escape '!'`;
  if (DAY_OPERATORS[operator])
    return eb(dayNumber(column), DAY_OPERATORS[operator], dayNumber(prefix + value));
  const stored = Array.isArray(value)
    ? value.map((item) => encodeValue(field, item))
    : encodeValue(field, value);
  return eb(column, operator, stored);
}

/** The domain's conditions as a Kysely `where` argument. `prefix` is a table alias with its dot. */
export const allOf =
  (conditions, prefix = '') =>
  (eb) =>
    eb.and(conditions.map((condition) => toExpression(eb, condition, prefix)));

/** Starts a select on one business's rows of a table. */
export const rowsOf = (ctx, table) =>
  ctx.db.selectFrom(table).where(`${table}.businessId`, '=', ctx.business.id);

/** Keeps a statement well under both engines' limits on bound values. */
export function* inChunks(list, size = 500) {
  for (let start = 0; start < list.length; start += size) yield list.slice(start, start + size);
}
