import { formatDay, toIso } from '#domain/days.js';
import { formatRange } from '#domain/ranges.js';
import { REPORTS } from '#domain/reports/catalogue.js';
import { isNumeric } from '#domain/reports/cells.js';
import { forbidden, invalid, notFound } from '../core/errors.js';
import { isOwner } from '../core/guard.js';
import { inSharedSnapshot } from '../core/snapshot.js';
import { cellsOf, permitted } from './audience.js';
import { csvOf } from './csv.js';
import { filledInChunks } from './parts/tables.js';
import { scopeOf } from './scope.js';

/** Each file of types/ exports `counted` and `compute(ctx, scope)`, which gives `{figures, chart, table, tables}`. */
const DEFINITIONS = new Map(
  await Promise.all(Object.keys(REPORTS).map(async (type) => [type, await import(`./types/${type}.js`)])),
);

function withReport(ctx, type, query, use) {
  if (!DEFINITIONS.has(type)) throw notFound('report');
  if (REPORTS[type].ownerOnly && !isOwner(ctx)) throw forbidden('Only the owner can see this report');
  return inSharedSnapshot(ctx, async (snapshot) => {
    const scope = await scopeOf(snapshot, type, query);
    const { table, tables = [], ...rest } = await DEFINITIONS.get(type).compute(snapshot, scope);
    const shown = (each) => ({ ...each, columns: permitted(ctx, each.columns) });
    return use(snapshot, scope, { ...rest, table: shown(table), tables: tables.map(shown) });
  });
}

function sortOf(table, { sort, direction }) {
  if (!sort) return table.sort && { ...table.sort, ...(direction && { direction }) };
  const column = table.columns.find(({ key, sortable }) => key === sort && sortable);
  if (!column) throw invalid({ sort: 'This report cannot be sorted by that column' });
  return { key: sort, direction: direction ?? (isNumeric(column.kind) ? 'desc' : 'asc') };
}

async function present(ctx, table, page) {
  const rows = await filledInChunks(ctx, table.fill, await table.pick(ctx, page));
  return {
    title: table.title,
    columns: table.columns.map(({ key, label, kind, brief, sortable }) => ({
      key,
      label,
      kind,
      brief,
      sortable,
    })),
    rows: rows.map((row) =>
      Object.assign(cellsOf(table.columns, row), { id: row.id, opens: table.opens?.(row) ?? row.opens }),
    ),
    totals: { ...cellsOf(table.columns, table.totals), ...table.counts },
  };
}

export const reportPage = (ctx, type, query) =>
  withReport(ctx, type, query, async (snapshot, scope, { figures, chart, table, tables }) => {
    const { offset, limit } = query;
    const { from, to } = scope.comparison;
    const sort = sortOf(table, query);
    const shownFigures = permitted(ctx, figures);
    const summaries = [];
    for (const summary of tables)
      summaries.push({ key: summary.key, ...(await present(snapshot, summary, {})) });
    return {
      ...(await present(snapshot, table, { sort, offset, limit })),
      type,
      title: REPORTS[type].title,
      tableTitle: table.title,
      asOf: toIso(ctx.now),
      range: {
        ...scope.range,
        preset: scope.preset,
        label: REPORTS[type].asOfDay ? `On ${formatDay(scope.lastDay)}` : formatRange(scope.range),
      },
      comparison: shownFigures.some(({ earlier }) => earlier)
        ? { from, to, label: formatRange({ from, to }) }
        : null,
      group: scope.group,
      narrowedTo: scope.narrowedTo,
      counted: DEFINITIONS.get(type).counted,
      figures: shownFigures,
      chart: permitted(ctx, chart ? [chart] : [])[0] ?? null,
      tables: summaries,
      rowCount: table.rowCount,
      offset,
      nextOffset: offset + limit < table.rowCount ? offset + limit : null,
      sort,
    };
  });

/**
 * `{name, lines}`. The rows are chosen in the snapshot and read after it, since a slow download must
 * not hold the database.
 */
export const reportCsv = (ctx, type, query) =>
  withReport(ctx, type, query, async (snapshot, { range }, { table: main, tables }) => {
    const table = query.table ? tables.find(({ key }) => key === query.table) : main;
    if (!table) throw invalid({ table: 'This report has no such table' });
    const picked = await table.pick(snapshot, query.table ? {} : { sort: sortOf(table, query) });
    return {
      name: `${[type, table.key, range.from, 'to', range.to].filter(Boolean).join('-')}.csv`,
      lines: csvOf(ctx, table, picked),
    };
  });
