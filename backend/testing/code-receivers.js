import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A mail server on loopback that wants the password "s3cret": `{url, mails}`. It refuses "unknown@…". */
export async function startMailServer(t) {
  const mails = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 1,
    onAuth: ({ password }, _session, done) =>
      password === 's3cret' ? done(null, { user: 'bilty' }) : done(new Error('Wrong password')),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith('unknown@') ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      mails.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo[0].address,
        text: await text(stream),
      });
      done();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  t.after(() => server.close());
  return { url: `smtp://bilty:s3cret@127.0.0.1:${listener.address().port}`, mails };
}

/** A gateway on loopback that answers as Kannel's sendsms does, with `status`, or never when that is null. */
export async function startSmsGateway(t) {
  const gateway = { status: 202, messages: [] };
  const server = createServer((request, response) => {
    gateway.messages.push(Object.fromEntries(new URL(request.url, 'http://gateway').searchParams));
    if (gateway.status) response.writeHead(gateway.status).end(`0: ${request.url}`);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const { port } = server.address();
  return Object.assign(gateway, {
    port,
    url: `http://127.0.0.1:${port}/cgi-bin/sendsms?password=s3cret&to=%2B91{to}&text={text}`,
  });
}
