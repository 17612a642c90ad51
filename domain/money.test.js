import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  formatMoney,
  formatMoneyBrief,
  formatMoneyShort,
  MAX_PAISE,
  parseAmount,
  plainRupees,
  scale,
} from './money.js';

const SEEDED = { seed: 125, numRuns: 300 };
const paise = fc.integer({ min: 0, max: MAX_PAISE });

test('amounts are read as people type them', () => {
  assert.deepEqual(
    ['1,25,000', '₹ 25,000.5', 'Rs. 4500/-', '.5', '0'].map(parseAmount),
    [12_500_000, 2_500_050, 450_000, 50, 0],
  );
});

test('what is not plainly an amount is not guessed at', () => {
  for (const text of ['12.345', '1e5', '', '.', '-5', '12,50', '₹', '9'.repeat(20)])
    assert.equal(parseAmount(text), null, text);
});

test('amounts are shown in lakhs and crores', () => {
  assert.deepEqual([12_500_050, 5, -1].map(formatMoney), ['₹1,25,000.50', '₹0.05', '−₹0.01']);
  assert.deepEqual([12_500_000, 1050].map(formatMoneyBrief), ['₹1,25,000', '₹10.50']);
  assert.deepEqual([95_000, 9_999_000, 112_000_000, 1_400_000_000].map(formatMoneyShort), [
    '950',
    '1 L',
    '11.2 L',
    '1.4 Cr',
  ]);
  assert.throws(() => formatMoney(0.5), TypeError);
});

test('any amount that is shown reads back as itself', () => {
  fc.assert(
    fc.property(paise, (amount) => {
      for (const show of [formatMoney, formatMoneyBrief, plainRupees])
        assert.equal(parseAmount(show(amount)), amount);
    }),
    SEEDED,
  );
});

test('scaling gives the nearest paisa, and a half goes up', () => {
  assert.deepEqual([scale(1, 1, 2), scale(5, 1, 2), scale(1, 49, 100)], [1, 3, 0]);
  fc.assert(
    fc.property(paise, fc.nat(10_000), (amount, points) => {
      const error = BigInt(scale(amount, points, 10_000)) * 10_000n - BigInt(amount) * BigInt(points);
      assert.ok(error > -5000n && error <= 5000n);
    }),
    SEEDED,
  );
});
