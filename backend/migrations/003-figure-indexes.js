import { sql } from 'kysely';

const words = (list) => list.split(/\s+/);

/** With these, a report's rows and the list behind a figure are put in order from the index alone. */
const IN_ORDER = 'issuedAt number createdAt id';

/**
 * Figures are counted from current rows, so each index holds every column that they read. Each follows
 * `businessId`, and most start with the day that a range bounds; the columns that are grouped by come
 * next.
 */
const INDEXES = {
  enquiries: {
    Figures: `createdDay assigneeId status lostReason source route createdAt contactedAt surveyedAt quotedAt
      closedAt quotedTotal id`,
  },
  scheduleItems: { Figures: 'day assigneeId at doneAt dropped done' },
  quotations: {
    Figures: `issuedDay status validUntil createdBy decidedAt subtotal discount total ${IN_ORDER}`,
    Decided: 'decidedAt enquiryId status taxable',
  },
  jobs: {
    Figures: 'createdDay status customerId invoiceCount agreedAmount billed createdAt id',
    Pickup: 'pickupDate status',
  },
  bilties: { Figures: `issuedDay payBasis status packages freight ${IN_ORDER}` },
  invoices: {
    Figures: `issuedDay taxPct reverseCharge status customerGstin customerId taxable cgst sgst igst
      roundOff total paid balance dueDate ${IN_ORDER}`,
    Owed: 'status dueDate balance',
  },
  receipts: { Figures: 'date mode createdBy status amount customerId invoiceId number createdAt id' },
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
