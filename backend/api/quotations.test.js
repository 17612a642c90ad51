import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { onEachEngine, refused } from '../testing/harness.js';
import { addEnquiry, draftQuotation, issue, sendQuotation, winJob } from '../testing/work.js';

onEachEngine('Quotations', (backend) => {
  let owner;
  beforeEach(async () => {
    backend.clock.set('2027-01-06T10:00:00+05:30');
    owner = await backend.newOwner();
  });
  const reread = ({ id }) => owner.get(`/quotations/${id}`);
  const enquiryOf = ({ enquiryId }) => owner.get(`/enquiries/${enquiryId}`);
  const accept = ({ id }, details = {}) => owner.post(`/quotations/${id}/accept`, details);
  const cannotAccept = ({ id }) => refused(409, owner, 'POST', `/quotations/${id}/accept`, {});

  it('numbers a quotation at its first share only, and marks the enquiry quoted', async () => {
    await owner.delete(`/quotations/${(await draftQuotation(owner)).id}`);
    const draft = await draftQuotation(owner);
    assert.deepEqual([draft.number, draft.taxable, draft.tax, draft.total], [null, 200_000, 36_000, 236_000]);
    assert.equal((await enquiryOf(draft)).status, 'new');
    await cannotAccept(draft);
    const sent = await issue(owner, 'quotation', draft);
    assert.equal(sent.number, 'QT-2027-0001');
    assert.deepEqual(await issue(owner, 'quotation', draft), sent);
    const { status, quotedTotal } = await enquiryOf(draft);
    assert.deepEqual([status, quotedTotal], ['quoted', 236_000]);
  });

  it('refuses to send a quotation without lines', async () => {
    const { id } = await draftQuotation(owner, { items: [], discount: 0 });
    assert.ok((await refused(422, owner, 'POST', '/documents/quotation/issue', { id })).fields.items);
  });

  it('locks a sent quotation, and freezes both parties and the move', async () => {
    const sent = await sendQuotation(owner);
    await refused(409, owner, 'PATCH', `/quotations/${sent.id}`, { discount: 0 });
    await refused(409, owner, 'DELETE', `/quotations/${sent.id}`);
    await owner.patch(`/customers/${sent.customerId}`, { name: 'Renamed' });
    await owner.patch(`/enquiries/${sent.enquiryId}`, { toCity: 'Delhi' });
    await owner.patch('/business', { name: 'Renamed Movers' });
    const { business, customer, move } = (await reread(sent)).frozen;
    assert.deepEqual(
      [business.name, customer.name, move.toCity],
      ['Sahyadri Movers', 'Kavita Nair', 'Bengaluru'],
    );
  });

  it('is valid through its last IST day, and expired after it', async () => {
    const early = await sendQuotation(owner, { validUntil: '2027-01-08' });
    const late = await sendQuotation(owner, { validUntil: '2027-01-08' });
    backend.clock.set('2027-01-08T23:59:59+05:30');
    assert.equal((await accept(early)).status, 'booked');
    backend.clock.set('2027-01-09T00:00:00+05:30');
    assert.match((await cannotAccept(late)).message, /expired after 8 Jan 2027/);
    assert.deepEqual([(await reread(early)).status, (await reread(late)).status], ['accepted', 'expired']);
    assert.equal((await owner.get('/quotations?status=expired')).total, 1);
    assert.equal((await owner.get('/quotations?status=sent')).total, 0);
  });

  it('replaces the earlier quotation when its revision is sent, not before', async () => {
    const first = await sendQuotation(owner);
    const revision = await draftQuotation(owner, { enquiryId: first.enquiryId, discount: 0 });
    assert.equal((await reread(first)).status, 'sent');
    await issue(owner, 'quotation', revision);
    assert.equal((await reread(first)).status, 'replaced');
    await cannotAccept(first);
    assert.equal((await enquiryOf(first)).quotedTotal, 295_000);
  });

  it("makes one job with the enquiry's details, however often it is accepted", async () => {
    const enquiry = await addEnquiry(owner, { moveDate: '2027-01-20', pickupAddress: '4 Hill Road' });
    const sent = await sendQuotation(owner, { enquiryId: enquiry.id });
    const [job, again] = await Promise.all([accept(sent), accept(sent)]);
    assert.equal(again.id, job.id);
    assert.deepEqual(
      [job.pickupDate, job.pickupAddress, job.agreedAmount],
      ['2027-01-20', '4 Hill Road', 236_000],
    );
    assert.deepEqual([(await enquiryOf(sent)).status, (await owner.get('/jobs')).total], ['won', 1]);
    await refused(409, owner, 'PATCH', `/jobs/${job.id}`, { agreedAmount: 1 });
    const { id } = await draftQuotation(owner, { enquiryId: enquiry.id });
    await refused(409, owner, 'POST', '/documents/quotation/issue', { id });
  });

  it('changes nothing when accepting is refused', async () => {
    const sent = await sendQuotation(owner);
    const backwards = { pickupDate: '2027-01-20', deliveryDate: '2027-01-19' };
    await refused(422, owner, 'POST', `/quotations/${sent.id}/accept`, backwards);
    assert.equal((await enquiryOf(sent)).status, 'quoted');
    await owner.post(`/enquiries/${sent.enquiryId}/status`, { status: 'lost', lostReason: 'price' });
    await cannotAccept(sent);
    assert.deepEqual([(await reread(sent)).status, (await owner.get('/jobs')).total], ['sent', 0]);
  });

  it('leaves the enquiry open when its quotation is rejected', async () => {
    const sent = await sendQuotation(owner);
    assert.equal((await owner.post(`/quotations/${sent.id}/reject`, {})).status, 'rejected');
    await cannotAccept(sent);
    const { status, quoteValidUntil } = await enquiryOf(sent);
    assert.deepEqual([status, quoteValidUntil], ['quoted', null]);
  });

  it('loses the enquiry when its job is cancelled, and lets it be won again', async () => {
    const job = await winJob(owner);
    await owner.post(`/jobs/${job.id}/status`, { status: 'cancelled' });
    const { status, lostReason } = await enquiryOf(job);
    assert.deepEqual([status, lostReason], ['lost', 'cancelled']);
    await refused(409, owner, 'POST', `/jobs/${job.id}/status`, { status: 'booked' });
    await owner.post(`/enquiries/${job.enquiryId}/status`, { status: 'new' });
    assert.notEqual((await winJob(owner, { enquiryId: job.enquiryId })).id, job.id);
    assert.equal((await owner.get('/jobs?status=booked')).total, 1);
  });
});
