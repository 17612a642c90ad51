import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  atTime,
  DAY,
  dayOf,
  daysBetween,
  endOfDay,
  formatSpan,
  formatWhen,
  HOUR,
  MINUTE,
  startOfDay,
} from './days.js';

const SEEDED = { seed: 330, numRuns: 300 };
const instants = fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2099, 0) });

test('the day changes at midnight in India, not in UTC', () => {
  assert.equal(dayOf('2026-12-31T18:29:59.999Z'), '2026-12-31');
  assert.equal(dayOf('2026-12-31T18:30:00Z'), '2027-01-01');
  assert.equal(atTime('2027-01-01', 0, 30), '2026-12-31T19:00:00.000Z');
});

test('times and spans are written as people say them', () => {
  const now = atTime('2027-01-06', 0, 10);
  const times = [atTime('2027-01-05', 17), atTime('2027-01-04', 18, 10), atTime('2026-12-31', 0)];
  assert.deepEqual(
    times.map((time) => formatWhen(time, now)),
    ['Yesterday, 5 pm', '4 Jan, 6:10 pm', '31 Dec 2026, 12 am'],
  );
  assert.deepEqual([59_000, MINUTE, 3 * HOUR, 2 * DAY].map(formatSpan), [
    'under a minute',
    '1 minute',
    '3 hours',
    '2 days',
  ]);
});

test("any instant lies within the day that Kolkata's clock shows", () => {
  const kolkata = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Kolkata' });
  fc.assert(
    fc.property(instants, (instant) => {
      const day = dayOf(instant);
      assert.equal(day, kolkata.format(instant));
      assert.ok(startOfDay(day) <= instant && instant < endOfDay(day));
    }),
    SEEDED,
  );
});

test('adding days and counting them agree, across months and leap years', () => {
  assert.equal(addDays('2028-02-28', 2), '2028-03-01');
  fc.assert(
    fc.property(instants.map(dayOf), fc.integer({ min: -800, max: 800 }), (day, count) => {
      assert.equal(daysBetween(day, addDays(day, count)), count);
    }),
    SEEDED,
  );
});
