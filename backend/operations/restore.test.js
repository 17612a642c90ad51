import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { DAY, MINUTE, toIso } from '#domain/days.js';
import { sqliteFile } from '../core/database.js';
import { needsPostgres, refused } from '../testing/harness.js';
import {
  allSeenBy,
  fillBusiness,
  filesHolding,
  postgresFor,
  serverFor,
  tablesHolding,
  withEachEngine,
} from '../testing/installation.js';
import { scratchFolder } from '../testing/server-process.js';
import { addCustomer, addEnquiry, draftInvoice, issue, issueInvoice, issueReceipt } from '../testing/work.js';
import { backUp } from './backups.js';
import { withData } from './installation.js';
import { restore } from './restore.js';

const backUpElsewhere = (server) =>
  backUp(server.settings, { now: server.clock.now(), folder: join(scratchFolder(), 'backup') });

/** Stops the server, restores with these changes to its settings, and starts it again. */
async function restoreOn(server, folder, changes, options) {
  await server.stop();
  const outcome = await restore({ ...server.settings, ...changes }, folder, {
    now: server.clock.now(),
    ...options,
  });
  await server.start(changes);
  return outcome;
}

withEachEngine('Backup and restore', (engine) => {
  async function setUp(t) {
    const server = await serverFor(t, {
      ...(await engine(t)),
      DAILY_BACKUP: 'false',
      LEDGER_DIR: scratchFolder(),
    });
    /** Settings under which the database and the media are gone, and only the ledger is left. */
    const dataLost = async () => ({ dataDir: scratchFolder(), databaseUrl: (await engine(t)).DATABASE_URL });
    return { server, dataLost, ...(await fillBusiness(server, 'quokka')) };
  }

  it('give back the same records, reports and pictures', async (t) => {
    const { server, dataLost, owner } = await setUp(t);
    const before = await allSeenBy(owner);
    const folder = await backUpElsewhere(server);
    await addCustomer(owner);
    assert.deepEqual((await restoreOn(server, folder, await dataLost())).unconfirmed, []);
    assert.deepEqual(await allSeenBy(owner), before);
  });

  it('keep what a restore replaced, so that it can be undone', async (t) => {
    const { server, owner } = await setUp(t);
    const folder = await backUpElsewhere(server);
    const later = await addCustomer(owner);
    const { replaced } = await restoreOn(server, folder);
    await refused(404, owner, 'GET', `/customers/${later.id}`);
    server.clock.advance(MINUTE);
    await restoreOn(server, replaced);
    assert.deepEqual(await owner.get(`/customers/${later.id}`), later);
  });

  it('catch one moment while the server is being written to', async (t) => {
    const { server, owner, invoice } = await setUp(t);
    let writing = true;
    const writer = (async () => {
      while (writing) await issueReceipt(owner, invoice, 1);
    })();
    const folders = [
      await backUpElsewhere(server),
      await backUpElsewhere(server),
      await backUpElsewhere(server),
    ];
    writing = false;
    await writer;
    for (const dataDir of folders) {
      await withData({ dataDir }, async ({ db }) => {
        const receipts = await db.selectFrom('receipts').select('amount').execute();
        const { paid } = await db.selectFrom('invoices').select('paid').executeTakeFirst();
        const { next } = await db
          .selectFrom('counters')
          .select('next')
          .where('series', '=', 'rc')
          .executeTakeFirst();
        assert.deepEqual({ paid, next }, { paid: 100_007 + receipts.length - 1, next: receipts.length + 1 });
      });
    }
  });

  it('never reuse a number, and send phones their whole working set', async (t) => {
    const { server, dataLost, owner } = await setUp(t);
    const folder = await backUpElsewhere(server);
    assert.equal((await issueInvoice(owner)).number, 'INV-2027-0002');
    await owner.patch('/business', { nextNumbers: { bl: 500 } });
    const { revision } = await owner.get('/revision');

    await restoreOn(server, folder, await dataLost());
    assert.equal((await issueInvoice(owner)).number, 'INV-2027-0003');
    assert.equal((await owner.get('/business')).nextNumbers.bl, 500);
    assert.equal((await owner.get(`/working-set?since=${revision}`)).full, true);
  });

  it('have the owner confirm the next numbers when the ledger is lost too, however often it is restored', async (t) => {
    const { server, dataLost, owner } = await setUp(t);
    const folder = await backUpElsewhere(server);
    await restoreOn(server, folder, { ...(await dataLost()), ledgerDir: scratchFolder() });
    server.clock.advance(MINUTE);
    assert.deepEqual((await restoreOn(server, folder)).unconfirmed, ['quokka Movers']);

    const draft = await draftInvoice(owner);
    assert.equal(
      (await refused(409, owner, 'POST', '/documents/invoice/issue', { id: draft.id })).code,
      'confirm_numbers',
    );
    await owner.patch('/business', { nextNumbers: { inv: 40 } });
    assert.equal((await issue(owner, 'invoice', draft)).number, 'INV-2027-0040');
  });

  it('have the owner confirm them when the operator doubts the ledger', async (t) => {
    const { server, owner } = await setUp(t);
    await restoreOn(server, await backUpElsewhere(server), {}, { confirmNumbers: true });
    assert.equal((await owner.get('/business')).numbersConfirmed, false);
  });

  it('bring back no deleted business, erased customer or deleted profile', async (t) => {
    const { server, dataLost, owner } = await setUp(t);
    const doomed = await fillBusiness(server, 'wombat');
    const leaver = await server.newStaff(owner, 'Numbat Singh', 'numbat@example.com');
    const invite = await owner.add('/invites', { name: 'Dingo Das', identity: 'dingo@example.com' });
    const customer = await addCustomer(owner, { name: 'Echidna Rao' });
    await addEnquiry(leaver, { customerId: customer.id, note: 'Echidna called' });
    const folder = await backUpElsewhere(server);

    await doomed.owner.add('/deletion-requests', {});
    server.clock.advance(7 * DAY);
    await server.runUpkeep();
    const joiner = await server.signIn(invite.identity);
    await joiner.post(`/invites/${invite.id}/accept`, {});
    for (const staff of [leaver, joiner]) await staff.add('/deletion-requests', {});
    await owner.delete(`/customers/${customer.id}`);

    await restoreOn(server, folder, await dataLost());
    for (const word of ['wombat', 'numbat', 'dingo', 'echidna']) {
      assert.deepEqual(await tablesHolding(server.db, word), [], word);
      assert.deepEqual(filesHolding(server.settings.dataDir, word), [], word);
    }
    assert.equal((await owner.get('/enquiries')).total, 3);
  });

  it('neither revive a cancelled deletion nor forget a later one', async (t) => {
    const { server, dataLost, owner } = await setUp(t);
    const other = await server.newOwner();
    const cancelled = await owner.add('/deletion-requests', {});
    const folder = await backUpElsewhere(server);
    await owner.delete(`/deletion-requests/${cancelled.id}`);
    const later = await other.add('/deletion-requests', {});
    server.clock.advance(2 * DAY);

    await restoreOn(server, folder, await dataLost());
    assert.deepEqual((await owner.get('/deletion-requests')).items, []);
    assert.deepEqual((await other.get('/deletion-requests')).items, [later]);
  });

  it('give a deletion that only the backup knows of its 7 days again', async (t) => {
    const { server, dataLost, owner } = await setUp(t);
    const { id } = await owner.add('/deletion-requests', {});
    const folder = await backUpElsewhere(server);
    server.clock.advance(10 * DAY);
    await restoreOn(server, folder, { ...(await dataLost()), ledgerDir: scratchFolder() });
    assert.equal((await owner.get(`/deletion-requests/${id}`)).purgeAt, toIso(server.clock.now() + 7 * DAY));
  });
});

