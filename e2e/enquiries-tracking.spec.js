import { atTime } from '#domain/days.js';
import { sendQuotation, winJob } from '../backend/testing/work.js';
import { fromMenu } from './support/billing.js';
import { addCaller, catchHandOvers, countTaps, itemsOf, openEnquiries, plan } from './support/enquiries.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, choose, fill, seen } from './support/jobs.js';

const PHONE = { phone: '9823011223' };
const openDetail = (page, { id }) => page.goto(`/app/enquiry-detail?id=${id}`);
const expectEnquiry = (api, { id }, fields) =>
  expect.poll(() => api.get(`/enquiries/${id}`)).toMatchObject(fields);

test('after a call with no signal, one tap logs it and one more sets the next step', async ({
  page,
  context,
  owner,
  signIn,
}) => {
  const enquiry = await addCaller(owner, 'Meera Iyer', PHONE);
  await plan(owner, enquiry, atTime('2027-01-05', 17));
  await signIn(owner);
  await openEnquiries(page);
  await seen(page, 'Overdue · 1');
  await context.setOffline(true);
  const handOvers = await catchHandOvers(page);
  await button(page, 'Call Meera Iyer').click();
  expect(await handOvers()).toEqual(['tel:+919823011223']);
  await expectAccessible(page);

  const taps = await countTaps(page);
  await button(page, 'Call back').click();
  await seen(page, 'When will you follow up?');
  await expectAccessible(page);
  await button(page, /^Tomorrow/).click();
  await seen(page, 'All caught up');
  expect(await taps()).toBe(2);

  await context.setOffline(false);
  await expectEnquiry(owner, enquiry, { nextAt: atTime('2027-01-07', 10), contactedAt: expect.any(String) });
  expect(await itemsOf(owner, '/schedule-items')).toMatchObject([{ done: true }, { done: false }]);
  expect(await itemsOf(owner, `/enquiries/${enquiry.id}/history`)).toContainEqual(
    expect.objectContaining({ kind: 'call', to: 'call_back' }),
  );
});

test('the question outlives the app being closed during the call, and leads to the survey or the loss', async ({
  page,
  owner,
  signIn,
}) => {
  const enquiry = await addCaller(owner, 'Meera Iyer');
  await signIn(owner);
  await openDetail(page, enquiry);
  await catchHandOvers(page);
  await button(page, 'Call').click();
  await seen(page, 'How did the call go?');
  await page.reload();
  await fill(page, { 'Note (optional)': 'Has a piano' });
  await button(page, 'Survey fixed').click();
  await button(page, /^Sunday/).click();
  await expectEnquiry(owner, enquiry, { nextType: 'survey', nextAt: atTime('2027-01-10', 11) });
  for (const text of ['Call: survey fixed', 'Has a piano', 'Survey planned: 10 Jan, 11 am'])
    await seen(page, text);

  await catchHandOvers(page);
  await button(page, 'Call').click();
  await button(page, 'Not interested').click();
  await button(page, 'Chose another mover').click();
  await expectEnquiry(owner, enquiry, { status: 'lost', lostReason: 'competitor', nextAt: null });
});

test('WhatsApp opens with the message filled in, and only one that was sent is logged', async ({
  page,
  owner,
  signIn,
}) => {
  const enquiry = await addCaller(owner, 'Meera Iyer', PHONE);
  await plan(owner, enquiry, atTime('2027-01-12', 10));
  await owner.patch('/business', {
    templates: [{ name: 'Hello', text: 'Hi {name} & family, {me} of {business}' }],
  });
  await signIn(owner);
  await openEnquiries(page);
  const handOvers = await catchHandOvers(page);

  await button(page, 'WhatsApp Meera Iyer').click();
  await expectAccessible(page);
  await button(page, 'Write my own').click();
  await button(page, 'I did not send it').click();
  await seen(page, 'Not contacted · 1');

  await button(page, 'WhatsApp Meera Iyer').click();
  await button(page, /^Hello/).click();
  await button(page, 'Message sent').click();
  await button(page, /^In 3 days/).click();
  expect(await handOvers()).toEqual([
    'whatsapp://send?phone=919823011223',
    `whatsapp://send?phone=919823011223&text=${encodeURIComponent('Hi Meera Iyer & family, Asha Owner of Sahyadri Movers')}`,
  ]);
  await expectEnquiry(owner, enquiry, { nextAt: atTime('2027-01-09', 10) });
  expect(await itemsOf(owner, '/schedule-items')).toHaveLength(1);
});

