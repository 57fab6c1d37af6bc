import type { PushSubject } from '@inhopp/contract/notifications';
import { createSignal } from '@/utils/signal';
import { onServerEvent } from '../socket';
import type { SystemTray } from './types';

// A phone's browser lets no page show a notification, and puts a hidden tab to sleep.
const supported =
  'Notification' in window && isSecureContext && matchMedia('(pointer: fine)').matches;

const tapped = createSignal<PushSubject>();
const shown = new Set<Notification>();

// A tab that is out of view still has its socket, so it needs no push service.
onServerEvent('push', ({ push: { id, title, body, subject } }) => {
  if (!supported || !document.hidden || Notification.permission !== 'granted') return;
  // With the same tag, several tabs show one between them.
  const notification = new Notification(title, { body, tag: id, icon: '/app/icon-192.png' });
  shown.add(notification);
  notification.onclose = () => shown.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapped.emit(subject);
  };
});

export const tray: SystemTray = {
  async permission() {
    if (!supported) return 'unsupported';
    return Notification.permission === 'default' ? 'unasked' : Notification.permission;
  },
  askPermission: () => Notification.requestPermission(),
  onTap: tapped.listen,
  clear: () => shown.forEach((notification) => notification.close()),
};
