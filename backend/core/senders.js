import { hostname } from 'node:os';
import nodemailer from 'nodemailer';

const TIMEOUT = 10_000;

const messageWith = (code) => `${code} is your Bilty sign-in code. It works for 10 minutes. Do not share it.`;

/** A server's own error may quote the address, the code or the gateway's password, so only its status is told. */
function undelivered(channel, status) {
  const error = new Error(`The ${channel} did not take a sign-in code (${status}).`);
  console.error(error.message);
  return error;
}

function mailSender({ smtpUrl, mailFrom = `Bilty <bilty@${hostname()}>` }, timeout) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    dnsTimeout: timeout,
    connectionTimeout: timeout,
    greetingTimeout: timeout,
    socketTimeout: timeout,
  });
  return (to, code) =>
    transport
      .sendMail({ from: mailFrom, to, subject: 'Your Bilty sign-in code', text: messageWith(code) })
      .catch((error) => {
        throw undelivered('mail server', error.responseCode ?? error.code);
      });
}

function smsSender({ smsGatewayUrl }, timeout) {
  if (![/^https?:\/\//, /\{to\}/, /\{text\}/].every((part) => part.test(smsGatewayUrl))) {
    throw new Error(
      'The setting SMS_GATEWAY_URL: must be an http or https address that holds {to} and {text}',
    );
  }
  return async (to, code) => {
    const url = smsGatewayUrl
      .replaceAll('{to}', encodeURIComponent(to))
      .replaceAll('{text}', encodeURIComponent(messageWith(code)));
    const response = await fetch(url, { signal: AbortSignal.timeout(timeout) }).catch((error) => {
      throw undelivered('SMS gateway', error.cause?.code ?? error.name);
    });
    await response.body?.cancel();
    if (!response.ok) throw undelivered('SMS gateway', response.status);
  };
}

const consoleSender = {
  channels: { phone: true, email: true },
  // A thread's output is passed on later, and the code must be there once the request is answered.
  send: (identity, code) =>
    new Promise((resolve) => process.stdout.write(`Sign-in code for ${identity}: ${code}\n`, resolve)),
};

/** What delivers sign-in codes. The console serves only a trial with neither channel set up. */
export function createSender(settings, { timeout = TIMEOUT } = {}) {
  const phone = settings.smsGatewayUrl && smsSender(settings, timeout);
  const email = settings.smtpUrl && mailSender(settings, timeout);
  if (phone || email) {
    return {
      channels: { phone: Boolean(phone), email: Boolean(email) },
      send: (identity, code) => (identity.includes('@') ? email : phone)(identity, code),
    };
  }
  if (settings.production) {
    throw new Error('Nobody could sign in: set SMTP_URL, SMS_GATEWAY_URL or both for sign-in codes.');
  }
  return consoleSender;
}
