import { TINY_PNG } from '../backend/testing/client.js';
import { addEnquiry, issueInvoice } from '../backend/testing/work.js';
import { answer, heading } from './support/billing.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button } from './support/jobs.js';
import { iconsLoaded } from './support/routes.js';

async function openFromMore(page, name) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name }).click();
}

test('a new account is led through Business setup to an empty dashboard', async ({
  page,
  signIn,
  server,
  clock,
}) => {
  await signIn('9000000555');
  await expect(heading(page, 'Business setup')).toBeVisible();
  await button(page, 'Save and start').click();
  await expect(page.getByText('Enter the business name')).toBeVisible();
  await expect(page.getByLabel('Business name')).toBeFocused();
  await expectAccessible(page);

  await page.getByLabel('Business name').fill('Konkan Carriers');
  await page.getByLabel('GSTIN').fill('27aapfu0939f1zo');
  await expect(page.getByText('check for a typing slip')).toBeVisible();
  await expect(page.getByRole('button', { name: 'State: Maharashtra' })).toBeVisible();
  await expect(page.getByLabel('Default tax rate')).toHaveValue('18');
  await page.getByLabel('Address').fill('4 Dock Road, Ratnagiri');
  await page.getByLabel('Business phone').fill('02352 220011');
  await page.getByLabel('Bilty prefix').fill('lr');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add logo').click();
  await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer: TINY_PNG });
  await expect(page.getByRole('button', { name: 'Change logo' })).toBeVisible();
  await button(page, 'Save and start').click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(heading(page, 'Konkan Carriers')).toBeVisible();
  await clock.advance(31_000);
  const api = await server.signIn('9000000555');
  await expect
    .poll(() => api.get('/business'))
    .toMatchObject({
      gstin: '27AAPFU0939F1ZO',
      stateCode: '27',
      defaultTaxPct: 18,
      prefixes: { bl: 'LR', inv: 'INV' },
      logoKey: expect.any(String),
    });
  expect((await api.get('/dashboard')).openEnquiries).toBe(0);
});

test('signing in explains a lost server and a wrong code, and resends after 30 seconds', async ({
  page,
  server,
  clock,
}) => {
  await page.goto('/app/', { waitUntil: 'networkidle' });
  await expect(page.getByText('no per-user fee')).toBeVisible();
  await page.getByLabel('Mobile number or e-mail').fill('+91 90000 00556');
  await server.stop();
  await button(page, 'Send code').click();
  await expect(page.getByText('Cannot reach the server')).toBeVisible();
  await server.start();
  await button(page, 'Send code').click();

  const code = page.getByLabel('Six-digit code');
  await expect(page.getByText(/Resend code in \d+ s/)).toBeVisible();
  await code.fill(server.codes.get('9000000556') === '000000' ? '111111' : '000000');
  await button(page, 'Sign in').click();
  await expect(page.getByText('That code is not right')).toBeVisible();

  await iconsLoaded(page);
  await clock.advance(31_000);
  await button(page, 'Resend code').click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await code.fill(server.codes.get('9000000556'));
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Business setup')).toBeVisible();
});

test('sign-in offers only the channel that the server has, and checks a new server address', async ({
  page,
  server,
}) => {
  server.channels.phone = false;
  await page.goto('/app/');
  await page.getByLabel('E-mail', { exact: true }).fill('9000000557');
  await button(page, 'Send code').click();
  await expect(page.getByText('Enter an e-mail like')).toBeVisible();

  await button(page, 'Change server').click();
  await page.getByLabel('Server address').fill('my server');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter an address like')).toBeVisible();
});

