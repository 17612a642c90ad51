import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { startMailServer, startSmsGateway } from '../testing/code-receivers.js';
import { freePort } from '../testing/postgres.js';
import { createSender } from './senders.js';

const failsWith = (sending, channel, status) =>
  assert.rejects(sending, { message: `The ${channel} did not take a sign-in code (${status}).` });

describe('Sending a sign-in code', () => {
  beforeEach((t) => void t.mock.method(console, 'error', () => {}));

  it('goes by mail to an e-mail and by SMS to a phone', async (t) => {
    const [mail, sms] = [await startMailServer(t), await startSmsGateway(t)];
    const sender = createSender({
      smtpUrl: mail.url,
      mailFrom: 'Office <office@example.com>',
      smsGatewayUrl: sms.url,
    });
    await sender.send('asha@example.com', '012345');
    await sender.send('9000000001', '543210');

    assert.deepEqual(
      mail.mails.map(({ from, to }) => [from, to]),
      [['office@example.com', 'asha@example.com']],
    );
    assert.match(mail.mails[0].text, /012345 is your Bilty sign-in code/);
    const text = '543210 is your Bilty sign-in code. It works for 10 minutes. Do not share it.';
    assert.deepEqual(sms.messages, [{ password: 's3cret', to: '+919000000001', text }]);
  });

  it('offers only the channels that are set up', async (t) => {
    const [mail, sms] = [await startMailServer(t), await startSmsGateway(t)];
    assert.deepEqual(createSender({ smtpUrl: mail.url }).channels, { phone: false, email: true });
    assert.deepEqual(createSender({ smsGatewayUrl: sms.url }).channels, { phone: true, email: false });
  });

  it('fails, naming nobody, when the mail server refuses, is down or says nothing', async (t) => {
    const [mail, silent] = [await startMailServer(t), await startSmsGateway(t)];
    const send = (smtpUrl, to = 'asha@example.com', options) =>
      createSender({ smtpUrl }, options).send(to, '012345');
    await failsWith(send(mail.url, 'unknown@example.com'), 'mail server', 550);
    await failsWith(send(mail.url.replace('s3cret', 'wrong')), 'mail server', 535);
    await failsWith(send(`smtp://127.0.0.1:${await freePort()}`), 'mail server', 'ESOCKET');
    await failsWith(
      send(`smtp://127.0.0.1:${silent.port}`, undefined, { timeout: 100 }),
      'mail server',
      'ETIMEDOUT',
    );
  });

  it('fails, naming nobody, when the gateway refuses, is down or says nothing', async (t) => {
    const sms = await startSmsGateway(t);
    const send = (smsGatewayUrl, options) =>
      createSender({ smsGatewayUrl }, options).send('9000000001', '012345');
    sms.status = 403;
    await failsWith(send(sms.url), 'SMS gateway', 403);
    await failsWith(send(sms.url.replace(sms.port, await freePort())), 'SMS gateway', 'ECONNREFUSED');
    sms.status = null;
    await failsWith(send(sms.url, { timeout: 100 }), 'SMS gateway', 'TimeoutError');
  });
});
