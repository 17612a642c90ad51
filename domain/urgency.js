import { anyOf, isNull, matches } from './conditions.js';
import { addDays, dayOf, endOfDay, toIso, toMs } from './days.js';
import { isOpen } from './statuses.js';

const EXPIRY_WARNING_DAYS = 2;

export const URGENCY_LABELS = {
  overdue: 'Overdue',
  due_today: 'Due today',
  not_contacted: 'Not contacted',
  expiring: 'Quotation about to expire',
  no_next_step: 'No next step',
  date_passed: 'Move date passed',
};

/**
 * Why an open enquiry is on To do, most urgent first. It takes the first reason that holds, and
 * within a reason the earliest `since` comes first.
 */
export function urgencyRules(now) {
  const today = dayOf(now);
  return [
    { reason: 'overdue', since: 'nextAt', when: [['nextAt', '<', toIso(now)]] },
    { reason: 'due_today', since: 'nextAt', when: [['nextAt', '<', toIso(endOfDay(today))]] },
    { reason: 'not_contacted', since: 'createdAt', when: [isNull('contactedAt')] },
    {
      reason: 'expiring',
      since: 'createdAt',
      when: [
        ['quoteValidUntil', '>=', today],
        ['quoteValidUntil', '<=', addDays(today, EXPIRY_WARNING_DAYS)],
      ],
    },
    {
      reason: 'no_next_step',
      since: 'createdAt',
      when: [isNull('nextAt'), anyOf([isNull('moveDate')], [['moveDate', '>=', today]])],
    },
    { reason: 'date_passed', since: 'createdAt', when: [['moveDate', '<', today]] },
  ];
}

/** `{reason, rank, since}` for an enquiry that needs attention, else null. */
export function urgencyOf(enquiry, rules) {
  const rank = isOpen(enquiry) ? rules.findIndex((rule) => matches(enquiry, rule.when)) : -1;
  return rank < 0 ? null : { reason: rules[rank].reason, rank, since: toMs(enquiry[rules[rank].since]) };
}
