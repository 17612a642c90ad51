import { factsOf, titleOf } from './wording';

const NOW = Date.parse('2027-01-06T10:00:00+05:30');

test.each([
  ['create', 'enquiries', {}, 'New enquiry'],
  ['update', 'quotations', {}, 'Quotation edited'],
  ['remove', 'packingSlips', {}, 'Packing slip deleted'],
  ['create', 'scheduleItems', { type: 'followup' }, 'Follow-up scheduled'],
  ['create', 'history', { kind: 'call' }, 'Call logged'],
  ['status', 'enquiries', { status: 'new' }, 'Enquiry reopened'],
  ['status', 'jobs', { status: 'in_transit' }, 'Job marked in transit'],
])('a change of kind %s to %s with %j reads "%s"', (kind, resource, body, title) => {
  expect(titleOf({ kind, resource, body })).toBe(title);
});

test('a parked edit shows all that was entered, in rupees and days, and nothing technical', () => {
  const items = [{ desc: 'Packing', qty: 2, rate: 125_050 }];
  const body = { items, discount: 50_000, validUntil: '2027-01-20', notes: null, version: 3 };
  expect(factsOf({ kind: 'update', resource: 'quotations', body }, NOW)).toEqual([
    ['Lines', 'Packing: 2 × ₹1,250.50'],
    ['Discount', '₹500'],
    ['Valid until', '20 Jan 2027'],
    ['Notes', 'Empty'],
  ]);
});
