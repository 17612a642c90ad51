import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeChange, formatCell, formatOnChart, percentOf } from './cells.js';

test('a value is written for its kind, and one that does not exist is a dash', () => {
  const cells = [
    ['money', 12_500_000],
    ['count', 125_000],
    ['percent', 33.3],
    ['day', '2027-01-06'],
    ['span', 1_500_000],
    ['percent', null],
    ['money', undefined],
  ];
  assert.deepEqual(
    cells.map(([kind, value]) => formatCell(kind, value)),
    ['₹1,25,000', '1,25,000', '33.3%', '6 Jan 2027', '25 minutes', '–', ''],
  );
  assert.equal(formatCell('money', 12_500_000, { exact: true }), '₹1,25,000.00');
  assert.equal(formatOnChart('money', 112_000_000), '11.2 L');
});

test('a share has one decimal place, and there is no share of nothing', () => {
  assert.deepEqual(
    [percentOf(1, 3), percentOf(2, 3), percentOf(0, 4), percentOf(0, 0)],
    [33.3, 66.7, 0, null],
  );
});

test('a change says which way, by how much, and whether that is good', () => {
  const change = (kind, value, earlier, lowerIsBetter) =>
    describeChange({ kind, value, earlier: { value: earlier, label: '1–6 Dec' }, lowerIsBetter });
  assert.deepEqual(change('money', 112, 100), { text: '▲ 12% on 1–6 Dec', tone: 'green' });
  assert.deepEqual(change('span', 50, 100, true), { text: '▼ 50% on 1–6 Dec', tone: 'green' });
  assert.deepEqual(change('percent', 19.1, 22.3), { text: '▼ 3.2 pts on 1–6 Dec', tone: 'red' });
  assert.equal(change('count', 4, 0).text, '1–6 Dec: nil');
  assert.equal(change('count', 1001, 1000).text, '▲ under 1% on 1–6 Dec');
  assert.equal(change('count', 4, 4).text, 'Same as 1–6 Dec');
  assert.deepEqual([change('count', 0, 0), change('percent', 20, null)], [null, null]);
});
