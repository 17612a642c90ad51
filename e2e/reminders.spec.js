import { MINUTE, toIso } from '#domain/days.js';
import { addCaller, plan } from './support/enquiries.js';
import { expect, test } from './support/fixtures.js';

const reminder = (page) => page.getByRole('alert').filter({ hasText: /(Survey|Follow-up) at/ });
const at = (time) => toIso(Date.parse(`2027-01-06T${time}:00+05:30`));

test('a survey 40 minutes ahead reminds 30 minutes before, and opens its enquiry', async ({
  page,
  owner,
  signIn,
  clock,
}) => {
  const enquiry = await addCaller(owner, 'Kavita Nair', { fromCity: 'Pune', toCity: 'Kochi' });
  await plan(owner, enquiry, at('10:40'), 'survey');
  await signIn(owner);
  await page.getByRole('tab', { name: 'Enquiries' }).click();
  await expect(page.getByText('Kavita Nair').last()).toBeVisible();

  await clock.advance(Date.parse(at('10:09')) - clock.now());
  await page.waitForResponse(/\/(revision|working-set)/);
  await expect(reminder(page)).toHaveCount(0);
  await clock.advance(MINUTE);
  await expect(reminder(page)).toContainText('Survey at 10:40 am: Kavita Nair · Pune → Kochi');
  await reminder(page).getByRole('button', { name: 'View' }).click();
  await expect(page).toHaveURL(new RegExp(enquiry.id));
});

test("a nearer item reminds at once, not again after a reload, and a colleague's never", async ({
  page,
  owner,
  staff,
  signIn,
}) => {
  await plan(staff, await addCaller(staff, 'Imran Shaikh'), at('10:15'));
  await plan(owner, await addCaller(owner, 'Kavita Nair'), at('10:20'));
  await signIn(owner);
  await expect(reminder(page)).toContainText('Follow-up at 10:20 am: Kavita Nair');
  await expect(reminder(page)).not.toContainText('more');

  await page.reload();
  await plan(owner, await addCaller(owner, 'Deepa Rao'), at('10:25'));
  await expect(reminder(page)).toContainText('Follow-up at 10:25 am: Deepa Rao');
  await expect(reminder(page)).not.toContainText('more');
});
