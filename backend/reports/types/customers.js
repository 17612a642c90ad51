import { sql } from 'kysely';
import { countOf, percentOf } from '#domain/reports/cells.js';
import { sideBySide } from '../../core/snapshot.js';
import { openAccounts } from '../parts/accounts.js';
import * as lists from '../parts/lists.js';
import { COLLECTED, REVENUE } from '../parts/measures.js';
import { RANKED_BARS, rankingOf } from '../parts/slices.js';
import { column, customerColumn, descending, fillingFrom, ownName, rowsTable } from '../parts/tables.js';
import { earlierOf, figureOf, listBehind } from '../parts/tally.js';

export const counted =
  'Everyone who was billed or paid in the range, or owed money on its last day. A repeat customer had booked more than one job by then, not counting cancelled ones.';

const amounts = [
  column('count', 'Invoices', 'count'),
  column('revenue', 'Revenue', 'money', { brief: true }),
  column('collected', 'Collected', 'money'),
  column('balance', 'Balance', 'money', { brief: true }),
];

const columns = [
  customerColumn(),
  column('phone', 'Phone', 'text'),
  column('repeat', 'Repeat', 'text'),
  ...amounts,
];

function totalsOf(rows) {
  const totals = { count: 0, revenue: 0, collected: 0, balance: 0 };
  for (const { count, revenue, collected, balance } of rows) {
    totals.count += count;
    totals.revenue += revenue;
    totals.collected += collected;
    totals.balance += balance;
  }
  return totals;
}

/** Testing the day after grouping lets the customers' index do the grouping. */
const repeatCustomers = (ctx, { lastDay }) =>
  lists
    .rowsOfList(ctx, lists.list('jobs', 'Jobs', { status: lists.LIVE_JOB_STATUSES }))
    .select('customerId')
    .groupBy('customerId')
    .having(sql`count(*) filter (where "createdDay" <= ${lastDay}) > 1`)
    .execute();

export async function compute(ctx, scope) {
  const [invoices, receipts] = [lists.billedInvoices(scope), lists.collectedReceipts(scope)];
  const accounts = openAccounts(scope);
  const compared = async (side, list, measures) => ({
    list,
    measures,
    earlier: await earlierOf(side, scope, list, measures),
  });
  const [[, , revenue, collected], [, repeaters]] = await sideBySide(
    ctx,
    (side) =>
      Promise.all([
        accounts.postInvoices(side),
        accounts.postDues(side),
        compared(side, invoices, { revenue: REVENUE.total }),
        compared(side, receipts, { collected: COLLECTED.total }),
      ]),
    (side) => Promise.all([accounts.postStrayReceipts(side), repeatCustomers(side, scope)]),
  );
  const repeating = new Set(repeaters.map(({ customerId }) => customerId));
  const rows = accounts.rows();
  for (const row of rows) row.repeat = repeating.has(row.id) ? 'Yes' : 'No';

  const fill = fillingFrom('customers', [ownName, 'r.phone']);
  const totals = totalsOf(rows);
  const table = rowsTable({
    title: 'Customers',
    columns,
    rows,
    totals,
    counts: { customers: rows.length },
    sort: descending('revenue'),
    fill,
    opens: ({ id }) => lists.report('statement', { ...scope.range, customerId: id }),
  });
  const largest = (await table.pick(ctx, { sort: table.sort, limit: RANKED_BARS })).filter(
    (row) => row.revenue > 0,
  );
  const bars = (largest.length ? await fill(ctx, largest) : []).map(({ id, customer, revenue: value }) => ({
    label: customer,
    value,
    opens: listBehind(lists.narrowed(invoices, { customerId: id }), REVENUE.total, customer),
  }));

  const [repeat, firstTime] = Object.entries({ Yes: 'Repeat', No: 'First job' }).map(([flag, name]) => {
    const those = rows.filter((row) => row.repeat === flag);
    return { id: name, name, customers: those.length, ...totalsOf(those), opens: null };
  });
  const billed = rows.filter(({ count }) => count);
  const billedAgain = billed.filter((row) => row.repeat === 'Yes');
  return {
    figures: [
      figureOf({ ...revenue, values: totals }, 'revenue', {
        note: `From ${countOf(billed.length, 'customer')}`,
      }),
      figureOf({ ...collected, values: totals }, 'collected'),
      {
        key: 'balance',
        label: 'Balance',
        kind: 'money',
        value: totals.balance,
        opens: lists.report('outstanding', scope.range),
      },
      {
        key: 'repeatPct',
        label: 'Repeat business',
        kind: 'percent',
        value: percentOf(repeat.revenue, totals.revenue),
        note: `Of revenue, from ${countOf(billedAgain.length, 'customer')}`,
        opens: null,
      },
    ],
    chart: rankingOf('Largest customers', REVENUE.total, bars),
    table,
    tables: [
      rowsTable({
        key: 'repeat',
        title: 'Repeat business',
        columns: [
          column('name', 'Kind', 'text', { brief: true }),
          column('customers', 'Customers', 'count', { brief: true }),
          ...amounts,
        ],
        rows: [repeat, firstTime],
        totals: { ...totals, customers: rows.length },
      }),
    ],
  };
}
