import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, it } from 'node:test';
import { DAY, HOUR, toIso } from '#domain/days.js';
import { urgencyOf, urgencyRules } from '#domain/urgency.js';
import { onEachEngine, refused } from '../testing/harness.js';
import { addCustomer, addEnquiry, draftQuotation, sendQuotation, winJob } from '../testing/work.js';

const LOST = { status: 'lost', lostReason: 'price' };
const idsOf = (records) => records.map(({ id }) => id);

onEachEngine('Enquiries', (backend) => {
  let owner;
  beforeEach(async () => {
    backend.clock.set('2027-01-06T10:00:00+05:30');
    owner = await backend.newOwner();
  });
  const inHours = (hours) => toIso(backend.clock.now() + hours * HOUR);
  const reread = ({ id }) => owner.get(`/enquiries/${id}`);
  const mark = ({ id }, body) => owner.post(`/enquiries/${id}/status`, body);
  const cannotMark = (status, { id }, body) =>
    refused(status, owner, 'POST', `/enquiries/${id}/status`, body);
  const historyOf = async ({ id }) => (await owner.get(`/enquiries/${id}/history`)).items;
  const plan = ({ id }, type, hours) =>
    owner.add('/schedule-items', { enquiryId: id, type, at: inHours(hours) });
  const finish = ({ id }, doneAt) => owner.patch(`/schedule-items/${id}`, { done: true, doneAt });

  it('needs only a phone number, and makes one enquiry of a create sent twice', async () => {
    const body = {
      id: randomUUID(),
      customerId: (await owner.add('/customers', { phone: '9123456789' })).id,
    };
    const [first, second] = await Promise.all([1, 2].map(() => owner.post('/enquiries', body)));
    assert.deepEqual(first, second);
    assert.deepEqual(
      [first.number, first.status, first.assigneeId],
      ['ENQ-2027-0001', 'new', owner.member.id],
    );
  });

  it('moves forward by itself, and is won only by accepting', async () => {
    const enquiry = await addEnquiry(owner);
    await finish(await plan(enquiry, 'survey', 1));
    await cannotMark(409, enquiry, { status: 'won' });
    const followUp = await plan(enquiry, 'followup', 24);
    await winJob(owner, { enquiryId: enquiry.id });
    const moves = (await historyOf(enquiry)).filter(({ kind }) => kind === 'status');
    assert.deepEqual(
      moves.map(({ from, to }) => `${from}>${to}`),
      ['new>surveyed', 'surveyed>quoted', 'quoted>won'],
    );
    assert.equal((await owner.get(`/schedule-items/${followUp.id}`)).dropped, true);
    await cannotMark(409, enquiry, LOST);
  });

  it('is never moved back by a late offline change, which keeps its own time', async () => {
    const enquiry = await addEnquiry(owner, { at: inHours(-10) });
    const survey = await plan(enquiry, 'survey', -5);
    await sendQuotation(owner, { enquiryId: enquiry.id });
    await finish(survey, inHours(-4));
    await mark(enquiry, { status: 'new', at: inHours(-3) });
    const call = (hours) =>
      owner.add('/history', { enquiryId: enquiry.id, kind: 'call', at: inHours(hours) });
    await call(-8);
    const { status, surveyedAt, contactedAt } = await reread(enquiry);
    assert.deepEqual([status, surveyedAt, contactedAt], ['quoted', inHours(-4), inHours(-8)]);
    assert.deepEqual([(await call(48)).at, (await call(-48)).at], [inHours(0), inHours(-10)]);
  });

  it('is lost with a reason, which closes its schedule, and reopens at its last stage', async () => {
    const enquiry = await addEnquiry(owner);
    await finish(await plan(enquiry, 'survey', 1));
    await plan(enquiry, 'followup', 24);
    assert.ok((await cannotMark(422, enquiry, { status: 'lost' })).fields.lostReason);
    assert.ok((await cannotMark(422, enquiry, { ...LOST, lostReason: 'other' })).fields.lostNote);
    assert.equal((await mark(enquiry, LOST)).nextAt, null);
    assert.equal((await owner.get('/schedule-items?done=false')).total, 0);
    await assert.rejects(plan(enquiry, 'followup', 24), /409.*Reopen it/);
    const { status, lostReason, closedAt } = await mark(enquiry, { status: 'new' });
    assert.deepEqual([status, lostReason, closedAt], ['surveyed', null, null]);
  });

  it('merges into the earlier enquiry, which keeps its source and gains the work of both', async () => {
    const earlier = await addEnquiry(owner, { at: inHours(-5), note: 'Has a piano' });
    const later = await addEnquiry(owner, {
      customerId: earlier.customerId,
      source: 'Sulekha',
      moveDate: '2027-02-01',
    });
    await sendQuotation(owner, { enquiryId: earlier.id });
    backend.clock.advance(1000);
    const offer = await sendQuotation(owner, { enquiryId: later.id, discount: 0 });
    const followUp = await plan(later, 'followup', 24);
    const merge = () => owner.post(`/enquiries/${later.id}/merge`, { otherId: earlier.id });
    const kept = await merge();
    assert.deepEqual(
      [kept.id, kept.source, kept.otherSources, kept.moveDate, kept.note, kept.quotedTotal, kept.nextAt],
      [earlier.id, 'Justdial', ['Sulekha'], '2027-02-01', 'Has a piano', 295_000, followUp.at],
    );
    assert.deepEqual(await merge(), kept);
    assert.deepEqual(idsOf((await owner.get(`/quotations?enquiryId=${kept.id}&status=sent`)).items), [
      offer.id,
    ]);
    const { status, lostReason, quotedTotal } = await reread(later);
    assert.deepEqual([status, lostReason, quotedTotal], ['lost', 'duplicate', null]);
    await cannotMark(409, later, { status: 'new' });
    await refused(422, owner, 'POST', `/enquiries/${kept.id}/merge`, { otherId: kept.id });
  });

  it('orders, pages and counts To do as the rules of urgency do', async () => {
    const { id: customerId } = await addCustomer(owner);
    const add = (fields) =>
      addEnquiry(owner, { customerId, spokeAlready: true, at: inHours(-30), ...fields });
    await add({ moveDate: '2027-01-05' });
    await add({ moveDate: '2027-01-06' });
    await sendQuotation(owner, { enquiryId: (await add()).id, validUntil: '2027-01-08' });
    for (const hours of [-1, -2, -2, -2]) await add({ spokeAlready: false, at: inHours(hours) });
    for (const hours of [13.9, 14, -1, -20]) await plan(await add(), 'followup', hours);
    await mark(await add(), LOST);

    const rules = urgencyRules(backend.clock.now());
    const expected = (await owner.get('/enquiries')).items
      .map((enquiry) => ({ id: enquiry.id, ...urgencyOf(enquiry, rules) }))
      .filter(({ reason }) => reason)
      .sort((a, b) => a.rank - b.rank || a.since - b.since || (a.id < b.id ? -1 : 1));
    const listed = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await owner.get(`/enquiries/todo?limit=2&cursor=${cursor}`);
      listed.push(...page.items);
      cursor = page.nextCursor;
    }
    const brief = ({ id, reason }) => [id, reason];
    assert.deepEqual(listed.map(brief), expected.map(brief));
    assert.deepEqual(await owner.get('/enquiries/counts'), {
      ...{ todo: 10, new: 10, surveyed: 0, quoted: 1, won: 0, lost: 1 },
      reasons: { overdue: 2, due_today: 1, not_contacted: 4, expiring: 1, no_next_step: 1, date_passed: 1 },
    });
    assert.equal((await owner.get('/enquiries/todo?reason=overdue,due_today&limit=1')).total, 3);
  });

  it('searches literally, in any letter case, and ignores spaces in a phone', async () => {
    for (const [name, phone] of [
      ['50% Off Traders', '9000000501'],
      ['Om_Sai', '9000000502'],
      ["Maria D'Souza", '9876543210'],
      ['Émile शर्मा', '9000000503'],
    ]) {
      await addEnquiry(owner, { customerId: (await addCustomer(owner, { name, phone })).id });
    }
    for (const [q, ...names] of [
      ['50%', '50% Off Traders'],
      ['_', 'Om_Sai'],
      ["d'souza", "Maria D'Souza"],
      ['D’SOUZA', "Maria D'Souza"],
      ['98765 43', "Maria D'Souza"],
      ['éMILE शर्मा', 'Émile शर्मा'],
      ['enq-2027-0002 bangalore', 'Om_Sai'],
      ['\\'],
    ]) {
      const { items } = await owner.get(`/enquiries?${new URLSearchParams({ q })}`);
      assert.deepEqual(
        items.map(({ customerName }) => customerName),
        names,
        q,
      );
    }
  });

  it("guides the price by the last year's like moves that are still won, before GST", async () => {
    const guideFor = async (fields) =>
      owner.get(`/enquiries/${(await addEnquiry(owner, fields)).id}/price-guide`);
    assert.deepEqual(await guideFor(), { count: 0, low: null, high: null, lastQuotationId: null });
    backend.clock.advance(-366 * DAY);
    await winJob(owner, { discount: 240_000 });
    backend.clock.advance(366 * DAY);
    owner = await backend.signIn(owner.identity);
    await owner.post(`/jobs/${(await winJob(owner, { discount: 200_000 })).id}/status`, {
      status: 'cancelled',
    });
    await winJob(owner);
    backend.clock.advance(1000);
    const { quotationId } = await winJob(owner, { discount: 0 });
    assert.deepEqual(await guideFor({ toCity: 'bangalore', goodsType: '2 bhk' }), {
      count: 2,
      low: 200_000,
      high: 250_000,
      lastQuotationId: quotationId,
    });
    assert.equal((await guideFor({ goodsType: '1 BHK' })).count, 0);
  });

  it('gives a phone the open work whole, then only what changed or went', async () => {
    const [closing, quiet, lost] = [
      await addEnquiry(owner),
      await addEnquiry(owner),
      await addEnquiry(owner),
    ];
    await mark(lost, LOST);
    const draft = await draftQuotation(owner, { enquiryId: closing.id });
    const whole = await owner.get('/working-set');
    assert.deepEqual(
      [whole.full, whole.cutShort, idsOf(whole.records.quotations)],
      [true, false, [draft.id]],
    );
    assert.deepEqual(idsOf(whole.records.enquiries).sort(), idsOf([closing, quiet]).sort());
    const same = await owner.get(`/working-set?since=${whole.revision}`);
    assert.deepEqual([same.business, Object.values(same.records).flat()], [null, []]);

    await owner.delete(`/quotations/${draft.id}`);
    await mark(closing, LOST);
    const { full, records, removed, revision } = await owner.get(`/working-set?since=${whole.revision}`);
    assert.deepEqual(
      [full, idsOf(records.enquiries), idsOf(records.customers)],
      [false, [closing.id], [closing.customerId]],
    );
    assert.deepEqual(removed, [{ resource: 'quotations', id: draft.id }]);
    assert.equal((await owner.get(`/working-set?since=${revision + 1}`)).full, true);
  });
});
