import { atTime } from '#domain/days.js';
import { addCustomer, addEnquiry, sendQuotation } from '../backend/testing/work.js';
import { fromMenu } from './support/billing.js';
import { addCaller, card, itemsOf, openEnquiries, plan } from './support/enquiries.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, choose, seen } from './support/jobs.js';

const spoken = { spokeAlready: true };
const cards = (page) => button(page, /ENQ-2027/);
const expectListed = (page, names) =>
  expect(cards(page))
    .toContainText(names)
    .then(() => expect(cards(page)).toHaveCount(names.length));
const lose = (api, { id }) => api.post(`/enquiries/${id}/status`, { status: 'lost', lostReason: 'price' });

test('To do puts the most urgent first, and each card says why', async ({ page, owner, signIn, clock }) => {
  await addCaller(owner, 'Passed', { ...spoken, moveDate: '2027-01-04' });
  await addCaller(owner, 'Unplanned', spoken);
  await sendQuotation(owner, {
    enquiryId: (await addCaller(owner, 'Expiring')).id,
    validUntil: '2027-01-07',
  });
  await addCaller(owner, 'Waiting', { at: atTime('2027-01-06', 6, 30) });
  await plan(owner, await addCaller(owner, 'Today', spoken), atTime('2027-01-06', 16), 'survey');
  await plan(owner, await addCaller(owner, 'Overdue', spoken), atTime('2027-01-05', 17));
  await plan(owner, await addCaller(owner, 'Later', spoken), atTime('2027-01-09', 11));
  await page.setViewportSize({ width: 390, height: 1600 });
  await signIn(owner);
  await openEnquiries(page);

  await expectListed(page, ['Overdue', 'Today', 'Waiting', 'Expiring', 'Unplanned', 'Passed']);
  for (const text of [
    'Overdue · 1',
    'Follow-up was due yesterday, 5 pm',
    'Survey at 4 pm',
    'Waiting 3 hours',
    'Quotation expires tomorrow',
    'No next step · 1',
    'Was to move on 4 Jan',
  ])
    await seen(page, text);
  await expect(page.getByRole('radio')).toHaveText([
    'To do 6',
    'New 6',
    'Surveyed 0',
    'Quoted 1',
    'Won 0',
    'Lost 0',
    'All 7',
  ]);
  await expectAccessible(page);

  await clock.advance(7 * 3_600_000);
  await seen(page, 'Survey was due at 4 pm');
  await choose(page, 'Show', 'Quoted 1');
  await expectListed(page, ['Expiring']);

  await page.goto('/app/enquiries?reason=not_contacted');
  await expectListed(page, ['Waiting']);
  await button(page, 'Show all').click();
  await expect(cards(page)).toHaveCount(6);
  await page.goto('/app/enquiries?status=new,surveyed,quoted');
  await expect(page.getByRole('radio', { name: 'Open 7' })).toBeChecked();
});

test('a search looks through every enquiry, and filters narrow the list', async ({
  page,
  context,
  owner,
  staff,
  signIn,
}) => {
  await lose(owner, await addCaller(owner, "Neil D'Souza", { toCity: 'Goa', at: atTime('2027-01-02', 9) }));
  await addCaller(staff, 'Meera Iyer', { phone: '9823011223', source: 'Google', moveDate: '2027-01-20' });
  await addCaller(owner, 'Arjun Rao', { toCity: 'Mumbai' });
  await signIn(owner);
  await openEnquiries(page);
  const search = (text) => page.getByRole('searchbox').fill(text);

  for (const [text, name] of [
    ["d'souza", 'Neil'],
    ['98230 11', 'Meera'],
    ['bombay', 'Arjun'],
    ['2027-0002', 'Meera'],
  ]) {
    await search(text);
    await expectListed(page, [name]);
  }
  await search('50%');
  await seen(page, 'No enquiry matches “50%”');
  await search('');
  await choose(page, 'Show', 'All 3');

  async function expectFiltered(set, names) {
    await button(page, 'Filters').click();
    await set();
    await button(page, `Show ${names.length}`).click();
    await expectListed(page, names);
    await button(page, 'Clear filters').click();
  }
  await expectFiltered(
    () => choose(page, 'Assigned to', 'Mine').then(() => expectAccessible(page)),
    ['Arjun', 'Neil'],
  );
  await expectFiltered(() => choose(page, 'Assigned to', 'Imran Staff'), ['Meera']);
  await expectFiltered(() => choose(page, 'Source', 'Google'), ['Meera']);
  await expectFiltered(() => page.getByLabel('Received until').fill('2027-01-05'), ['Neil']);
  await expectFiltered(() => page.getByLabel('Moving from').fill('2027-01-20'), ['Meera']);

  await context.setOffline(true);
  await search('rao');
  await expectListed(page, ['Arjun']);
});

test('several are assigned with their follow-ups, or marked lost, at once', async ({
  page,
  owner,
  staff,
  signIn,
}) => {
  await plan(owner, await addCaller(owner, 'Meera Iyer'), atTime('2027-01-06', 16));
  await addCaller(owner, 'Arjun Rao');
  await addCaller(owner, 'Deepak Joshi');
  await signIn(owner);
  await openEnquiries(page);

  await card(page, 'Meera Iyer').click({ delay: 900 });
  await page.getByRole('checkbox', { name: /^Arjun Rao/ }).click();
  await seen(page, '2 selected');
  await expectAccessible(page);
  await button(page, 'Assign').click();
  await choose(page, 'Assign to', 'Imran Staff');
  await seen(page, '2 enquiries assigned to Imran Staff');
  const his = `?assigneeId=${staff.member.id}`;
  await expect.poll(() => itemsOf(owner, `/enquiries${his}`)).toHaveLength(2);
  await expect.poll(() => itemsOf(owner, `/schedule-items${his}`)).toHaveLength(1);

  await fromMenu(page, 'Select several');
  await button(page, 'Select all').click();
  await button(page, 'Mark lost').click();
  await button(page, 'Junk').click();
  await seen(page, 'All caught up');
  await expect.poll(() => itemsOf(owner, '/enquiries?lostReason=junk')).toHaveLength(3);
});

test('the list scrolls past its first page and keeps its place', async ({ page, owner, signIn }) => {
  const { id: customerId } = await addCustomer(owner);
  for (let count = 0; count < 70; count++) await lose(owner, await addEnquiry(owner, { customerId }));
  await signIn(owner);
  await openEnquiries(page);
  await choose(page, 'Show', 'Lost 70');

  const oldest = button(page, /ENQ-2027-0001/);
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(oldest).toBeInViewport({ timeout: 300 });
  }).toPass();
  await oldest.click();
  await seen(page, 'New → Lost · Price');
  await button(page, 'Back').click();
  await expect(oldest).toBeInViewport();
});

test('a list scrolled at its end moves only as far as it is scrolled', async ({ page, owner, signIn }) => {
  const { id: customerId } = await addCustomer(owner);
  for (let count = 0; count < 300; count++) await addEnquiry(owner, { customerId });
  await signIn(owner);
  await openEnquiries(page);
  await choose(page, 'Show', 'All 300');
  const first = button(page, /ENQ-2027-0300/);
  const moved = await first.evaluate(async (list) => {
    const frame = () => new Promise(requestAnimationFrame);
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
    for (; list.scrollTop < 15_000; await frame()) list.scrollTop = list.scrollHeight;
    const dropped = list.scrollTop;
    for (let count = 0; count < 60; count++, await frame()) list.scrollTop += 10;
    return list.scrollTop - dropped;
  });
  expect(moved).toBeLessThanOrEqual(600);
});
