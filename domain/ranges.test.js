import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays } from './days.js';
import {
  comparisonRange,
  daysIn,
  formatRange,
  formatRangeBrief,
  groupsFor,
  periodsOf,
  presetRange,
  RANGE_PRESETS,
  usualGroup,
} from './ranges.js';

const days = fc.integer({ min: 0, max: 3000 }).map((count) => addDays('2024-01-01', count));
const ranges = fc.tuple(days, fc.nat(900)).map(([from, length]) => ({ from, to: addDays(from, length) }));
const SEEDED = { seed: 4, numRuns: 100 };

const described = (preset, today) => {
  const range = presetRange(preset, today);
  return [formatRange(range), formatRange(comparisonRange(range, preset))];
};

test('each preset has its days, and is compared with the same days of the unit before', () => {
  assert.deepEqual(
    Object.keys(RANGE_PRESETS).map((preset) => described(preset, '2027-01-06')),
    [
      ['6 Jan 2027', '5 Jan 2027'],
      ['4–6 Jan 2027', '28–30 Dec 2026'],
      ['1–6 Jan 2027', '1–6 Dec 2026'],
      ['1–31 Dec 2026', '1–30 Nov 2026'],
      ['1–6 Jan 2027', '1–6 Oct 2026'],
      ['1 Oct – 31 Dec 2026', '1 Jul – 30 Sep 2026'],
      ['1 Apr 2026 – 6 Jan 2027', '1 Apr 2025 – 6 Jan 2026'],
      ['1 Apr 2025 – 31 Mar 2026', '1 Apr 2024 – 31 Mar 2025'],
    ],
  );
});

test('a comparison stops at the end of a shorter month, and a whole month takes all of a longer one', () => {
  assert.deepEqual(described('this_month', '2028-03-31'), ['1–31 Mar 2028', '1–29 Feb 2028']);
  assert.deepEqual(described('last_month', '2027-03-10'), ['1–28 Feb 2027', '1–31 Jan 2027']);
});

test('in brief, only whole months lose their days', () => {
  const brief = (from, to) => formatRangeBrief({ from, to }, '2026-12-31');
  assert.equal(brief('2026-11-01', '2026-11-30'), 'Nov');
  assert.equal(brief('2026-11-01', '2026-11-29'), '1–29 Nov');
  assert.equal(brief('2025-07-01', '2025-09-30'), 'Jul–Sep 2025');
  assert.equal(brief('2025-04-01', '2026-03-31'), 'Apr 2025 – Mar 2026');
});

test('the financial year turns on 1 April', () => {
  assert.equal(presetRange('this_year', '2027-03-31').from, '2026-04-01');
  assert.equal(presetRange('this_year', '2027-04-01').from, '2027-04-01');
});

test('a custom range is compared with as many days just before it', () => {
  const property = fc.property(ranges, (range) => {
    const earlier = comparisonRange(range, null);
    assert.deepEqual([daysIn(earlier), addDays(earlier.to, 1)], [daysIn(range), range.from]);
  });
  fc.assert(property, SEEDED);
});

test('periods cover a range with no gap and no overlap, however it is grouped', () => {
  const property = fc.property(ranges, (range) => {
    assert.ok(groupsFor(range).includes(usualGroup(range)));
    for (const group of groupsFor(range)) {
      const periods = periodsOf(range, group);
      assert.deepEqual(
        [...periods.map(({ from }) => from), addDays(range.to, 1)],
        [range.from, ...periods.map(({ to }) => addDays(to, 1))],
      );
    }
  });
  fc.assert(property, { ...SEEDED, numRuns: 30 });
});

test('periods have a short label and a full title', () => {
  const named = (group) =>
    periodsOf({ from: '2027-03-27', to: '2027-04-02' }, group).map(
      ({ label, title }) => `${label} | ${title}`,
    );
  assert.deepEqual(named('week'), ['27 Mar | 27–28 Mar 2027', '29 Mar | 29 Mar – 2 Apr 2027']);
  assert.deepEqual(named('month'), ['Mar | Mar 2027', 'Apr | Apr 2027']);
  assert.deepEqual(named('year'), ['2026–27 | FY 2026–27', '2027–28 | FY 2027–28']);
});
