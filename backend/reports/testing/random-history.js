import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { addDays, DAY, dayOf, endOfDay, HOUR, MINUTE, toIso } from '#domain/days.js';

/** Random work in a business, done through the API. A step that the rules refuse is simply not taken. */

const SOURCES = ['Justdial', 'Google', 'Referral', null];
const ROUTES = [
  ['Pune', 'Delhi'],
  ['Pune', 'Goa'],
  ['Nashik', 'Delhi'],
  ['Pune', null],
];
const CUSTOMERS = [
  { name: 'Kavita Nair', stateCode: '27' },
  { name: '=SUM(A1)', stateCode: '29' },
  { name: 'शर्मा, "ji"', stateCode: '27' },
  { name: 'Deccan Traders', gstin: '27AAPFU0939F1ZV' },
];

const WAITS = [
  (now) => now + 7 * MINUTE,
  (now) => now + 5 * HOUR,
  (now) => endOfDay(dayOf(now)) - 1,
  (now) => endOfDay(dayOf(now)),
  (now) => now + 2 * DAY,
  (now) => now + 9 * DAY,
];

const priced = ({ number, oneOf }) => ({
  items: [{ desc: 'Transport', qty: 1, rate: 100_100 + number(9_000_000) }],
  discount: oneOf([0, 0, 2_550]),
  taxPct: oneOf([0, 5, 18, 18]),
  reverseCharge: number(7) === 0,
});

const STEPS = {
  enquire({ add, oneOf, recent, number }) {
    const [fromCity, toCity] = oneOf(ROUTES);
    return add('enquiries', {
      customerId: recent('customers'),
      fromCity,
      toCity,
      source: oneOf(SOURCES),
      spokeAlready: number(5) === 0,
    });
  },
  call: ({ add, recent }) => add('history', { enquiryId: recent('enquiries'), kind: 'call' }),
  assign: ({ send, recent }) =>
    send('PATCH', `/enquiries/${recent('enquiries')}`, { assigneeId: recent('members') }),
  schedule: ({ add, recent, oneOf, number, now }) =>
    add('schedule-items', {
      enquiryId: recent('enquiries'),
      type: oneOf(['survey', 'followup']),
      at: toIso(now + number(72) * HOUR),
    }),
  finish: ({ send, recent }) => send('PATCH', `/schedule-items/${recent('schedule-items')}`, { done: true }),
  quote: (hand) =>
    hand.issue('quotation', 'quotations', {
      enquiryId: hand.recent('enquiries'),
      ...priced(hand),
      validUntil: hand.inDays(hand.number(25)),
    }),
  async accept({ send, recent, made, inDays, number }) {
    const job = await send('POST', `/quotations/${recent('quotations')}/accept`, {
      pickupDate: inDays(number(9)),
    });
    if (job) made.jobs.push(job.id);
  },
  reject: ({ send, recent }) => send('POST', `/quotations/${recent('quotations')}/reject`),
  lose: ({ send, recent, oneOf }) =>
    send('POST', `/enquiries/${recent('enquiries')}/status`, {
      status: 'lost',
      lostReason: oneOf(['price', 'junk', 'duplicate', 'date']),
    }),
  reopen: ({ send, recent }) => send('POST', `/enquiries/${recent('enquiries')}/status`, { status: 'new' }),
  merge: ({ send, recent }) =>
    send('POST', `/enquiries/${recent('enquiries')}/merge`, { otherId: recent('enquiries') }),
  book: ({ add, recent, oneOf, inDays, number }) =>
    add('jobs', {
      customerId: recent('customers'),
      agreedAmount: oneOf([null, 1_234_567]),
      pickupDate: inDays(number(9)),
    }),
  move: ({ send, recent, oneOf }) =>
    send('POST', `/jobs/${recent('jobs')}/status`, {
      status: oneOf(['in_transit', 'delivered', 'delivered', 'closed', 'cancelled']),
    }),
  consign: ({ issue, recent, oneOf, number }) =>
    issue('bilty', 'bilties', {
      jobId: recent('jobs'),
      vehicleNo: 'MH 12 AB 1234',
      driverPhone: '9000000301',
      packages: oneOf([null, 1 + number(90)]),
      freight: oneOf([null, number(5_000_000)]),
      payBasis: oneOf(['paid', 'to_pay', 'billed']),
    }),
  bill: (hand) =>
    hand.issue('invoice', 'invoices', {
      jobId: hand.recent('jobs'),
      ...priced(hand),
      dueDate: hand.inDays(hand.oneOf([0, 7, 30])),
    }),
  void: ({ send, recent }) => send('POST', `/invoices/${recent('invoices')}/void`, { reason: 'Wrong party' }),
  async collect({ send, recent, made, oneOf, inDays }) {
    const invoice = await send('GET', `/invoices/${recent('invoices')}`);
    const receipt = await send('POST', '/documents/receipt/issue', {
      id: randomUUID(),
      invoiceId: invoice?.id,
      amount: Math.ceil(invoice?.balance / oneOf([1, 2, 3])),
      mode: oneOf(['cash', 'upi', 'cheque', 'bank']),
      date: inDays(-oneOf([0, 0, 1, 12])),
    });
    if (receipt) made.receipts.push(receipt.id);
  },
  bounce: ({ send, recent }) => send('POST', `/receipts/${recent('receipts')}/cancel`, { reason: 'Bounced' }),
  spend: ({ send, oneOf, number, inDays }) =>
    send('PUT', '/source-spend', {
      source: oneOf(['Justdial', 'Sulekha']),
      month: inDays(0).slice(0, 7),
      amount: number(3_000_000),
    }),
  async wait({ clock, oneOf, now, people }) {
    clock.set(oneOf(WAITS)(now));
    // A session that lies unused for a month ends.
    for (const person of people) await person.get('/revision');
  },
};

