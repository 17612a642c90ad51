import { formatMoneyBrief, groupDigits } from '#domain/money.js';
import { percentOf } from '#domain/reports/cells.js';
import { OPEN_STATUSES } from '#domain/statuses.js';
import { LIVE_JOB_STATUSES } from './lists.js';
import { adding, counting, deriving, figureOf, rateOf } from './tally.js';

/** The measures that the dashboard and several reports share, so that each is defined once. */

const WON = { status: 'won' };
const BY_CLOSING = { settled: 'closedAt' };
const WINS = counting('Won', WON, BY_CLOSING);

export const CONVERSION = {
  received: counting('Enquiries'),
  junk: counting('Junk', { junk: true }),
  won: WINS,
  conversionPct: rateOf('Conversion', WINS, ({ won, received, junk }) => percentOf(won, received - junk)),
};

export const STILL_OPEN = counting('Still open', { status: OPEN_STATUSES });

/** A won enquiry's quoted total is that of the quotation that was accepted. */
export const WON_VALUE = adding('Booked value', 'quotedTotal', WON, BY_CLOSING);

export function conversionFigure(enquiries) {
  const { won, received, junk } = enquiries.values;
  const note = `${groupDigits(won)} won of ${groupDigits(received - junk)}`;
  return figureOf(enquiries, 'conversionPct', received > junk && { note });
}

export const REVENUE = {
  total: adding('Revenue', 'total'),
  taxable: adding('Before GST', 'taxable'),
  roundOff: adding('Round-off', 'roundOff'),
  tax: deriving('GST', 'money', ({ total, taxable, roundOff }) => total - taxable - roundOff),
};

/** What revenue is made of, adding up to it. */
export const revenueNote = ({ taxable, tax, roundOff }) =>
  `${formatMoneyBrief(taxable)} + ${formatMoneyBrief(tax)} GST` +
  (roundOff ? ` ${roundOff < 0 ? '−' : '+'} ${formatMoneyBrief(Math.abs(roundOff))} round-off` : '');

export const COLLECTED = { total: adding('Collected', 'amount') };

export const BOOKED = { booked: adding('Booked', 'agreedAmount', { status: LIVE_JOB_STATUSES }) };

export const TO_INVOICE = { status: 'delivered', invoiced: false };
