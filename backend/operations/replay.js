import { encode } from '../core/columns.js';
import { inChunks } from '../core/where.js';
import { write } from '../core/write.js';
import { eraseCustomer } from '../services/customer-erasure.js';
import { GRACE } from '../services/deletion-requests.js';
import { activeOwners, eraseProfile } from '../services/profile-erasure.js';
import { purgeDue } from '../services/purge.js';
import { findRow } from '../services/storing.js';

async function raiseCounters(db, counters) {
  for (const chunk of inChunks(counters)) {
    await db
      .insertInto('counters')
      .values(chunk)
      .onConflict((clash) =>
        clash
          .columns(['businessId', 'series', 'year'])
          .doUpdateSet((eb) => ({ next: eb.ref('excluded.next') }))
          .whereRef('excluded.next', '>', 'counters.next'),
      )
      .execute();
  }
}

async function restoreRequests(db, requests, now) {
  for (const request of requests) {
    // A purge that was done has to be done again on this copy.
    const again = request.scope === 'business' && request.status === 'done';
    const row = encode({ ...request, ...(again && { status: 'pending', purgeAt: now }) });
    await db
      .insertInto('deletionRequests')
      .values(row)
      .onConflict((clash) =>
        clash.columns(['businessId', 'id']).doUpdateSet(row).where('deletionRequests.status', '=', 'pending'),
      )
      .execute();
  }
}

async function eraseAgain(tx, customers, requests) {
  const [owner] = await activeOwners(tx);
  const asOwner = { ...tx, member: owner };
  for (const { id } of customers) {
    const customer = await findRow(tx, 'customers', id);
    if (customer) await eraseCustomer(asOwner, customer);
  }
  for (const { scope, memberId } of requests) {
    if (scope !== 'profile') continue;
    // A member takes the id of their invite, which is all that an earlier backup has of them.
    await tx.db
      .deleteFrom('invites')
      .where('businessId', '=', tx.business.id)
      .where('id', '=', memberId)
      .execute();
    if (await findRow(tx, 'members', memberId)) await eraseProfile(asOwner, memberId);
  }
}

/**
 * Brings a restored copy in line with the ledger's `facts`, and resolves to the names of the businesses
 * whose owners must confirm their next numbers.
 */
export async function replayLedger({ db, media }, facts, now) {
  const complete = new Set(facts.businesses.filter((business) => business.complete).map(({ id }) => id));
  // A request known only from the backup may have been cancelled since, so its days of grace start again.
  await db
    .updateTable('deletionRequests')
    .set({ purgeAt: now + GRACE })
    .where('status', '=', 'pending')
    .execute();
  await restoreRequests(db, facts.deletionRequests, now);

  for (const { id, revision } of await db.selectFrom('businesses').select(['id', 'revision']).execute()) {
    const own = (rows) => rows.filter((row) => row.businessId === id);
    // Far beyond any revision that a phone has seen, so each fetches its whole working set again.
    const fresh = encode({ revision: Math.max(revision, now), numbersConfirmed: complete.has(id) });
    await db.updateTable('businesses').set(fresh).where('id', '=', id).execute();
    await write({ db, business: { id }, clock: { now: () => now } }, async (tx) => {
      await raiseCounters(tx.db, own(facts.counters));
      await eraseAgain(tx, own(facts.erasedCustomers), own(facts.deletionRequests));
    });
  }
  await purgeDue({ db, media, now });

  const unsure = await db.selectFrom('businesses').select('name').where('numbersConfirmed', '=', 0).execute();
  return unsure.map(({ name }) => name);
}
