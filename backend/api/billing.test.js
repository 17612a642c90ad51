import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, it } from 'node:test';
import { onEachEngine, refused } from '../testing/harness.js';
import * as work from '../testing/work.js';

const { addCustomer, addJob, draftInvoice, issue, issueInvoice, issueReceipt } = work;
const RECEIPT = '/documents/receipt/issue';
const payment = (invoice, amount) => ({ id: randomUUID(), invoiceId: invoice.id, amount, mode: 'cash' });
const oneLine = (rate, taxPct) => ({ items: [{ desc: 'Transport', qty: 1, rate }], discount: 0, taxPct });
const taxes = ({ cgst, sgst, igst, roundOff, total }) => [cgst, sgst, igst, roundOff, total];

onEachEngine('Invoices and receipts', (backend) => {
  let owner;
  beforeEach(async () => {
    backend.clock.set('2027-01-06T10:00:00+05:30');
    owner = await backend.newOwner();
  });
  const standing = async ({ id }) => {
    const { status, paid, balance } = await owner.get(`/invoices/${id}`);
    return [status, paid, balance];
  };
  const jobOf = async (customer) => (await addJob(owner, { customerId: customer.id })).id;

  it('splits an odd paisa equally, and bills exactly what was quoted', async () => {
    const job = await work.winJob(owner, oneLine(100_100, 5));
    const invoice = await issueInvoice(owner, { jobId: job.id, ...oneLine(100_100, 5) });
    assert.deepEqual(taxes(invoice), [2503, 2503, 0, -1, 105_105]);
    assert.equal(job.agreedAmount, invoice.total);
    assert.equal((await issueInvoice(owner, oneLine(100_025, 18))).total, 118_030);
  });

  it("charges IGST by the customer's state, unless the draft names another place", async () => {
    const jobId = await jobOf(await addCustomer(owner, { stateCode: '29' }));
    assert.deepEqual(taxes(await issueInvoice(owner, { jobId })), [0, 0, 36_000, 0, 236_000]);
    const local = await issueInvoice(owner, { jobId, placeOfSupply: '27' });
    assert.deepEqual(taxes(local), [18_000, 18_000, 0, 0, 236_000]);
    assert.equal((await owner.get(`/jobs/${jobId}`)).billed, 472_000);
  });

  it('charges no tax under reverse charge, and starts at 0% without a GSTIN', async () => {
    assert.deepEqual(taxes(await issueInvoice(owner, { reverseCharge: true })), [0, 0, 0, 0, 200_000]);
    const unregistered = await backend.newOwner({ gstin: null });
    assert.equal((await draftInvoice(unregistered, { taxPct: undefined })).total, 200_000);
  });

  it('refuses impossible figures under their field, and sets the totals itself', async () => {
    const path = `/invoices/${(await draftInvoice(owner)).id}`;
    for (const [field, body] of [
      ['discount', { discount: 250_001 }],
      ['items.0.rate', oneLine(12.5, 18)],
      ['items.0.rate', oneLine(-1, 18)],
      ['items', oneLine(1e12, 18)],
    ]) {
      assert.deepEqual(Object.keys((await refused(422, owner, 'PATCH', path, body)).fields), [field]);
    }
    const kept = await owner.patch(path, { total: 1, paid: 1, status: 'paid', number: 'X' });
    assert.deepEqual([kept.total, kept.paid, kept.status, kept.number], [236_000, 0, 'draft', null]);
    assert.equal((await owner.patch(path, oneLine(1e12, 0))).total, 1e12);
  });

  it('asks for a missing name and state at Issue, and uses up no number', async () => {
    const customer = await addCustomer(owner, { name: null, stateCode: null });
    const { id } = await draftInvoice(owner, { jobId: await jobOf(customer) });
    const { fields } = await refused(422, owner, 'POST', '/documents/invoice/issue', { id });
    assert.deepEqual(Object.keys(fields), ['customerName', 'placeOfSupply']);
    await owner.patch(`/customers/${customer.id}`, { name: 'Ravi', stateCode: '29' });
    const { number, igst, dueDate } = await issue(owner, 'invoice', { id });
    assert.deepEqual([number, igst, dueDate], ['INV-2027-0001', 36_000, '2027-01-06']);
  });

  it('numbers invoices issued at once without a gap, and a double tap takes one number', async () => {
    const drafts = [await draftInvoice(owner), await draftInvoice(owner), await draftInvoice(owner)];
    const issued = await Promise.all([...drafts, ...drafts].map((draft) => issue(owner, 'invoice', draft)));
    const numbers = issued.map(({ number }) => number);
    assert.deepEqual(numbers.slice(0, 3), numbers.slice(3));
    assert.deepEqual(numbers.slice(3).sort(), ['INV-2027-0001', 'INV-2027-0002', 'INV-2027-0003']);
    assert.equal((await owner.get(`/jobs/${drafts[0].jobId}`)).invoiceCount, 1);
  });

  it('starts the series again at IST midnight on 1 January, and counts a last day whole', async () => {
    backend.clock.set('2026-12-31T23:50:00+05:30');
    assert.equal((await issueInvoice(owner)).number, 'INV-2026-0001');
    backend.clock.set('2027-01-01T00:30:00+05:30');
    assert.equal((await issueInvoice(owner)).number, 'INV-2027-0001');
    const numbersIn = async (range) => (await owner.get(`/invoices?${range}`)).items.map((i) => i.number);
    assert.deepEqual(await numbersIn('from=2026-12-01&to=2026-12-31'), ['INV-2026-0001']);
    assert.deepEqual(await numbersIn('from=2027-01-01&to=2027-01-31'), ['INV-2027-0001']);
  });

  it('lets the owner continue a paper book, but never lower the next number', async () => {
    await owner.patch('/business', { prefixes: { inv: 'sm' }, nextNumbers: { inv: 412 } });
    assert.equal((await issueInvoice(owner)).number, 'SM-2027-0412');
    await refused(422, owner, 'PATCH', '/business', { nextNumbers: { inv: 412 } });
  });

  it('locks an issued invoice, and later edits to either party leave it as it was', async () => {
    const invoice = await issueInvoice(owner);
    const path = `/invoices/${invoice.id}`;
    assert.equal((await refused(409, owner, 'PATCH', path, { discount: 0 })).code, 'locked');
    await refused(409, owner, 'DELETE', path);
    await owner.patch(`/customers/${invoice.customerId}`, { name: 'Renamed', stateCode: '29' });
    await owner.patch('/business', { name: 'Renamed Movers', stateCode: '07', gstin: null });
    await issueReceipt(owner, invoice, 100);
    const later = await owner.get(path);
    assert.deepEqual([later.frozen, taxes(later)], [invoice.frozen, taxes(invoice)]);
    assert.equal(later.frozen.customer.name, 'Kavita Nair');
  });

  it('refuses to change or issue a draft that another phone changed', async () => {
    const { id, version } = await draftInvoice(owner);
    await owner.patch(`/invoices/${id}`, { version, discount: 0 });
    assert.equal((await refused(409, owner, 'PATCH', `/invoices/${id}`, { version })).code, 'stale');
    await refused(409, owner, 'POST', '/documents/invoice/issue', { id, version });
  });

  it('is paid to the paisa by receipts of 1,000.07 and 1,359.93', async () => {
    const invoice = await issueInvoice(owner);
    const first = await issueReceipt(owner, invoice, 100_007);
    assert.deepEqual([first.number, first.frozen.balanceAfter], ['RC-2027-0001', 135_993]);
    assert.deepEqual(await standing(invoice), ['partial', 100_007, 135_993]);
    await issueReceipt(owner, invoice, 135_993);
    assert.deepEqual(await standing(invoice), ['paid', 236_000, 0]);
  });

  it('takes only a positive receipt, not in the future, within the balance of an issued invoice', async () => {
    const invoice = await issueInvoice(owner);
    for (const wrong of [{ amount: 0 }, { amount: 236_001 }, { date: '2027-01-07' }]) {
      const { fields } = await refused(422, owner, 'POST', RECEIPT, { ...payment(invoice, 1), ...wrong });
      assert.deepEqual(Object.keys(fields), Object.keys(wrong));
    }
    await refused(409, owner, 'POST', RECEIPT, payment(await draftInvoice(owner), 1));
    assert.equal((await issueReceipt(owner, invoice, 1)).number, 'RC-2027-0001');
  });

  it('makes one receipt of a double tap, and refuses its id for another amount', async () => {
    const body = payment(await issueInvoice(owner), 236_000);
    const [first, second] = await Promise.all([owner.post(RECEIPT, body), owner.post(RECEIPT, body)]);
    assert.deepEqual(first, second);
    assert.equal((await owner.get('/receipts')).total, 1);
    await refused(409, owner, 'POST', RECEIPT, { ...body, amount: 5 });
  });

  it('lets only one of two phones pay the full balance', async () => {
    const invoice = await issueInvoice(owner);
    const phones = [owner, await backend.newStaff(owner)];
    const answers = await Promise.all(
      phones.map((p) => p.request('POST', RECEIPT, payment(invoice, 236_000))),
    );
    const [won, lost] = answers.sort((a, b) => a.status - b.status);
    assert.deepEqual([won.status, lost.status, lost.body.message], [200, 422, 'Amount exceeds balance due']);
    assert.deepEqual(await standing(invoice), ['paid', 236_000, 0]);
  });

  it('gives the balance back once when a receipt is cancelled, and only then allows a void', async () => {
    const invoice = await issueInvoice(owner);
    const { id, number } = await issueReceipt(owner, invoice, 36_000);
    await refused(409, owner, 'POST', `/invoices/${invoice.id}/void`, { reason: 'Wrong' });
    const cancel = () => owner.post(`/receipts/${id}/cancel`, { reason: 'Cheque bounced' });
    const [, cancelled] = await Promise.all([cancel(), cancel()]);
    assert.deepEqual([cancelled.status, cancelled.number], ['cancelled', number]);
    assert.deepEqual(await standing(invoice), ['issued', 0, 236_000]);
    assert.equal((await owner.post(`/invoices/${invoice.id}/void`, { reason: 'Wrong' })).status, 'void');
  });

  it('keeps the number and reason of a void invoice, and counts it nowhere', async () => {
    const invoice = await issueInvoice(owner, { dueDate: '2026-11-01' });
    const path = `/invoices/${invoice.id}/void`;
    await refused(422, owner, 'POST', path, { reason: ' ' });
    await owner.post(path, { reason: 'Billed twice' });
    const { number, voidReason } = await owner.post(path, { reason: 'Again' });
    assert.deepEqual([number, voidReason], ['INV-2027-0001', 'Billed twice']);
    await refused(409, owner, 'POST', RECEIPT, payment(invoice, 1));
    const { unpaidTotal, monthRevenue } = await owner.get('/dashboard');
    const { billed } = await owner.get(`/jobs/${invoice.jobId}`);
    assert.deepEqual([unpaidTotal, monthRevenue, billed], [0, 0, 0]);
    assert.equal((await issueInvoice(owner)).number, 'INV-2027-0002');
  });

  it('applies a write with an idempotency key once, and refuses the key for another body', async () => {
    const path = `/invoices/${(await draftInvoice(owner)).id}`;
    const key = { 'idempotency-key': randomUUID() };
    await refused(422, owner, 'PATCH', path, { discount: 999_999 }, key);
    await owner.patch(path, { version: 1, discount: 100 }, key);
    await owner.patch(path, { discount: 200 });
    const before = await owner.get('/revision');
    const again = await owner.patch(path, { version: 1, discount: 100 }, key);
    assert.deepEqual([again.discount, again.version, await owner.get('/revision')], [200, 3, before]);
    await refused(409, owner, 'PATCH', path, { discount: 300 }, key);

    const other = await backend.newOwner();
    const theirs = `/invoices/${(await draftInvoice(other)).id}`;
    assert.equal((await other.patch(theirs, { discount: 300 }, key)).discount, 300);
  });
});
