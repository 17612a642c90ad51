import { sql } from 'kysely';
import { toMs } from '#domain/days.js';
import { listConditions, RESOURCES } from '#domain/resources.js';
import { invalid } from '../core/errors.js';
import { isOwner } from '../core/guard.js';
import { asRecords, rowsWhere, selectRecord } from './reading.js';

/** A cursor is the last row's place in the order: some whole numbers, then its id. */
const toCursor = (place) => place.join('_');

export function fromCursor(cursor, numbers) {
  if (!new RegExp(`^(\\d{1,15}_){${numbers}}[0-9a-f-]{36}$`).test(cursor)) {
    throw invalid({ cursor: 'This cursor is not from this list' });
  }
  return cursor.split('_').map((part, index) => (index < numbers ? Number(part) : part));
}

/**
 * Joins records onto `page`, a query for their ids. Choosing the page first keeps filtering and
 * sorting inside an index, so that only the rows shown are read.
 */
export const recordsOfPage = (ctx, resource, page) =>
  selectRecord(
    ctx.db
      .selectFrom(page.as('page'))
      .leftJoin(`${resource} as r`, (join) =>
        join.on('r.businessId', '=', ctx.business.id).onRef('r.id', '=', 'page.id'),
      ),
    resource,
  );

/** A query for the rows that meet the conditions and follow a cursor, if there is one. */
function rowsAfter(ctx, resource, conditions, cursor) {
  const { field, direction } = RESOURCES[resource].order;
  return rowsWhere(ctx, resource, conditions).$if(Boolean(cursor), (rows) =>
    rows.where((eb) =>
      eb(
        eb.refTuple(`r.${field}`, 'r.id'),
        direction === 'asc' ? '>' : '<',
        eb.tuple(...fromCursor(cursor, 1)),
      ),
    ),
  );
}

/** The first `limit` records that meet the conditions, in the resource's order. */
export async function firstRecords(ctx, resource, conditions, { limit, cursor }) {
  const { field, direction } = RESOURCES[resource].order;
  const ordered = (query) => query.orderBy(`r.${field}`, direction).orderBy('r.id', direction);
  const page = ordered(rowsAfter(ctx, resource, conditions, cursor).select('r.id')).limit(sql.lit(limit));
  return asRecords(ctx, resource, await ordered(recordsOfPage(ctx, resource, page)).execute());
}

/** A list's answer from up to `limit + 1` records; the extra one only says that there are more. */
export async function pageOf(records, { limit, cursor }, { placeOf, count }) {
  const items = records.slice(0, limit);
  const more = records.length > limit;
  const page = { items, nextCursor: more ? toCursor(placeOf(items.at(-1))) : null };
  if (!cursor) page.total = more ? await count(page.nextCursor) : items.length;
  return page;
}

export const countRows = async (query) =>
  (await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst()).count;

export async function listRecords(ctx, resource, query) {
  const { order, sums } = RESOURCES[resource];
  const conditions = listConditions(resource, query, ctx.now);
  const records = await firstRecords(ctx, resource, conditions, { ...query, limit: query.limit + 1 });
  const page = await pageOf(records, query, {
    placeOf: (record) => [toMs(record[order.field]), record.id],
    // A search has already read every row up to the cursor, which may be most of them.
    count: async (cursor) =>
      query.q
        ? query.limit + (await countRows(rowsAfter(ctx, resource, conditions, cursor)))
        : countRows(rowsWhere(ctx, resource, conditions)),
  });
  if (sums && query.sums === 'true' && !query.cursor && isOwner(ctx)) {
    page.sums = await rowsWhere(ctx, resource, conditions)
      .select(sums.map((field) => sql`coalesce(sum(${sql.ref(field)}), 0)`.as(field)))
      .executeTakeFirst();
  }
  return page;
}
