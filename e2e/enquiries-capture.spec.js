import { addCustomer, addJob } from '../backend/testing/work.js';
import { fromMenu } from './support/billing.js';
import { addCaller, card, countTaps, itemsOf, openEnquiries } from './support/enquiries.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, choose, field, fill, seen } from './support/jobs.js';

const add = (page) => button(page, 'Add enquiry').click();

async function save(page) {
  await button(page, 'Save enquiry').click();
  await expect(page).toHaveURL(/enquiry-detail/);
}

const expectStored = (api, path, records) => expect.poll(() => itemsOf(api, path)).toMatchObject(records);

test('an enquiry added with a new customer shows as new, and the customer appears in Customers', async ({
  page,
  owner,
  signIn,
}) => {
  await signIn(owner);
  await openEnquiries(page);
  await seen(page, 'No enquiries yet');
  await expectAccessible(page);
  await add(page);

  await fill(page, { 'Mobile number': '98765 4321', Name: 'Meera Iyer' });
  await button(page, 'Save enquiry').click();
  await seen(page, 'Enter a 10-digit mobile number');
  await expectAccessible(page);
  await fill(page, { 'Mobile number': '+91 98765 43210' });
  await save(page);
  await seen(page, 'ENQ-2027-0001');
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(card(page, 'Meera Iyer')).toContainText('New');
  await page.getByRole('tab', { name: 'Customers' }).click();
  await expect(card(page, 'Meera Iyer')).toContainText('98765 43210');
});

test('from Home, a number alone takes one tap, typing and Save', async ({ page, owner, signIn }) => {
  await signIn(owner);
  const taps = await countTaps(page);
  await add(page);
  await expect(field(page, 'Mobile number')).toBeFocused();
  await page.keyboard.type('9876543210');
  await save(page);

  expect(await taps()).toBe(2);
  await expectStored(owner, '/enquiries', [
    { customerPhone: '9876543210', assigneeId: owner.member.id, contactedAt: expect.any(String) },
  ]);
});

test('Enter goes on from the number to the name and the route', async ({ page, owner, signIn }) => {
  await signIn(owner);
  await add(page);
  await expect(field(page, 'Mobile number')).toBeFocused();
  for (const next of ['Name', 'From', 'To']) {
    await page.keyboard.press('Enter');
    await expect(field(page, next)).toBeFocused();
  }
});

test('an enquiry saved with no signal joins a customer whom the phone did not hold', async ({
  page,
  context,
  owner,
  signIn,
}) => {
  await signIn(owner);
  await add(page);
  await context.setOffline(true);
  const meera = await addCustomer(owner, { name: 'Meera Iyer', phone: '9876543210' });
  await fill(page, { 'Mobile number': '9876543210' });
  await save(page);
  await context.setOffline(false);

  await expect(page.getByRole('heading', { name: 'Meera Iyer' })).toBeVisible();
  await expectStored(owner, '/enquiries', [{ customerId: meera.id }]);
  await expectStored(owner, '/customers', [{ id: meera.id }]);
});

test('a full enquiry takes at most ten taps', async ({ page, owner, signIn }) => {
  await signIn(owner);
  const taps = await countTaps(page);
  await add(page);
  await expect(field(page, 'Mobile number')).toBeFocused();
  await page.keyboard.type('9876543210\nArjun Rao\nKochi\nSurat');
  await page.getByLabel('Move date').fill('2027-01-18');
  await choose(page, 'Vehicle to move', 'Yes');
  await choose(page, 'Goods', '3 BHK');
  await choose(page, 'Source', 'Google');
  await choose(page, 'Follow up', 'Tomorrow');
  await save(page);

  const tapsInAPhonesDatePicker = 3;
  expect((await taps()) + tapsInAPhonesDatePicker).toBeLessThanOrEqual(10);
  await seen(page, 'Tomorrow, 10 am');
  await expectStored(owner, '/enquiries', [
    {
      customerName: 'Arjun Rao',
      route: 'Kochi → Surat',
      moveDate: '2027-01-18',
      hasVehicle: true,
      goodsType: '3 BHK',
      source: 'Google',
      nextAt: '2027-01-07T04:30:00.000Z',
    },
  ]);
  await expectStored(owner, '/customers', [{ stateCode: '32' }]);
});

test('a known number shows the customer, their jobs and who has their open enquiry', async ({
  page,
  owner,
  staff,
  signIn,
}) => {
  const { customerId } = await addCaller(staff, 'Meera Iyer', { phone: '9823011223' });
  await addJob(owner, { customerId, fromCity: 'Nashik', toCity: 'Pune' });
  await signIn(owner);
  await page.goto('/app/enquiry-form');

  await fill(page, { 'Mobile number': '98230' });
  await card(page, 'Meera Iyer').click();
  await seen(page, 'Meera Iyer has an open enquiry, Pune → Bengaluru, with Imran Staff');
  await expectAccessible(page);
  await expect(page.getByText('1 job so far · last Nashik → Pune')).toBeInViewport({ ratio: 1 });
  await button(page, 'Bengaluru').click();
  await button(page, 'Pune').click();
  await save(page);
  await expectStored(owner, '/enquiries', [
    { customerId, fromCity: 'Bengaluru', toCity: 'Pune' },
    { customerId },
  ]);

  await page.goto('/app/enquiry-form');
  await fill(page, { 'Mobile number': '9823011223', Name: 'Ravi Iyer' });
  await seen(page, 'Will be saved as a new customer');
  await save(page);
  await expectStored(owner, '/customers', [{ name: 'Ravi Iyer' }, { name: 'Meera Iyer' }]);
});

