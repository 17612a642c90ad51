import { draftIssue, invoice, receiptIssue, withReason } from '#domain/schemas/billing.js';
import {
  createInvoice,
  deleteInvoice,
  issueInvoice,
  updateInvoice,
  voidInvoice,
} from '../services/invoices.js';
import { cancelReceipt, issueReceipt } from '../services/receipts.js';
import { resourceRoutes } from './support/resource-routes.js';

export default async function billingRoutes(app) {
  resourceRoutes(app, 'invoices')
    .create(invoice.create, createInvoice)
    .patch(invoice.patch, updateInvoice)
    .remove(deleteInvoice)
    .issue('invoice', draftIssue, issueInvoice)
    .action('void', 'Void an issued invoice that has no receipts', withReason, voidInvoice);

  resourceRoutes(app, 'receipts')
    .issue('receipt', receiptIssue, issueReceipt)
    .action('cancel', 'Cancel a receipt, which keeps its number', withReason, cancelReceipt, {
      access: 'owner',
    });
}
