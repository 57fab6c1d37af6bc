import type { Device, Push } from '@inhopp/contract/notifications';
import { Platform } from 'react-native';
import { notificationsApi } from '@/api/services/notifications';
import { stopAll } from '@/utils/signal';
import { onServerEvent } from '../socket';
import { tray } from './tray';
import type { PushGateway } from './types';

/** Our own server's delivery: over the socket, and through APNs, FCM or Web Push. */
export const serverPush: PushGateway = {
  register: (token, keys) =>
    notificationsApi.addDevice({ token, keys, platform: Platform.OS as Device['platform'] }),

  unregister: notificationsApi.removeDevice,

  onReceive(handler) {
    // An open app gets each push both ways, unless its socket happens to be down.
    const seen = new Set<string>();
    function receive(push: Push): void {
      if (seen.has(push.id)) return;
      seen.add(push.id);
      handler(push);
    }
    return stopAll(
      onServerEvent('push', ({ push }) => receive(push)),
      tray.phone?.onArrival(receive),
    );
  },
};
