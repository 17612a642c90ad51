import { fileForm, TINY_PNG } from './client.js';
import { newIdentity } from './people.js';
import * as work from './work.js';

/**
 * A business with one record of every kind, `word` in its names and places:
 * `{owner, staff, ids}`, the ids by the singular of their path.
 */
export async function stockedBusiness(backend, word) {
  const owner = await backend.newOwner({ name: `${word} Movers`, ownerName: `${word} Owner` });
  const staff = await backend.newStaff(owner, `${word} Staff`);
  const customer = await work.addCustomer(owner, { name: `${word} Customer` });
  const move = { customerId: customer.id, fromCity: `${word}pur` };
  const enquiry = await work.addEnquiry(owner, { ...move, source: `${word} Ads` });
  const enquiryId = enquiry.id;
  const job = await work.addJob(owner, move);
  const jobId = job.id;
  const billed = await work.addJob(owner, move);
  await work.issueBilty(owner, { jobId: billed.id });
  await owner.put('/source-spend', { source: `${word} Ads`, month: '2027-01', amount: 100_000 });
  const records = {
    customer,
    enquiry,
    job,
    member: staff.member,
    otherEnquiry: await work.addEnquiry(owner, move),
    invite: await owner.add('/invites', { name: `${word} Invited`, identity: newIdentity() }),
    history: await owner.add('/history', { enquiryId, kind: 'note', note: word }),
    'schedule-item': await owner.add('/schedule-items', {
      enquiryId,
      type: 'survey',
      at: '2027-01-06T09:00:00Z',
      note: word,
    }),
    quotation: await work.draftQuotation(owner, { enquiryId }),
    comment: await owner.add('/comments', { jobId, text: word }),
    bilty: await work.draftBilty(owner, { jobId }),
    'packing-slip': await owner.add('/packing-slips', { jobId }),
    'car-report': await owner.add('/car-reports', { jobId, make: word }),
    invoice: await work.draftInvoice(owner, { jobId }),
    receipt: await work.issueReceipt(owner, await work.issueInvoice(owner, { jobId: billed.id }), 1000),
    media: { id: (await owner.post('/media', fileForm(TINY_PNG))).key },
    'deletion-request': await owner.add('/deletion-requests'),
  };
  const ids = Object.fromEntries(Object.entries(records).map(([kind, { id }]) => [kind, id]));
  return { owner, staff, ids };
}
