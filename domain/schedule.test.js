import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { atTime } from './days.js';
import { clashesWith } from './schedule.js';

const survey = (id, minute, fields) => ({
  id,
  type: 'survey',
  assigneeId: 'ravi',
  done: false,
  at: atTime('2027-01-07', 11, minute),
  ...fields,
});

test('surveys clash when they start less than an hour apart', () => {
  const items = [-60, -59, 0, 59, 60].map((minute) => survey(minute, minute));
  const clashing = clashesWith(survey('new', 0), items).map(({ id }) => id);
  assert.deepEqual(clashing, [-59, 0, 59]);
});

test("a follow-up, a finished survey, a colleague's survey and the survey itself never clash", () => {
  const planned = survey('a', 0);
  for (const fields of [{ type: 'followup' }, { done: true }, { assigneeId: 'asha' }, { id: 'a' }]) {
    const other = survey('b', 0, fields);
    assert.deepEqual([...clashesWith(planned, [other]), ...clashesWith(other, [planned])], []);
  }
});

test('a clash is seen from both of its surveys', () => {
  const minute = fc.integer({ min: 0, max: 180 });
  fc.assert(
    fc.property(minute, minute, (first, second) => {
      const both = [survey('a', first), survey('b', second)];
      assert.equal(clashesWith(both[0], both).length, clashesWith(both[1], both).length);
    }),
    { seed: 1 },
  );
});
