import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { sql } from 'kysely';
import { sum } from '#domain/money.js';
import { readSettings } from '../core/settings.js';
import { loadSecret } from '../core/signing.js';
import { apiClient, fetching, fileForm, TINY_PNG } from '../testing/client.js';
import { needsPostgres, refused } from '../testing/harness.js';
import { atEnd, postgresFor, serverFor } from '../testing/installation.js';
import { findPostgres, startPostgres } from '../testing/postgres.js';
import { scratchFolder, serveInProcess } from '../testing/server-process.js';
import { addCustomer, addJob, draftInvoice, issue, issueInvoice, issueReceipt } from '../testing/work.js';
import { requireSound } from './data-folder.js';
import { withData } from './installation.js';

async function listAll(api, path) {
  const items = [];
  let cursor = '';
  do {
    const page = await api.get(`${path}?limit=200&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

/** Each year's serials run from 1 with no gap and no repeat. */
function assertGapless(documents) {
  const issued = new Map();
  for (const number of documents.map((document) => document.number).sort()) {
    const [, year, serial] = number.split('-');
    issued.set(year, (issued.get(year) ?? 0) + 1);
    assert.equal(Number(serial), issued.get(year), number);
  }
}

const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

describe('A server killed under writes', () => {
  it('has every acknowledged write after 50 kills, and takes each unanswered one just once', async () => {
    const settings = { DATA_DIR: scratchFolder() };
    let server = await serveInProcess(settings);
    const owner = await server.newOwner();
    const invoice = await issueInvoice(owner);
    const api = apiClient((...request) => fetching(server.url)(...request), owner.tokens);
    const receipts = new Map();
    const pictures = [];
    let unanswered = [];

    const pay = async (id) => receipts.set(id, (await issueReceipt(api, invoice, 1, { id })).number);
    const upload = async () => pictures.push((await api.post('/media', fileForm(TINY_PNG))).key);

    for (let kill = 0; kill < 50; kill += 1) {
      const killAt = receipts.size + 1 + (kill % 7);
      const [repeats, victim] = [unanswered, server];
      unanswered = [];
      async function keepWriting(writer) {
        for (let id = repeats[writer] ?? randomUUID(); ; id = randomUUID()) {
          try {
            await pay(id);
            if (receipts.size >= killAt) victim.child.kill('SIGKILL');
            if (writer === 0) await upload();
          } catch (error) {
            if (!victim.child.killed) throw error;
            return unanswered.push(id);
          }
        }
      }
      await times(4, keepWriting).finally(() => victim.stop('SIGKILL'));
      server = await serveInProcess(settings);
    }

    try {
      for (const id of unanswered) await pay(id);
      const stored = await listAll(api, '/receipts');
      assert.deepEqual(new Map(stored.map(({ id, number }) => [id, number])), receipts);
      assertGapless(stored);
      assert.equal((await api.get(`/invoices/${invoice.id}`)).paid, stored.length);
      for (const key of pictures)
        assert.deepEqual((await api.request('GET', `/media/${key}`)).bytes, TINY_PNG);
    } finally {
      await server.stop();
    }
    requireSound(settings.DATA_DIR);
  });

  it('agree at their first start on one signing secret, which another installation does not have', async (t) => {
    const [shared, other] = await times(2, async () => ({
      DATA_DIR: scratchFolder(),
      DATABASE_URL: await postgresFor(t),
    }));
    const servers = await Promise.all([shared, shared, other].map((settings) => serveInProcess(settings)));
    for (const server of servers) atEnd(t, server.stop);

    const { tokens } = await servers[0].signIn();
    assert.equal(
      (await apiClient(fetching(servers[1].url), { accessToken: tokens.accessToken }).get('/me')).member,
      null,
    );
    const secrets = await Promise.all(
      [shared, other].map((env) => withData(readSettings(env), ({ db }) => loadSecret(db))),
    );
    assert.notEqual(secrets[0], secrets[1]);
  });
});

describe('Two processes on one PostgreSQL', needsPostgres, () => {
  it('share sign-ins and pictures, and issue 1,000 documents with no gap, repeat or overpayment', async (t) => {
    const DATABASE_URL = await postgresFor(t);
    const servers = await times(2, () => serveInProcess({ DATABASE_URL, DATA_DIR: scratchFolder() }));
    for (const server of servers) atEnd(t, server.stop);
    const owner = await servers[0].newOwner();
    const apis = servers.map(({ url }) => apiClient(fetching(url), owner.tokens));

    const { key } = await apis[0].post('/media', fileForm(TINY_PNG));
    assert.deepEqual((await apis[1].request('GET', `/media/${key}`)).bytes, TINY_PNG);
    await servers[0].anonymous.post('/auth/otp/request', { identity: owner.identity });
    await refused(429, servers[1].anonymous, 'POST', '/auth/otp/request', { identity: owner.identity });

    // Both processes issue each of 250 invoices, and race four receipts of which only three fit.
    const job = await addJob(owner);
    await times(10, async () => {
      for (let count = 0; count < 25; count += 1) {
        const draft = await draftInvoice(apis[count % 2], { jobId: job.id });
        const [invoice, again] = await Promise.all(apis.map((api) => issue(api, 'invoice', draft)));
        assert.equal(again.number, invoice.number);
        const receipt = () => ({ id: randomUUID(), invoiceId: invoice.id, amount: 70_000, mode: 'cash' });
        const answers = await times(4, (index) =>
          apis[index % 2].request('POST', '/documents/receipt/issue', receipt()),
        );
        assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 200, 422]);
      }
    });

    const [invoices, receipts] = [await listAll(owner, '/invoices'), await listAll(owner, '/receipts')];
    assert.deepEqual([invoices.length, receipts.length], [250, 750]);
    assertGapless(invoices);
    assertGapless(receipts);
    for (const { id, paid } of invoices) {
      assert.equal(
        paid,
        sum(receipts.filter(({ invoiceId }) => invoiceId === id).map(({ amount }) => amount)),
      );
    }
  });
});

describe('A full disk', () => {
  it('refuses a write in plain words, still answers reads, and recovers when there is room', async (t) => {
    const server = await serverFor(t);
    const owner = await server.newOwner();
    // SQLite then fails exactly as it does on a full disk.
    const allowPages = (count) => sql`pragma max_page_count = ${sql.lit(count)}`.execute(server.db);
    await allowPages(1);
    const customer = { id: randomUUID(), phone: '9000000201', notes: 'x'.repeat(5000) };
    assert.match((await refused(503, owner, 'POST', '/customers', customer)).message, /disk is full/);
    assert.equal((await owner.get('/customers')).total, 0);

    await allowPages(1_000_000);
    assert.equal((await owner.post('/customers', customer)).id, customer.id);
  });
});

// This one stops PostgreSQL, so it needs a server of its own.
describe('A database outage', findPostgres() ? {} : { skip: 'PostgreSQL is not installed' }, () => {
  it('gives 503 in plain words, and the server recovers by itself', async (t) => {
    const postgres = await startPostgres();
    atEnd(t, postgres.stop);
    const server = await serverFor(t, { DATABASE_URL: postgres.url });
    const owner = await server.newOwner();
    const draft = await draftInvoice(owner);
    t.mock.method(console, 'error', () => {});

    await postgres.pause();
    try {
      const { message } = await refused(503, owner, 'POST', '/documents/invoice/issue', { id: draft.id });
      assert.match(message, /cannot reach its data/);
      await refused(503, server.anonymous, 'GET', '/health');
      await server.runUpkeep();
    } finally {
      await postgres.resume();
    }
    assert.equal((await issue(owner, 'invoice', draft)).number, 'INV-2027-0001');
    assert.ok(await addCustomer(owner));
  });
});
