import { createLocks } from '../core/turns.js';

export const defaultServerUrl = process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;

/** Shared by all tabs. A page on plain HTTP has no Web Locks; idempotency keys then cover a double send. */
export const lock = navigator.locks ? (name, task) => navigator.locks.request(name, task) : createLocks();

/** Calls `onConnection` when the network changes, and `onStorage(key)` when another tab writes. */
export function watchSurroundings({ onConnection, onStorage }) {
  const watching = new AbortController();
  const options = { signal: watching.signal };
  window.addEventListener('online', onConnection, options);
  window.addEventListener('offline', onConnection, options);
  window.addEventListener('storage', ({ key }) => onStorage(key ?? ''), options);
  return () => watching.abort();
}
