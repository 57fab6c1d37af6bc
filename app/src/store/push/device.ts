import { t } from '@/i18n';
import { onForeground } from '@/services/foreground';
import { tray } from '@/services/push/tray';
import type { PushAddress, PushGateway } from '@/services/push/types';
import { onServerEvent } from '@/services/socket';
import { stopAll } from '@/utils/signal';
import { createUserStore } from '../lifecycle';
import { aboutServer } from '../signInCodes';
import { readPushPermission, usePushPermission } from './permission';
import { myReach } from './reach';

interface Registration {
  /** False until the first attempt with permission has ended, well or badly. */
  isSettled: boolean;
  /** Registers afresh, for a device that pushes do not reach. */
  renew?: () => void;
}

export const useRegistration = createUserStore<Registration>(() => ({ isSettled: false }));

async function subscribeBrowser(renew: boolean): Promise<PushAddress | null> {
  await aboutServer.refresh();
  const { data, error } = aboutServer.entry().query;
  if (!data) throw error;
  return (data.webPushKey && (await tray.webPush?.subscribe(data.webPushKey, renew))) || null;
}

/**
 * Keeps the server's record of this device in step with its permission and address, until the
 * returned function is called. What fails is tried again at the next reconnect or return to the app.
 */
export function keepDeviceRegistered(gateway: PushGateway): () => void {
  const { phone, webPush } = tray;
  /** What the server was last told: a token, or null for none. */
  let told: string | null | undefined;
  let telling = Promise.resolve();
  let stopped = false;
  let stopFollowingToken: (() => void) | undefined;

  function tell(address: PushAddress | null): Promise<void> {
    if (stopped || (address?.token ?? null) === told) return telling;
    told = address?.token ?? null;
    const call = address ? gateway.register(address.token, address.keys) : gateway.unregister();
    return (telling = call.then(
      () => (address ? myReach.refresh() : myReach.invalidate()),
      () => (told = undefined),
    ));
  }

  async function report(renew = false): Promise<void> {
    const { permission, canPush } = usePushPermission.getState();
    if (!permission || !canPush) return;
    // Android asks for permission only once there is a channel.
    await phone?.nameChannels(t('inbox.topics', { returnObjects: true }));
    if (permission !== 'granted') return tell(null);
    try {
      await tell(phone ? { token: await phone.token() } : await subscribeBrowser(renew));
      if (!stopped) stopFollowingToken ??= phone?.onNewToken((token) => void tell({ token }));
    } catch {
      // With no push service there is no address. Notification settings says so.
    }
    if (!stopped) useRegistration.setState({ isSettled: true });
  }

  function renew(): void {
    told = undefined;
    useRegistration.setState({ isSettled: false });
    report(true).catch(console.warn);
  }

  const check = (): void => void readPushPermission();
  const stopChecking = stopAll(
    usePushPermission.subscribe(() => report().catch(console.warn)),
    onForeground(check),
    onServerEvent('ready', check),
  );
  useRegistration.setState({ renew });
  void webPush?.ready.then(() => stopped || usePushPermission.setState({ canPush: true }));
  check();

  return () => {
    stopped = true;
    stopChecking();
    stopFollowingToken?.();
  };
}
