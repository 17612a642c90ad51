import { handOver } from './staff.js';
import { loadRow, loadRows, updateRow } from './storing.js';

const FORMER_STAFF = { name: 'Former staff', identity: null, authUserId: null, active: false };

/** Ends the sign-in of a member whose row has just been erased, and forgets them unless another business has them. */
export async function forgetSignIn(db, { authUserId, identity, active }) {
  if (!authUserId) return;
  const elsewhere = await db
    .selectFrom('members')
    .select('id')
    .where('authUserId', '=', authUserId)
    .executeTakeFirst();
  if (active || !elsewhere) await db.deleteFrom('sessions').where('userId', '=', authUserId).execute();
  if (elsewhere) return;
  await db.deleteFrom('users').where('id', '=', authUserId).execute();
  await db.deleteFrom('signInCodes').where('identity', '=', identity).execute();
}

export const activeOwners = (tx) =>
  loadRows(tx, 'members', [
    ['role', '=', 'owner'],
    ['active', '=', true],
  ]);

/** The row stays, so that their work keeps its place in every figure. Open work goes to an owner. */
export async function eraseProfile(tx, memberId) {
  const member = await loadRow(tx, 'members', memberId);
  const heir = (await activeOwners(tx)).find((owner) => owner.id !== memberId);
  if (heir) await handOver(tx, memberId, heir.id);
  await updateRow(tx, 'members', member, FORMER_STAFF);
  await forgetSignIn(tx.db, member);
}
