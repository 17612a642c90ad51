import { storageFull } from './errors.js';

/** Every stored value says which layout it has, so that a later release can still open it. */
const FORMAT = 1;

export const KEYS = {
  server: 'bilty:server',
  tokens: 'bilty:tokens',
  queue: (memberId) => `bilty:queue:${memberId}:`,
  drafts: (ownerId) => `bilty:draft:${ownerId}:`,
  receipt: (memberId) => `bilty:receipt:${memberId}`,
  profile: 'bilty:profile',
  reminders: 'bilty:reminders',
  /** Everything under this can be fetched again, so it is the first to go. */
  caches: 'bilty:cache:',
  cache: (memberId) => `bilty:cache:${memberId}:`,
};

const pack = (value) => JSON.stringify({ format: FORMAT, value });

function unpack(text) {
  try {
    const { format, value } = JSON.parse(text);
    return format === FORMAT ? value : null;
  } catch {
    return null;
  }
}

/** JSON values over a store with AsyncStorage's interface. A value in another format is left untouched. */
export function createDisk(storage) {
  const keysUnder = async (prefix) => (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const remove = async (keys) => keys.length > 0 && storage.multiRemove(keys);
  const removeUnder = async (prefix) => remove(await keysUnder(prefix));
  const read = async (key) => unpack(await storage.getItem(key));
  const isSignedIn = async (memberId) => (await read(KEYS.tokens))?.memberId === memberId;

  return {
    remove,
    removeUnder,
    read,
    isSignedIn,

    /** `[rest of the key, value]` for every key that starts with `prefix`. */
    async readUnder(prefix) {
      const keys = await keysUnder(prefix);
      const pairs = keys.length > 0 ? await storage.multiGet(keys) : [];
      return pairs
        .map(([key, text]) => [key.slice(prefix.length), unpack(text)])
        .filter(([, value]) => value !== null);
    },

    /** For what cannot be fetched again: the caches make room for it, and a failure is reported. */
    async keep(key, value) {
      const write = () => storage.setItem(key, pack(value));
      try {
        await write().catch(() => removeUnder(KEYS.caches).then(write));
      } catch {
        throw storageFull();
      }
    },

    /** For a member's copies of the server's data. Half a copy would mislead, so a failure drops them all. */
    async cache(memberId, pairs) {
      if (!(await isSignedIn(memberId))) return;
      try {
        await storage.multiSet(pairs.map(([key, value]) => [key, pack(value)]));
      } catch {
        await removeUnder(KEYS.caches);
      }
      // Another tab may have signed out, and wiped the caches, while these were being written.
      if (!(await isSignedIn(memberId))) await removeUnder(KEYS.cache(memberId));
    },

    /** Clears up after a sign-out that was cut short. */
    async removeOthersCaches(memberId) {
      await remove((await keysUnder(KEYS.caches)).filter((key) => !key.startsWith(KEYS.cache(memberId))));
    },
  };
}
