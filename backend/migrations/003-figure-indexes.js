import { sql } from 'kysely';

const words = (list) => list.split(/\s+/);

/**
 * Figures are counted from current rows, so each index holds every column that they read. Each follows
 * `businessId`, and most start with the day that a range bounds; the columns that are grouped by come
 * next. `createdAt id` lets the list behind a figure be put in order from the index alone.
 */
const INDEXES = {
  enquiries: {
    Figures: `createdDay assigneeId status lostReason source route createdAt contactedAt surveyedAt quotedAt
      closedAt quotedTotal id`,
  },
  scheduleItems: { Figures: 'day assigneeId at doneAt dropped done' },
  quotations: {
    Figures: 'issuedDay status validUntil createdBy decidedAt subtotal discount total createdAt id',
    Decided: 'decidedAt enquiryId status taxable',
  },
  jobs: {
    Figures: 'createdDay status customerId invoiceCount agreedAmount billed',
    Pickup: 'pickupDate status',
  },
  bilties: { Figures: 'issuedDay payBasis status packages freight createdAt id' },
  invoices: {
    Figures: `issuedDay taxPct reverseCharge status customerGstin customerId number taxable cgst sgst igst
      roundOff total paid balance dueDate createdAt id`,
    Owed: 'status dueDate balance',
  },
  receipts: { Figures: 'date mode createdBy status amount customerId invoiceId createdAt id' },
};

// Without statistics, SQLite would rather scan a whole index that has a query's columns than seek in one
// that lacks some. A partial index is offered only to the queries that bound its first column.
const OFTEN_EMPTY = ['issuedDay', 'decidedAt', 'pickupDate'];

export async function up(db) {
  for (const [table, indexes] of Object.entries(INDEXES)) {
    for (const [suffix, columns] of Object.entries(indexes)) {
      const [first] = words(columns);
      const index = db.schema
        .createIndex(table + suffix)
        .on(table)
        .columns(words(`businessId ${columns}`));
      await (OFTEN_EMPTY.includes(first) ? index.where(sql.ref(first), 'is not', null) : index).execute();
    }
  }
}
