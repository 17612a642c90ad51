/**
 * Every report. `filters` are the query parameters that narrow it, `range` is its usual preset, and
 * `trend` says that it can be grouped by period. An `asOfDay` report reads only the range's last day.
 * The statement needs its `customerId`, so it is opened from a customer and is not `listed`.
 */
const ENQUIRY_FILTERS = ['memberId', 'source'];

const financial = (report) => ({ ownerOnly: true, listed: true, range: 'this_month', ...report });
const operational = (report) => ({ ...financial(report), ownerOnly: false });

export const REPORTS = {
  revenue: financial({
    title: 'Revenue',
    purpose: 'What was billed, with paid and balance',
    filters: ['customerId'],
    trend: true,
  }),
  collections: financial({
    title: 'Collections',
    purpose: 'What came in, by mode and by who took it',
    filters: ['memberId', 'customerId'],
    trend: true,
  }),
  outstanding: financial({
    title: 'Outstanding',
    purpose: 'Who owes what, and for how long',
    filters: ['customerId', 'age'],
    range: 'today',
    asOfDay: true,
  }),
  gst: financial({
    title: 'GST',
    purpose: 'The sheet for your accountant',
    filters: ['customerId'],
    range: 'last_month',
  }),
  customers: financial({
    title: 'Customers',
    purpose: 'Revenue, balance and repeat business by customer',
    filters: [],
    range: 'this_year',
  }),
  statement: financial({
    title: 'Statement of account',
    purpose: "One customer's invoices and receipts, with the running balance",
    filters: ['customerId'],
    range: 'this_year',
    listed: false,
  }),
  funnel: operational({
    title: 'Enquiry funnel',
    purpose: 'How far enquiries get, and where they drop',
    filters: ENQUIRY_FILTERS,
    trend: true,
  }),
  sources: operational({
    title: 'Enquiry sources',
    purpose: 'Which sources bring work',
    filters: ['memberId'],
  }),
  staff: operational({
    title: 'Staff',
    purpose: 'Who answers quickly, follows up and closes',
    filters: [],
  }),
  lost: operational({ title: 'Lost enquiries', purpose: 'Why work is lost', filters: ENQUIRY_FILTERS }),
  routes: operational({
    title: 'Routes',
    purpose: 'Where people want to move, and how often you win',
    filters: ENQUIRY_FILTERS,
    range: 'this_year',
  }),
  quotations: operational({
    title: 'Quotations',
    purpose: 'Sent, accepted, rejected and expired',
    filters: ['memberId', 'customerId'],
    trend: true,
  }),
  jobs: operational({
    title: 'Jobs',
    purpose: 'Bookings by status and date, and what is still to invoice',
    filters: ['customerId'],
    trend: true,
  }),
  bilties: operational({
    title: 'Bilty register',
    purpose: 'Every bilty with its vehicle, route and packages',
    filters: ['customerId'],
    trend: true,
  }),
};

export const FILTER_LABELS = { memberId: 'Staff', source: 'Source', customerId: 'Customer', age: 'Age' };

/** The ages of dues, in days past the due date; both ends are included. */
export const AGES = {
  not_due: { label: 'Not due', most: 0 },
  days_1_30: { label: '1–30 days', least: 1, most: 30 },
  days_31_60: { label: '31–60 days', least: 31, most: 60 },
  days_61_90: { label: '61–90 days', least: 61, most: 90 },
  over_90: { label: 'Over 90 days', least: 91 },
};

/** The rows of one answer: unless asked otherwise, and at most. A PDF holds one answer. */
export const USUAL_ROWS = 200;
export const MAX_ROWS = 2000;
