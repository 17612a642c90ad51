/** Keeps the app's own files, so that it opens with no network. API calls never pass through here. */
const CACHE = 'bilty-app';
const PAGE = self.registration.scope;
const SLOW_NETWORK_MS = 1500;

// These carry a hash of their content in their name, so a kept copy is never out of date.
const isBuilt = (url) => ['_expo/', 'assets/'].some((folder) => url.startsWith(PAGE + folder));

async function keep(urls) {
  const cache = await caches.open(CACHE);
  await Promise.all(urls.filter(isBuilt).map(async (url) => (await cache.match(url)) ?? cache.add(url)));
}

/** Takes today's build. The page is replaced only once its scripts are in, so the kept app is always whole. */
async function keepBuild(page) {
  const html = await page.clone().text();
  const cache = await caches.open(CACHE);
  if (html === (await (await cache.match(PAGE))?.text())) return;
  const needed = [...html.matchAll(/(?:src|href)="([^"]+)"/g)].map(([, path]) => new URL(path, PAGE).href);
  await keep(needed);
  await cache.put(PAGE, page);
  const outdated = (await cache.keys()).filter(
    ({ url }) => url.startsWith(`${PAGE}_expo/`) && !needed.includes(url),
  );
  await Promise.all(outdated.map((request) => cache.delete(request)));
}

async function fetchPage() {
  const page = await fetch(PAGE, { cache: 'no-cache' });
  if (!page.ok) throw new Error(`The app's page answered ${page.status}`);
  return page;
}

async function openPage(event) {
  const fresh = fetchPage();
  event.waitUntil(fresh.then((page) => keepBuild(page.clone())).catch(() => {}));
  const kept = await caches.match(PAGE);
  if (!kept) return fresh;
  const slow = new Promise((resolve) => setTimeout(resolve, SLOW_NETWORK_MS, kept));
  return Promise.race([fresh.catch(() => kept), slow]);
}

const openFile = async (request) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request);

self.addEventListener('install', (event) =>
  event.waitUntil(
    fetchPage()
      .then(keepBuild)
      .then(() => self.skipWaiting()),
  ),
);

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

// The page names the fonts and pictures that it loads, some of them before this worker began.
self.addEventListener('message', (event) => event.waitUntil(keep(event.data)));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.mode === 'navigate') event.respondWith(openPage(event));
  else if (isBuilt(request.url)) event.respondWith(openFile(request));
});
