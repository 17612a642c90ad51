import { sql } from 'kysely';

/**
 * Copies facts that never change once set to the rows that reports count, which spares a lookup for
 * each row: a receipt's invoice day and due date, and the price before GST that won an enquiry.
 */
const copies = (text) => [
  sql`alter table "receipts" add column "invoiceDay" ${text}`,
  sql`alter table "receipts" add column "invoiceDueDate" ${text}`,
  sql`update "receipts" set "invoiceDay" = i."issuedDay", "invoiceDueDate" = i."dueDate"
    from "invoices" i where i."businessId" = "receipts"."businessId" and i."id" = "receipts"."invoiceId"`,
  sql`alter table "enquiries" add column "wonPrice" bigint`,
  // An enquiry that was cancelled and won again has two accepted quotations; the one that closed it counts.
  sql`update "enquiries" set "wonPrice" = (
      select max(q."taxable") from "quotations" q
      where q."businessId" = "enquiries"."businessId" and q."decidedAt" = "enquiries"."closedAt"
        and q."enquiryId" = "enquiries"."id" and q."status" = 'accepted')
    where "status" = 'won'`,
];

/** Each follows `businessId`, and replaces any index of its name. */
const INDEXES = {
  enquiries: {
    Figures: `createdDay assigneeId status lostReason source route quotedTotal createdAt contactedAt surveyedAt
      quotedAt closedAt wonPrice`,
    Count: 'status',
    Search: 'createdAt id search',
  },
  jobs: { Customer: 'customerId createdAt id status createdDay' },
  receipts: {
    Figures: `date mode createdBy status amount invoiceDay invoiceDueDate customerId invoiceId number
      createdAt id`,
  },
};

/** A process of the earlier release that shares the database is refused, rather than leaving a figure short. */
const GUARDS = [
  sql`alter table "receipts" alter column "invoiceDay" set not null`,
  sql`alter table "enquiries" add constraint "enquiriesPriced"
    check ("status" <> 'won' or "wonPrice" is not null) not valid`,
];

export async function up(db, engine) {
  const statements =
    engine === 'postgres' ? [...copies(sql`text collate "C"`), ...GUARDS] : copies(sql`text`);
  for (const statement of statements) await statement.execute(db);
  await db.schema.dropIndex('quotationsDecided').ifExists().execute();
  for (const [table, indexes] of Object.entries(INDEXES)) {
    for (const [suffix, columns] of Object.entries(indexes)) {
      await db.schema
        .dropIndex(table + suffix)
        .ifExists()
        .execute();
      await db.schema
        .createIndex(table + suffix)
        .on(table)
        .columns(`businessId ${columns}`.split(/\s+/))
        .execute();
    }
  }
}
