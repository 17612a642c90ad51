/**
 * Every report's totals worked out a second way: from the records that the API lists, with plain loops,
 * and with none of the product's rules or date code.
 */

const istDay = (instant) => new Date(instant).toLocaleDateString('en-CA', { timeZone: 'Asia/Kolkata' });
const total = (rows, field) => rows.reduce((sum, row) => sum + (row[field] ?? 0), 0);
const having = (rows, field, ...values) => rows.filter((row) => values.includes(row[field]));
const percent = (part, whole) => (whole ? Math.round((1000 * part) / whole) / 10 : null);
const between = (earlier, later) => Date.parse(later) - Date.parse(earlier);

function median(numbers) {
  const sorted = numbers.toSorted((a, b) => a - b);
  const half = sorted.length >> 1;
  if (!sorted.length) return null;
  return sorted.length % 2 ? sorted[half] : Math.round((sorted[half - 1] + sorted[half]) / 2);
}

const PATHS = [
  'enquiries',
  'schedule-items',
  'quotations',
  'jobs',
  'bilties',
  'invoices',
  'receipts',
  'source-spend',
];

export async function booksOf(owner, now) {
  const books = { today: istDay(now) };
  for (const path of PATHS) books[path] = (await owner.get(`/${path}?limit=200`)).items;
  return books;
}

function conversion(enquiries) {
  const won = having(enquiries, 'status', 'won').length;
  const leads = enquiries.length - having(enquiries, 'lostReason', 'junk', 'duplicate').length;
  return { received: enquiries.length, won, conversionPct: percent(won, leads) };
}

function spendOver({ from, to }, spends) {
  return spends.reduce((sum, { month, amount }) => {
    const length = new Date(Date.UTC(month.slice(0, 4), month.slice(5), 0)).getUTCDate();
    const days = Array.from({ length }, (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`);
    return sum + Math.round((amount * days.filter((day) => day >= from && day <= to).length) / length);
  }, 0);
}

export function recount(books, range) {
  const within = (rows, field) =>
    rows.filter((row) => row[field] && istDay(row[field]) >= range.from && istDay(row[field]) <= range.to);
  const issued = books.invoices.filter((invoice) => invoice.number && !invoice.voidedAt);
  const kept = books.receipts.filter((receipt) => !receipt.cancelledAt);
  const paidBy = (invoice, day) =>
    total(
      having(kept, 'invoiceId', invoice.id).filter(({ date }) => date <= day),
      'amount',
    );
  const balances = issued
    .filter((invoice) => istDay(invoice.issuedAt) <= range.to)
    .map((invoice) => ({ owed: invoice.total - paidBy(invoice, range.to) }))
    .filter(({ owed }) => owed > 0);

  const invoices = within(issued, 'issuedAt');
  const receipts = within(kept, 'date');
  const enquiries = within(books.enquiries, 'createdAt');
  const lost = having(enquiries, 'status', 'lost');
  const jobs = within(books.jobs, 'createdAt');
  const bilties = within(books.bilties, 'issuedAt');
  const offered = books.quotations.filter(({ number, status }) => number && status !== 'replaced');
  const quotations = within(offered, 'issuedAt');
  const lastOffer = ({ id }) =>
    having(offered, 'enquiryId', id)
      .sort((a, b) => a.number.localeCompare(b.number))
      .at(-1) ?? [];
  const liveJobs = (rows) => rows.filter(({ status }) => status !== 'cancelled');
  const wins = enquiries
    .flatMap(({ id }) => liveJobs(having(books.jobs, 'enquiryId', id)))
    .flatMap(({ quotationId }) => having(books.quotations, 'id', quotationId));
  const booked = total(wins, 'total');

  const settledInTime = (item) => item.doneAt && istDay(item.doneAt) <= istDay(item.at);
  const items = within(books['schedule-items'], 'at');
  const onTime = items.filter((item) => settledInTime(item) && !item.dropped).length;
  const due = onTime + items.filter((item) => !settledInTime(item) && istDay(item.at) < books.today).length;
  const waits = enquiries.map(({ createdAt, contactedAt }) => between(createdAt, contactedAt));
  const spend = spendOver(range, books['source-spend']);
  const paid = invoices.reduce((sum, invoice) => sum + paidBy(invoice, books.today), 0);
  const sums = (rows, ...fields) => Object.fromEntries(fields.map((field) => [field, total(rows, field)]));

  return {
    revenue: {
      count: invoices.length,
      ...sums(invoices, 'taxable', 'roundOff', 'total'),
      tax: total(invoices, 'cgst') + total(invoices, 'sgst') + total(invoices, 'igst'),
      paid,
      balance: total(invoices, 'total') - paid,
    },
    collections: { count: receipts.length, total: total(receipts, 'amount') },
    outstanding: { count: balances.length, total: total(balances, 'owed') },
    gst: {
      count: invoices.length,
      ...sums(invoices, 'taxable', 'cgst', 'sgst', 'igst', 'roundOff', 'total'),
    },
    customers: {
      revenue: total(invoices, 'total'),
      collected: total(receipts, 'amount'),
      balance: total(balances, 'owed'),
    },
    funnel: {
      ...conversion(enquiries),
      surveyed: enquiries.filter(({ id }) =>
        having(books['schedule-items'], 'enquiryId', id).some(
          (item) => item.type === 'survey' && item.done && !item.dropped,
        ),
      ).length,
      quoted: enquiries.filter(({ id }) =>
        having(books.quotations, 'enquiryId', id).some(({ number }) => number),
      ).length,
      lost: lost.length,
      open: having(enquiries, 'status', 'new', 'surveyed', 'quoted').length,
    },
    sources: {
      ...conversion(enquiries),
      booked,
      spend: spend || null,
      costPerWin: spend && wins.length ? Math.round(spend / wins.length) : null,
    },
    staff: {
      ...conversion(enquiries),
      booked,
      due,
      onTimePct: percent(onTime, due),
      firstResponse: median(waits.filter((wait) => wait > 0)),
    },
    lost: { count: lost.length, quotedValue: total(lost.flatMap(lastOffer), 'total') },
    routes: { ...conversion(enquiries), booked, typicalPrice: median(wins.map(({ taxable }) => taxable)) },
    quotations: { count: quotations.length, ...sums(quotations, 'total', 'discount') },
    jobs: {
      count: jobs.length,
      booked: total(liveJobs(jobs), 'agreedAmount'),
      billed: total(
        jobs.flatMap(({ id }) => having(issued, 'jobId', id)),
        'total',
      ),
    },
    bilties: { count: bilties.length, ...sums(bilties, 'packages', 'freight') },
  };
}
