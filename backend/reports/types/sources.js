import { scale, sum } from '#domain/money.js';
import { receivedEnquiries } from '../parts/lists.js';
import { CONVERSION, conversionFigure, STILL_OPEN, WON_VALUE } from '../parts/measures.js';
import { byValue, ranked, rankingChart, sliceTable } from '../parts/slices.js';
import { descending } from '../parts/tables.js';
import { figureOf, tallyAndCompare } from '../parts/tally.js';
import { spendBySource } from '../source-spend.js';

export const counted =
  "Enquiries received in the range, by the source that brought them first. Conversion is won ÷ received, leaving out junk and duplicates. Booked value is the accepted quotations of those won. Cost per win is the source's monthly spend, part months by their days, ÷ its wins.";

const MEASURES = { ...CONVERSION, open: STILL_OPEN, booked: WON_VALUE };

const COSTS = {
  spend: { label: 'Spend', kind: 'money' },
  costPerWin: { label: 'Cost per win', kind: 'money', filters: { status: 'won' } },
};

const withCosts = ({ values, ...rest }, spend = null) => ({
  ...rest,
  values: { ...values, spend, costPerWin: spend && values.won ? scale(spend, 1, values.won) : null },
});

export async function compute(ctx, scope) {
  const tallied = await tallyAndCompare(ctx, scope, receivedEnquiries(scope), MEASURES, {
    by: ['source'],
    compared: [...Object.keys(CONVERSION), 'booked'],
  });
  // Spend is the whole business's, so it says nothing about one person's wins.
  const costs = scope.memberId ? {} : COSTS;
  const spends = scope.memberId ? new Map() : await spendBySource(ctx, scope.range);
  const slices = byValue(tallied, 'source', (source) => source ?? 'Not noted', [...spends.keys()]);
  const sources = ranked(
    slices.map((slice) => withCosts(slice, spends.get(slice.id))),
    'received',
  );
  const enquiries = withCosts(
    { ...tallied, measures: { ...MEASURES, ...costs } },
    sum([...spends.values()]) || null,
  );
  return {
    figures: [
      figureOf(enquiries, 'received'),
      conversionFigure(enquiries),
      figureOf(enquiries, 'booked'),
      ...(scope.memberId
        ? []
        : [
            figureOf(
              enquiries,
              'costPerWin',
              spends.size ? {} : { note: 'Enter what you spend on each source' },
            ),
          ]),
    ],
    chart: rankingChart('Conversion by source', enquiries, sources, ['conversionPct']),
    table: sliceTable(enquiries, sources, {
      title: 'Sources',
      heading: 'Source',
      show: ['received', 'junk', 'open', 'won', 'conversionPct', 'booked', ...Object.keys(costs)],
      brief: ['received', 'won', 'conversionPct', 'costPerWin'],
      sort: descending('received'),
    }),
  };
}
