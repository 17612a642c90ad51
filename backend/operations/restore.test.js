import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import Sqlite from 'better-sqlite3';
import { DAY, MINUTE, toIso } from '#domain/days.js';
import { sqliteFile } from '../core/sqlite.js';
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

  const setRole = (by, { member }, role) => by.post(`/members/${member.id}/role`, { role });
  const setActive = (by, { member }, active) => by.patch(`/members/${member.id}`, { active });
  const memberFor = async (server, { identity }) => (await (await server.signIn(identity)).get('/me')).member;

  it('give no access back to someone who was deactivated, and hand their open work on', async (t) => {
    const { server, dataLost, owner, staff, open } = await setUp(t);
    const { tokens } = staff;
    const folder = await backUpElsewhere(server);
    await setActive(owner, staff, false);

    assert.deepEqual((await restoreOn(server, folder, await dataLost())).staffInDoubt, []);
    await refused(401, Object.assign(staff, { tokens }), 'GET', '/enquiries');
    assert.equal(await memberFor(server, staff), null);
    assert.equal((await owner.get(`/enquiries/${open.id}`)).assigneeId, owner.member.id);
  });

  it('keep a later demotion and a later reactivation', async (t) => {
    const { server, dataLost, owner, staff } = await setUp(t);
    const partner = await server.newStaff(owner);
    await setRole(owner, partner, 'owner');
    await setActive(owner, staff, false);
    const folder = await backUpElsewhere(server);
    await setRole(owner, partner, 'staff');
    await setActive(owner, staff, true);

    await restoreOn(server, folder, await dataLost());
    await refused(403, partner, 'GET', '/export');
    assert.equal((await memberFor(server, staff)).id, staff.member.id);
  });

  it('offer an invite again only to someone who is still on the staff', async (t) => {
    const { server, dataLost, owner } = await setUp(t);
    const invite = (name) => owner.add('/invites', { name, identity: `${name}@example.com` });
    const [withdrawn, left, stayed] = [await invite('bilby'), await invite('dingo'), await invite('emu')];
    const folder = await backUpElsewhere(server);
    await owner.delete(`/invites/${withdrawn.id}`);
    for (const { id, identity } of [left, stayed])
      await (await server.signIn(identity)).post(`/invites/${id}/accept`, {});
    await setActive(owner, { member: left }, false);

    await restoreOn(server, folder, await dataLost());
    const names = (await owner.get('/invites')).items.map(({ name }) => name);
    assert.deepEqual(names.sort(), ['emu', 'quokka Invited']);
  });

  it('leave the business with an owner who joined after the backup, and without the one who left', async (t) => {
    const { server, dataLost, owner } = await setUp(t);
    const { owner: rival, staff: moved } = await fillBusiness(server, 'wombat');
    const folder = await backUpElsewhere(server);
    await setActive(rival, moved, false);
    const successor = await server.newStaff(owner, 'Numbat Singh', moved.identity);
    await setRole(owner, successor, 'owner');
    await setRole(successor, owner, 'staff');
    await owner.add('/deletion-requests', {});

    assert.deepEqual((await restoreOn(server, folder, await dataLost())).staffInDoubt, []);
    const { id, name, role } = await memberFor(server, successor);
    assert.deepEqual({ id, name, role }, { id: successor.member.id, name: 'Numbat Singh', role: 'owner' });
    assert.deepEqual(await tablesHolding(server.db, owner.identity), []);
    assert.deepEqual(filesHolding(server.settings.ledgerDir, owner.identity), []);
  });

  it('keep the last owner, and say so, when the ledger does not know who took over', async (t) => {
    const { server, dataLost, owner, staff } = await setUp(t);
    const folder = await backUpElsewhere(server);
    await setRole(owner, staff, 'owner');
    await setRole(staff, owner, 'staff');
    await owner.add('/deletion-requests', {});
    new Sqlite(join(server.settings.ledgerDir, 'ledger.sqlite')).exec('delete from members').close();

    assert.deepEqual((await restoreOn(server, folder, await dataLost())).staffInDoubt, ['quokka Movers']);
    assert.equal((await memberFor(server, owner)).role, 'owner');
  });

  it('trust the backup over a ledger that is behind it', async (t) => {
    const { server, dataLost, owner, staff } = await setUp(t);
    const { ledgerDir } = server.settings;
    await server.runUpkeep();
    await server.stop();
    await server.start({ ledgerDir: scratchFolder() });
    await setActive(owner, staff, false);

    await restoreOn(server, await backUpElsewhere(server), { ...(await dataLost()), ledgerDir });
    assert.equal(await memberFor(server, staff), null);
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
