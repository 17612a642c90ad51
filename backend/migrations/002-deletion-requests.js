/** A request outlives its business, as the proof of deletion, so it has no foreign key and holds only ids. */
export async function up(db) {
  const required = (column) => column.notNull();
  await db.schema
    .createTable('deletionRequests')
    .addColumn('businessId', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('memberId', 'text', required)
    .addColumn('scope', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('requestedAt', 'bigint', required)
    .addColumn('purgeAt', 'bigint', required)
    .addPrimaryKeyConstraint('deletionRequestsKey', ['businessId', 'id'])
    .execute();
}
