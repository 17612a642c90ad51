import { sql } from 'kysely';
import { formatMoneyBrief, scale } from '#domain/money.js';
import { percentOf } from '#domain/reports/cells.js';
import { QUOTATION_STATUSES, quotationStatus } from '#domain/statuses.js';
import { list } from '../parts/lists.js';
import { byPeriod, byValue, periodTable, sliceTable, trendChart } from '../parts/slices.js';
import { column, customerColumn, labelColumn, recordTable } from '../parts/tables.js';
import { adding, counting, deriving, figureOf, rateOf, tallyAndCompare } from '../parts/tally.js';

export const counted =
  'Quotations by the day they were sent, as they stand now. Drafts, and quotations replaced by a newer one, are left out.';

const OUTCOMES = ['sent', 'accepted', 'rejected', 'expired'];
const LABELS = { ...QUOTATION_STATUSES, sent: { label: 'Awaiting reply' } };
const ACCEPTED = counting('Accepted', { status: 'accepted' }, { settled: 'decidedAt' });

const averageOf = (key) => (values) => (values.count ? scale(values[key], 1, values.count) : null);

const MEASURES = {
  count: counting('Sent'),
  accepted: ACCEPTED,
  acceptedPct: rateOf('Acceptance', ACCEPTED, ({ accepted, count }) => percentOf(accepted, count)),
  total: adding('Value', 'total'),
  average: deriving('Average value', 'money', averageOf('total')),
  subtotal: adding('Before discount', 'subtotal'),
  discount: adding('Discount', 'discount'),
  averageDiscount: { ...deriving('Average discount', 'money', averageOf('discount')), lowerIsBetter: true },
};

const statusOn = (today) =>
  sql`case when r."status" = 'sent' and r."validUntil" < ${today} then 'expired' else r."status" end`;

export async function compute(ctx, scope) {
  const { range, memberId, customerId, today } = scope;
  const sent = list('quotations', 'Quotations', {
    status: OUTCOMES,
    ...range,
    createdBy: memberId,
    customerId,
  });
  const quotations = await tallyAndCompare(ctx, scope, sent, MEASURES, {
    by: ['day', 'status', 'validUntil'],
    compared: Object.keys(MEASURES),
  });
  for (const group of quotations.groups) group.status = quotationStatus(group, today);
  const periods = byPeriod(quotations, scope);
  const outcomes = byValue(quotations, 'status', (status) => LABELS[status].label, OUTCOMES);
  const { total, discount, subtotal } = quotations.values;
  const columns = [
    column('number', 'Quotation', 'text'),
    column('date', 'Sent', 'day'),
    customerColumn(),
    labelColumn('status', 'Status', LABELS, { from: statusOn(today), brief: true }),
    column('validUntil', 'Valid until', 'day'),
    column('discount', 'Discount', 'money'),
    column('total', 'Total', 'money', { brief: true }),
  ];
  return {
    figures: [
      figureOf(quotations, 'count'),
      figureOf(quotations, 'acceptedPct'),
      figureOf(quotations, 'average', { note: `${formatMoneyBrief(total)} in all` }),
      figureOf(quotations, 'averageDiscount', {
        note: `${percentOf(discount, subtotal) ?? 0}% off the charges`,
      }),
    ],
    chart: trendChart(`Quotations by ${scope.group}`, quotations, periods, ['count', 'accepted']),
    table: recordTable(quotations, { title: 'Quotations', columns }),
    tables: [
      sliceTable(quotations, outcomes, {
        key: 'outcomes',
        title: 'By outcome',
        heading: 'Outcome',
        show: ['count', 'total', 'average', 'averageDiscount'],
        brief: ['count', 'total'],
      }),
      periodTable(quotations, periods, scope, {
        show: ['count', 'accepted', 'acceptedPct', 'total'],
        brief: ['count', 'accepted'],
      }),
    ],
  };
}
