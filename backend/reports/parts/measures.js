import { formatMoneyBrief, groupDigits } from '#domain/money.js';
import { percentOf } from '#domain/reports/cells.js';
import { OPEN_STATUSES } from '#domain/statuses.js';
import { LIVE_JOB_STATUSES } from './lists.js';
import { adding, counting, deriving, figureOf } from './tally.js';

/** The measures that the dashboard and several reports share, so that each is defined once. */

const WON = { status: 'won' };
const BY_CLOSING = { settled: 'closedAt' };

export const CONVERSION = {
  received: counting('Enquiries'),
  junk: counting('Junk', { junk: true }),
  won: counting('Won', WON, BY_CLOSING),
  conversionPct: deriving(
    'Conversion',
    'percent',
    ({ won, received, junk }) => percentOf(won, received - junk),
    WON,
  ),
};

export const STILL_OPEN = counting('Still open', { status: OPEN_STATUSES });

/** A won enquiry's quoted total is that of the quotation that was accepted. */
export const WON_VALUE = adding('Booked value', 'quotedTotal', WON, BY_CLOSING);

export const conversionFigure = (enquiries) =>
  figureOf(enquiries, 'conversionPct', {
    note: `${groupDigits(enquiries.values.won)} won of ${groupDigits(enquiries.values.received - enquiries.values.junk)}`,
  });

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
