import { addCustomer, addEnquiry, draftQuotation } from '../backend/testing/work.js';
import { answer, typeLines } from './support/billing.js';
import { catchHandOvers, itemsOf } from './support/enquiries.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { button, field, fill, seen } from './support/jobs.js';

const shown = (page, text) => page.getByText(text).filter({ visible: true });
const openPending = (page) => button(page, /^Offline – \d+ changes? pending/).click();
const expectNoBanner = (page) => expect(shown(page, /^(Offline|Sending)|attention/)).toHaveCount(0);

/** Switches the network off once the app's files and the working set are kept, moments after sign-in. */
async function goOffline(page) {
  const isKept = async () =>
    (await (await caches.open('bilty-app')).keys()).some(({ url }) => url.endsWith('.ttf')) &&
    Object.keys(localStorage).some((key) => key.endsWith(':records:head'));
  await expect.poll(() => page.evaluate(isKept)).toBe(true);
  await page.context().setOffline(true);
}

/** Drafts a quotation on the server, and resolves to it once the phone has edited it with no signal. */
async function editQuotationOffline({ page, owner, signIn }, texts) {
  const quotation = await draftQuotation(owner);
  await signIn(owner);
  await goOffline(page);
  await page.goto(`/app/quotation-editor?id=${quotation.id}`);
  await fill(page, texts);
  await button(page, 'Save draft').click();
  await seen(page, 'Offline – 1 change pending');
  return quotation;
}

async function saveCustomer(page, name, phone) {
  await page.goto('/app/customer-form');
  await page.getByLabel('Mobile number').fill(phone);
  await page.getByLabel('Name', { exact: true }).fill(name);
  await button(page, 'Save customer').click();
  await expect(page).toHaveURL(/customer-detail/);
}

test('a quotation draft saved offline syncs on reconnecting, and the banner clears', async ({
  page,
  context,
  signIn,
  owner,
}) => {
  const enquiry = await addEnquiry(owner);
  await signIn(owner);
  await page.goto(`/app/quotation-editor?enquiryId=${enquiry.id}`);
  await field(page, 'Rate, line 1').waitFor();
  await context.setOffline(true);
  await typeLines(page, [['Packing', '2', '1000']]);
  await expect(button(page, 'Share')).toBeDisabled();
  await seen(page, /connection/);
  await button(page, 'Save draft').click();
  await seen(page, 'Offline – 1 change pending');
  expect(await itemsOf(owner, '/quotations')).toEqual([]);

  await context.setOffline(false);
  await expect.poll(() => itemsOf(owner, '/quotations')).toMatchObject([{ status: 'draft', total: 236_000 }]);
  await expectNoBanner(page);
});

test('a customer, enquiry, follow-up, call and quotation made offline outlive a reload and all arrive', async ({
  page,
  context,
  server,
  signIn,
  owner,
}) => {
  await addEnquiry(owner);
  await signIn(owner);
  await goOffline(page);
  await server.stop();

  await page.goto('/app/enquiry-form');
  await seen(page, /^as of 10/);
  await fill(page, { 'Mobile number': '9823011223', Name: 'Meera Iyer' });
  await page.getByRole('radiogroup', { name: 'Follow up' }).getByRole('radio').last().click();
  await button(page, 'Save enquiry').click();
  await seen(page, 'Number pending');
  await button(page, 'Quote').click();
  await typeLines(page, [['Packing', '2', '1000']]);
  await button(page, 'Save draft').click();
  await seen(page, 'Offline – 4 changes pending');

  await page.goto('/app/enquiries?status=new');
  await seen(page, 'Kavita Nair');
  await page.getByRole('searchbox').fill('98230 11');
  await expect(shown(page, 'Kavita Nair')).toHaveCount(0);
  await button(page, /^Meera Iyer/).click();
  await catchHandOvers(page);
  await button(page, 'Call').click();
  await answer(page, 'Interested');
  await answer(page, /^Keep the follow-up/);

  await page.reload();
  await seen(page, /interested/i);
  await seen(page, '₹2,360');
  await openPending(page);
  for (const title of ['New customer', 'New enquiry', 'Follow-up scheduled', 'New quotation', 'Call logged'])
    await seen(page, title);
  await expectAccessible(page);

  await server.start();
  await context.setOffline(false);
  await seen(page, 'Everything has been sent.');
  const [enquiry] = await itemsOf(owner, '/enquiries');
  expect(enquiry).toMatchObject({
    number: 'ENQ-2027-0002',
    customerName: 'Meera Iyer',
    nextType: 'followup',
  });
  expect(await itemsOf(owner, '/quotations')).toMatchObject([{ enquiryId: enquiry.id, total: 236_000 }]);
  const calls = (await itemsOf(owner, `/enquiries/${enquiry.id}/history`)).filter(
    ({ kind }) => kind === 'call',
  );
  expect(calls).toMatchObject([{ to: 'interested' }]);
  await button(page, 'Back').click();
  await seen(page, 'ENQ-2027-0002');
});

