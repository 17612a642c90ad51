import {
  addCustomer,
  addEnquiry,
  addJob,
  issueBilty,
  issueInvoice,
  issueReceipt,
  winJob,
} from '../backend/testing/work.js';
import { expect, test } from './support/fixtures.js';

const button = (page, name) => page.getByRole('button', { name });
const openCustomers = (page) => page.getByRole('tab', { name: 'Customers' }).click();

test("a customer's detail lists their job with its bilty and invoice", async ({ page, signIn, owner }) => {
  const job = await winJob(owner);
  await issueBilty(owner, { jobId: job.id });
  await issueReceipt(owner, await issueInvoice(owner, { jobId: job.id }), 100_000);
  await signIn(owner);
  await openCustomers(page);
  await button(page, 'Kavita Nair').click();

  await expect(button(page, /^Pune → Bengaluru.*Booked/)).toBeVisible();
  for (const number of ['ENQ-2027-0001', 'QT-2027-0001', 'BL-2027-0001', 'RC-2027-0001']) {
    await expect(button(page, number)).toBeVisible();
  }
  await expect(button(page, 'INV-2027-0001')).toContainText('Balance due ₹1,360');

  await button(page, 'More actions').click();
  await button(page, 'Delete customer').click();
  await expect(page.getByText('Kavita Nair cannot be deleted')).toBeVisible();
  await button(page, 'OK').last().click();
  await button(page, 'BL-2027-0001').click();
  await expect(page).toHaveURL(/\/app\/bilty-form\?id=/);
});

test('a long history reaches back to the first job and its documents', async ({
  page,
  signIn,
  owner,
  clock,
}) => {
  const { id: customerId } = await addCustomer(owner);
  for (let count = 0; count < 52; count++) {
    await issueBilty(owner, { jobId: (await addJob(owner, { customerId })).id });
    await clock.advance(1000);
  }
  await signIn(owner);
  await page.goto(`/app/customer-detail?id=${customerId}`);
  for (const newest of ['0052', '0042', '0032', '0022', '0012']) {
    await expect(button(page, `BL-2027-${newest}`)).toBeVisible();
    await button(page, 'Show earlier jobs').click();
  }
  await expect(button(page, 'BL-2027-0001')).toBeVisible();
  await expect(button(page, 'Show earlier jobs')).toHaveCount(0);
});

test('a second customer may share a phone, and both are found by it', async ({ page, signIn, owner }) => {
  await addCustomer(owner, { name: 'Meera Iyer', phone: '9823011223' });
  await addCustomer(owner, { name: 'Deepak Joshi', phone: '9000000202' });
  await signIn(owner);
  await openCustomers(page);
  await button(page, 'Add customer').click();
  await page.getByLabel('Mobile number').fill('98230');
  await button(page, 'Save customer').click();
  await expect(page.getByText('Enter a 10-digit mobile number')).toBeVisible();
  await page.getByLabel('Mobile number').fill('+91 98230 11223');
  await expect(page.getByText('Meera Iyer already has this number')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill('Ravi Iyer');
  await button(page, /^State/).click();
  await page.getByRole('searchbox', { name: 'Search', exact: true }).fill('kera');
  await page.getByRole('radio', { name: 'Kerala' }).click();
  await button(page, 'Save customer').click();
  await expect(page.getByRole('heading', { name: 'Ravi Iyer' })).toBeVisible();
  await expect(page.getByText('Kerala')).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('searchbox').fill('98230 11');
  await expect(button(page, 'Deepak Joshi')).toHaveCount(0);
  await expect(button(page, 'Iyer')).toHaveCount(2);
});

test("a half-typed edit survives a reload and leaves a colleague's change alone", async ({
  page,
  signIn,
  owner,
}) => {
  const { id } = await addCustomer(owner);
  await signIn(owner);
  await page.goto(`/app/customer-form?id=${id}`);
  await page.getByLabel('Notes').fill('Call after six');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Call after six');
  await owner.patch(`/customers/${id}`, { address: '7 Hill Road' });
  await page.reload();

  await expect(page.getByLabel('Notes')).toHaveValue('Call after six');
  await expect(page).toHaveTitle('Edit customer · Bilty');
  await button(page, 'Save customer').click();
  await expect(page.getByRole('tab', { name: 'Customers' })).toBeVisible();
  await expect
    .poll(() => owner.get(`/customers/${id}`))
    .toMatchObject({ notes: 'Call after six', address: '7 Hill Road' });

  await page.goto(`/app/customer-form?id=${id}`);
  await expect(page.getByLabel('Notes')).toHaveValue('Call after six');
  await expect(button(page, 'Discard')).toHaveCount(0);
});

test("the browser's Back and Forward move between screens", async ({ page, signIn, owner }) => {
  await addCustomer(owner);
  await signIn(owner);
  await openCustomers(page);
  await button(page, 'Kavita Nair').click();
  await expect(page).toHaveURL(/\/app\/customer-detail\?id=/);
  await page.goBack();
  await expect(page).toHaveURL(/\/app\/customers$/);
  await expect(page.getByRole('heading', { name: 'Customers' })).toBeVisible();
  await page.goForward();
  await expect(page.getByRole('heading', { name: 'Kavita Nair' })).toBeVisible();
});

test('only the owner can delete a customer', async ({ page, signIn, newPhone, owner, staff }) => {
  await addEnquiry(owner);
  for (const phone of [await signIn(owner), await newPhone(staff)]) {
    await openCustomers(phone);
    await button(phone, 'Kavita Nair').click();
    await expect(button(phone, 'ENQ-2027-0001')).toBeVisible();
    await expect(button(phone, 'More actions')).toHaveCount(phone === page ? 1 : 0);
  }
  await button(page, 'More actions').click();
  await button(page, 'Delete customer').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No customers yet')).toBeVisible();
  await expect(button(page, 'Back')).toHaveCount(0);
  expect((await owner.get('/customers')).items).toEqual([]);
});
