import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { biltyFromJob, damageChecklist, formatStamp, nextPackedItem, packedCounts } from './job-documents.js';

const packed = fc.array(
  fc.record({ boxNo: fc.integer({ min: 1, max: 40 }), qty: fc.integer({ min: 1, max: 9 }) }),
);

test('the next packed item always opens a new box', () => {
  fc.assert(
    fc.property(packed, (items) => {
      const before = packedCounts(items);
      assert.deepEqual(packedCounts([...items, nextPackedItem(items)]), {
        boxes: before.boxes + 1,
        pieces: before.pieces + 1,
      });
    }),
    { seed: 1 },
  );
});

test('a checklist keeps every damage noted, even twice on a panel or on one it does not list', () => {
  const damages = [
    { panel: 'Bonnet', kind: 'dent' },
    { panel: 'Bonnet', kind: 'scratch' },
    { panel: 'Spoiler', kind: 'broken' },
  ];
  const checklist = damageChecklist(damages);
  assert.deepEqual(
    checklist.filter(({ kind }) => kind !== 'none'),
    damages,
  );
  assert.deepEqual(damageChecklist(checklist), checklist);
});

test('a stamp needs both coordinates, and zero is one', () => {
  assert.equal(formatStamp({ lat: 0, lng: 73.8567437 }), '0.00000, 73.85674');
  assert.equal(formatStamp({ lat: 18.5, lng: null }), null);
});

test("a new bilty names the customer at both ends, with each end's address", () => {
  const job = { customerName: 'Rao Traders', pickupAddress: 'Gala 4, Bhiwandi', dropAddress: null };
  const bilty = biltyFromJob(job, { gstin: '27AAPFU0939F1ZV' });
  assert.equal(bilty.consignor, 'Rao Traders\nGala 4, Bhiwandi\nGSTIN 27AAPFU0939F1ZV');
  assert.equal(bilty.consignee, 'Rao Traders');
});

test("a new bilty's freight is before GST, and a quoted job's is billed", () => {
  const charged = (job, quotation) => {
    const { freight, payBasis } = biltyFromJob(job, { quotation });
    return [freight, payBasis];
  };
  const quoted = { quotationId: 'accepted', agreedAmount: 236_000 };
  const quotation = { items: [{ qty: 1, rate: 250_000 }], discount: 50_000, taxPct: 18 };
  assert.deepEqual(charged(quoted, quotation), [200_000, 'billed']);
  assert.deepEqual(charged(quoted), [null, 'billed']);
  assert.deepEqual(charged({ agreedAmount: 150_000 }), [150_000, 'to_pay']);
});
