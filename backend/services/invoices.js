import { dayOf, toIso } from '#domain/days.js';
import { frozenInvoice } from '#domain/frozen.js';
import { invoiceIssueProblem } from '#domain/schemas/billing.js';
import { paymentStatus, totalsProblem } from '#domain/totals.js';
import { conflict, refuseIf } from '../core/errors.js';
import { draftDeleter, draftIssuer, draftUpdater, requireLines } from './drafts.js';
import { addHistory } from './history.js';
import { creatorOnJob } from './job-papers.js';
import { ALREADY_DONE, changeRow, loadRow, loadRows, updateRow } from './storing.js';

const checkTotals = (invoice) => refuseIf(totalsProblem(invoice));

export const createInvoice = creatorOnJob('invoices', (_tx, invoice) => checkTotals(invoice));
export const updateInvoice = draftUpdater('invoices', checkTotals);
export const deleteInvoice = draftDeleter('invoices');

/** Counts an invoice into (+1) or out of (−1) what its job has been billed. */
async function countOnJob(tx, invoice, sign) {
  const job = await loadRow(tx, 'jobs', invoice.jobId);
  await updateRow(tx, 'jobs', job, {
    invoiceCount: job.invoiceCount + sign,
    billed: job.billed + sign * invoice.total,
  });
}

export const issueInvoice = draftIssuer({
  resource: 'invoices',
  series: 'inv',
  async prepare(tx, draft) {
    requireLines(draft);
    const customer = await loadRow(tx, 'customers', draft.customerId);
    const placeOfSupply = draft.placeOfSupply ?? customer.stateCode;
    refuseIf(invoiceIssueProblem({ customerName: customer.name, placeOfSupply }));
    const job = await loadRow(tx, 'jobs', draft.jobId);
    const bilties = await loadRows(tx, 'bilties', [['jobId', '=', job.id]]);
    return {
      status: paymentStatus(draft),
      placeOfSupply,
      customerGstin: customer.gstin,
      dueDate: draft.dueDate ?? dayOf(tx.now),
      frozen: frozenInvoice({ business: tx.business, customer, job, bilties }),
    };
  },
  after: (tx, invoice) => countOnJob(tx, invoice, 1),
});

export const voidInvoice = (ctx, id, { reason }) =>
  changeRow(ctx, 'invoices', id, async (tx, invoice) => {
    if (invoice.status === 'void') return ALREADY_DONE;
    if (invoice.status === 'draft') throw conflict('A draft has no number to void. Delete it instead');
    if (invoice.paid > 0) throw conflict('An invoice that has receipts cannot be voided');
    await updateRow(tx, 'invoices', invoice, { status: 'void', voidReason: reason, voidedAt: toIso(tx.now) });
    await addHistory(tx, 'invoices', invoice, { kind: 'voided', to: invoice.number, note: reason });
    await countOnJob(tx, invoice, -1);
  });
