import { z } from 'zod';
import { anyOf, isNull } from './conditions.js';
import { dayOf, endOfDay, startOfDay, toIso } from './days.js';
import * as f from './schemas/fields.js';

/**
 * The kinds of list filter. Each has the schema of its query parameter, which is always text, and
 * `where(value, now)`, the conditions that it stands for.
 */

const filter = (schema, where) => ({ schema, where });

/** The value that asks for records where an optional field is empty. */
export const NONE = '(none)';

export const byId = (field) => filter(f.id, (id) => [[field, '=', id]]);

export const byText = (field) =>
  filter(f.requiredText(200, 'Give a value'), (text) => [text === NONE ? isNull(field) : [field, '=', text]]);

export const byNumber = (field) =>
  filter(z.string().regex(/^\d{1,9}(\.\d{1,3})?$/, 'Give a number'), (text) => [[field, '=', Number(text)]]);

/** Document numbers of one prefix and year, such as `INV-2027`. A full stop sorts just after a hyphen. */
export const bySeries = (field) =>
  filter(f.requiredText(20, 'Give a series'), (series) => [
    [field, '>', `${series}-`],
    [field, '<', `${series}.`],
  ]);

export const byPhone = (...fields) =>
  filter(f.phone, (phone) => [anyOf(...fields.map((field) => [[field, '=', phone]]))]);

const severalOf = (table) =>
  z
    .string()
    .max(200)
    .refine(
      (text) => text.split(',').every((value) => Object.hasOwn(table, value)),
      `Use one or more of ${Object.keys(table).join(', ')}`,
    );

/** One value of a table, or several with commas. */
export const byChoice = (field, table) =>
  filter(severalOf(table), (text) => [[field, 'in', text.split(',')]]);

/** The same, for values that each stand for conditions of their own. */
export const byMeaning = (table, meaning) =>
  filter(severalOf(table), (text, now) => [
    anyOf(...text.split(',').map((value) => meaning(value, dayOf(now)))),
  ]);

export const when = (where) =>
  filter(z.enum(['true', 'false']), (text, now) => where(text === 'true', dayOf(now)));

/** Two filters that bound a day field; both days are included. */
export const dayRange = (field, from = 'from', to = 'to') => ({
  [from]: filter(f.day, (day) => [[field, '>=', day]]),
  [to]: filter(f.day, (day) => [[field, '<=', day]]),
});

/** The same for an instant field, which lets one index serve both the filter and the order. */
export const instantRange = (field, from = 'from', to = 'to') => ({
  [from]: filter(f.day, (day) => [[field, '>=', toIso(startOfDay(day))]]),
  [to]: filter(f.day, (day) => [[field, '<', toIso(endOfDay(day))]]),
});
