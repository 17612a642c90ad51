import { sql } from 'kysely';
import { isNull } from '#domain/conditions.js';
import { dayOf } from '#domain/days.js';
import { derivedFields } from '#domain/new-records.js';
import { FROM_CUSTOMER, RESOURCES } from '#domain/resources.js';
import { RECORDS } from '#domain/schemas/records.js';
import { quotationStatus } from '#domain/statuses.js';
import { notFound } from '../core/errors.js';
import { runPrepared } from '../core/prepared.js';
import { allOf } from '../core/where.js';

/** How stored rows are read as the API's records. The row is `r`, its customer `c`, its enquiry `e`. */

const FROM_ENQUIRY = { scheduleItems: ['fromCity', 'toCity', 'goodsType'] };

/** Rows that stay for the sake of past figures, and that nobody can read. */
const visible = (resource) => (resource === 'customers' ? [isNull('erasedAt')] : []);

function selection(resource, leftOut) {
  const columns = Object.keys(RECORDS[resource].shape)
    .filter((field) => field !== leftOut)
    .map((field) => {
      if (FROM_CUSTOMER[field]) return `c."${FROM_CUSTOMER[field]}" as "${field}"`;
      return `${FROM_ENQUIRY[resource]?.includes(field) ? 'e' : 'r'}."${field}"`;
    });
  if (resource === 'invoices') columns.push('c."stateCode" as "customerStateCode"');
  // One ready-made fragment: building forty column nodes would cost more than the query.
  return sql.raw(columns.join(', '));
}

const byResource = (make) =>
  Object.fromEntries(Object.keys(RECORDS).map((resource) => [resource, make(resource)]));
const WHOLE = byResource((resource) => selection(resource));
const LISTED = byResource((resource) => selection(resource, 'frozen'));

const sameBusiness = (alias, key) => (join) =>
  join.onRef(`${alias}.businessId`, '=', 'r.businessId').onRef(`${alias}.id`, '=', `r.${key}`);

export function joinCustomer(query, resource) {
  const hasCustomer = 'customerId' in RECORDS[resource].shape;
  return hasCustomer ? query.leftJoin('customers as c', sameBusiness('c', 'customerId')) : query;
}

/** Adds a record's columns to a query that already has its rows as `r`. */
export function selectRecord(query, resource, { whole = false } = {}) {
  const joined = joinCustomer(query, resource).select((whole ? WHOLE : LISTED)[resource]);
  return FROM_ENQUIRY[resource] ? joined.leftJoin('enquiries as e', sameBusiness('e', 'enquiryId')) : joined;
}

/** What is worked out on reading, in place. */
const ON_READING = {
  quotations(rows, ctx) {
    const today = dayOf(ctx.now);
    for (const row of rows) row.status = quotationStatus(row, today);
  },
  invoices(rows, ctx) {
    for (const row of rows) {
      // A draft follows its customer's state until a place is chosen or it is issued.
      if (row.status === 'draft') {
        row.placeOfSupply ??= row.customerStateCode;
        Object.assign(row, derivedFields('invoices', row, ctx.business));
      }
      row.customerStateCode = undefined;
    }
  },
};

export function asRecords(ctx, resource, rows) {
  ON_READING[resource]?.(rows, ctx);
  return rows;
}

/** A query for the rows, as `r`, that meet some conditions. */
export const rowsWhere = (ctx, resource, conditions) =>
  ctx.db
    .selectFrom(`${resource} as r`)
    .where(allOf([['businessId', '=', ctx.business.id], ...visible(resource), ...conditions], 'r.'));

/** What `select(query)` reads of the row with this id, as a list. `name` tells one such `select` from another. */
export const selectById = ({ db, business }, resource, id, name, select) =>
  runPrepared(db, `${name} ${resource}`, { businessId: business.id, id }, (slots) =>
    select(rowsWhere({ db, business: { id: slots.businessId } }, resource, [['id', '=', slots.id]])),
  );

export async function readRecord(ctx, resource, id) {
  const rows = await selectById(ctx, resource, id, 'record', (row) =>
    selectRecord(row, resource, { whole: true }),
  );
  if (!rows.length) throw notFound(RESOURCES[resource].noun);
  return asRecords(ctx, resource, rows)[0];
}

/** Records in no particular order, without `frozen`. */
export async function readRecords(ctx, resource, conditions) {
  return asRecords(
    ctx,
    resource,
    await selectRecord(rowsWhere(ctx, resource, conditions), resource).execute(),
  );
}
