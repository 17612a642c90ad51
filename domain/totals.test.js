import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { invoiceTotals, lineAmount, paymentStatus, quotationTotals, totalsProblem } from './totals.js';

const priced = (rate, taxPct, rest) => ({ items: [{ qty: 1, rate }], discount: 0, taxPct, ...rest });

test('an odd paisa of tax becomes a round-off between equal halves', () => {
  assert.deepEqual(invoiceTotals(priced(100_100, 5, { placeOfSupply: '27' }), '27'), {
    subtotal: 100_100,
    taxable: 100_100,
    cgst: 2503,
    sgst: 2503,
    igst: 0,
    roundOff: -1,
    total: 105_105,
  });
});

test('halves that floating point would round down go up', () => {
  assert.equal(quotationTotals(priced(100_025, 18)).total, 118_030);
  assert.equal(lineAmount({ qty: 1.005, rate: 100 }), 101);
});

test('a discount may take the whole subtotal, and a document holds ₹1,000 crore at most', () => {
  assert.equal(totalsProblem(priced(500, 18, { discount: 500 })), null);
  assert.ok(totalsProblem(priced(500, 18, { discount: 501 })).discount);
  assert.equal(totalsProblem(priced(1e12, 0)), null);
  assert.ok(totalsProblem(priced(1e12, 5)).items);
});

test('an invoice is paid only when no paisa is left', () => {
  const statuses = [0, 235_999, 100_007 + 135_993].map((paid) => paymentStatus({ total: 236_000, paid }));
  assert.deepEqual(statuses, ['issued', 'partial', 'paid']);
});

test("any invoice's parts add up to its quotation's total, with one kind of GST", () => {
  const line = fc.record({
    qty: fc.integer({ min: 1, max: 99_999 }).map((n) => n / 1000),
    rate: fc.nat(1e8),
  });
  const documents = fc.record({
    items: fc.array(line, { maxLength: 8 }),
    discount: fc.nat(1e5),
    taxPct: fc.nat(2800).map((n) => n / 100),
    reverseCharge: fc.boolean(),
    placeOfSupply: fc.constantFrom('27', '29', null),
  });
  fc.assert(
    fc.property(documents, (document) => {
      const { taxable, cgst, sgst, igst, roundOff, total } = invoiceTotals(document, '27');
      assert.equal(total, quotationTotals(document).total);
      assert.equal(taxable + cgst + sgst + igst + roundOff, total);
      assert.ok(Number.isInteger(total) && cgst === sgst && Math.abs(roundOff) <= 1);
      assert.equal(document.placeOfSupply === '29' ? cgst : igst, 0);
      if (document.reverseCharge) assert.equal(total, taxable);
    }),
    { seed: 1001, numRuns: 500 },
  );
});
