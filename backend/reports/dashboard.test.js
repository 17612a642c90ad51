import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { onEachEngine } from '../testing/harness.js';
import * as work from '../testing/work.js';
import { figureIn } from './testing/asking.js';

onEachEngine('The dashboard', (backend) => {
  const setClock = (time) => backend.clock.set(`${time}:00+05:30`);
  let owner;
  beforeEach(async () => {
    setClock('2026-12-20T10:00');
    owner = await backend.newOwner();
  });
  const board = (api = owner) => api.get('/dashboard');
  const schedule = (api, { id }, time) =>
    api.add('/schedule-items', { enquiryId: id, type: 'followup', at: `${time}:00+05:30` });

  it('tells a new business that it has not started, and asks for no attention', async () => {
    await work.issueInvoice(await backend.newOwner());
    const { started, attention, today, openEnquiries, unpaidTotal, monthRevenue, month } = await board();
    assert.ok(Object.values(started).every((step) => step === false));
    assert.deepEqual([attention, today, openEnquiries, unpaidTotal, monthRevenue], [[], [], 0, 0, 0]);
    assert.equal(figureIn(month, 'conversionPct').value, null);
  });

  it('turns to the new month at midnight IST, and keeps what is unpaid', async () => {
    setClock('2026-12-31T23:50');
    await work.issueReceipt(owner, await work.issueInvoice(owner), 100_000);
    const money = async () => {
      const { monthRevenue, monthCollected, unpaidTotal } = await board();
      return [monthRevenue, monthCollected, unpaidTotal];
    };
    assert.deepEqual(await money(), [236_000, 100_000, 136_000]);
    setClock('2027-01-01T00:00');
    assert.deepEqual(await money(), [0, 0, 136_000]);
    const { chart } = await board();
    assert.deepEqual(
      chart.points.map(({ label, bars }) => [label, ...bars.map(({ value }) => value)]).slice(-3),
      [
        ['Nov', 0, 0],
        ['Dec', 236_000, 100_000],
        ['Jan', 0, 0],
      ],
    );
  });

  it("lists today's open surveys and follow-ups by time: everyone's for the owner, their own for staff", async () => {
    const staff = await backend.newStaff(owner);
    const enquiry = await work.addEnquiry(owner);
    const late = await schedule(owner, enquiry, '2026-12-20T23:59');
    const early = await schedule(staff, enquiry, '2026-12-20T00:00');
    await schedule(staff, enquiry, '2026-12-21T00:00');
    await owner.patch(`/schedule-items/${(await schedule(owner, enquiry, '2026-12-20T09:00')).id}`, {
      done: true,
    });
    const idsOf = async (api) => (await board(api)).today.map(({ id }) => id);
    assert.deepEqual([await idsOf(owner), await idsOf(staff)], [[early.id, late.id], [early.id]]);
  });

  it('counts a long day in full while showing its first fifty', async () => {
    const enquiry = await work.addEnquiry(owner);
    for (let count = 0; count < 52; count++) await schedule(owner, enquiry, '2026-12-20T15:00');
    const { today, todayCount } = await board();
    assert.deepEqual([today.length, todayCount], [50, 52]);
  });

  it('names each thing that needs attention, most pressing first', async () => {
    await schedule(owner, await work.addEnquiry(owner), '2026-12-20T17:00');
    await work.addEnquiry(owner);
    await work.addEnquiry(owner);
    await work.sendQuotation(owner, { validUntil: '2026-12-22' });
    await owner.post(`/jobs/${(await work.addJob(owner)).id}/status`, { status: 'delivered' });
    await work.issueInvoice(owner);
    await work.issueInvoice(owner, { dueDate: '2026-12-21' });
    setClock('2026-12-21T10:00');
    assert.deepEqual(
      (await board()).attention.map(({ text }) => text),
      [
        '1 follow-up overdue',
        '2 enquiries not contacted',
        '1 quotation about to expire',
        '1 job delivered, not invoiced',
        '1 invoice overdue',
      ],
    );
  });

  it('compares with the same days of last month, counting only the wins made by the same age', async () => {
    setClock('2026-12-03T10:00');
    await work.issueInvoice(owner, { jobId: (await work.winJob(owner)).id });
    const slow = await work.addEnquiry(owner);
    setClock('2026-12-20T10:00');
    await work.issueInvoice(owner, { jobId: (await work.winJob(owner, { enquiryId: slow.id })).id });
    setClock('2027-01-06T10:00');
    const { headline, month } = await board();
    assert.deepEqual(figureIn(headline, 'revenue').earlier, { value: 236_000, label: '1–6 Dec' });
    assert.deepEqual(
      ['received', 'conversionPct'].map((key) => figureIn(month, key).earlier.value),
      [2, 50],
    );
  });

  it("values the pipeline at each enquiry's latest quotation, once", async () => {
    const { enquiryId } = await work.sendQuotation(owner);
    await work.sendQuotation(owner, { enquiryId, discount: 0 });
    const { count, quotedValue } = figureIn((await board()).pipeline, 'quoted');
    assert.deepEqual([count, quotedValue], [1, 295_000]);
  });

  it('counts the moves of today and of the week from Monday, without cancelled ones', async () => {
    setClock('2026-12-23T10:00');
    for (const day of [20, 21, 23, 27, 28]) await work.addJob(owner, { pickupDate: `2026-12-${day}` });
    const off = await work.addJob(owner, { pickupDate: '2026-12-23' });
    await owner.post(`/jobs/${off.id}/status`, { status: 'cancelled' });
    assert.deepEqual(
      (await board()).moves.map(({ value }) => value),
      [1, 3],
    );
  });
});
