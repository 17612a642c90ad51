import { sql } from 'kysely';

/**
 * Instants are epoch milliseconds, days are IST text, amounts are paise, flags are 0 or 1, and lists
 * are JSON text. In a column list, `!` marks a column that cannot be null.
 */
const moveColumns = {
  text: 'fromCity toCity pickupAddress dropAddress pickupFloor dropFloor',
  flag: 'pickupLift dropLift',
};

/** Every row of these belongs to a business, has a client-chosen id, and notes the revision that last changed it. */
const RECORD_TABLES = {
  members: { text: 'authUserId identity role! name!', flag: 'active!' },
  invites: { text: 'name! identity!' },
  customers: { text: 'name phone altPhone email address stateCode gstin notes search!', int: 'erasedAt' },
  enquiries: {
    refs: { 'customerId!': 'customers', 'assigneeId!': 'members', 'createdBy!': 'members' },
    text: `status! source createdDay! moveDate route goodsType lostReason nextType quoteValidUntil number!
      ${moveColumns.text} lostNote mergedIntoId otherSources! importKey search! accessNotes inventory! note`,
    int: 'contactedAt surveyedAt quotedAt closedAt nextAt quotedTotal',
    flag: `hasVehicle! ${moveColumns.flag}`,
  },
  scheduleItems: {
    refs: { 'enquiryId!': 'enquiries', 'customerId!': 'customers', 'assigneeId!': 'members' },
    text: 'type! day! note',
    int: 'at! doneAt',
    flag: 'done! dropped!',
  },
  history: {
    refs: { 'memberId!': 'members' },
    text: 'kind! resource! recordId! enquiryId jobId from to note',
    int: 'at!',
  },
  quotations: {
    refs: { 'enquiryId!': 'enquiries', 'customerId!': 'customers', 'createdBy!': 'members' },
    text: 'status! number issuedDay validUntil! search! notes items! frozen',
    int: 'version! discount! subtotal! taxable! tax! total! issuedAt decidedAt',
    real: 'taxPct!',
    flag: 'reverseCharge!',
  },
  jobs: {
    refs: {
      'customerId!': 'customers',
      enquiryId: 'enquiries',
      quotationId: 'quotations',
      'createdBy!': 'members',
    },
    text: `status! createdDay! pickupDate deliveryDate ${moveColumns.text} floorInfo search!`,
    int: 'agreedAmount invoiceCount! billed!',
    flag: moveColumns.flag,
  },
  comments: { refs: { 'jobId!': 'jobs', 'authorId!': 'members' }, text: 'text!', int: 'at!' },
  bilties: {
    refs: { 'jobId!': 'jobs', 'customerId!': 'customers' },
    text: `status! number issuedDay payBasis! fromCity toCity vehicleNo driverName driverPhone goods ewayBillNo
      consignor consignee search! remarks frozen`,
    int: 'version! packages declaredValue freight issuedAt',
    real: 'weightKg',
  },
  packingSlips: { refs: { 'jobId!': 'jobs', 'customerId!': 'customers' }, text: 'items!', int: 'version!' },
  carReports: {
    refs: { 'jobId!': 'jobs', 'customerId!': 'customers' },
    text: 'make regNo fuel signatureKey signedBy photoKeys! damages!',
    int: 'version! at! odometer',
    real: 'lat lng',
  },
  invoices: {
    refs: { 'jobId!': 'jobs', 'customerId!': 'customers', 'createdBy!': 'members' },
    text: 'status! number issuedDay dueDate placeOfSupply customerGstin sac! voidReason search! notes items! frozen',
    int: 'version! discount! subtotal! taxable! cgst! sgst! igst! roundOff! total! paid! balance! issuedAt voidedAt',
    real: 'taxPct!',
    flag: 'reverseCharge!',
  },
  receipts: {
    refs: { 'invoiceId!': 'invoices', 'jobId!': 'jobs', 'customerId!': 'customers', 'createdBy!': 'members' },
    text: 'status! number! invoiceNumber! date! mode! reference cancelReason search! frozen!',
    int: 'amount! cancelledAt',
  },
};

/** The other tables of a business, with the rest of each one's key. */
const BUSINESS_TABLES = {
  counters: { key: 'series year', text: 'series!', int: 'year! next!' },
  idempotencyKeys: { key: 'key', text: 'key! fingerprint! result!', int: 'createdAt!' },
  removals: { key: 'revision resource id', text: 'resource! id!', int: 'revision!' },
  sourceSpend: { key: 'month source', text: 'source! month!', int: 'amount!' },
};

const SHARED_TABLES = {
  secrets: { key: 'name', text: 'name! value!' },
  users: { key: 'id', text: 'id! identity!', int: 'createdAt!' },
  sessions: { key: 'id', text: 'id! userId!', int: 'generation! createdAt! usedAt!' },
  signInCodes: { key: 'identity', text: 'identity! hash!', int: 'tries! sentAt!' },
  attempts: { key: 'key', text: 'key!', int: 'count! resetAt!' },
  businesses: {
    key: 'id',
    text: 'id! name! gstin stateCode! address! phone! logoKey prefixes! sac! bankDetails upiId terms sources! templates!',
    int: 'revision! createdAt!',
    real: 'defaultTaxPct!',
    flag: 'numbersConfirmed!',
  },
};

const CHECKS = {
  invoices: sql`paid >= 0 and paid <= total`,
  receipts: sql`amount > 0`,
};

