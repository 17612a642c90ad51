import { expect, test as base } from '@playwright/test';
import { invoiceTotals, quotationTotals } from '#domain/totals.js';
import { biltyPage } from '../mobile/src/documents/bilty.js';
import { carReportPage } from '../mobile/src/documents/carReport.js';
import { invoicePage } from '../mobile/src/documents/invoice.js';
import { packingSlipPage } from '../mobile/src/documents/packingSlip.js';
import { quotationPage } from '../mobile/src/documents/quotation.js';
import { receiptPage } from '../mobile/src/documents/receipt.js';
import { pdfPages } from './support/printed.js';

const test = base.extend({
  print: ({ browser }, use, testInfo) =>
    use(({ name, html }) => pdfPages(browser, html, testInfo.outputPath(`${name}.pdf`))),
});

const picture = (width, height) =>
  `data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="${width}" height="${height}" fill="teal"/></svg>`;

const MARKUP = '<b>Fragile</b> & "glass"';

const business = {
  name: 'Sahyadri Movers',
  gstin: '27AAPFU0939F1ZV',
  stateCode: '27',
  address: 'Plot 14, Transport Nagar, Nigdi, Pune 411044',
  phone: '9822012345',
  bankDetails: 'Sahyadri Movers, A/c 50200012345678\nIFSC TEST0000123',
  upiId: 'sahyadri@upi',
  terms: 'Half the amount is due at loading.\nClaims must be made within 7 days of delivery.',
};
const customer = {
  name: 'Kavita Nair',
  phone: '9823011223',
  address: 'B-702, Baner Road, Pune',
  stateCode: '27',
};
const move = {
  fromCity: 'Pune',
  toCity: 'Kochi',
  moveDate: '2027-01-18',
  pickupDate: '2027-01-18',
  goodsType: '3 BHK',
  hasVehicle: true,
  pickupAddress: 'B-702, Baner Road',
  dropAddress: '12, Panampilly Nagar',
};
const bilty = {
  number: 'BL-2027-0001',
  issuedDay: '2027-01-18',
  consignor: 'Kavita Nair\nB-702, Baner Road',
  consignee: 'Suresh Nair\n12, Panampilly Nagar',
  fromCity: 'Pune',
  toCity: 'Kochi',
  vehicleNo: 'MH 12 AB 1234',
  driverName: 'Ramesh Pawar',
  driverPhone: '9123456789',
  goods: 'Used household goods',
  packages: 64,
  weightKg: 1850,
  declaredValue: 45_000_000,
  freight: 5_800_000,
  payBasis: 'to_pay',
  ewayBillNo: '181000123456',
  remarks: MARKUP,
};
const frozen = { business, customer, move, bilties: [bilty], logo: picture(200, 200) };

const priced = {
  items: [{ desc: 'Transport', qty: 1, rate: 100_100 }],
  discount: 0,
  taxPct: 5,
  reverseCharge: false,
};

function invoice(changes, from = frozen) {
  const fields = {
    ...priced,
    number: 'INV-2027-0007',
    status: 'issued',
    issuedDay: '2027-01-20',
    dueDate: '2027-01-27',
    sac: '996511',
    placeOfSupply: '27',
    paid: 0,
    ...changes,
  };
  return invoicePage({ ...fields, ...invoiceTotals(fields, from.business.stateCode) }, from);
}

function quotation(changes, from = frozen) {
  const fields = {
    ...priced,
    number: 'QT-2027-0042',
    issuedDay: '2027-01-06',
    validUntil: '2027-01-13',
    ...changes,
  };
  return quotationPage({ ...fields, ...quotationTotals(fields) }, from);
}

const receipt = {
  number: 'RC-2027-0003',
  invoiceNumber: 'INV-2027-0007',
  date: '2027-01-21',
  amount: 100_007,
  mode: 'cheque',
  reference: '004512',
  status: 'issued',
};
const paidFor = { ...frozen, invoiceTotal: 236_000, balanceAfter: 135_993 };

function expectAll(text, phrases) {
  for (const phrase of phrases) expect(text.toLowerCase()).toContain(phrase.toLowerCase());
}

