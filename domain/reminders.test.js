import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE, toIso, toMs } from './days.js';
import { planReminders } from './reminders.js';

const START = toMs('2027-01-06T10:00:00+05:30');
const after = (minutes) => START + minutes * MINUTE;
const item = (id, minutes, fields) => ({
  id,
  at: toIso(after(minutes)),
  assigneeId: 'asha',
  done: false,
  ...fields,
});
const plan = (items, given = {}, now = START) => planReminders({ items, memberId: 'asha', given, now });

test('only my open items that are still to come get a reminder, 30 minutes before', () => {
  const others = [
    item('his', 40, { assigneeId: 'ravi' }),
    item('done', 40, { done: true }),
    item('past', -1),
  ];
  const { reminders } = plan([item('later', 40), item('near', 10), ...others]);
  assert.deepEqual(
    reminders.map(({ item: { id }, ringAt, due }) => [id, ringAt, due]),
    [
      ['near', after(-20), true],
      ['later', after(10), false],
    ],
  );
});

test('an item that has rung rings again only when it is moved', () => {
  const [{ key, ringAt }] = plan([item('a', 10)]).reminders;
  assert.equal(plan([item('a', 10)], { [key]: ringAt }).reminders[0].rung, true);
  assert.equal(plan([item('a', 20)], { [key]: ringAt }).reminders[0].rung, false);
});

test('the soonest 60 are kept', () => {
  const items = Array.from({ length: 80 }, (_, index) => item(`${index}`, 200 - index));
  const kept = plan(items).reminders.map((reminder) => reminder.item);
  assert.deepEqual(kept, items.slice(20).reverse());
});

test('however often the plan is remade, each item rings once, and never early or after its time', () => {
  const minutes = (min, max) => fc.array(fc.integer({ min, max }), { maxLength: 30 });
  const property = fc.property(minutes(0, 180), minutes(0, 200), (times, rebuilds) => {
    const items = times.map((time, index) => item(index, time));
    const rings = items.map(() => []);
    const moments = [0, ...rebuilds.sort((a, b) => a - b)].map(after);
    let given = {};
    moments.forEach((now, index) => {
      const { reminders, rung } = plan(items, given, now);
      given = { ...rung };
      for (const reminder of reminders.filter((each) => !each.rung)) {
        given[reminder.key] = reminder.ringAt;
        const ringsAt = Math.max(reminder.ringAt, now);
        if (ringsAt <= (moments[index + 1] ?? Infinity)) rings[reminder.item.id].push(ringsAt);
      }
    });
    assert.deepEqual(
      rings,
      times.map((time) => [after(Math.max(time - 30, 0))]),
    );
  });
  fc.assert(property, { seed: 30 });
});
