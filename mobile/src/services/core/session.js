import { dequal } from 'dequal';
import { openAccount } from './account.js';
import { createClient } from './client.js';
import { createDisk, KEYS } from './disk.js';
import { createSignal } from './signal.js';
import { createLocks } from './turns.js';

const nobody = (status) => ({ status, userId: null, account: null, invites: [] });

/**
 * Who is signed in on this phone, and their account. `host` gives what differs between a phone, a
 * browser and a test: `{http, storage, lock, files, newId, now, defaultServerUrl}`, and the listeners
 * `onSaved()` and `onPulled(afterOwnChange)`.
 */
export function createSession({ http, storage, defaultServerUrl, ...host }) {
  const disk = createDisk(storage);
  const inTurn = createLocks();
  const state = createSignal(nobody('loading'));
  const serverUrl = createSignal(defaultServerUrl);
  const client = createClient({ ...host, http, disk, serverUrl: serverUrl.get, onRefused: leave });

  const show = (next) => dequal(next, state.get()) || state.set(next);

  /** Records and figures go; drafts, the queue and its files wait for their owner's return. */
  async function wipe() {
    show(nobody('signedOut'));
    await disk.removeUnder(KEYS.caches);
    await disk.remove([KEYS.profile]);
  }

  function leave() {
    return inTurn('session', wipe);
  }

  async function enter(userId, profile) {
    const memberId = profile.member?.id;
    const previous = state.get().account;
    if (previous && previous.memberId === memberId) return previous.reload();
    await disk.removeOthersCaches(memberId);
    const onProfile = (next) => disk.keep(KEYS.profile, { userId, profile: next });
    const account = memberId
      ? await openAccount({ ...host, disk, client, memberId, profile, onProfile })
      : null;
    show({ status: account ? 'ready' : 'noBusiness', userId, account, invites: profile.invites });
  }

  /** Follows storage, with no network: at start, and after another tab has changed it. */
  const resume = () =>
    inTurn('session', async () => {
      serverUrl.set((await disk.read(KEYS.server)) ?? defaultServerUrl);
      const [tokens, stored] = await Promise.all([disk.read(KEYS.tokens), disk.read(KEYS.profile)]);
      if (tokens && stored?.userId === tokens.userId) return enter(stored.userId, stored.profile);
      if (!tokens) return wipe();
      show(nobody('signedOut'));
    });

  /** Asks the server who the stored tokens belong to. */
  async function identify() {
    const tokens = await disk.read(KEYS.tokens);
    if (!tokens) return;
    const profile = (await client.request({ url: '/me' })).data;
    await disk.keep(KEYS.profile, { userId: tokens.userId, profile });
    await resume();
  }

  return {
    state,
    serverUrl,
    client,
    disk,
    resume,
    identify,
    async adoptTokens(pair) {
      await client.adopt(pair);
      await identify();
    },
    async signOut() {
      await client.signOut();
      await leave();
    },
    async setServerUrl(url) {
      const address = url.trim().replace(/\/+$/, '');
      await (address ? disk.keep(KEYS.server, address) : disk.remove([KEYS.server]));
      serverUrl.set(address || defaultServerUrl);
    },
  };
}
