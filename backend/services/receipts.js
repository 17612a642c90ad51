import { dayOf, toIso } from '#domain/days.js';
import { frozenReceipt } from '#domain/frozen.js';
import { receiptProblem } from '#domain/schemas/billing.js';
import { BILLED_STATUSES } from '#domain/statuses.js';
import { paymentStatus } from '#domain/totals.js';
import { conflict, locked, refuseIf } from '../core/errors.js';
import { unchanged, write } from '../core/write.js';
import { addHistory } from './history.js';
import { takeNumber } from './numbering.js';
import { ALREADY_DONE, changeRow, findRow, insertRow, loadRow, ofParent, updateRow } from './storing.js';

function addPayment(tx, invoice, amount) {
  const paid = invoice.paid + amount;
  return updateRow(tx, 'invoices', invoice, { paid, status: paymentStatus({ total: invoice.total, paid }) });
}

export const issueReceipt = (ctx, body) =>
  write(ctx, async (tx) => {
    const earlier = await findRow(tx, 'receipts', body.id);
    if (earlier) {
      // Answering with another amount's receipt would let money go unrecorded.
      if (earlier.invoiceId === body.invoiceId && earlier.amount === body.amount) return unchanged(body.id);
      throw conflict(`${earlier.number} was already issued with different details`);
    }
    const unpaid = await loadRow(tx, 'invoices', body.invoiceId);
    if (!BILLED_STATUSES.includes(unpaid.status))
      throw locked(unpaid.status === 'void' ? 'This invoice is void' : 'Issue the invoice first');
    const today = dayOf(tx.now);
    const date = body.date ?? today;
    refuseIf(receiptProblem({ ...body, date }, unpaid, today));

    const invoice = await addPayment(tx, unpaid, body.amount);
    const customer = await loadRow(tx, 'customers', invoice.customerId);
    const receipt = {
      ...body,
      ...ofParent(invoice),
      date,
      jobId: invoice.jobId,
      invoiceNumber: invoice.number,
      invoiceDay: invoice.issuedDay,
      invoiceDueDate: invoice.dueDate,
      number: await takeNumber(tx, 'rc'),
      status: 'issued',
      createdBy: tx.member.id,
      frozen: frozenReceipt({ business: tx.business, customer, invoice }),
    };
    await insertRow(tx, 'receipts', receipt);
    await addHistory(tx, 'receipts', receipt, { kind: 'issued', to: receipt.number });
    return body.id;
  });

export const cancelReceipt = (ctx, id, { reason }) =>
  changeRow(ctx, 'receipts', id, async (tx, receipt) => {
    if (receipt.status === 'cancelled') return ALREADY_DONE;
    await updateRow(tx, 'receipts', receipt, {
      status: 'cancelled',
      cancelReason: reason,
      cancelledAt: toIso(tx.now),
    });
    await addPayment(tx, await loadRow(tx, 'invoices', receipt.invoiceId), -receipt.amount);
    await addHistory(tx, 'receipts', receipt, { kind: 'cancelled', to: receipt.number, note: reason });
  });
