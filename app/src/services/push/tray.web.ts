import type { Push, PushSubject } from '@inhopp/contract/notifications';
import { createSignal } from '@/utils/signal';
import type { SystemTray } from './types';
import { subscribe, unsubscribe, workerNotifications } from './webPush';

const canNotify = isSecureContext && 'Notification' in window;
const hasWebPush = canNotify && 'serviceWorker' in navigator && 'PushManager' in window;
// A phone's browser lets no page show a notification, and puts a hidden tab to sleep.
const notifiesFromTab = canNotify && matchMedia('(pointer: fine)').matches;

// An iPad says that it is a Mac.
const isIos =
  /iPhone|iPad/.test(navigator.userAgent) ||
  (navigator.userAgent.includes('Macintosh') && navigator.maxTouchPoints > 1);
const needsHomeScreen =
  isSecureContext && isIos && !(navigator as { standalone?: boolean }).standalone;

const tapped = createSignal();
let waitingTap: PushSubject | undefined;

function tap(subject: PushSubject): void {
  waitingTap = subject;
  tapped.emit();
}

if (hasWebPush) navigator.serviceWorker.onmessage = ({ data }) => tap(data.pressed);

let isSubscribed = false;
const shownByTab = new Set<Notification>();

function showFromTab(push: Push): void {
  if (isSubscribed || !notifiesFromTab || !document.hidden) return;
  if (Notification.permission !== 'granted') return;
  // With the same tag, several tabs show one between them.
  const options = { body: push.body, tag: push.id, data: push, icon: '/app/icon-192.png' };
  const notification = new Notification(push.title, options);
  shownByTab.add(notification);
  notification.onclose = () => shownByTab.delete(notification);
  notification.onclick = () => {
    window.focus();
    shownByTab.delete(notification);
    notification.close();
    tap(push.subject);
  };
}

const allShown = async (): Promise<Notification[]> => [
  ...shownByTab,
  ...(hasWebPush ? await workerNotifications() : []),
];

export const tray: SystemTray = {
  async permission() {
    if (needsHomeScreen) return 'needsHomeScreen';
    if (!hasWebPush && !notifiesFromTab) return 'unsupported';
    return Notification.permission === 'default' ? 'unasked' : Notification.permission;
  },

  askPermission: () => Notification.requestPermission(),

  onTap(handler) {
    function take(): void {
      const subject = waitingTap;
      waitingTap = undefined;
      if (subject) handler(subject);
    }
    take();
    return tapped.listen(take);
  },

  showFromTab,

  showCount: (unread) => void navigator.setAppBadge?.(unread).catch(() => undefined),

  dismiss(matches) {
    allShown().then(
      (shown) => shown.filter(({ data }) => matches(data)).forEach((each) => each.close()),
      console.warn,
    );
  },

  clear() {
    isSubscribed = false;
    tray.dismiss(() => true);
    tray.showCount(0);
    if (hasWebPush) unsubscribe().catch(console.warn);
  },

  ...(hasWebPush && {
    webPush: {
      ready: navigator.serviceWorker.ready,
      async subscribe(serverKey, renew) {
        const address = await subscribe(serverKey, renew);
        isSubscribed = true;
        return address;
      },
    },
  }),
};
