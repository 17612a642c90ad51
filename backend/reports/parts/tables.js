import { sql } from 'kysely';
import quickselect from 'quickselect';
import { inChunks } from '../../core/where.js';
import { joinCustomer, rowsWhere } from '../../services/reading.js';
import { DAY_COLUMNS, record, rowsOfList } from './lists.js';

/**
 * A table is `{title, columns, totals, counts, rowCount, sort, pick, fill}`. `pick(ctx, page)` chooses
 * rows in order and as cheaply as it can; `fill(ctx, picked)` reads the rest of them. The screen fills
 * one page, and a CSV one batch after another. `totals` go by column, and `counts` are further totals
 * that hold no money. A tap on a row goes to its `opens`, or to the table's `opens(row)`.
 */

export const column = (key, label, kind, more) => ({
  key,
  label,
  kind,
  brief: false,
  sortable: true,
  ...more,
});

export const descending = (key) => ({ key, direction: 'desc' });

const folded = (value) => (typeof value === 'string' ? value.toLowerCase() : value);

/** The first `count` rows in order, found without sorting the rest. */
function firstInOrder(rows, { key, direction }, count) {
  const sign = direction === 'asc' ? 1 : -1;
  const values = rows.map((row) => folded(row[key]));
  function compare(first, second) {
    const a = values[first];
    const b = values[second];
    if (a === b) return first === second ? 0 : rows[first].id < rows[second].id ? -1 : 1;
    if (a === null || b === null) return a === null ? 1 : -1;
    return a < b ? -sign : sign;
  }
  const places = rows.map((_, place) => place);
  if (count < rows.length) quickselect(places, count, 0, rows.length - 1, compare);
  return places
    .slice(0, count)
    .sort(compare)
    .map((place) => rows[place]);
}

export async function filledInChunks(ctx, fill, picked) {
  const rows = [];
  for (const chunk of inChunks(picked)) rows.push(...(await fill(ctx, chunk)));
  return rows;
}

/** A table of rows that are at hand. Without a `sort`, their order is fixed. */
export const rowsTable = ({ rows, columns, sort = null, fill = (_ctx, picked) => picked, ...table }) => ({
  ...table,
  columns: sort ? columns : columns.map((fixed) => ({ ...fixed, sortable: false })),
  rowCount: rows.length,
  sort,
  fill,
  async pick(ctx, { sort: wanted, offset = 0, limit = Infinity }) {
    const lacksKey = wanted && rows.length > 0 && !(wanted.key in rows[0]);
    const all = lacksKey ? await filledInChunks(ctx, fill, rows) : rows;
    return (wanted ? firstInOrder(all, wanted, offset + limit) : all).slice(offset, offset + limit);
  },
});

/** A `fill` that adds to each row what `select` reads of its record `r` and that record's customer `c`. */
export const fillingFrom = (resource, select) => async (ctx, picked) => {
  const ids = picked.map(({ id }) => id);
  const found = await joinCustomer(rowsWhere(ctx, resource, [['id', 'in', ids]]), resource)
    .select(['r.id', ...select])
    .execute();
  const byId = new Map(found.map((row) => [row.id, row]));
  return picked.map((row) => Object.assign(byId.get(row.id) ?? {}, row));
};

const CUSTOMER_NAME = sql`coalesce(c."name", c."phone", 'Deleted customer')`;
export const customerName = CUSTOMER_NAME.as('customer');
/** The same, where the row is the customer. */
export const ownName = sql`coalesce(r."name", r."phone")`.as('customer');
export const customerColumn = (more) =>
  column('customer', 'Customer', 'text', { from: CUSTOMER_NAME, joined: true, brief: true, ...more });

export const routeColumn = column('route', 'Route', 'text', {
  brief: true,
  from: sql`case when coalesce(r."fromCity", r."toCity") is not null
    then coalesce(r."fromCity", '?') || ' → ' || coalesce(r."toCity", '?') end`,
});

export const labelColumn = (key, label, labels, more) =>
  column(key, label, 'text', { show: (value) => labels[value].label ?? labels[value], ...more });

/** The order in which documents were numbered. As text, 10000 would sort before 9999. */
const issueOrder = (resource) =>
  ({ jobs: ['r.createdAt', 'r.id'], receipts: ['r.createdAt', 'r.number'] })[resource] ?? [
    'r.issuedAt',
    'r.number',
  ];

/**
 * A row for each record of a tallied list, newest first. A column reads the stored column of its key, or
 * the expression `from`; `show` turns that into the cell. The column `date` is the list's own day.
 */
export function recordTable({ list, values }, { columns, ...table }) {
  const { resource } = list;
  const sourceOf = ({ key, from }) => from ?? sql.ref(`r.${key === 'date' ? DAY_COLUMNS[resource] : key}`);
  const shown = columns.filter(({ show }) => show);
  const read = fillingFrom(
    resource,
    columns.map((each) => sourceOf(each).as(each.key)),
  );

  function sorted(query, { key, direction }) {
    const by = columns.find((candidate) => candidate.key === key);
    const source = by.kind === 'text' ? sql`lower(${sourceOf(by)})` : sourceOf(by);
    // A listed record always has its day, and a plain order lets the index give the first page.
    const order = key === 'date' ? direction : (item) => item[direction]().nullsLast();
    const joined = by.joined ? joinCustomer(query, resource) : query;
    const first = key === 'number' ? joined : joined.orderBy(source, order);
    return issueOrder(resource).reduce((ordered, tie) => ordered.orderBy(tie, direction), first);
  }

  return {
    columns,
    totals: values,
    counts: { count: values.count },
    rowCount: values.count,
    sort: descending('date'),
    pick: (ctx, { sort, offset, limit }) =>
      sorted(rowsOfList(ctx, list).select('r.id'), sort)
        .$if(limit !== undefined, (query) => query.limit(sql.lit(limit)).offset(offset))
        .execute(),
    async fill(ctx, picked) {
      const rows = await read(ctx, picked);
      for (const { key, show } of shown) for (const row of rows) row[key] = show(row[key]);
      return rows;
    },
    opens: ({ id }) => record(resource, id),
    ...table,
  };
}