describe('Restoring on SQLite', () => {
  it('replaces a damaged database', async (t) => {
    const server = await serverFor(t);
    const { owner } = await fillBusiness(server, 'quokka');
    const folder = await backUpElsewhere(server);
    await issueInvoice(owner);
    await server.stop();
    writeFileSync(sqliteFile(server.dataDir), randomUUID().repeat(200));
    t.mock.method(console, 'error', () => {});
    await restoreOn(server, folder);
    assert.equal((await issueInvoice(owner)).number, 'INV-2027-0003');
  });

  it('changes nothing under a running server, or from a missing or damaged backup', async (t) => {
    const server = await serverFor(t);
    const { owner } = await fillBusiness(server, 'quokka');
    const before = await allSeenBy(owner);
    const folder = await backUpElsewhere(server);
    await assert.rejects(restore(server.settings, folder, { now: server.clock.now() }), /Stop it first/);
    await assert.rejects(restoreOn(server, scratchFolder()), /There is no Bilty database/);
    for (const size of [20_000, 0]) {
      truncateSync(sqliteFile(folder), size);
      await assert.rejects(restoreOn(server, folder), /This backup is damaged/);
    }
    await server.start();
    assert.deepEqual(await allSeenBy(owner), before);
  });
});

describe('A backup of PostgreSQL', needsPostgres, () => {
  it('can be restored on SQLite', async (t) => {
    const server = await serverFor(t, { DATABASE_URL: await postgresFor(t) });
    const { owner } = await fillBusiness(server, 'quokka');
    const before = await allSeenBy(owner);
    await restoreOn(server, await backUpElsewhere(server), { databaseUrl: undefined });
    assert.deepEqual(await allSeenBy(owner), before);
  });
});
