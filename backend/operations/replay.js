import { encode } from '../core/columns.js';
import { inChunks } from '../core/where.js';
import { write } from '../core/write.js';
import { eraseCustomer } from '../services/customer-erasure.js';
import { GRACE } from '../services/deletion-requests.js';
import { activeOwners } from '../services/profile-erasure.js';
import { purgeDue } from '../services/purge.js';
import { findRow } from '../services/storing.js';
import { replayStaff } from './replay-staff.js';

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

async function eraseCustomers(tx, customers) {
  const [owner] = await activeOwners(tx);
  for (const { id } of customers) {
    const customer = await findRow(tx, 'customers', id);
    if (customer) await eraseCustomer({ ...tx, member: owner }, customer);
  }
}

/**
 * Brings a restored copy in line with the ledger's `facts`, and resolves to the names of the businesses
 * that need their owner: `unconfirmed` for the next numbers, `staffInDoubt` for the staff list.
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
  await purgeDue({ db, media, now });

  const writeIn = (id, work) => write({ db, business: { id }, clock: { now: () => now } }, work);
  for (const { id, revision } of await db.selectFrom('businesses').select(['id', 'revision']).execute()) {
    const own = (rows) => rows.filter((row) => row.businessId === id);
    // Far beyond any revision that a phone has seen, so each fetches its whole working set again.
    const fresh = encode({ revision: Math.max(revision, now), numbersConfirmed: complete.has(id) });
    await db.updateTable('businesses').set(fresh).where('id', '=', id).execute();
    await writeIn(id, async (tx) => {
      await raiseCounters(tx.db, own(facts.counters));
      await eraseCustomers(tx, own(facts.erasedCustomers));
    });
  }
  const inDoubt = await replayStaff(db, facts, writeIn);

  const businesses = await db.selectFrom('businesses').select(['id', 'name', 'numbersConfirmed']).execute();
  const namesOf = (chosen) => businesses.filter(chosen).map(({ name }) => name);
  return {
    unconfirmed: namesOf(({ numbersConfirmed }) => !numbersConfirmed),
    staffInDoubt: namesOf(({ id }) => inDoubt.has(id)),
  };
}
