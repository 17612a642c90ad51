import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, it } from 'node:test';
import { onEachEngine, refused } from '../testing/harness.js';
import { newIdentity } from '../testing/people.js';
import { addCustomer, addEnquiry, issueInvoice, issueReceipt } from '../testing/work.js';

const pathOf = ({ member }) => `/members/${member.id}`;

onEachEngine('Staff', (backend) => {
  let owner, staff;
  beforeEach(async () => {
    owner = await backend.newOwner();
    staff = await backend.newStaff(owner);
  });

  it('offers an invite at first sign-in to its addressee alone, who joins once as staff', async () => {
    const { id } = await owner.add('/invites', { name: 'Sunil', identity: '+91 90000 00555', role: 'owner' });
    await refused(404, await backend.signIn(), 'POST', `/invites/${id}/accept`, {});
    const sunil = await backend.signIn('9000000555');
    assert.deepEqual((await sunil.get('/me')).invites, [
      { id, name: 'Sunil', businessName: 'Sahyadri Movers' },
    ]);
    await sunil.post(`/invites/${id}/accept`, {});
    sunil.tokens = await sunil.post(`/invites/${id}/accept`, {});
    const { member, business } = await sunil.get('/me');
    assert.deepEqual([member.role, business.id], ['staff', owner.business.id]);
    assert.deepEqual([(await owner.get('/members')).total, (await owner.get('/invites')).total], [3, 0]);
  });

  it('refuses a second invite, a withdrawn one, and one to a member of another business', async () => {
    const identity = newIdentity();
    const { id } = await owner.add('/invites', { name: 'Sunil', identity });
    for (const known of [identity, staff.identity])
      await refused(409, owner, 'POST', '/invites', { id: randomUUID(), name: 'Again', identity: known });
    await owner.delete(`/invites/${id}`);
    await refused(404, await backend.signIn(identity), 'POST', `/invites/${id}/accept`, {});
    const rival = await backend.newOwner();
    const invite = await rival.add('/invites', { name: 'Imran', identity: staff.identity });
    await refused(409, staff, 'POST', `/invites/${invite.id}/accept`, {});
  });

  it("keeps the owner's actions from staff, who can still change their own name", async () => {
    const receipt = await issueReceipt(staff, await issueInvoice(staff), 100);
    for (const request of [
      ['POST', '/invites', { id: randomUUID(), name: 'Friend', identity: newIdentity() }],
      ['GET', '/invites'],
      ['PATCH', '/business', { name: 'Mine' }],
      ['PATCH', pathOf(owner), { name: 'Renamed' }],
      ['PATCH', pathOf(owner), { active: false }],
      ['POST', `${pathOf(staff)}/role`, { role: 'owner' }],
      ['POST', `/receipts/${receipt.id}/cancel`, { reason: 'Slip' }],
      ['DELETE', `/customers/${(await addCustomer(staff)).id}`],
    ]) {
      await refused(403, staff, ...request);
    }
    const { name, role } = await staff.patch(pathOf(staff), { name: 'Imran K', role: 'owner' });
    assert.deepEqual([name, role], ['Imran K', 'staff']);
  });

  it('shows staff single amounts but no money totals', async () => {
    await issueInvoice(owner);
    const list = await staff.get('/invoices?sums=true');
    assert.deepEqual([list.items[0].total, list.sums], [236_000, undefined]);
    assert.equal((await owner.get('/invoices?sums=true')).sums.total, 236_000);
    assert.doesNotMatch(JSON.stringify(await staff.get('/dashboard')), /unpaidTotal|monthRevenue|236000/);
    for (const type of ['revenue', 'collections', 'outstanding', 'gst', 'customers'])
      await refused(403, staff, 'GET', `/reports/${type}?from=2027-01-01&to=2027-01-31`);
  });

  it('applies a change of role at once, and always keeps an active owner', async () => {
    await refused(409, owner, 'POST', `${pathOf(owner)}/role`, { role: 'staff' });
    await refused(409, owner, 'PATCH', pathOf(owner), { active: false, handOverTo: staff.member.id });
    await owner.post(`${pathOf(staff)}/role`, { role: 'owner' });
    await staff.post(`${pathOf(owner)}/role`, { role: 'staff' });
    await refused(403, owner, 'GET', '/invites');
  });

  it('shuts a deactivated member out at once, until they are reactivated', async () => {
    await owner.patch(pathOf(staff), { active: false });
    await refused(401, staff, 'GET', '/enquiries');
    await refused(401, backend.anonymous, 'POST', '/auth/refresh', staff.tokens);
    const returning = await backend.signIn(staff.identity);
    await refused(403, returning, 'GET', '/enquiries');
    await owner.patch(pathOf(staff), { active: true });
    assert.equal((await returning.get('/me')).member.id, staff.member.id);
  });

  it("hands a leaver's open work over, and leaves closed work to their credit", async () => {
    const heir = await backend.newStaff(owner, 'Leela');
    const [open, lost] = [await addEnquiry(staff), await addEnquiry(staff)];
    await staff.post(`/enquiries/${lost.id}/status`, { status: 'lost', lostReason: 'price' });
    const visit = await staff.add('/schedule-items', {
      enquiryId: open.id,
      type: 'survey',
      at: '2027-01-08T05:00:00Z',
    });
    await refused(422, owner, 'PATCH', pathOf(staff), { active: false, handOverTo: staff.member.id });
    await staff.get('/enquiries');
    await owner.patch(pathOf(staff), { active: false, handOverTo: heir.member.id });

    const assigneeOf = async (path) => (await owner.get(path)).assigneeId;
    assert.equal(await assigneeOf(`/enquiries/${open.id}`), heir.member.id);
    assert.equal(await assigneeOf(`/schedule-items/${visit.id}`), heir.member.id);
    assert.equal(await assigneeOf(`/enquiries/${lost.id}`), staff.member.id);
    const { kind, from, to } = (await owner.get(`/enquiries/${open.id}/history`)).items.at(-1);
    assert.deepEqual([kind, from, to], ['assign', staff.member.id, heir.member.id]);
    await refused(422, owner, 'PATCH', `/enquiries/${open.id}`, { assigneeId: staff.member.id });

    await owner.patch(pathOf(heir), { active: false });
    assert.equal(await assigneeOf(`/enquiries/${open.id}`), owner.member.id);
    assert.equal(
      (await owner.post(`/enquiries/${lost.id}/status`, { status: 'new' })).assigneeId,
      owner.member.id,
    );
  });

  it("treats another business's members and records as unknown", async () => {
    const rival = await backend.newOwner();
    const { id, customerId } = await addEnquiry(rival);
    await refused(404, rival, 'PATCH', pathOf(staff), { active: false });
    await refused(404, rival, 'PATCH', `/enquiries/${id}`, { assigneeId: staff.member.id });
    await refused(404, owner, 'POST', '/enquiries', { id: randomUUID(), customerId });
    assert.equal((await owner.get('/enquiries')).total, 0);
  });
});
