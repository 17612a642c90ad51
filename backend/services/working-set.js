import { dayOf, startOfDay } from '#domain/days.js';
import { SYNCED } from '#domain/resources.js';
import { ACTIVE_JOB_STATUSES, isOpen, OPEN_STATUSES } from '#domain/statuses.js';
import { inSnapshot } from '../core/snapshot.js';
import { inChunks, rowsOf } from '../core/where.js';
import { readBusiness } from './business.js';
import { firstRecords } from './lists.js';
import { asRecords, readRecords, rowsWhere, selectRecord } from './reading.js';

/** What a phone needs with no signal: whole, or as the changes since a revision. */

/** The most rows and JSON characters of each part. Together they stay near 3 MB. */
const BOUNDS = {
  enquiries: { rows: 1500, size: 2_200_000 },
  scheduleItems: { rows: 500, size: 300_000 },
  jobs: { rows: 400, size: 400_000 },
  customers: { rows: 300, size: 150_000 },
};
/** Past either of these, the whole set is smaller than the changes. */
const MAX_CHANGED_ROWS = 1000;
const MAX_REVISIONS_BEHIND = 20_000;

async function readBy(ctx, resource, field, values) {
  const records = [];
  for (const chunk of inChunks([...new Set(values)]))
    records.push(...(await readRecords(ctx, resource, [[field, 'in', chunk]])));
  return records;
}

const idsOf = (records, field = 'id') => records.map((record) => record[field]);

/** For each of `records`, the `[resource, record]` pairs that a phone needs along with it. */
async function bundlesOf(ctx, resource, records) {
  const bundles = new Map(records.map((record) => [record.id, [[resource, record]]]));
  if (resource === 'enquiries' || resource === 'jobs') {
    const customers = new Map(
      (await readBy(ctx, 'customers', 'id', idsOf(records, 'customerId'))).map((c) => [c.id, c]),
    );
    for (const { id, customerId } of records)
      if (customers.has(customerId)) bundles.get(id).push(['customers', customers.get(customerId)]);
  }
  if (resource === 'enquiries') {
    const open = idsOf(records.filter(isOpen));
    for (const quotation of await readBy(ctx, 'quotations', 'enquiryId', open))
      bundles.get(quotation.enquiryId).push(['quotations', quotation]);
    for (const item of await readBy(ctx, 'scheduleItems', 'enquiryId', open))
      if (!item.done) bundles.get(item.enquiryId).push(['scheduleItems', item]);
  }
  return [...bundles.values()];
}

function byResource(bundles) {
  const found = Object.fromEntries(SYNCED.map((resource) => [resource, new Map()]));
  for (const [resource, record] of bundles.flat()) found[resource].set(record.id, record);
  return Object.fromEntries(SYNCED.map((resource) => [resource, [...found[resource].values()]]));
}

/** The first bundles of a list that fit its bounds. */
async function boundedPart(ctx, resource, conditions) {
  const { rows, size } = BOUNDS[resource];
  const records = await firstRecords(ctx, resource, conditions, { limit: rows + 1 });
  let used = 0;
  const bundles = (await bundlesOf(ctx, resource, records.slice(0, rows))).filter(
    (bundle) => (used += JSON.stringify(bundle).length) <= size,
  );
  return { bundles, cut: bundles.length < records.length };
}

async function wholeSet(ctx) {
  const today = startOfDay(dayOf(ctx.now));
  const parts = [
    await boundedPart(ctx, 'enquiries', [['status', 'in', OPEN_STATUSES]]),
    await boundedPart(ctx, 'jobs', [['status', 'in', ACTIVE_JOB_STATUSES]]),
    await boundedPart(ctx, 'scheduleItems', [['at', '>=', today]]),
    await boundedPart(ctx, 'scheduleItems', [
      ['done', '=', false],
      ['at', '<', today],
    ]),
  ];
  const recent = await boundedPart(ctx, 'customers', []);
  const members = await bundlesOf(ctx, 'members', await readRecords(ctx, 'members', []));
  return {
    full: true,
    cutShort: parts.some((part) => part.cut),
    records: byResource([...members, ...[...parts, recent].flatMap((part) => part.bundles)]),
    removed: [],
  };
}

/** Null when so much has changed that the whole set is the better answer. */
async function changesSince(ctx, since) {
  const bundles = [];
  for (const resource of SYNCED) {
    const rows = await selectRecord(rowsWhere(ctx, resource, [['revision', '>', since]]), resource)
      .limit(MAX_CHANGED_ROWS + 1)
      .execute();
    if (rows.length > MAX_CHANGED_ROWS) return null;
    bundles.push(...(await bundlesOf(ctx, resource, asRecords(ctx, resource, rows))));
  }
  const removed = await rowsOf(ctx, 'removals')
    .select(['resource', 'id'])
    .where('revision', '>', since)
    .execute();
  return { full: false, records: byResource(bundles), removed };
}

export async function workingSet(ctx, { since }) {
  if (since === ctx.business.revision)
    return { revision: since, full: false, business: null, records: byResource([]), removed: [] };
  return inSnapshot(ctx, async (view) => {
    const business = await readBusiness(view);
    const recent =
      since > 0 && since <= business.revision && business.revision - since <= MAX_REVISIONS_BEHIND;
    const set = (recent && (await changesSince(view, since))) || (await wholeSet(view));
    return { revision: business.revision, business, ...set };
  });
}
