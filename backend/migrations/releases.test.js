import assert from 'node:assert/strict';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { it } from 'node:test';
import { unzipSync } from 'fflate';
import { restore } from '../operations/restore.js';
import { apiClient, fetching } from '../testing/client.js';
import { recordsSeenBy, serverFor, withEachEngine } from '../testing/installation.js';
import { scratchFolder } from '../testing/server-process.js';
import { issueInvoice } from '../testing/work.js';

const RELEASES = new URL('../testing/releases/', import.meta.url);

function unpack(archive) {
  const folder = scratchFolder();
  for (const [name, bytes] of Object.entries(unzipSync(readFileSync(new URL(archive, RELEASES))))) {
    mkdirSync(dirname(join(folder, name)), { recursive: true });
    writeFileSync(join(folder, name), bytes);
  }
  return folder;
}

/** `now` without the fields that `then` lacks: a later release may add to an answer, but changes nothing in it. */
function asOf(then, now) {
  if (!then || !now || typeof then !== 'object') return now;
  if (Array.isArray(now)) return now.map((item, index) => asOf(then[index], item));
  return Object.fromEntries(Object.keys(then).map((field) => [field, asOf(then[field], now[field])]));
}

async function assertIntact(server, folder) {
  const { tokens, records } = JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8'));
  const owner = apiClient(fetching(server.url), tokens);
  const seen = await recordsSeenBy(owner);
  assert.deepEqual(asOf(records, seen), records);
  assert.equal((await issueInvoice(owner)).number, 'INV-2027-0002');
}

for (const archive of readdirSync(RELEASES)) {
  it(`The data folder of ${archive} opens with its records, pictures and sign-ins`, async (t) => {
    const DATA_DIR = unpack(archive);
    await assertIntact(await serverFor(t, { DATA_DIR }), DATA_DIR);
  });

  withEachEngine(`The data of ${archive}`, (engine) => {
    it('can be restored with its ledger', async (t) => {
      const folder = unpack(archive);
      const server = await serverFor(t, { ...(await engine(t)), LEDGER_DIR: folder });
      await server.stop();
      await restore(server.settings, folder, { now: server.clock.now() });
      await server.start();
      await assertIntact(server, folder);
    });
  });
}
