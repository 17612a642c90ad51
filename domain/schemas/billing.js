import { z } from 'zod';
import { PAYMENT_MODES } from '../statuses.js';
import { OVER_BALANCE } from '../totals.js';
import * as f from './fields.js';

const priced = {
  items: f.lineItems.optional(),
  discount: f.paise.optional(),
  taxPct: f.taxPct.optional(),
  reverseCharge: f.flag.optional(),
  notes: f.text(1000),
};

export const quotation = f.bodies(
  { ...priced, validUntil: f.day.optional() },
  { fixed: { enquiryId: f.id }, versioned: true },
);

export const invoice = f.bodies(
  { ...priced, sac: f.sac.optional(), dueDate: f.optional(f.day), placeOfSupply: f.optional(f.stateCode) },
  { fixed: { jobId: f.id }, versioned: true },
);

export const draftIssue = z.object({ id: f.id, version: f.version });

export const receiptIssue = z.object({
  id: f.id,
  invoiceId: f.id,
  amount: f.paise.min(1, 'Enter an amount above zero'),
  mode: f.choice(PAYMENT_MODES, 'Choose how it was paid'),
  reference: f.text(80),
  date: f.day.optional(),
});

export const withReason = z.object({ reason: f.requiredText(f.LIMITS.address, 'Give the reason') });

const NAME_MESSAGE = "Enter the customer's name to issue this invoice";

export const invoicedName = z.object({ name: f.requiredText(f.LIMITS.name, NAME_MESSAGE) });

/** What an invoice lacks before it can be issued, as `{field: message}`, or null. */
export function invoiceIssueProblem({ customerName, placeOfSupply }) {
  if (customerName && placeOfSupply) return null;
  return {
    ...(!customerName && { customerName: NAME_MESSAGE }),
    ...(!placeOfSupply && { placeOfSupply: 'Choose the place of supply to issue this invoice' }),
  };
}

/** What is wrong with a receipt against an invoice, as `{field: message}`, or null. */
export function receiptProblem({ amount, date }, invoice, today) {
  if (amount > invoice.balance) return { amount: OVER_BALANCE };
  return date > today ? { date: 'A receipt cannot be dated in the future' } : null;
}

/** What keeps a quotation from being sent, as `{field: message}`, or null. */
export const quotationIssueProblem = ({ validUntil }, today) =>
  validUntil < today ? { validUntil: 'This date has passed. Choose today or later' } : null;
