import { formatTime } from '@bilty/domain/days.js';
import { planReminders } from '@bilty/domain/reminders.js';
import { SCHEDULE_TYPES } from '@bilty/domain/statuses.js';
import { dequal } from 'dequal';
import { customerLabel, dotted, routeLabel } from '../components/words';
import { dismissReminders, reminderPermission, setReminders } from '../device/reminders';
import { KEYS } from './core/disk.js';
import { createSignal } from './core/signal.js';
import { createLocks } from './core/turns.js';
import { session } from './runtime.js';

const inTurn = createLocks();

/** Whether the user has refused notifications. */
export const remindersDenied = createSignal(false);

const worded = ({ item, ...reminder }) => ({
  ...reminder,
  title: `${SCHEDULE_TYPES[item.type]} at ${formatTime(item.at)}`,
  body: dotted(customerLabel(item), routeLabel(item)),
  enquiryId: item.enquiryId,
});

async function rebuild(items, memberId) {
  const given = (await session.disk.read(KEYS.reminders)) ?? {};
  const planFor = (some) => planReminders({ items: some, memberId, given, now: Date.now() });
  const permission = await reminderPermission(planFor(items).reminders.length > 0);
  remindersDenied.set(permission === 'denied');
  // Planned afresh, because the question may have stood on the screen for minutes.
  const { reminders, rung } = planFor(permission === 'granted' ? items : []);
  const taken = await setReminders(reminders.map(worded));
  const next = { ...rung, ...Object.fromEntries(taken.map(({ key, ringAt }) => [key, ringAt])) };
  if (!dequal(next, given)) await session.disk.keep(KEYS.reminders, next);
}

const attempt = (work) =>
  inTurn('reminders', work).catch((error) => console.warn('Reminders could not be updated.', error));

/** Brings the device's reminders in line with these schedule items. Never rejects: the next call mends it. */
export const rebuildReminders = (items, memberId) => attempt(() => rebuild(items, memberId));

/** Leaves no reminder waiting or on show. */
export const clearReminders = () =>
  attempt(async () => {
    await dismissReminders();
    await rebuild([], null);
  });
