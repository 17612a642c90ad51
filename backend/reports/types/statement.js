import { addDays } from '#domain/days.js';
import { PAYMENT_MODES } from '#domain/statuses.js';
import { invalid } from '../../core/errors.js';
import { billedInvoices, collectedReceipts, record, rowsOfList } from '../parts/lists.js';
import { column, rowsTable } from '../parts/tables.js';
import { adding, figureOf, tally } from '../parts/tally.js';

export const counted =
  'Invoices by their day of issue and receipts by their date. Void invoices and cancelled receipts are left out.';

const columns = [
  column('date', 'Date', 'day', { brief: true }),
  column('entry', 'Entry', 'text', { brief: true }),
  column('billed', 'Billed', 'money', { brief: true }),
  column('received', 'Received', 'money', { brief: true }),
  column('balance', 'Balance', 'money', { brief: true }),
];

async function movementIn(ctx, scope) {
  const invoices = await tally(ctx, billedInvoices(scope), { billed: adding('Billed', 'total') });
  const receipts = await tally(ctx, collectedReceipts(scope), { received: adding('Received', 'amount') });
  return { invoices, receipts, net: invoices.values.billed - receipts.values.received };
}

/** By day; on one day, invoices come before the receipts that pay them. */
async function entriesOf(ctx, { invoices, receipts }) {
  const billed = await rowsOfList(ctx, invoices.list)
    .select(['id', 'number', 'issuedDay', 'total'])
    .orderBy('issuedAt')
    .orderBy('number')
    .execute();
  const received = await rowsOfList(ctx, receipts.list)
    .select(['id', 'number', 'date', 'amount', 'mode', 'invoiceNumber'])
    .orderBy('createdAt')
    .orderBy('number')
    .execute();
  return [
    ...billed.map(({ id, number, issuedDay, total }) => ({
      id,
      date: issuedDay,
      entry: `Invoice ${number}`,
      billed: total,
      received: null,
      opens: record('invoices', id),
    })),
    ...received.map(({ id, number, date, amount, mode, invoiceNumber }) => ({
      id,
      date,
      entry: `Receipt ${number}, ${PAYMENT_MODES[mode]}, for ${invoiceNumber}`,
      billed: null,
      received: amount,
      opens: record('receipts', id),
    })),
  ].sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
}

export async function compute(ctx, scope) {
  const { customerId, range } = scope;
  if (!customerId) throw invalid({ customerId: 'Choose a customer' });
  const { net: opening } = await movementIn(ctx, { customerId, range: { to: addDays(range.from, -1) } });
  const movement = await movementIn(ctx, scope);
  const { invoices, receipts } = movement;

  const first = {
    id: 'opening',
    date: range.from,
    entry: 'Opening balance',
    billed: null,
    received: null,
    opens: null,
  };
  let balance = opening;
  const rows = [first, ...(await entriesOf(ctx, movement))].map((row) => {
    balance += row.billed - row.received;
    return { ...row, balance };
  });
  const balanceFigure = (key, label, value) => ({ key, label, kind: 'money', value, opens: null });
  return {
    figures: [
      balanceFigure('opening', 'Opening balance', opening),
      figureOf(invoices, 'billed'),
      figureOf(receipts, 'received'),
      balanceFigure('closing', 'Closing balance', balance),
    ],
    table: rowsTable({
      title: 'Entries',
      columns,
      rows,
      totals: { ...invoices.values, ...receipts.values, balance },
    }),
  };
}
