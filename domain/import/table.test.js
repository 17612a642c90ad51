import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findTable, phonesIn } from './table.js';

test('a mobile number is read however a spreadsheet saved it, unless digits were lost', () => {
  for (const cell of [
    '9000000101.0',
    '9.000000101E+09',
    '9,00,00,00,101',
    'p:+919000000101',
    "'09000000101",
    '９０００００0101',
  ]) {
    assert.deepEqual(phonesIn(cell), ['9000000101'], cell);
  }
  assert.deepEqual(phonesIn('9.00001E+09'), []);
});

test('a file with no headings keeps its first row', () => {
  const { columns, rows } = findTable([{ line: 1, cells: ['Asha', '9000000101'] }]);
  assert.deepEqual([columns, rows.length], [{ phone: 1 }, 1]);
});
