import {
  addCustomer,
  addEnquiry,
  addJob,
  draftInvoice,
  issueBilty,
  issueInvoice,
  issueReceipt,
  winJob,
} from '../backend/testing/work.js';
import { answer, expectTotal, fact, fromMenu, heading, withdraw } from './support/billing.js';
import { expect, test } from './support/fixtures.js';
import { button, choose, field, fill, openJob, seen } from './support/jobs.js';
import { printedBy } from './support/printed.js';

const openBilling = (page) => page.getByRole('tab', { name: 'Billing' }).click();

async function startInvoice(page, customer) {
  await openJob(page, customer);
  await button(page, 'Add invoice').click();
}

test('a customer in another state is billed IGST only, and the invoice equals its quotation', async ({
  page,
  owner,
  signIn,
}) => {
  const customer = await addCustomer(owner, { stateCode: '29' });
  await winJob(owner, { enquiryId: (await addEnquiry(owner, { customerId: customer.id })).id });
  await signIn(owner);
  await openBilling(page);
  await seen(page, 'No invoices yet');
  await button(page, 'Add invoice').click();
  await button(page, /^Kavita Nair/).click();
  await expectTotal(page, '₹2,360.00');
  await expect(fact(page, 'IGST 18%')).toHaveText('₹360.00');
  await expect(page.getByText(/[CS]GST/)).toHaveCount(0);

  await button(page, 'Issue').click();
  await expect(heading(page, 'INV-2027-0001')).toBeVisible();
  await expect(fact(page, 'Balance due')).toHaveText('₹2,360.00');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  const { title, text } = await printedBy(page, () => button(page, 'Share PDF').click());
  expect(title).toBe('INV-2027-0001');
  expect(text).toContain('IGST 18% ₹360.00');
  expect(text).not.toMatch(/[CS]GST/);

  await button(page, 'Back').click();
  await expect(button(page, /^Kavita Nair.*Balance due ₹2,360.*Unpaid/)).toBeVisible();
});

test("a direct job is billed its agreed amount in the pickup city's state, with the odd paisa rounded off", async ({
  page,
  owner,
  signIn,
}) => {
  await addJob(owner, {
    customerId: (await addCustomer(owner, { stateCode: null })).id,
    agreedAmount: 100_100,
  });
  await signIn(owner);
  await startInvoice(page);
  await expect(button(page, 'Place of supply: Maharashtra')).toBeVisible();
  await fill(page, { GST: '5' });
  await expectTotal(page, '₹1,051.05');
  await expect(fact(page, 'CGST 2.5%')).toHaveText('₹25.03');
  await expect(fact(page, 'SGST 2.5%')).toHaveText('₹25.03');
  await expect(fact(page, 'Round-off')).toHaveText('−₹0.01');
  await page.getByLabel('Due date').fill('2027-01-20');
  await button(page, 'Issue').click();
  await expect(fact(page, 'Due')).toHaveText('20 Jan 2027');
  expect((await owner.get('/invoices')).items).toMatchObject([{ total: 105_105, placeOfSupply: '27' }]);
});

test('Issue asks for a missing name and state, and before charging GST without a GSTIN', async ({
  page,
  server,
  signIn,
}) => {
  const owner = await server.newOwner({ gstin: null });
  const customer = await addCustomer(owner, { name: null, stateCode: null });
  const job = await addJob(owner, { customerId: customer.id, fromCity: 'Godown 4' });
  await issueBilty(owner, { jobId: job.id });
  await signIn(owner);
  await startInvoice(page, '90000 00201');
  await expect(field(page, 'Description, line 1')).toHaveValue('Freight, bilty BL-2027-0001');
  await expectTotal(page, '₹1,500.00');
  await fill(page, { GST: '5' });

  await button(page, 'Issue').click();
  await answer(page, 'Save and issue');
  await seen(page, "Enter the customer's name");
  await fill(page, { "Customer's name": 'Deepak Joshi' });
  await answer(page, 'Save and issue');
  await seen(page, 'Choose the place of supply');
  await button(page, /^Place of supply/).click();
  await choose(page, 'Place of supply', 'Goa');
  await button(page, 'Issue').click();
  await answer(page, 'Go back');
  await button(page, 'Issue').click();
  await answer(page, 'Issue anyway');
  await expect(heading(page, 'INV-2027-0001')).toBeVisible();
  const { items } = await owner.get('/invoices');
  expect(items).toMatchObject([{ customerName: 'Deepak Joshi', placeOfSupply: '30', igst: 7500 }]);
});