test('an invoice of one line is one page with all that GST asks for, odd paisa included', async ({
  print,
}) => {
  const pages = await print(invoice({}, { ...frozen, customer: { ...customer, gstin: '27AAACR5055K1Z7' } }));
  expect(pages).toHaveLength(1);
  expectAll(pages[0], [
    ...['Tax invoice', 'INV-2027-0007', '20 Jan 2027', '27AAPFU0939F1ZV', '27AAACR5055K1Z7', '996511'],
    ...['Place of supply Maharashtra (27)', 'Reverse charge No', 'BL-2027-0001', 'MH 12 AB 1234', '1850 kg'],
    ...['CGST 2.5% ₹25.03', 'SGST 2.5% ₹25.03', 'Round-off −₹0.01', 'Total ₹1,051.05'],
    ...['One Thousand Fifty One and Five Paise', 'sahyadri@upi', 'TEST0000123', 'within 7 days'],
  ]);
});

test('an invoice names the tax that applies', async ({ print }) => {
  const [interstate] = await print(invoice({ placeOfSupply: '32' }));
  expect(interstate).toContain('IGST 5% ₹50.05');
  expect(interstate).not.toMatch(/[CS]GST/);

  const inChandigarh = { ...frozen, business: { ...business, stateCode: '04' } };
  expect((await print(invoice({ placeOfSupply: '04' }, inChandigarh)))[0]).toContain('UTGST 2.5% ₹25.03');

  const [reversed] = await print(invoice({ reverseCharge: true }));
  expectAll(reversed, ['Reverse charge Yes', 'Total ₹1,001.00', 'pays GST at 5% directly']);
  expect(reversed).not.toContain('CGST');

  const [unregistered] = await print(
    invoice({ taxPct: 0 }, { ...frozen, business: { ...business, gstin: null } }),
  );
  expect(unregistered).not.toMatch(/tax invoice|GST/i);
});

test('45 lines repeat the headers on each page, split no row and leave no page blank', async ({ print }) => {
  const items = Array.from({ length: 45 }, (_, line) => ({
    desc: `Start${line}. Packing with bubble wrap, corrugated sheet and stretch film, then loading by a crew of four. End${line}.`,
    qty: 2.5,
    rate: 125_050,
  }));
  const pages = await print(invoice({ items, discount: 50_000 }));
  expect(pages.length).toBeGreaterThan(1);
  for (const page of pages) {
    expectAll(page, ['Sahyadri Movers', 'INV-2027-0007', ...(page.includes('Start') ? ['Description'] : [])]);
    expect(page.match(/(?<=Start)\d+/g)).toEqual(page.match(/(?<=End)\d+/g));
  }
  expect(pages.join().match(/Start\d+/g)).toHaveLength(45);
  expect(pages.at(-1)).toContain('Authorised signatory');
});

test('a signature line never stands alone on the last page', async ({ print }) => {
  for (let count = 8; count <= 24; count += 2) {
    const pages = await print(quotation({ items: Array(count).fill(priced.items[0]) }));
    expect(pages.at(-1)).toContain('within 7 days');
  }
});

test('markup, Devanagari and the longest names print as typed', async ({ print }) => {
  const long = (text, length) => text.repeat(length).slice(0, length);
  const from = {
    ...frozen,
    logo: picture(900, 200),
    business: { ...business, name: long('Agarwal Packers ', 120), address: long('Transport Nagar, ', 500) },
    customer: { ...customer, name: 'कमल शर्मा', address: long('W', 500), email: 'kamal@example.com' },
  };
  const items = [
    { desc: `${MARKUP} $& src=`, qty: 1, rate: 900_000_000_000 },
    ...Array(30).fill(priced.items[0]),
  ];
  const pages = await print(quotation({ items, notes: '</td></table><script>' }, from));
  expectAll(pages.join(), [`${MARKUP} $& src=`, '</td></table><script>', 'कमल', '₹9,00,00,00,000.00']);
  expect(pages.join().match(/W/g).length).toBeGreaterThanOrEqual(500);
  for (const page of pages) expect(page).toContain('QT-2027-0042');
});

