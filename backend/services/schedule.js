import { toIso } from '#domain/days.js';
import { afterSurvey } from '#domain/enquiry-progress.js';
import { locked } from '../core/errors.js';
import { requireCustomer, timeOn } from './enquiries.js';
import { currentNextStep, moveEnquiry, requireOpen } from './enquiry-moves.js';
import { addHistory } from './history.js';
import { requireAssignee } from './staff.js';
import { changeRow, createOnce, deleteRow, insertRow, loadRow, newRow, updateRow } from './storing.js';

const logOn = (tx, item, entry) => addHistory(tx, 'scheduleItems', item, entry);

function requireNotLost(enquiry) {
  if (enquiry.status === 'lost') requireOpen(enquiry, 'schedule something');
}

/** Brings the enquiry up to date with its schedule; `finished` is the item that was just done, if any. */
async function settle(tx, enquiry, finished) {
  if (finished)
    await logOn(tx, finished, {
      kind: 'done',
      from: finished.type,
      note: finished.note ?? null,
      at: finished.doneAt,
    });
  const surveyed = finished?.type === 'survey' && afterSurvey(enquiry, finished.doneAt);
  await moveEnquiry(
    tx,
    enquiry,
    { ...surveyed, ...(await currentNextStep(tx, enquiry.id)) },
    finished ? finished.doneAt : undefined,
  );
}

export const createScheduleItem = (ctx, body) =>
  createOnce(ctx, 'scheduleItems', body.id, async (tx) => {
    const enquiry = await loadRow(tx, 'enquiries', body.enquiryId);
    await requireAssignee(tx, body.assigneeId);
    requireCustomer(enquiry);
    if (!body.done) requireNotLost(enquiry);
    const doneAt = body.done ? toIso(timeOn(tx, enquiry, body.doneAt)) : null;
    const item = { ...newRow(tx, 'scheduleItems', body), customerId: enquiry.customerId, doneAt };
    await insertRow(tx, 'scheduleItems', item);
    if (!item.done) await logOn(tx, item, { kind: 'scheduled', from: item.type, to: item.at });
    await settle(tx, enquiry, item.done && item);
  });

export const updateScheduleItem = (ctx, id, { done, doneAt, ...fields }) =>
  changeRow(ctx, 'scheduleItems', id, async (tx, item) => {
    const enquiry = await loadRow(tx, 'enquiries', item.enquiryId);
    requireCustomer(enquiry);
    if (fields.assigneeId && fields.assigneeId !== item.assigneeId) {
      await requireAssignee(tx, fields.assigneeId);
      await logOn(tx, item, { kind: 'assign', from: item.assigneeId, to: fields.assigneeId });
    }
    if (fields.at && fields.at !== item.at)
      await logOn(tx, item, { kind: 'moved', from: item.at, to: fields.at });

    // Work done offline on an item that was dropped meanwhile was still done.
    const finishing = done === true && (!item.done || item.dropped);
    const reopening = done === false && item.done;
    if (reopening) requireNotLost(enquiry);
    const state = (finishing || reopening) && {
      done,
      dropped: false,
      doneAt: done ? toIso(timeOn(tx, enquiry, doneAt)) : null,
    };
    const saved = await updateRow(tx, 'scheduleItems', item, { ...fields, ...state });
    await settle(tx, enquiry, finishing && saved);
  });

export const deleteScheduleItem = (ctx, id) =>
  changeRow(ctx, 'scheduleItems', id, async (tx, item) => {
    if (item.done) throw locked('An item that is done stays on record');
    await deleteRow(tx, 'scheduleItems', id);
    await settle(tx, await loadRow(tx, 'enquiries', item.enquiryId));
  });
