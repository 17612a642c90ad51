import {
  addCustomer,
  addJob,
  issueBilty,
  issueInvoice,
  issueReceipt,
  winJob,
} from '../backend/testing/work.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, choose, field, fill, openJob, seen } from './support/jobs.js';

test('a job is made directly for a new customer, from the empty Jobs tab', async ({
  page,
  owner,
  signIn,
}) => {
  await signIn(owner);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await seen(page, 'No jobs yet');
  await expectAccessible(page);
  await button(page, 'Add job').click();

  await fill(page, {
    'Agreed amount (optional)': '12.345',
    From: 'Bhiwandi',
    To: 'Surat',
    'Pickup floor': '3',
  });
  await button(page, 'Save job').click();
  await seen(page, 'Choose a customer');
  await seen(page, 'Enter an amount like');
  await expectAccessible(page);

  await button(page, /^Customer:/).click();
  await button(page, 'New customer').click();
  await fill(page, { 'Mobile number': '+91 98765 43210', Name: 'Rao Traders' });
  await button(page, 'Add customer').click();
  await fill(page, { 'Agreed amount (optional)': 'Rs. 18,500/-' });
  await choose(page, 'Lift at pickup', 'No');
  await page.getByLabel('Pickup date').fill('2027-01-18');
  await page.getByLabel('Delivery date').fill('2027-01-17');
  await button(page, 'Save job').click();
  await seen(page, 'Delivery cannot be before pickup');
  await page.getByLabel('Delivery date').fill('2027-01-19');
  await button(page, 'Save job').click();

  for (const text of ['Agreed ₹18,500', '3 · No lift', 'No documents yet', 'No comments yet'])
    await seen(page, text);
  await expect
    .poll(async () => (await owner.get('/jobs')).items)
    .toMatchObject([
      { customerName: 'Rao Traders', agreedAmount: 1_850_000, pickupLift: false, status: 'booked' },
    ]);
});

test('jobs are found by status and by search', async ({ page, owner, signIn }) => {
  await addJob(owner, { pickupDate: '2027-01-18', agreedAmount: 6_844_000 });
  const customer = await addCustomer(owner, { name: "Anthony D'Souza", phone: '9000000202' });
  const moving = await addJob(owner, { customerId: customer.id, toCity: 'Panaji' });
  await owner.post(`/jobs/${moving.id}/status`, { status: 'in_transit' });
  await signIn(owner);
  await page.getByRole('tab', { name: 'Jobs' }).click();
  await seen(page, '2 jobs');

  await choose(page, 'Status', 'In transit');
  await expect(button(page, /^Kavita/)).toBeHidden();
  await expect(button(page, /^Anthony/)).toBeVisible();
  await choose(page, 'Status', 'Closed');
  await seen(page, 'No job is closed.');
  await choose(page, 'Status', 'All');
  await page.getByLabel('Search jobs').fill('panaji');
  await expect(button(page, /^Kavita/)).toBeHidden();
  await expect(button(page, /^Anthony/)).toBeVisible();
});

test('a job lists every linked document, and its shifting details can be edited', async ({
  page,
  owner,
  signIn,
}) => {
  const { id: jobId } = await winJob(owner);
  await issueBilty(owner, { jobId });
  await owner.add('/packing-slips', { jobId, items: [{ boxNo: 1, contents: 'Books', qty: 40 }] });
  await owner.add('/car-reports', { jobId, make: 'Maruti Swift' });
  await issueReceipt(owner, await issueInvoice(owner, { jobId }), 100_000);
  await signIn(owner);
  await openJob(page);

  const linked = [
    /^BL-2027/,
    /^Packing slip/,
    /^Car condition/,
    /^INV-2027/,
    /^RC-2027/,
    /^QT-2027/,
    /^ENQ-2027/,
  ];
  for (const name of [...linked, 'Add receipt']) await expect(button(page, name)).toBeVisible();
  await button(page, 'Edit shifting details').click();
  await fill(page, {
    'Drop address': 'Flat 12, Sobha Jasmine, Outer Ring Road, Bellandur',
    'Drop floor': '7',
  });
  await expect(field(page, 'Agreed amount (optional)')).toBeHidden();
  await choose(page, 'Lift at drop', 'Yes');
  await button(page, 'Save job').click();
  await seen(page, '7 · Lift');
  await expect.poll(() => owner.get(`/jobs/${jobId}`)).toMatchObject({ dropFloor: '7', dropLift: true });
});

test('comments form one thread, and one written offline is sent later', async ({
  page,
  context,
  owner,
  staff,
  signIn,
}) => {
  const job = await addJob(owner);
  await staff.add('/comments', { jobId: job.id, text: 'Society allows loading after 10 am' });
  await signIn(owner);
  await openJob(page);
  await seen(page, /Imran Staff · Today/);
  await button(page, 'Add comment').click();
  await seen(page, 'Write the comment');

  await context.setOffline(true);
  await fill(page, { 'New comment': '<b>Fragile</b> & "glass"' });
  await button(page, 'Add comment').click();
  await seen(page, /Asha Owner · Today.*Not sent yet/);
  await seen(page, '<b>Fragile</b> & "glass"');
  await expect(field(page, 'New comment')).toHaveValue('');
  await expect(page.getByText('Write the comment')).toBeHidden();
  await context.setOffline(false);
  await expect.poll(async () => (await staff.get(`/comments?jobId=${job.id}`)).total).toBe(2);
});

test('each status move is confirmed first, and a closed job has none left', async ({
  page,
  owner,
  signIn,
}) => {
  const job = await addJob(owner);
  await signIn(owner);
  await openJob(page);
  const dialog = page.getByRole('dialog');
  await button(page, 'Mark delivered').click();
  await expectAccessible(page);
  await button(dialog, 'Not yet').click();

  for (const [move, status] of [
    ['Mark in transit', 'in_transit'],
    ['Mark delivered', 'delivered'],
    ['Close job', 'closed'],
  ]) {
    await button(page, move).click();
    await button(dialog, 'Yes').click();
    await expect.poll(() => owner.get(`/jobs/${job.id}`)).toMatchObject({ status });
  }
  await expect(button(page, /^Mark |Close job|More actions/)).toHaveCount(0);
});

test('cancelling a won job warns that its enquiry is lost, and loses it', async ({ page, owner, signIn }) => {
  const job = await winJob(owner);
  await signIn(owner);
  await openJob(page);
  await button(page, 'More actions').click();
  await button(page, 'Cancel job').click();
  await seen(page, 'Its enquiry will be marked lost');
  await button(page, 'Cancel job').click();
  await expect(button(page, /^ENQ-2027.*Lost/)).toBeVisible();
  await expect(button(page, 'Add bilty')).toBeHidden();
  expect(await owner.get(`/enquiries/${job.enquiryId}`)).toMatchObject({ lostReason: 'cancelled' });
});
