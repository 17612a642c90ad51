import { sql } from 'kysely';
import { receivedEnquiries } from '../parts/lists.js';
import { CONVERSION, conversionFigure, WON_VALUE } from '../parts/measures.js';
import { byValue, ranked, rankingChart, sliceTable } from '../parts/slices.js';
import { descending } from '../parts/tables.js';
import { figureOf, tallyAndCompare } from '../parts/tally.js';

export const counted =
  'Enquiries received in the range, by their two cities. Conversion is won ÷ received, leaving out junk and duplicates. Typical price is the median, before GST, of the accepted quotations of those that are still won.';

const MEASURES = {
  ...CONVERSION,
  typicalPrice: {
    label: 'Typical price',
    kind: 'money',
    median: sql.ref('wonPrice'),
    filters: { status: 'won' },
  },
  booked: WON_VALUE,
};

export async function compute(ctx, scope) {
  const enquiries = await tallyAndCompare(ctx, scope, receivedEnquiries(scope), MEASURES, {
    by: ['route'],
    compared: Object.keys(CONVERSION),
  });
  const routes = ranked(
    byValue(enquiries, 'route', (route) => route ?? 'Route not noted'),
    'received',
  );
  return {
    figures: [
      figureOf(enquiries, 'received'),
      conversionFigure(enquiries),
      figureOf(enquiries, 'typicalPrice', { note: 'Before GST' }),
      figureOf(enquiries, 'booked'),
    ],
    chart: rankingChart('Busiest routes', enquiries, routes, ['received']),
    table: sliceTable(enquiries, routes, {
      title: 'Routes',
      heading: 'Route',
      show: ['received', 'won', 'conversionPct', 'typicalPrice', 'booked'],
      brief: ['received', 'won', 'conversionPct', 'typicalPrice'],
      sort: descending('received'),
    }),
  };
}
