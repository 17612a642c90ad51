import { z } from 'zod';
import { PAYMENT_MODES } from '../statuses.js';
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
