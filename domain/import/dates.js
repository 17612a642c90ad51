import { addDays, atTime, calendar, toIso, yearOf } from '../days.js';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const EXCEL_EPOCH = '1899-12-30';
const ZONED = /^\d{4}-\d\d-\d\dT[\d:.]+(?:Z|[+-]\d\d:?\d\d)$/;
const TIME =
  /(?:T|[ ,]+(?:at )?)(\d\d?):(\d\d)(?::[\d.]+)? ?(?:([ap])\.?m\.?)?(?: ?(?:ist|z|[+-]\d\d:?\d\d))?$/i;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const TWO_NUMBERS = /^(\d\d?)[/. -](\d\d?)(?:[/. -]|$)/;

function calendarParts(text, monthFirst) {
  const words = text
    .toLowerCase()
    .replace(WEEKDAY, '')
    .replace(/(\d)(?:st|nd|rd|th)\b| of\b/g, '$1');
  const parts = /^(20\d\d)(\d\d)(\d\d)$/.exec(words)?.slice(1) ?? words.match(/\d+|[a-z]+/g) ?? [];
  if (parts.length < 2 || parts.length > 3) return null;
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) return { year: first, month: second, date: third };
  const startsWithMonth = /^[a-z]/.test(first) || (monthFirst && /^\d/.test(second));
  return startsWithMonth
    ? { year: third, month: first, date: second }
    : { year: third, month: second, date: first };
}

const isRealDay = (day) => day >= '2000' && day < '2100' && calendar(day).isValid();

function fromSerial(serial) {
  const day = addDays(EXCEL_EPOCH, Math.floor(serial));
  return isRealDay(day)
    ? { day, written: day, at: atTime(day, 0, Math.floor((serial % 1) * 1440 + 0.001)) }
    : null;
}

/**
 * A cell as `{day, at, written}`, or null. A date with no year falls in the year that puts it nearest
 * `near`; `written` leaves that year out, so it is the same whenever the file is read.
 */
export function readDate(text, { near, monthFirst }) {
  if (text.length > 60) return null;
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) return fromSerial(Number(text.replace(',', '.')));
  const time = TIME.exec(text);
  const parts = calendarParts(time ? text.slice(0, time.index) : text, monthFirst);
  if (!parts?.date) return null;
  const month = /^\d/.test(parts.month) ? parts.month : String(MONTHS.indexOf(parts.month.slice(0, 3)) + 1);
  const monthDay = `${month.padStart(2, '0')}-${parts.date.padStart(2, '0')}`;
  const earliest = addDays(near, -182);
  const year =
    parts.year?.replace(/^\d\d$/, '20$&') ?? yearOf(earliest) + (monthDay < earliest.slice(5) ? 1 : 0);
  const day = `${year}-${monthDay}`;
  if (!isRealDay(day)) return null;
  const hour = time?.[3] ? (time[1] % 12) + (/p/i.test(time[3]) ? 12 : 0) : Number(time?.[1] ?? 0);
  const zoned = ZONED.test(text) && Date.parse(text);
  return {
    day,
    written: parts.year ? day : monthDay,
    at: zoned ? toIso(zoned) : atTime(day, hour, Number(time?.[2] ?? 0)),
  };
}

/** Of `{line, text}` cells, one that can only be month-first, provided that none can only be day-first. */
export function monthFirstCell(cells) {
  const onlyIn =
    (dayPlace, monthPlace) =>
    ({ text }) => {
      const numbers = TWO_NUMBERS.exec(text);
      return numbers && numbers[dayPlace] > 12 && numbers[dayPlace] <= 31 && numbers[monthPlace] <= 12;
    };
  return cells.some(onlyIn(1, 2)) ? undefined : cells.find(onlyIn(2, 1));
}
