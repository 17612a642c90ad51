import { answer, expectTotal, fact, heading, typeLines } from './support/billing.js';
import { expect, test } from './support/fixtures.js';
import { button, choose, field, fill, seen } from './support/jobs.js';
import { printedOn } from './support/printed.js';

const OWNER = '9000000555';

const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function expectShared(page, buttonName, number, words) {
  const { title, text } = await printedOn(page, buttonName);
  expect(title).toBe(number);
  for (const expected of ['Konkan Carriers', 'Meera Iyer', ...words]) expect(text).toContain(expected);
}

async function takePayment(page, amount, mode) {
  await button(page, 'Record payment').click();
  await fill(page, { Amount: amount });
  await choose(page, 'Paid by', mode);
  await button(page, 'Issue receipt').click();
}

test('one move goes from sign-in to a paid invoice, and is all there after a restart', async ({
  page,
  server,
  clock,
  signIn,
  newPhone,
}) => {
  test.slow();

  await test.step('set up the business', async () => {
    await signIn(OWNER);
    await page.getByLabel('Business name').fill('Konkan Carriers');
    await page.getByLabel('GSTIN').fill('27AAPFU0939F1ZV');
    await page.getByLabel('Address').fill('4 Dock Road, Ratnagiri');
    await page.getByLabel('Business phone').fill('9000000001');
    await button(page, 'Save and start').click();
  });

  await test.step('take the enquiry', async () => {
    await openTab(page, 'Enquiries');
    await button(page, 'Add enquiry').click();
    await fill(page, { 'Mobile number': '98765 43210', Name: 'Meera Iyer', From: 'Pune', To: 'Kochi' });
    await choose(page, 'Goods', '2 BHK');
    await button(page, 'Save enquiry').click();
    await seen(page, 'ENQ-2027-0001');
  });

  await test.step('quote and win it', async () => {
    await button(page, 'Make quotation').click();
    await typeLines(page, [
      ['Transportation', '1', '42,000'],
      ['Cartons', '40', '150'],
    ]);
    await fill(page, { Discount: '3000' });
    await expectTotal(page, '₹53,100.00');
    await expectShared(page, 'Share', 'QT-2027-0001', ['₹53,100.00']);
    await button(page, 'Back').click();
    await button(page, 'Accept quotation').click();
    await answer(page, 'Book job');
  });

  await test.step('send the goods with a bilty', async () => {
    await button(page, 'Add bilty').click();
    await fill(page, { 'Vehicle number': 'mh 12 ab 1234', "Driver's phone": '9123456789' });
    await expect(field(page, 'To')).toHaveValue('Kochi');
    await expectShared(page, 'Share', 'BL-2027-0001', ['MH 12 AB 1234', '₹45,000.00', 'Billed']);
    await button(page, 'Back').click();
    await button(page, 'Mark in transit').click();
    await answer(page, 'Yes');
    await button(page, 'Mark delivered').click();
    await answer(page, 'Yes');
  });

  await test.step('bill what was quoted', async () => {
    await button(page, 'Make invoice').click();
    await expectTotal(page, '₹53,100.00');
    await button(page, 'Issue').click();
    await expectShared(page, 'Share PDF', 'INV-2027-0001', ['CGST 9% ₹4,050.00', 'BL-2027-0001']);
  });

  await test.step('collect it in two payments', async () => {
    await takePayment(page, '20,000', 'UPI');
    await expect(heading(page, 'RC-2027-0001')).toBeVisible();
    await button(page, 'Back').click();
    await expect(fact(page, 'Balance due')).toHaveText('₹33,100.00');
    await expect(button(page, 'Remind about INV-2027-0001')).toBeVisible();
    await takePayment(page, '33,100', 'Cash');
    await expectShared(page, 'Share PDF', 'RC-2027-0002', ['₹33,100.00']);
    await button(page, 'Back').click();
    await seen(page, /^Paid$/);
    await expect(button(page, 'Record payment')).toHaveCount(0);
  });

  await test.step('find it from another phone after a restart', async () => {
    await server.restart();
    await clock.advance(31_000);
    const phone = await newPhone(OWNER);
    await openTab(phone, 'Billing');
    await expect(button(phone, /^Meera Iyer.*INV-2027-0001.*Paid.*₹53,100/)).toBeVisible();
    await expect(fact(phone, 'Balance due')).toHaveText('₹0');
    await openTab(phone, 'Jobs');
    await button(phone, /^Meera Iyer.*Delivered/).click();
    for (const record of [
      /^ENQ-2027-0001.*Won/,
      /^QT-2027-0001.*Accepted/,
      /^BL-2027-0001/,
      /^RC-2027-0002/,
    ]) {
      await expect(button(phone, record)).toBeVisible();
    }
  });
});
