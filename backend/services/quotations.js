import { randomUUID } from 'node:crypto';
import { dayOf, formatDay, toIso } from '#domain/days.js';
import { afterQuotation } from '#domain/enquiry-progress.js';
import { frozenQuotation } from '#domain/frozen.js';
import { moveFields } from '#domain/schemas/fields.js';
import { quotationStatus } from '#domain/statuses.js';
import { totalsProblem } from '#domain/totals.js';
import { conflict, refuseIf } from '../core/errors.js';
import { allOf } from '../core/where.js';
import { unchanged, write } from '../core/write.js';
import { draftDeleter, draftIssuer, draftUpdater, requireLines } from './drafts.js';
import { requireCustomer } from './enquiries.js';
import { currentQuote, moveEnquiry, requireOpen, winEnquiry } from './enquiry-moves.js';
import { addHistory } from './history.js';
import { bookJob } from './jobs.js';
import {
  ALREADY_DONE,
  changeRow,
  createOnce,
  insertRow,
  loadRow,
  loadRows,
  newRow,
  ofParent,
  updateRow,
  updateRows,
} from './storing.js';

export const createQuotation = (ctx, body) =>
  createOnce(ctx, 'quotations', body.id, async (tx) => {
    const enquiry = await loadRow(tx, 'enquiries', body.enquiryId);
    requireCustomer(enquiry);
    const quotation = { ...newRow(tx, 'quotations', body), ...ofParent(enquiry) };
    refuseIf(totalsProblem(quotation));
    await insertRow(tx, 'quotations', quotation);
  });

export const updateQuotation = draftUpdater('quotations', (draft) => {
  requireCustomer(draft);
  refuseIf(totalsProblem(draft));
});

export const deleteQuotation = draftDeleter('quotations');

export const issueQuotation = draftIssuer({
  resource: 'quotations',
  series: 'qt',
  async prepare(tx, draft) {
    const enquiry = await loadRow(tx, 'enquiries', draft.enquiryId);
    requireOpen(enquiry, 'send a quotation');
    requireLines(draft);
    await updateRows(tx, 'quotations', { status: 'replaced' })
      .where(
        allOf([
          ['enquiryId', '=', enquiry.id],
          ['status', '=', 'sent'],
        ]),
      )
      .execute();
    const customer = await loadRow(tx, 'customers', enquiry.customerId);
    return { status: 'sent', frozen: frozenQuotation({ business: tx.business, customer, enquiry }) };
  },
  async after(tx, { enquiryId, total, validUntil }) {
    const enquiry = await loadRow(tx, 'enquiries', enquiryId);
    await moveEnquiry(tx, enquiry, {
      ...afterQuotation(enquiry, tx.now),
      quotedTotal: total,
      quoteValidUntil: validUntil,
    });
  },
});

const NOT_ON_OFFER = {
  draft: 'Share this quotation first',
  accepted: 'This quotation is already accepted',
  rejected: 'This quotation was rejected. Revise it to offer it again',
  replaced: 'A newer quotation has replaced this one',
};

async function decide(tx, quotation, status) {
  if (quotation.status !== 'sent') throw conflict(NOT_ON_OFFER[quotation.status]);
  await updateRow(tx, 'quotations', quotation, { status, decidedAt: toIso(tx.now) });
  await addHistory(tx, 'quotations', quotation, { kind: status, to: quotation.number });
}

/** Resolves to the job's id; accepting again gives the same job. */
export const acceptQuotation = (ctx, id, details) =>
  write(ctx, async (tx) => {
    const quotation = await loadRow(tx, 'quotations', id);
    if (quotation.status === 'accepted')
      return unchanged((await loadRows(tx, 'jobs', [['quotationId', '=', id]]))[0].id);
    if (quotationStatus(quotation, dayOf(tx.now)) === 'expired') {
      throw conflict(
        `This quotation expired after ${formatDay(quotation.validUntil)}. Revise it to offer it again`,
      );
    }
    await decide(tx, quotation, 'accepted');
    const enquiry = await loadRow(tx, 'enquiries', quotation.enquiryId);
    requireOpen(enquiry, 'accept its quotation');
    const job = {
      ...Object.fromEntries(Object.keys(moveFields).map((field) => [field, enquiry[field]])),
      pickupDate: enquiry.moveDate,
      floorInfo: enquiry.accessNotes,
      ...details,
      ...ofParent(enquiry),
      id: randomUUID(),
      enquiryId: enquiry.id,
      quotationId: id,
      agreedAmount: quotation.total,
    };
    await winEnquiry(tx, enquiry, {
      quotedTotal: quotation.total,
      wonPrice: quotation.taxable,
      quoteValidUntil: null,
    });
    await bookJob(tx, job);
    return job.id;
  });

export const rejectQuotation = (ctx, id) =>
  changeRow(ctx, 'quotations', id, async (tx, quotation) => {
    if (quotation.status === 'rejected') return ALREADY_DONE;
    await decide(tx, quotation, 'rejected');
    const enquiry = await loadRow(tx, 'enquiries', quotation.enquiryId);
    await updateRow(tx, 'enquiries', enquiry, await currentQuote(tx, enquiry.id));
  });
