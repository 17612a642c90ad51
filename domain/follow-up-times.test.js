import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { atTime, ist, toIso, toMs } from './days.js';
import { followUpAt, followUpTimes, quickTimes, surveyTimes } from './follow-up-times.js';

const at = (hour, minute) => toMs(atTime('2027-01-06', hour, minute));
const labels = (times) => times.map(({ label }) => label);

test('the choices follow the time of day', () => {
  const later = ['Tomorrow', 'In 3 days', 'Next week'];
  assert.deepEqual(labels(followUpTimes(at(1))), ['This morning', 'This evening', ...later]);
  assert.deepEqual(labels(followUpTimes(at(11))), ['In 1 hour', 'This evening', ...later]);
  assert.deepEqual(labels(followUpTimes(at(17))), ['In 1 hour', ...later]);
  assert.deepEqual(labels(followUpTimes(at(23, 30))), later);
  assert.deepEqual(labels(surveyTimes(at(18))), [
    'Tomorrow morning',
    'Tomorrow evening',
    'Saturday',
    'Sunday',
  ]);
});

test('an hour from now is rounded up to five minutes', () => {
  assert.equal(followUpAt('In 1 hour', at(11, 2)), atTime('2027-01-06', 12, 5));
});

test('a choice that has passed since it was made is due now', () => {
  assert.equal(followUpAt('This evening', at(20)), toIso(at(20)));
});

test('at any moment the choices are ahead, in order and in waking hours', () => {
  const moments = fc.integer({ min: at(0), max: at(400 * 24) });
  fc.assert(
    fc.property(moments, fc.constantFrom('survey', 'followup'), (now, type) => {
      const times = quickTimes(type, now).map((time) => toMs(time.at));
      assert.ok(times.length >= 3);
      times.forEach((time, index) => {
        assert.ok(time > (times[index - 1] ?? now));
        assert.ok(ist(time).hour() >= 8 && ist(time).hour() <= 21);
      });
    }),
    { seed: 1, numRuns: 1000 },
  );
});
