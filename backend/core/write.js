import { encode } from './columns.js';
import { conflict, unauthorized } from './errors.js';
import { insertPrepared, runPrepared } from './prepared.js';
import { inTransaction } from './transaction.js';

class Unchanged {
  constructor(result) {
    this.result = result;
  }
}

/** What a write returns when it finds its work already done and has written nothing. */
export const unchanged = (result) => new Unchanged(result);

/** The first result of a request that was sent before, or null after claiming nothing. */
async function earlierResult(db, businessId, { key, fingerprint }) {
  const [earlier] = await runPrepared(db, 'earlier result', { businessId, key }, (slots) =>
    db
      .selectFrom('idempotencyKeys')
      .select(['fingerprint', 'result'])
      .where((eb) => eb.and(slots)),
  );
  if (earlier && earlier.fingerprint !== fingerprint) {
    throw conflict('This Idempotency-Key was already used for a different request');
  }
  return earlier && unchanged(earlier.result.value);
}

const raiseRevision = (db, id) =>
  runPrepared(db, 'raise revision', { id }, (slots) =>
    db
      .updateTable('businesses')
      .set((eb) => ({ revision: eb('revision', '+', eb.lit(1)) }))
      .where('id', '=', slots.id)
      .returningAll(),
  );

/**
 * The one write path. Raising the business's revision first lines up its writers on both engines,
 * which is what keeps numbers gapless and receipts within the balance.
 *
 * `work(tx)` gets the context with the transaction as `db`, the whole `business` and a fresh `now`.
 * Its result is stored under the request's idempotency key, so it holds ids and counts, never
 * personal details.
 */
export async function write(ctx, work) {
  const businessId = ctx.business.id;
  const noted = { numbers: [], erased: [] };
  let result;
  try {
    result = await inTransaction(ctx.db, async (db) => {
      const [business] = await raiseRevision(db, businessId);
      if (!business) throw unauthorized();
      const earlier = ctx.idempotency && (await earlierResult(db, businessId, ctx.idempotency));
      if (earlier) {
        ctx.idempotency.repeated = true;
        throw earlier;
      }

      const now = ctx.clock.now();
      const outcome = await work({ ...ctx, ...noted, db, business, now });
      if (outcome instanceof Unchanged && !ctx.idempotency) throw outcome;
      const value = outcome instanceof Unchanged ? outcome.result : outcome;
      if (ctx.idempotency) {
        const row = encode({ businessId, ...ctx.idempotency, result: { value }, createdAt: now });
        await insertPrepared(db, 'idempotencyKeys', row);
      }
      return value;
    });
  } catch (thrown) {
    // Thrown to roll the revision back: a repeat changes nothing, not even that.
    if (thrown instanceof Unchanged) return thrown.result;
    throw thrown;
  }
  if (noted.numbers.length || noted.erased.length) await ctx.onCommit?.({ businessId, ...noted });
  return result;
}
