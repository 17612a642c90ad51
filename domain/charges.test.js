import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  agreedCharges,
  chargesProblem,
  chargesTaxUnregistered,
  ignoringBlankLines,
  readableCharges,
  suggestedPlaceOfSupply,
  unpricedLine,
} from './charges.js';
import { quotation, quotationIssueProblem } from './schemas/billing.js';
import { fieldErrors } from './schemas/fields.js';
import { invoiceTotals, quotationTotals } from './totals.js';

const SEEDED = { seed: 2360, numRuns: 200 };
const schema = ignoringBlankLines(quotation.patch);
const business = { defaultTaxPct: 18, stateCode: '27' };

const line = fc.record({
  desc: fc.constantFrom('Packing', 'Crane'),
  qty: fc.integer({ min: 1, max: 99_999 }).map((thousandths) => thousandths / 1000),
  rate: fc.nat(10_000_000),
});
const blank = fc.constantFrom('', '  ', 'Loading').map((desc) => unpricedLine(desc));

test('blank lines change neither what is saved nor the running total', () => {
  const typedLines = fc.array(fc.oneof(line, blank));
  fc.assert(
    fc.property(typedLines, (items) => {
      const typed = { items, discount: 0, taxPct: 18 };
      const saved = schema.parse(typed);
      assert.equal(saved.items.length, items.filter(({ rate }) => rate !== null).length);
      assert.deepEqual(quotationTotals(readableCharges(typed)), quotationTotals(saved));
    }),
    SEEDED,
  );
});

test('a half-written line is refused at its own position, and a document needs one line', () => {
  const items = [unpricedLine(), unpricedLine('Crane'), { desc: '', qty: 1, rate: 100 }];
  const fields = fieldErrors(schema.safeParse({ items }).error.issues);
  assert.deepEqual(Object.keys(fields), ['items.1.rate', 'items.2.desc']);
  assert.deepEqual(Object.keys(chargesProblem({ items: [] })), ['items.0.rate']);
});

test('figures that cannot be read count as nothing in the running total', () => {
  const items = [
    { qty: 2, rate: 1000 },
    { qty: 'two', rate: 1000 },
    { qty: 1, rate: '1e5' },
  ];
  assert.equal(quotationTotals(readableCharges({ items, discount: '5%', taxPct: 180 })).total, 2000);
});

test('an invoice filled from a quotation has its total, in any state', () => {
  const quotations = fc.record({
    items: fc.array(line, { minLength: 1 }),
    discount: fc.nat(1000),
    taxPct: fc.constantFrom(0, 5, 12, 18),
    reverseCharge: fc.boolean(),
  });
  fc.assert(
    fc.property(quotations, fc.constantFrom('27', '29'), (accepted, placeOfSupply) => {
      const { charges } = agreedCharges({ job: { quotationId: 'q' }, quotation: accepted, business });
      assert.equal(invoiceTotals({ ...charges, placeOfSupply }, '27').total, quotationTotals(accepted).total);
    }),
    SEEDED,
  );
});

test("a direct job is billed its agreed amount, or else its issued bilties' freight", () => {
  const bilties = [
    { number: 'BL-2027-0001', freight: 700 },
    { number: null, freight: 900 },
  ];
  const rates = (job) => agreedCharges({ job, bilties, business })?.charges.items.map(({ rate }) => rate);
  assert.deepEqual(rates({ agreedAmount: 500 }), [500]);
  assert.deepEqual(rates({}), [700]);
  assert.equal(rates({ quotationId: 'not at hand', agreedAmount: 590 }), undefined);
});

test("the place of supply is the customer's state, or else the pickup city's", () => {
  assert.equal(suggestedPlaceOfSupply({ stateCode: '29' }, { fromCity: 'Pune' }), '29');
  assert.equal(suggestedPlaceOfSupply({ stateCode: null }, { fromCity: 'poona' }), '27');
  assert.equal(suggestedPlaceOfSupply(null, { fromCity: null }), null);
});

test('tax needs a GSTIN unless the customer pays it directly', () => {
  assert.equal(chargesTaxUnregistered({ taxPct: 5 }, { gstin: null }), true);
  assert.equal(chargesTaxUnregistered({ taxPct: 5, reverseCharge: true }, { gstin: null }), false);
  assert.equal(chargesTaxUnregistered({ taxPct: 5 }, { gstin: '27AAPFU0939F1ZV' }), false);
});

test('a quotation can be sent up to its last valid day', () => {
  assert.equal(quotationIssueProblem({ validUntil: '2027-01-06' }, '2027-01-06'), null);
  assert.ok(quotationIssueProblem({ validUntil: '2027-01-05' }, '2027-01-06').validUntil);
});
