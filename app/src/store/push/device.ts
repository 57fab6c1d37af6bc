import { t } from '@/i18n';
import { onForeground } from '@/services/foreground';
import { tray } from '@/services/push/tray';
import type { PushGateway } from '@/services/push/types';
import { onServerEvent } from '@/services/socket';
import { stopAll } from '@/utils/signal';
import { readPushPermission, usePushPermission } from './permission';

/**
 * Keeps the server's record of this phone in step with its permission and token, until the
 * returned function is called. What fails is tried again at the next reconnect or return to the app.
 */
export function keepDeviceRegistered(gateway: PushGateway): () => void {
  const { phone } = tray;
  /** What the server was last told: a token, or null for none. */
  let told: string | null | undefined;
  let stopped = false;
  let stopFollowingToken: (() => void) | undefined;

  function tell(token: string | null): void {
    if (stopped || token === told) return;
    told = token;
    (token ? gateway.register(token) : gateway.unregister()).catch(() => (told = undefined));
  }

  async function report(): Promise<void> {
    if (!phone) return;
    // Android asks for permission only once there is a channel.
    await phone.nameChannels(t('inbox.topics', { returnObjects: true }));
    if (usePushPermission.getState().permission !== 'granted') return tell(null);
    tell(await phone.token());
    if (!stopped) stopFollowingToken ??= phone.onNewToken(tell);
  }

  const check = (): void => void readPushPermission();
  const stopChecking = stopAll(
    // A build with no push service has no token, and goes on with in-app banners alone.
    usePushPermission.subscribe(({ permission }) => permission && report().catch(() => undefined)),
    onForeground(check),
    onServerEvent('ready', check),
  );
  check();

  return () => {
    stopped = true;
    stopChecking();
    stopFollowingToken?.();
  };
}
