import assert from 'node:assert/strict';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { DAY, HOUR, MINUTE } from '#domain/days.js';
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
import { addCustomer } from '../testing/work.js';
import { backUp } from './backups.js';

const statuses = async ({ db }) =>
  (await db.selectFrom('deletionRequests').select('status').execute()).map((row) => row.status);

async function upkeepAfter(server, ms) {
  server.clock.advance(ms);
  await server.runUpkeep();
}

withEachEngine('The purge', (engine) => {
  it('leaves no byte of a business after its 7 days, and does not touch another', async (t) => {
    const server = await serverFor(t, { ...(await engine(t)), DAILY_BACKUP: 'false' });
    const [doomed, kept] = [await fillBusiness(server, 'quokka'), await fillBusiness(server, 'wombat')];
    // Enough rows to split pages, which leaves old copies of them behind.
    for (let count = 0; count < 150; count += 1)
      await addCustomer(doomed.owner, { name: `Quokka ${count}`, notes: 'Quokka '.repeat(count) });
    await doomed.owner.add('/deletion-requests', {});

    await upkeepAfter(server, 7 * DAY - MINUTE);
    assert.deepEqual(await statuses(server), ['pending']);
    assert.ok((await tablesHolding(server.db, 'quokka')).length > 10);
    await server.anonymous.post('/auth/otp/request', { identity: 'quokka.invited@example.com' });
    server.clock.advance(MINUTE);
    const before = await allSeenBy(kept.owner);

    await server.runUpkeep();
    assert.deepEqual(await statuses(server), ['done']);
    assert.deepEqual(await tablesHolding(server.db, 'quokka'), []);
    assert.deepEqual(await tablesHolding(server.db, doomed.owner.business.id), ['deletionRequests']);
    assert.deepEqual(await tablesHolding(server.db, doomed.owner.member.authUserId), []);
    assert.deepEqual(filesHolding(server.dataDir, 'quokka'), []);
    await refused(401, doomed.staff, 'GET', '/me');
    assert.deepEqual(await allSeenBy(kept.owner), before);
  });

  it('is done at start when the server was down on the day', async (t) => {
    const server = await serverFor(t, await engine(t));
    const { owner } = await fillBusiness(server, 'quokka');
    await owner.add('/deletion-requests', {});
    await server.stop();
    server.clock.advance(9 * DAY);
    await server.start();
    assert.deepEqual(await statuses(server), ['done']);
    assert.equal((await (await server.signIn(owner.identity)).get('/me')).business, null);
  });

  it('spares a business that cancelled, and a former member who now works elsewhere', async (t) => {
    const server = await serverFor(t, await engine(t));
    const [doomed, spared] = [await fillBusiness(server, 'quokka'), await server.newOwner()];
    await doomed.owner.patch(`/members/${doomed.staff.member.id}`, { active: false });
    const moved = await server.newStaff(spared, 'Moved On', doomed.staff.identity);
    await doomed.owner.add('/deletion-requests', {});
    await spared.delete(`/deletion-requests/${(await spared.add('/deletion-requests', {})).id}`);

    await upkeepAfter(server, 8 * DAY);
    await refused(401, doomed.owner, 'GET', '/me');
    assert.equal((await moved.get('/me')).business.id, spared.business.id);
  });

  it('clears expired sessions, codes and attempts, and people who never joined a business', async (t) => {
    const server = await serverFor(t, await engine(t));
    const owner = await server.newOwner();
    await server.signIn('passer.by@example.com');
    await server.anonymous.post('/auth/otp/request', { identity: 'never.came@example.com' });
    const count = async (table) => (await server.db.selectFrom(table).selectAll().execute()).length;
    const counts = () => Promise.all(['users', 'sessions', 'signInCodes', 'attempts'].map(count));

    await upkeepAfter(server, 29 * DAY);
    assert.deepEqual(await counts(), [2, 2, 0, 0]);
    await owner.get('/me');
    await upkeepAfter(server, DAY);
    assert.deepEqual(await counts(), [1, 1, 0, 0]);
  });
});

describe('The purge with two servers on one PostgreSQL', needsPostgres, () => {
  it('is done once, with no failure, when both run it together', async (t) => {
    const env = { DATABASE_URL: await postgresFor(t) };
    const servers = [await serverFor(t, env), await serverFor(t, env)];
    await (await fillBusiness(servers[0], 'quokka')).owner.add('/deletion-requests', {});
    const errors = t.mock.method(console, 'error');
    await Promise.all(servers.map((server) => upkeepAfter(server, 7 * DAY)));
    assert.deepEqual(await statuses(servers[1]), ['done']);
    assert.deepEqual(await tablesHolding(servers[1].db, 'quokka'), []);
    assert.equal(errors.mock.callCount(), 0);
  });
});

describe('The daily backup', () => {
  const backups = (server) => readdirSync(join(server.dataDir, 'backups'));

  it('is made by the hourly timer, once a day, and kept for 21 days', async (t) => {
    t.mock.timers.enable({ apis: ['setInterval'] });
    const server = await serverFor(t);
    await server.newOwner();
    t.mock.timers.tick(HOUR);
    await server.stop();
    assert.deepEqual(backups(server), ['2027-01-06_10.00.00.000_daily']);

    await server.start();
    for (let half = 0; half < 2 * 25; half += 1) await upkeepAfter(server, DAY / 2);
    assert.equal(backups(server).length, 21);
    assert.equal(backups(server)[0], '2027-01-11_10.00.00.000_daily');
  });

  it('holds nothing of a deleted business 30 days after its request', async (t) => {
    const server = await serverFor(t);
    await (await fillBusiness(server, 'quokka')).owner.add('/deletion-requests', {});
    for (let day = 0; day < 8; day += 1) await upkeepAfter(server, DAY);
    assert.ok(filesHolding(server.dataDir, 'quokka').length > 0);
    for (let day = 8; day < 29; day += 1) await upkeepAfter(server, DAY);
    assert.deepEqual(filesHolding(server.dataDir, 'quokka'), []);
  });

  it('leaves old backups alone while the database is blank and waits to be restored', async (t) => {
    const BACKUP_DIR = scratchFolder();
    const lost = await serverFor(t, { BACKUP_DIR });
    await lost.newOwner();
    await backUp(lost.settings, { now: lost.clock.now() });
    await upkeepAfter(await serverFor(t, { BACKUP_DIR }), 40 * DAY);
    assert.deepEqual(readdirSync(BACKUP_DIR), ['2027-01-06_10.00.00.000_manual']);
  });

  it('says so when it fails, and the server goes on', async (t) => {
    const notAFolder = join(scratchFolder(), 'file');
    writeFileSync(notAFolder, '');
    const server = await serverFor(t, { BACKUP_DIR: notAFolder });
    const owner = await server.newOwner();
    const errors = t.mock.method(console, 'error', () => {});
    await server.runUpkeep();
    assert.match(errors.mock.calls[0].arguments[0], /^The daily backup failed/);
    assert.ok(await addCustomer(owner));
  });
});
