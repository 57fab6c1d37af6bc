import { PrecacheController, type PrecacheEntry, PrecacheRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { openPush, showPush } from './notifications';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const RELEASE: { id: string; files: PrecacheEntry[] };

// Each release has its own cache, since a page that is still open needs the one before.
const precache = new PrecacheController({ cacheName: `inhopp-${RELEASE.id}` });
precache.precache(RELEASE.files);

registerRoute(new PrecacheRoute(precache));
registerRoute(new NavigationRoute(precache.createHandlerBoundToURL('index.html')));
registerRoute(
  ({ url }) => url.href.startsWith(self.registration.scope),
  async ({ request }) => (await caches.match(request, { ignoreVary: true })) ?? fetch(request),
);

async function takeOver(): Promise<void> {
  const others = (await caches.keys()).filter(
    (name) => name.startsWith('inhopp-') && name !== precache.strategy.cacheName,
  );
  await Promise.all(others.slice(0, -1).map((name) => caches.delete(name)));
  await self.clients.claim();
}

// The page says when: Chromium can hang a page that reloads just as its worker is replaced.
self.addEventListener('message', ({ data }) => {
  if (data === 'take over') void self.skipWaiting();
});
self.addEventListener('activate', (event) => event.waitUntil(takeOver()));

self.addEventListener('push', (event) => event.waitUntil(showPush(event.data?.json())));
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openPush(event.notification.data));
});
