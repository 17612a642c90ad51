import { usualSource } from '#domain/defaults.js';
import { scale } from '#domain/money.js';
import { daysIn, periodsOf, rangeAround } from '#domain/ranges.js';
import { allOf, rowsOf } from '../core/where.js';
import { write } from '../core/write.js';

/** What was entered for the months `from` to `to`, both included, newest first. */
export const listSpend = (ctx, { from, to }) =>
  rowsOf(ctx, 'sourceSpend')
    .select(['source', 'month', 'amount'])
    .$if(Boolean(from), (query) => query.where('month', '>=', from))
    .$if(Boolean(to), (query) => query.where('month', '<=', to))
    .orderBy('month', 'desc')
    .orderBy('source')
    .execute();

export const setSpend = (ctx, { source: typed, month, amount }) =>
  write(ctx, async (tx) => {
    const key = { businessId: tx.business.id, month, source: usualSource(typed, tx.business.sources) };
    await tx.db
      .deleteFrom('sourceSpend')
      .where(allOf(Object.entries(key).map(([field, value]) => [field, '=', value])))
      .execute();
    if (amount)
      await tx.db
        .insertInto('sourceSpend')
        .values({ ...key, amount })
        .execute();
    return { source: key.source, month, amount };
  });

const monthOf = (day) => day.slice(0, 7);

/** The spend of each source over a range. A month that is partly in it counts by its days. */
export async function spendBySource(ctx, range) {
  const months = new Map(periodsOf(range, 'month').map((period) => [monthOf(period.from), period]));
  const spends = new Map();
  for (const { source, month, amount } of await listSpend(ctx, {
    from: monthOf(range.from),
    to: monthOf(range.to),
  })) {
    const part = months.get(month);
    const share = scale(amount, daysIn(part), daysIn(rangeAround(part.from, 'month')));
    spends.set(source, (spends.get(source) ?? 0) + share);
  }
  return spends;
}
