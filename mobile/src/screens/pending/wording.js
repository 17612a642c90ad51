import { formatDay, formatWhen } from '@bilty/domain/days.js';
import { formatMoneyBrief } from '@bilty/domain/money.js';
import { formatPhone } from '@bilty/domain/phone.js';
import { RESOURCES } from '@bilty/domain/resources.js';
import { stateFor } from '@bilty/domain/states.js';
import * as statuses from '@bilty/domain/statuses.js';
import { counted, dotted } from '../../components/words';

const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

const ACTIVITIES = { call: 'Call logged', message: 'Message logged', note: 'Note added' };

function scheduleTitle({ kind, body }) {
  if (kind === 'create') return `${statuses.SCHEDULE_TYPES[body.type]} scheduled`;
  if (kind === 'remove') return 'Survey or follow-up deleted';
  return `Survey or follow-up ${body.done ? 'done' : body.at ? 'moved' : 'edited'}`;
}

function statusTitle({ resource, body }) {
  if (resource === 'jobs') return `Job marked ${statuses.JOB_STATUSES[body.status].label.toLowerCase()}`;
  return body.status === 'lost' ? 'Enquiry marked lost' : 'Enquiry reopened';
}

/** What a change does, in a few words: "New enquiry", "Quotation edited". */
export function titleOf(change) {
  const { kind, resource, body } = change;
  if (kind === 'media') return 'Picture';
  if (kind === 'status') return statusTitle(change);
  if (resource === 'business') return 'Business profile edited';
  if (resource === 'history') return ACTIVITIES[body.kind];
  if (resource === 'scheduleItems') return scheduleTitle(change);
  const { noun } = RESOURCES[resource];
  return kind === 'create'
    ? `New ${noun}`
    : `${capitalised(noun)} ${kind === 'remove' ? 'deleted' : 'edited'}`;
}

const NAMES = {
  altPhone: 'Other phone',
  at: 'When',
  ewayBillNo: 'E-way bill',
  gstin: 'GSTIN',
  hasVehicle: 'Vehicle',
  items: 'Lines',
  photoKeys: 'Photos',
  regNo: 'Registration',
  sac: 'SAC',
  stateCode: 'State',
  taxPct: 'Tax %',
  defaultTaxPct: 'Default tax %',
  text: 'Comment',
  upiId: 'UPI id',
  vehicleNo: 'Vehicle number',
  weightKg: 'Weight, kg',
};

export const nameOf = (field) =>
  NAMES[field] ?? capitalised(field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`));

const UNSHOWN = /^(id|kind|type|status|version|doneAt|done|spokeAlready|lat|lng|(?!upi)\w+(Id|Key))$/;
const CHOICES = {
  outcome: statuses.CALL_OUTCOMES,
  lostReason: statuses.LOST_REASONS,
  payBasis: statuses.PAY_BASES,
  fuel: statuses.FUEL_LEVELS,
};
const AMOUNTS = ['discount', 'agreedAmount', 'declaredValue', 'freight'];

function lineOf(line) {
  if (typeof line === 'string') return line;
  return line.desc
    ? `${line.desc}: ${line.qty} × ${formatMoneyBrief(line.rate)}`
    : dotted(...Object.values(line));
}

function valueOf(field, value, now) {
  if (value === null || value.length === 0) return 'Empty';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (field === 'photoKeys') return counted(value.length, 'photo');
  if (Array.isArray(value)) return value.map(lineOf).join('\n');
  if (typeof value === 'object') return dotted(...Object.values(value));
  if (CHOICES[field]) return CHOICES[field][value];
  if (AMOUNTS.includes(field)) return formatMoneyBrief(value);
  if (field === 'at') return formatWhen(value, now);
  if (/(Date|Until)$/.test(field)) return formatDay(value);
  if (field === 'stateCode' || field === 'placeOfSupply') return stateFor(value)?.name ?? value;
  return /phone$/i.test(field) && /^\d{10}$/.test(value) ? formatPhone(value) : String(value);
}

/** All that a person entered in a change, as `[name, value]`; or those same fields as `record` has them. */
export function factsOf({ kind, resource, body }, now, record = body) {
  return Object.keys(body)
    .filter((field) => !UNSHOWN.test(field) && (field !== 'at' || resource === 'scheduleItems'))
    .filter((field) => kind === 'update' || (body[field] && body[field].length !== 0))
    .map((field) => [nameOf(field), valueOf(field, record[field] ?? null, now)]);
}
