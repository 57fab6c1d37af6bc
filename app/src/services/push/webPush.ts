import type { PushAddress } from './types';

const base64url = (bytes: ArrayBuffer | null): string =>
  btoa(String.fromCharCode(...new Uint8Array(bytes ?? [])))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');

// Tabs share one subscription, and a sign-out must end it before the next sign-in makes another.
const lock = 'inhopp.push';

export async function subscribe(serverKey: string, renew: boolean): Promise<PushAddress> {
  const { pushManager } = await navigator.serviceWorker.ready;
  return navigator.locks.request(lock, async () => {
    const held = await pushManager.getSubscription();
    if (held && (renew || base64url(held.options.applicationServerKey) !== serverKey))
      await held.unsubscribe();
    const subscription = await pushManager.subscribe({
      userVisibleOnly: true,
      applicationServerKey: serverKey,
    });
    return {
      token: subscription.endpoint,
      keys: subscription.toJSON().keys as PushAddress['keys'],
    };
  });
}

export async function unsubscribe(): Promise<void> {
  await navigator.locks.request(lock, async () => {
    const registration = await navigator.serviceWorker.getRegistration();
    await (await registration?.pushManager.getSubscription())?.unsubscribe();
  });
}

export async function workerNotifications(): Promise<Notification[]> {
  return (await navigator.serviceWorker.getRegistration())?.getNotifications() ?? [];
}
