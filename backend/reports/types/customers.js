import { sql } from 'kysely';
import { sum } from '#domain/money.js';
import { countOf, percentOf } from '#domain/reports/cells.js';
import { balanceSum, owedOn } from '../parts/dues.js';
import * as lists from '../parts/lists.js';
import { COLLECTED, REVENUE } from '../parts/measures.js';
import { firstBars, rankingOf } from '../parts/slices.js';
import { column, customerColumn, descending, fillingFrom, rowsTable } from '../parts/tables.js';
import { counting, figureOf, listBehind, tallyAndCompare } from '../parts/tally.js';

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

const totalsOf = (rows) =>
  Object.fromEntries(amounts.map(({ key }) => [key, sum(rows.map((row) => row[key]))]));

async function repeatCustomers(ctx, { lastDay }) {
  const jobs = lists.list('jobs', 'Jobs', { status: lists.LIVE_JOB_STATUSES, to: lastDay });
  const found = await lists
    .rowsOfList(ctx, jobs)
    .select('customerId')
    .groupBy('customerId')
    .having(sql`count(*) > 1`)
    .execute();
  return new Set(found.map(({ customerId }) => customerId));
}

export async function compute(ctx, scope) {
  const byCustomer = { by: ['customerId'], compared: ['total'] };
  const billed = { count: counting('Invoices'), total: REVENUE.total };
  const invoices = await tallyAndCompare(ctx, scope, lists.billedInvoices(scope), billed, byCustomer);
  const receipts = await tallyAndCompare(ctx, scope, lists.collectedReceipts(scope), COLLECTED, byCustomer);
  const owed = await owedOn(ctx, scope.lastDay, {})
    .select(['customerId', balanceSum])
    .groupBy('customerId')
    .execute();
  const repeaters = await repeatCustomers(ctx, scope);

  const customers = new Map();
  function rowOf(id) {
    if (!customers.has(id))
      customers.set(id, {
        id,
        repeat: repeaters.has(id) ? 'Yes' : 'No',
        count: 0,
        revenue: 0,
        collected: 0,
        balance: 0,
      });
    return customers.get(id);
  }
  for (const { customerId, count, total } of invoices.groups)
    Object.assign(rowOf(customerId), { count, revenue: total });
  for (const { customerId, total } of receipts.groups) rowOf(customerId).collected = total;
  for (const { customerId, balance } of owed) rowOf(customerId).balance = balance;
  const rows = [...customers.values()];

  const fill = fillingFrom('customers', ['r.name as customer', 'r.phone'], (row) => ({
    ...row,
    opens: lists.report('statement', { ...scope.range, customerId: row.id }),
  }));
  const totals = totalsOf(rows);
  const table = rowsTable({
    title: 'Customers',
    columns,
    rows,
    totals,
    counts: { customers: rows.length },
    sort: descending('revenue'),
    fill,
  });
  const largest = firstBars(await table.pick(ctx, { sort: table.sort })).filter(({ revenue }) => revenue > 0);
  const bars = (largest.length ? await fill(ctx, largest) : []).map(({ id, customer, revenue }) => ({
    label: customer,
    value: revenue,
    opens: listBehind(lists.narrowed(invoices.list, { customerId: id }), REVENUE.total, customer),
  }));

  const [repeat, firstTime] = Object.entries({ Yes: 'Repeat', No: 'First job' }).map(([flag, name]) => {
    const those = rows.filter((row) => row.repeat === flag);
    return { id: name, name, customers: those.length, ...totalsOf(those), opens: null };
  });
  return {
    figures: [
      figureOf(invoices, 'total', {
        key: 'revenue',
        note: `From ${countOf(invoices.groups.length, 'customer')}`,
      }),
      figureOf(receipts, 'total', { key: 'collected' }),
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
        note: `Of revenue, from ${countOf(repeat.customers, 'customer')}`,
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