test('drafts, void invoices and cancelled receipts are marked, and issued ones are not', async ({
  print,
}) => {
  const draft = quotation({ number: null, issuedDay: null });
  expect(draft.name).toBe('Quotation DRAFT');
  expect((await print(draft))[0]).toContain('DRAFT');
  expect((await print(quotation()))[0]).not.toContain('DRAFT');
  expectAll((await print(invoice({ status: 'void', voidReason: 'Wrong rate' })))[0], ['VOID', 'Wrong rate']);

  const [cancelled] = await print(
    receiptPage({ ...receipt, status: 'cancelled', cancelReason: 'Bounced' }, paidFor),
  );
  expectAll(cancelled, ['CANCELLED', 'Bounced']);
  expect(cancelled).not.toContain('₹1,359.93');
});

test('a bilty is three copies of one page each', async ({ print }) => {
  const pages = await print(biltyPage(bilty, frozen));
  expect(pages.map((page) => /(\w+) copy/.exec(page)[1])).toEqual(['Consignor', 'Consignee', 'Driver']);
  for (const page of pages) {
    expectAll(page, [
      'BL-2027-0001',
      'MH 12 AB 1234',
      '91234 56789',
      '181000123456',
      '₹58,000.00',
      'To-pay',
      MARKUP,
    ]);
  }
});

test('a draft with nothing filled in prints no "null" or "undefined"', async ({ print }) => {
  const bare = { business: { name: 'A', address: 'B', phone: '9822012345' }, customer: {}, move: {} };
  const pages = [
    ...(await print(biltyPage({ payBasis: 'paid' }, bare))),
    ...(await print(invoice({ number: null, items: [], placeOfSupply: null }, { ...bare, bilties: [] }))),
    ...(await print(carReportPage({ at: '2027-01-18T04:30:00Z', damages: [] }, { ...bare, photos: [] }))),
  ];
  expect(pages.join()).not.toMatch(/null|undefined|false|NaN|Invalid/);
});

test('a receipt gives the amount in words and the balance left', async ({ print }) => {
  const pages = await print(receiptPage(receipt, paidFor));
  expect(pages).toHaveLength(1);
  expectAll(pages[0], ['RC-2027-0003', '₹1,000.07', 'One Thousand and Seven Paise', '₹1,359.93', '004512']);
});

test('a packing slip counts its boxes and items', async ({ print }) => {
  const items = [
    { boxNo: 1, contents: 'Crockery', room: 'Kitchen', qty: 24, condition: 'Fragile' },
    { boxNo: 1, contents: 'Mixer', room: 'Kitchen', qty: 1 },
    { boxNo: 2, contents: 'Books', qty: 40, condition: 'Good' },
  ];
  const [page] = await print(packingSlipPage({ items, createdAt: '2027-01-17T19:00:00Z' }, frozen));
  expectAll(page, ['18 Jan 2027', 'Boxes 2', 'Items 65', '1 Crockery Kitchen 24 Fragile']);
});

test('a car report holds its checklist, stamp, twelve photos and signature', async ({ print }) => {
  const report = {
    at: '2027-01-18T04:30:00Z',
    make: 'Maruti Swift',
    regNo: 'MH 14 GH 4821',
    odometer: 0,
    fuel: 'half',
    lat: 18.5204303,
    lng: 73.8567437,
    signedBy: 'Kavita Nair',
    damages: [
      { panel: 'Bonnet', kind: 'dent', note: 'Near the badge' },
      { panel: 'Roof', kind: 'none' },
    ],
  };
  const photos = Array.from({ length: 12 }, (_, index) =>
    index % 2 ? picture(1200, 1600) : picture(1600, 1200),
  );
  const pages = await print(carReportPage(report, { ...frozen, photos, signature: picture(400, 200) }));
  expectAll(pages.join(), ['18 Jan 2027, 10 am', '0 km', '18.52043, 73.85674', 'Bonnet Dent Near the badge']);
  expectAll(pages.at(-1), ['Photo 12 of 12', 'Signed by Kavita Nair']);
});