const WEIGHTS = {
  enquire: 5,
  schedule: 3,
  finish: 2,
  quote: 4,
  accept: 3,
  move: 2,
  bill: 4,
  collect: 4,
  lose: 2,
  wait: 8,
};

const step = fc.record({
  name: fc.oneof(
    ...Object.keys(STEPS).map((name) => ({ arbitrary: fc.constant(name), weight: WEIGHTS[name] ?? 1 })),
  ),
  dice: fc.array(fc.noBias(fc.nat()), { minLength: 8, maxLength: 8 }),
});

export const histories = fc.array(step, { minLength: 180, maxLength: 240 });

export async function play(steps, clock, people) {
  const made = { members: people.map(({ member }) => member.id), customers: [], jobs: [], receipts: [] };
  for (const fields of CUSTOMERS)
    made.customers.push((await people[0].add('/customers', { phone: '9000000201', ...fields })).id);

  for (const { name, dice } of steps) {
    const rolls = [...dice];
    const number = (below) => rolls.pop() % below;
    const oneOf = (list) => list[number(list.length)];
    const person = oneOf(people);
    async function send(method, path, body) {
      const { status, body: answer } = await person.request(method, path, body);
      assert.ok(status < 500 && status !== 401, `${method} ${path} answered ${status}`);
      return status < 300 ? answer : null;
    }
    async function add(path, fields) {
      const record = await send('POST', `/${path}`, { id: randomUUID(), ...fields });
      if (record) (made[path] ??= []).push(record.id);
      return record;
    }
    async function issue(type, path, fields) {
      const draft = await add(path, fields);
      if (draft && number(8) > 0) await send('POST', `/documents/${type}/issue`, { id: draft.id });
    }
    const now = clock.now();
    const recent = (path) => oneOf(made[path]?.length ? made[path].slice(-4) : [randomUUID()]);
    const inDays = (days) => addDays(dayOf(now), days);
    await STEPS[name]({ send, add, issue, number, oneOf, recent, inDays, made, clock, now, people });
  }
}
