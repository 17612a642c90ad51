import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { addDays, dayOf } from '#domain/days.js';
import { plainRupees, sum } from '#domain/money.js';
import { REPORTS } from '#domain/reports/catalogue.js';
import { RESOURCES } from '#domain/resources.js';
import { onEachEngine } from '../testing/harness.js';
import { figureIn, reportOf, sheetOf } from './testing/asking.js';
import { histories, play } from './testing/random-history.js';
import { booksOf, recount } from './testing/recount.js';

const TYPES = Object.keys(REPORTS).filter((type) => REPORTS[type].listed);

/** What a person finds after a tap: the list's count or sum, or the report's total. */
async function foundBehind(api, opens) {
  if (opens.kind === 'report') return (await reportOf(api, opens.type, opens.query)).totals.total;
  const path = opens.kind === 'todo' ? '/enquiries/todo' : RESOURCES[opens.resource].path;
  const list = await api.get(
    `${path}?${new URLSearchParams({ ...opens.filters, limit: 1, ...(opens.sum && { sums: true }) })}`,
  );
  return opens.sum ? list.sums[opens.sum] : list.total;
}

const addsUp = ({ kind, opens }) => opens && (kind === 'count' || opens.sum || opens.kind === 'report');

const barsOf = (chart) =>
  chart?.points.flatMap(({ bars }) => bars.map((bar) => ({ ...bar, kind: chart.kind }))) ?? [];

async function assertListsAddUp(api, figures) {
  for (const { value, opens } of figures.filter(addsUp))
    assert.equal(await foundBehind(api, opens), value, JSON.stringify(opens));
}

/** A summary row opens the list of the records that it counts, or of the dues that it sums. */
const rowFigures = ({ rows }) =>
  rows
    .filter(({ opens }) => opens && opens.kind !== 'record' && opens.type !== 'statement')
    .map(({ opens, ...row }) => ({
      kind: 'count',
      opens,
      value:
        opens.sum || opens.kind === 'report'
          ? row.total
          : (row.count ?? row.received ?? row.reached ?? row.used),
    }));

const NOT_SUMS = ['typicalPrice', 'costPerWin', 'average', 'averageDiscount'];

function assertRowsAddUp({ title, columns, rows, totals }) {
  for (const { key, kind } of columns) {
    if (['count', 'money'].includes(kind) && key in totals && !NOT_SUMS.includes(key))
      assert.equal(sum(rows.map((row) => row[key])), totals[key] ?? 0, `${title}: ${key}`);
  }
}

function assertSameRows([, ...lines], { columns, rows }) {
  const written = ({ key, kind }, row) => {
    if (row[key] === null) return '';
    if (kind === 'span') return (row[key] / 3_600_000).toFixed(2);
    return kind === 'money' ? plainRupees(row[key]) : String(row[key]).replace(/^=/, "'=");
  };
  assert.deepEqual(
    lines,
    rows.map((row) => columns.map((column) => written(column, row))),
  );
}

async function assertReportsAgree(owner, books, range) {
  const expected = recount(books, range);
  for (const type of TYPES) {
    const report = await reportOf(owner, type, range);
    const totals = Object.fromEntries(Object.keys(expected[type]).map((key) => [key, report.totals[key]]));
    assert.deepEqual(totals, expected[type], `${type}: ${JSON.stringify([totals, expected[type]])}`);
    assertSameRows(await sheetOf(owner, type, range), report);
    const tables = [report, ...report.tables];
    tables.forEach(assertRowsAddUp);
    await assertListsAddUp(owner, [
      ...report.figures,
      ...barsOf(report.chart),
      ...tables.flatMap(rowFigures),
    ]);
  }
}

async function assertStatementsAgree(owner, range) {
  for (const customer of (await reportOf(owner, 'customers', range)).rows) {
    const { figures, totals } = await reportOf(owner, customer.opens.type, customer.opens.query);
    assert.deepEqual([totals.billed, totals.received], [customer.revenue, customer.collected]);
    const later = await reportOf(owner, 'statement', {
      customerId: customer.id,
      from: addDays(range.to, 1),
      to: '2099-01-01',
    });
    assert.equal(figureIn(later.figures, 'opening').value, figureIn(figures, 'closing').value);
    const unpaid = await owner.get(`/invoices?customerId=${customer.id}&status=issued,partial&sums=true`);
    assert.equal(later.totals.balance, unpaid.sums.balance);
  }
}

async function assertDashboardListsAddUp(api) {
  const board = await api.get('/dashboard');
  const counted = [...board.attention, ...board.pipeline].map(({ count, opens }) => ({
    kind: 'count',
    value: count,
    opens,
  }));
  const day = { kind: 'count', value: board.today.length, opens: board.todayOpens };
  await assertListsAddUp(api, [
    day,
    ...counted,
    ...board.headline,
    ...board.month,
    ...board.moves,
    ...barsOf(board.chart),
    ...barsOf(board.dues),
  ]);
  return board;
}

async function assertDashboardAgrees(owner, books) {
  const board = await assertDashboardListsAddUp(owner);
  const month = recount(books, { from: `${books.today.slice(0, 8)}01`, to: books.today });
  const shown = (key) => figureIn(board.month, key).value;
  assert.deepEqual(
    [
      board.monthRevenue,
      board.monthCollected,
      board.unpaidTotal,
      sum(barsOf(board.dues).map(({ value }) => value)),
    ],
    [month.revenue.total, month.collections.total, month.outstanding.total, month.outstanding.total],
  );
  assert.deepEqual(
    [shown('booked'), shown('received'), shown('conversionPct'), board.openEnquiries],
    [
      month.jobs.booked,
      month.funnel.received,
      month.funnel.conversionPct,
      recount(books, { from: '2000', to: '2100' }).funnel.open,
    ],
  );
  const { figures, comparison } = await reportOf(owner, 'revenue', { range: 'this_month' });
  assert.deepEqual(figureIn(board.headline, 'revenue').earlier, figureIn(figures, 'total').earlier);
  assert.equal(figureIn(figures, 'total').earlier.value, recount(books, comparison).revenue.total);
}

onEachEngine('Figures over random histories', (backend) => {
  it('agree between dashboard, report, CSV, opened list and a separate count', async () => {
    let year = 2027;
    // Each history crosses the end of a calendar or a financial year.
    const starts = fc.constantFrom('12-10', '03-10');
    const property = fc.asyncProperty(
      histories,
      starts,
      fc.nat(30),
      fc.nat(40),
      async (steps, start, skipped, length) => {
        year += 2;
        backend.clock.set(`${year}-${start}T10:00:00+05:30`);
        const first = dayOf(backend.clock.now());
        const owner = await backend.newOwner();
        const staff = await backend.newStaff(owner);
        await play(steps, backend.clock, [owner, staff]);

        const books = await booksOf(owner, backend.clock.now());
        const part = { from: addDays(first, skipped), to: addDays(first, skipped + length) };
        for (const range of [{ from: first, to: books.today }, part])
          await assertReportsAgree(owner, books, range);
        await assertStatementsAgree(owner, part);
        await assertDashboardAgrees(owner, books);
        await assertDashboardListsAddUp(staff);
      },
    );
    const numRuns = Number(process.env.HISTORIES ?? 4);
    await fc.assert(property, { seed: Number(process.env.SEED ?? 4), numRuns, endOnFailure: true });
  });
});
