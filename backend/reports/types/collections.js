import { sql } from 'kysely';
import { PAYMENT_MODES } from '#domain/statuses.js';
import { collectedReceipts } from '../parts/lists.js';
import { COLLECTED } from '../parts/measures.js';
import {
  byPeriod,
  byValue,
  membersOf,
  nameIn,
  periodTable,
  ranked,
  sliceTable,
  trendChart,
} from '../parts/slices.js';
import { column, customerColumn, labelColumn, recordTable } from '../parts/tables.js';
import { counting, figureOf, tallyAndCompare } from '../parts/tally.js';

export const counted = 'Receipts by the date written on them. Cancelled receipts are left out.';

const MEASURES = { count: counting('Receipts'), ...COLLECTED };

const columns = [
  column('number', 'Receipt', 'text', { brief: true }),
  column('date', 'Date', 'day'),
  customerColumn(),
  column('invoiceNumber', 'Invoice', 'text'),
  labelColumn('mode', 'Mode', PAYMENT_MODES, { brief: true }),
  column('reference', 'Reference', 'text'),
  column('takenBy', 'Taken by', 'text', {
    from: sql`(select m."name" from "members" m where m."businessId" = r."businessId" and m."id" = r."createdBy")`,
  }),
  column('total', 'Amount', 'money', { from: sql.ref('r.amount'), brief: true }),
];

export async function compute(ctx, scope) {
  const receipts = await tallyAndCompare(ctx, scope, collectedReceipts(scope), MEASURES, {
    by: ['day', 'mode', 'createdBy'],
    compared: ['count', 'total'],
  });
  const periods = byPeriod(receipts, scope);
  const modes = byValue(receipts, 'mode', (mode) => PAYMENT_MODES[mode], Object.keys(PAYMENT_MODES));
  const takers = ranked(byValue(receipts, 'createdBy', nameIn(await membersOf(ctx))), 'total');
  const show = Object.keys(MEASURES);
  return {
    figures: [figureOf(receipts, 'total'), figureOf(receipts, 'count')],
    chart: trendChart(`Collections by ${scope.group}`, receipts, periods, ['total']),
    table: recordTable(receipts, { title: 'Receipts', columns }),
    tables: [
      sliceTable(receipts, modes, { key: 'modes', title: 'By mode', heading: 'Mode', show }),
      sliceTable(receipts, takers, { key: 'staff', title: 'By who took it', heading: 'Taken by', show }),
      periodTable(receipts, periods, scope, { show }),
    ],
  };
}
