import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { it } from 'node:test';
import { DAY, toIso } from '#domain/days.js';
import { onEachEngine, refused } from '../testing/harness.js';
import { tablesHolding } from '../testing/installation.js';
import { addEnquiry, issueInvoice } from '../testing/work.js';

const PATH = '/deletion-requests';

onEachEngine('Asking for deletion', (backend) => {
  it('gives an owner 7 days, in which work goes on', async () => {
    const owner = await backend.newOwner();
    const request = await owner.add(PATH, {});
    assert.equal(request.status, 'pending');
    assert.equal(request.memberId, owner.member.id);
    assert.equal(request.purgeAt, toIso(backend.clock.now() + 7 * DAY));
    assert.deepEqual((await owner.get(PATH)).items, [request]);
    assert.deepEqual(await owner.get(`${PATH}/${request.id}`), request);
    assert.equal((await issueInvoice(owner)).status, 'issued');
  });

  it('takes the same request twice, and refuses a second one', async () => {
    const owner = await backend.newOwner();
    const request = await owner.add(PATH, {});
    backend.clock.advance(DAY);
    assert.deepEqual(await owner.post(PATH, { id: request.id }), request);
    await refused(409, owner, 'POST', PATH, { id: randomUUID() });
  });

  it('can be cancelled, is not revived by a late repeat, and can be asked anew', async () => {
    const owner = await backend.newOwner();
    const { id } = await owner.add(PATH, {});
    assert.deepEqual(await owner.delete(`${PATH}/${id}`), { id });
    assert.deepEqual(await owner.delete(`${PATH}/${id}`), { id });
    await refused(409, owner, 'POST', PATH, { id });
    assert.deepEqual((await owner.get(PATH)).items, []);
    assert.equal((await owner.add(PATH, {})).status, 'pending');
  });

  it("keeps an owner's request from staff and from other businesses", async () => {
    const [owner, stranger] = [await backend.newOwner(), await backend.newOwner()];
    const staff = await backend.newStaff(owner);
    const { id } = await owner.add(PATH, {});
    assert.deepEqual((await staff.get(PATH)).items, []);
    await refused(403, staff, 'DELETE', `${PATH}/${id}`);
    await refused(404, stranger, 'GET', `${PATH}/${id}`);
    await refused(404, stranger, 'DELETE', `${PATH}/${id}`);
  });

  it('removes a staff member at once, and leaves their work under "Former staff"', async () => {
    const owner = await backend.newOwner();
    const staff = await backend.newStaff(owner, 'Zorawar Gill', 'zorawar@example.com');
    const enquiry = await addEnquiry(staff);
    const request = await staff.add(PATH, {});
    assert.equal(request.status, 'done');

    await refused(401, staff, 'GET', '/me');
    assert.deepEqual(await tablesHolding(backend.db, 'zorawar'), []);
    const { name, active } = await owner.get(`/members/${staff.member.id}`);
    assert.deepEqual({ name, active }, { name: 'Former staff', active: false });
    const { createdBy, assigneeId } = await owner.get(`/enquiries/${enquiry.id}`);
    assert.deepEqual({ createdBy, assigneeId }, { createdBy: staff.member.id, assigneeId: owner.member.id });
    await refused(409, owner, 'DELETE', `${PATH}/${request.id}`);
    assert.equal((await (await backend.signIn(staff.identity)).get('/me')).member, null);
  });

  it('also removes their profile from a business that they left earlier', async () => {
    const [earlier, present] = [await backend.newOwner(), await backend.newOwner()];
    const before = await backend.newStaff(earlier, 'Yashodhan Rao', 'yashodhan@example.com');
    await earlier.patch(`/members/${before.member.id}`, { active: false });
    const staff = await backend.newStaff(present, 'Yashodhan Rao', before.identity);
    await staff.add(PATH, {});
    assert.deepEqual(await tablesHolding(backend.db, 'yashodhan'), []);
  });
});
