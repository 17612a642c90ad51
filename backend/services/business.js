import { randomBytes, randomUUID } from 'node:crypto';
import { DEFAULT_SAC, DEFAULT_SOURCES, DEFAULT_TEMPLATES, defaultTaxPct } from '#domain/defaults.js';
import { DEFAULT_PREFIXES } from '#domain/numbering.js';
import { encode } from '../core/columns.js';
import { conflict, invalid } from '../core/errors.js';
import { isOwner } from '../core/guard.js';
import { inTransaction } from '../core/transaction.js';
import { write } from '../core/write.js';
import { requireMedia } from './media.js';
import { advanceCounter, nextNumbers } from './numbering.js';
import { readRecord } from './reading.js';
import { renewTokens } from './sessions.js';
import { identityOf, invitesFor } from './staff.js';
import { insertRow } from './storing.js';

export const loadBusiness = (ctx) =>
  ctx.db.selectFrom('businesses').selectAll().where('id', '=', ctx.business.id).executeTakeFirst();

export const readBusiness = async (ctx) => ({
  ...(await loadBusiness(ctx)),
  nextNumbers: await nextNumbers(ctx),
});

export async function readMe(ctx) {
  if (!ctx.member) return { member: null, business: null, invites: await invitesFor(ctx) };
  return {
    member: await readRecord(ctx, 'members', ctx.member.id),
    business: await readBusiness(ctx),
    invites: [],
  };
}

/** Makes the business with the caller as its owner, and returns both ids. */
export async function foundBusiness(ctx, { ownerName, ...profile }) {
  const business = {
    ...profile,
    // Short, because it leads every index entry.
    id: randomBytes(8).toString('hex'),
    prefixes: { ...DEFAULT_PREFIXES, ...profile.prefixes },
    defaultTaxPct: profile.defaultTaxPct ?? defaultTaxPct(profile.gstin),
    sac: DEFAULT_SAC,
    sources: DEFAULT_SOURCES,
    templates: DEFAULT_TEMPLATES,
    numbersConfirmed: true,
    revision: 1,
    createdAt: ctx.now,
  };
  const owner = {
    id: randomUUID(),
    authUserId: ctx.user.id,
    identity: await identityOf(ctx),
    role: 'owner',
    name: ownerName ?? 'Owner',
    active: true,
  };
  await inTransaction(ctx.db, async (db) => {
    await db.insertInto('businesses').values(encode(business)).execute();
    await insertRow({ ...ctx, db, business }, 'members', owner);
  });
  return { business, member: owner };
}

export async function setUpBusiness(ctx, body) {
  const business = await readBusiness(ctx.member ? ctx : { ...ctx, ...(await foundBusiness(ctx, body)) });
  // The same set-up sent again, after a lost reply, gets the same answer.
  if (ctx.member && !(isOwner(ctx) && business.name === body.name))
    throw conflict('You already belong to a business');
  return { business, ...(await renewTokens(ctx)) };
}

async function raiseNumbers(tx, wanted) {
  const current = await nextNumbers(tx);
  for (const [series, next] of Object.entries(wanted)) {
    if (next < current[series]) {
      throw invalid({
        [`nextNumbers.${series}`]: `The next number can only rise; it is ${current[series]} now`,
      });
    }
    await advanceCounter(tx, series, next - current[series]);
  }
}

export async function updateBusiness(ctx, { nextNumbers: wanted, ...fields }) {
  await write(ctx, async (tx) => {
    await requireMedia(tx, [fields.logoKey]);
    if (wanted) await raiseNumbers(tx, wanted);
    const changes = {
      ...fields,
      prefixes: { ...tx.business.prefixes, ...fields.prefixes },
      numbersConfirmed: tx.business.numbersConfirmed || Boolean(wanted),
    };
    await tx.db.updateTable('businesses').set(encode(changes)).where('id', '=', tx.business.id).execute();
  });
  return readBusiness(ctx);
}
