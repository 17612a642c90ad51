/**
 * Figures are counted from current rows, so each index holds every column that they read. Each follows
 * `businessId` and starts with the day that a range bounds; the columns that are grouped by come next.
 */
const INDEXES = {
  enquiries: {
    Figures: `createdDay status lostReason source assigneeId route createdAt contactedAt surveyedAt quotedAt
      closedAt quotedTotal id`,
  },
  scheduleItems: { Figures: 'day assigneeId at doneAt dropped done' },
  quotations: { Figures: 'issuedDay status validUntil createdBy decidedAt subtotal discount total' },
  jobs: {
    Figures: 'createdDay status customerId invoiceCount agreedAmount billed',
    Pickup: 'pickupDate status',
  },
  bilties: { Figures: 'issuedDay payBasis status packages freight' },
  invoices: {
    Figures: `issuedDay taxPct reverseCharge status customerGstin customerId number taxable cgst sgst igst
      roundOff total paid balance`,
    Owed: 'status dueDate issuedDay balance customerId id',
  },
  receipts: { Figures: 'date mode createdBy status amount customerId invoiceId' },
};

export async function up(db) {
  for (const [table, indexes] of Object.entries(INDEXES)) {
    for (const [suffix, columns] of Object.entries(indexes)) {
      await db.schema
        .createIndex(table + suffix)
        .on(table)
        .columns(['businessId', ...columns.split(/\s+/)])
        .execute();
    }
  }
}