test('an owner invites staff, who accept in place of setup and are later deactivated', async ({
  page,
  signIn,
  newPhone,
  owner,
}) => {
  await signIn(owner);
  await openFromMore(page, /^Staff/);
  for (const [name, identity] of [
    ['Sunita Rane', '9000000558'],
    ['Wrong Person', 'wrong@example.com'],
  ]) {
    await button(page, 'Invite staff').click();
    await page.getByLabel('Name', { exact: true }).fill(name);
    await page.getByLabel('Mobile number or e-mail').fill(identity);
    await answer(page, 'Invite');
    await expect(page.getByText(name)).toBeVisible();
  }
  await button(page, 'Withdraw the invite to Wrong Person').click();
  await answer(page, 'Withdraw');
  await expect(page.getByText('Wrong Person')).toHaveCount(0);

  const theirs = await newPhone('9000000558');
  await button(theirs, 'Accept invite').click();
  await theirs.getByRole('tab', { name: 'More' }).click();
  await expect(theirs.getByText('Staff · 90000 00558')).toBeVisible();
  await expect(theirs.getByText('Invite and manage')).toHaveCount(0);

  const sunita = (await owner.get('/members')).items.find(({ name }) => name === 'Sunita Rane');
  const enquiry = await addEnquiry(owner, { assigneeId: sunita.id });
  await page.getByRole('button', { name: /^Sunita Rane/ }).click();
  await answer(page, 'Deactivate');
  await expect(page.getByRole('button', { name: 'Hand open work to: Asha Owner' })).toBeVisible();
  await expectAccessible(page);
  await answer(page, 'Deactivate');
  await expect(page.getByText('Inactive')).toBeVisible();
  expect((await owner.get(`/enquiries/${enquiry.id}`)).assigneeId).toBe(owner.member.id);
  await expect(theirs.getByRole('button', { name: 'Send code' })).toBeVisible();

  await page.getByRole('button', { name: /^Sunita Rane/ }).click();
  await answer(page, 'Reactivate');
  await expect(heading(page, 'Reactivate Sunita Rane?')).toBeVisible();
  await answer(page, 'Reactivate');
  await expect(page.getByText('Inactive')).toHaveCount(0);
});

test('the profile saves only what was changed, and next numbers only rise', async ({
  page,
  signIn,
  owner,
}) => {
  await issueInvoice(owner);
  await signIn(owner);
  await openFromMore(page, 'Business profile');
  await button(page, 'Raise a number').click();
  await page.getByLabel('Next invoice').fill('1');
  await button(page, 'Confirm numbers').click();
  await expect(page.getByText('can only rise')).toBeVisible();
  await page.getByLabel('Next invoice').fill('451');
  await button(page, 'Confirm numbers').click();
  await expect(page.getByText('INV-2027-0451')).toBeVisible();

  await page.getByLabel('UPI id').fill('sahyadri@okbank');
  await owner.patch('/business', { terms: 'Half in advance' });
  await button(page, 'Save profile').click();
  await expect
    .poll(() => owner.get('/business'))
    .toMatchObject({ upiId: 'sahyadri@okbank', terms: 'Half in advance' });
});

test('an owner exports everything, asks for deletion and cancels it', async ({ page, signIn, owner }) => {
  await signIn(owner);
  await openFromMore(page, 'Delete my data');
  await expect(page.getByText('GST records must be kept for six years')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Download everything').click();
  expect((await download).suggestedFilename()).toBe('bilty-export-2027-01-06.zip');

  await button(page, 'Delete the business').click();
  await answer(page, 'Delete');
  await expect(page.getByRole('alert')).toContainText('deleted for good on 13 Jan 2027');
  await button(page, 'Cancel deletion').click();
  await expect(page.getByRole('button', { name: 'Delete the business' })).toBeVisible();
  expect((await owner.get('/deletion-requests')).items).toEqual([]);
});

test('a staff member changes their name, then deletes their profile', async ({
  page,
  signIn,
  owner,
  staff,
}) => {
  await signIn(staff);
  await openFromMore(page, 'Imran Staff');
  await page.getByLabel('Name', { exact: true }).fill('Imran Shaikh');
  await button(page, 'Save name').click();
  await expect(page.getByText('Imran Shaikh')).toBeVisible();

  await button(page, 'Delete my data').click();
  await button(page, 'Delete my profile').click();
  await answer(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect((await owner.get(`/members/${staff.member.id}`)).name).toBe('Former staff');
});

test('signing out says when changes have not been sent', async ({ page, signIn, owner, server }) => {
  await signIn(owner);
  await openFromMore(page, 'Business profile');
  await server.stop();
  await page.getByLabel('Terms').fill('Pay on delivery');
  await button(page, 'Save profile').click();
  await expect(page.getByRole('button', { name: 'Offline – 1 change pending' })).toBeVisible();
  await button(page, 'Sign out').click();
  await expect(page.getByText('1 change has not reached the server')).toBeVisible();
  await answer(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
});
