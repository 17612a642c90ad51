import { routeOf } from './cities.js';
import { addDays, dayOf, toIso, toMs } from './days.js';
import { QUOTATION_VALID_DAYS } from './defaults.js';
import { gstinState } from './gstin.js';
import { invoiceTotals, quotationTotals } from './totals.js';

/** When something was done: the time given, but never later than now. */
export const notAfter = (now, at) => toIso(Math.min(toMs(at ?? now), toMs(now)));

const draft = { status: 'draft', version: 1 };
const unpriced = ({ business }) => ({
  ...draft,
  items: [],
  discount: 0,
  taxPct: business.defaultTaxPct,
  reverseCharge: false,
});

/** What a new record holds where its create body is silent. */
const DEFAULTS = {
  customers: () => ({}),
  enquiries: ({ memberId }) => ({
    status: 'new',
    hasVehicle: false,
    assigneeId: memberId,
    createdBy: memberId,
    otherSources: [],
    inventory: [],
  }),
  scheduleItems: ({ memberId }) => ({ assigneeId: memberId, done: false, dropped: false }),
  quotations: (context) => ({
    ...unpriced(context),
    validUntil: addDays(dayOf(context.now), QUOTATION_VALID_DAYS),
    createdBy: context.memberId,
  }),
  jobs: ({ memberId, now }) => ({
    status: 'booked',
    invoiceCount: 0,
    billed: 0,
    createdBy: memberId,
    createdDay: dayOf(now),
  }),
  comments: ({ memberId }) => ({ authorId: memberId }),
  bilties: () => ({ ...draft, payBasis: 'to_pay' }),
  packingSlips: () => ({ version: 1, items: [] }),
  carReports: () => ({ version: 1, damages: [], photoKeys: [] }),
  invoices: (context) => ({
    ...unpriced(context),
    sac: context.business.sac,
    paid: 0,
    createdBy: context.memberId,
  }),
};

/** The fields that follow from a record's other fields. */
const DERIVED = {
  customers: (customer) => ({
    stateCode: (customer.gstin && gstinState(customer.gstin)) ?? customer.stateCode ?? null,
  }),
  enquiries: (enquiry) => ({ route: routeOf(enquiry) }),
  scheduleItems: (item) => ({ day: dayOf(item.at) }),
  quotations: quotationTotals,
  invoices(invoice, business) {
    // An issued invoice keeps its tax split even if the business later moves to another state.
    const totals = invoiceTotals(invoice, (invoice.frozen?.business ?? business).stateCode);
    return { ...totals, balance: totals.total - invoice.paid };
  },
};

export const derivedFields = (resource, record, business) => DERIVED[resource]?.(record, business) ?? {};

/** The body's `at` says when the thing happened, except on a schedule item, where it is the plan. */
function timed(resource, { at, spokeAlready, ...fields }, now) {
  if (resource === 'scheduleItems') return { ...fields, at };
  const time = notAfter(now, at);
  if (resource === 'enquiries') {
    return { ...fields, createdAt: time, createdDay: dayOf(time), contactedAt: spokeAlready ? time : null };
  }
  return resource === 'comments' || resource === 'carReports' ? { ...fields, at: time } : fields;
}

/**
 * The record that a create body makes, as the server stores it and as the phone shows it while
 * pending. `context` is `{business, memberId, now}`. Fields that are empty may be missing.
 */
export function newRecord(resource, body, context) {
  const given = Object.fromEntries(Object.entries(body).filter(([, value]) => value !== undefined));
  const record = {
    createdAt: toIso(context.now),
    ...DEFAULTS[resource](context),
    ...timed(resource, given, context.now),
  };
  return { ...record, ...derivedFields(resource, record, context.business) };
}
