import { mergedFields } from '#domain/enquiry-merge.js';
import { conflict, invalid } from '../core/errors.js';
import { unchanged, write } from '../core/write.js';
import { currentNextStep, currentQuote, loseEnquiry, moveEnquiry, requireOpen } from './enquiry-moves.js';
import { addHistory } from './history.js';
import { loadRow, loadRows, ofParent, updateRow, updateRows } from './storing.js';

/** One enquiry has one quotation on offer, so the later of two replaces the earlier. */
async function moveQuotations(tx, other, kept) {
  const quotations = await loadRows(tx, 'quotations', [['enquiryId', 'in', [other.id, kept.id]]]);
  const [, ...outdated] = quotations
    .filter(({ status }) => status === 'sent')
    .sort((a, b) => b.issuedAt.localeCompare(a.issuedAt));
  for (const quotation of quotations) {
    await updateRow(tx, 'quotations', quotation, {
      enquiryId: kept.id,
      ...(quotation.status === 'draft' && ofParent(kept)),
      ...(outdated.includes(quotation) && { status: 'replaced' }),
    });
  }
}

/** Keeps the earlier enquiry, whose source gets the credit. Resolves to its id. */
export const mergeEnquiries = (ctx, id, { otherId }) =>
  write(ctx, async (tx) => {
    const pair = [await loadRow(tx, 'enquiries', id), await loadRow(tx, 'enquiries', otherId)];
    if (id === otherId) throw invalid({ otherId: 'Choose a different enquiry to merge with' });
    const [kept, other] = pair.sort(
      (a, b) => a.createdAt.localeCompare(b.createdAt) || a.number.localeCompare(b.number),
    );
    if (other.mergedIntoId === kept.id) return unchanged(kept.id);
    if (pair.some((enquiry) => enquiry.mergedIntoId))
      throw conflict('One of these was already merged into another enquiry');
    for (const enquiry of pair) requireOpen(enquiry, 'merge it');

    await moveQuotations(tx, other, kept);
    await updateRows(tx, 'history', { enquiryId: kept.id }).where('enquiryId', '=', other.id).execute();
    await updateRows(tx, 'scheduleItems', { enquiryId: kept.id, customerId: kept.customerId })
      .where('enquiryId', '=', other.id)
      .execute();
    await addHistory(tx, 'enquiries', kept, { kind: 'merged', from: other.number, to: other.source });
    await moveEnquiry(tx, kept, {
      ...mergedFields(kept, other),
      ...(await currentNextStep(tx, kept.id)),
      ...(await currentQuote(tx, kept.id)),
    });
    // Its survey and quotation now count for the kept one.
    const emptied = {
      mergedIntoId: kept.id,
      surveyedAt: null,
      quotedAt: null,
      quotedTotal: null,
      quoteValidUntil: null,
    };
    await loseEnquiry(tx, await updateRow(tx, 'enquiries', other, emptied), { lostReason: 'duplicate' });
    return kept.id;
  });
