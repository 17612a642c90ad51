/** Every amount is a whole number of paise. This module alone rounds, reads and shows them. */

/** ₹1,000 crore: the most that one amount or one document may hold. */
export const MAX_PAISE = 1_000_000_000_000;

/** `paise × numerator ÷ denominator`, rounded half up. BigInt keeps large products exact. */
export function scale(paise, numerator, denominator) {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(paise) * BigInt(numerator) + divisor) / (2n * divisor));
}

export const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);

const TYPED_AMOUNT =
  /^(?:₹|rs\.?|inr)?\s*(\d{1,3}(?:[, ]\d{2,3})*[, ]\d{3}|\d*)(?:\.(\d{0,2}))?\s*(?:\/[-=]?)?$/i;

/** Rupees as people type them ("1,25,000", "Rs. 4500/-") in paise, or null if it is not an amount. */
export function parseAmount(text) {
  const match = text.length <= 40 && TYPED_AMOUNT.exec(text.trim());
  if (!match || !(match[1] || match[2])) return null;
  const paise = Number(match[1].replace(/\D/g, '') + (match[2] ?? '').padEnd(2, '0'));
  return Number.isSafeInteger(paise) ? paise : null;
}

/** 125000 → "1,25,000". Written out because Hermes may lack the en-IN locale. */
export const groupDigits = (whole) => String(whole).replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');

/** "125000.50": for spreadsheets and input fields. */
export function plainRupees(paise) {
  if (!Number.isInteger(paise)) throw new TypeError(`Not a whole number of paise: ${paise}`);
  const digits = String(Math.abs(paise)).padStart(3, '0');
  return `${paise < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** "₹1,25,000.50": for documents and totals. */
export function formatMoney(paise) {
  const [whole, fraction] = plainRupees(Math.abs(paise)).split('.');
  return `${paise < 0 ? '−' : ''}₹${groupDigits(whole)}.${fraction}`;
}

/** "₹1,25,000", with paise only when there are some: for cards and lists. */
export const formatMoneyBrief = (paise) => formatMoney(paise).replace(/\.00$/, '');

const CHART_UNITS = [
  [1_000_000_000, ' Cr'],
  [10_000_000, ' L'],
  [100_000, ' K'],
];

/** "11.2 L", "1.4 Cr": for chart labels. */
export function formatMoneyShort(paise) {
  const size = Math.abs(paise);
  // A unit applies once the figure rounds up to it, so ₹99,990 reads "1 L" and not "100 K".
  const unit = CHART_UNITS.find(([from]) => size >= from * 0.9995);
  const figure = unit ? `${scale(size, 10, unit[0]) / 10}${unit[1]}` : String(scale(size, 1, 100));
  return paise < 0 ? `−${figure}` : figure;
}
