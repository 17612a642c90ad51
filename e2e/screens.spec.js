import { REPORTS } from '#domain/reports/catalogue.js';
import { fileForm, TINY_PNG } from '../backend/testing/client.js';
import * as work from '../backend/testing/work.js';
import { plan } from './support/enquiries.js';
import { expect, expectAccessible, test } from './support/fixtures.js';
import { ROUTE_NAMES, visit } from './support/routes.js';

const NAME = 'Venkatanarasimharajuvaripeta Lakshminarayanan Subrahmanyam';
const ROUTE = { fromCity: 'Chhatrapati Sambhajinagar', toCity: 'Thiruvananthapuram' };
const CHARGES = { items: [{ desc: 'Transportation in a closed container', qty: 12, rate: 987_654_321 }] };

/** Stocks a business with long names and large amounts, and gives the params to open each route with. */
async function visitsFor(owner) {
  const { id: customerId } = await work.addCustomer(owner, { name: NAME });
  const enquire = () => work.addEnquiry(owner, { customerId, ...ROUTE });
  const enquiry = await enquire();
  const enquiryId = enquiry.id;
  await owner.patch(`/enquiries/${enquiryId}`, { inventory: [{ room: 'Bedroom', item: 'Cot', qty: 2 }] });
  const survey = await plan(owner, enquiry, '2027-01-06T16:00:00+05:30', 'survey');
  const followUp = await plan(owner, enquiry, '2027-01-06T09:00:00+05:30');
  const quotation = await work.sendQuotation(owner, { enquiryId, ...CHARGES });
  const { id: jobId } = await work.winJob(owner, { enquiryId: (await enquire()).id, ...CHARGES });
  await owner.add('/comments', { jobId, text: NAME });
  const bilty = await work.issueBilty(owner, { jobId, consignor: NAME, ...ROUTE });
  const slip = await owner.add('/packing-slips', { jobId, items: [{ boxNo: 1, contents: NAME, qty: 1 }] });
  const { key } = await owner.post('/media', fileForm(TINY_PNG));
  const car = await owner.add('/car-reports', { jobId, photoKeys: [key], signatureKey: key });
  const invoice = await work.issueInvoice(owner, { jobId, ...CHARGES });
  const receipt = await work.issueReceipt(owner, invoice, 1_234_567_890);
  return {
    CustomerDetail: [{ id: customerId }],
    EnquiryDetail: [{ id: enquiryId }],
    ScheduleItem: [{}, { enquiryId }, { id: followUp.id }],
    Survey: [{ enquiryId, itemId: survey.id }],
    QuotationEditor: [{ id: quotation.id }, { enquiryId, copyOf: quotation.id }],
    JobDetail: [{ id: jobId }],
    BiltyForm: [{ jobId }, { id: bilty.id }],
    PackingSlip: [{ id: slip.id }],
    CarReport: [{ jobId }, { id: car.id }],
    InvoiceEditor: [{ jobId }, { id: invoice.id }],
    ReceiptForm: [{ invoiceId: invoice.id }, { id: receipt.id }],
    Records: [{ resource: 'invoices', title: 'Unpaid invoices', sum: 'balance' }],
    Report: Object.keys(REPORTS).map((type) => ({ type })),
  };
}

/** The words that run past the window, outside a strip or table that scrolls sideways. */
function cutOffWords() {
  const scrollsSideways = (element) =>
    Boolean(element) &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto], input, textarea')]
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < 0 || right > document.documentElement.clientWidth) && !scrollsSideways(element);
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

async function expectSound(page, route, params) {
  await test.step(`${route} ${JSON.stringify(params)}`, async () => {
    await visit(page, route, params);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(0);
    expect(new URL(page.url()).pathname.replaceAll('-', '')).toBe(`/app/${route.toLowerCase()}`);
    expect(await page.evaluate(cutOffWords), 'words cut off').toEqual([]);
    await expectAccessible(page);
  });
}

test.use({ viewport: { width: 360, height: 640 } });

test('every screen fits a small phone and has no serious accessibility fault', async ({
  page,
  server,
  owner,
  signIn,
  newPhone,
}) => {
  test.slow();
  await server.newStaff(owner, NAME);
  const visits = await visitsFor(owner);
  expect(ROUTE_NAMES).toEqual(expect.arrayContaining(Object.keys(visits)));

  const entrances = { SignIn: await newPhone(), BusinessSetup: await newPhone('9000000555') };
  await signIn(owner);
  for (const route of ROUTE_NAMES) {
    for (const params of visits[route] ?? [{}]) await expectSound(entrances[route] ?? page, route, params);
  }
});
