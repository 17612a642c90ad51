import { RECORDS } from '@bilty/domain/schemas/records.js';
import { KEYS } from './disk.js';
import { createStore } from './store.js';

/** A record's shelf is the first character of its id, so one change rewrites a sixteenth of the set. */
const SHELVES = [...'0123456789abcdef'];
const VISITED_CHARACTERS = 400_000;

/** Every field of a resource, empty. */
export const BLANKS = Object.fromEntries(
  Object.entries(RECORDS).map(([resource, { shape }]) => [
    resource,
    Object.fromEntries(Object.keys(shape).flatMap((field) => (field === 'frozen' ? [] : [[field, null]]))),
  ]),
);

// Half of a typical record is empty fields, which storage can do without.
const shrink = (resource, record) => [
  resource,
  Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null)),
];
const expand = ([resource, record]) => [resource, { ...BLANKS[resource], ...record }];

/** The leading entries that fit in so many characters of JSON. */
export function within(characters, entries) {
  const fitting = [];
  for (const entry of entries) {
    characters -= JSON.stringify(entry).length;
    if (characters < 0) break;
    fitting.push(entry);
  }
  return fitting;
}

/** A member's record store, filled from storage, and `save()`, which writes back what has changed. */
export async function openStoredRecords({ disk, lock, memberId, newId }) {
  const prefix = `${KEYS.cache(memberId)}records:`;
  const touched = new Set();
  const store = createStore((id) => touched.add(id));

  const stored = Object.fromEntries(await lock(prefix, () => disk.readUnder(prefix)));
  const whole = ['head', 'visited', ...SHELVES].every((name) => stored[name]);
  let edition = whole ? stored.head.edition : null;
  let wereVisited = new Set(whole ? stored.visited.map(([, { id }]) => id) : []);
  if (whole) {
    const inSet = SHELVES.flatMap((name) => stored[name]);
    store.restore(stored.head.state, inSet.map(expand), stored.visited.map(expand));
  }

  function shelved(names) {
    const shelves = new Map(names.map((name) => [name, []]));
    for (const [resource, records] of store.tables) {
      for (const [id, record] of records) {
        if (!store.visited.has(id)) shelves.get(id[0])?.push(shrink(resource, record));
      }
    }
    return [...shelves];
  }

  function* lastVisited() {
    for (const [id, resource] of [...store.visited].reverse())
      yield shrink(resource, store.table(resource).get(id));
  }

  async function write() {
    // Another tab's write, or an eviction, leaves shelves that this copy cannot build on.
    const own = edition !== null && (await disk.read(`${prefix}head`))?.edition === edition;
    const ids = [...touched];
    touched.clear();
    const inSet = ids.filter((id) => !store.visited.has(id));
    const parts = shelved(own ? [...new Set(inSet.map((id) => id[0]))] : SHELVES);
    if (!own || ids.some((id) => store.visited.has(id) || wereVisited.has(id))) {
      parts.push(['visited', within(VISITED_CHARACTERS, lastVisited()).reverse()]);
      wereVisited = new Set(store.visited.keys());
    }
    edition = newId();
    parts.push(['head', { edition, state: store.state() }]);
    await disk.cache(
      memberId,
      parts.map(([name, value]) => [prefix + name, value]),
    );
  }

  return { store, save: () => lock(prefix, write) };
}
