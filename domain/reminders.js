import { MINUTE, toMs } from './days.js';

const NOTICE = 30 * MINUTE;
/** iOS keeps 64 waiting notifications and silently drops the rest. */
const MOST_REMINDERS = 60;

/** Moving an item makes a new reminder; any other change to it does not. */
const keyOf = (item) => `${item.id}@${toMs(item.at)}`;

/**
 * The reminders for a member's open schedule items. `given` is what the device has taken on so far, as
 * `{key: ringAt}`. The answer's `reminders` are `{key, item, ringAt, due, rung}`, soonest first: one that is
 * `due` and has not `rung` rings straight away. Its `rung` is the part of `given` that must be remembered.
 */
export function planReminders({ items, memberId, given, now }) {
  const rung = Object.fromEntries(
    Object.entries(given).filter(([, ringAt]) => ringAt <= now && now <= ringAt + NOTICE),
  );
  const reminders = items
    .filter((item) => item.assigneeId === memberId && !item.done && toMs(item.at) >= now)
    .map((item) => {
      const key = keyOf(item);
      const ringAt = toMs(item.at) - NOTICE;
      return { key, item, ringAt, due: ringAt <= now, rung: key in rung };
    })
    .sort((a, b) => a.ringAt - b.ringAt);
  const toRing = reminders.filter((reminder) => !reminder.rung).slice(0, MOST_REMINDERS);
  return { reminders: [...reminders.filter((reminder) => reminder.rung), ...toRing], rung };
}
