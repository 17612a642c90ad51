import { SYNCED } from '@bilty/domain/resources.js';
import { dequal } from 'dequal';
import { joined, JOINS } from './joins.js';
import { createSignal } from './signal.js';

/** Records read outside the working set, least recently read first to go. */
const VISITED_LIMIT = 8000;
/** Deltas only add, so after this many new records the phone asks for a fresh, bounded set. */
const GROWTH_LIMIT = 600;

const NO_SET = { revision: 0, cutShort: false, grown: 0, syncedAt: null };

/**
 * The server's records as last heard. A record keeps its identity until its content changes.
 * `onTouch(id)` hears of each record that storage should write again.
 */
export function createStore(onTouch) {
  const tables = new Map();
  const stamps = new Map();
  const visited = new Map();
  const changed = createSignal(0);
  let state = NO_SET;
  let forgotAt = 0;
  let dirty = false;

  function table(resource) {
    if (!tables.has(resource)) tables.set(resource, new Map());
    return tables.get(resource);
  }

  function touch(resource, id) {
    stamps.set(resource, (stamps.get(resource) ?? 0) + 1);
    dirty = true;
    onTouch(id);
  }

  function upsert(resource, record) {
    const held = table(resource).get(record.id);
    if (held && held.revision > record.revision) return;
    // Lists leave out an issued document's frozen parts, which never change.
    const { frozen = null, ...listed } = record;
    const next = frozen ? record : held?.frozen ? { ...listed, frozen: held.frozen } : listed;
    if (dequal(held, next)) return;
    table(resource).set(record.id, next);
    touch(resource, record.id);
  }

  function drop(resource, id) {
    visited.delete(id);
    if (table(resource).delete(id)) touch(resource, id);
  }

  function announce() {
    if (dirty) changed.set(changed.get() + 1);
    dirty = false;
  }

  function rejoin(set) {
    for (const [parentResource, joins] of Object.entries(JOINS)) {
      const changedIds = new Set(set.records[parentResource].map(({ id }) => id));
      for (const [resource, link, copied] of changedIds.size > 0 ? joins : []) {
        for (const record of table(resource).values()) {
          const parent = changedIds.has(record[link]) && table(parentResource).get(record[link]);
          if (parent) upsert(resource, { ...record, ...joined(copied, parent) });
        }
      }
    }
  }

  function dropAllBut(set) {
    const rewound = set.revision < state.revision;
    for (const [resource, records] of tables) {
      if (!rewound && !SYNCED.includes(resource)) continue;
      const kept = new Set(rewound ? [] : set.records[resource].map(({ id }) => id));
      for (const id of records.keys()) if (!kept.has(id)) drop(resource, id);
    }
  }

  return {
    changed,
    table,
    visited,
    tables,
    state: () => state,
    stamp: (resource) => stamps.get(resource) ?? 0,
    wantsFullSet: () => state.grown > GROWTH_LIMIT,

    /** Takes records that were read when the set stood at revision `asOf`. */
    put(resource, records, asOf) {
      // A slow answer must not bring back what a later sync took away.
      const overtaken = SYNCED.includes(resource) && asOf < forgotAt;
      for (const record of records) {
        const held = table(resource).has(record.id);
        if (!held && overtaken && record.revision <= state.revision) continue;
        if (!held || visited.delete(record.id)) visited.set(record.id, resource);
        upsert(resource, record);
      }
      for (const [id, oldest] of visited) {
        if (visited.size <= VISITED_LIMIT) break;
        drop(oldest, id);
      }
      announce();
    },

    forget(resource, id) {
      drop(resource, id);
      announce();
    },

    /** Takes an answer of `GET /working-set`. */
    applySet(set, syncedAt) {
      let grown = state.grown;
      if (set.full) dropAllBut(set);
      for (const resource of SYNCED) {
        for (const record of set.records[resource]) {
          const wasVisited = visited.delete(record.id);
          if (wasVisited) onTouch(record.id);
          if (wasVisited || !table(resource).has(record.id)) grown += 1;
          upsert(resource, record);
        }
      }
      if (!set.full) rejoin(set);
      for (const { resource, id } of set.removed) drop(resource, id);
      if (set.full || set.removed.length > 0) forgotAt = set.revision;
      const extent = set.full ? { cutShort: Boolean(set.cutShort), grown: 0 } : { grown };
      state = { ...state, ...extent, revision: set.revision, syncedAt };
      dirty = true;
      announce();
    },

    confirm(syncedAt) {
      state = { ...state, syncedAt };
    },

    /** Fills an empty store from storage; both lists hold `[resource, record]`. */
    restore(stored, inSet, read) {
      for (const [resource, record] of [...inSet, ...read]) table(resource).set(record.id, record);
      for (const [resource, { id }] of read) visited.set(id, resource);
      state = stored;
    },
  };
}
