import { issueInvoice, issueReceipt } from '../backend/testing/work.js';
import { answer, fact, heading } from './support/billing.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, choose, field, fill, seen } from './support/jobs.js';
import { printedBy } from './support/printed.js';

const ISSUE = '**/documents/receipt/issue';

async function startReceipt(page) {
  await page.getByRole('tab', { name: 'Billing' }).click();
  await button(page, 'Record payment').click();
  await button(page, /INV-2027-0001/).click();
  await choose(page, 'Paid by', 'Cash');
}

test('1,000 against 2,360 leaves 1,360 due, and 1,500 more is refused', async ({ page, owner, signIn }) => {
  const invoice = await issueInvoice(owner);
  await signIn(owner);
  await page.goto(`/app/invoice-editor?id=${invoice.id}`);
  await button(page, 'Record payment').click();
  await expect(field(page, 'Amount')).toHaveValue('2,360');
  await fill(page, { Amount: '1000', 'Reference (optional)': '402911' });
  await button(page, 'Issue receipt').click();
  await seen(page, 'Choose how it was paid');
  await expectAccessible(page);
  await choose(page, 'Paid by', 'UPI');
  await button(page, 'Issue receipt').click();
  const { title, text } = await printedBy(page, () => button(page, 'Share PDF').click());
  expect(title).toBe('RC-2027-0001');
  expect(text).toContain('402911');

  await button(page, 'Back').click();
  await expect(fact(page, 'Balance due')).toHaveText('₹1,360.00');
  await seen(page, /^Partial$/);
  await button(page, 'Record payment').click();
  await expect(field(page, 'Amount')).toHaveValue('1,360');
  await fill(page, { Amount: '1500' });
  await choose(page, 'Paid by', 'Cash');
  await button(page, 'Issue receipt').click();
  await expect(page.getByRole('alert')).toHaveText('Amount exceeds balance due');
  await expect(field(page, 'Amount')).toHaveValue('1500');

  await fill(page, { Amount: '1360' });
  await page.getByLabel('Date').fill('2027-01-07');
  await button(page, 'Issue receipt').click();
  await seen(page, 'A receipt cannot be dated in the future');
  expect(await owner.get(`/invoices/${invoice.id}`)).toMatchObject({ status: 'partial', balance: 136_000 });
});

test('a double tap gives one receipt, and none can be issued offline', async ({
  page,
  context,
  owner,
  signIn,
}) => {
  await issueInvoice(owner);
  await signIn(owner);
  await startReceipt(page);
  await fill(page, { Amount: '500' });
  await context.setOffline(true);
  await expect(button(page, 'Issue receipt')).toBeDisabled();
  await seen(page, 'A receipt needs a connection to get its number.');
  await context.setOffline(false);
  await expect(button(page, 'Issue receipt')).toBeEnabled();

  await button(page, 'Issue receipt').evaluate((element) => [element.click(), element.click()]);
  await expect(heading(page, 'RC-2027-0001')).toBeVisible();
  expect((await owner.get('/receipts')).items).toMatchObject([{ amount: 50_000 }]);
});

test('a receipt whose reply is lost is not confirmed, blocks the next, and is recorded once', async ({
  page,
  owner,
  signIn,
}) => {
  await issueInvoice(owner);
  await signIn(owner);
  await startReceipt(page);
  await fill(page, { Amount: '1000' });
  await page.route(ISSUE, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Issue receipt').click();
  await seen(page, /^Not confirmed$/);
  await expectAccessible(page);

  await page.goto('/app/billing');
  await seen(page, 'A receipt for ₹1,000 is not confirmed.');
  await button(page, 'Record payment').click();
  await expect(button(page, 'Issue receipt')).toHaveCount(0);
  await page.unroute(ISSUE);
  await button(page, 'Check again').click();
  await expect(heading(page, 'RC-2027-0001')).toBeVisible();
  expect((await owner.get('/receipts')).total).toBe(1);

  await button(page, 'Back').click();
  await startReceipt(page);
  await expect(field(page, 'Amount')).toHaveValue('1,360');
});

test('an unconfirmed receipt that a colleague overtook is refused, and the form comes back', async ({
  page,
  owner,
  staff,
  signIn,
}) => {
  const invoice = await issueInvoice(owner);
  await signIn(owner);
  await startReceipt(page);
  await page.route(ISSUE, (route) => route.abort());
  await button(page, 'Issue receipt').click();
  await seen(page, /^Not confirmed$/);
  await issueReceipt(staff, invoice, 200_000);
  await page.unroute(ISSUE);
  await button(page, 'Check again').click();
  await seen(page, 'Amount exceeds balance due');
  await answer(page, 'OK');
  await expect(button(page, 'Issue receipt')).toBeVisible();
  expect((await owner.get('/receipts')).total).toBe(1);
});
