import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { zipSync } from 'fflate';
import { testClock } from './harness.js';
import { recordsSeenBy, filesIn, fillBusiness } from './installation.js';
import { startLiveServer } from './live-server.js';

// Packs a small data folder as this release writes it, with what its owner saw, for later releases to open.

const { version } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url), 'utf8'));
const server = await startLiveServer(testClock(), { DAILY_BACKUP: 'false' });
const { owner } = await fillBusiness(server, 'quokka');
const expected = { tokens: owner.tokens, records: await recordsSeenBy(owner) };
await server.runUpkeep();
await server.stop();

const files = { 'expected.json': Buffer.from(JSON.stringify(expected)) };
for (const file of filesIn(server.dataDir))
  files[file.replaceAll(sep, '/')] = readFileSync(join(server.dataDir, file));

const archive = new URL(`releases/${version}.zip`, import.meta.url);
mkdirSync(new URL('.', archive), { recursive: true });
writeFileSync(archive, zipSync(files, { level: 9 }));
console.log(`Wrote ${archive.pathname}`);