test('two tabs add to one queue, and each change arrives once', async ({ page, context, signIn, owner }) => {
  await signIn(owner);
  await goOffline(page);
  const other = await context.newPage();
  await Promise.all([
    saveCustomer(page, 'Meera Iyer', '9823011223'),
    saveCustomer(other, 'Deepak Joshi', '9000000202'),
  ]);
  for (const tab of [page, other]) await expect(shown(tab, 'Offline – 2 changes pending')).toBeVisible();

  await context.setOffline(false);
  for (const tab of [page, other]) await expectNoBanner(tab);
  await expect.poll(async () => (await itemsOf(owner, '/customers')).length).toBe(2);
  await other.goto('/app/customers');
  await expect(button(other, /^Meera Iyer/)).toBeVisible();
});

test('a refused change is parked with its reason and content, and the rest go on', async ({
  page,
  context,
  signIn,
  owner,
}) => {
  const erased = await addCustomer(owner, { name: 'Ravi Menon' });
  await signIn(owner);
  await goOffline(page);
  await page.goto(`/app/customer-form?id=${erased.id}`);
  await fill(page, { Notes: 'Prefers evenings' });
  await button(page, 'Save customer').click();
  await seen(page, 'Offline – 1 change pending');
  await saveCustomer(page, 'Meera Iyer', '9823011223');

  await owner.delete(`/customers/${erased.id}`);
  await context.setOffline(false);
  await button(page, '1 change needs attention').click();
  await seen(page, 'This customer was not found');
  await seen(page, 'Prefers evenings');
  await expect.poll(() => itemsOf(owner, '/customers')).toMatchObject([{ name: 'Meera Iyer' }]);
  await expectAccessible(page);
  await button(page, 'Discard').click();
  await answer(page, 'Discard');
  await seen(page, 'Everything has been sent.');
});

test('Edit opens a parked change with its content, and saving sends it corrected', async ({
  page,
  context,
  signIn,
  owner,
}) => {
  const quotation = await editQuotationOffline({ page, owner, signIn }, { Discount: '2000', GST: '5' });
  await owner.patch(`/quotations/${quotation.id}`, { items: [{ desc: 'Packing', qty: 1, rate: 100_000 }] });

  await context.setOffline(false);
  await page.goto('/app/pending-changes');
  await seen(page, 'Discount cannot exceed the subtotal');
  await button(page, 'Edit').click();
  await expect(field(page, 'GST')).toHaveValue('5');
  await fill(page, { Discount: '200' });
  await button(page, 'Save draft').click();
  await expect.poll(() => itemsOf(owner, '/quotations')).toMatchObject([{ taxPct: 5, total: 84_000 }]);
  await expectNoBanner(page);
});

test("a clash of lines shows both versions, and Keep mine sends this phone's", async ({
  page,
  context,
  signIn,
  owner,
}) => {
  const quotation = await editQuotationOffline({ page, owner, signIn }, { 'Rate, line 1': '1500' });
  await openPending(page);
  await owner.patch(`/quotations/${quotation.id}`, { items: [{ desc: 'Crane', qty: 1, rate: 900_000 }] });

  await context.setOffline(false);
  await seen(page, 'Packing: 2 × ₹1,500');
  await seen(page, 'Crane: 1 × ₹9,000');
  await expectAccessible(page);
  await button(page, 'Keep mine').click();
  await seen(page, 'Everything has been sent.');
  expect(await itemsOf(owner, '/quotations')).toMatchObject([{ subtotal: 350_000 }]);
});
