import { networkInterfaces } from 'node:os';

const EXPLANATIONS = {
  EADDRINUSE: ({ port }) => `Port ${port} is in use. Stop the program that has it, or set PORT to another.`,
  EADDRNOTAVAIL: ({ address }) => `This machine has no address ${address}. Check the setting HOST.`,
  ECONNREFUSED: () =>
    'The database refused the connection. Check DATABASE_URL, and that PostgreSQL is running.',
};

/** Ends the program with a sentence for the operator in place of a stack trace. */
export function exitWith(error) {
  console.error(EXPLANATIONS[error.code]?.(error) ?? error.message);
  process.exit(1);
}

/** Where people can reach a server that listens on this host. */
function originsOf(host, port) {
  const everywhere = host === '0.0.0.0' || host === '::';
  const hosts = everywhere
    ? Object.values(networkInterfaces())
        .flat()
        .filter(({ family }) => family === 'IPv4')
        .map(({ address }) => address)
    : [host];
  return hosts.map((name) => `http://${name.includes(':') ? `[${name}]` : name}:${port}`);
}

export const greetingFor = ({ host, smtpUrl, smsGatewayUrl }, port) =>
  [
    ...originsOf(host, port).map((origin) => `Bilty is running at ${origin}`),
    ...(smtpUrl || smsGatewayUrl
      ? []
      : ['No mail server or SMS gateway is set, so sign-in codes will appear here.']),
  ].join('\n');
