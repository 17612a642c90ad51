import { readFile } from 'node:fs/promises';
import { MAX_ROWS, REPORTS } from '#domain/reports/catalogue.js';
import {
  addCustomer,
  addEnquiry,
  addJob,
  issueBilty,
  issueInvoice,
  issueReceipt,
  winJob,
} from '../backend/testing/work.js';
import { answer, heading } from './support/billing.js';
import { catchHandOvers } from './support/enquiries.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, choose, field, fill, seen } from './support/jobs.js';
import { printedBy } from './support/printed.js';

const LISTED = Object.values(REPORTS).filter(({ listed }) => listed);

async function downloadedBy(page, action) {
  const [file] = await Promise.all([page.waitForEvent('download'), action()]);
  return readFile(await file.path(), 'utf8');
}

async function openReports(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, /^Reports/).click();
}

const entry = (page, { title, purpose }) => button(page, `${title} ${purpose}`);

async function chooseCustom(page) {
  await button(page, 'More: Range').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Custom' }).click();
}

test('revenue sums two paid invoices in a range, and its CSV and PDF hold both', async ({
  page,
  owner,
  signIn,
}) => {
  for (const invoice of [await issueInvoice(owner), await issueInvoice(owner)])
    await issueReceipt(owner, invoice, invoice.total);
  await signIn(owner);
  await openReports(page);
  await entry(page, REPORTS.revenue).click();
  await chooseCustom(page);
  await page.getByLabel('First day').fill('2027-01-09');
  await seen(page, 'The last day cannot be before the first day');
  await expect(button(page, 'Download CSV')).toHaveCount(0);
  await page.getByLabel('First day').fill('2027-01-04');
  await expect(button(page, /^Revenue ₹4,720/)).toBeVisible();
  await expect(button(page, /^Paid ₹4,720/)).toBeVisible();
  await expectAccessible(page);

  const csv = await downloadedBy(page, () => button(page, 'Download CSV').click());
  expect(csv.match(/INV-2027-000[12].*2360\.00/g)).toHaveLength(2);
  const { html, text } = await printedBy(page, () => button(page, 'Download PDF').click());
  for (const words of [owner.business.name, '4–6 Jan 2027', 'INV-2027-0001', 'INV-2027-0002', '₹4,720.00'])
    expect(text).toContain(words);
  expect(html).toContain('<rect');

  await choose(page, 'Group by', 'Month');
  await button(page, 'Jan 2027: Revenue ₹4,720').click();
  await button(page, '₹4,720 Revenue · Jan 2027').click();
  await expect(page).toHaveURL(/records\?.*resource=invoices/);
});

test('every report opens and prints', async ({ page, owner, signIn }) => {
  test.slow();
  const job = await winJob(owner);
  await issueBilty(owner, { jobId: job.id });
  await issueReceipt(owner, await issueInvoice(owner, { jobId: job.id }), 100_000);
  await signIn(owner);
  await openReports(page);
  await expectAccessible(page);
  for (const report of LISTED) {
    await entry(page, report).click();
    const { title, text } = await printedBy(page, () => button(page, 'Download PDF').click());
    expect(title).toContain(report.title);
    expect(text).toContain('How it is counted');
    await button(page, 'Back').click();
  }
});

test('a long table pages and sorts, and one too long for a PDF offers the CSV', async ({
  page,
  owner,
  signIn,
}) => {
  const { id: jobId } = await addJob(owner);
  for (let count = 0; count < 26; count += 1) await issueInvoice(owner, { jobId });
  await signIn(owner);
  await page.goto('/app/report?type=revenue');
  await button(page, /^Sort by Invoice$/).click();
  await expect(button(page, 'Sort by Invoice, now rising')).toBeVisible();
  await button(page, 'Next').click();
  await seen(page, '26–26 of 26');
  await expect(button(page, /^INV-2027/)).toHaveText([/INV-2027-0026/]);

  await page.route(`**/reports/revenue?*limit=${MAX_ROWS}*`, async (route) => {
    const report = await (await route.fetch()).json();
    await route.fulfill({ json: { ...report, rowCount: MAX_ROWS + 1 } });
  });
  await button(page, 'Download PDF').click();
  await seen(page, 'Too long for a PDF');
  const csv = await downloadedBy(page, () => answer(page, 'Download CSV'));
  expect(csv.match(/INV-2027/g)).toHaveLength(26);
});

test('a debtor is called, reminded and sent a statement', async ({ page, context, owner, signIn }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await issueReceipt(owner, await issueInvoice(owner), 100_000);
  await signIn(owner);
  await page.goto('/app/report?type=outstanding');
  const handOvers = await catchHandOvers(page);
  await button(page, 'Call about INV-2027-0001').click();
  await expect.poll(handOvers).toEqual(['tel:+919000000201']);
  await expectAccessible(page);
  await button(page, 'Remind about INV-2027-0001').click();
  await seen(page, 'Reminder copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    '₹1,360 is unpaid on invoice INV-2027-0001',
  );

  await page.goto('/app/report?type=customers');
  await button(page, /^Kavita Nair .*₹1,360/).click();
  await expect(heading(page, 'Statement of account')).toBeVisible();
  const { text } = await printedBy(page, () => button(page, 'Share PDF').click());
  expect(text).toContain('Customer: Kavita Nair');
  expect(text).toContain('Closing balance ₹1,360');
});

test('the spend entered for a source gives its cost per win', async ({ page, owner, signIn, clock }) => {
  await winJob(owner, { enquiryId: (await addEnquiry(owner, { source: 'Justdial' })).id });
  await clock.set('2027-01-31T10:00:00+05:30');
  await signIn(owner);
  await page.goto('/app/report?type=sources');
  async function openSpend() {
    await button(page, 'Enter monthly spend').click();
    await page.getByRole('radio', { name: 'Jan 2027' }).click();
  }
  await openSpend();
  await fill(page, { Justdial: '6200' });
  await expectAccessible(page);
  await button(page, 'Save spend').click();
  await expect(button(page, /^Cost per win ₹6,200/)).toBeVisible();
  await openSpend();
  await expect(field(page, 'Justdial')).toHaveValue('6,200');
});

test('staff filter the operational reports, and see no money', async ({ page, owner, staff, signIn }) => {
  const { id: customerId } = await addCustomer(owner);
  await addEnquiry(owner, { customerId, source: 'Google' });
  await winJob(owner, { enquiryId: (await addEnquiry(owner, { customerId, source: 'Justdial' })).id });
  await signIn(staff);
  await openReports(page);
  for (const report of LISTED) await expect(entry(page, report)).toHaveCount(report.ownerOnly ? 0 : 1);

  await entry(page, REPORTS.routes).click();
  await button(page, 'Filter').click();
  await button(page, 'Source: All').click();
  await choose(page, 'Source', 'Justdial');
  await button(page, 'Show report').click();
  await seen(page, 'Source: Justdial');
  const { text } = await printedBy(page, () => button(page, 'Download PDF').click());
  expect(text).toContain('Source: Justdial');
  expect(text).not.toContain('₹');
  await button(page, 'Show all').click();
  await expect(page).not.toHaveURL(/Justdial/);

  await page.goto('/app/report?type=revenue');
  await seen(page, 'Only the owner can see this report');
});
