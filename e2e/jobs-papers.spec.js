import { addEnquiry, addJob, draftBilty, winJob } from '../backend/testing/work.js';
import { fileForm, TINY_PNG } from '../backend/testing/client.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, choose, field, fill, openJob, seen } from './support/jobs.js';
import { pdfPages, printedOn } from './support/printed.js';

const firstOf = async (api, path) => (await api.get(path)).items[0];

test('a bilty cannot be shared without a vehicle number, and then is shared as BL-2027-0001', async ({
  page,
  owner,
  signIn,
}) => {
  const { key: logoKey } = await owner.post('/media', fileForm(TINY_PNG));
  await owner.patch('/business', { logoKey });
  await addJob(owner, { pickupAddress: 'B-702, Baner Road', agreedAmount: 1_850_000 });
  await signIn(owner);
  await openJob(page);
  await button(page, 'Add bilty').click();
  await expect(field(page, 'Consignor')).toHaveValue('Kavita Nair\nB-702, Baner Road');
  await expect(field(page, 'Freight')).toHaveValue('18,500');

  await fill(page, { "Driver's phone": '98765 43210', Packages: '64', Remarks: '<b>Fragile</b> & "glass"' });
  await button(page, 'Share').click();
  await seen(page, 'Enter the vehicle number to share this bilty');
  await expectAccessible(page);
  const preview = await printedOn(page, 'Preview');
  expect(preview.title).toBe('Bilty DRAFT');
  expect(preview.text).not.toContain('BL-');

  await fill(page, { 'Vehicle number': 'mh 12 ab 1234' });
  const shared = await printedOn(page, 'Share');
  expect(shared.title).toBe('BL-2027-0001');
  expect(shared.html).toContain('src="data:image/png;base64,');
  for (const text of ['MH 12 AB 1234', '₹18,500.00', '<b>Fragile</b> & "glass"', 'Driver copy']) {
    expect(shared.text).toContain(text);
  }
  await seen(page, 'It cannot be changed');
  await expect(page.getByRole('textbox')).toHaveCount(0);

  await owner.patch('/business', { name: 'Renamed Logistics', logoKey: null });
  await page.reload();
  expect(await printedOn(page, 'Share PDF')).toEqual(shared);
  expect((await owner.get('/bilties')).total).toBe(1);
});

test('offline, a bilty is saved and previewed, issued once the signal is back, and shared again without one', async ({
  page,
  context,
  owner,
  signIn,
}) => {
  await addJob(owner);
  await signIn(owner);
  await openJob(page);
  await context.setOffline(true);
  await button(page, 'Add bilty').click();
  await fill(page, { 'Vehicle number': 'DL1LAB1234' });
  await button(page, 'Save draft').click();
  await button(page, /^Bilty.*DL1LAB1234/).click();
  await fill(page, { "Driver's phone": '9123456789' });
  expect((await printedOn(page, 'Preview')).text).toContain('91234 56789');
  await expect(button(page, 'Share')).toBeDisabled();
  await seen(page, 'This bilty needs a connection to get its number.');
  await expectAccessible(page);

  await context.setOffline(false);
  expect((await printedOn(page, 'Share')).title).toBe('BL-2027-0001');

  await button(page, 'Back').click();
  await expect(button(page, /^BL-2027-0001/)).toBeVisible();
  await context.setOffline(true);
  await button(page, /^BL-2027-0001/).click();
  expect((await printedOn(page, 'Share PDF')).text).toContain('DL1LAB1234');
});

test("an untouched draft bilty takes a colleague's edit, and can be deleted", async ({
  page,
  owner,
  staff,
  signIn,
}) => {
  const bilty = await draftBilty(owner);
  await signIn(owner);
  await openJob(page);
  await button(page, /^Bilty/).click();
  await expect(field(page, 'Freight')).toHaveValue('1,500');
  await staff.patch(`/bilties/${bilty.id}`, { freight: 200_000 });
  await expect(field(page, 'Freight')).toHaveValue('2,000');

  await button(page, 'More actions').click();
  await button(page, 'Delete bilty').click();
  await button(page, 'Delete').click();
  await seen(page, 'No documents yet');
  await expect.poll(() => firstOf(owner, '/bilties')).toBeUndefined();
});

