import { randomUUID } from 'node:crypto';
import { fileGone } from '../mobile/src/services/core/errors.js';
import { createDrafts } from '../mobile/src/services/core/drafts.js';
import { createSession } from '../mobile/src/services/core/session.js';
import { createLocks } from '../mobile/src/services/core/turns.js';
import { apiClient } from '../backend/testing/client.js';

const forever = new Promise(() => {});

/** A sign-in that began before a kill may still be under way, and a person holds one code at a time. */
const inTurn = createLocks();

async function tokensFor(backend, identity) {
  const api = apiClient(backend.transport);
  // A new code is given only once the last is half a minute old.
  backend.clock.advance(7 * 60_000);
  await api.post('/auth/otp/request', { identity });
  return api.post('/auth/otp/verify', { identity, code: backend.codes.get(identity) });
}

/** AsyncStorage over a Map. Writes go one key at a time, as in a browser, so a kill can fall between two. */
function storageOn(phone, step) {
  async function setItem(key, text) {
    await step();
    if (!phone.hasRoom(key, text)) throw new Error('The storage is full');
    phone.stored.set(key, text);
  }
  const read = (key) => phone.stored.get(key) ?? null;
  return {
    setItem,
    getItem: (key) => step().then(() => read(key)),
    getAllKeys: () => step().then(() => [...phone.stored.keys()]),
    multiGet: (keys) => step().then(() => keys.map((key) => [key, read(key)])),
    async multiSet(pairs) {
      for (const [key, text] of pairs) await setItem(key, text);
    },
    async multiRemove(keys) {
      for (const key of keys) await step().then(() => phone.stored.delete(key));
    },
  };
}

const filesOn = ({ cache, documents }) => ({
  keep: async (memberId, key, uri) => void documents.set(`${memberId}/${key}`, cache.get(uri)),
  async part(memberId, key) {
    if (!documents.has(`${memberId}/${key}`)) throw fileGone();
    return new Blob([documents.get(`${memberId}/${key}`)]);
  },
  remove: async (memberId, key) => void documents.delete(`${memberId}/${key}`),
});

/**
 * A phone that runs the app's real data layer. Its switches are `fault`, `delay`, `hasRoom` and
 * `clockError`; `stored`, `cache` and `documents` are its storage and folders.
 */
export function createPhone(backend, network, newId = randomUUID) {
  let life = null;

  const phone = {
    stored: new Map(),
    cache: new Map(),
    documents: new Map(),
    fault: () => null,
    delay: () => 0,
    hasRoom: () => true,
    clockError: 0,
    /** The storage calls that the app has left before it is killed. */
    stepsLeft: Infinity,
    tabs: [],
    now: () => backend.clock.now() + phone.clockError,
    get session() {
      return phone.tabs[0];
    },
    get account() {
      return phone.session.state.get().account;
    },
    /** Resolves when the running app is killed. */
    get killed() {
      return life.killed;
    },
    get isRunning() {
      return life.running;
    },

    /** Another copy of the app on the same storage. */
    async openTab() {
      const mine = life;
      function step() {
        if (mine.running && (phone.stepsLeft -= 1) < 0) mine.kill();
        return mine.running ? Promise.resolve() : forever;
      }
      const http = network.httpOver(phone);
      const session = createSession({
        http: { request: (config) => step().then(() => http.request(config)) },
        storage: storageOn(phone, step),
        files: filesOn(phone),
        lock: mine.lock,
        newId,
        now: phone.now,
        defaultServerUrl: '',
        onSaved() {},
        onPulled() {},
      });
      phone.tabs.push(session);
      await session.resume();
      return session;
    },

    /** Kills the app wherever it stands, and opens it again. */
    restart() {
      life?.kill();
      const next = { running: true, lock: createLocks() };
      next.killed = new Promise((resolve) => (next.kill = () => resolve((next.running = false))));
      life = next;
      Object.assign(phone, { tabs: [], stepsLeft: Infinity });
      return phone.openTab();
    },

    async signIn({ identity }) {
      const pair = await inTurn(identity, () => tokensFor(backend, identity));
      await phone.session.adoptTokens(pair);
    },

    get drafts() {
      return createDrafts(phone.session.disk, () => phone.account?.memberId);
    },
  };
  return phone;
}