test('a second invoice shows what is already billed and starts empty; its draft can be deleted', async ({
  page,
  context,
  owner,
  signIn,
}) => {
  await issueInvoice(owner, { jobId: (await winJob(owner)).id });
  await signIn(owner);
  await startInvoice(page);
  await seen(page, '₹2,360 is already billed for this job');
  await expect(button(page, /^INV-2027-0001/)).toBeVisible();
  await expectTotal(page, '₹0.00');
  await button(page, 'Copy the accepted quotation').click();
  await expectTotal(page, '₹2,360.00');

  await context.setOffline(true);
  await expect(button(page, 'Issue')).toBeDisabled();
  await seen(page, 'This invoice needs a connection to get its number.');
  await button(page, 'Save draft').click();
  await context.setOffline(false);
  await expect.poll(async () => (await owner.get('/invoices')).total).toBe(2);
  await button(page, /^Invoice.*Draft/).click();
  await fromMenu(page, 'Delete invoice');
  await answer(page, 'Delete');
  await expect.poll(async () => (await owner.get('/invoices')).total).toBe(1);
});

test('an invoice is voided with a reason, but only once its receipts are cancelled', async ({
  page,
  owner,
  signIn,
}) => {
  const invoice = await issueInvoice(owner);
  await issueReceipt(owner, invoice, 100_000);
  await signIn(owner);
  await openBilling(page);
  await button(page, /INV-2027-0001/).click();
  await fromMenu(page, /^Void invoice/);
  await seen(page, 'The owner must cancel those first');
  await answer(page, 'OK');

  await button(page, /^RC-2027-0001/).click();
  await withdraw(page, 'Cancel receipt', 'Cheque bounced');
  await seen(page, 'Cancelled on 6 Jan 2027: Cheque bounced');
  await button(page, 'Back').click();
  await expect(fact(page, 'Balance due')).toHaveText('₹2,360.00');
  await withdraw(page, 'Void invoice', 'Wrong customer');
  await seen(page, 'Voided on 6 Jan 2027: Wrong customer');
  await expect(button(page, 'Record payment')).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(button(page, /INV-2027-0001.*Void/)).toBeVisible();
  await expect(fact(page, 'Billed')).toHaveText('₹0');
});

test('the Billing tab filters and searches, and only the owner sees its totals', async ({
  page,
  owner,
  staff,
  signIn,
  newPhone,
}) => {
  const forCustomer = async (name) => ({
    jobId: (await addJob(owner, { customerId: (await addCustomer(owner, { name })).id })).id,
  });
  await issueReceipt(owner, await issueInvoice(owner, await forCustomer('Arjun Rao')), 236_000);
  await issueReceipt(owner, await issueInvoice(owner, await forCustomer('Meera Iyer')), 100_000);
  await issueInvoice(owner, { ...(await forCustomer('Deepak Joshi')), dueDate: '2027-01-05' });
  await draftInvoice(owner);
  await signIn(owner);
  await openBilling(page);
  const rows = button(page, /INV-|Invoice.*Draft/);
  await expect(rows).toHaveCount(4);
  await expect(fact(page, 'Billed')).toHaveText('₹7,080');
  await expect(fact(page, 'Balance due')).toHaveText('₹3,720');

  await choose(page, 'Show', 'Unpaid');
  await expect(rows).toHaveText([/Deepak Joshi/, /Meera Iyer.*Balance due ₹1,360.*Partial/]);
  await choose(page, 'Show', 'Overdue');
  await expect(rows).toHaveText([/Deepak Joshi.*overdue/]);
  await choose(page, 'Show', 'Receipts');
  await expect(page.getByText('₹3,360').filter({ visible: true })).toBeVisible();
  await page.getByLabel('Search billing').fill('meera');
  await expect(button(page, /RC-/)).toHaveText([/Meera Iyer.*RC-2027-0002/]);

  const staffPhone = await newPhone(staff);
  await openBilling(staffPhone);
  await expect(button(staffPhone, /INV-/)).toHaveCount(3);
  await expect(staffPhone.getByText('Billed')).toHaveCount(0);
  await choose(staffPhone, 'Show', 'Receipts');
  await button(staffPhone, /RC-2027-0001/).click();
  await expect(heading(staffPhone, 'RC-2027-0001')).toBeVisible();
  await expect(button(staffPhone, 'More actions')).toHaveCount(0);
});
