import { shift } from '#domain/ranges.js';
import { isOwner } from '../core/guard.js';
import { billedInvoices, collectedReceipts, receivedEnquiries } from './parts/lists.js';
import { COLLECTED, CONVERSION, REVENUE } from './parts/measures.js';
import { byPeriod, trendChart } from './parts/slices.js';
import { only, tally } from './parts/tally.js';

const CHART_MONTHS = 6;

async function monthlyChart(ctx, scope, title, listOf, measures) {
  const range = { from: shift(scope.range.from, 'month', 1 - CHART_MONTHS), to: scope.today };
  const days = await tally(ctx, listOf({ ...scope, range }), measures, { by: ['day'] });
  return trendChart(title, days, byPeriod(days, { range, group: 'month' }), Object.keys(measures));
}

/** The dashboard's chart: money for an owner, and their own enquiries for staff. */
export async function monthsChart(ctx, scope) {
  if (!isOwner(ctx)) {
    const measures = only(CONVERSION, ['received', 'won']);
    return monthlyChart(ctx, scope, 'My enquiries by month', receivedEnquiries, measures);
  }
  const title = 'Revenue and collections by month';
  const [billed, paid] = await Promise.all([
    monthlyChart(ctx, scope, title, billedInvoices, only(REVENUE, ['total'])),
    monthlyChart(ctx, scope, title, collectedReceipts, COLLECTED),
  ]);
  return {
    ...billed,
    series: [...billed.series, ...paid.series],
    points: billed.points.map((point, month) => ({
      ...point,
      bars: [...point.bars, ...paid.points[month].bars],
    })),
  };
}
