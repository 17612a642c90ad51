import { sql } from 'kysely';
import { JOB_STATUSES } from '#domain/statuses.js';
import { bookedJobs } from '../parts/lists.js';
import { BOOKED, TO_INVOICE } from '../parts/measures.js';
import { byPeriod, byValue, periodTable, sliceTable, trendChart } from '../parts/slices.js';
import { column, customerColumn, labelColumn, recordTable, routeColumn } from '../parts/tables.js';
import { adding, counting, figureOf, tallyAndCompare } from '../parts/tally.js';

export const counted =
  "Jobs by the day they were booked, with their status now. Booked is the accepted quotation's total, or a direct job's agreed amount, and leaves out cancelled jobs.";

const MEASURES = {
  count: counting('Jobs'),
  ...BOOKED,
  billed: adding('Invoiced', 'billed'),
  toInvoice: counting('Delivered, not invoiced', TO_INVOICE),
  cancelled: counting('Cancelled', { status: 'cancelled' }),
};

const columns = [
  customerColumn(),
  column('date', 'Booked on', 'day'),
  routeColumn,
  column('pickupDate', 'Pickup', 'day', { brief: true }),
  column('deliveryDate', 'Delivery', 'day'),
  labelColumn('status', 'Status', JOB_STATUSES, { brief: true }),
  column('invoiceCount', 'Invoices', 'count'),
  column('booked', 'Booked', 'money', {
    brief: true,
    from: sql`case when r."status" <> 'cancelled' then r."agreedAmount" end`,
  }),
  column('billed', 'Invoiced', 'money'),
];

export async function compute(ctx, scope) {
  const jobs = await tallyAndCompare(ctx, scope, bookedJobs(scope), MEASURES, {
    by: ['day', 'status'],
    compared: ['count', 'booked'],
  });
  const periods = byPeriod(jobs, scope);
  const statuses = byValue(jobs, 'status', (status) => JOB_STATUSES[status].label, Object.keys(JOB_STATUSES));
  const summary = { show: ['count', 'booked', 'billed'], brief: ['count', 'booked'] };
  return {
    figures: ['count', 'booked', 'toInvoice', 'cancelled'].map((key) => figureOf(jobs, key)),
    chart: trendChart(`Jobs booked by ${scope.group}`, jobs, periods, ['count']),
    table: recordTable(jobs, { title: 'Jobs', columns }),
    tables: [
      sliceTable(jobs, statuses, { key: 'statuses', title: 'By status', heading: 'Status', ...summary }),
      periodTable(jobs, periods, scope, summary),
    ],
  };
}
