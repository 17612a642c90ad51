import { percentOf } from '#domain/reports/cells.js';
import { LOST_REASONS } from '#domain/statuses.js';
import { narrowed, receivedEnquiries } from '../parts/lists.js';
import { byValue, ranked, rankingChart, sliceTable } from '../parts/slices.js';
import { descending } from '../parts/tables.js';
import { adding, counting, deriving, figureOf, tallyAndCompare } from '../parts/tally.js';

export const counted =
  'Enquiries received in the range that are lost now; a reopened one is not. Quoted value is the latest quotation sent on each, once.';

const UNWELCOME = { settled: 'closedAt', lowerIsBetter: true };

const MEASURES = {
  count: counting('Lost', {}, UNWELCOME),
  afterQuotation: counting('After a quotation', { quoted: true }, UNWELCOME),
  quotedValue: adding('Quoted value', 'quotedTotal', {}, UNWELCOME),
  junk: counting('Junk and duplicates', { junk: true }, UNWELCOME),
};

export async function compute(ctx, scope) {
  const whole = narrowed(receivedEnquiries(scope), { status: 'lost' }, 'Lost');
  const tallied = await tallyAndCompare(ctx, scope, whole, MEASURES, {
    by: ['lostReason'],
    compared: Object.keys(MEASURES),
  });
  const sharePct = deriving('Share', 'percent', ({ count }) => percentOf(count, tallied.values.count));
  const lost = { ...tallied, measures: { ...MEASURES, sharePct } };
  const reasons = ranked(
    byValue(lost, 'lostReason', (reason) => LOST_REASONS[reason]),
    'count',
  );
  return {
    figures: ['count', 'quotedValue', 'afterQuotation', 'junk'].map((key) => figureOf(lost, key)),
    chart: rankingChart('Why they were lost', lost, reasons, ['count']),
    table: sliceTable(lost, reasons, {
      title: 'Reasons',
      heading: 'Reason',
      show: ['count', 'sharePct', 'afterQuotation', 'quotedValue'],
      brief: ['count', 'sharePct', 'quotedValue'],
      sort: descending('count'),
    }),
  };
}
