import { OPEN_STATUSES } from '#domain/statuses.js';
import { conflict, forbidden, invalid, notFound } from '../core/errors.js';
import { isOwner } from '../core/guard.js';
import { allOf } from '../core/where.js';
import { write } from '../core/write.js';
import { historyEntry } from './history.js';
import { activeMemberOf, endSessionsOf, renewTokens } from './sessions.js';
import {
  changeRow,
  createOnce,
  deleteRow,
  insertRow,
  insertRows,
  loadRow,
  loadRows,
  updateRow,
  updateRows,
} from './storing.js';

export const identityOf = async ({ db, user }) =>
  (await db.selectFrom('users').select('identity').where('id', '=', user.id).executeTakeFirstOrThrow())
    .identity;

const invitesTo = (db, identity) =>
  db
    .selectFrom('invites')
    .innerJoin('businesses', 'businesses.id', 'invites.businessId')
    .where('invites.identity', '=', identity);

export const invitesFor = async (ctx) =>
  invitesTo(ctx.db, await identityOf(ctx))
    .select(['invites.id', 'invites.name', 'businesses.name as businessName'])
    .execute();

export const createInvite = (ctx, body) =>
  createOnce(ctx, 'invites', body.id, async (tx) => {
    const samePerson = [['identity', '=', body.identity]];
    const [member] = await loadRows(tx, 'members', samePerson);
    if (member)
      throw conflict(
        member.active
          ? `${member.name} is already on your staff`
          : `${member.name} was on your staff. Reactivate them instead`,
      );
    if ((await loadRows(tx, 'invites', samePerson)).length) throw conflict('This person is already invited');
    await insertRow(tx, 'invites', body);
  });

export async function withdrawInvite(ctx, id) {
  await changeRow(ctx, 'invites', id, (tx) => deleteRow(tx, 'invites', id));
  await ctx.onCommit?.({ businessId: ctx.business.id, withdrawn: [{ id }] });
  return id;
}

/** The new member takes the invite's id, so accepting twice is recognised. */
export async function acceptInvite(ctx, id) {
  if (ctx.member?.id !== id) await joinBusiness(ctx, id);
  return renewTokens(ctx);
}

export async function joinBusiness(ctx, id) {
  const identity = await identityOf(ctx);
  const invite = await invitesTo(ctx.db, identity)
    .where('invites.id', '=', id)
    .select('invites.businessId')
    .executeTakeFirst();
  if (!invite) throw notFound('invite');
  if (ctx.member) throw conflict('You already belong to a business');
  await write({ ...ctx, business: { id: invite.businessId } }, async (tx) => {
    const { name } = await loadRow(tx, 'invites', id);
    await insertRow(tx, 'members', {
      id,
      authUserId: ctx.user.id,
      identity,
      name,
      role: 'staff',
      active: true,
    });
    await deleteRow(tx, 'invites', id);
  });
}

/** Refuses to give work to someone who is not, or is no longer, on the staff. */
export async function requireAssignee(tx, id, field = 'assigneeId') {
  if (id === undefined || id === tx.member.id) return;
  const member = await loadRow(tx, 'members', id);
  if (!member.active) throw invalid({ [field]: `${member.name} is no longer on the staff` });
}

/** Gives one member's open enquiries and schedule items to another. */
export async function handOver(tx, from, to) {
  const theirs = ['assigneeId', '=', from];
  const enquiries = await updateRows(tx, 'enquiries', { assigneeId: to })
    .where(allOf([theirs, ['status', 'in', OPEN_STATUSES]]))
    .returning('id')
    .execute();
  await insertRows(
    tx,
    'history',
    enquiries.map((enquiry) => historyEntry(tx, 'enquiries', enquiry, { kind: 'assign', from, to })),
  );
  await updateRows(tx, 'scheduleItems', { assigneeId: to })
    .where(allOf([theirs, ['done', '=', false]]))
    .execute();
}

async function requireAnotherOwner(tx, member) {
  const others = await loadRows(tx, 'members', [
    ['role', '=', 'owner'],
    ['active', '=', true],
    ['id', '!=', member.id],
  ]);
  if (!others.length) throw conflict('A business must keep an active owner');
}

async function requireFreeToReturn(tx, member) {
  if (!member.authUserId) throw conflict('This person deleted their profile. Invite them again');
  if (await activeMemberOf(tx.db, member.authUserId))
    throw conflict(`${member.name} cannot be reactivated while they belong to another business`);
}

/** The ledger hears of the whole staff, so that it never knows of an owner's leaving without their successor. */
async function changeMember(ctx, id, change) {
  await changeRow(ctx, 'members', id, change);
  await ctx.onCommit?.({ businessId: ctx.business.id, members: await loadRows(ctx, 'members', []) });
  return id;
}

export const updateMember = (ctx, id, { name, active, handOverTo }) =>
  changeMember(ctx, id, async (tx, member) => {
    const onlyOwnName = id === ctx.member.id && active === undefined && handOverTo === undefined;
    if (!onlyOwnName && !isOwner(ctx)) throw forbidden();
    const leaving = member.active && active === false;
    if (leaving) {
      await requireAnotherOwner(tx, member);
      await endSessionsOf(tx.db, member.authUserId);
    }
    if (active && !member.active) await requireFreeToReturn(tx, member);
    // Open work never stays with someone who has left.
    const heir = handOverTo ?? (leaving ? ctx.member.id : undefined);
    if (heir === id) throw invalid({ handOverTo: 'Choose someone else to take over the open work' });
    await requireAssignee(tx, heir, 'handOverTo');
    if (heir) await handOver(tx, id, heir);
    await updateRow(tx, 'members', member, { name, active });
  });

export const setRole = (ctx, id, { role }) =>
  changeMember(ctx, id, async (tx, member) => {
    if (role !== 'owner') await requireAnotherOwner(tx, member);
    await updateRow(tx, 'members', member, { role });
  });
