import { sql } from 'kysely';
import { countOf, percentOf } from '#domain/reports/cells.js';
import { sideBySide } from '../../core/snapshot.js';
import { owedOn } from '../parts/dues.js';
import { joined, unjoined } from '../parts/joined.js';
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

/** Most customers have one invoice, so adding up here is quicker than having the database group them. */
async function accountsIn(ctx, scope, invoices, receipts) {
  const accounts = new Map();
  function open(id) {
    const account = { id, repeat: 'No', count: 0, revenue: 0, collected: 0, balance: 0 };
    accounts.set(id, account);
    return account;
  }
  async function post(query, amount, add) {
    const entry = sql`'"' || "customerId" || '",' || ${sql.ref(amount)}`;
    const { text } = await query.select(joined(entry).as('text')).executeTakeFirst();
    const entries = unjoined([text]);
    for (let place = 0; place < entries.length; place += 2)
      add(accounts.get(entries[place]) ?? open(entries[place]), entries[place + 1]);
  }
  const [repeaters] = await sideBySide(
    ctx,
    async (side) => {
      await post(lists.rowsOfList(side, invoices), 'total', (account, total) => {
        account.count += 1;
        account.revenue += total;
      });
      return repeatCustomers(side, scope);
    },
    async (side) => {
      await post(owedOn(side, scope.lastDay, {}), 'balance', (account, owed) => (account.balance += owed));
      await post(lists.rowsOfList(side, receipts), 'amount', (account, paid) => (account.collected += paid));
    },
  );
  for (const { customerId } of repeaters)
    if (accounts.has(customerId)) accounts.get(customerId).repeat = 'Yes';
  return [...accounts.values()];
}

export async function compute(ctx, scope) {
  const [invoices, receipts] = [lists.billedInvoices(scope), lists.collectedReceipts(scope)];
  const rows = await accountsIn(ctx, scope, invoices, receipts);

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
    ({ revenue }) => revenue > 0,
  );
  const bars = (largest.length ? await fill(ctx, largest) : []).map(({ id, customer, revenue }) => ({
    label: customer,
    value: revenue,
    opens: listBehind(lists.narrowed(invoices, { customerId: id }), REVENUE.total, customer),
  }));

  const [repeat, firstTime] = Object.entries({ Yes: 'Repeat', No: 'First job' }).map(([flag, name]) => {
    const those = rows.filter((row) => row.repeat === flag);
    return { id: name, name, customers: those.length, ...totalsOf(those), opens: null };
  });
  async function totalFigure(key, list, measure, more) {
    const measures = { [key]: measure };
    return figureOf(
      { list, measures, values: totals, earlier: await earlierOf(ctx, scope, list, measures) },
      key,
      more,
    );
  }
  const billed = countOf(rows.filter(({ count }) => count).length, 'customer');
  return {
    figures: [
      await totalFigure('revenue', invoices, REVENUE.total, { note: `From ${billed}` }),
      await totalFigure('collected', receipts, COLLECTED.total),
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
