import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatPhone, normalizePhone, partialPhone } from './phone.js';

test('a mobile number is the same however it was typed or copied', () => {
  for (const typed of ['+91 98765 43210', '098765-43210', '919876543210', '\u202a+91 (98765) 43210\u202c'])
    assert.equal(normalizePhone(typed), '9876543210');
  for (const phone of ['9123456789', '6363012345']) assert.equal(normalizePhone(phone), phone);
});

test('a number of the wrong length or kind is refused, not cut', () => {
  for (const typed of ['+91 98765432101', '+91 98765432', '987654321', '5876543210', '+1 9876543210', ''])
    assert.equal(normalizePhone(typed), null, typed);
});

test('a half-typed number loses its prefix, and a name is no number', () => {
  assert.deepEqual(['98765 43', '+91 987', '098765', '0031', 'Ravi 2'].map(partialPhone), [
    '9876543',
    '987',
    '98765',
    '0031',
    null,
  ]);
});

test('any mobile number survives formatting and any prefix', () => {
  const phones = fc.integer({ min: 6e9, max: 1e10 - 1 }).map(String);
  fc.assert(
    fc.property(phones, fc.constantFrom('', '0', '91', '+91 ', '0091-', '+91 0'), (phone, prefix) => {
      assert.equal(normalizePhone(prefix + formatPhone(phone)), phone);
    }),
    { seed: 91, numRuns: 300 },
  );
});
