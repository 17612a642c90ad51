import { atTime, DAY, HOUR } from '#domain/days.js';
import { addJob, issueInvoice, issueReceipt, sendQuotation } from '../backend/testing/work.js';
import { addCaller, card, catchHandOvers, plan } from './support/enquiries.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, field, seen } from './support/jobs.js';

const figure = (page, label) => button(page, new RegExp(`^${label}`)).first();

/** Two open enquiries, one of them quoted, and two invoices of ₹2,360 with ₹1,000 paid. */
async function seedMonth(owner) {
  const meera = await addCaller(owner, 'Meera Iyer', { phone: '9000000411' });
  const arjun = await addCaller(owner, 'Arjun Rao');
  await sendQuotation(owner, { enquiryId: arjun.id });
  const job = await addJob(owner);
  await issueReceipt(owner, await issueInvoice(owner, { jobId: job.id }), 100_000);
  await issueInvoice(owner, { jobId: job.id });
  return meera;
}

test('each figure agrees with the list that it opens', async ({ page, owner, signIn }) => {
  await seedMonth(owner);
  await signIn(owner);
  await seen(page, 'Pipeline');
  await expectAccessible(page);

  for (const [label, value, summary] of [
    ['Revenue this month', '₹4,720', '2 invoices · ₹4,720 in all'],
    ['Unpaid invoices', '₹3,720', '2 invoices · ₹3,720 due'],
    ['Collected this month', '₹1,000', '1 receipt · ₹1,000 in all'],
    ['Open enquiries', '2', '2 enquiries · ₹2,360 quoted'],
    ['Quoted', '₹2,360 quoted', '1 enquiry · ₹2,360 quoted'],
  ]) {
    await expect(figure(page, label).getByText(value, { exact: true })).toBeVisible();
    await figure(page, label).click();
    await seen(page, summary);
    await button(page, 'Back').click();
  }

  await button(page, 'Not due: ₹3,720').click();
  await seen(page, '2 invoices · ₹3,720 due');
  await button(page, 'Back').click();
  await button(page, 'Jan 2027: Revenue ₹4,720, Collected ₹1,000').click();
  await button(page, '₹1,000 Collected · Jan 2027').click();
  await seen(page, '1 receipt · ₹1,000 in all');
  await button(page, 'Back').click();

  await figure(page, 'Unpaid invoices').click();
  await seen(page, 'Balance due ₹1,360');
  await expectAccessible(page);
});

test('today’s survey can be called from Home, and is overdue after midnight', async ({
  page,
  owner,
  signIn,
  clock,
}) => {
  const meera = await seedMonth(owner);
  await plan(owner, meera, atTime(clock.today(), 16), 'survey');
  await signIn(owner);
  await expect(card(page, 'Survey · Meera Iyer')).toContainText('4 pm');

  await clock.advance(DAY);
  await seen(page, 'No surveys or follow-ups left to do.');
  await seen(page, '1 follow-up overdue');

  await plan(owner, meera, atTime(clock.today(), 17));
  const handOvers = await catchHandOvers(page);
  await button(page, 'Call Meera Iyer').click();
  await expect.poll(handOvers).toEqual(['tel:+919000000411']);
});

test('a colleague’s enquiry appears without a touch', async ({ page, owner, staff, signIn }) => {
  await seedMonth(owner);
  await signIn(owner);
  await expect(figure(page, 'Open enquiries')).toContainText('1 new');
  await addCaller(staff, 'Deepak Joshi');
  await expect(figure(page, 'Open enquiries')).toContainText('2 new');
});

test('staff get their own day and no money', async ({ page, owner, staff, signIn }) => {
  await seedMonth(owner);
  await addCaller(staff, 'Deepak Joshi');
  await signIn(staff);
  await expect(figure(page, 'My open enquiries')).toHaveText(/1\snew$/);
  await expect(page.getByText('₹')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, /1 enquiry not contacted/).click();
  await expect(card(page, 'Deepak Joshi')).toBeVisible();
  await expect(card(page, 'Meera Iyer')).toHaveCount(0);
});

test('offline, the last figures stay with their time and an enquiry can be added', async ({
  page,
  context,
  owner,
  signIn,
}) => {
  await seedMonth(owner);
  await signIn(owner);
  await seen(page, '₹3,720');
  await context.setOffline(true);
  await seen(page, /Figures last updated: Today, 10(:\d\d)? am/);
  await expect(figure(page, 'Unpaid invoices')).toContainText('₹3,720');
  await button(page, 'Add enquiry').click();
  await expect(field(page, 'Mobile number')).toBeVisible();
});

test('today’s list and the counts follow the clock, and work done with no signal', async ({
  page,
  context,
  owner,
  signIn,
  clock,
}) => {
  await plan(owner, await seedMonth(owner), atTime(clock.today(), 11));
  await signIn(owner);
  await seen(page, 'Today · 1');
  await clock.advance(2 * HOUR);
  await seen(page, '1 follow-up overdue');

  await context.setOffline(true);
  await card(page, 'Follow-up · Meera Iyer').click();
  await button(page, 'Mark done').click();
  await button(page, /^Tomorrow/).click();
  await seen(page, 'No surveys or follow-ups left to do.');
  await expect(button(page, /follow-up overdue/)).toHaveCount(0);

  await button(page, 'Add enquiry').click();
  await field(page, 'Mobile number').fill('9000000412');
  await button(page, 'Save enquiry').click();
  await seen(page, 'Number pending');
  await button(page, 'Back').click();
  await seen(page, 'Some do not count your pending changes yet.');
  await expect(figure(page, 'Open enquiries')).toContainText('2 new');
  await figure(page, 'Open enquiries').click();
  await seen(page, '3 enquiries');
});

test('a new business gets first steps, and figures after its first enquiry', async ({
  page,
  owner,
  signIn,
}) => {
  await signIn(owner);
  await seen(page, 'First steps');
  await expect(page.getByText('₹')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, /Note your first caller/).click();
  await field(page, 'Mobile number').fill('9000000412');
  await button(page, 'Save enquiry').click();
  await seen(page, 'ENQ-2027-0001');
  await button(page, 'Back').click();
  await expect(figure(page, 'Open enquiries')).toContainText('1 new');
});

test('a link that names no list says so', async ({ page, owner, signIn }) => {
  await signIn(owner);
  await page.goto('/app/records?resource=nothing');
  await seen(page, 'This link names no list.');
});
