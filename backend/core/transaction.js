/** Runs `work(db)` in a transaction, which knows its `engine` as the database does. */
export function inTransaction(database, work, isolation) {
  const transaction = database.transaction();
  return (isolation ? transaction.setIsolationLevel(isolation) : transaction).execute((db) =>
    work(Object.assign(db, { engine: database.engine })),
  );
}
