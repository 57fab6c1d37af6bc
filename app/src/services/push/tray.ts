import type { PushSubject } from '@inhopp/contract/notifications';
import { androidChannels } from '@inhopp/contract/pushSwitches';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { SystemTray } from './types';

// No notification handler is set, so the system shows nothing while the app is open.

/** Undefined for a push that is not our server's, such as a trial from Firebase's console. */
function subjectOf({ request }: Notifications.Notification): PushSubject | undefined {
  const { data } = request.content;
  return data?.channelId || data?.notice ? (data as PushSubject) : undefined;
}

const stopperOf = (subscription: { remove: () => void }) => (): void => subscription.remove();

export const tray: SystemTray = {
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    // Android reports "denied" before it has ever asked.
    return canAskAgain ? 'unasked' : 'denied';
  },

  askPermission: () => Notifications.requestPermissionsAsync(),

  onTap(handler) {
    function take(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const subject = subjectOf(response.notification);
      if (subject) handler(subject);
    }
    take(Notifications.getLastNotificationResponse());
    return stopperOf(Notifications.addNotificationResponseReceivedListener(take));
  },

  clear() {
    void Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },

  phone: {
    nameChannels: (names) =>
      Promise.all(
        (Platform.OS === 'android' ? androidChannels : []).map((id) =>
          Notifications.setNotificationChannelAsync(id, {
            name: names[id],
            importance: Notifications.AndroidImportance.HIGH,
          }),
        ),
      ),

    token: async () => (await Notifications.getDevicePushTokenAsync()).data as string,

    onNewToken: (handler) =>
      stopperOf(Notifications.addPushTokenListener(({ data }) => handler(data as string))),

    onArrival: (handler) =>
      stopperOf(
        Notifications.addNotificationReceivedListener((notification) => {
          const { identifier: id, content } = notification.request;
          const subject = subjectOf(notification);
          if (subject)
            handler({ id, title: content.title ?? '', body: content.body ?? '', subject });
        }),
      ),

    openSettings: () => Linking.openSettings(),
  },
};
