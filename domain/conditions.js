import { dayOf } from './days.js';

/**
 * A filter is data, so that the phone and the database apply the same one.
 * A condition is `[field, operator, value]`, or `{any: [conditions, …]}` for alternatives, each of
 * which is a list. A list holds when all its conditions do. Nulls behave as they do in SQL.
 */

/** These compare the IST days of two instant fields; the condition's value names the second field. */
export const DAY_OPERATORS = { 'by the day of': '<=', 'after the day of': '>' };

const TESTS = {
  '=': (left, right) => left === right,
  '!=': (left, right) => left !== right,
  '<': (left, right) => left < right,
  '<=': (left, right) => left <= right,
  '>': (left, right) => left > right,
  '>=': (left, right) => left >= right,
  in: (left, right) => right.includes(left),
  'not in': (left, right) => !right.includes(left),
  contains: (left, right) => left.includes(right),
};

function holds(record, condition) {
  if (condition.any) return condition.any.some((conditions) => matches(record, conditions));
  const [field, operator, value] = condition;
  const actual = record[field] ?? null;
  if (operator === 'is') return actual === null;
  if (operator === 'is not') return actual !== null;
  if (actual === null) return false;
  const onDays = DAY_OPERATORS[operator];
  return onDays ? TESTS[onDays](dayOf(actual), dayOf(record[value])) : TESTS[operator](actual, value);
}

export const matches = (record, conditions) => conditions.every((condition) => holds(record, condition));

export const isNull = (field) => [field, 'is', null];
export const notNull = (field) => [field, 'is not', null];
export const anyOf = (...alternatives) => ({ any: alternatives });
