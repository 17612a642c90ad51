import { anyOf, isNull, notNull } from './conditions.js';
import {
  byChoice,
  byId,
  byMeaning,
  byNumber,
  byPhone,
  bySeries,
  byText,
  dayRange,
  instantRange,
  when,
} from './filters.js';
import { searchConditions } from './search.js';
import * as statuses from './statuses.js';

const newestFirst = { field: 'createdAt', direction: 'desc' };
const oldestFirst = { field: 'createdAt', direction: 'asc' };
const ofJob = { jobId: byId('jobId'), customerId: byId('customerId') };

// The phone holds quotations as they were read, so it also meets the status that is never stored.
function quotationIs(status, today) {
  if (status === 'sent')
    return [
      ['status', '=', 'sent'],
      ['validUntil', '>=', today],
    ];
  if (status === 'expired')
    return [
      ['status', 'in', ['sent', 'expired']],
      ['validUntil', '<', today],
    ];
  return [['status', '=', status]];
}

/** An item dropped by the end of its day was never due; one that is still open is missed once its day is over. */
const TIMINGS = {
  on_time: () => [
    ['dropped', '=', false],
    ['doneAt', 'by the day of', 'at'],
  ],
  missed: (today) => [anyOf([['doneAt', 'after the day of', 'at']], [isNull('doneAt'), ['day', '<', today]])],
};

/**
 * Every listed resource: its name for people, its path, its order (ties go by id, the same way),
 * its filters, and the amounts that an owner's list can sum.
 */
export const RESOURCES = {
  members: {
    noun: 'member',
    path: '/members',
    order: oldestFirst,
    filters: { active: when((yes) => [['active', '=', yes]]) },
  },
  invites: { noun: 'invite', path: '/invites', order: newestFirst, filters: {} },
  customers: {
    noun: 'customer',
    path: '/customers',
    order: newestFirst,
    filters: { phone: byPhone('phone', 'altPhone') },
  },
  enquiries: {
    noun: 'enquiry',
    path: '/enquiries',
    order: newestFirst,
    sums: ['quotedTotal'],
    filters: {
      status: byChoice('status', statuses.ENQUIRY_STATUSES),
      lostReason: byChoice('lostReason', statuses.LOST_REASONS),
      customerId: byId('customerId'),
      assigneeId: byId('assigneeId'),
      source: byText('source'),
      route: byText('route'),
      surveyed: when((yes) => [(yes ? notNull : isNull)('surveyedAt')]),
      quoted: when((yes) => [(yes ? notNull : isNull)('quotedAt')]),
      junk: when((yes) =>
        yes
          ? [['lostReason', 'in', statuses.NOT_A_LEAD]]
          : [anyOf([isNull('lostReason')], [['lostReason', 'not in', statuses.NOT_A_LEAD]])],
      ),
      ...instantRange('createdAt'),
      ...dayRange('moveDate', 'moveFrom', 'moveTo'),
    },
  },
  scheduleItems: {
    noun: 'schedule item',
    path: '/schedule-items',
    order: { field: 'at', direction: 'asc' },
    filters: {
      enquiryId: byId('enquiryId'),
      assigneeId: byId('assigneeId'),
      type: byChoice('type', statuses.SCHEDULE_TYPES),
      done: when((yes) => [['done', '=', yes]]),
      dropped: when((yes) => [['dropped', '=', yes]]),
      timing: byMeaning(TIMINGS, (timing, today) => TIMINGS[timing](today)),
      ...instantRange('at'),
    },
  },
  history: {
    noun: 'history entry',
    path: '/history',
    order: { field: 'at', direction: 'asc' },
    filters: { enquiryId: byId('enquiryId'), jobId: byId('jobId') },
  },
  quotations: {
    noun: 'quotation',
    path: '/quotations',
    order: newestFirst,
    sums: ['total'],
    filters: {
      status: byMeaning(statuses.QUOTATION_STATUSES, quotationIs),
      enquiryId: byId('enquiryId'),
      customerId: byId('customerId'),
      createdBy: byId('createdBy'),
      ...dayRange('issuedDay'),
    },
  },
  jobs: {
    noun: 'job',
    path: '/jobs',
    order: newestFirst,
    sums: ['agreedAmount'],
    filters: {
      status: byChoice('status', statuses.JOB_STATUSES),
      customerId: byId('customerId'),
      enquiryId: byId('enquiryId'),
      invoiced: when((yes) => [['invoiceCount', yes ? '>' : '=', 0]]),
      ...instantRange('createdAt'),
      ...dayRange('pickupDate', 'pickupFrom', 'pickupTo'),
    },
  },
  comments: {
    noun: 'comment',
    path: '/comments',
    order: { field: 'at', direction: 'asc' },
    filters: { jobId: ofJob.jobId },
  },
  bilties: {
    noun: 'bilty',
    path: '/bilties',
    order: newestFirst,
    sums: ['freight'],
    filters: {
      ...ofJob,
      status: byChoice('status', statuses.BILTY_STATUSES),
      payBasis: byChoice('payBasis', statuses.PAY_BASES),
      ...dayRange('issuedDay'),
    },
  },
  packingSlips: { noun: 'packing slip', path: '/packing-slips', order: newestFirst, filters: ofJob },
  carReports: { noun: 'car report', path: '/car-reports', order: newestFirst, filters: ofJob },
  invoices: {
    noun: 'invoice',
    path: '/invoices',
    order: newestFirst,
    sums: ['total', 'balance', 'paid', 'taxable', 'cgst', 'sgst', 'igst'],
    filters: {
      ...ofJob,
      status: byChoice('status', statuses.INVOICE_STATUSES),
      b2b: when((yes) => [(yes ? notNull : isNull)('customerGstin')]),
      reverseCharge: when((yes) => [['reverseCharge', '=', yes]]),
      taxPct: byNumber('taxPct'),
      series: bySeries('number'),
      ...dayRange('issuedDay'),
      ...dayRange('dueDate', 'dueFrom', 'dueTo'),
    },
  },
  receipts: {
    noun: 'receipt',
    path: '/receipts',
    order: newestFirst,
    sums: ['amount'],
    filters: {
      ...ofJob,
      invoiceId: byId('invoiceId'),
      createdBy: byId('createdBy'),
      status: byChoice('status', statuses.RECEIPT_STATUSES),
      mode: byChoice('mode', statuses.PAYMENT_MODES),
      ...dayRange('date'),
    },
  },
};

/** The resources of a phone's working set. Deltas keep every record of these current, however it came. */
export const SYNCED = ['members', 'customers', 'enquiries', 'scheduleItems', 'quotations', 'jobs'];

/** A record's fields that are read from its customer, with their names there. */
export const FROM_CUSTOMER = { customerName: 'name', customerPhone: 'phone', customerAltPhone: 'altPhone' };

/** The conditions that a list's query parameters stand for. Parameters that are not filters are ignored. */
export function listConditions(resource, query, now) {
  const conditions = Object.entries(RESOURCES[resource].filters).flatMap(([name, filter]) =>
    query[name] === undefined || query[name] === null ? [] : filter.where(String(query[name]), now),
  );
  return query.q ? [...conditions, ...searchConditions(query.q)] : conditions;
}
