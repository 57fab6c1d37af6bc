// Stores each release in a cache of its own and answers from the newest. So a release is
// served even while its own worker waits, which it does until every tab has been closed.

/** Filled in by Workbox at build time. */
const FILES = self.__WB_MANIFEST;
const PAGE = 'index.html';
// A page that is still open needs the files of the release before.
const RELEASES_KEPT = 2;

async function releasesNewestFirst() {
  return (await caches.keys()).filter((name) => name.startsWith('inhopp-')).reverse();
}

async function storeRelease() {
  const cache = await caches.open(`inhopp-${crypto.randomUUID()}`);
  // Stores every file or none.
  await cache.addAll(FILES.map(({ url }) => url));

  let kept = 0;
  for (const cacheName of await releasesNewestFirst()) {
    const isWhole = await caches.match(PAGE, { cacheName, ignoreVary: true });
    if (isWhole && kept < RELEASES_KEPT) kept += 1;
    else await caches.delete(cacheName);
  }
}

async function answer(request) {
  const isScreen = !new URL(request.url).pathname.includes('.');
  for (const cacheName of await releasesNewestFirst()) {
    const stored = await caches.match(isScreen ? PAGE : request, { cacheName, ignoreVary: true });
    if (stored) return stored;
  }
  return fetch(request);
}

self.addEventListener('install', (event) => event.waitUntil(storeRelease()));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.url.startsWith(self.registration.scope)) event.respondWith(answer(request));
});