const NEWEST = 'createdAt id';
const NUMBERED = { Number: { unique: 'number' } };
const CHANGED = { Changed: 'revision' };
const OF_JOB = { Job: `jobId ${NEWEST}`, Customer: `customerId ${NEWEST}` };

/** Each follows `businessId`. Columns after `id` let a filter or a search run in the index alone. */
const INDEXES = {
  customers: { Recent: `${NEWEST} erasedAt search`, Phone: 'phone', AltPhone: 'altPhone', ...CHANGED },
  enquiries: {
    Recent: `${NEWEST} status source moveDate assigneeId search`,
    Status: `status ${NEWEST} nextAt contactedAt quoteValidUntil moveDate quotedTotal source assigneeId search`,
    Customer: `customerId ${NEWEST}`,
    Route: `route status ${NEWEST}`,
    Imported: { unique: 'importKey' },
    ...NUMBERED,
    ...CHANGED,
  },
  scheduleItems: {
    Due: 'at id',
    Open: 'done at id assigneeId',
    Enquiry: 'enquiryId at id',
    Customer: 'customerId',
    ...CHANGED,
  },
  history: { Enquiry: 'enquiryId at id', Job: 'jobId at id' },
  quotations: {
    Recent: `${NEWEST} status search`,
    Enquiry: `enquiryId ${NEWEST}`,
    Customer: OF_JOB.Customer,
    ...NUMBERED,
    ...CHANGED,
  },
  jobs: {
    Recent: `${NEWEST} status search`,
    Status: `status ${NEWEST} invoiceCount`,
    Customer: OF_JOB.Customer,
    Enquiry: 'enquiryId',
    Quotation: { unique: 'quotationId' },
    ...CHANGED,
  },
  comments: { Job: 'jobId at id' },
  bilties: { Recent: `${NEWEST} status search`, ...OF_JOB, ...NUMBERED },
  packingSlips: OF_JOB,
  carReports: OF_JOB,
  invoices: { Recent: `${NEWEST} status search`, Status: `status ${NEWEST}`, ...OF_JOB, ...NUMBERED },
  receipts: { Recent: `${NEWEST} status search`, Invoice: 'invoiceId', ...OF_JOB, ...NUMBERED },
};

const words = (list = '') => list.split(/\s+/).filter(Boolean);
const bare = (column) => column.replace('!', '');

export async function up(db, engine) {
  // Byte order on both engines, so that cursors and the phone sort alike.
  const text = engine === 'postgres' ? sql`text collate "C"` : 'text';
  // Text comes last: SQLite reads a row from its start, and long text may spill to another page.
  const types = { int: 'bigint', real: 'double precision', flag: 'smallint', text };

  function table(name, columns, key) {
    let builder = db.schema.createTable(name);
    for (const [kind, type] of Object.entries(types)) {
      for (const column of words(columns[kind])) {
        builder = builder.addColumn(bare(column), type, (c) => (column.endsWith('!') ? c.notNull() : c));
      }
    }
    return builder.addPrimaryKeyConstraint(`${name}Key`, words(key));
  }

  const businessTable = (name, columns, key) =>
    table(
      name,
      { ...columns, text: `businessId! ${columns.text}` },
      `businessId ${key}`,
    ).addForeignKeyConstraint(`${name}Business`, ['businessId'], 'businesses', ['id']);

  for (const [name, columns] of Object.entries(SHARED_TABLES))
    await table(name, columns, columns.key).execute();
  for (const [name, columns] of Object.entries(BUSINESS_TABLES))
    await businessTable(name, columns, columns.key).execute();

  for (const [name, { refs = {}, ...columns }] of Object.entries(RECORD_TABLES)) {
    const all = {
      ...columns,
      text: `id! ${Object.keys(refs).join(' ')} ${columns.text}`,
      int: `revision! createdAt! ${columns.int ?? ''}`,
    };
    let builder = businessTable(name, all, 'id');
    for (const [column, target] of Object.entries(refs)) {
      builder = builder.addForeignKeyConstraint(
        `${name}_${bare(column)}`,
        ['businessId', bare(column)],
        target,
        ['businessId', 'id'],
      );
    }
    await (CHECKS[name] ? builder.addCheckConstraint(`${name}Sound`, CHECKS[name]) : builder).execute();
  }

  await businessTable('media', { text: 'key! type!', int: 'size! createdAt!' }, 'key')
    .addColumn('bytes', engine === 'postgres' ? 'bytea' : 'blob')
    .execute();

  const index = (name, on, columns) => db.schema.createIndex(name).on(on).columns(words(columns));
  for (const [name, indexes] of Object.entries(INDEXES)) {
    for (const [suffix, columns] of Object.entries(indexes)) {
      const builder = index(`${name}${suffix}`, name, `businessId ${columns.unique ?? columns}`);
      await (
        columns.unique ? builder.unique().where(sql.ref(columns.unique), 'is not', null) : builder
      ).execute();
    }
  }
  await index('usersIdentity', 'users', 'identity').unique().execute();
  await index('sessionsUser', 'sessions', 'userId').execute();
  await index('invitesIdentity', 'invites', 'identity').execute();
  // A person works in one business at a time.
  await index('membersUser', 'members', 'authUserId')
    .unique()
    .where(sql.ref('active'), '=', sql.lit(1))
    .execute();
}
