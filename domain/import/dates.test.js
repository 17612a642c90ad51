import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, calendar } from '../days.js';
import { readDate } from './dates.js';

const read = (text) => readDate(text, { near: '2027-01-06' });

test('any day is read back from each usual spelling', () => {
  const formats = [
    'DD/MM/YYYY',
    'D.M.YY',
    'YYYY-MM-DD',
    'YYYYMMDD',
    'D-MMM-YY',
    'Do MMMM YYYY',
    'ddd, MMM D, YYYY',
    'D/M/YYYY h:mm a',
  ];
  fc.assert(
    fc.property(fc.nat(9000), fc.constantFrom(...formats), (offset, format) => {
      const day = addDays('2010-01-01', offset);
      assert.equal(read(calendar(day).format(format)).day, day);
    }),
    { seed: 3 },
  );
});

test("Excel's day numbers and dates with no year are read", () => {
  assert.deepEqual(
    ['46436', '18 Feb', '20 Dec'].map((text) => read(text).day),
    ['2027-02-18', '2027-02-18', '2026-12-20'],
  );
});

test('what is no real day is not read', () => {
  assert.deepEqual(['31/02/2027', 'Feb 2027', '15000', '1/1/1900', '5 bhk'].map(read), Array(5).fill(null));
});
