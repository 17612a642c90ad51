import { businessTables, scrub } from '../core/tables.js';
import { closeRequest } from './deletion-requests.js';
import { forgetSignIn } from './profile-erasure.js';
import { SESSION_LIFE } from './sessions.js';
import { CODE_LIFE } from './sign-in.js';

async function deleteRows(db, businessId) {
  const of = (table) => db.selectFrom(table).where('businessId', '=', businessId);
  const members = await of('members').select(['authUserId', 'identity', 'active']).execute();
  await db.deleteFrom('signInCodes').where('identity', 'in', of('invites').select('identity')).execute();
  for (const { name } of (await businessTables()).toReversed()) {
    if (name !== 'deletionRequests') await db.deleteFrom(name).where('businessId', '=', businessId).execute();
  }
  await db.deleteFrom('businesses').where('id', '=', businessId).execute();
  for (const member of members) await forgetSignIn(db, member);
}

/** Tells whether the request still stood. Taking the business's row first waits for a cancellation in flight. */
const deleteIfPending = (database, { businessId, id }) =>
  database.transaction().execute(async (db) => {
    await db
      .updateTable('businesses')
      .set((eb) => ({ revision: eb.ref('revision') }))
      .where('id', '=', businessId)
      .execute();
    const { status } = await db
      .selectFrom('deletionRequests')
      .select('status')
      .where('businessId', '=', businessId)
      .where('id', '=', id)
      .executeTakeFirst();
    if (status === 'pending') await deleteRows(db, businessId);
    return status === 'pending';
  });

/**
 * Deletes every business whose days of grace are over. Each step can be repeated, and a request is
 * marked done last, so a crash or a second process only finishes the work.
 */
export async function purgeDue({ db, media, now }) {
  const due = await db
    .selectFrom('deletionRequests')
    .selectAll()
    .where('status', '=', 'pending')
    .where('purgeAt', '<=', now)
    .execute();
  const purged = [];
  for (const request of due) {
    if (!(await deleteIfPending(db, request))) continue;
    await media.removeBusiness(request.businessId);
    purged.push(request);
  }
  if (purged.length) await scrub(db);
  for (const request of purged) await closeRequest(db, request, 'done');
}

/** Deletes what sign-in no longer needs, and people who signed in once and never joined a business. */
export async function sweepExpired({ db, now }) {
  await db
    .deleteFrom('sessions')
    .where('usedAt', '<=', now - SESSION_LIFE)
    .execute();
  await db
    .deleteFrom('signInCodes')
    .where('sentAt', '<=', now - CODE_LIFE)
    .execute();
  await db.deleteFrom('attempts').where('resetAt', '<=', now).execute();
  await db
    .deleteFrom('users')
    .where('createdAt', '<=', now - SESSION_LIFE)
    .where('id', 'not in', db.selectFrom('sessions').select('userId'))
    .where('id', 'not in', db.selectFrom('members').select('authUserId').where('authUserId', 'is not', null))
    .execute();
}
