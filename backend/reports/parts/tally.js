import { sql } from 'kysely';
import quickselect from 'quickselect';
import { listConditions } from '#domain/resources.js';
import { sideBySide } from '../../core/snapshot.js';
import { allOf } from '../../core/where.js';
import { joined, unjoined } from './joined.js';
import { DAY_COLUMNS, narrowed, rowsOfList } from './lists.js';

/**
 * A measure is one number about a list: `{label, kind, filters}`, where the list filters choose the
 * records that it is about. It counts them, unless it has one of:
 * - `sum`, a column to add up;
 * - `median`, an SQL expression whose nulls and negatives are left out;
 * - `derive`, a function of the measures before it.
 * `settled` names the instant at which a record came to count, so that a comparison can stop the clock.
 */
export const counting = (label, filters, more) => ({ label, kind: 'count', filters, ...more });
export const adding = (label, sum, filters, more) => ({ label, kind: 'money', sum, filters, ...more });
export const deriving = (label, kind, derive) => ({ label, kind, derive });
/** A percentage, which opens the records of the measure above its line. */
export const rateOf = (label, { label: listed, filters }, derive) => ({
  ...deriving(label, 'percent', derive),
  listed,
  filters,
});
export const medianSpan = (label, median) => ({ label, kind: 'span', median, lowerIsBetter: true });

export const only = (measures, keys) => Object.fromEntries(keys.map((key) => [key, measures[key]]));

function aggregateOf({ sum, median }) {
  // The engines share no median function.
  if (median) return joined(median);
  return sum ? sql`sum(${sql.ref(`r.${sum}`)})` : sql`count(*)`;
}

function medianOf(values) {
  const numbers = values.filter((value) => value >= 0);
  if (!numbers.length) return null;
  const ranked = (place) => {
    quickselect(numbers, place);
    return numbers[place];
  };
  const middle = (numbers.length - 1) / 2;
  return Math.round((ranked(Math.floor(middle)) + ranked(Math.ceil(middle))) / 2);
}

/** Each measure's value over some groups of a tally. */
export function valuesOf(measures, groups) {
  const values = {};
  for (const [key, { derive, median }] of Object.entries(measures)) {
    if (derive) values[key] = derive(values);
    else if (median) values[key] = medianOf(unjoined(groups.map((group) => group[key])));
    else values[key] = groups.reduce((total, group) => total + group[key], 0);
  }
  return values;
}

/**
 * Takes every measure of a list in one pass: `{list, measures, groups, values}`. `by` names the columns
 * to group by, 'day' among them, or gives `{key, expression}`. Only what was settled by `until` counts.
 * Grouping by day first follows the index, which spares SQLite a sort even when no trend is wanted.
 */
export async function tally(ctx, list, measures, { by = [], until } = {}) {
  const groupings = by.map((key) =>
    key.expression ? key : { key, expression: sql.ref(key === 'day' ? DAY_COLUMNS[list.resource] : key) },
  );
  const selected = (eb, key, measure) => {
    const conditions = listConditions(list.resource, measure.filters ?? {}, ctx.now);
    if (until && measure.settled) conditions.push([measure.settled, '<=', until]);
    const among = conditions.length ? sql` filter (where ${allOf(conditions)(eb)})` : sql``;
    return sql`${aggregateOf(measure)}${among}`.as(key);
  };
  const groups = await rowsOfList(ctx, list)
    .select((eb) => [
      ...groupings.map(({ key, expression }) => expression.as(key)),
      ...Object.entries(measures).flatMap(([key, measure]) =>
        measure.derive ? [] : selected(eb, key, measure),
      ),
    ])
    .$if(by.length > 0, (query) => query.groupBy(groupings.map(({ expression }) => expression)))
    .execute();
  return { list, measures, groups, values: valuesOf(measures, groups) };
}

/** Some measures of the same list over the scope's comparison range. */
export async function earlierOf(ctx, scope, list, measures) {
  const { label, until, ...range } = scope.comparison;
  const { values } = await tally(ctx, narrowed(list, range), measures, { until });
  return { label, values };
}

/** A tally that has its `compared` measures as `earlier`. */
export async function tallyAndCompare(ctx, scope, list, measures, { by, compared }) {
  const [tallied, earlier] = await sideBySide(
    ctx,
    (side) => tally(side, list, measures, { by }),
    (side) => earlierOf(side, scope, list, only(measures, compared)),
  );
  return { ...tallied, earlier };
}

/** The list behind one measure. `of` says which part of the whole it is. */
export function listBehind(list, { label, listed = label, filters, sum, median }, of) {
  if (median) return null;
  const behind = narrowed(list, filters, of ? `${listed} · ${of}` : listed);
  return sum ? { ...behind, sum } : behind;
}

/** One measure of a tally as a headline figure. */
export function figureOf({ list, measures, values, earlier }, key, more) {
  const { label, kind, lowerIsBetter } = measures[key];
  return {
    key,
    label,
    kind,
    value: values[key],
    ...(earlier &&
      key in earlier.values && { earlier: { value: earlier.values[key], label: earlier.label } }),
    lowerIsBetter,
    opens: listBehind(list, measures[key]),
    ...more,
  };
}
