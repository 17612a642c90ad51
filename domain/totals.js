import { MAX_PAISE, scale, sum } from './money.js';

export const lineAmount = ({ qty, rate }) => scale(rate, Math.round(qty * 1000), 1000);

const basisPoints = (pct) => Math.round(pct * 100);

/** Under reverse charge the customer pays the tax to the government, so the document charges none. */
const chargedPct = ({ taxPct, reverseCharge }) => (reverseCharge ? 0 : taxPct);

export function quotationTotals(document) {
  const subtotal = sum(document.items.map(lineAmount));
  const taxable = Math.max(subtotal - document.discount, 0);
  const tax = scale(taxable, basisPoints(chargedPct(document)), 10_000);
  return { subtotal, taxable, tax, total: taxable + tax };
}

/**
 * The total follows the quotation's formula and CGST equals SGST; the paisa by which the two can
 * differ is the round-off. While the place of supply is unknown, the tax is shown as local.
 */
export function invoiceTotals(document, businessStateCode) {
  const { subtotal, taxable, tax, total } = quotationTotals(document);
  const interstate = Boolean(document.placeOfSupply) && document.placeOfSupply !== businessStateCode;
  const half = interstate ? 0 : scale(taxable, basisPoints(chargedPct(document)), 20_000);
  const igst = interstate ? tax : 0;
  return { subtotal, taxable, cgst: half, sgst: half, igst, roundOff: tax - 2 * half - igst, total };
}

/** What is wrong with a quotation's or an invoice's figures, as `{field: message}`, or null. */
export function totalsProblem(document) {
  const { subtotal, total } = quotationTotals(document);
  if (Math.max(subtotal, total) > MAX_PAISE) return { items: 'A document can hold ₹1,000 crore at most' };
  if (document.discount > subtotal) return { discount: 'Discount cannot exceed the subtotal' };
  return null;
}

export function paymentStatus({ total, paid }) {
  if (paid >= total) return 'paid';
  return paid > 0 ? 'partial' : 'issued';
}

export const OVER_BALANCE = 'Amount exceeds balance due';
