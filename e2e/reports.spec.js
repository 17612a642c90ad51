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
import { A4 } from '../mobile/src/constants/paper.js';
import { answer, fromMenu, heading } from './support/billing.js';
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
});

test('a bar opens the list that adds up to it, however thin it is', async ({
  page,
  owner,
  signIn,
  clock,
}) => {
  await issueInvoice(owner);
  await clock.set('2027-01-20T10:00:00+05:30');
  for (let count = 0; count < 2; count += 1) await issueInvoice(owner);
  await signIn(owner);
  await page.goto('/app/report?type=revenue');
  await button(page, '19 Jan 2027: Revenue ₹0').click();
  await button(page, 'Later bar').click();
  await expect(button(page, 'Later bar')).toBeDisabled();
  await button(page, '₹4,720 Revenue · 20 Jan 2027').click();
  await seen(page, '2 invoices · ₹4,720 in all');
  await button(page, 'Back').click();

  await choose(page, 'Group by', 'Week');
  await button(page, '4–10 Jan 2027: Revenue ₹2,360').click();
  await button(page, '₹2,360 Revenue · 4–10 Jan 2027').click();
  await seen(page, '1 invoice · ₹2,360 in all');
});

test('the CSV is of the table on show', async ({ page, owner, signIn }) => {
  await issueInvoice(owner);
  await owner.post(`/invoices/${(await issueInvoice(owner)).id}/void`, { reason: 'Typed twice' });
  await signIn(owner);
  await page.goto('/app/report?type=gst&range=this_month');
  for (const [name, line] of [
    ['B2B and B2C', 'B2C,1,2000.00,180.00,180.00,0.00,0.00,2360.00'],
    ['By rate', '18%,1,2000.00,180.00,180.00,0.00,0.00,2360.00'],
    ['Numbers used', 'INV-2027-0001,INV-2027-0002,2,1,1'],
    ['Invoices', 'INV-2027-0001,2027-01-06,Kavita Nair'],
  ]) {
    await page.getByRole('tab', { name }).click();
    expect(await downloadedBy(page, () => button(page, 'Download CSV').click())).toContain(line);
  }
  await expectAccessible(page);
});

/** The width by which a page's content runs past its A4 sheet, and the size of its smallest print in points. */
async function fitOf(browser, html) {
  const sheet = html.includes('A4 landscape') ? A4.height : A4.width;
  const page = await browser.newPage({
    viewport: { width: Math.ceil((sheet - 2 * A4.margin) / 0.75), height: 800 },
  });
  await page.setContent(html);
  const fit = await page.evaluate(() => ({
    overflow: document.documentElement.scrollWidth - window.innerWidth,
    smallest: Math.min(
      ...[...document.querySelectorAll('td')].map(
        (cell) => parseFloat(getComputedStyle(cell).fontSize) * 0.75,
      ),
    ),
  }));
  await page.close();
  return fit;
}

test('every report opens, and prints readably on A4 with long names and large amounts', async ({
  page,
  browser,
  owner,
  signIn,
}) => {
  test.slow();
  const name = 'Venkatanarasimharajuvaripetalakshminarayanansubrahmanyam & Sons';
  const { id: customerId } = await addCustomer(owner, { name, gstin: '29AAPFU0939F1ZR' });
  const items = [{ desc: 'Transport', qty: 1, rate: 987_654_321 }];
  const enquiry = await addEnquiry(owner, { customerId, toCity: 'Thiruvananthapuram' });
  const { id: jobId } = await winJob(owner, { enquiryId: enquiry.id, items });
  await issueBilty(owner, { jobId, consignor: name, consignee: name });
  await issueReceipt(owner, await issueInvoice(owner, { jobId, items }), 123_456_789);
  await signIn(owner);
  await openReports(page);
  await expectAccessible(page);
  for (const report of LISTED) {
    await entry(page, report).click();
    if (report.range === 'last_month') await choose(page, 'Range', 'This month');
    const { title, text, html } = await printedBy(page, () => button(page, 'Download PDF').click());
    const { overflow, smallest } = await fitOf(browser, html);
    expect(overflow, `${title} runs past the page`).toBe(0);
    expect(smallest, `${title}'s smallest print`).toBeGreaterThanOrEqual(7.5);
    expect(title).toContain(report.title);
    expect(text).toContain('How it is counted');
    await button(page, 'Back').click();
  }
});

