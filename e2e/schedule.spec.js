import { atTime } from '#domain/days.js';
import { winJob } from '../backend/testing/work.js';
import { addCaller, card, countTaps, itemsOf, plan } from './support/enquiries.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, choose, field, fill, seen } from './support/jobs.js';

const TOMORROW = '2027-01-07';

async function openSchedule(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, /^Schedule/).click();
}

const expectItems = (api, items) => expect.poll(() => itemsOf(api, '/schedule-items')).toMatchObject(items);

test("the calendar marks busy days, keeps overdue items on top, and shows mine or everyone's", async ({
  page,
  owner,
  staff,
  signIn,
}) => {
  await plan(staff, await addCaller(staff, 'Meera Iyer'), atTime('2026-12-30', 17));
  await plan(staff, await addCaller(staff, 'Arjun Rao'), atTime(TOMORROW, 11), 'survey');
  await plan(owner, await addCaller(owner, 'Farah Khan'), atTime(TOMORROW, 11), 'survey');
  await signIn(staff);
  await openSchedule(page);
  await seen(page, 'No survey or follow-up on this day.');
  await button(page, '7 January · 1 to do').click();
  await expect(card(page, 'Arjun Rao')).toContainText('11 am · Survey');
  await expect(card(page, 'Farah Khan')).toHaveCount(0);
  await choose(page, 'Whose schedule', 'Everyone');
  await expect(button(page, '7 January · 2 to do · chosen')).toBeVisible();
  await expect(card(page, 'Farah Khan')).toContainText(owner.member.name);
  await expect(card(page, 'Farah Khan')).not.toContainText('Clashes');

  await seen(page, 'Overdue · 1');
  const topOf = async (locator) => (await locator.boundingBox()).y;
  expect(await topOf(card(page, 'Meera Iyer'))).toBeLessThan(await topOf(button(page, 'Next week')));
  await button(page, 'Previous week').click();
  await expect(button(page, '30 December · 1 to do')).toBeVisible();
});

test('with no signal, an empty day adds a survey, and a clash is pointed out', async ({
  page,
  context,
  owner,
  signIn,
}) => {
  await plan(owner, await addCaller(owner, 'Arjun Rao'), atTime(TOMORROW, 11, 30), 'survey');
  const enquiry = await addCaller(owner, 'Meera Iyer');
  await signIn(owner);
  await openSchedule(page);
  await expect(button(page, '7 January · 1 to do')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Add').click();
  await card(page, 'Meera Iyer').click();
  await button(page, 'Save').click();
  await seen(page, 'Choose a date and time');
  await choose(page, 'Survey or follow-up', 'Survey');
  await button(page, 'Tomorrow morning').click();
  await seen(page, 'Clashes with the survey for Arjun Rao at 11:30 am.');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, '7 January · 2 to do').click();
  await expect(card(page, 'Meera Iyer')).toContainText('Clashes with Arjun Rao');

  await context.setOffline(false);
  await expectItems(owner, [{ enquiryId: enquiry.id, type: 'survey', at: atTime(TOMORROW, 11) }, {}]);
});

test('an item is moved, reassigned and deleted', async ({ page, owner, staff, signIn }) => {
  await plan(owner, await addCaller(owner, 'Meera Iyer'), atTime('2027-01-06', 15));
  await signIn(owner);
  await openSchedule(page);
  await card(page, 'Meera Iyer').click();
  await button(page, 'Tomorrow').click();
  await button(page, /^Assigned to/).click();
  await page.getByRole('dialog').getByText(staff.member.name).click();
  await button(page, 'Save').click();
  await expectItems(owner, [{ at: atTime(TOMORROW, 10), assigneeId: staff.member.id, done: false }]);

  await button(page, '7 January · 1 to do').click();
  await card(page, 'Meera Iyer').click();
  await button(page, 'Delete this follow-up').click();
  await button(page, 'Delete').click();
  await seen(page, 'No survey or follow-up on this day.');
  await expectItems(owner, []);
});

test('with no signal, three taps finish an item with a note and plan the next', async ({
  page,
  context,
  owner,
  signIn,
}) => {
  await plan(owner, await addCaller(owner, 'Meera Iyer'), atTime('2027-01-06', 15));
  await signIn(owner);
  await openSchedule(page);
  await expect(card(page, 'Meera Iyer')).toBeVisible();
  await context.setOffline(true);
  const taps = await countTaps(page);
  await card(page, 'Meera Iyer').click();
  await fill(page, { Note: 'Wants a price by Friday' });
  await button(page, 'Mark done').click();
  await seen(page, 'When will you follow up?');
  await button(page, /^Tomorrow/).click();
  await expect(card(page, 'Meera Iyer')).toContainText('Done');
  expect(await taps()).toBe(3);

  await context.setOffline(false);
  await expectItems(owner, [
    { done: true, note: 'Wants a price by Friday' },
    { done: false, at: atTime(TOMORROW, 10) },
  ]);
  await card(page, 'Meera Iyer').click();
  await seen(page, 'Wants a price by Friday');
});

