import { sql } from 'kysely';
import { INVOICE_STATUSES } from '#domain/statuses.js';
import { billedInvoices } from '../parts/lists.js';
import { REVENUE, revenueNote } from '../parts/measures.js';
import { byPeriod, periodTable, trendChart } from '../parts/slices.js';
import { column, customerColumn, labelColumn, recordTable } from '../parts/tables.js';
import { adding, counting, figureOf, tallyAndCompare } from '../parts/tally.js';

export const counted =
  'Issued invoices by their day of issue; drafts and void invoices are left out. Paid and balance are as they stand now.';

const MEASURES = {
  count: counting('Invoices'),
  ...REVENUE,
  paid: adding('Paid', 'paid'),
  balance: adding('Balance', 'balance'),
};

const columns = [
  column('number', 'Invoice', 'text', { brief: true }),
  column('date', 'Date', 'day'),
  customerColumn(),
  column('taxable', 'Before GST', 'money'),
  column('tax', 'GST', 'money', { from: sql`r."cgst" + r."sgst" + r."igst"` }),
  column('total', 'Total', 'money', { brief: true }),
  column('paid', 'Paid', 'money'),
  column('balance', 'Balance', 'money', { brief: true }),
  labelColumn('status', 'Status', INVOICE_STATUSES),
  column('roundOff', 'Round-off', 'money'),
];

export async function compute(ctx, scope) {
  const invoices = await tallyAndCompare(ctx, scope, billedInvoices(scope), MEASURES, {
    by: ['day'],
    compared: ['count', 'total'],
  });
  const periods = byPeriod(invoices, scope);
  return {
    figures: [
      figureOf(invoices, 'total', { note: revenueNote(invoices.values) }),
      ...['count', 'paid', 'balance'].map((key) => figureOf(invoices, key)),
    ],
    chart: trendChart(`Revenue by ${scope.group}`, invoices, periods, ['total']),
    table: recordTable(invoices, { title: 'Invoices', columns }),
    tables: [
      periodTable(invoices, periods, scope, {
        show: ['count', 'total', 'taxable', 'tax', 'paid', 'balance', 'roundOff'],
        brief: ['count', 'total'],
      }),
    ],
  };
}
