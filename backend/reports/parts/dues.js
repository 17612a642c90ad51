import { addDays } from '#domain/days.js';
import { AGES } from '#domain/reports/catalogue.js';
import { asParameters, collectedReceipts, narrowed, rowsOfList, unpaidInvoices } from './lists.js';

/** The invoice filters for dues of one age on `day`. */
export function dueFilters(age, day) {
  const { least, most } = AGES[age];
  const daysAgo = (days) => (days === undefined ? null : addDays(day, -days));
  return asParameters({ dueFrom: daysAgo(most), dueTo: daysAgo(least) });
}

export const overdueFilters = (day) => ({ dueTo: addDays(day, -1) });

/**
 * A query for what was owed at the end of `day`, as `owed(id, customerId, dueDate, balance)`: today's
 * balances, with later receipts added back. An invoice may have several rows.
 */
export function owedOn(ctx, day, { customerId }) {
  const unpaid = rowsOfList(ctx, narrowed(unpaidInvoices({ customerId }), { to: day }));
  const paidSince = rowsOfList(ctx, collectedReceipts({ range: { from: addDays(day, 1) }, customerId }))
    .where('r.invoiceDay', '<=', day)
    .select(['r.invoiceId as id', 'r.customerId', 'r.invoiceDueDate as dueDate', 'r.amount as balance']);
  const owed = unpaid.select(['r.id', 'r.customerId', 'r.dueDate', 'r.balance']).unionAll(paidSince);
  return ctx.db.selectFrom(owed.as('owed'));
}
