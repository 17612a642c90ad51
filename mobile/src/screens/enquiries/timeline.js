import { formatWhen } from '@bilty/domain/days.js';
import { CALL_OUTCOMES, ENQUIRY_STATUSES, LOST_REASONS, SCHEDULE_TYPES } from '@bilty/domain/statuses.js';
import { dotted } from '../../components';
import { nameIn } from './wording';

const FIELD_NAMES = {
  fromCity: 'route',
  toCity: 'route',
  moveDate: 'move date',
  goodsType: 'goods',
  hasVehicle: 'vehicle',
  source: 'source',
  note: 'note',
  inventory: 'survey list',
  accessNotes: 'access notes',
};

const fieldName = (field) =>
  FIELD_NAMES[field] ?? (field.startsWith('pickup') ? 'pickup details' : 'drop details');

const OUTCOMES = { ...CALL_OUTCOMES, call_back: 'Asked to call back' };

const withOutcome = (what, outcome) => (outcome ? `${what}: ${OUTCOMES[outcome].toLowerCase()}` : what);

const TITLES = {
  received: ({ to }) => (to ? `Received from ${to}` : 'Received'),
  status: ({ from, to }, { lostReason }) =>
    dotted(`${ENQUIRY_STATUSES[from].label} → ${ENQUIRY_STATUSES[to].label}`, LOST_REASONS[lostReason]),
  call: ({ to }) => withOutcome('Call', to),
  message: ({ to }) => withOutcome('WhatsApp', to),
  note: () => 'Note',
  edit: ({ note }) => `Edited ${[...new Set(note.split(',').map(fieldName))].join(', ')}`,
  assign: ({ resource, to }, { members }) =>
    `${resource === 'enquiries' ? 'Assigned' : 'Next step handed'} to ${nameIn(members, to)}`,
  scheduled: ({ from, to }, { now }) => `${SCHEDULE_TYPES[from]} planned: ${formatWhen(to, now)}`,
  moved: ({ to }, { now }) => `Next step moved: ${formatWhen(to, now)}`,
  done: ({ from }) => `${SCHEDULE_TYPES[from]} done`,
  merged: ({ from, to }) => `Merged with ${from}${to ? `, from ${to}` : ''}`,
};

/** An enquiry's history, given oldest first, as the entries of a `Timeline`. */
export function timelineOf(history, { enquiry, members, now }) {
  // Only the enquiry holds the reason, so an earlier loss that was reopened shows without one.
  const loss = history.findLast(({ kind, to }) => kind === 'status' && to === 'lost');
  return history
    .map((entry) => ({
      title:
        TITLES[entry.kind]?.(entry, { members, now, lostReason: entry === loss && enquiry.lostReason }) ??
        `${entry.to} ${entry.kind === 'issued' ? 'sent' : entry.kind}`,
      note: entry.kind === 'edit' ? null : entry.note,
      subtitle: dotted(
        formatWhen(entry.at, now),
        nameIn(members, entry.memberId),
        entry.pending && 'Not sent yet',
      ),
    }))
    .reverse();
}
