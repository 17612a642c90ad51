import { z } from 'zod';
import * as statuses from '../statuses.js';

/** What the server answers with. These shapes choose the columns that are read, and document the API. */

const { string, int, number, boolean, array, object } = z;
const oneOf = (table) => z.enum(Object.keys(table));
const each = (schema, names) => Object.fromEntries(names.split(' ').map((name) => [name, schema]));
const texts = (names) => each(string(), names);
const maybeTexts = (names) => each(string().nullable(), names);
const ints = (names) => each(int(), names);
const maybeInts = (names) => each(int().nullable(), names);

const stored = { ...texts('id businessId createdAt'), revision: int() };
const ofCustomer = { ...stored, customerId: string(), ...maybeTexts('customerName customerPhone') };
const ofJob = { ...ofCustomer, jobId: string() };

const move = {
  ...maybeTexts('fromCity toCity pickupAddress dropAddress pickupFloor dropFloor'),
  ...each(boolean().nullable(), 'pickupLift dropLift'),
};

/** Both parties and the surrounding facts as they stood at issue; null on a draft. Lists leave it out. */
const frozen = z.record(string(), z.unknown()).nullable().optional();
const issuable = { ...maybeTexts('number issuedAt issuedDay'), version: int(), frozen };

const priced = {
  items: array(object({ desc: string(), qty: number(), rate: int() })),
  ...ints('discount subtotal taxable total'),
  taxPct: number(),
  reverseCharge: boolean(),
  notes: string().nullable(),
};

export const businessRecord = object({
  ...texts('id name stateCode address phone sac createdAt'),
  ...maybeTexts('gstin logoKey bankDetails upiId terms'),
  prefixes: z.record(string(), string()),
  nextNumbers: z.record(string(), int()),
  numbersConfirmed: boolean(),
  defaultTaxPct: number(),
  sources: array(string()),
  templates: array(object(texts('name text'))),
  revision: int(),
});

export const RECORDS = {
  members: object({
    ...stored,
    name: string(),
    ...maybeTexts('authUserId identity'),
    role: oneOf(statuses.ROLES),
    active: boolean(),
  }),
  invites: object({ ...stored, ...texts('name identity') }),
  customers: object({
    ...stored,
    phone: string(),
    ...maybeTexts('name altPhone email address stateCode gstin notes'),
  }),
  enquiries: object({
    ...ofCustomer,
    ...move,
    ...texts('number createdBy assigneeId createdDay'),
    ...maybeTexts(
      'customerAltPhone route moveDate goodsType source note accessNotes lostReason lostNote mergedIntoId',
    ),
    ...maybeTexts('contactedAt surveyedAt quotedAt closedAt nextAt nextType quoteValidUntil'),
    quotedTotal: int().nullable(),
    hasVehicle: boolean(),
    status: oneOf(statuses.ENQUIRY_STATUSES),
    otherSources: array(string()),
    inventory: array(object({ room: string(), item: string(), qty: int() })),
  }),
  scheduleItems: object({
    ...ofCustomer,
    ...texts('enquiryId at day assigneeId'),
    ...maybeTexts('doneAt note fromCity toCity goodsType'),
    type: oneOf(statuses.SCHEDULE_TYPES),
    done: boolean(),
    /** Closed with its enquiry, not carried out. `done` is true and `doneAt` is the time of closing. */
    dropped: boolean(),
  }),
  history: object({
    ...stored,
    ...texts('kind resource recordId at memberId'),
    ...maybeTexts('enquiryId jobId from to note'),
  }),
  quotations: object({
    ...ofCustomer,
    ...priced,
    ...issuable,
    ...texts('enquiryId validUntil createdBy'),
    decidedAt: string().nullable(),
    tax: int(),
    status: oneOf(statuses.QUOTATION_STATUSES),
  }),
  jobs: object({
    ...ofCustomer,
    ...move,
    ...texts('createdDay createdBy'),
    ...maybeTexts('enquiryId quotationId pickupDate deliveryDate floorInfo'),
    /** The accepted quotation's total, or what was agreed for a direct job. */
    agreedAmount: int().nullable(),
    /** The count and the sum of its issued, non-void invoices. */
    ...ints('invoiceCount billed'),
    status: oneOf(statuses.JOB_STATUSES),
  }),
  comments: object({ ...stored, ...texts('jobId authorId text at') }),
  bilties: object({
    ...ofJob,
    ...issuable,
    ...maybeTexts(
      'consignor consignee fromCity toCity vehicleNo driverName driverPhone goods ewayBillNo remarks',
    ),
    ...maybeInts('packages declaredValue freight'),
    weightKg: number().nullable(),
    payBasis: oneOf(statuses.PAY_BASES),
    status: oneOf(statuses.BILTY_STATUSES),
  }),
  packingSlips: object({
    ...ofJob,
    version: int(),
    items: array(
      object({ ...ints('boxNo qty'), contents: string(), ...each(string().nullish(), 'room condition') }),
    ),
  }),
  carReports: object({
    ...ofJob,
    version: int(),
    at: string(),
    ...maybeTexts('make regNo fuel signatureKey signedBy'),
    odometer: int().nullable(),
    damages: array(object({ panel: string(), kind: oneOf(statuses.DAMAGE_KINDS), note: string().nullish() })),
    photoKeys: array(string()),
    ...each(number().nullable(), 'lat lng'),
  }),
  invoices: object({
    ...ofJob,
    ...priced,
    ...issuable,
    ...texts('sac createdBy'),
    ...maybeTexts('placeOfSupply customerGstin dueDate voidedAt voidReason'),
    ...ints('cgst sgst igst roundOff paid balance'),
    status: oneOf(statuses.INVOICE_STATUSES),
  }),
  receipts: object({
    ...ofJob,
    ...texts('invoiceId invoiceNumber number date createdBy'),
    ...maybeTexts('reference cancelledAt cancelReason'),
    amount: int(),
    mode: oneOf(statuses.PAYMENT_MODES),
    status: oneOf(statuses.RECEIPT_STATUSES),
    frozen,
  }),
};
