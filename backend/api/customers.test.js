import assert from 'node:assert/strict';
import { beforeEach, it } from 'node:test';
import { onEachEngine, refused } from '../testing/harness.js';
import { addCustomer, addEnquiry, addJob, sendQuotation } from '../testing/work.js';

onEachEngine('Customers', (backend) => {
  let owner;
  beforeEach(async () => {
    owner = await backend.newOwner();
  });
  /** Every stored row of the business that could hold a customer's details, as text. */
  async function everythingStored() {
    const tables = ['customers', 'enquiries', 'scheduleItems', 'quotations', 'history'];
    const rowsIn = (table) =>
      backend.db.selectFrom(table).selectAll().where('businessId', '=', owner.business.id).execute();
    return JSON.stringify(await Promise.all(tables.map(rowsIn)));
  }
  async function enquiryFullOfDetails() {
    const customer = await addCustomer(owner, {
      name: 'Zarina',
      phone: '9876543210',
      email: 'zarina@example.com',
      address: 'Zarina Villa',
    });
    const enquiry = await addEnquiry(owner, {
      customerId: customer.id,
      note: 'Zarina rang',
      pickupAddress: 'Zarina Villa',
      accessNotes: 'Ask for Zarina',
    });
    const enquiryId = enquiry.id;
    await owner.add('/history', { enquiryId, kind: 'note', note: 'Zarina is away' });
    await owner.add('/schedule-items', {
      enquiryId,
      type: 'followup',
      at: '2027-01-08T05:00:00Z',
      note: 'Call Zarina',
    });
    await sendQuotation(owner, { enquiryId, notes: 'For Zarina' });
    return enquiry;
  }

  it('stores a phone as ten digits, and lets two customers share it', async () => {
    for (const phone of ['+91 98765 43210', '098765-43210'])
      assert.equal((await addCustomer(owner, { phone })).phone, '9876543210');
    assert.equal((await owner.get('/customers?phone=919876543210')).total, 2);
    await assert.rejects(addCustomer(owner, { phone: '+91 98765432101' }), /422.*10-digit/);
  });

  it('takes the state from a GSTIN, and saves one whose check character is off', async () => {
    const { gstin, stateCode } = await addCustomer(owner, { gstin: '27 aapfu 0939 f1zo', stateCode: '29' });
    assert.deepEqual([gstin, stateCode], ['27AAPFU0939F1ZO', '27']);
  });

  it("finds a renamed customer's records by the new name only", async () => {
    await owner.patch(`/customers/${(await sendQuotation(owner)).customerId}`, { name: 'Kavita Menon' });
    for (const list of ['/customers', '/enquiries', '/quotations'])
      assert.deepEqual(
        [(await owner.get(`${list}?q=menon`)).total, (await owner.get(`${list}?q=nair`)).total],
        [1, 0],
      );
  });

  it('counts every match of a search, however short the page', async () => {
    for (const name of ['Asha Rao', 'Ravi Rao', 'Meena Iyer', 'Uma Rao', 'Dev Rao'])
      await addCustomer(owner, { name });
    for (const limit of [1, 3, 4, 5])
      assert.equal((await owner.get(`/customers?q=rao&limit=${limit}`)).total, 4);
  });

  it('refuses to delete a customer who has a job', async () => {
    await refused(409, owner, 'DELETE', `/customers/${(await addJob(owner)).customerId}`);
  });

  it("erases a deleted customer's details everywhere, and keeps their records closed and nameless", async () => {
    const { id, customerId } = await enquiryFullOfDetails();
    const { revision } = await owner.get('/revision');
    await owner.delete(`/customers/${customerId}`);
    await refused(404, owner, 'GET', `/customers/${customerId}`);
    await refused(409, owner, 'PATCH', `/enquiries/${id}`, { note: 'Zarina again' });
    await refused(409, owner, 'POST', `/enquiries/${id}/status`, { status: 'new' });
    assert.doesNotMatch(await everythingStored(), /zarina|9876543210/i);

    const { number, status, quotedTotal } = await owner.get(`/enquiries/${id}`);
    assert.deepEqual([number, status, quotedTotal], ['ENQ-2027-0001', 'lost', 236_000]);
    assert.deepEqual((await owner.get(`/working-set?since=${revision}`)).removed, [
      { resource: 'customers', id: customerId },
    ]);
    assert.equal((await sendQuotation(owner)).number, 'QT-2027-0002');
  });

  it("erases a customer's details from an enquiry that was merged, too", async () => {
    const other = await enquiryFullOfDetails();
    const { id, customerId } = await addEnquiry(owner, {
      customerId: other.customerId,
      at: '2027-01-01T05:00:00Z',
    });
    await owner.post(`/enquiries/${id}/merge`, { otherId: other.id });
    await owner.delete(`/customers/${customerId}`);
    assert.doesNotMatch(await everythingStored(), /zarina|9876543210/i);
  });
});
