import { sql } from 'kysely';

/** Runs `read(ctx)` on one unchanging view of the data, so that figures from several queries agree. */
export function inSnapshot(ctx, read) {
  const transaction = ctx.db.transaction();
  const steady =
    ctx.db.engine === 'postgres' ? transaction.setIsolationLevel('repeatable read') : transaction;
  return steady.execute((db) => read({ ...ctx, db }));
}

/** A snapshot for long reads, in which `sideBySide` may take a second connection. */
export const inSharedSnapshot = (ctx, read) => inSnapshot({ ...ctx, spareDb: ctx.db.spare }, read);

/** The answers of two reads of a snapshot: made at once if it has a spare connection, otherwise in turn. */
export async function sideBySide({ spareDb, ...ctx }, first, second) {
  if (!spareDb) return [await first(ctx), await second(ctx)];
  const { rows } = await sql`select pg_export_snapshot() as name`.execute(ctx.db);
  const answers = [
    first(ctx),
    inSnapshot({ ...ctx, db: spareDb }, async (twin) => {
      await sql`set transaction snapshot ${sql.lit(rows[0].name)}`.execute(twin.db);
      return second(twin);
    }),
  ];
  // If one fails, the snapshot must still outlive the other.
  await Promise.allSettled(answers);
  return Promise.all(answers);
}
