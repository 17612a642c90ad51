import { z } from 'zod';
import { toIso } from '../days.js';
import { isGstin, tidyGstin } from '../gstin.js';
import { MAX_PAISE } from '../money.js';
import { normalizePhone } from '../phone.js';
import { stateFor } from '../states.js';

export const LIMITS = { name: 120, address: 500, note: 5000, lines: 200, listItems: 500, photos: 12 };

// Control characters and halves of surrogate pairs cannot be stored or printed.
const UNPRINTABLE = /[\u0000-\u0008\u000b\u000c\u000e-\u001f\ud800-\udfff]/gu;

export const id = z.guid('This is not a valid id').toLowerCase();

const anyText = (max, message = 'Enter text') =>
  z
    .string(message)
    .max(max, `Use ${max} characters at most`)
    .overwrite((value) => value.replace(UNPRINTABLE, '').trim());

export const requiredText = (max, message) => anyText(max, message).min(1, message);

/** A field that may be left out, null or blank. Blank becomes null. */
export const optional = (schema) =>
  z
    .preprocess((value) => (typeof value === 'string' && !value.trim() ? null : value), schema.nullable())
    .optional();

export const text = (max) => optional(anyText(max));

export const choice = (table, message) => z.enum(Object.keys(table), message);

export const flag = z.boolean('Choose yes or no');

const PHONE_MESSAGE = 'Enter a 10-digit mobile number';
export const phone = z
  .string(PHONE_MESSAGE)
  .max(40, PHONE_MESSAGE)
  .refine((value) => normalizePhone(value) !== null, PHONE_MESSAGE)
  .overwrite((value) => normalizePhone(value) ?? value);

const EMAIL_MESSAGE = 'Enter an e-mail like name@example.com';
export const email = z
  .string(EMAIL_MESSAGE)
  .max(254, EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .pipe(z.email(EMAIL_MESSAGE));

const IDENTITY_MESSAGE = 'Enter a 10-digit mobile number or an e-mail';
/** What a person signs in with: 10 digits, or a lower-cased e-mail. */
export const identity = z
  .string(IDENTITY_MESSAGE)
  .max(254, IDENTITY_MESSAGE)
  .overwrite((value) => normalizePhone(value) ?? value.trim().toLowerCase())
  .refine((value) => normalizePhone(value) !== null || email.safeParse(value).success, IDENTITY_MESSAGE);

const GSTIN_MESSAGE = 'A GSTIN has 15 characters, like 27AAPFU0939F1ZV';
export const gstin = z
  .string(GSTIN_MESSAGE)
  .max(40, GSTIN_MESSAGE)
  .overwrite(tidyGstin)
  .refine(isGstin, GSTIN_MESSAGE);

export const stateCode = z
  .string('Choose a state')
  .overwrite((code) => stateFor(code)?.code ?? code)
  .refine((code) => stateFor(code) !== null, 'Choose a state');

/** Any shape is accepted: series and temporary plates vary too much to block one. */
export const vehicleNo = anyText(24).overwrite((value) => value.toUpperCase().replace(/\s+/g, ' '));

const inRange = (value) => value >= '2000' && value < '2100';
const RANGE_MESSAGE = 'Choose a date between 2000 and 2099';
export const day = z.iso.date({ error: 'Choose a date', abort: true }).refine(inRange, RANGE_MESSAGE);

export const instant = z.iso
  .datetime({ offset: true, error: 'Choose a date and time', abort: true })
  .refine(inRange, RANGE_MESSAGE)
  .overwrite((value) => (Number.isNaN(Date.parse(value)) ? value : toIso(value)));

export const paise = z
  .int('Enter an amount like 12,500 or 12500.50')
  .min(0, 'An amount cannot be negative')
  .max(MAX_PAISE, 'An amount can be ₹1,000 crore at most');

export const count = (min, max) =>
  z.int('Enter a whole number').min(min, `Enter ${min} or more`).max(max, `Enter ${max} or less`);

const decimal = (places, max) =>
  z
    .number('Enter a number')
    .min(0, 'This cannot be negative')
    .max(max, `Enter ${max} or less`)
    .refine((value) => Number(value.toFixed(places)) === value, `Use ${places} decimal places at most`);

export const quantity = decimal(3, 1_000_000).refine((value) => value > 0, 'Enter more than 0');
export const weight = decimal(3, 1_000_000);
export const taxPct = decimal(2, 100);

export const sac = z
  .string('Enter the SAC')
  .trim()
  .regex(/^\d{4,8}$/, 'A SAC has 4 to 8 digits');

export const version = count(1, 1_000_000_000).optional();

export const listOf = (schema, max) =>
  z.array(schema, 'This must be a list').max(max, `${max} lines at most`);

export const lineItems = listOf(
  z.object({ desc: requiredText(300, 'Say what this charge is for'), qty: quantity, rate: paise }),
  LIMITS.lines,
);

/** Both ends of a move, as an enquiry and its job hold them. */
export const moveFields = {
  fromCity: text(80),
  toCity: text(80),
  pickupAddress: text(LIMITS.address),
  dropAddress: text(LIMITS.address),
  pickupFloor: text(20),
  dropFloor: text(20),
  pickupLift: optional(flag),
  dropLift: optional(flag),
};

/** The create and patch bodies of a resource. `fixed` fields are given once and never change. */
export const bodies = (fields, { fixed = {}, versioned = false } = {}) => ({
  create: z.object({ id, ...fixed, ...fields }),
  patch: z.object({ ...fields, ...(versioned && { version }) }).partial(),
});

/** The first message for each field of a failed parse, by dotted path. */
export function fieldErrors(issues) {
  const fields = new Map();
  for (const issue of issues.slice(0, 50)) {
    const path = issue.path.join('.');
    if (!fields.has(path)) fields.set(path, issue.message);
  }
  return Object.fromEntries(fields);
}
