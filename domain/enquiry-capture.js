import { z } from 'zod';
import { findCity } from './cities.js';
import { customer } from './schemas/customers.js';
import { enquiry } from './schemas/enquiries.js';

/** The enquiry form holds an enquiry, its customer and its first follow-up at once. */

const contact = customer.create.pick({
  phone: true,
  name: true,
  altPhone: true,
  email: true,
  stateCode: true,
});
const move = enquiry.create.omit({
  id: true,
  customerId: true,
  inventory: true,
  accessNotes: true,
  at: true,
});

export const enquiryCapture = z.object({ ...contact.shape, ...move.shape, followUp: z.string().nullish() });

const partOf = (schema) => (values) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => name in schema.shape && value !== undefined),
  );

export const contactPart = partOf(contact);
export const movePart = partOf(move);

const TITLES = ['mr', 'mrs', 'ms', 'dr', 'shri', 'smt', 'ji', 'sir', 'madam'];

const wordsOf = (name) =>
  (name ?? '')
    .normalize('NFC')
    .toLowerCase()
    .split(/[\s.,]+/)
    .filter((word) => word && !TITLES.includes(word));

const within = (few, many) => few.every((word) => many.includes(word));

/**
 * Which of the customers who have the typed number is meant by the typed name, or null for someone new.
 * "Meera" and no name at all can be Meera Iyer; "Ravi Iyer" is one of her family.
 */
export function customerMeant(name, customers) {
  const typed = wordsOf(name);
  const named = customers.map((one) => ({ one, words: wordsOf(one.name) }));
  const found =
    named.find(({ words }) => words.join(' ') === typed.join(' ')) ??
    named.find(({ words }) => within(typed, words)) ??
    named.find(({ words }) => within(words, typed));
  return found?.one ?? null;
}

/** The law puts an unregistered customer's goods transport where the goods are handed over. */
export const suggestedState = (fromCity) => (fromCity && findCity(fromCity)?.stateCode) || null;

/** What a new enquiry adds to a known customer. A field left empty takes nothing away. */
export function customerGains(known, values) {
  const gains = {
    name: known.name ? null : values.name,
    altPhone: values.altPhone,
    email: values.email,
    stateCode: values.stateCode ?? known.stateCode ?? suggestedState(values.fromCity),
  };
  return Object.fromEntries(Object.entries(gains).filter(([, value]) => value));
}
