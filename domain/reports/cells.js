import { formatDay, formatSpan } from '../days.js';
import { formatMoney, formatMoneyBrief, formatMoneyShort, groupDigits } from '../money.js';

/** What a value is: money in paise, a percentage from 0 to 100, a span in milliseconds, a day in IST. */
const FORMATS = {
  text: String,
  day: (day) => formatDay(day),
  count: groupDigits,
  number: String,
  money: formatMoneyBrief,
  percent: (pct) => `${pct}%`,
  span: formatSpan,
};

export const KINDS = Object.keys(FORMATS);

/** Numbers line up on the right, and sort largest first. */
export const isNumeric = (kind) => kind !== 'text' && kind !== 'day';

/** A value for people. Null is a dash, and a missing total is blank. `exact` always shows the paise. */
export function formatCell(kind, value, { exact = false } = {}) {
  if (value === undefined) return '';
  if (value === null) return '–';
  return exact && kind === 'money' ? formatMoney(value) : FORMATS[kind](value);
}

/** A value short enough to stand on a bar: "11.2 L". */
export const formatOnChart = (kind, value) =>
  kind === 'money' && value !== null ? formatMoneyShort(value) : formatCell(kind, value);

/** `part` of `whole` to one decimal place, or null when there is no whole. */
export const percentOf = (part, whole) => (whole ? Math.round((part * 1000) / whole) / 10 : null);

export const countOf = (count, one, many = `${one}s`) => `${groupDigits(count)} ${count === 1 ? one : many}`;

/**
 * How a figure has moved: `{text: "▲ 12% on 1–6 Dec", tone: 'green' | 'red' | 'slate'}`, or null when
 * there is nothing to compare. A percentage moves in points.
 */
export function describeChange({ kind, value, earlier, lowerIsBetter }) {
  if (!earlier || earlier.value === null || value === null) return null;
  const difference = value - earlier.value;
  if (difference === 0) return value ? { text: `Same as ${earlier.label}`, tone: 'slate' } : null;
  const tone = difference > 0 === Boolean(lowerIsBetter) ? 'red' : 'green';
  const arrow = difference > 0 ? '▲' : '▼';
  const size = Math.abs(difference);
  if (kind === 'percent')
    return { text: `${arrow} ${Math.round(size * 10) / 10} pts on ${earlier.label}`, tone };
  if (earlier.value === 0) return { text: `${earlier.label}: nil`, tone: 'slate' };
  const pct = Math.round((size * 100) / earlier.value);
  return { text: `${arrow} ${pct ? groupDigits(pct) : 'under 1'}% on ${earlier.label}`, tone };
}
