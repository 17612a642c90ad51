import { DAY } from '#domain/days.js';
import { encode } from '../core/columns.js';
import { conflict, notFound } from '../core/errors.js';
import { isOwner } from '../core/guard.js';
import { rowsOf } from '../core/where.js';
import { unchanged, write } from '../core/write.js';
import { eraseProfile } from './profile-erasure.js';

export const GRACE = 7 * DAY;

const findRequest = (ctx, id) =>
  rowsOf(ctx, 'deletionRequests').selectAll().where('id', '=', id).executeTakeFirst();

/** A cancelled request is kept out of sight, so that neither a repeated call nor a restore revives it. */
function visibleRequests(ctx) {
  const live = rowsOf(ctx, 'deletionRequests').selectAll().where('status', '!=', 'cancelled');
  return isOwner(ctx) ? live : live.where('memberId', '=', ctx.member.id);
}

export async function listRequests(ctx) {
  const items = await visibleRequests(ctx).orderBy('requestedAt', 'desc').orderBy('id').execute();
  return { items, total: items.length, nextCursor: null };
}

export async function readRequest(ctx, id) {
  const request = await visibleRequests(ctx).where('id', '=', id).executeTakeFirst();
  if (!request) throw notFound('deletion request');
  return request;
}

export const closeRequest = (db, { businessId, id }, status) =>
  db
    .updateTable('deletionRequests')
    .set({ status })
    .where('businessId', '=', businessId)
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .execute();

/** A write on the request `id`, which the ledger then hears of. Resolves to the request. */
async function writeRequest(ctx, id, work) {
  await write(ctx, work);
  const request = await findRequest(ctx, id);
  await ctx.onCommit?.({ businessId: ctx.business.id, deletionRequests: [request] });
  return request;
}

const insertRequest = (tx, request) =>
  tx.db
    .insertInto('deletionRequests')
    .values(encode({ businessId: tx.business.id, memberId: tx.member.id, requestedAt: tx.now, ...request }))
    .execute();

async function scheduleBusinessDeletion(ctx, id) {
  await writeRequest(ctx, id, async (tx) => {
    const earlier = await findRequest(tx, id);
    if (earlier?.status === 'cancelled') throw conflict('This request was cancelled. Make a new one');
    if (earlier) return unchanged();
    if (
      await rowsOf(tx, 'deletionRequests').select('id').where('status', '=', 'pending').executeTakeFirst()
    ) {
      throw conflict('This business is already due to be deleted');
    }
    await insertRequest(tx, { id, scope: 'business', status: 'pending', purgeAt: tx.now + GRACE });
  });
  return readRequest(ctx, id);
}

/** Businesses that the person has left hold their name too. The present one goes last, with the sign-in. */
async function deleteProfiles(ctx, id) {
  const memberships = await ctx.db
    .selectFrom('members')
    .select(['id', 'businessId'])
    .where('authUserId', '=', ctx.user.id)
    .orderBy('active')
    .execute();
  let request;
  for (const member of memberships) {
    request = await writeRequest(
      { ...ctx, member, business: { id: member.businessId }, idempotency: null },
      id,
      async (tx) => {
        await insertRequest(tx, { id, scope: 'profile', status: 'done', purgeAt: tx.now });
        await eraseProfile(tx, member.id);
      },
    );
  }
  return request;
}

export const requestDeletion = (ctx, { id }) =>
  (isOwner(ctx) ? scheduleBusinessDeletion : deleteProfiles)(ctx, id);

export async function cancelRequest(ctx, id) {
  await writeRequest(ctx, id, async (tx) => {
    const request = await findRequest(tx, id);
    if (!request) throw notFound('deletion request');
    if (request.status === 'done') throw conflict('This was already deleted, and cannot be brought back');
    if (request.status === 'cancelled') return unchanged();
    await closeRequest(tx.db, request, 'cancelled');
  });
  return { id };
}
