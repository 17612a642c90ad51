import assert from 'node:assert/strict';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { needsPostgres } from '../backend/testing/harness.js';
import {
  allSeenBy,
  fillBusiness,
  filesHolding,
  postgresFor,
  serverFor,
} from '../backend/testing/installation.js';
import { bilty, scratchFolder } from '../backend/testing/server-process.js';
import { addCustomer, issueInvoice } from '../backend/testing/work.js';

async function expectEnd(code, pattern, args, settings) {
  const ended = await bilty(args, settings).ended;
  assert.match(ended.output, pattern);
  assert.equal(ended.code, code);
}

describe('bilty backup and bilty restore', () => {
  it('back up a running server, and restore it once it is stopped', async (t) => {
    const server = await serverFor(t);
    const settings = { DATA_DIR: server.dataDir };
    const { owner } = await fillBusiness(server, 'quokka');
    const before = await allSeenBy(owner);
    const folder = join(scratchFolder(), 'monday');
    await expectEnd(0, /^Backed up to .*monday\n$/, ['backup', folder], settings);
    await expectEnd(1, /exists already/, ['backup', folder], settings);
    await addCustomer(owner);

    await expectEnd(1, /^Bilty is running on .* Stop it first\.\n$/, ['restore', folder], settings);
    await server.stop();
    await expectEnd(0, /^Restored from .*\nWhat it replaced is kept .*\n$/, ['restore', folder], settings);
    await server.start();
    assert.deepEqual(await allSeenBy(owner), before);

    await expectEnd(0, /must confirm the next numbers.*\n {2}quokka Movers\n$/, ['restore', folder], {
      DATA_DIR: scratchFolder(),
    });
  });

  it('refuses to back up a folder that holds no data', () =>
    expectEnd(1, /^There is no Bilty database in /, ['backup'], { DATA_DIR: scratchFolder() }));
});

describe('bilty move-to-postgres', needsPostgres, () => {
  it('gives the same records, reports, pictures and sign-ins, and numbers go on', async (t) => {
    const server = await serverFor(t);
    const { owner } = await fillBusiness(server, 'quokka');
    // More than one batch of rows.
    for (let count = 0; count < 520; count += 1) await addCustomer(owner);
    const before = await allSeenBy(owner);
    const settings = { DATA_DIR: server.dataDir, DATABASE_URL: await postgresFor(t) };
    await expectEnd(1, /Stop it first/, ['move-to-postgres'], settings);

    await server.stop();
    await expectEnd(0, /^Moved to PostgreSQL/, ['move-to-postgres'], settings);
    assert.ok(filesHolding(server.dataDir, 'quokka').every((file) => file.startsWith('backups')));
    await server.start({ databaseUrl: settings.DATABASE_URL });
    assert.deepEqual(await allSeenBy(owner), before);
    assert.equal((await issueInvoice(owner)).number, 'INV-2027-0002');
  });

  it('refuses a database that is in use, or none', async (t) => {
    const DATABASE_URL = await postgresFor(t);
    const [source, target] = [await serverFor(t), await serverFor(t, { DATABASE_URL })];
    const [mover, resident] = [await source.newOwner(), await target.newOwner()];
    await source.stop();
    await expectEnd(1, /^Set DATABASE_URL/, ['move-to-postgres'], { DATA_DIR: source.dataDir });
    await expectEnd(1, /already holds a business/, ['move-to-postgres'], {
      DATA_DIR: source.dataDir,
      DATABASE_URL,
    });
    await source.start();
    for (const owner of [mover, resident])
      assert.equal((await owner.get('/me')).business.id, owner.business.id);
  });
});
