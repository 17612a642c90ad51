import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

const BUILT_APP = fileURLToPath(new URL('../../build/web', import.meta.url));

/** `true`, `false`, or the proxies' addresses with commas. Given a count of proxies, Fastify trusts none. */
const proxyTrust = z
  .string()
  .regex(/\D/, "must be true or the proxies' addresses")
  .transform((text) => (text === 'true' || text === 'false' ? text === 'true' : text));

const variables = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('data'),
  BACKUP_DIR: z.string().optional(),
  LEDGER_DIR: z.string().optional(),
  DAILY_BACKUP: z.stringbool('must be true or false').optional(),
  WEB_DIR: z.string().default(BUILT_APP),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')
    .optional(),
  MAIL_FROM: z.string().optional(),
  SMS_GATEWAY_URL: z.string().optional(),
  TRUST_PROXY: proxyTrust.default(false),
  REQUESTS_PER_MINUTE: z.coerce.number().int().min(1).default(20_000),
  NODE_ENV: z.string().optional(),
});

export function readSettings(env) {
  const { data, error } = variables.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (error)
    throw new Error(error.issues.map((issue) => `The setting ${issue.path[0]}: ${issue.message}`).join('\n'));
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    backupDir: data.BACKUP_DIR && resolve(data.BACKUP_DIR),
    ledgerDir: data.LEDGER_DIR && resolve(data.LEDGER_DIR),
    dailyBackup: data.DAILY_BACKUP ?? !data.DATABASE_URL,
    webDir: resolve(data.WEB_DIR),
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    smsGatewayUrl: data.SMS_GATEWAY_URL,
    trustProxy: data.TRUST_PROXY,
    requestsPerMinute: data.REQUESTS_PER_MINUTE,
    production: data.NODE_ENV === 'production',
  };
}