test("a packing slip starts from the survey's list, and takes box after box", async ({
  page,
  owner,
  signIn,
}) => {
  const enquiry = await addEnquiry(owner);
  const inventory = [
    { room: 'Living room', item: 'Sofa', qty: 1 },
    { room: 'Bedroom', item: 'Double bed', qty: 2 },
  ];
  await owner.patch(`/enquiries/${enquiry.id}`, { inventory });
  await winJob(owner, { enquiryId: enquiry.id });
  await signIn(owner);
  await openJob(page);
  await button(page, 'Add packing slip').click();
  await seen(page, '2 boxes · 3 items');

  await button(page, 'Add item').click();
  await button(page, 'Add and next').click();
  await seen(page, 'Say what is in the box');
  await fill(page, { Contents: 'Crockery', Quantity: '24' });
  await choose(page, 'Room', 'Kitchen');
  await choose(page, 'Condition', 'Fragile');
  await button(page, 'Add and next').click();
  await expect(field(page, 'Box number')).toHaveValue('4');
  await expect(field(page, 'Contents')).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.type('Mixer\n');
  await expect(field(page, 'Box number')).toHaveValue('5');
  await page.keyboard.type('Kettle');
  await button(page, 'Done').click();
  await button(page, /^Sofa/).click();
  await button(page, 'Remove').click();
  await button(page, /^Double bed/).click();
  await choose(page, 'Condition', 'Scratched');
  await button(page, 'Done').click();

  await expect
    .poll(async () => (await firstOf(owner, '/packing-slips'))?.items)
    .toMatchObject([
      { boxNo: 2, contents: 'Double bed', condition: 'Scratched' },
      { boxNo: 3, contents: 'Crockery', room: 'Kitchen', qty: 24, condition: 'Fragile' },
      { boxNo: 4, contents: 'Mixer', room: 'Kitchen', qty: 1 },
      { boxNo: 5, contents: 'Kettle' },
    ]);
  const { title, text } = await printedOn(page, 'Share PDF');
  expect(title).toBe('Packing slip Kavita Nair');
  expect(text).toContain('3 Crockery Kitchen 24 Fragile');
});

test('a packing slip without a survey starts empty, with an Add button', async ({ page, owner, signIn }) => {
  await addJob(owner);
  await signIn(owner);
  await openJob(page);
  await button(page, 'Add packing slip').click();
  await seen(page, 'Nothing is listed yet');
  await button(page, 'Add item').click();
  await expect(field(page, 'Box number')).toHaveValue('1');
});

test('with camera and location denied, a car report shows the settings hint and saves without photos', async ({
  page,
  context,
  owner,
  signIn,
}) => {
  await context.grantPermissions([]);
  await addJob(owner);
  await signIn(owner);
  await openJob(page);
  await button(page, 'Add car report').click();
  await fill(page, { 'Make and model': 'Maruti Swift' });
  await page.getByRole('switch', { name: 'Location stamp' }).click();
  await seen(page, 'this report has no stamp');
  await button(page, 'Add photos').click();
  await seen(page, 'Camera access needed for photos');
  await expectAccessible(page);
  await button(page, 'Settings').click();
  await button(page, 'OK').click();

  await button(page, 'Back').click();
  await button(page, 'Add car report').click();
  await expect(field(page, 'Make and model')).toHaveValue('Maruti Swift');
  await button(page, 'Save report').click();
  await expect(button(page, /^Car condition report.*Maruti Swift/)).toBeVisible();
  await expect
    .poll(() => firstOf(owner, '/car-reports'))
    .toMatchObject({ make: 'Maruti Swift', photoKeys: [], lat: null });
  await button(page, 'Add car report').click();
  await expect(field(page, 'Make and model')).toHaveValue('');
});

