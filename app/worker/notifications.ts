import type { DevicePush } from '@inhopp/contract/notifications';

declare const self: ServiceWorkerGlobalScope;

/** The one last used comes first. */
async function appWindows(): Promise<WindowClient[]> {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  return windows.filter(({ url }) => url.startsWith(self.registration.scope));
}

// Safari, and every browser on an iPhone, ends a subscription whose pushes show nothing.
const mustShowAll = !/Chrome\/|Firefox\//.test(self.navigator.userAgent);

export async function showPush(push: DevicePush): Promise<void> {
  await self.navigator.setAppBadge?.(push.unread).catch(() => undefined);
  // An app in use shows a banner of its own.
  const isInUse =
    !('test' in push.subject) &&
    (await appWindows()).some(
      ({ focused, visibilityState }) => focused && visibilityState === 'visible',
    );
  if (isInUse && !mustShowAll) return;

  const options = {
    body: push.body,
    icon: 'icon-192.png',
    data: push,
    tag: push.tag,
    // A reminder replaces its request, and must still be heard.
    renotify: !isInUse,
    silent: isInUse,
  };
  await self.registration.showNotification(push.title, options);
}

/** An open app is told and not reloaded, so that it keeps what was being typed. */
export async function openPush(push: DevicePush): Promise<void> {
  const [open] = await appWindows();
  const app = open ?? (await self.clients.openWindow(push.url));
  // A new window is told too, so that it marks the notice as read.
  app?.postMessage({ pressed: push.subject });
  await open?.focus();
}
