import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { it } from 'node:test';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { RESOURCES } from '#domain/resources.js';
import { mediaFolder } from '../core/media-store.js';
import { apiClient, fetching } from '../testing/client.js';
import { onEachEngine, refused } from '../testing/harness.js';
import { fillBusiness, serverFor } from '../testing/installation.js';
import { addCustomer, issueInvoice } from '../testing/work.js';

async function exportOf(owner) {
  const { headers, bytes } = await owner.request('GET', '/export');
  assert.equal(headers['content-type'], 'application/zip');
  const files = unzipSync(bytes);
  const text = (name) => Buffer.from(files[name]).toString();
  const rows = (table) => Papa.parse(text(`${table}.csv`), { header: true, skipEmptyLines: true }).data;
  return { names: Object.keys(files), text, rows };
}

onEachEngine('The full export', (backend) => {
  it("holds every table and picture of the business, nothing of another's, and is the owner's alone", async () => {
    const { owner, staff, key } = await fillBusiness(backend, 'quokka');
    await fillBusiness(backend, 'wombat');
    const { names, text, rows } = await exportOf(owner);

    for (const [table, { path }] of Object.entries(RESOURCES)) {
      const { items } = await owner.get(path);
      assert.ok(items.length > 0, table);
      assert.deepEqual(
        rows(table).map(({ id }) => id),
        items.map(({ id }) => id).sort(),
        table,
      );
    }
    assert.equal(rows('business')[0].name, 'quokka Movers');
    assert.match(text(`media/${key}.png`), /quokka$/);
    assert.deepEqual(
      names.filter((name) => text(name).includes('wombat')),
      [],
    );
    await refused(403, staff, 'GET', '/export');
  });

  it('gives amounts in rupees, and keeps typed text as text', async () => {
    const owner = await backend.newOwner();
    await issueInvoice(owner, {
      items: [{ desc: 'Packing', qty: 1, rate: 100_100 }],
      discount: 0,
      taxPct: 5,
    });
    await addCustomer(owner, { name: '=SUM(A1)', address: 'शर्मा "निवास",\nपुणे', notes: '=1+1\nsecond line' });
    const { text, rows } = await exportOf(owner);

    const [{ cgst, roundOff, total, items }] = rows('invoices');
    assert.deepEqual([cgst, roundOff, total], ['25.03', '-0.01', '1051.05']);
    assert.equal(JSON.parse(items)[0].rate, 1001);
    const { name, address, notes } = rows('customers').find((customer) => customer.notes);
    assert.deepEqual([name, address, notes], ["'=SUM(A1)", 'शर्मा "निवास",\nपुणे', "'=1+1\nsecond line"]);
    assert.ok(text('customers.csv').startsWith('\ufeffid,name,'));
  });

  it('has each row once when a table runs to several batches', async () => {
    const owner = await backend.newOwner();
    const ids = [];
    while (ids.length < 520) ids.push((await addCustomer(owner)).id);
    assert.deepEqual(
      (await exportOf(owner)).rows('customers').map(({ id }) => id),
      ids.sort(),
    );
  });
});

it('An export that fails part-way is cut off, and the server goes on', async (t) => {
  const server = await serverFor(t);
  const { owner } = await fillBusiness(server, 'quokka');
  rmSync(mediaFolder(server.dataDir), { recursive: true });
  await assert.rejects(apiClient(fetching(server.url), owner.tokens).get('/export'), /terminated/);
  assert.ok(await addCustomer(owner));
});
