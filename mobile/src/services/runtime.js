import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { AppState } from 'react-native';
import uuid from 'react-native-uuid';
import { createAnswers } from './answers.js';
import { KEYS } from './core/disk.js';
import { signedOut } from './core/errors.js';
import { createSession } from './core/session.js';
import { keptFiles } from './host/keptFiles';
import { defaultServerUrl, keepAppForOffline, lock, watchSurroundings } from './host/surroundings';

const CHECK_EVERY = 3_000;
const SLOWEST_CHECK = 15_000;
const SAVE_AFTER = 1_000;

const answersByAccount = new WeakMap();
let failures = 0;
let checkTimer = null;
let saveTimer = null;
let running = false;

export const newId = () => uuid.v4();

/** The app's one session, on this device's storage and network. */
export const session = createSession({
  http: axios.create(),
  storage: AsyncStorage,
  files: keptFiles,
  lock,
  newId,
  now: () => Date.now(),
  defaultServerUrl,
  onSaved: () => setTimeout(syncNow),
  async onPulled(afterOwnChange) {
    const { account } = session.state.get();
    if (!account) return;
    // History is written by the server, so the stand-in entries stay until the real ones are here.
    if (afterOwnChange) await answersOf(account).refetchBehind(['list', '/history']);
    answersOf(account).refetchBehind();
  },
});

/** The signed-in member's account; throws when there is none. */
export function currentAccount() {
  const { account } = session.state.get();
  if (!account) throw signedOut();
  return account;
}

/** The account's cache of server reads. */
export function answersOf(account) {
  if (!answersByAccount.has(account)) {
    const answers = createAnswers(account, session.disk);
    answersByAccount.set(account, answers);
    answers.restore();
  }
  return answersByAccount.get(account);
}

function saveReads() {
  clearTimeout(saveTimer);
  saveTimer = null;
  const { account } = session.state.get();
  if (account) Promise.allSettled([account.save(), answersOf(account).save()]);
}

/** Stores what has been read, once the reading pauses. */
export function saveReadsSoon() {
  if (running) saveTimer ??= setTimeout(saveReads, SAVE_AFTER);
}

const inForeground = () => AppState.currentState !== 'background';

function checkLater() {
  clearTimeout(checkTimer);
  if (!running || !inForeground()) return;
  checkTimer = setTimeout(syncNow, Math.min(CHECK_EVERY * (1 + failures), SLOWEST_CHECK));
}

/** Sends the queue and fetches what changed. Never rejects: what failed is tried again on the timer. */
export async function syncNow() {
  const { account } = session.state.get();
  try {
    await (account ? account.sync.run() : session.identify());
    failures = 0;
  } catch {
    failures += 1;
  }
  checkLater();
}

async function followOtherTab(key) {
  if (key.startsWith(KEYS.caches)) return;
  await session.resume();
  // A change that has left the queue is on the server, and must not vanish from this tab meanwhile.
  const { account } = session.state.get();
  if (account && key.startsWith(KEYS.queue(account.memberId)) && inForeground()) await syncNow();
}

/** Opens the stored session and keeps it in step while the app is in the foreground. Returns `stop`. */
export function start() {
  running = true;
  const appState = AppState.addEventListener('change', () => {
    if (inForeground()) return syncNow();
    clearTimeout(checkTimer);
    saveReads();
  });
  const stops = [
    () => appState.remove(),
    session.state.subscribe(syncNow),
    watchSurroundings({ onConnection: () => syncNow(), onStorage: followOtherTab }),
  ];
  session.resume();
  keepAppForOffline().catch((error) => console.warn('The app will not open without a network.', error));
  return () => {
    running = false;
    [checkTimer, saveTimer].forEach((timer) => clearTimeout(timer));
    saveTimer = null;
    stops.forEach((stop) => stop());
  };
}
