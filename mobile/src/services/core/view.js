import { dayOf } from '@bilty/domain/days.js';
import { quotationStatus } from '@bilty/domain/statuses.js';
import { dequal } from 'dequal';
import { businessWith, layOver } from './overlay.js';
import { createSignal } from './signal.js';

const NOTHING = new Map();

const keepSame = (old, next) => (dequal(old, next) ? old : next);

function reusing(previous = NOTHING, next) {
  let same = previous.size === next.size;
  for (const [id, record] of next) {
    next.set(id, keepSame(previous.get(id), record));
    same &&= next.get(id) === previous.get(id);
  }
  return same ? previous : next;
}

/**
 * What the screens see: the store with the queue laid over it. Records and lists keep their
 * identity while their content stands, so that only what changed is drawn again.
 */
export function createView({ store, changes, profile, memberId, now }) {
  const changed = createSignal(0);
  const expired = new WeakMap();
  const lists = new Map();
  let laid = new Map();
  let business = null;
  let holds = 0;

  const announce = () => holds === 0 && changed.set(changed.get() + 1);

  function update() {
    business = keepSame(business, businessWith(profile.get().business, changes.get()));
    const next = layOver(store, changes.get(), { business, memberId });
    for (const [resource, records] of next) next.set(resource, reusing(laid.get(resource), records));
    laid = next;
    announce();
  }

  function asOf(today, resource, record) {
    if (resource !== 'quotations' || !record || quotationStatus(record, today) === record.status)
      return record;
    if (!expired.has(record)) expired.set(record, { ...record, status: 'expired' });
    return expired.get(record);
  }

  /** The record as shown; null when a pending change removes it, undefined when the phone lacks it. */
  function find(resource, id) {
    const over = laid.get(resource);
    const record = over?.has(id) ? over.get(id) : store.table(resource).get(id);
    return resource === 'quotations' ? asOf(dayOf(now()), resource, record) : record;
  }

  function all(resource) {
    const over = laid.get(resource) ?? NOTHING;
    const today = dayOf(now());
    const stamp = `${store.stamp(resource)}:${today}`;
    const last = lists.get(resource);
    if (last?.stamp === stamp && last.over === over) return last.records;
    const records = [...new Map([...store.table(resource), ...over]).values()]
      .filter(Boolean)
      .map((record) => asOf(today, resource, record));
    lists.set(resource, { stamp, over, records });
    return records;
  }

  [store.changed, changes, profile].forEach((source) => source.subscribe(update));
  update();

  return {
    changed,
    find,
    all,
    business: () => business,
    isHeld: () => holds > 0,
    /** Tells the screens of all that `task` changes at once, when it ends. */
    async hold(task) {
      holds += 1;
      try {
        return await task();
      } finally {
        holds -= 1;
        announce();
      }
    },
    /** Whether a queued change bears on the record, so that the server's lists may not show it yet. */
    isLaid: (resource, id) => laid.get(resource)?.has(id) ?? false,
  };
}
