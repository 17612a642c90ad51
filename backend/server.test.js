import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect } from 'node:net';
import { describe, it } from 'node:test';
import { withData } from './operations/installation.js';
import { apiClient, fetching } from './testing/client.js';
import { startMailServer, startSmsGateway } from './testing/code-receivers.js';
import { refused } from './testing/harness.js';
import { atEnd, fillBusiness } from './testing/installation.js';
import { peopleOn } from './testing/people.js';
import { freePort } from './testing/postgres.js';
import { bilty, scratchFolder, serveInProcess } from './testing/server-process.js';

async function serve(t, settings) {
  const server = await serveInProcess({ DATA_DIR: scratchFolder(), ...settings });
  atEnd(t, server.stop);
  return server;
}

/** One line for the operator, and no stack trace. */
async function refusesToStart(settings, sentence) {
  const { code, output } = await bilty(['serve'], { DATA_DIR: scratchFolder(), ...settings }).ended;
  assert.match(output, sentence);
  assert.doesNotMatch(output, /^\s+at /m);
  assert.equal(code, 1);
}

describe('The server refuses to start', () => {
  it('in production with no way to send a code', () =>
    refusesToStart({ NODE_ENV: 'production' }, /set SMTP_URL, SMS_GATEWAY_URL or both/));

  it('with a bad setting, which it names', async () => {
    await refusesToStart({ PORT: 'eighty' }, /The setting PORT/);
    await refusesToStart({ TRUST_PROXY: '1' }, /The setting TRUST_PROXY/);
    await refusesToStart(
      { SMS_GATEWAY_URL: 'http://127.0.0.1/send' },
      /SMS_GATEWAY_URL.*\{to\} and \{text\}/,
    );
    await refusesToStart(
      { DATABASE_URL: `postgres://bilty@127.0.0.1:${await freePort()}/bilty` },
      /Check DATABASE_URL/,
    );
  });

  it('on a busy port', async (t) => {
    const { port } = new URL((await serve(t)).url);
    await refusesToStart({ PORT: port }, new RegExp(`Port ${port} is in use`));
  });

  it('on a database from a newer release', async () => {
    const dataDir = scratchFolder();
    await withData({ dataDir }, ({ db }) =>
      db.insertInto('migrations').values({ name: '999-future' }).execute(),
    );
    await refusesToStart({ DATA_DIR: dataDir }, /written by a newer Bilty.*Upgrade/);
  });
});

describe('The running server', () => {
  it('has its data and its sign-ins after a restart', async (t) => {
    const settings = { DATA_DIR: scratchFolder() };
    const first = await serve(t, settings);
    const { owner, invoice, key } = await fillBusiness(first, 'quokka');
    const before = await owner.get(`/invoices/${invoice.id}`);
    await first.stop();

    const again = apiClient(fetching((await serve(t, settings)).url), owner.tokens);
    assert.deepEqual(await again.get(`/invoices/${invoice.id}`), before);
    assert.match(await again.get(`/media/${key}`), /quokka$/);
  });

  it('answers a request in flight before it stops, and waits for no idle connection', async (t) => {
    const server = await serve(t);
    const owner = await server.newOwner();
    const { hostname, port } = new URL(server.url);
    const [idle, busy] = [connect(port, hostname).resume(), connect(port, hostname).setEncoding('utf8')];
    const body = JSON.stringify({ id: randomUUID(), phone: '9000000201' });
    const headers = [
      'POST /customers HTTP/1.1',
      `host: ${hostname}`,
      `authorization: Bearer ${owner.tokens.accessToken}`,
      'content-type: application/json',
      `content-length: ${body.length}`,
      'expect: 100-continue',
    ];
    busy.write(`${headers.join('\r\n')}\r\n\r\n`);
    await once(busy, 'data');

    const ended = server.stop();
    await server.printed(/Stopping/);
    server.child.kill('SIGINT');
    busy.write(body);
    assert.match((await busy.toArray()).join(''), /^HTTP\/1.1 200/);
    const { code, output } = await ended;
    assert.equal(code, 0, output);
    assert.match(output, /Bilty has stopped/);
    idle.destroy();
  });

  it('prints no code, token or personal detail once a sender is set, not even on a failure', async (t) => {
    const [mail, sms] = [await startMailServer(t), await startSmsGateway(t)];
    const dataDir = scratchFolder();
    const server = await serve(t, {
      NODE_ENV: 'production',
      DATA_DIR: dataDir,
      SMTP_URL: mail.url,
      SMS_GATEWAY_URL: sms.url,
    });
    const codeIn = ({ text }) => /(\d{6}) is your/.exec(text)[1];
    const people = peopleOn(fetching(server.url), () => codeIn(mail.mails.at(-1)));
    const { owner } = await fillBusiness(people, 'quokka');

    sms.status = 500;
    for (const identity of ['9000000777', 'unknown@quokka.example.com']) {
      await refused(503, people.anonymous, 'POST', '/auth/otp/request', { identity });
    }
    await withData({ dataDir }, ({ db }) => db.schema.alterTable('customers').renameTo('mislaid').execute());
    await refused(500, owner, 'GET', '/customers?q=quokka&phone=9000000201');
    await refused(500, owner, 'POST', '/customers', {
      id: randomUUID(),
      name: 'Quokka',
      phone: '9000000201',
    });

    const { output } = await server.stop();
    for (const told of [/SMS gateway did not take/, /mail server did not take/, /GET \/customers/])
      assert.match(output, told);
    for (const secret of ['quokka', 's3cret', '9000000777', '9000000201', ...Object.values(owner.tokens)]) {
      assert.ok(!output.toLowerCase().includes(secret.toLowerCase()), secret);
    }
    for (const message of [...mail.mails, ...sms.messages])
      assert.doesNotMatch(output, new RegExp(`(?<![\\d:])${codeIn(message)}(?!\\d)`));
  });
});
