import { z } from 'zod';
import { DEFAULT_PREFIXES, MAX_NEXT_NUMBER } from '../numbering.js';
import { ROLES } from '../statuses.js';
import * as f from './fields.js';

export const codeRequest = z.object({ identity: f.identity });

export const codeVerify = z.object({
  identity: f.identity,
  code: z
    .string('Enter the six-digit code')
    .trim()
    .regex(/^\d{6}$/, 'Enter the six-digit code'),
});

export const tokenRefresh = z.object({ refreshToken: z.string('Sign in again').max(300, 'Sign in again') });

const perSeries = (schema) =>
  z.object(Object.fromEntries(Object.keys(DEFAULT_PREFIXES).map((series) => [series, schema.optional()])));

const PREFIX_MESSAGE = 'Use 1 to 5 letters or digits';
const prefix = z
  .string(PREFIX_MESSAGE)
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9]{1,5}$/, PREFIX_MESSAGE);

const PHONE_MESSAGE = 'Enter a mobile number, or a landline with its STD code';
const officePhone = z.union(
  [
    f.phone,
    z
      .string()
      .trim()
      .regex(/^\+?(?:[ ()-]{0,2}\d){10,13}$/, PHONE_MESSAGE),
  ],
  PHONE_MESSAGE,
);

const profile = {
  name: f.requiredText(f.LIMITS.name, 'Enter the business name'),
  gstin: f.optional(f.gstin),
  stateCode: f.stateCode,
  address: f.requiredText(f.LIMITS.address, 'Enter the address'),
  phone: officePhone,
  prefixes: perSeries(prefix).optional(),
  defaultTaxPct: f.taxPct.optional(),
};

export const businessCreate = z.object({ ...profile, ownerName: f.text(f.LIMITS.name) });

export const businessPatch = z
  .object({
    ...profile,
    logoKey: f.optional(f.id),
    nextNumbers: perSeries(f.count(1, MAX_NEXT_NUMBER)),
    sac: f.sac,
    bankDetails: f.text(f.LIMITS.address),
    upiId: f.optional(
      z
        .string()
        .trim()
        .regex(/^[\w.-]{2,100}@[a-z0-9]{2,60}$/i, 'Enter a UPI id like name@bank'),
    ),
    terms: f.text(f.LIMITS.note),
    sources: f.listOf(f.requiredText(40, 'Name the source'), 50),
    templates: f.listOf(
      z.object({
        name: f.requiredText(40, 'Name the message'),
        text: f.requiredText(1000, 'Write the message'),
      }),
      20,
    ),
  })
  .partial();

const personName = f.requiredText(f.LIMITS.name, 'Enter a name');

export const inviteCreate = z.object({ id: f.id, name: personName, identity: f.identity });

export const memberPatch = z.object({ name: personName, active: f.flag, handOverTo: f.id }).partial();

export const memberRole = z.object({ role: f.choice(ROLES, 'Choose a role') });

export const deletionRequestCreate = z.object({ id: f.id });

export const sourceSpend = z.object({
  source: f.requiredText(40, 'Choose a source'),
  month: z.string('Choose a month').regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Choose a month'),
  amount: f.paise,
});

/** The form in which a month's spend is entered for every source. */
export const sourceSpends = z.object({ spends: z.array(sourceSpend) });
