import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { addDays } from '#domain/days.js';
import { onEachEngine } from '../testing/harness.js';
import * as work from '../testing/work.js';
import { JANUARY, cellsIn, figureIn, reportOf, sheetOf } from './testing/asking.js';

const DECEMBER = { from: '2026-12-01', to: '2026-12-31' };

onEachEngine('Financial reports', (backend) => {
  const setClock = (time) => backend.clock.set(`${time}:00+05:30`);
  let owner;
  beforeEach(async () => {
    setClock('2026-12-20T10:00');
    owner = await backend.newOwner();
  });
  const report = (type, query = DECEMBER) => reportOf(owner, type, query);
  const billCustomer = async ({ id }, fields) =>
    work.issueInvoice(owner, { jobId: (await work.addJob(owner, { customerId: id })).id, ...fields });

  it('sum two paid invoices, each once however many receipts it has, on screen and in the CSV', async () => {
    await work.issueReceipt(owner, await work.issueInvoice(owner), 236_000);
    const second = await work.issueInvoice(owner);
    for (const amount of [100_007, 35_993, 100_000]) await work.issueReceipt(owner, second, amount);
    await work.draftInvoice(owner);
    assert.deepEqual((await report('revenue')).totals, {
      count: 2,
      taxable: 400_000,
      tax: 72_000,
      roundOff: 0,
      total: 472_000,
      paid: 472_000,
      balance: 0,
    });
    assert.deepEqual((await report('collections')).totals, { count: 4, total: 472_000 });
    const [headings, ...lines] = await sheetOf(owner, 'revenue', DECEMBER);
    assert.deepEqual(
      lines.map((line) => line[headings.indexOf('Total')]),
      ['2360.00', '2360.00'],
    );
  });

  it('give the same GST in revenue as in the GST report, and show the round-off apart', async () => {
    await work.issueInvoice(owner, {
      items: [{ desc: 'Transport', qty: 1, rate: 100_100 }],
      discount: 0,
      taxPct: 5,
    });
    const { totals, rows, figures } = await report('revenue');
    const { cgst, sgst } = (await report('gst')).totals;
    assert.deepEqual([totals.tax, rows[0].tax, cgst + sgst], [5006, 5006, 5006]);
    assert.equal(figures[0].note, '₹1,001 + ₹50.06 GST − ₹0.01 round-off');
  });

  it('count 23:50 IST on the 31st in that month, and 00:30 IST on 1 January in the new year', async () => {
    setClock('2026-12-31T23:50');
    await work.issueInvoice(owner);
    setClock('2027-01-01T00:30');
    await work.issueInvoice(owner);
    assert.deepEqual(cellsIn(await report('revenue'), 'number', 'date'), [['INV-2026-0001', '2026-12-31']]);
    assert.deepEqual(cellsIn(await report('revenue', JANUARY), 'number', 'date'), [
      ['INV-2027-0001', '2027-01-01'],
    ]);
  });

  it('show every period of a trend, the empty ones too', async () => {
    await work.issueInvoice(owner);
    const { chart } = await report('revenue', { ...DECEMBER, group: 'week' });
    assert.deepEqual(
      chart.points.map(({ label, bars }) => [label, bars[0].value]),
      [
        ['1 Dec', 0],
        ['7 Dec', 0],
        ['14 Dec', 236_000],
        ['21 Dec', 0],
        ['28 Dec', 0],
      ],
    );
  });

  it('drop a voided overdue invoice from unpaid, ageing and revenue, and keep its number for GST', async () => {
    const { id } = await work.issueInvoice(owner, { dueDate: '2026-11-01' });
    assert.equal((await owner.get('/dashboard')).dues.points[2].bars[0].value, 236_000);
    await owner.post(`/invoices/${id}/void`, { reason: 'Wrong party' });
    const { unpaidTotal, monthRevenue, dues, attention } = await owner.get('/dashboard');
    assert.deepEqual([unpaidTotal, monthRevenue, dues.points[2].bars[0].value, attention], [0, 0, 0, []]);
    for (const type of ['revenue', 'outstanding', 'gst']) assert.equal((await report(type)).totals.count, 0);
    const numbers = figureIn((await report('gst')).tables, 'numbers');
    assert.deepEqual(cellsIn(numbers, 'first', 'last', 'used', 'voided', 'net'), [
      ['INV-2026-0001', 'INV-2026-0001', 1, 1, 0],
    ]);
  });

  it('age dues alike on the dashboard and in the report, at the edge of every age', async () => {
    for (const late of [-1, 0, 1, 30, 31, 60, 61, 90, 91])
      await work.issueInvoice(owner, { dueDate: addDays('2026-12-20', -late) });
    const invoicesIn = ({ points }) => points.map(({ bars }) => bars[0].value / 236_000);
    assert.deepEqual(invoicesIn((await report('outstanding')).chart), [2, 2, 2, 2, 1]);
    assert.deepEqual(invoicesIn((await owner.get('/dashboard')).dues), [2, 2, 2, 2, 1]);
    assert.deepEqual(cellsIn(await report('outstanding', { age: 'days_31_60' }), 'daysLate'), [[60], [31]]);
  });

  it("give a past day's dues without later invoices and receipts, and without a bounced cheque", async () => {
    const invoice = await work.issueInvoice(owner);
    await work.issueReceipt(owner, invoice, 36_000);
    const cheque = await work.issueReceipt(owner, invoice, 50_000);
    setClock('2027-01-06T10:00');
    await owner.post(`/receipts/${cheque.id}/cancel`, { reason: 'Bounced' });
    await work.issueReceipt(owner, invoice, 200_000);
    await work.issueInvoice(owner, { discount: 0 });
    const past = await report('outstanding', { to: '2026-12-31' });
    assert.deepEqual(cellsIn(past, 'number', 'phone', 'daysLate', 'total'), [
      [invoice.number, '9000000201', 11, 200_000],
    ]);
    assert.equal(past.range.label, 'On 31 Dec 2026');
    assert.deepEqual((await report('outstanding', JANUARY)).totals, { count: 1, total: 295_000 });
  });

  it('give the accountant each tax, with the name and GSTIN as they were printed', async () => {
    const firm = await work.addCustomer(owner, { name: 'Deccan Traders', gstin: '29AAPFU0939F1ZV' });
    await billCustomer(firm);
    await billCustomer(firm, { taxPct: 5, reverseCharge: true });
    await work.issueInvoice(owner, {
      items: [{ desc: 'Transport', qty: 1, rate: 100_100 }],
      discount: 0,
      taxPct: 5,
    });
    await owner.patch(`/customers/${firm.id}`, { name: 'Deccan Exports', gstin: null });
    assert.deepEqual(
      (await sheetOf(owner, 'gst', DECEMBER)).slice(1).map((line) => line.slice(2).join()),
      [
        'Deccan Traders,29AAPFU0939F1ZV,B2B,29-Karnataka,996511,18,No,2000.00,0.00,0.00,360.00,0.00,2360.00',
        'Deccan Traders,29AAPFU0939F1ZV,B2B,29-Karnataka,996511,5,Yes,2000.00,0.00,0.00,0.00,0.00,2000.00',
        'Kavita Nair,,B2C,27-Maharashtra,996511,5,No,1001.00,25.03,25.03,0.00,-0.01,1051.05',
      ],
    );
    const { tables } = await report('gst');
    assert.deepEqual(cellsIn(figureIn(tables, 'kinds'), 'name', 'count', 'taxable'), [
      ['B2B', 2, 400_000],
      ['B2C', 1, 100_100],
    ]);
    assert.deepEqual(cellsIn(figureIn(tables, 'rates'), 'name').flat(), ['5%', '18%', '5%, reverse charge']);
  });

  it('tell repeat customers from first jobs, and open a statement that runs from opening to closing', async () => {
    const regular = await work.addCustomer(owner, { name: 'Deccan Traders' });
    const older = await billCustomer(regular);
    setClock('2027-01-06T10:00');
    await work.issueReceipt(owner, older, 36_000, { date: '2027-01-02' });
    await billCustomer(regular, { discount: 0 });
    await work.issueInvoice(owner);
    const customers = await report('customers', JANUARY);
    assert.deepEqual(cellsIn(customers, 'customer', 'repeat', 'revenue', 'collected', 'balance'), [
      ['Deccan Traders', 'Yes', 295_000, 36_000, 495_000],
      ['Kavita Nair', 'No', 236_000, 0, 236_000],
    ]);
    assert.equal(figureIn(customers.figures, 'repeatPct').value, 55.6);
    const statement = await report('statement', customers.rows[0].opens.query);
    assert.deepEqual(statement.narrowedTo, ['Customer: Deccan Traders']);
    assert.deepEqual(cellsIn(statement, 'date', 'entry', 'balance'), [
      ['2027-01-01', 'Opening balance', 236_000],
      ['2027-01-02', 'Receipt RC-2027-0001, UPI, for INV-2026-0001', 200_000],
      ['2027-01-06', 'Invoice INV-2027-0001', 495_000],
    ]);
  });

  it("count a customer's receipts by their own dates, whichever side of the range their invoices lie", async () => {
    const regular = await work.addCustomer(owner, { name: 'Deccan Traders' });
    const [older] = [await billCustomer(regular), await billCustomer(regular)];
    await work.issueReceipt(owner, older, 1_000);
    setClock('2027-01-06T10:00');
    await work.issueReceipt(owner, older, 2_000);
    const newer = await work.issueInvoice(owner);
    await work.issueReceipt(owner, newer, 4_000, { date: '2026-12-31' });
    const bounced = await work.issueReceipt(owner, newer, 8_000, { date: '2026-12-30' });
    await owner.post(`/receipts/${bounced.id}/cancel`, { reason: 'Bounced' });

    assert.deepEqual(cellsIn(await report('customers'), 'customer', 'collected'), [
      ['Deccan Traders', 1_000],
      ['Kavita Nair', 4_000],
    ]);
    const january = await report('customers', JANUARY);
    assert.deepEqual(cellsIn(january, 'customer', 'collected'), [
      ['Kavita Nair', 0],
      ['Deccan Traders', 2_000],
    ]);
    assert.equal(figureIn(january.figures, 'repeatPct').note, 'Of revenue, from 0 customers');
  });

  it('call a customer by their phone once their name is cleared', async () => {
    const { customerId } = await work.issueInvoice(owner);
    await owner.patch(`/customers/${customerId}`, { name: null });
    for (const type of ['revenue', 'outstanding', 'customers'])
      assert.deepEqual(cellsIn(await report(type), 'customer'), [['9000000201']]);
  });

  it('narrow collections to who took them and to who paid', async () => {
    const staff = await backend.newStaff(owner);
    const [first, second] = [await work.issueInvoice(owner), await work.issueInvoice(owner)];
    await work.issueReceipt(staff, first, 1_000, { mode: 'cash' });
    await work.issueReceipt(owner, second, 2_000);
    const rowsFor = async (filters) =>
      cellsIn(await report('collections', { ...DECEMBER, ...filters }), 'takenBy', 'mode', 'total');
    assert.deepEqual(await rowsFor({ memberId: staff.member.id }), [['Imran Staff', 'Cash', 1_000]]);
    assert.deepEqual(await rowsFor({ customerId: second.customerId }), [['Asha Owner', 'UPI', 2_000]]);
  });
});
