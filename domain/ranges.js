import { addDays, asDay, calendar, daysBetween, formatDay, yearOf } from './days.js';

/** A range is `{from, to}`, both IST days and both included. Weeks start on Monday. */

const financialYear = (day) => yearOf(day) - (day.slice(5) < '04' ? 1 : 0);

const UNITS = {
  day: { start: (day) => day, length: [1, 'days'] },
  week: { start: (day) => asDay(calendar(day).startOf('isoWeek')), length: [7, 'days'] },
  month: { start: (day) => `${day.slice(0, 8)}01`, length: [1, 'months'] },
  quarter: { start: (day) => asDay(calendar(day).startOf('quarter')), length: [3, 'months'] },
  year: { start: (day) => `${financialYear(day)}-04-01`, length: [12, 'months'] },
};

/** The same day `count` units later; a day that the month lacks becomes its last. */
export function shift(day, unit, count) {
  const [size, name] = UNITS[unit].length;
  return name === 'days' ? addDays(day, size * count) : asDay(calendar(day).add(size * count, name));
}

/** The whole day, week, month, quarter or financial year that holds `day`. */
export function rangeAround(day, unit) {
  const from = UNITS[unit].start(day);
  return { from, to: addDays(shift(from, unit, 1), -1) };
}

export const RANGE_PRESETS = {
  today: { label: 'Today', unit: 'day' },
  this_week: { label: 'This week', unit: 'week' },
  this_month: { label: 'This month', unit: 'month' },
  last_month: { label: 'Last month', unit: 'month', past: true },
  this_quarter: { label: 'This quarter', unit: 'quarter' },
  last_quarter: { label: 'Last quarter', unit: 'quarter', past: true },
  this_year: { label: 'This FY', unit: 'year' },
  last_year: { label: 'Last FY', unit: 'year', past: true },
};

const wholeBefore = (day, unit) => rangeAround(addDays(UNITS[unit].start(day), -1), unit);

/** A preset that is still running ends today. */
export function presetRange(preset, today) {
  const { unit, past } = RANGE_PRESETS[preset];
  return past ? wholeBefore(today, unit) : { from: UNITS[unit].start(today), to: today };
}

export const daysIn = ({ from, to }) => daysBetween(from, to) + 1;

/** The same days of the unit before, for a preset's range; else as many days just before it. */
export function comparisonRange(range, preset) {
  if (!preset) return { from: addDays(range.from, -daysIn(range)), to: addDays(range.from, -1) };
  const { unit, past } = RANGE_PRESETS[preset];
  const before = wholeBefore(range.from, unit);
  return past ? before : { from: before.from, to: shift(range.to, unit, -1) };
}

/** "1–6 Dec 2026", "1 Oct – 31 Dec 2026"; the year is left out when `today` is given and in it. */
export function formatRange({ from, to }, today) {
  const end = formatDay(to, today);
  if (from === to) return end;
  if (yearOf(from) !== yearOf(to)) return `${formatDay(from)} – ${formatDay(to)}`;
  if (from.slice(0, 7) === to.slice(0, 7)) return `${Number(from.slice(8))}–${end}`;
  return `${formatDay(from, to)} – ${end}`;
}

/** The same, but whole months go by name alone: "Nov", "Jul–Sep 2026". */
export function formatRangeBrief(range, today) {
  const { from, to } = range;
  if (from !== rangeAround(from, 'month').from || to !== rangeAround(to, 'month').to)
    return formatRange(range, today);
  const month = (day, known) =>
    calendar(day).format(known && yearOf(known) === yearOf(day) ? 'MMM' : 'MMM YYYY');
  if (yearOf(from) !== yearOf(to)) return `${month(from)} – ${month(to)}`;
  return from.slice(0, 7) === to.slice(0, 7) ? month(to, today) : `${month(from, to)}–${month(to, today)}`;
}

export const GROUPS = { day: 'Day', week: 'Week', month: 'Month', year: 'Year' };

const MAX_PERIODS = 400;
const ROUGH_DAYS = { day: 1, week: 7, month: 30, year: 365 };
const READABLE_PERIODS = { day: 31, week: 14, month: 37, year: Infinity };

const groupsWithin = (range, most) =>
  Object.keys(GROUPS).filter((group) => daysIn(range) <= most(group) * ROUGH_DAYS[group]);

/** The ways that a trend over this range may be grouped. */
export const groupsFor = (range) => groupsWithin(range, () => MAX_PERIODS);

/** The finest grouping that still reads well on a phone. */
export const usualGroup = (range) => groupsWithin(range, (group) => READABLE_PERIODS[group])[0];

function namesOf(period, group) {
  if (group === 'year') {
    const year = financialYear(period.from);
    const label = `${year}–${String(year + 1).slice(2)}`;
    return { label, title: `FY ${label}` };
  }
  const start = calendar(period.from);
  if (group === 'month') return { label: start.format('MMM'), title: start.format('MMM YYYY') };
  return { label: start.format('D MMM'), title: formatRange(period) };
}

/** Every period of a range, cut to it: `{from, to, label, title}`. The label fits under a bar. */
export function periodsOf(range, group) {
  const periods = [];
  for (let from = range.from; from <= range.to; from = addDays(periods.at(-1).to, 1)) {
    const { to } = rangeAround(from, group);
    const period = { from, to: to < range.to ? to : range.to };
    periods.push({ ...period, ...namesOf(period, group) });
  }
  return periods;
}

/** What is wrong with a range, as `{field: message}`, or null. */
export function rangeProblem({ from, to, group }) {
  if (!from || !to) return { [from ? 'to' : 'from']: 'Choose both the first and the last day' };
  if (from > to) return { to: 'The last day cannot be before the first day' };
  if (group && !groupsFor({ from, to }).includes(group))
    return { group: `This range is too long to show by ${group}. Choose a shorter one` };
  return null;
}
