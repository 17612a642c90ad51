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

/** Has the service worker keep the app's files. Browsers offer one only on HTTPS and localhost. */
export async function keepAppForOffline() {
  if (__DEV__ || !navigator.serviceWorker) return;
  await navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL}/service-worker.js`);
  const { active } = await navigator.serviceWorker.ready;
  function report(loaded) {
    const files = loaded.getEntries().filter(({ initiatorType }) => initiatorType !== 'xmlhttprequest');
    if (files.length > 0) active.postMessage(files.map(({ name }) => name));
  }
  new PerformanceObserver(report).observe({ type: 'resource', buffered: true });
}
