import { SEARCHABLE } from '#domain/search.js';
import { changedFields, changeRow, createOnce, insertRow, loadRows, newRow, updateRow } from './storing.js';

export const createCustomer = (ctx, body) =>
  createOnce(ctx, 'customers', body.id, (tx) => insertRow(tx, 'customers', newRow(tx, 'customers', body)));

/** A customer's records are found by their name and phone, so each gets its search text anew. */
export async function refreshSearch(tx, customerId) {
  for (const resource of SEARCHABLE.filter((name) => name !== 'customers')) {
    for (const row of await loadRows(tx, resource, [['customerId', '=', customerId]]))
      await updateRow(tx, resource, row, {});
  }
}

export const updateCustomer = (ctx, id, fields) =>
  changeRow(ctx, 'customers', id, async (tx, customer) => {
    const { search } = await updateRow(tx, 'customers', customer, fields);
    if (changedFields(customer, { search }).length) await refreshSearch(tx, id);
  });
