import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, choose, seen } from './support/jobs.js';

const LEADS = `January leads
Who,Mobile,From,To,Move date
Asha Kulkarni,9000000101,Pune,Bangalore,18/02/2027
Vikram Singh,12345,Jaipur,Gurugram,03/03/2027
Farida Shaikh,9000000103,Mumbai,Hyderabad,25/02/2027`;

async function pick(page, name, text) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, name).click();
  await (await chooser).setFiles({ name: 'leads.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

test.beforeEach(async ({ page, owner, signIn }) => {
  await signIn(owner);
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, /^Import/).click();
});

test('a file is previewed, corrected and imported, and a second time adds nothing', async ({
  page,
  owner,
}) => {
  await pick(page, 'Choose a file', LEADS);
  await seen(page, 'Line 4');
  await seen(page, '"12345" is not a 10-digit mobile number');
  await button(page, /^Who/).click();
  await page.getByRole('radio', { name: 'Name', exact: true }).click();
  await seen(page, 'Line 4 · Vikram Singh');
  await choose(page, 'Source', 'Justdial');
  await expectAccessible(page);
  await button(page, 'Import 2 enquiries').click();
  await seen(page, '2 enquiries added');
  expect((await owner.get('/enquiries?source=Justdial')).total).toBe(2);

  await pick(page, 'Change the file', LEADS.replace('Who', 'Name'));
  await seen(page, 'Repeats, left out');
  await expect(button(page, 'Choose another file')).toBeVisible();
});

test('a month-first file asks for its order, and ends in the enquiry list', async ({ page }) => {
  await pick(page, 'Choose a file', 'Name,Mobile,Move date\nAsha Kulkarni,9000000101,02/18/2027');
  await seen(page, 'Line 2 has "02/18/2027", with the month first');
  await choose(page, 'Dates in this file', 'Month first (02/18)');
  await seen(page, '18 Feb 2027');
  await button(page, 'Import 1 enquiry').click();
  await button(page, 'See enquiries').click();
  await seen(page, 'Asha Kulkarni');
});
