import { RESOURCES, SYNCED } from '@bilty/domain/resources.js';
import { urgencyOf, urgencyRules } from '@bilty/domain/urgency.js';
import { useCallback, useMemo } from 'react';
import { ENDPOINTS } from '../constants/endpoints.js';
import { heldMatches, mergePages, openCounts, setCovers, todoOf } from './core/lists.js';
import { useParams, useServerPages, useServerValue } from './queries.js';
import { currentAccount, session, syncNow } from './runtime.js';
import { useAccount, useNow, useShown, useShownSignal } from './watching.js';

/** Reads show the server's data with pending changes laid over it; such records have `pending: true`. */

export { useNow };

const NONE = [];
const NO_QUERY = {};

const statusOf = (ready, error) => (ready ? 'ready' : error ? 'failed' : 'loading');
const hasSet = ({ store }) => store.state().revision > 0;
const hasWholeSet = (account) => hasSet(account) && !account.store.state().cutShort;
const isUnborn = ({ outbox }, id) =>
  outbox.changes.get().some((change) => change.id === id && change.kind === 'create' && !change.sent);

function useRefresh(refetch, asksServer) {
  return useCallback(async () => {
    await Promise.all([syncNow(), asksServer && refetch()]);
  }, [refetch, asksServer]);
}

async function readRecord({ store, call }, resource, id) {
  const { revision } = store.state();
  try {
    const record = await call({ url: `${RESOURCES[resource].path}/${encodeURIComponent(id)}` });
    store.put(resource, [record], revision);
    return record;
  } catch (error) {
    if (error.code === 'not_found') store.forget(resource, id);
    throw error;
  }
}

/** Syncing keeps the working set's records current, but leaves out what an issued document froze. */
function needsServer(account, resource, id) {
  const held = account.store.table(resource).get(id);
  if (!held) return !isUnborn(account, id);
  return !SYNCED.includes(resource) || Boolean(held.issuedAt && !held.frozen);
}

/** One record in whole, as it now shows: from the server when it must be and can be, else the phone's copy. */
export async function fetchRecord(resource, id) {
  const account = currentAccount();
  try {
    const read = needsServer(account, resource, id) ? await readRecord(account, resource, id) : null;
    return account.view.find(resource, id) ?? read;
  } catch (error) {
    const held = account.view.find(resource, id);
    if (!error.temporary || !held || (held.issuedAt && !held.frozen)) throw error;
    return held;
  }
}

/** `{record, status, error, refresh}`. With no `id`, the record is null and the status `ready`. */
export function useRecord(resource, id) {
  const record = useShown(({ view }) => view.find(resource, id)) ?? null;
  const enabled = useShown((account) => Boolean(id) && needsServer(account, resource, id));
  const { error, refetch } = useServerValue(
    ['record', resource, id],
    async (account) => (await readRecord(account, resource, id)).revision,
    { enabled, gcTime: 0 },
  );
  const refresh = useRefresh(refetch, enabled);
  return { record, status: statusOf(record || !id, error), error, refresh };
}

/** Every record of a resource that is on the phone, in no order. */
export const useHeld = (resource) => useShown(({ view }) => view.all(resource)) ?? NONE;

/** The business's members, oldest first, those removed (`active: false`) included. */
export function useMembers() {
  const members = useHeld('members');
  return useMemo(() => heldMatches('members', members, NO_QUERY), [members]);
}

/**
 * `{items, total, sums, status, error, hasMore, loadMore, refresh}` for a resource's list filters and `q`.
 * It opens at once from what the phone holds and goes on from the server. Add `sums: true` for sums.
 */
