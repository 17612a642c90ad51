import { setImmediate } from 'node:timers/promises';
import { inTransaction } from './transaction.js';

/** Runs `read(ctx)` on one unchanging view of the data, so that figures from several queries agree. */
export const inSnapshot = (ctx, read) =>
  inTransaction(ctx.db, (db) => read({ ...ctx, db }), ctx.db.engine === 'postgres' && 'repeatable read');

/** A snapshot for long reads, in which `sideBySide` may take a second connection. */
export const inSharedSnapshot = (ctx, read) => inSnapshot({ ...ctx, inTwinOf: ctx.db.inTwinOf }, read);

/** The answers of two reads of a snapshot. They are made at once if it can take a second connection. */
export async function sideBySide({ inTwinOf, ...ctx }, first, second) {
  const answers = inTwinOf
    ? // SQLite blocks this thread, so the second read's queries must be on their way before the first starts.
      [setImmediate(ctx).then(first), inTwinOf(ctx.db, (db) => second({ ...ctx, db }))]
    : [first(ctx), second(ctx)];
  // If one fails, the snapshot must still outlive the other.
  await Promise.allSettled(answers);
  return Promise.all(answers);
}