test('the timeline tells each step with who and when, through loss and reopening', async ({
  page,
  owner,
  staff,
  signIn,
}) => {
  const enquiry = await addCaller(staff, 'Meera Iyer', { at: atTime('2027-01-02', 9, 5) });
  await plan(staff, enquiry, atTime('2027-01-05', 17));
  await signIn(owner);
  await openDetail(page, enquiry);
  await seen(page, 'Follow-up overdue');

  await button(page, 'Move follow-up').click();
  await page.getByLabel('Another time').fill('2027-01-06T08:00');
  await seen(page, 'This time has passed');
  await page.getByLabel('Another time').fill('2027-01-08T15:30');
  await button(page, 'Set this time').click();
  await button(page, 'Follow-up done').click();
  await button(page, 'Decide later').click();
  await button(page, 'Add note').click();
  await fill(page, { Note: 'Wants a Sunday' });
  await button(page, 'Save note').click();
  await fromMenu(page, 'Reassign');
  await choose(page, 'Assign to', 'Asha Owner');

  await button(page, 'Mark lost').click();
  await button(page, 'Other').click();
  await fill(page, { Reason: 'Transfer put off' });
  await page
    .getByRole('dialog', { name: 'What happened?' })
    .getByRole('button', { name: 'Mark lost' })
    .click();
  await seen(page, 'Lost on 6 Jan · Other · Transfer put off');
  await expectAccessible(page);
  await button(page, 'Reopen').click();

  for (const text of [
    'Received from Justdial',
    '2 Jan, 9:05 am · Imran Staff',
    'Next step moved: 8 Jan, 3:30 pm',
    'Follow-up done',
    'Wants a Sunday',
    'Assigned to Asha Owner',
    'New → Lost',
    'Lost → New',
  ])
    await seen(page, text);
  await expectEnquiry(owner, enquiry, { status: 'new', assigneeId: owner.member.id, nextAt: null });
});

test('two enquiries on one number merge into the earlier, with both histories and sources', async ({
  page,
  owner,
  signIn,
}) => {
  await addCaller(owner, 'Meera Iyer', { ...PHONE, at: atTime('2027-01-02', 9) });
  const later = await addCaller(owner, 'Meera', { ...PHONE, source: 'Sulekha' });
  await signIn(owner);
  await openDetail(page, later);
  await seen(page, 'ENQ-2027-0001 is open on the same number');
  await button(page, 'Merge').click();
  await button(page, /^Meera Iyer/).click();
  await page
    .getByRole('dialog', { name: 'Merge with Meera Iyer?' })
    .getByRole('button', { name: 'Merge' })
    .click();

  for (const text of [
    'Merged with ENQ-2027-0002',
    'Received from Justdial',
    'Received from Sulekha',
    'Also came from',
  ])
    await seen(page, text);
  await openDetail(page, later);
  await expect(button(page, 'Open the kept one')).toBeVisible();
  await expect(button(page, 'Reopen')).toHaveCount(0);
});

test('the detail shows the survey, the price guide and the quotation, and accepting it shows the job', async ({
  page,
  owner,
  signIn,
}) => {
  await winJob(owner);
  const enquiry = await addCaller(owner, 'Meera Iyer', {
    inventory: [{ room: 'Hall', item: 'Sofa', qty: 1 }],
  });
  await sendQuotation(owner, { enquiryId: enquiry.id });
  await signIn(owner);
  await openDetail(page, enquiry);
  for (const text of ['Sofa', 'like this: ₹2,000 before GST', 'QT-2027-0002 sent', 'New → Quoted'])
    await seen(page, text);
  await expectAccessible(page);

  await button(page, 'Accept quotation').click();
  await button(page, 'Book job').click();
  await expect(page).toHaveURL(/job-detail/);
  await button(page, 'Back').click();
  await expect(page.getByRole('img', { name: 'Stage reached: Won' })).toBeVisible();
  await expect(button(page, /Booked/)).toBeVisible();
});
