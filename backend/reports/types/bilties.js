import { PAY_BASES } from '#domain/statuses.js';
import { list } from '../parts/lists.js';
import { byPeriod, byValue, periodTable, sliceTable, trendChart } from '../parts/slices.js';
import { column, labelColumn, recordTable, routeColumn } from '../parts/tables.js';
import { adding, counting, figureOf, tallyAndCompare } from '../parts/tally.js';

export const counted = 'Numbered bilties by their day of issue. Drafts are left out.';

const MEASURES = {
  count: counting('Bilties'),
  packages: { label: 'Packages', kind: 'count', sum: 'packages' },
  freight: adding('Freight', 'freight'),
  toPay: adding('To-pay freight', 'freight', { payBasis: 'to_pay' }),
};

const columns = [
  column('number', 'Bilty', 'text', { brief: true }),
  column('date', 'Date', 'day'),
  column('consignor', 'Consignor', 'text'),
  column('consignee', 'Consignee', 'text'),
  routeColumn,
  column('vehicleNo', 'Vehicle', 'text', { brief: true }),
  column('packages', 'Packages', 'count'),
  column('weightKg', 'Weight (kg)', 'number'),
  column('ewayBillNo', 'E-way bill', 'text'),
  labelColumn('payBasis', 'Who pays', PAY_BASES),
  column('freight', 'Freight', 'money', { brief: true }),
];

export async function compute(ctx, scope) {
  const issued = list('bilties', 'Bilties', {
    status: 'issued',
    ...scope.range,
    customerId: scope.customerId,
  });
  const bilties = await tallyAndCompare(ctx, scope, issued, MEASURES, {
    by: ['day', 'payBasis'],
    compared: ['count', 'packages', 'freight'],
  });
  const periods = byPeriod(bilties, scope);
  const bases = byValue(bilties, 'payBasis', (basis) => PAY_BASES[basis], Object.keys(PAY_BASES));
  const summary = { show: ['count', 'packages', 'freight'], brief: ['count', 'freight'] };
  return {
    figures: [
      figureOf(bilties, 'count'),
      figureOf(bilties, 'packages', { opens: null }),
      figureOf(bilties, 'freight'),
      figureOf(bilties, 'toPay'),
    ],
    chart: trendChart(`Bilties by ${scope.group}`, bilties, periods, ['count']),
    table: recordTable(bilties, { title: 'Bilties', columns }),
    tables: [
      sliceTable(bilties, bases, { key: 'bases', title: 'By who pays', heading: 'Who pays', ...summary }),
      periodTable(bilties, periods, scope, summary),
    ],
  };
}
