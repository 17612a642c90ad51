import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { DAY, HOUR, MINUTE, toIso } from '#domain/days.js';
import { onEachEngine } from '../testing/harness.js';
import * as work from '../testing/work.js';
import { JANUARY, cellsIn, figureIn, reportOf } from './testing/asking.js';

onEachEngine('Operational reports', (backend) => {
  let owner;
  beforeEach(async () => {
    backend.clock.set('2027-01-06T10:00:00+05:30');
    owner = await backend.newOwner();
  });
  const report = (type, query) => reportOf(owner, type, { ...JANUARY, ...query });
  const enquire = (fields) => work.addEnquiry(owner, fields);
  const lose = ({ id }, lostReason) => owner.post(`/enquiries/${id}/status`, { status: 'lost', lostReason });
  const win = async (fields, price) =>
    work.winJob(owner, { enquiryId: (await enquire(fields)).id, ...price });
  const schedule = ({ id }, fields) =>
    owner.add('/schedule-items', {
      enquiryId: id,
      type: 'followup',
      at: toIso(backend.clock.now()),
      ...fields,
    });

  it('follow enquiries down the funnel, with no survey counted that was skipped', async () => {
    const [surveyed, direct, dropped, junk] = [
      await enquire(),
      await enquire(),
      await enquire(),
      await enquire(),
    ];
    await enquire();
    backend.clock.advance(HOUR);
    await lose(junk, 'junk');
    backend.clock.advance(HOUR);
    await schedule(surveyed, { type: 'survey', done: true });
    await schedule(dropped, { type: 'survey', done: true });
    backend.clock.advance(DAY);
    await lose(dropped, 'price');
    await work.sendQuotation(owner, { enquiryId: direct.id });
    backend.clock.advance(DAY);
    const { id } = await work.sendQuotation(owner, { enquiryId: surveyed.id });
    backend.clock.advance(3 * DAY);
    await owner.post(`/quotations/${id}/accept`, {});

    const funnel = await report('funnel');
    assert.deepEqual(funnel.totals, {
      received: 5,
      surveyed: 2,
      quoted: 2,
      won: 1,
      lost: 2,
      open: 2,
      conversionPct: 25,
    });
    assert.deepEqual(cellsIn(funnel, 'stage', 'reached', 'lost', 'open', 'stay'), [
      ['Received', 5, 1, 1, 2 * HOUR],
      ['Surveyed', 2, 1, 0, 1.5 * DAY],
      ['Quoted', 2, 0, 1, 3 * DAY],
      ['Won', 1, null, null, null],
    ]);
  });

  it('have no conversion when every enquiry was junk', async () => {
    await lose(await enquire(), 'junk');
    assert.equal((await report('funnel')).totals.conversionPct, null);
  });

  it("share a month's spend by days, and show a source that cost money and brought nothing", async () => {
    await owner.put('/source-spend', { source: 'just dial', month: '2027-01', amount: 3_100_000 });
    await owner.put('/source-spend', { source: 'Sulekha', month: '2026-12', amount: 620_000 });
    await win();
    await win();
    await enquire({ source: null });
    const range = { from: '2026-12-27', to: '2027-01-10' };
    assert.deepEqual(
      cellsIn(await report('sources', range), 'name', 'received', 'won', 'spend', 'costPerWin'),
      [
        ['Justdial', 2, 2, 1_000_000, 500_000],
        ['Not noted', 1, 0, null, null],
        ['Sulekha', 0, 0, 100_000, null],
      ],
    );
    assert.equal('spend' in (await report('sources', { memberId: owner.member.id })).totals, false);
  });

  it("replace a month's spend when it is entered again, and clear it with zero", async () => {
    const enter = (month, amount) => owner.put('/source-spend', { source: 'Google', month, amount });
    for (const month of ['2026-11', '2026-12', '2027-01']) await enter(month, 100);
    await enter('2026-12', 250);
    await enter('2027-01', 0);
    const { items } = await owner.get('/source-spend?from=2026-12&to=2027-01');
    assert.deepEqual(items, [{ source: 'Google', month: '2026-12', amount: 250 }]);
  });

  it('credit whoever held an enquiry, and leave those already spoken to out of first response', async () => {
    const staff = await backend.newStaff(owner);
    const assigneeId = staff.member.id;
    await enquire({ assigneeId, spokeAlready: true });
    await enquire({ assigneeId });
    for (const minutes of [10, 20, 90]) {
      const { id } = await enquire({ assigneeId });
      backend.clock.advance(minutes * MINUTE);
      await owner.add('/history', { enquiryId: id, kind: 'call' });
    }
    await win({ assigneeId, spokeAlready: true });
    assert.deepEqual(cellsIn(await report('staff'), 'name', 'received', 'won', 'booked', 'firstResponse'), [
      ['Imran Staff', 6, 1, 236_000, 20 * MINUTE],
      ['Asha Owner', 0, 0, 0, null],
    ]);
  });

  it('count a follow-up as on time until midnight, and as never due if it was dropped by then', async () => {
    const [open, lostInTime, lostLate] = [await enquire(), await enquire(), await enquire()];
    const [inTime, late] = [await schedule(open), await schedule(open)];
    for (const enquiry of [open, lostInTime, lostLate]) await schedule(enquiry);
    backend.clock.set('2027-01-06T23:59:59.999+05:30');
    await owner.patch(`/schedule-items/${inTime.id}`, { done: true });
    await lose(lostInTime, 'price');
    backend.clock.advance(1);
    await owner.patch(`/schedule-items/${late.id}`, { done: true });
    await lose(lostLate, 'price');
    await schedule(open);
    assert.deepEqual(cellsIn(await report('staff'), 'due', 'onTimePct'), [[4, 25]]);
  });

  it('give reasons with their quoted value, and let go of a reopened enquiry', async () => {
    await lose({ id: (await work.sendQuotation(owner)).enquiryId }, 'price');
    await lose(await enquire(), 'price');
    await lose(await enquire(), 'date');
    const { id } = await lose(await enquire(), 'date');
    await owner.post(`/enquiries/${id}/status`, { status: 'new' });
    assert.deepEqual(cellsIn(await report('lost'), 'name', 'count', 'sharePct', 'quotedValue'), [
      ['Price', 2, 66.7, 236_000],
      ['Date not available', 1, 33.3, 0],
    ]);
  });

  it("take a route's typical price before GST, without a move that was cancelled and won again at another price", async () => {
    await win({ toCity: 'Bangalore' });
    const first = await win({}, { items: [{ desc: 'Transport', qty: 1, rate: 9_000_000 }] });
    await owner.post(`/jobs/${first.id}/status`, { status: 'cancelled' });
    await owner.post(`/enquiries/${first.enquiryId}/status`, { status: 'quoted' });
    backend.clock.advance(MINUTE);
    await work.winJob(owner, { enquiryId: first.enquiryId, discount: 0 });
    await enquire({ toCity: null });
    assert.deepEqual(cellsIn(await report('routes'), 'name', 'received', 'won', 'typicalPrice'), [
      ['Pune → Bengaluru', 2, 2, 225_000],
      ['Route not noted', 1, 0, null],
    ]);
  });

  it('count quotations by outcome, expired after their last day and replaced ones nowhere', async () => {
    const { enquiryId } = await work.sendQuotation(owner);
    await work.sendQuotation(owner, { enquiryId, validUntil: '2027-01-07' });
    await work.sendQuotation(owner, { validUntil: '2027-01-06', discount: 0 });
    await owner.post(`/quotations/${(await work.sendQuotation(owner)).id}/reject`);
    await win();
    backend.clock.advance(DAY);
    const { tables, figures } = await report('quotations');
    assert.deepEqual(cellsIn(tables[0], 'id', 'count'), [
      ['sent', 1],
      ['accepted', 1],
      ['rejected', 1],
      ['expired', 1],
    ]);
    assert.deepEqual(
      figures.map(({ value }) => value),
      [4, 25, 250_750, 37_500],
    );
  });

  it('find a delivered job uninvoiced again once its invoice is void', async () => {
    const { id: jobId } = await win();
    await owner.post(`/jobs/${jobId}/status`, { status: 'delivered' });
    const { id } = await work.issueInvoice(owner, { jobId });
    const toInvoice = async () => figureIn((await report('jobs')).figures, 'toInvoice').value;
    assert.equal(await toInvoice(), 0);
    await owner.post(`/invoices/${id}/void`, { reason: 'Wrong rate' });
    assert.equal(await toInvoice(), 1);
  });

  it('keep past figures when a customer is deleted', async () => {
    const { customerId } = await work.sendQuotation(owner);
    await owner.delete(`/customers/${customerId}`);
    assert.deepEqual(cellsIn(await report('quotations'), 'customer', 'total'), [
      ['Deleted customer', 236_000],
    ]);
    assert.equal((await report('funnel')).totals.received, 1);
  });
});