test('a long table pages and sorts, and keeps its page when the signal goes', async ({
  page,
  context,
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

  await button(page, 'Previous').click();
  await expect(button(page, /^INV-2027-0001/)).toBeInViewport();

  await context.setOffline(true);
  await button(page, 'Sort by Total').click();
  await seen(page, 'Cannot reach the server');
  await expect(button(page, /^INV-2027-0001/)).toBeVisible();
});

test('a report too long for a PDF offers the CSV, which holds every row', async ({ page, owner, signIn }) => {
  const { id: customerId } = await addCustomer(owner);
  for (let count = 0; count <= MAX_ROWS; count += 1) await addJob(owner, { customerId });
  await signIn(owner);
  await page.goto('/app/report?type=jobs');
  await button(page, 'Download PDF').click();
  await seen(page, 'Too long for a PDF');
  const csv = await downloadedBy(page, () => answer(page, 'Download CSV'));
  expect(csv.match(/Kavita Nair/g)).toHaveLength(MAX_ROWS + 1);
});

test('a debtor is called and reminded from today’s dues, and not from a past day’s', async ({
  page,
  context,
  owner,
  signIn,
  clock,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await issueReceipt(owner, await issueInvoice(owner), 100_000);
  await clock.set('2027-02-02T10:00:00+05:30');
  await signIn(owner);
  await page.goto('/app/report?type=outstanding&range=last_month');
  await seen(page, 'Some of these may have been paid since');
  await expect(button(page, /^(Call|Remind) about/)).toHaveCount(0);
  await button(page, 'See today').click();
  const handOvers = await catchHandOvers(page);
  await button(page, 'Call about INV-2027-0001').click();
  await expect.poll(handOvers).toEqual(['tel:+919000000201']);
  await expectAccessible(page);
  await button(page, 'Remind about INV-2027-0001').click();
  await seen(page, 'Reminder copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    '₹1,360 is unpaid on invoice INV-2027-0001',
  );
});

test('a customer’s statement carries a balance over, and is shared with how to pay', async ({
  page,
  owner,
  signIn,
  clock,
}) => {
  await owner.patch('/business', { upiId: 'sahyadri@upi' });
  const invoice = await issueInvoice(owner);
  await clock.set('2027-02-02T10:00:00+05:30');
  await issueReceipt(owner, invoice, 100_000);
  await signIn(owner);
  await page.goto('/app/report?type=customers');
  await button(page, /^Kavita Nair .*₹1,360/).click();
  await expect(heading(page, 'Statement of account')).toBeVisible();
  await seen(page, 'Invoice INV-2027-0001');

  await page.goto(`/app/customer-detail?id=${invoice.customerId}`);
  await fromMenu(page, 'Statement of account');
  await choose(page, 'Range', 'This month');
  await expect(button(page, /Receipt RC-2027-0001/)).toContainText('₹1,000');
  await expectAccessible(page);
  const { title, text } = await printedBy(page, () => button(page, 'Share PDF').click());
  expect(title).toBe('Statement of account Kavita Nair 1–2 Feb 2027');
  for (const words of [
    'Opening balance ₹2,360',
    'Received ₹1,000',
    'Closing balance ₹1,360',
    'UPI: sahyadri@upi',
  ])
    expect(text).toContain(words);
});

test('the spend typed for a source outlasts a stray Close, and gives its cost per win', async ({
  page,
  owner,
  signIn,
  clock,
}) => {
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
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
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
