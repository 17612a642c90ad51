import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, it } from 'node:test';
import { fileForm, TINY_PNG } from '../testing/client.js';
import { onEachEngine, refused } from '../testing/harness.js';
import { addEnquiry, addJob, draftBilty, issue, issueBilty, issueInvoice, winJob } from '../testing/work.js';

onEachEngine('Papers of a job', (backend) => {
  let owner, jobId;
  beforeEach(async () => {
    owner = await backend.newOwner();
    jobId = (await addJob(owner)).id;
  });
  const upload = async (api = owner) => (await api.post('/media', fileForm(TINY_PNG))).key;

  it('accepts a vehicle number of any shape, in upper case', async () => {
    for (const vehicleNo of ['mh 12 ab 1234', 'DL1LAB1234', '22 BH 1234 AA', 'temp/77'])
      assert.equal((await draftBilty(owner, { jobId, vehicleNo })).vehicleNo, vehicleNo.toUpperCase());
  });

  it('numbers a bilty once it has a vehicle and a driver, then locks it', async () => {
    const { id } = await draftBilty(owner, { jobId, vehicleNo: '', driverPhone: null });
    const { fields } = await refused(422, owner, 'POST', '/documents/bilty/issue', { id });
    assert.deepEqual(Object.keys(fields), ['vehicleNo', 'driverPhone']);
    await owner.patch(`/bilties/${id}`, { vehicleNo: 'DL1LAB1234', driverPhone: '9000000301' });
    const issued = await issue(owner, 'bilty', { id });
    assert.equal(issued.number, 'BL-2027-0001');
    assert.deepEqual(await issue(owner, 'bilty', { id }), issued);
    await refused(409, owner, 'PATCH', `/bilties/${id}`, { freight: 1 });
    await refused(409, owner, 'DELETE', `/bilties/${id}`);
  });

  it('puts only issued bilties on the invoice, and issues none for a cancelled job', async () => {
    await issueBilty(owner, { jobId });
    const { id } = await draftBilty(owner, { jobId });
    const { bilties } = (await issueInvoice(owner, { jobId })).frozen;
    assert.deepEqual(
      bilties.map(({ number }) => number),
      ['BL-2027-0001'],
    );
    await owner.post(`/jobs/${jobId}/status`, { status: 'cancelled' });
    await refused(409, owner, 'POST', '/documents/bilty/issue', { id });
  });

  it("starts a packing slip from the survey's list, and refuses a stale edit", async () => {
    const enquiry = await addEnquiry(owner, { inventory: [{ room: 'Hall', item: 'Sofa', qty: 2 }] });
    const job = await winJob(owner, { enquiryId: enquiry.id });
    const { id, version, items } = await owner.add('/packing-slips', { jobId: job.id });
    assert.deepEqual(
      items.map(({ room, contents, qty }) => [room, contents, qty]),
      [['Hall', 'Sofa', 2]],
    );
    await owner.patch(`/packing-slips/${id}`, { version, items: [] });
    assert.equal(
      (await refused(409, owner, 'PATCH', `/packing-slips/${id}`, { version, items })).code,
      'stale',
    );
  });

  it("holds twelve of the business's own photos on a car report, and no more", async () => {
    const keys = await Promise.all(Array.from({ length: 13 }, () => upload()));
    const { id, photoKeys } = await owner.add('/car-reports', { jobId, photoKeys: keys.slice(1) });
    assert.deepEqual(photoKeys, keys.slice(1));
    const path = `/car-reports/${id}`;
    assert.match(
      (await refused(422, owner, 'PATCH', path, { photoKeys: keys })).fields.photoKeys,
      /12 photos/,
    );
    for (const key of [randomUUID(), await upload(await backend.newOwner())])
      await refused(404, owner, 'PATCH', path, { photoKeys: [key] });
  });

  it('locks a car report once it is signed', async () => {
    const path = `/car-reports/${(await owner.add('/car-reports', { jobId, odometer: 41_200 })).id}`;
    await owner.patch(path, { signatureKey: await upload(), signedBy: 'Kavita Nair' });
    for (const change of [{ odometer: 1 }, { signatureKey: null }])
      assert.equal((await refused(409, owner, 'PATCH', path, change)).code, 'locked');
    await refused(409, owner, 'DELETE', path);
  });
});
