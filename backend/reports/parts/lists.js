import { listConditions } from '#domain/resources.js';
import { BILLED_STATUSES, JOB_STATUSES, UNPAID_STATUSES } from '#domain/statuses.js';
import { rowsWhere } from '../../services/reading.js';

/**
 * A list here is what a tap opens: a resource with its list filters. Figures are counted from the
 * same object, so a figure and its list cannot drift apart.
 */

/** Filters as a query string holds them. An array is a choice of several, and what is empty is left out. */
export function asParameters(filters) {
  const parameters = {};
  for (const name in filters) if ((filters[name] ?? null) !== null) parameters[name] = String(filters[name]);
  return parameters;
}

export const list = (resource, title, filters) => ({
  kind: 'list',
  resource,
  title,
  filters: asParameters(filters),
});

/** A filter given again replaces the list's own, so it must be the narrower of the two. */
export const narrowed = (whole, filters, title = whole.title) =>
  list(whole.resource, title, { ...whole.filters, ...filters });

export const record = (resource, id) => ({ kind: 'record', resource, id });

export const report = (type, query) => ({ kind: 'report', type, query: asParameters(query) });

/** The stored IST day that each resource's `from` and `to` bound. Its index for figures starts with it. */
export const DAY_COLUMNS = {
  enquiries: 'createdDay',
  scheduleItems: 'day',
  quotations: 'issuedDay',
  jobs: 'createdDay',
  bilties: 'issuedDay',
  invoices: 'issuedDay',
  receipts: 'date',
};

/** A query for a list's rows, as `r`. */
export function rowsOfList(ctx, { resource, filters: { from, to, ...filters } }) {
  const days = [
    [DAY_COLUMNS[resource], '>=', from],
    [DAY_COLUMNS[resource], '<=', to],
  ].filter(([, , day]) => day);
  return rowsWhere(ctx, resource, [...days, ...listConditions(resource, filters, ctx.now)]);
}

export const LIVE_JOB_STATUSES = Object.keys(JOB_STATUSES).filter((status) => status !== 'cancelled');

/** The lists that several figures share. Each takes a report's scope, or any part of one. */

export const receivedEnquiries = ({ range, memberId, source }) =>
  list('enquiries', 'Enquiries', { ...range, assigneeId: memberId, source });

export const bookedJobs = ({ range, customerId }) => list('jobs', 'Jobs', { ...range, customerId });

export const billedInvoices = ({ range, customerId }) =>
  list('invoices', 'Invoices', { status: BILLED_STATUSES, ...range, customerId });

export const unpaidInvoices = ({ customerId }) =>
  list('invoices', 'Unpaid invoices', { status: UNPAID_STATUSES, customerId });

export const collectedReceipts = ({ range, memberId, customerId }) =>
  list('receipts', 'Receipts', { status: 'issued', ...range, createdBy: memberId, customerId });
