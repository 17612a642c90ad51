import { isDeepStrictEqual } from 'node:util';
import { derivedFields, newRecord } from '#domain/new-records.js';
import { FROM_CUSTOMER, RESOURCES } from '#domain/resources.js';
import { RECORDS } from '#domain/schemas/records.js';
import { SEARCHABLE, searchText } from '#domain/search.js';
import { encode } from '../core/columns.js';
import { conflict, notFound } from '../core/errors.js';
import { insertPrepared, runPrepared } from '../core/prepared.js';
import { inChunks } from '../core/where.js';
import { unchanged, write } from '../core/write.js';
import { joinCustomer, rowsWhere, selectById } from './reading.js';

/**
 * Loading and saving rows inside a write. A row is what is stored, plus its customer's name and
 * phones, which its search text needs.
 */

const CUSTOMER_FIELDS = Object.keys(FROM_CUSTOMER);
const CUSTOMER_COLUMNS = CUSTOMER_FIELDS.map((field) => `c.${FROM_CUSTOMER[field]} as ${field}`);

/** The customer's fields for a new row, from the customer or from a parent row. */
export const ofCustomer = (customer) => ({
  customerId: customer.id,
  ...Object.fromEntries(CUSTOMER_FIELDS.map((field) => [field, customer[FROM_CUSTOMER[field]]])),
});
export const ofParent = (row) =>
  Object.fromEntries(['customerId', ...CUSTOMER_FIELDS].map((field) => [field, row[field]]));

function selectRows(rows, resource) {
  const query = joinCustomer(rows, resource).selectAll('r');
  return 'customerId' in RECORDS[resource].shape ? query.select(CUSTOMER_COLUMNS) : query;
}

export const loadRows = (tx, resource, conditions) =>
  selectRows(rowsWhere(tx, resource, conditions), resource).execute();

export const findRow = async (tx, resource, id) =>
  (await selectById(tx, resource, id, 'row', (row) => selectRows(row, resource)))[0];

export async function loadRow(tx, resource, id) {
  const row = await findRow(tx, resource, id);
  if (!row) throw notFound(RESOURCES[resource].noun);
  return row;
}

function toStored(tx, fields) {
  const { customerName, customerPhone, customerAltPhone, ...own } = fields;
  return encode({ ...own, revision: tx.business.revision });
}

const withSearch = (resource, row) =>
  SEARCHABLE.includes(resource) ? { ...row, search: searchText(resource, row) } : row;

export async function insertRows(tx, resource, rows) {
  const stored = rows.map((row) =>
    toStored(tx, { businessId: tx.business.id, createdAt: tx.now, ...withSearch(resource, row) }),
  );
  if (stored.length === 1) await insertPrepared(tx.db, resource, stored[0]);
  else for (const chunk of inChunks(stored)) await tx.db.insertInto(resource).values(chunk).execute();
}

export const insertRow = (tx, resource, row) => insertRows(tx, resource, [row]);

/** The names of the fields that differ from the row's. */
export const changedFields = (row, fields) =>
  Object.keys(fields).filter(
    (field) => fields[field] !== undefined && !isDeepStrictEqual(fields[field], row[field]),
  );

/** Saves `changes` with whatever follows from them, and returns the row as it now stands. */
export async function updateRow(tx, resource, row, changes) {
  const given = {
    ...row,
    ...Object.fromEntries(changedFields(row, changes).map((field) => [field, changes[field]])),
  };
  const next = withSearch(resource, { ...given, ...derivedFields(resource, given, tx.business) });
  const changed = changedFields(row, next);
  if (changed.length) {
    const stored = toStored(tx, Object.fromEntries(changed.map((field) => [field, next[field]])));
    const values = Object.assign(stored, { businessId: tx.business.id, id: row.id });
    await runPrepared(tx.db, `update ${resource}`, values, ({ businessId, id, ...fields }) =>
      tx.db
        .updateTable(resource)
        .set(fields)
        .where((eb) => eb.and({ businessId, id })),
    );
  }
  return next;
}

/** Starts an update of many rows, for fields that nothing follows from. */
export const updateRows = (tx, resource, fields) =>
  tx.db.updateTable(resource).set(toStored(tx, fields)).where('businessId', '=', tx.business.id);

/** Tells phones, at their next sync, to let go of a record. */
export const noteRemoval = (tx, resource, id) =>
  tx.db
    .insertInto('removals')
    .values({ businessId: tx.business.id, revision: tx.business.revision, resource, id })
    .execute();

export async function deleteRow(tx, resource, id) {
  await tx.db.deleteFrom(resource).where('businessId', '=', tx.business.id).where('id', '=', id).execute();
  await noteRemoval(tx, resource, id);
  return id;
}

async function rowExists({ db, business }, resource, id) {
  const rows = await runPrepared(db, `exists ${resource}`, { businessId: business.id, id }, (slots) =>
    db
      .selectFrom(resource)
      .select('id')
      .where((eb) => eb.and(slots)),
  );
  return rows.length > 0;
}

/** A write that adds the record `id`, unless an earlier try already has. Resolves to the id. */
export const createOnce = (ctx, resource, id, create) =>
  write(ctx, async (tx) => {
    if (await rowExists(tx, resource, id)) return unchanged(id);
    await create(tx);
    return id;
  });

/** A write on one existing row. Resolves to the id. */
export const changeRow = (ctx, resource, id, change) =>
  write(ctx, async (tx) =>
    (await change(tx, await loadRow(tx, resource, id))) === ALREADY_DONE ? unchanged(id) : id,
  );

/** What a `changeRow` callback returns when the row is already as asked. */
export const ALREADY_DONE = Symbol('already done');

export const newRow = (tx, resource, body) =>
  newRecord(resource, body, { business: tx.business, memberId: tx.member.id, now: tx.now });

export function checkVersion(resource, row, version) {
  if (version !== undefined && version !== row.version) {
    throw conflict(`This ${RESOURCES[resource].noun} was changed on another phone`, 'stale');
  }
}

/** Every edit raises the version by one, so a phone can queue several edits in a row. */
export function updateVersioned(tx, resource, row, { version, ...changes }) {
  checkVersion(resource, row, version);
  return updateRow(tx, resource, row, { ...changes, version: row.version + 1 });
}
