import moment from 'moment';

/**
 * A day is `YYYY-MM-DD` in IST, whatever the zone of the phone or the server. An instant is epoch
 * milliseconds or an ISO string. IST has no daylight saving, so the hot paths are plain arithmetic.
 */
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
const IST_MINUTES = 330;
const DAY_FORMAT = 'YYYY-MM-DD';

export const toMs = (instant) => (typeof instant === 'number' ? instant : Date.parse(instant));
export const toIso = (instant) => new Date(instant).toISOString();
export const dayOf = (instant) => toIso(toMs(instant) + IST_MINUTES * MINUTE).slice(0, 10);
export const startOfDay = (day) => Date.parse(`${day}T00:00:00Z`) - IST_MINUTES * MINUTE;
/** The first millisecond of the next day: compare with `<`. */
export const endOfDay = (day) => startOfDay(day) + DAY;
export const addDays = (day, count) => dayOf(startOfDay(day) + count * DAY);
export const daysBetween = (from, to) => (startOfDay(to) - startOfDay(from)) / DAY;
export const yearOf = (day) => Number(day.slice(0, 4));

/** The ISO instant of an IST wall-clock time: `atTime('2027-01-06', 17, 30)`. */
export const atTime = (day, hour, minute = 0) => toIso(startOfDay(day) + hour * HOUR + minute * MINUTE);

/** A moment on the IST clock, for an instant. */
export const ist = (instant) => moment(toMs(instant)).utcOffset(IST_MINUTES);
/** A moment for calendar arithmetic on a day; `asDay` turns it back. */
export const calendar = (day) => moment.utc(day, DAY_FORMAT, true);
export const asDay = (date) => date.format(DAY_FORMAT);

/** "18 Jan 2027", or "18 Jan" when `today` is given and in the same year. */
export const formatDay = (day, today) =>
  calendar(day).format(today && yearOf(today) === yearOf(day) ? 'D MMM' : 'D MMM YYYY');

/** "5 pm", "11:30 am". */
export const formatTime = (instant) => ist(instant).format('h:mm a').replace(':00', '');

const NEAR_DAYS = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export const formatNearDay = (day, today) => NEAR_DAYS[daysBetween(today, day)] ?? formatDay(day, today);

/** "Yesterday, 5 pm", "4 Jan, 6:10 pm". */
export const formatWhen = (instant, now) =>
  `${formatNearDay(dayOf(instant), dayOf(now))}, ${formatTime(instant)}`;

/** "25 minutes", "3 hours", "2 days". */
export function formatSpan(ms) {
  const [size, unit] = ms >= 2 * DAY ? [DAY, 'day'] : ms >= 2 * HOUR ? [HOUR, 'hour'] : [MINUTE, 'minute'];
  const count = Math.floor(ms / size);
  return count < 1 ? 'under a minute' : `${count} ${unit}${count === 1 ? '' : 's'}`;
}
