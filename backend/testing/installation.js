import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe } from 'node:test';
import { RESOURCES } from '#domain/resources.js';
import { allTables } from '../core/tables.js';
import { fileForm, TINY_PNG } from './client.js';
import { emptyPostgres, needsPostgres, testClock } from './harness.js';
import { startLiveServer } from './live-server.js';
import { addCustomer, addEnquiry, issueBilty, issueInvoice, issueReceipt, winJob } from './work.js';

/** Parts for tests of a whole installation: its files, its upkeep and its commands. */

/** Runs `release` when the test ends, the last one given first. */
export function atEnd(t, release) {
  if (!t.releases) {
    t.releases = [];
    t.after(async () => {
      for (const next of t.releases) await next();
    });
  }
  t.releases.unshift(release);
}

export async function postgresFor(t) {
  const { url, release } = await emptyPostgres();
  atEnd(t, release);
  return url;
}

/** A live server for one test, on a clock that stands still. */
export async function serverFor(t, env) {
  const server = await startLiveServer(testClock(), env);
  atEnd(t, server.stop);
  return server;
}

/** Declares a suite for each engine. `engine(t)` resolves to the settings of an empty database. */
export function withEachEngine(title, suite) {
  describe(`${title}, on SQLite`, () => suite(async () => ({})));
  describe(`${title}, on PostgreSQL`, needsPostgres, () =>
    suite(async (t) => ({ DATABASE_URL: await postgresFor(t) })),
  );
}

/** Gives a business a record of every kind, with `word` in whatever is personal, the picture included. */
export async function fillBusiness(server, word) {
  const owner = await server.newOwner(
    { name: `${word} Movers`, ownerName: `${word} Owner` },
    `${word}.owner@example.com`,
  );
  const staff = await server.newStaff(owner, `${word} Staff`, `${word}.staff@example.com`);
  await owner.add('/invites', { name: `${word} Invited`, identity: `${word}.invited@example.com` });
  const { key } = await owner.post('/media', fileForm(Buffer.concat([TINY_PNG, Buffer.from(word)])));
  await owner.patch('/business', { logoKey: key }, { 'idempotency-key': 'logo' });

  const customer = await addCustomer(staff, { name: `${word} शर्मा`, notes: `${word} `.repeat(400) });
  const open = await addEnquiry(staff, { customerId: customer.id, note: word });
  await staff.add('/schedule-items', {
    enquiryId: open.id,
    type: 'survey',
    at: '2027-01-08T11:00:00+05:30',
    note: word,
  });
  const won = await addEnquiry(staff, { customerId: customer.id });
  const { id: jobId } = await winJob(staff, { enquiryId: won.id });
  await staff.add('/comments', { jobId, text: word });
  await staff.add('/packing-slips', { jobId, items: [{ boxNo: 1, contents: word, qty: 1 }] });
  await staff.add('/car-reports', { jobId, make: word, photoKeys: [key], lat: 18.520431, lng: 73.856744 });
  await issueBilty(staff, { jobId, consignor: word, weightKg: 1250.5 });
  const invoice = await issueInvoice(staff, { jobId });
  await issueReceipt(staff, invoice, 100_007);
  return { owner, staff, key, customer, open, jobId, invoice };
}

/** The answers by path, without the revisions that a restore raises. */
async function answersTo(owner, paths) {
  const answers = {};
  for (const path of paths) answers[path] = await owner.get(path);
  return JSON.parse(JSON.stringify(answers, (name, value) => (name === 'revision' ? undefined : value)));
}

/** Every list that the API shows an owner, with the business and its logo. */
export async function recordsSeenBy(owner) {
  const lists = Object.values(RESOURCES).map(({ path }) => `${path}?limit=200`);
  const records = await answersTo(owner, ['/business', ...lists]);
  const logo = await owner.request('GET', `/media/${records['/business'].logoKey}`);
  return { ...records, logo: logo.bytes.toString('base64') };
}

const FIGURES = [
  '/dashboard',
  ...['revenue', 'collections', 'outstanding', 'funnel'].map(
    (type) => `/reports/${type}?from=2027-01-01&to=2027-01-31`,
  ),
];

export const allSeenBy = async (owner) => ({
  ...(await recordsSeenBy(owner)),
  ...(await answersTo(owner, FIGURES)),
});

/** The tables with a row that holds `word`, in any letter case. */
export async function tablesHolding(db, word) {
  const names = [];
  for (const { name } of await allTables()) {
    const text = JSON.stringify(await db.selectFrom(name).selectAll().execute());
    if (text.toLowerCase().includes(word.toLowerCase())) names.push(name);
  }
  return names;
}

export const filesIn = (folder) =>
  readdirSync(folder, { recursive: true }).filter((file) => statSync(join(folder, file)).isFile());

/** The files below a folder whose bytes hold `word`, in any letter case. */
export const filesHolding = (folder, word) =>
  filesIn(folder).filter((file) =>
    readFileSync(join(folder, file), 'latin1').toLowerCase().includes(word.toLowerCase()),
  );
