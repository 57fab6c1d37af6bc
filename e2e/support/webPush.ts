import { type BrowserContext, devices, expect, type Page } from '@playwright/test';
import type { StandInBrowser } from '../../dev/webPushService';

export const iPhone = { userAgent: devices['iPhone 15'].userAgent };
export const android = { userAgent: devices['Pixel 7'].userAgent };

/**
 * Runs in the page. Chromium would subscribe at Google, so it is given the stand-in's subscription,
 * and the permission that the test has granted is hidden until the app asks for it.
 */
export function subscribeAtStandIn({ token, keys }: StandInBrowser['device']) {
  if (!location.host) return;
  function held() {
    const key = localStorage.getItem('test.serverKey');
    if (!key) return null;
    const bytes = atob(key.replaceAll('-', '+').replaceAll('_', '/'));
    return {
      endpoint: token,
      options: {
        applicationServerKey: Uint8Array.from(bytes, (byte) => byte.charCodeAt(0)).buffer,
      },
      toJSON: () => ({ keys }),
      unsubscribe: async () => localStorage.removeItem('test.serverKey'),
    } as any;
  }
  PushManager.prototype.getSubscription = async () => held();
  PushManager.prototype.subscribe = async (options) => {
    localStorage.setItem('test.serverKey', options!.applicationServerKey as string);
    return held();
  };
  Object.defineProperty(Notification, 'permission', {
    get: () => localStorage.getItem('test.permission') ?? 'default',
  });
  Notification.requestPermission = async () => (localStorage['test.permission'] = 'granted');
}

/** What Android's Chrome does when the app can be installed. */
export const offerInstall = (page: Page) =>
  page.evaluate(`{
    const prompt = async () => (document.body.dataset.installed = 'yes');
    window.dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  }`);

/** The notifications of the app's real service worker. */
export async function lockScreenOf(context: BrowserContext, origin: string) {
  const devTools = await context.newCDPSession(await context.newPage());
  const registered = new Promise<any>((resolve) =>
    devTools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations }) => {
      const ours = registrations.find(({ scopeURL }) => scopeURL.startsWith(origin));
      if (ours) resolve(ours);
    }),
  );
  await devTools.send('ServiceWorker.enable');
  const { registrationId } = await registered;
  const worker = context.serviceWorkers().find((each) => each.url().startsWith(origin))!;

  // Only a real press may open or focus a window, and a headless browser has no icon.
  await worker.evaluate(`
    navigator.setAppBadge = async (count) => (self.badge = count);
    WindowClient.prototype.focus = async () => {};
    clients.openWindow = (url) => new Promise((resolve) => (self.opening = { url, resolve }));
    PushEvent.prototype.waitUntil = function (work) {
      ExtendableEvent.prototype.waitUntil.call(this, (self.handling = work));
    };
    0`);

  const press = () =>
    worker.evaluate(`registration.getNotifications().then(([notification]) => {
      const event = new NotificationEvent('notificationclick', { notification });
      dispatchEvent(Object.assign(event, { waitUntil() {} }));
    })`);

  return {
    /** Resolves once the worker is done with the push, so that no look at the tray disturbs it. */
    async deliver(push: unknown) {
      await worker.evaluate('self.handling = undefined');
      const data = JSON.stringify(push);
      await devTools.send('ServiceWorker.deliverPushMessage', { origin, registrationId, data });
      await expect.poll(() => worker.evaluate('self.handling?.then(() => true)')).toBe(true);
    },
    /** The worker hears of a closed page a moment later. */
    async closeApp(page: Page) {
      await page.close();
      await expect
        .poll(() => worker.evaluate('clients.matchAll().then((all) => all.length)'))
        .toBe(0);
    },
    titles: () =>
      worker.evaluate('registration.getNotifications().then((all) => all.map((n) => n.title))'),
    badge: () => worker.evaluate('self.badge'),
    press,
    async pressWithAppClosed() {
      await worker.evaluate('self.opening = undefined');
      await press();
      await expect.poll(() => worker.evaluate('self.opening?.url')).toBeTruthy();
      const page = await context.newPage();
      await page.goto(origin + (await worker.evaluate('opening.url')));
      await worker.evaluate('clients.matchAll().then(([opened]) => opening.resolve(opened))');
      return page;
    },
  };
}
