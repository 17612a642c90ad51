import { sql } from 'kysely';
import { owedOn } from './dues.js';
import { joined, unjoined } from './joined.js';
import { billedInvoices, collectedReceipts, rowsOfList } from './lists.js';

/**
 * Customers' accounts for a range, as `{id, count, revenue, collected, balance}`. `rows()` is right once all
 * three kinds of entry are posted, in any order. Most customers have one invoice, so adding up here is
 * quicker than having the database group them.
 */
export function openAccounts({ range, lastDay }) {
  const accounts = new Map();
  function accountOf(id) {
    let account = accounts.get(id);
    if (!account) accounts.set(id, (account = { id, count: 0, revenue: 0, collected: 0, balance: 0 }));
    return account;
  }
  async function post(query, amounts, add) {
    const entry = sql`'"' || "customerId" || '",' || ${sql.join(amounts, sql` || ',' || `)}`;
    const { text } = await query.select(joined(entry).as('text')).executeTakeFirst();
    const entries = unjoined([text]);
    for (let place = 0; place < entries.length; place += 1 + amounts.length)
      add(accountOf(entries[place]), entries[place + 1], entries[place + 2]);
  }
  const inRange = (day) => sql`(${sql.ref(day)} between ${range.from} and ${range.to})`;

  return {
    rows: () => [...accounts.values()],
    /** What is paid on an invoice stands for its receipts, which spares fetching most of them. */
    postInvoices: (ctx) =>
      post(rowsOfList(ctx, billedInvoices({ range })), [sql`total`, sql`paid`], (account, total, paid) => {
        account.count += 1;
        account.revenue += total;
        account.collected += paid;
      }),
    /** Those that it gets wrong: one of the receipt and its invoice is in the range, and the other is not. */
    postStrayReceipts: (ctx) =>
      post(
        rowsOfList(ctx, collectedReceipts({})).where(inRange('date'), '<>', inRange('invoiceDay')),
        [sql`case when ${inRange('date')} then amount else -amount end`],
        (account, amount) => (account.collected += amount),
      ),
    postDues: (ctx) =>
      post(owedOn(ctx, lastDay, {}), [sql`balance`], (account, owed) => (account.balance += owed)),
  };
}
