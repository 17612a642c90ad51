import { activeOwners, eraseProfile } from '../services/profile-erasure.js';
import { activeMemberOf, endSessionsOf } from '../services/sessions.js';
import { userFor } from '../services/sign-in.js';
import { handOver } from '../services/staff.js';
import { findRow, insertRow, updateRow } from '../services/storing.js';

/** Each step repeats one change of staff, and answers false when it cannot be made yet. */

const ownerBesides = async (tx, id) => (await activeOwners(tx)).find((owner) => owner.id !== id);

/** A member takes the id of their invite, which is all that an earlier backup has of them. */
async function dropInvite(tx, { id }) {
  await tx.db.deleteFrom('invites').where('businessId', '=', tx.business.id).where('id', '=', id).execute();
  return true;
}

async function addOwner(tx, { id, name, identity }) {
  const user = await userFor(tx, identity);
  if (await activeMemberOf(tx.db, user.id)) return false;
  await insertRow(tx, 'members', { id, authUserId: user.id, identity, name, role: 'owner', active: true });
  return dropInvite(tx, { id });
}

async function setStanding(tx, standing) {
  const { id, role } = standing;
  const active = Boolean(standing.active);
  const member = await findRow(tx, 'members', id);
  if (!member && !active) return dropInvite(tx, standing);
  // Staff who joined after the backup accept their invite again, or get a new one.
  if (!member) return role === 'staff' || addOwner(tx, standing);

  const heir = await ownerBesides(tx, id);
  if (!heir && !(active && role === 'owner')) return false;
  if (active && !member.active && (await activeMemberOf(tx.db, member.authUserId))) return false;
  if (member.active && !active) {
    await endSessionsOf(tx.db, member.authUserId);
    await handOver({ ...tx, member: heir }, id, heir.id);
  }
  await updateRow(tx, 'members', member, { role, active });
  return true;
}

async function eraseAgain(tx, { memberId: id }) {
  if (!(await findRow(tx, 'members', id))) return dropInvite(tx, { id });
  const heir = await ownerBesides(tx, id);
  if (heir) await eraseProfile({ ...tx, member: heir }, id);
  return Boolean(heir);
}

async function stepsFor(db, { members, withdrawnInvites, deletionRequests }) {
  const keyOf = ({ businessId, id }) => `${businessId}/${id}`;
  const rows = await db.selectFrom('members').select(['businessId', 'id', 'revision']).execute();
  const revisions = new Map(rows.map((row) => [keyOf(row), row.revision]));
  const restored = new Set(rows.map((row) => row.businessId));
  const steps = (step, facts) =>
    facts.filter(({ businessId }) => restored.has(businessId)).map((fact) => ({ step, fact }));

  // Another machine's ledger can be behind the backup.
  const later = members.filter((standing) => standing.revision > (revisions.get(keyOf(standing)) ?? -1));
  const deletedProfiles = deletionRequests.filter(({ scope }) => scope === 'profile');
  return [
    ...steps(dropInvite, withdrawnInvites),
    ...steps(setStanding, later),
    ...steps(eraseAgain, deletedProfiles),
  ];
}

/**
 * Repeats the changes of staff made after a backup. An owner leaves only once their successor is in, and a
 * person joins only once they have left elsewhere, so steps wait for each other. Resolves to the ids of the
 * businesses with a step that never could be made.
 */
export async function replayStaff(db, facts, writeIn) {
  let waiting = await stepsFor(db, facts);
  for (;;) {
    const left = [];
    for (const { step, fact } of waiting)
      if (!(await writeIn(fact.businessId, (tx) => step(tx, fact)))) left.push({ step, fact });
    if (left.length === waiting.length) return new Set(left.map(({ fact }) => fact.businessId));
    waiting = left;
  }
}