export function useList(resource, query, { enabled = true } = {}) {
  const params = useParams(query);
  const account = useAccount();
  const records = useHeld(resource);
  const now = useNow();
  const synced = useShown(hasSet) && SYNCED.includes(resource);
  const covered = useShown(hasWholeSet) && !params.sums && setCovers(resource, params);
  const unborn = useShown((shown) => isUnborn(shown, params.enquiryId ?? params.jobId ?? params.customerId));
  const asksServer = enabled && !covered && !unborn;
  const { pages, error, refetch, ...paging } = useServerPages(
    resource,
    RESOURCES[resource].path,
    params,
    asksServer,
  );
  const offline = !useShownSignal(session.client.online);

  const { items, total } = useMemo(() => {
    if (!enabled || !account) return { items: NONE, total: 0 };
    if (!pages) {
      const held = heldMatches(resource, records, params, now);
      return { items: held, total: held.length };
    }
    const { view } = account;
    const isCurrent = (record) =>
      SYNCED.includes(resource) || record.revision > pages[0].revision || view.isLaid(resource, record.id);
    const merged = mergePages({ resource, query: params, now, pages, view, records, isCurrent, offline });
    const counted = pages[0].total + (offline ? 0 : merged.surplus);
    return {
      items: merged.items,
      total: pages.at(-1).nextCursor ? Math.max(counted, merged.items.length) : merged.items.length,
    };
  }, [enabled, account, pages, resource, records, params, now, offline]);

  const ready = !asksServer || pages || items.length > 0 || (synced && (offline || error?.temporary));
  const refresh = useRefresh(refetch, asksServer);
  return { items, total, sums: pages?.[0].sums, status: statusOf(ready, error), error, refresh, ...paging };
}

/** To do, in the shape of `useList`, for enquiry filters and `reason`. Each item has its `reason`. */
export function useTodo(query, { enabled = true } = {}) {
  const params = useParams(query);
  const enquiries = useHeld('enquiries');
  const now = useNow();
  const synced = useShown(hasSet);
  const asksServer = !useShown(hasWholeSet) && enabled;
  const offline = !useShownSignal(session.client.online);
  const { pages, error, refetch, ...paging } = useServerPages(
    'enquiries',
    ENDPOINTS.todo,
    params,
    asksServer,
  );

  const items = useMemo(() => {
    if (!enabled) return NONE;
    const held = todoOf(enquiries, params, now);
    if (!pages?.at(-1).nextCursor || offline) return held;
    // The server's rows are in the store by now; what lies past its last page waits for the next.
    const last = pages.at(-1).items.at(-1);
    const rules = urgencyRules(now);
    const edge = urgencyOf(last, rules);
    const isPast = ({ rank, since }) => rank > edge.rank || (rank === edge.rank && since > edge.since);
    return edge ? held.filter((item) => !isPast(urgencyOf(item, rules))) : held;
  }, [enabled, enquiries, params, now, pages, offline]);

  const total = paging.hasMore ? Math.max(pages[0].total, items.length) : items.length;
  const ready = synced || pages || items.length > 0;
  const refresh = useRefresh(refetch, asksServer);
  return { items, total, status: statusOf(ready, error), error, refresh, ...paging };
}

/**
 * `{data, status, error, updatedAt, refresh}` for a GET such as the dashboard. The last answer is kept for
 * offline use; it is asked again when the business changes, on focus and at IST midnight.
 */
export function useAnswer(path, query, { enabled = true } = {}) {
  const params = useParams(query);
  const { data, error, dataUpdatedAt, refetch } = useServerValue(
    ['answer', path, params],
    ({ call }) => call({ url: path, params }),
    { params, enabled, staleTime: 0 },
  );
  // After a refusal, such as a lost role, the last answer must not stay on screen.
  const value = error && !error.temporary ? undefined : data?.value;
  const refresh = useRefresh(refetch, enabled);
  return {
    data: value,
    status: statusOf(value !== undefined, error),
    error,
    updatedAt: dataUpdatedAt || null,
    refresh,
  };
}

/** `{todo, new, surveyed, quoted, won, lost, reasons}` for enquiry filters. `won` and `lost` are null until known. */
export function useEnquiryCounts(query) {
  const params = useParams(query);
  const enquiries = useHeld('enquiries');
  const now = useNow();
  const whole = useShown(hasWholeSet);
  const { data } = useAnswer(ENDPOINTS.enquiryCounts, params);
  return useMemo(
    () => ({ won: null, lost: null, ...data, ...((whole || !data) && openCounts(enquiries, params, now)) }),
    [data, whole, enquiries, params, now],
  );
}

/** The queued changes that the server has not taken, oldest first. A parked one has `problem`. */
export function usePendingChanges() {
  const changes = useShown(({ outbox }) => outbox.changes.get()) ?? NONE;
  return useMemo(() => changes.filter((change) => !change.sent), [changes]);
}

/** A record as the server has it, without this phone's pending changes; null until it is known. */
export function useServersCopy(resource, id) {
  useRecord(resource, id);
  return useShown(({ store }) => store.table(resource).get(id)) ?? null;
}
