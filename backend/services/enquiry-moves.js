import { afterLoss, afterWin, nextStep } from '#domain/enquiry-progress.js';
import { isOpen } from '#domain/statuses.js';
import { conflict } from '../core/errors.js';
import { allOf, rowsOf } from '../core/where.js';
import { addHistory } from './history.js';
import { updateRow, updateRows } from './storing.js';

/** The steps that several use cases take with an enquiry. Each returns it as it then stands. */

export function requireOpen(enquiry, action) {
  if (isOpen(enquiry)) return;
  throw conflict(
    enquiry.status === 'won' ? 'This enquiry is already won' : `This enquiry is lost. Reopen it to ${action}`,
  );
}

/** Saves changes, and writes the history entry if the status is among them. */
export async function moveEnquiry(tx, enquiry, changes, at) {
  const moved = await updateRow(tx, 'enquiries', enquiry, changes);
  if (moved.status !== enquiry.status) {
    await addHistory(tx, 'enquiries', enquiry, {
      kind: 'status',
      from: enquiry.status,
      to: moved.status,
      note: moved.lostNote,
      at,
    });
  }
  return moved;
}

const openItemsOf = (enquiryId) =>
  allOf([
    ['enquiryId', '=', enquiryId],
    ['done', '=', false],
  ]);

/** `nextAt` and `nextType`, from the schedule as it now is. */
export async function currentNextStep(tx, enquiryId) {
  // `done` is tested by the domain, not here: in SQL it would draw the planner to the wrong index.
  return nextStep(
    await rowsOf(tx, 'scheduleItems')
      .select(['at', 'type', 'done'])
      .where('enquiryId', '=', enquiryId)
      .execute(),
  );
}

/** `quotedTotal` and `quoteValidUntil`, from the latest quotation that was sent. */
export async function currentQuote(tx, enquiryId) {
  const sent = await rowsOf(tx, 'quotations')
    .select(['status', 'total', 'validUntil', 'issuedAt'])
    .where(
      allOf([
        ['enquiryId', '=', enquiryId],
        ['status', 'not in', ['draft', 'replaced']],
      ]),
    )
    .execute();
  const latest =
    sent.find(({ status }) => status === 'sent') ??
    sent.sort((a, b) => b.issuedAt.localeCompare(a.issuedAt))[0];
  return {
    quotedTotal: latest?.total ?? null,
    quoteValidUntil: latest?.status === 'sent' ? latest.validUntil : null,
  };
}

async function closeEnquiry(tx, enquiry, changes, types) {
  await updateRows(tx, 'scheduleItems', { done: true, dropped: true, doneAt: changes.closedAt })
    .where(openItemsOf(enquiry.id))
    .where('type', 'in', types)
    .execute();
  return moveEnquiry(
    tx,
    enquiry,
    { ...changes, ...(await currentNextStep(tx, enquiry.id)) },
    changes.closedAt,
  );
}

export const loseEnquiry = (tx, enquiry, reason, at = tx.now) =>
  closeEnquiry(tx, enquiry, afterLoss(reason, at), ['survey', 'followup']);

/** Chasing stops with a win, but a survey that is still planned has its use before the move. */
export const winEnquiry = (tx, enquiry, quote) =>
  closeEnquiry(tx, enquiry, { ...afterWin(tx.now), ...quote }, ['followup']);
