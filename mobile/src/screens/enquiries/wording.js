import {
  dayOf,
  daysBetween,
  formatDay,
  formatSpan,
  formatTime,
  formatWhen,
  toMs,
} from '@bilty/domain/days.js';
import { isOpen, LOST_REASONS, SCHEDULE_TYPES } from '@bilty/domain/statuses.js';
import { urgencyOf, urgencyRules } from '@bilty/domain/urgency.js';
import { counted, dotted } from '../../components';

export const numberOf = (enquiry) => enquiry.number ?? 'Number pending';

export const countedEnquiries = (count) => counted(count, 'enquiry', 'enquiries');

export const nameIn = (members, id) => members.find((member) => member.id === id)?.name;

export const firstNameIn = (members, id) => nameIn(members, id)?.split(' ')[0];

function goodsOf({ goodsType, hasVehicle }) {
  if (!hasVehicle || goodsType === 'Car' || goodsType === 'Bike') return goodsType;
  return goodsType ? `${goodsType} with vehicle` : 'Vehicle';
}

/** "3 BHK with vehicle · 18 Jan", or "Moves 18 Jan" when the goods are not known. */
export function moveOf(enquiry, now) {
  const goods = goodsOf(enquiry);
  const day = enquiry.moveDate && formatDay(enquiry.moveDate, dayOf(now));
  return day && !goods ? `Moves ${day}` : dotted(goods, day ?? 'Date not fixed');
}

/** For the middle of a sentence: "at 9 am", "yesterday, 5 pm", "4 Jan, 6 pm". */
function when(at, now) {
  if (dayOf(at) === dayOf(now)) return `at ${formatTime(at)}`;
  const text = formatWhen(at, now);
  return text[0].toLowerCase() + text.slice(1);
}

const nextOf = (enquiry, now, link = ' ') =>
  `${SCHEDULE_TYPES[enquiry.nextType]}${link}${when(enquiry.nextAt, now)}`;

function expiry({ quoteValidUntil }, now) {
  const days = daysBetween(dayOf(now), quoteValidUntil);
  return `Quotation expires ${['today', 'tomorrow'][days] ?? `in ${days} days`}`;
}

const waiting = (enquiry, now) => formatSpan(now - toMs(enquiry.createdAt));

const REASONS = {
  overdue: { tone: 'red', say: (enquiry, now) => nextOf(enquiry, now, ' was due ') },
  due_today: { tone: 'blue', say: nextOf },
  not_contacted: { tone: 'amber', say: (enquiry, now) => `Waiting ${waiting(enquiry, now)}` },
  expiring: { tone: 'purple', say: expiry },
  no_next_step: { tone: 'slate', say: () => 'Nothing planned' },
  date_passed: {
    tone: 'slate',
    say: (enquiry, now) => `Was to move on ${formatDay(enquiry.moveDate, dayOf(now))}`,
  },
};

/** `{text, tone, reason}`: why an enquiry needs attention, or else where it stands. */
export function standingOf(enquiry, now) {
  const reason = urgencyOf(enquiry, urgencyRules(now))?.reason;
  if (reason) return { reason, tone: REASONS[reason].tone, text: REASONS[reason].say(enquiry, now) };
  if (isOpen(enquiry)) return { tone: 'slate', text: nextOf(enquiry, now) };
  const day = formatDay(dayOf(enquiry.closedAt), dayOf(now));
  if (enquiry.status === 'won') return { tone: 'green', text: `Won on ${day}` };
  return { tone: 'slate', text: dotted(`Lost on ${day}`, LOST_REASONS[enquiry.lostReason]) };
}
