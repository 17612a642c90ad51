import { groupDigits } from '../money.js';
import { URGENCY_LABELS } from '../urgency.js';
import { countOf } from './cells.js';

/** The dashboard's words about open work. The server writes them, and so does a phone that holds that work. */

const WORDS = {
  overdue: [['follow-up'], 'overdue'],
  not_contacted: [['enquiry', 'enquiries'], 'not contacted'],
  expiring: [['quotation'], 'about to expire'],
  not_invoiced: [['job'], 'delivered, not invoiced'],
  overdue_invoices: [['invoice'], 'overdue'],
};

const TODO_REASONS = ['overdue', 'not_contacted', 'expiring'];

/** A list of the one item that needs attention, or an empty list when its count is nil. */
export function attentionTo(key, count, opens) {
  const [nouns, state] = WORDS[key];
  return count > 0 ? [{ key, count, text: `${countOf(count, ...nouns)} ${state}`, opens }] : [];
}

/** The items that open To do, from its counts by reason under `filters`. */
export const todoAttention = (reasons, filters) =>
  TODO_REASONS.flatMap((reason) =>
    attentionTo(reason, reasons[reason], {
      kind: 'todo',
      title: URGENCY_LABELS[reason],
      filters: { ...filters, reason },
    }),
  );

/** "8 new · 26 quoted", from those `{key, count}` stages that hold any. */
export const stagesNote = (stages) =>
  stages
    .filter(({ count }) => count)
    .map(({ key, count }) => `${groupDigits(count)} ${key}`)
    .join(' · ');
