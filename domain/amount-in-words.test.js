import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { amountInWords } from './amount-in-words.js';
import { MAX_PAISE } from './money.js';

test('amounts are written in lakhs, crores and paise', () => {
  for (const [paise, words] of [
    [1_000_000_100, 'Rupees One Crore One Only'],
    [20, 'Twenty Paise Only'],
    [2, 'Two Paise Only'],
    [0, 'Rupees Zero Only'],
    [12_500_050, 'Rupees One Lakh Twenty Five Thousand and Fifty Paise Only'],
    [MAX_PAISE, 'Rupees One Thousand Crore Only'],
  ]) {
    assert.equal(amountInWords(paise), words);
  }
});

test('any amount is all words, and reads differently from the next paisa', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_PAISE - 1 }), (paise) => {
      assert.match(amountInWords(paise), /^(?:(?:[A-Z][a-z]+|and) )+Only$/);
      assert.equal(/Pais[ae]/.test(amountInWords(paise)), paise % 100 > 0);
      assert.notEqual(amountInWords(paise), amountInWords(paise + 1));
    }),
    { seed: 20, numRuns: 200 },
  );
});
