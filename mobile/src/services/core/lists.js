import { matches } from '@bilty/domain/conditions.js';
import { listConditions, RESOURCES } from '@bilty/domain/resources.js';
import { SEARCHABLE, searchConditions, searchText } from '@bilty/domain/search.js';
import { isOpen, OPEN_STATUSES } from '@bilty/domain/statuses.js';
import { URGENCY_LABELS, urgencyOf, urgencyRules } from '@bilty/domain/urgency.js';

const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

/** Remembers what `work` gives for each object, for as long as that object lives. */
function remembered(work) {
  const results = new WeakMap();
  return (subject, ...rest) => {
    if (!results.has(subject)) results.set(subject, work(subject, ...rest));
    return results.get(subject);
  };
}

function orderOf(resource) {
  const { field, direction } = RESOURCES[resource].order;
  const sign = direction === 'asc' ? 1 : -1;
  return (a, b) => sign * (compare(a[field], b[field]) || compare(a.id, b.id));
}

const sorted = remembered((records, resource) => [...records].sort(orderOf(resource)));
const searched = remembered((record, resource) => ({ search: searchText(resource, record) }));

/** The server's own filter, as a test of one record. A filter that the server would refuse matches nothing. */
function testFor(resource, query, now) {
  const filters = {};
  for (const [name, { schema }] of Object.entries(RESOURCES[resource].filters)) {
    if (query[name] === undefined) continue;
    const { success, data } = schema.safeParse(String(query[name]));
    if (!success) return () => false;
    filters[name] = data;
  }
  const conditions = listConditions(resource, filters, now);
  const words = query.q && SEARCHABLE.includes(resource) ? searchConditions(query.q) : null;
  return (record) => matches(record, conditions) && (!words || matches(searched(record, resource), words));
}

/** The held records that a query matches, in the server's order. */
export const heldMatches = (resource, records, query, now) =>
  sorted(records, resource).filter(testFor(resource, query, now));

/** Whether a whole working set holds every record that the query can match. */
export function setCovers(resource, query) {
  if (resource === 'members') return true;
  const statuses = query.status?.split(',');
  return resource === 'enquiries' && Boolean(statuses?.every((status) => OPEN_STATUSES.includes(status)));
}

/**
 * The server's pages, brought up to date with what the phone knows. Held records past the last page
 * wait for the next one, so that rows never appear between those on screen; offline, they all show.
 * Gives `{items, surplus}`, where `surplus` corrects the server's total.
 */
export function mergePages({ resource, query, now, pages, view, records, isCurrent, offline }) {
  const test = testFor(resource, query, now);
  const order = orderOf(resource);
  const rows = new Map(pages.flatMap((page) => page.items).map((row) => [row.id, row]));
  const edge = pages.at(-1).nextCursor && !offline ? pages.at(-1).items.at(-1) : null;
  const listed = [...rows.values()].flatMap((row) => {
    const held = view.find(resource, row.id);
    if (held === undefined || held?.revision < row.revision) return [row];
    return held && test(held) ? [held] : [];
  });
  const unlisted = records.filter(
    (record) =>
      !rows.has(record.id) && isCurrent(record) && (!edge || order(record, edge) < 0) && test(record),
  );
  const items = [...listed, ...unlisted].sort(order);
  return { items, surplus: items.length - rows.size };
}

const withReasons = remembered(() => ({}));

/** The enquiry with its To do `reason`; the same object for as long as both stand. */
const withReason = (enquiry, reason) => (withReasons(enquiry)[reason] ??= { ...enquiry, reason });

/** To do, from the held enquiries: most urgent first. */
export function todoOf(enquiries, query, now) {
  const rules = urgencyRules(now);
  const reasons = query.reason?.split(',');
  return heldMatches('enquiries', enquiries, query, now)
    .flatMap((enquiry) => {
      const urgency = urgencyOf(enquiry, rules);
      return urgency && (reasons?.includes(urgency.reason) ?? true) ? [{ enquiry, ...urgency }] : [];
    })
    .sort((a, b) => a.rank - b.rank || a.since - b.since || compare(a.enquiry.id, b.enquiry.id))
    .map(({ enquiry, reason }) => withReason(enquiry, reason));
}

/** The counts of `GET /enquiries/counts` that open enquiries give. */
export function openCounts(enquiries, query, now) {
  const zeroes = (names) => Object.fromEntries(names.map((name) => [name, 0]));
  const counts = { ...zeroes(['todo', ...OPEN_STATUSES]), reasons: zeroes(Object.keys(URGENCY_LABELS)) };
  const rules = urgencyRules(now);
  for (const enquiry of heldMatches('enquiries', enquiries, query, now).filter(isOpen)) {
    const urgency = urgencyOf(enquiry, rules);
    counts[enquiry.status] += 1;
    if (!urgency) continue;
    counts.todo += 1;
    counts.reasons[urgency.reason] += 1;
  }
  return counts;
}
