import { randomUUID } from 'node:crypto';
import { nameKey } from '#domain/import/rows.js';
import { rowsOf } from '../core/where.js';
import { unchanged, write } from '../core/write.js';
import { refreshSearch } from './customers.js';
import { historyEntry } from './history.js';
import { takeNumbers } from './numbering.js';
import { changedFields, insertRows, loadRows, newRow, ofCustomer, updateRow } from './storing.js';

/** Those of the rows that no earlier import brought in. */
export async function notYetImported(ctx, rows) {
  const found = await rowsOf(ctx, 'enquiries')
    .select('importKey')
    .where(
      'importKey',
      'in',
      rows.map((row) => row.importKey),
    )
    .execute();
  const taken = new Set(found.map((row) => row.importKey));
  return rows.filter((row) => !taken.has(row.importKey));
}

/** Each row's customer: one with its phone and the same name or none, or else a new one. */
async function customersFor(tx, rows) {
  const stored = await loadRows(tx, 'customers', [['phone', 'in', rows.map((row) => row.customer.phone)]]);
  const byPhone = new Map(rows.map((row) => [row.customer.phone, []]));
  const copies = stored.map((customer) => ({ ...customer }));
  for (const customer of copies) byPhone.get(customer.phone).push(customer);

  const added = [];
  const customers = rows.map(({ customer: given }) => {
    const family = byPhone.get(given.phone);
    const known =
      family.find((customer) => nameKey(customer.name) === nameKey(given.name)) ??
      family.find((customer) => !customer.name || !given.name);
    if (known) {
      for (const [field, value] of Object.entries(given)) if (value) known[field] ??= value;
      return known;
    }
    const customer = newRow(tx, 'customers', { id: randomUUID(), ...given });
    family.push(customer);
    added.push(customer);
    return customer;
  });

  await insertRows(tx, 'customers', added);
  for (const [index, before] of stored.entries()) {
    const { search } = await updateRow(tx, 'customers', before, copies[index]);
    if (changedFields(before, { search }).length) await refreshSearch(tx, before.id);
  }
  return customers;
}

/** Adds a batch in one write, and resolves to the rows that were new. */
export const importBatch = (ctx, rows) =>
  // A request's key covers one write; here each row's own key makes a repeat harmless.
  write({ ...ctx, idempotency: null }, async (tx) => {
    const fresh = await notYetImported(tx, rows);
    if (!fresh.length) return unchanged(fresh);
    const customers = await customersFor(tx, fresh);
    const numbers = await takeNumbers(tx, 'enq', fresh.length);
    const enquiries = fresh.map(({ enquiry, importKey }, index) => ({
      ...newRow(tx, 'enquiries', { id: randomUUID(), ...enquiry }),
      ...ofCustomer(customers[index]),
      number: numbers[index],
      importKey,
    }));
    await insertRows(tx, 'enquiries', enquiries);
    const received = (enquiry) =>
      historyEntry(tx, 'enquiries', enquiry, { kind: 'received', to: enquiry.source, at: enquiry.createdAt });
    await insertRows(tx, 'history', enquiries.map(received));
    return fresh;
  });
