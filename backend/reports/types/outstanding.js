import { sql } from 'kysely';
import { daysBetween, formatDay } from '#domain/days.js';
import { sum } from '#domain/money.js';
import { AGES } from '#domain/reports/catalogue.js';
import { countOf } from '#domain/reports/cells.js';
import { listConditions } from '#domain/resources.js';
import { allOf } from '../../core/where.js';
import { dueFilters, overdueFilters, owedOn } from '../parts/dues.js';
import { narrowed, record, report, unpaidInvoices } from '../parts/lists.js';
import { groupedBy, rankingOf } from '../parts/slices.js';
import {
  column,
  customerColumn,
  customerName,
  descending,
  fillingFrom,
  ownName,
  rowsTable,
} from '../parts/tables.js';

export const counted =
  'The balance of every issued invoice at the end of the day shown, counting only invoices and receipts dated up to then. Age runs from the due date. Void invoices and cancelled receipts are left out.';

const LARGEST_SHOWN = 10;

const balanceSum = sql`sum(balance)`.as('balance');

const invoiceCount = column('count', 'Invoices', 'count', { brief: true });
const balance = column('total', 'Balance', 'money', { brief: true });

const columns = [
  customerColumn(),
  column('phone', 'Phone', 'text'),
  column('number', 'Invoice', 'text', { brief: true }),
  column('date', 'Date', 'day'),
  column('dueDate', 'Due', 'day'),
  column('daysLate', 'Days late', 'count', { brief: true }),
  column('billed', 'Invoice total', 'money'),
  balance,
];

const fill = fillingFrom('invoices', [
  customerName,
  'c.phone',
  'r.number',
  'r.issuedDay as date',
  'r.total as billed',
]);

const ageOf = (daysLate) => Object.keys(AGES).find((age) => daysLate <= (AGES[age].most ?? Infinity));

const totalsOf = (rows) => ({ count: rows.length, total: sum(rows.map((row) => row.total)) });

const owedIn = (ctx, scope, day) =>
  owedOn(ctx, day, scope).where(
    allOf(scope.age ? listConditions('invoices', dueFilters(scope.age, day), ctx.now) : []),
  );

/** An invoice list shows today's balances, so a part of a past day's dues opens this report again. */
function opener({ lastDay, today, ...scope }) {
  return (title, { age = scope.age, customerId = scope.customerId } = {}) =>
    lastDay < today
      ? report('outstanding', { from: lastDay, to: lastDay, age, customerId })
      : { ...narrowed(unpaidInvoices({ customerId }), age && dueFilters(age, today), title), sum: 'balance' };
}

async function earlierTotal(ctx, scope) {
  const day = scope.comparison.to;
  if (day >= scope.lastDay) return undefined;
  const owed = await owedIn(ctx, scope, day).select(balanceSum).executeTakeFirst();
  return { value: owed.balance ?? 0, label: formatDay(day, scope.lastDay) };
}

function largestDebtors(rows, opens) {
  const debtors = [...groupedBy(rows, (row) => row.customerId)]
    .map(([id, owed]) => ({ id, ...totalsOf(owed) }))
    .sort((a, b) => b.total - a.total || (a.id < b.id ? -1 : 1))
    .slice(0, LARGEST_SHOWN);
  return rowsTable({
    key: 'customers',
    title: 'Who owes the most',
    columns: [customerColumn(), invoiceCount, balance],
    rows: debtors,
    totals: { count: sum(debtors.map(({ count }) => count)), total: totalsOf(debtors).total },
    fill: fillingFrom('customers', [ownName]),
    opens: ({ id, customer }) => opens(`Unpaid · ${customer}`, { customerId: id }),
  });
}

export async function compute(ctx, scope) {
  const { lastDay, today } = scope;
  const owed = await owedIn(ctx, scope, lastDay)
    .select(['id', 'customerId', 'dueDate', balanceSum])
    .groupBy(['id', 'customerId', 'dueDate'])
    .execute();
  const rows = [...groupedBy(owed, (row) => row.dueDate)].flatMap(([dueDate, invoices]) => {
    const daysLate = Math.max(daysBetween(dueDate, lastDay), 0);
    return invoices.map(({ id, customerId, balance: total }) => ({
      id,
      customerId,
      dueDate,
      daysLate,
      total,
    }));
  });

  const opens = opener(scope);
  const totals = totalsOf(rows);
  const overdue = totalsOf(rows.filter((row) => row.daysLate > 0));
  const ages = [
    ...groupedBy(rows, (row) => ageOf(row.daysLate), scope.age ? [scope.age] : Object.keys(AGES)),
  ].map(([age, aged]) => {
    const { label } = AGES[age];
    return { id: age, name: label, ...totalsOf(aged), opens: opens(`Unpaid · ${label}`, { age }) };
  });
  const overdueList = {
    ...narrowed(unpaidInvoices(scope), overdueFilters(today), 'Overdue'),
    sum: 'balance',
  };
  const moneyFigure = (key, label, { count, total }) => ({
    key,
    label,
    kind: 'money',
    value: total,
    note: countOf(count, 'invoice'),
  });
  return {
    figures: [
      {
        ...moneyFigure('total', 'Unpaid', totals),
        earlier: await earlierTotal(ctx, scope),
        lowerIsBetter: true,
        opens: lastDay < today ? null : opens('Unpaid invoices'),
      },
      ...(scope.age
        ? []
        : [
            {
              ...moneyFigure('overdue', 'Overdue', overdue),
              warning: overdue.count > 0,
              opens: lastDay < today ? null : overdueList,
            },
          ]),
    ],
    chart: rankingOf(
      'Dues by age',
      balance,
      ages.map((age) => ({ label: age.name, value: age.total, opens: age.opens })),
    ),
    table: rowsTable({
      title: 'Unpaid invoices',
      columns,
      rows,
      totals,
      counts: { count: totals.count },
      sort: descending('daysLate'),
      fill,
      opens: ({ id }) => record('invoices', id),
    }),
    tables: [
      rowsTable({
        key: 'ages',
        title: 'By age',
        columns: [column('name', 'Age', 'text', { brief: true }), invoiceCount, balance],
        rows: ages,
        totals,
      }),
      ...(scope.customerId ? [] : [largestDebtors(rows, opens)]),
    ],
  };
}