async function signOnPad(page) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 40, y: 120 } });
  await page.mouse.down();
  const { x, y } = await pad.boundingBox();
  for (let step = 1; step < 8; step += 1)
    await page.mouse.move(x + 40 + step * 30, y + (step % 2 ? 60 : 130));
  await page.mouse.up();
}

test('offline, a car report takes twelve photos, a stamp and a signature, prints, and uploads later', async ({
  page,
  context,
  browser,
  owner,
  signIn,
  newPhone,
}, testInfo) => {
  await context.grantPermissions(['camera', 'geolocation']);
  await context.setGeolocation({ latitude: 18.52043, longitude: 73.85674 });
  await addJob(owner);
  await signIn(owner);
  await openJob(page);
  await context.setOffline(true);
  await button(page, 'Add car report').click();
  await fill(page, {
    'Make and model': 'Maruti Swift',
    'Registration number': '22 bh 1234 aa',
    Odometer: '1,24,500',
  });
  await choose(page, 'Fuel', '½');
  await choose(page, 'Bonnet', 'Dent');
  await fill(page, { 'Note on bonnet': 'Near the badge' });
  await page.getByRole('switch', { name: 'Location stamp' }).click();
  await seen(page, '18.52043, 73.85674');

  await button(page, 'Add photos').click();
  await expect.poll(() => page.locator('video').evaluate((video) => video.readyState)).toBe(4);
  await expectAccessible(page);
  for (let taken = 0; taken < 12; taken += 1) {
    await seen(page, `${taken} of 12 photos taken`);
    await button(page, 'Take photo').click();
  }
  await seen(page, 'A report holds 12 photos');
  await expect(button(page, 'Add photos')).toBeDisabled();
  await button(page, 'Open photo 12').click();
  await button(page, 'Remove photo').click();
  await seen(page, 'Photos · 11 of 12');

  await button(page, 'Sign on screen').click();
  await expect(button(page, 'Sign and lock')).toBeDisabled();
  await signOnPad(page);
  await expectAccessible(page);
  await button(page, 'Sign and lock').click();
  await seen(page, 'Signed. It cannot be changed.');
  await expect(page.getByRole('textbox')).toHaveCount(0);
  const { title, html } = await printedOn(page, 'Share PDF');
  expect(title).toBe('Car report 22 BH 1234 AA');
  expect(html.match(/src="data:image\/jpeg/g)).toHaveLength(11);
  const pdf = (await pdfPages(browser, html, testInfo.outputPath('car-report.pdf'))).join();
  for (const text of ['1,24,500 km', 'Bonnet Dent Near the badge', '18.52043', 'Signed by Kavita Nair']) {
    expect(pdf).toContain(text);
  }

  await context.setOffline(false);
  await expect.poll(async () => (await firstOf(owner, '/car-reports'))?.signatureKey).toBeTruthy();
  const office = await newPhone(owner);
  await openJob(office);
  await button(office, /^Car condition report/).click();
  expect((await printedOn(office, 'Preview')).html).toBe(html);
});

test('a photo that is removed while offline is never uploaded', async ({ page, context, owner, open }) => {
  await context.grantPermissions(['camera']);
  await open('CarReport', { jobId: (await addJob(owner)).id });
  await button(page, 'Add photos').click();
  await expect.poll(() => page.locator('video').evaluate((video) => video.readyState)).toBe(4);
  await context.setOffline(true);
  for (const taken of [1, 2]) {
    await button(page, 'Take photo').click();
    await seen(page, `${taken} of 12 photos taken`);
  }
  await button(page, 'Done').click();
  await button(page, 'Open photo 1').click();
  await button(page, 'Remove photo').click();
  await seen(page, 'Offline – 1 change pending');
  await button(page, 'Save report').click();

  await context.setOffline(false);
  await expect.poll(async () => (await firstOf(owner, '/car-reports'))?.photoKeys.length).toBe(1);
});
