import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { gstinChecksOut, gstinState, isGstin, tidyGstin } from './gstin.js';

const GSTIN = '27AAPFU0939F1ZV';

test('a GSTIN is read in lower case or spaced, and names its state', () => {
  for (const typed of [GSTIN, '27aapfu0939f1zv', ' 27 AAPFU 0939 F1ZV '])
    assert.equal(tidyGstin(typed), GSTIN);
  assert.deepEqual([isGstin(GSTIN), gstinChecksOut(GSTIN), gstinState(GSTIN)], [true, true, '27']);
  assert.equal(gstinState('00AAPFU0939F1ZV'), null);
});

test('a wrong check character leaves the shape valid, and a wrong length does not', () => {
  assert.deepEqual([isGstin('27AAPFU0939F1ZO'), gstinChecksOut('27AAPFU0939F1ZO')], [true, false]);
  assert.deepEqual([GSTIN.slice(0, 14), `${GSTIN}1`].map(isGstin), [false, false]);
});

test('the check catches a slip in any one character', () => {
  fc.assert(
    fc.property(fc.nat(14), fc.nat(35), (place, value) => {
      const typed = GSTIN.slice(0, place) + value.toString(36).toUpperCase() + GSTIN.slice(place + 1);
      assert.equal(gstinChecksOut(typed), typed === GSTIN);
    }),
    { seed: 36, numRuns: 500 },
  );
});
