import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { REPORTS } from '#domain/reports/catalogue.js';
import { onEachEngine, refused } from '../testing/harness.js';
import * as work from '../testing/work.js';
import { JANUARY, cellsIn, reportOf, reportPath, sheetOf } from './testing/asking.js';

const FINANCIAL = ['revenue', 'collections', 'outstanding', 'gst', 'customers', 'statement'];
const OPERATIONAL = Object.keys(REPORTS).filter((type) => !FINANCIAL.includes(type));
const LISTED = Object.keys(REPORTS).filter((type) => REPORTS[type].listed);

onEachEngine('Asking for a report', (backend) => {
  let owner, staff, stranger, customerId;
  before(async () => {
    owner = await backend.newOwner();
    staff = await backend.newStaff(owner);
    stranger = await backend.newOwner();
    await owner.put('/source-spend', { source: 'Justdial', month: '2027-01', amount: 7_777_700 });
    for (const [index, name] of ['=SUM(A1)', 'शर्मा', 'bhatt', 'Desai'].entries()) {
      ({ id: customerId } = await work.addCustomer(staff, { name }));
      const priced = { items: [{ desc: 'Transport', qty: 1, rate: 7_777_700 }], discount: 0, taxPct: 0 };
      const quote = async () => ({ enquiryId: (await work.addEnquiry(staff, { customerId })).id, ...priced });
      const { id: jobId } = await work.winJob(staff, await quote());
      const { enquiryId } = await work.sendQuotation(staff, await quote());
      if (index) await staff.post(`/enquiries/${enquiryId}/status`, { status: 'lost', lostReason: 'price' });
      await work.issueBilty(staff, {
        jobId,
        freight: 7_777_700,
        packages: index ? 10 - index : null,
        ewayBillNo: '123456789012',
      });
      await work.issueReceipt(staff, await work.issueInvoice(staff, { jobId, ...priced }), 100 + index, {
        reference: '004512',
      });
    }
  });

  it('refuses staff the financial reports, their exports and the spend', async () => {
    for (const type of FINANCIAL)
      for (const format of ['json', 'csv'])
        await refused(403, staff, 'GET', reportPath(type, { customerId, format }));
    await refused(403, staff, 'GET', '/source-spend');
    await refused(403, staff, 'PUT', '/source-spend', { source: 'Google', month: '2027-01', amount: 1 });
    await refused(401, backend.anonymous, 'GET', '/reports/funnel');
  });

  it('gives staff no amount in any operational report, table, export or dashboard', async () => {
    // Every amount here is one to five times ₹77,777.
    const amount = /77777|155554|233331|311108|388885|₹|"money"/;
    const withoutIds = (answer) => JSON.stringify(answer).replace(/[0-9a-f-]{36}/g, '');
    assert.match(withoutIds(await owner.get('/dashboard')), amount);
    assert.doesNotMatch(withoutIds(await staff.get('/dashboard')), amount);
    for (const type of OPERATIONAL) {
      const report = await reportOf(staff, type, JANUARY);
      assert.ok(report.rows.length && report.figures.length && report.chart, type);
      const sheets = [await sheetOf(staff, type, JANUARY)];
      for (const { key } of report.tables)
        sheets.push(await sheetOf(staff, type, { ...JANUARY, table: key }));
      assert.doesNotMatch(withoutIds([report, sheets]), amount, type);
    }
    await refused(422, staff, 'GET', reportPath('sources', { sort: 'booked' }));
  });

  it("shows nothing of another business's, and does not know its people", async () => {
    for (const type of LISTED) {
      const { figures, totals } = await reportOf(stranger, type, JANUARY);
      assert.ok(
        [...figures.map(({ value }) => value), ...Object.values(totals)].every((value) => !value),
        type,
      );
    }
    await refused(404, stranger, 'GET', reportPath('statement', { customerId }));
    await refused(404, stranger, 'GET', reportPath('funnel', { memberId: staff.member.id }));
  });

  it('says what is wrong with a range, a filter or a page', async () => {
    const faults = [
      [{ from: '2027-01-31', to: '2027-01-01' }, 'to'],
      [{ from: '2027-02-30', to: '2027-03-01' }, 'from'],
      [{ from: '2027-01-01' }, 'to'],
      [{ from: '0001-01-01', to: '2027-01-01' }, 'from'],
      [{ from: '2020-01-01', to: '2027-01-01', group: 'day' }, 'group'],
      [{ range: 'someday' }, 'range'],
      [{ source: 'Google' }, 'source'],
      [{ sort: 'frozen' }, 'sort'],
      [{ limit: 2001 }, 'limit'],
      [{ format: 'csv', table: 'secrets' }, 'table'],
    ];
    for (const [query, field] of faults)
      assert.deepEqual(Object.keys((await refused(422, owner, 'GET', reportPath('revenue', query))).fields), [
        field,
      ]);
    await refused(422, owner, 'GET', '/reports/statement');
    await refused(404, owner, 'GET', '/reports/constructor');
  });

  it('answers for the widest range, by financial year', async () => {
    for (const type of LISTED) await reportOf(owner, type, { from: '2000-01-01', to: '2099-12-31' });
    const { group, totals } = await reportOf(owner, 'revenue', { from: '2000-01-01', to: '2099-12-31' });
    assert.deepEqual([group, totals.count], ['year', 4]);
  });

  it('sorts names in any letter case, and puts empty cells last either way', async () => {
    const sorted = async (type, sort, direction) =>
      cellsIn(await reportOf(owner, type, { ...JANUARY, sort, direction }), sort).flat();
    for (const type of ['revenue', 'outstanding', 'customers'])
      assert.deepEqual(await sorted(type, 'customer', 'asc'), ['=SUM(A1)', 'bhatt', 'Desai', 'शर्मा']);
    assert.deepEqual(await sorted('bilties', 'packages', 'asc'), [7, 8, 9, null]);
    assert.deepEqual(await sorted('bilties', 'packages', 'desc'), [9, 8, 7, null]);
  });

  it('pages through every row once under any sort, with the totals of all', async () => {
    for (const type of LISTED) {
      const { columns } = await reportOf(owner, type, JANUARY);
      for (const { key: sort } of columns.filter(({ sortable }) => sortable)) {
        const whole = await reportOf(owner, type, { ...JANUARY, sort });
        const first = await reportOf(owner, type, { ...JANUARY, sort, limit: 3 });
        const rest = await reportOf(owner, type, { ...JANUARY, sort, offset: 3 });
        assert.deepEqual([...first.rows, ...rest.rows], whole.rows);
        assert.deepEqual([first.totals, first.nextOffset], [whole.totals, whole.rowCount > 3 ? 3 : null]);
      }
    }
  });

  it('writes a CSV that a spreadsheet reads as typed, with every row whatever the limit', async () => {
    const query = { ...JANUARY, limit: 1, sort: 'customer' };
    const { headers, bytes } = await owner.request(
      'GET',
      reportPath('collections', { ...query, format: 'csv' }),
    );
    assert.deepEqual([...bytes.subarray(0, 3)], [0xef, 0xbb, 0xbf]);
    assert.equal(
      headers['content-disposition'],
      'attachment; filename="collections-2027-01-01-to-2027-01-31.csv"',
    );
    assert.deepEqual(
      (await sheetOf(owner, 'collections', query)).map((line) => [line[2], line[5], line[7]]),
      [
        ['Customer', 'Reference', 'Amount'],
        ["'=SUM(A1)", "'004512", '1.00'],
        ['bhatt', "'004512", '1.02'],
        ['Desai', "'004512", '1.03'],
        ['शर्मा', "'004512", '1.01'],
      ],
    );
    assert.ok((await sheetOf(owner, 'bilties', JANUARY))[1].includes("'123456789012"));
  });
});
