import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { sql } from 'kysely';
import { dayOf } from '#domain/days.js';
import { openDatabase } from '../backend/core/database.js';
import { generateBusiness } from './generate.js';
import { PROFILE, STAFF } from './made-up.js';

const ENQUIRIES = 2400;

// Always this folder, never the operator's settings: the demo must not touch real data or send a message.
const dataDir = fileURLToPath(new URL('../data-demo', import.meta.url));
Object.assign(process.env, {
  DATA_DIR: dataDir,
  DATABASE_URL: '',
  SMTP_URL: '',
  SMS_GATEWAY_URL: '',
  NODE_ENV: '',
});

const now = Date.now();
const madeToday = join(dataDir, `made-on-${dayOf(now)}`);
if (!existsSync(madeToday)) {
  rmSync(dataDir, { recursive: true, force: true });
  const db = await openDatabase({ dataDir });
  await sql`pragma synchronous = off`.execute(db);
  let shown = -1;
  function onProgress(fraction) {
    const tenths = Math.floor(fraction * 10);
    if (tenths > shown) console.log(`Making up 18 months of work: ${(shown = tenths) * 10}%`);
  }
  await generateBusiness(db, { enquiries: ENQUIRIES, seed: 'demo', now, onProgress });
  await db.destroy();
  writeFileSync(madeToday, '');
}

await import('../backend/server.js');
console.log(
  `Everything in the demo is made up. Sign in as the owner with ${PROFILE.phone}, or as staff with ${STAFF[0].identity}.`,
);
