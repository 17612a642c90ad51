import { addDays, atTime, calendar, dayOf, HOUR, MINUTE, startOfDay, toIso, toMs } from './days.js';

/** One-tap times for the next step, each `{label, at}`, soonest first and always within waking hours. */

const STEP = 5 * MINUTE;
const CALLING_HOURS = { from: 8, to: 21 };
/** A fixed time that is nearer than this adds nothing to "In 1 hour", and leaves no time to travel. */
const NOTICE = 90 * MINUTE;

const FOLLOW_UPS = {
  'In 1 hour': (_today, now) => toIso(Math.ceil((now + HOUR) / STEP) * STEP),
  'This morning': (today) => atTime(today, 10),
  'This evening': (today) => atTime(today, 18),
  Tomorrow: (today) => atTime(addDays(today, 1), 10),
  'In 3 days': (today) => atTime(addDays(today, 3), 10),
  'Next week': (today) => atTime(addDays(today, 7), 10),
};

/** The time that a label stands for. One chosen earlier in the day may have passed: it is then due now. */
export function followUpAt(label, now) {
  return toIso(Math.max(toMs(FOLLOW_UPS[label](dayOf(now), now)), now));
}

export function followUpTimes(now) {
  const today = dayOf(now);
  const suits = ({ label, at }) => {
    if (label !== 'In 1 hour') return toMs(at) - now >= NOTICE;
    const hour = (toMs(at) - startOfDay(today)) / HOUR;
    return hour >= CALLING_HOURS.from && hour <= CALLING_HOURS.to;
  };
  return Object.keys(FOLLOW_UPS)
    .map((label) => ({ label, at: followUpAt(label, now) }))
    .filter(suits);
}

/** Customers are at home in the evening and at the weekend. */
export function surveyTimes(now) {
  const today = dayOf(now);
  const tomorrow = addDays(today, 1);
  const weekend = [2, 3, 4, 5, 6, 7, 8]
    .map((days) => addDays(today, days))
    .filter((day) => calendar(day).isoWeekday() >= 6);
  return [
    { label: 'This morning', at: atTime(today, 11) },
    { label: 'This evening', at: atTime(today, 17) },
    { label: 'Tomorrow morning', at: atTime(tomorrow, 11) },
    { label: 'Tomorrow evening', at: atTime(tomorrow, 17) },
    ...weekend.map((day) => ({ label: calendar(day).format('dddd'), at: atTime(day, 11) })),
  ].filter(({ at }) => toMs(at) - now >= NOTICE);
}

export const quickTimes = (type, now) => (type === 'survey' ? surveyTimes : followUpTimes)(now);
