import { toMs } from '#domain/days.js';
import { usualSource } from '#domain/defaults.js';
import { afterContact, afterReopening } from '#domain/enquiry-progress.js';
import { notAfter } from '#domain/new-records.js';
import { isOpen } from '#domain/statuses.js';
import { conflict } from '../core/errors.js';
import { loseEnquiry, moveEnquiry, requireOpen } from './enquiry-moves.js';
import { addHistory } from './history.js';
import { listRecords } from './lists.js';
import { takeNumber } from './numbering.js';
import { requireAssignee } from './staff.js';
import {
  ALREADY_DONE,
  changedFields,
  changeRow,
  createOnce,
  findRow,
  insertRow,
  loadRow,
  newRow,
  ofCustomer,
  updateRow,
} from './storing.js';

const withUsualSource = (tx, body) => ({ ...body, source: usualSource(body.source, tx.business.sources) });

/** When something was done to an enquiry: not after now, and not before it came in, whatever the phone's clock said. */
export const timeOn = (tx, enquiry, at) => Math.max(toMs(notAfter(tx.now, at)), toMs(enquiry.createdAt));

export const createEnquiry = (ctx, body) =>
  createOnce(ctx, 'enquiries', body.id, async (tx) => {
    const customer = await loadRow(tx, 'customers', body.customerId);
    await requireAssignee(tx, body.assigneeId);
    const enquiry = {
      ...newRow(tx, 'enquiries', withUsualSource(tx, body)),
      ...ofCustomer(customer),
      number: await takeNumber(tx, 'enq'),
    };
    await insertRow(tx, 'enquiries', enquiry);
    await addHistory(tx, 'enquiries', enquiry, {
      kind: 'received',
      to: enquiry.source ?? null,
      at: enquiry.createdAt,
    });
  });

/** A late change must not write a deleted person's details back. */
export function requireCustomer(enquiry) {
  if (!enquiry.customerPhone) throw conflict("This enquiry's customer was deleted");
}

export const updateEnquiry = (ctx, id, { at, ...body }) =>
  changeRow(ctx, 'enquiries', id, async (tx, enquiry) => {
    const fields = withUsualSource(tx, body);
    const changed = changedFields(enquiry, fields);
    if (!changed.length) return ALREADY_DONE;
    requireCustomer(enquiry);
    const time = timeOn(tx, enquiry, at);
    if (changed.includes('assigneeId')) {
      // A closed enquiry counts for whoever had it when it closed.
      requireOpen(enquiry, 'reassign it');
      await requireAssignee(tx, fields.assigneeId);
      await addHistory(tx, 'enquiries', enquiry, {
        kind: 'assign',
        from: enquiry.assigneeId,
        to: fields.assigneeId,
        at: time,
      });
    }
    const edited = changed.filter((field) => field !== 'assigneeId');
    if (edited.length)
      await addHistory(tx, 'enquiries', enquiry, { kind: 'edit', note: edited.join(','), at: time });
    await updateRow(tx, 'enquiries', enquiry, fields);
  });

export const setEnquiryStatus = (ctx, id, { status, at, ...reason }) =>
  changeRow(ctx, 'enquiries', id, async (tx, enquiry) => {
    if (status === enquiry.status) return ALREADY_DONE;
    if (status === 'won') throw conflict('An enquiry is won by accepting its quotation');
    if (enquiry.status === 'won')
      throw conflict('This enquiry is already won. Cancel its job to mark it lost');
    const time = timeOn(tx, enquiry, at);
    if (status === 'lost') return loseEnquiry(tx, enquiry, reason, time);
    // A colleague has already reopened it, or moved it further: it never goes back.
    if (isOpen(enquiry)) return ALREADY_DONE;

    requireCustomer(enquiry);
    if (enquiry.mergedIntoId) throw conflict('This enquiry was merged into another. Work on that one');
    const assignee = await findRow(tx, 'members', enquiry.assigneeId);
    const assigneeId = assignee.active ? assignee.id : tx.member.id;
    return moveEnquiry(tx, enquiry, { ...afterReopening(enquiry), assigneeId }, time);
  });

export const logActivity = (ctx, { id, enquiryId, kind, outcome, note, at }) =>
  createOnce(ctx, 'history', id, async (tx) => {
    const enquiry = await loadRow(tx, 'enquiries', enquiryId);
    requireCustomer(enquiry);
    const time = timeOn(tx, enquiry, at);
    await addHistory(tx, 'enquiries', enquiry, {
      id,
      kind,
      to: outcome ?? null,
      note: note ?? null,
      at: time,
    });
    if (kind !== 'note') await updateRow(tx, 'enquiries', enquiry, afterContact(enquiry, time));
  });

export async function listEnquiryHistory(ctx, enquiryId, query) {
  await loadRow(ctx, 'enquiries', enquiryId);
  return listRecords(ctx, 'history', { ...query, enquiryId });
}
