import { cityKey, findCity } from '../cities.js';
import { addDays, dayOf } from '../days.js';
import { GOODS_TYPES, usualSource } from '../defaults.js';
import { customer } from '../schemas/customers.js';
import { enquiry } from '../schemas/enquiries.js';
import { email } from '../schemas/fields.js';
import { IMPORT_FIELDS } from './columns.js';
import { readDate } from './dates.js';
import { phonesIn } from './table.js';

const BLANK = /^(?:-+|n\/a|na|nil|null|none|#n\/a)$/i;
const YES = /^(?:y|yes|true|1|haa?n|car|bike|both)\b/i;
// A move with no year is more often ahead than behind, and an enquiry is never ahead.
const MOVE_LEANS_DAYS = 120;
const RECEIVED_LEANS_DAYS = -182;

const quoted = (text) => `"${text.length > 30 ? `${text.slice(0, 30)}…` : text}"`;

/** A name as it is compared: letter case, dots and spacing do not count. */
export const nameKey = (name) => cityKey(name ?? '');

function phoneProblem(text) {
  if (!text) return 'No mobile number';
  return /\de\+?\d/i.test(text)
    ? `The spreadsheet shortened the mobile number to ${quoted(text)}. Format that column as text`
    : `${quoted(text)} is not a 10-digit mobile number`;
}

function cellsByField(cells, columns) {
  const text = (name) => {
    const cell = cells[columns[name]] ?? '';
    return BLANK.test(cell) ? '' : cell;
  };
  return Object.fromEntries(Object.keys(IMPORT_FIELDS).map((name) => [name, text(name)]));
}

/**
 * What makes two rows the same enquiry: who, what and when, as the file itself says them. Choices made
 * in the preview are no part of it, nor are remarks, which owners add to between imports.
 */
function identityOf(person, move, { moveDate, received, source }) {
  const what = [move.fromCity, move.toCity, move.goodsType, moveDate?.written].map(nameKey);
  const remark = what.some(Boolean) ? '' : nameKey(move.note);
  return JSON.stringify([
    person.phone,
    nameKey(person.name),
    ...what,
    nameKey(source).replace(/ /g, ''),
    received?.written,
    remark,
  ]);
}

/**
 * One row as `{shown, customer, enquiry, identity}`; with a `problem` it has only `shown`, which is what
 * the preview lists. `options` is `{columns, today, monthFirst, sources, source, receivedAt}`.
 */
export function readRow({ line, cells }, options) {
  const { today, monthFirst } = options;
  const text = cellsByField(cells, options.columns);
  const [phone, altPhone] = new Set([text.phone, text.altPhone].flatMap(phonesIn));
  const received = readDate(text.receivedDate, { near: addDays(today, RECEIVED_LEANS_DAYS), monthFirst });
  const moveDate = readDate(text.moveDate, {
    near: addDays(received?.day ?? today, MOVE_LEANS_DAYS),
    monthFirst,
  });
  const city = (name) => findCity(name)?.name ?? (name || null);
  const shown = {
    line,
    name: text.name || null,
    phone: phone ?? (text.phone || null),
    fromCity: city(text.fromCity),
    toCity: city(text.toCity),
    moveDate: moveDate?.day ?? null,
    source: usualSource(text.source || options.source, options.sources) ?? null,
    problem: null,
  };
  const refuse = (problem) => ({ shown: { ...shown, problem } });
  if (!phone) return refuse(phoneProblem(text.phone));
  if (!moveDate && /\d/.test(text.moveDate))
    return refuse(`Move date ${quoted(text.moveDate)} is not a date like 18/02/2027`);
  if (!received && text.receivedDate)
    return refuse(`Received date ${quoted(text.receivedDate)} is not a date like 05/01/2027`);
  if (received && dayOf(received.at) > today)
    return refuse(`Received date ${quoted(text.receivedDate)} is in the future`);

  const address = text.email ? email.safeParse(text.email).data : undefined;
  // "Not fixed" and a mistyped e-mail are no reason to lose a lead, so they go in its note.
  const unread = [!moveDate && 'moveDate', !address && 'email'].filter((name) => text[name]);
  const parsed = [
    customer.patch.safeParse({
      name: shown.name,
      phone,
      altPhone,
      email: address,
      stateCode: findCity(text.fromCity)?.stateCode,
    }),
    enquiry.patch.safeParse({
      fromCity: shown.fromCity,
      toCity: shown.toCity,
      moveDate: shown.moveDate,
      source: shown.source,
      goodsType: usualSource(text.goodsType, GOODS_TYPES),
      hasVehicle: YES.test(text.hasVehicle),
      pickupAddress: text.pickupAddress,
      dropAddress: text.dropAddress,
      note: [text.note, ...unread.map((name) => `${IMPORT_FIELDS[name].label}: ${text[name]}`)].join('\n'),
      at: received?.at ?? options.receivedAt,
    }),
  ];
  const issue = parsed.find((result) => result.error)?.error.issues[0];
  if (issue)
    return refuse(`${(IMPORT_FIELDS[issue.path[0]] ?? IMPORT_FIELDS.receivedDate).label}: ${issue.message}`);
  const [person, move] = parsed.map((result) => result.data);
  return {
    shown,
    customer: person,
    enquiry: move,
    identity: identityOf(person, move, { moveDate, received, source: text.source }),
  };
}
