import { z } from 'zod';
import { findCity } from './cities.js';
import * as f from './schemas/fields.js';
import { totalsProblem } from './totals.js';

/** The charges of a quotation or an invoice while they are typed, and what a new one starts from. */

/** What nearly every move is charged for. */
export const STANDARD_CHARGES = ['Transportation', 'Packing', 'Loading', 'Unloading', 'Unpacking'];

export const KNOWN_CHARGES = [
  ...STANDARD_CHARGES,
  'Car transport',
  'Bike transport',
  'Transit insurance',
  'Dismantling and fitting',
  'Storage',
  'Toll and permits',
  'Halting charges',
];

export const unpricedLine = (desc = '') => ({ desc, qty: 1, rate: null });

/** A line that nobody wrote in: it has no rate, and no words but those that the app offered. */
export const isBlankLine = ({ desc, rate }) =>
  rate === null && (!desc.trim() || KNOWN_CHARGES.includes(desc));

// Blank lines are dropped only after checking, so that an error keeps the position of its line.
const typedLine = z.preprocess((line) => (isBlankLine(line) ? null : line), f.lineItems.element.nullable());
const typedLines = f.listOf(typedLine, f.LIMITS.lines).transform((lines) => lines.filter(Boolean));

/** A quotation's or an invoice's schema as its editor applies it. */
export const ignoringBlankLines = (schema) => schema.extend({ items: typedLines });

/** What keeps an editor's checked values from being saved, as `{field: message}`, or null. */
export const chargesProblem = (document) =>
  document.items.length > 0 ? totalsProblem(document) : { 'items.0.rate': 'Enter at least one charge' };

const figures = z.object({
  items: z.array(z.object({ qty: f.quantity.catch(0), rate: f.paise.catch(0) })),
  discount: f.paise.catch(0),
  taxPct: f.taxPct.catch(0),
});

/** An editor's values for a running total: a figure that cannot be read yet counts as nothing. */
export const readableCharges = (typed) => ({ ...typed, ...figures.parse(typed) });

/** A document's charges, for an editor, which always has a line to type in. */
export const chargesOf = ({ items, discount, taxPct, reverseCharge }) => ({
  items: items.length > 0 ? items : [unpricedLine()],
  discount,
  taxPct,
  reverseCharge,
});

export const usualCharges = (business, items = []) =>
  chargesOf({ items, discount: 0, taxPct: business.defaultTaxPct, reverseCharge: false });

/**
 * What a job is to be billed, as `{source, charges}`, or null if that is not known: its accepted
 * `quotation`; for a direct job its `agreedAmount`, or else the `freight` of its issued bilties.
 */
export function agreedCharges({ job, quotation, bilties, business }) {
  // A quoted job's agreed amount already includes tax, so it can never stand in for the quotation.
  if (job.quotationId) return quotation ? { source: 'quotation', charges: chargesOf(quotation) } : null;
  const from = (source, lines) => ({ source, charges: usualCharges(business, lines) });
  if (job.agreedAmount)
    return from('agreedAmount', [{ desc: 'Transportation', qty: 1, rate: job.agreedAmount }]);
  const freight = bilties
    .filter((bilty) => bilty.number && bilty.freight)
    .map((bilty) => ({ desc: `Freight, bilty ${bilty.number}`, qty: 1, rate: bilty.freight }));
  return freight.length > 0 ? from('freight', freight) : null;
}

/** The customer's state, or else the pickup city's: where the law puts an unregistered customer's move. */
export const suggestedPlaceOfSupply = (customer, job) =>
  customer?.stateCode ?? findCity(job.fromCity ?? '')?.stateCode ?? null;

/** Only a registered business may collect GST. */
export const chargesTaxUnregistered = ({ taxPct, reverseCharge }, business) =>
  !business.gstin && taxPct > 0 && !reverseCharge;