test("a survey is counted room by room, outlives a restart, and starts the job's packing slip", async ({
  page,
  context,
  owner,
  signIn,
}) => {
  const enquiry = await addCaller(owner, 'Meera Iyer');
  await plan(owner, enquiry, atTime('2027-01-06', 15), 'survey');
  await signIn(owner);
  await openSchedule(page);
  await card(page, 'Meera Iyer').click();
  await button(page, 'Start the survey').click();
  await button(page, 'One more: TV').click();
  await button(page, 'One less: TV').click();
  await button(page, 'One more: Sofa chair').click({ clickCount: 2 });
  await choose(page, 'Room', 'Kitchen');
  await button(page, 'Another item').click();
  await button(page, 'Add').click();
  await seen(page, 'Name the item');
  await fill(page, { Item: 'Wet grinder' });
  await button(page, 'Add').click();
  await fill(page, { 'Access notes': 'Narrow stairs' });

  await button(page, 'Back').click();
  await card(page, 'Meera Iyer').click();
  await button(page, 'Start the survey').click();
  await seen(page, '3 items');
  await page.reload();
  await seen(page, '3 items');
  await expect(field(page, 'Access notes')).toHaveValue('Narrow stairs');
  await context.setOffline(true);
  await button(page, 'Finish survey').click();
  await button(page, 'Decide later').click();
  await context.setOffline(false);
  await expect
    .poll(() => owner.get(`/enquiries/${enquiry.id}`))
    .toMatchObject({
      status: 'surveyed',
      accessNotes: 'Narrow stairs',
      inventory: [
        { room: 'Living room', item: 'Sofa chair', qty: 2 },
        { room: 'Kitchen', item: 'Wet grinder', qty: 1 },
      ],
    });
  await expectItems(owner, [{ done: true }]);

  await winJob(owner, { enquiryId: enquiry.id });
  const [job] = await itemsOf(owner, '/jobs');
  await page.goto(`/app/job-detail?id=${job.id}`);
  await button(page, 'Add packing slip').click();
  await seen(page, '2 boxes · 3 items');
  await seen(page, 'Wet grinder');
});

test('a survey that nobody planned makes the enquiry surveyed, and can be corrected later', async ({
  page,
  owner,
  signIn,
}) => {
  const { id } = await addCaller(owner, 'Meera Iyer');
  const stored = expect.poll(() => owner.get(`/enquiries/${id}`));
  await signIn(owner);
  await page.goto(`/app/survey?enquiryId=${id}`);
  await button(page, 'One more: TV').click();
  await button(page, 'Finish survey').click();
  await button(page, 'Decide later').click();
  await stored.toMatchObject({ status: 'surveyed' });

  await page.goto(`/app/survey?enquiryId=${id}`);
  await button(page, 'One more: TV').click();
  await button(page, 'Save').click();
  await stored.toMatchObject({ inventory: [{ item: 'TV', qty: 2 }] });
  await expectItems(owner, [{ type: 'survey', done: true }]);
});

test('the one-tap times of a survey say which of them clash', async ({ page, owner, signIn }) => {
  await plan(owner, await addCaller(owner, 'Arjun Rao'), atTime(TOMORROW, 11, 30), 'survey');
  const enquiry = await addCaller(owner, 'Meera Iyer');
  await plan(owner, enquiry, atTime(TOMORROW, 17), 'survey');
  await signIn(owner);
  await page.goto(`/app/enquiry-detail?id=${enquiry.id}`);
  await button(page, 'Move survey').click();
  await expect(button(page, /^Tomorrow morning/)).toContainText('Clashes with Arjun Rao');
  await expect(button(page, /^Tomorrow evening/)).not.toContainText('Clashes');
});

test('the calendar steps by week, and opens out to the month', async ({ page, owner, open }) => {
  await plan(owner, await addCaller(owner, 'Meera Iyer'), atTime('2027-01-13', 15));
  await open('Schedule');
  await button(page, 'Next week').click();
  await expect(card(page, 'Meera Iyer')).toBeVisible();
  await expect(button(page, '25 January')).toHaveCount(0);
  await button(page, 'January 2027: show the month').click();
  await button(page, 'Next month').click();
  await button(page, '2 February').click();
  await expectAccessible(page);
  await button(page, 'February 2027: show one week').click();
  await expect(button(page, '2 February · chosen')).toBeVisible();
});

test("a survey's count can be typed, and finishing leads to the quotation", async ({ page, owner, open }) => {
  const enquiry = await addCaller(owner, 'Meera Iyer');
  await open('Survey', { enquiryId: enquiry.id });
  await button(page, 'One more: Carton').click();
  await button(page, 'Carton: 1. Type the count').click();
  await fill(page, { 'How many': '40' });
  await page.keyboard.press('Enter');
  await button(page, 'Finish survey').click();
  await button(page, 'Quote now').click();
  await expect(button(page, 'Show the survey list')).toContainText('40 items');
});
