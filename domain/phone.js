const MOBILE = /^(?:\+91|0091|091|91)?0?([6-9]\d{9})$/;
// Spaces, dashes, brackets, and the direction marks that contact lists put around a copied number.
const PUNCTUATION = /[\s().\-\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** An Indian mobile number however it was typed, as its 10 digits; null if it is not one. */
export const normalizePhone = (text) => MOBILE.exec(String(text).replace(PUNCTUATION, ''))?.[1] ?? null;

/** "98765 43210". */
export const formatPhone = (phone) => (phone ? `${phone.slice(0, 5)} ${phone.slice(5)}` : '');

/** The digits typed so far of a number, without +91 or a leading 0; null if the text is not a number. */
export function partialPhone(text) {
  const bare = text.replace(PUNCTUATION, '');
  if (!/^\+?\d+$/.test(bare)) return null;
  return normalizePhone(bare) ?? bare.replace(/^\+9?1?|^0(?=[6-9]\d{4})/, '');
}