test('a customer is picked by name, a city from its suggestions, and more details unfold', async ({
  page,
  owner,
  staff,
  signIn,
}) => {
  const customer = await addCustomer(owner);
  await signIn(owner);
  await page.goto('/app/enquiry-form');
  await fill(page, { Name: 'kavi' });
  await card(page, 'Kavita Nair').click();
  await expect(field(page, 'Mobile number')).toHaveValue('90000 00201');
  await fill(page, { To: 'bangal' });
  await button(page, 'Bengaluru').click();

  await button(page, /^More details/).click();
  await fill(page, { 'Second number': '12', 'Pickup floor': '3', Note: 'Piano <b>upstairs</b>' });
  await choose(page, 'Lift at pickup', 'No');
  await button(page, /^Assigned to/).click();
  await choose(page, 'Assigned to', 'Imran Staff');
  await button(page, /^More details/).click();
  await button(page, 'Save enquiry').click();
  await expect(field(page, 'Second number')).toHaveAttribute('aria-invalid', 'true');
  await fill(page, { 'Second number': '9000000999' });
  await save(page);

  for (const text of ['3 · No lift', 'Piano <b>upstairs</b>', '90000 00999']) await seen(page, text);
  await expectStored(owner, '/enquiries', [
    { customerId: customer.id, toCity: 'Bengaluru', assigneeId: staff.member.id },
  ]);
});

test('a message pasted with no signal fills the form, and waits as not contacted', async ({
  page,
  context,
  owner,
  signIn,
}) => {
  const message = 'Name: Sunil Patil\nMobile: 9811122233\nNeed to shift 2 BHK from Nashik to Surat on 20 Jan';
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(owner);
  await openEnquiries(page);
  await seen(page, 'No enquiries yet');
  await context.setOffline(true);
  await page.evaluate((text) => navigator.clipboard.writeText(text), message);

  await fromMenu(page, 'Paste a message');
  await expect(field(page, 'Message')).toHaveValue(message);
  await expectAccessible(page);
  await button(page, 'Fill the form').click();
  await seen(page, 'Check the 6 marked fields');
  await fill(page, { To: 'Vapi' });
  await expect(page.getByText('From the message')).toHaveCount(5);
  await expect(page.getByRole('switch', { name: 'Spoke already' })).not.toBeChecked();
  await save(page);
  await button(page, 'Back').click();
  await expect(card(page, 'Sunil Patil')).toContainText('Number pending');
  await seen(page, 'Not contacted · 1');

  await context.setOffline(false);
  await expect(card(page, 'Sunil Patil')).toContainText('ENQ-2027-0001');
  await expectStored(owner, '/enquiries', [
    { route: 'Nashik → Vapi', goodsType: '2 BHK', moveDate: '2027-01-20', note: message, contactedAt: null },
  ]);
});

test('a half-typed enquiry comes back', async ({ page, owner, signIn }) => {
  await signIn(owner);
  await openEnquiries(page);
  await add(page);
  await fill(page, { 'Mobile number': '98765', From: 'Pune' });
  await button(page, 'Back').click();
  await add(page);
  await expect(field(page, 'From')).toHaveValue('Pune');
  await button(page, 'Discard').click();
  await expect(field(page, 'Mobile number')).toHaveValue('');
});

test("an edit sends only what changed, and keeps a colleague's", async ({ page, owner, signIn }) => {
  const { id } = await addCaller(owner, null);
  await signIn(owner);
  await page.goto(`/app/enquiry-detail?id=${id}`);
  await button(page, 'Edit enquiry').click();
  await fill(page, { Name: 'Deepak Joshi', To: 'Indore' });
  await owner.patch(`/enquiries/${id}`, { goodsType: 'Office' });
  await save(page);

  await seen(page, 'Edited route');
  await expectStored(owner, '/enquiries', [
    { customerName: 'Deepak Joshi', toCity: 'Indore', goodsType: 'Office' },
  ]);
});

test('the owner edits the sources and the messages', async ({ page, owner, signIn }) => {
  await signIn(owner);
  await openEnquiries(page);
  await fromMenu(page, 'Sources and messages');
  await expectAccessible(page);
  await button(page, 'Add source').click();
  await fill(page, { Source: 'just dial' });
  await button(page, 'Save source').click();
  await seen(page, 'This is already on the list');
  await fill(page, { Source: 'Society notice' });
  await button(page, 'Save source').click();
  await button(page, 'Put Society notice first').click();
  await button(page, 'Remove Google').click();
  await button(page, 'Remove').click();

  await button(page, 'Add message').click();
  await fill(page, { Title: 'Offer', Message: 'Hello {naam}' });
  await button(page, 'Save message').click();
  await seen(page, '{naam} cannot be filled in');
  await fill(page, { Message: 'Hello {name}, from {business}' });
  await seen(page, 'Hello Meera, from Sahyadri Movers');
  await button(page, 'Save message').click();
  await expect.poll(async () => (await owner.get('/business')).templates.at(-1).name).toBe('Offer');

  await button(page, 'Back').click();
  await add(page);
  await expect(page.getByRole('radiogroup', { name: 'Source' }).getByRole('radio')).toHaveText([
    'Society notice',
    'Justdial',
    'Referral',
    'IndiaMART',
    'Sulekha',
  ]);
});
