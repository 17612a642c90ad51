import { NONE } from '#domain/filters.js';
import { GROUPS, periodsOf } from '#domain/ranges.js';
import { rowsOf } from '../../core/where.js';
import { narrowed } from './lists.js';
import { column, rowsTable } from './tables.js';
import { listBehind, valuesOf } from './tally.js';

/**
 * A slice is one part of a tally, which is one row of a table and one point of a chart:
 * `{id, label, title, list, values}`.
 */

export const RANKED_BARS = 8;

export const sliceOf = (tallied, groups, { id, label, title = label, filters }) => ({
  id,
  label,
  title,
  list: narrowed(tallied.list, filters, `${tallied.list.title} · ${title}`),
  values: valuesOf(tallied.measures, groups),
});

/** Rows by a key of theirs, in the order that keys were first met; the `always` keys come first. */
export function groupedBy(rows, keyOf, always = []) {
  const groups = new Map(always.map((key) => [key, []]));
  for (const row of rows) {
    const key = keyOf(row);
    if (groups.has(key)) groups.get(key).push(row);
    else groups.set(key, [row]);
  }
  return groups;
}

/** One slice for each period of the range, from a tally by day. */
export const byPeriod = (tallied, { range, group }) =>
  periodsOf(range, group).map(({ from, to, label, title }) =>
    sliceOf(
      tallied,
      tallied.groups.filter(({ day }) => day >= from && day <= to),
      { id: from, label, title, filters: { from, to } },
    ),
  );

/** One slice for each value of a field that the tally is grouped by, and that a list filter is named after. */
export const byValue = (tallied, field, labelOf, always) =>
  [...groupedBy(tallied.groups, (group) => group[field], always)].map(([value, groups]) =>
    sliceOf(tallied, groups, {
      id: String(value ?? NONE),
      label: labelOf(value),
      filters: { [field]: value ?? NONE },
    }),
  );

export const membersOf = (ctx) => rowsOf(ctx, 'members').select(['id', 'name', 'active']).execute();

export const nameIn = (members) => (id) => members.find((member) => member.id === id).name;

/** The largest first; equals go by name, so that both engines agree. */
export const ranked = (slices, key) =>
  slices.toSorted((a, b) => b.values[key] - a.values[key] || (a.title + a.id < b.title + b.id ? -1 : 1));

/** A row for each slice and a column for each measure in `show`; the `brief` ones fit a narrow screen. */
export const sliceTable = ({ measures, values }, slices, { heading, show, brief = show, ...table }) =>
  rowsTable({
    columns: [
      column('name', heading, 'text', { brief: true }),
      ...show.map((key) =>
        column(key, measures[key].label, measures[key].kind, { brief: brief.includes(key) }),
      ),
    ],
    rows: slices.map((slice) => ({ id: slice.id, name: slice.title, ...slice.values, opens: slice.list })),
    totals: values,
    ...table,
  });

export const periodTable = (tallied, periods, { group }, columns) =>
  sliceTable(tallied, periods, { key: 'periods', title: `By ${group}`, heading: GROUPS[group], ...columns });

const chartOf =
  (shape) =>
  (title, { measures }, slices, keys) => ({
    shape,
    title,
    kind: measures[keys[0]].kind,
    series: keys.map((key) => measures[key].label),
    points: slices.map((slice) => ({
      label: slice.label,
      title: slice.title,
      bars: keys.map((key) => ({
        value: slice.values[key],
        opens: listBehind(slice.list, measures[key], slice.title),
      })),
    })),
  });

export const trendChart = chartOf('trend');

export const rankingChart = (title, tallied, slices, keys) =>
  chartOf('ranking')(title, tallied, slices.slice(0, RANKED_BARS), keys);

/** A ranking of one series from `{label, value, opens}` bars. */
export const rankingOf = (title, { label: series, kind }, bars) => ({
  shape: 'ranking',
  title,
  kind,
  series: [series],
  points: bars.map(({ label, value, opens }) => ({ label, title: label, bars: [{ value, opens }] })),
});
