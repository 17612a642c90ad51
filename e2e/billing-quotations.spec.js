import { addEnquiry, draftQuotation, sendQuotation, winJob } from '../backend/testing/work.js';
import { answer, expectTotal, fact, fromMenu, heading, typeLines } from './support/billing.js';
import { expect, test } from './support/fixtures.js';
import { button, field, fill, seen } from './support/jobs.js';
import { printedOn } from './support/printed.js';

test('2 × 1000 and 1 × 500, less 500, at 18% totals 2,360, and is numbered only when shared', async ({
  page,
  owner,
  open,
}) => {
  const enquiry = await addEnquiry(owner);
  await open('QuotationEditor', { enquiryId: enquiry.id });
  await button(page, 'Share').click();
  await seen(page, 'Enter at least one charge');

  await typeLines(page, [
    ['Packing', '2', '1000'],
    ['', '1', ''],
    ['Loading', '1', '500'],
  ]);
  await fill(page, { Discount: '500', GST: '18' });
  await expectTotal(page, '₹2,360.00');
  await expect(fact(page, 'GST 18%')).toHaveText('₹360.00');
  expect((await printedOn(page, 'Preview')).title).toBe('Quotation DRAFT');

  const shared = await printedOn(page, 'Share');
  expect(shared.title).toBe('QT-2027-0001');
  expect(shared.text).toContain('Total ₹2,360.00');
  await expect(heading(page, 'QT-2027-0001')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  expect((await owner.get('/quotations')).items).toMatchObject([
    {
      status: 'sent',
      total: 236_000,
      validUntil: '2027-01-13',
      items: [{ desc: 'Packing' }, { desc: 'Loading' }],
    },
  ]);
});

test('amounts are read as people type them, and a bad one is refused under its own field', async ({
  page,
  owner,
  open,
}) => {
  const enquiry = await addEnquiry(owner);
  await open('QuotationEditor', { enquiryId: enquiry.id });
  await fill(page, { GST: '' });
  for (const [typed, total] of [
    ['1,25,000', '₹1,25,000.00'],
    ['₹ 25,000.5', '₹25,000.50'],
    ['Rs. 4500/-', '₹4,500.00'],
  ]) {
    await fill(page, { 'Rate, line 1': typed });
    await expectTotal(page, total);
  }

  await typeLines(page, [
    ['', '1', ''],
    ['Crane', '1', '12.345'],
    ['Hamali', '1', '1e5'],
  ]);
  await button(page, 'Save draft').click();
  await expect(page.getByText('Enter an amount like 12,500')).toHaveCount(2);
  await expect(field(page, 'Rate, line 2')).toBeFocused();
  await button(page, 'Remove line 2').click();
  await expect(field(page, 'Rate, line 2')).toHaveValue('1e5');

  await fill(page, { 'Rate, line 2': '100', Discount: '500' });
  await button(page, 'Save draft').click();
  await expect(field(page, 'Discount')).toHaveAttribute('aria-invalid', 'true');
  await seen(page, 'Discount cannot exceed the subtotal');
  await fill(page, { 'Rate, line 2': '1500' });
  await expect(page.getByText('Discount cannot exceed the subtotal')).toHaveCount(0);
  await button(page, 'Save draft').click();
  await expect
    .poll(async () => (await owner.get('/quotations')).items)
    .toMatchObject([{ total: 100_000, items: [{ desc: 'Hamali', rate: 150_000 }] }]);
});

test('accepting a sent quotation books a job and wins the enquiry', async ({ page, owner, open }) => {
  const quotation = await sendQuotation(owner);
  await open('QuotationEditor', { id: quotation.id });
  await button(page, 'Accept').click();
  await answer(page, 'Book job');
  await expect(button(page, 'Add bilty')).toBeVisible();
  expect((await owner.get('/jobs')).items).toMatchObject([{ status: 'booked', quotationId: quotation.id }]);
  expect((await owner.get(`/enquiries/${quotation.enquiryId}`)).status).toBe('won');

  await button(page, 'Back').click();
  await expect(button(page, /^Pune → Bengaluru.*Booked/)).toBeVisible();
  await expect(button(page, 'Accept')).toHaveCount(0);
  await expect(button(page, 'Revise')).toHaveCount(0);
});

test('a revision replaces the quotation that it was copied from, and can be rejected', async ({
  page,
  owner,
  open,
}) => {
  const first = await sendQuotation(owner);
  await open('QuotationEditor', { id: first.id });
  await button(page, 'Revise').click();
  await expectTotal(page, '₹2,360.00');
  await fill(page, { Discount: '1000' });
  expect((await printedOn(page, 'Share')).title).toBe('QT-2027-0002');
  await expect(fact(page, 'Quoted')).toHaveText('₹1,770.00');
  await button(page, 'Reject').click();
  await answer(page, 'Reject');
  await seen(page, /^Rejected$/);
  await expect(button(page, 'Revise')).toBeVisible();

  await open('QuotationEditor', { id: first.id });
  await seen(page, 'A newer quotation has replaced this one.');
  await expect(button(page, 'Accept')).toHaveCount(0);
});

test('a quotation whose date has passed is neither accepted nor shared', async ({
  page,
  owner,
  open,
  clock,
}) => {
  const sent = await sendQuotation(owner, { validUntil: '2027-01-06' });
  const draft = await draftQuotation(owner, { validUntil: '2027-01-06' });
  await clock.set('2027-01-07T00:10:00+05:30');
  await open('QuotationEditor', { id: sent.id });
  await seen(page, 'It has expired');
  await expect(button(page, 'Accept')).toHaveCount(0);

  await open('QuotationEditor', { id: draft.id });
  await button(page, 'Share').click();
  await seen(page, 'This date has passed');
  await page.getByLabel('Valid until').fill('2027-01-07');
  expect((await printedOn(page, 'Share')).title).toBe('QT-2027-0002');
});

test('a new quotation shows past prices and the survey, and starts from either kind of lines', async ({
  page,
  owner,
  open,
}) => {
  for (const rate of [6_150_000, 5_200_000])
    await winJob(owner, { items: [{ desc: 'Door to door', qty: 1, rate }], discount: 0 });
  const inventory = [{ room: 'Bedroom', item: 'Wardrobe', qty: 2 }];
  const enquiry = await addEnquiry(owner, { inventory, accessNotes: 'Narrow stairs' });
  await open('QuotationEditor', { enquiryId: enquiry.id });
  await seen(page, 'Your last 2 won moves like this: ₹52,000–₹61,500 before GST');
  await button(page, 'Show the survey list').click();
  await seen(page, 'Wardrobe × 2');
  await seen(page, 'Narrow stairs');

  await button(page, /^Copy the last one like it/).click();
  await expectTotal(page, '₹61,360.00');
  await button(page, 'Remove line 1').click();
  await button(page, 'Start from standard charges').click();
  await fill(page, { 'Rate, line 2': '8000' });
  await button(page, 'Add Storage').click();
  await expect(field(page, 'Rate, line 6')).toBeFocused();
  await page.keyboard.type('2000');
  await page.getByRole('switch', { name: 'Reverse charge' }).click();
  await expectTotal(page, '₹10,000.00');
  await button(page, 'Save draft').click();
  await expect
    .poll(async () => (await owner.get(`/quotations?enquiryId=${enquiry.id}`)).items)
    .toMatchObject([
      { total: 1_000_000, reverseCharge: true, items: [{ desc: 'Packing' }, { desc: 'Storage' }] },
    ]);
});

test('offline, a half-typed quotation survives a restart and its draft syncs on reconnecting', async ({
  page,
  context,
  owner,
  open,
  clock,
}) => {
  const enquiry = await addEnquiry(owner);
  await open('QuotationEditor', { enquiryId: enquiry.id });
  await typeLines(page, [
    ['Packing', '2', '1000'],
    ['Loading', '1', '500'],
  ]);
  await clock.advance(1000);
  await page.reload();
  await expectTotal(page, '₹2,950.00');

  await context.setOffline(true);
  await expect(button(page, 'Share')).toBeDisabled();
  await seen(page, 'This quotation needs a connection to get its number.');
  await button(page, 'Save draft').click();
  await seen(page, 'Offline – 1 change pending');
  await context.setOffline(false);
  await expect(page.getByText(/changes? pending/)).toHaveCount(0);
  await expect
    .poll(async () => (await owner.get('/quotations')).items)
    .toMatchObject([{ status: 'draft', total: 295_000 }]);
});

test('a draft quotation can be deleted', async ({ page, owner, open }) => {
  const draft = await draftQuotation(owner);
  await open('QuotationEditor', { id: draft.id });
  await fromMenu(page, 'Delete quotation');
  await answer(page, 'Delete');
  await expect.poll(async () => (await owner.get('/quotations')).total).toBe(0);
});
