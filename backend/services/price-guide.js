import { DAY } from '#domain/days.js';
import { rowsWhere } from './reading.js';
import { loadRow } from './storing.js';

const RECENT_WINS = 10;

/** What this business's last won moves on the same route, with the same goods, were quoted before GST. */
export async function priceGuide(ctx, id) {
  const { route, goodsType } = await loadRow(ctx, 'enquiries', id);
  if (!route || !goodsType) return { count: 0, low: null, high: null, lastQuotationId: null };

  const alike = (status, conditions) =>
    rowsWhere(ctx, 'enquiries', [
      ['route', '=', route],
      ['status', '=', status],
      ['id', '!=', id],
      ...conditions,
    ])
      .where((eb) => eb(eb.fn('lower', ['r.goodsType']), '=', eb.fn('lower', [eb.val(goodsType)])))
      .leftJoin('quotations as q', (join) =>
        join.onRef('q.businessId', '=', 'r.businessId').onRef('q.enquiryId', '=', 'r.id'),
      )
      .select(['q.id', 'q.taxable'])
      .orderBy('r.createdAt', 'desc');

  const wins = await alike('won', [['closedAt', '>=', ctx.now - 365 * DAY]])
    // An enquiry that was cancelled and won again has two accepted quotations; only the live one counts.
    .where((eb) => eb.and([eb('q.status', '=', 'accepted'), eb('q.decidedAt', '=', eb.ref('r.closedAt'))]))
    .limit(RECENT_WINS)
    .execute();
  const last =
    wins[0] ?? (await alike('quoted', []).where('q.status', '=', 'sent').limit(1).executeTakeFirst());
  const prices = wins.map((win) => win.taxable).sort((a, b) => a - b);
  return {
    count: wins.length,
    low: prices[0] ?? null,
    high: prices.at(-1) ?? null,
    lastQuotationId: last?.id ?? null,
  };
}
