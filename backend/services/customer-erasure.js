import { anyOf } from '#domain/conditions.js';
import { frozenParties } from '#domain/frozen.js';
import { isOpen } from '#domain/statuses.js';
import { conflict } from '../core/errors.js';
import { allOf } from '../core/where.js';
import { refreshSearch } from './customers.js';
import { loseEnquiry } from './enquiry-moves.js';
import { changeRow, loadRows, noteRemoval, updateRow, updateRows } from './storing.js';

const blank = (names) => Object.fromEntries(names.split(' ').map((name) => [name, null]));
const ADDRESSES = blank('pickupAddress dropAddress pickupFloor dropFloor');

/** Wipes a person's details from every row. The rows stay, so figures and number series do not change. */
export async function eraseCustomer(tx, customer) {
  const theirs = [['customerId', '=', customer.id]];
  const details = blank('name phone altPhone email address stateCode gstin notes');
  await updateRow(tx, 'customers', customer, { ...details, erasedAt: tx.now });

  for (const found of await loadRows(tx, 'enquiries', theirs)) {
    const enquiry = isOpen(found) ? await loseEnquiry(tx, found, { lostReason: 'other' }) : found;
    await updateRow(tx, 'enquiries', enquiry, {
      ...ADDRESSES,
      ...blank('note accessNotes lostNote importKey'),
    });
    // A merge moves history to the kept enquiry; `recordId` still says whose it was.
    const entries = [
      ['enquiryId', 'in', [enquiry.id, enquiry.mergedIntoId ?? enquiry.id]],
      anyOf([['enquiryId', '=', enquiry.id]], [['recordId', '=', enquiry.id]]),
      ['kind', '!=', 'edit'],
    ];
    await updateRows(tx, 'history', { note: null }).where(allOf(entries)).execute();
  }
  await updateRows(tx, 'scheduleItems', { note: null }).where(allOf(theirs)).execute();
  for (const { frozen, ...quotation } of await loadRows(tx, 'quotations', theirs)) {
    const nameless = frozen && {
      ...frozen,
      customer: frozenParties(null, null).customer,
      move: { ...frozen.move, ...blank('pickupAddress dropAddress') },
    };
    await updateRow(tx, 'quotations', quotation, { notes: null, frozen: nameless });
  }
  await refreshSearch(tx, customer.id);
  await noteRemoval(tx, 'customers', customer.id);
  tx.erased.push({ resource: 'customers', id: customer.id });
}

export const deleteCustomer = (ctx, id) =>
  changeRow(ctx, 'customers', id, async (tx, customer) => {
    const jobs = await loadRows(tx, 'jobs', [['customerId', '=', id]]);
    if (jobs.length) throw conflict('A customer who has jobs cannot be deleted');
    await eraseCustomer(tx, customer);
  });
