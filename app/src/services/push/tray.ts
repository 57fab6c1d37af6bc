import type { Push, PushSubject } from '@inhopp/contract/notifications';
import { androidChannels } from '@inhopp/contract/pushSwitches';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { SystemTray } from './types';

// No notification handler is set, so the system shows nothing while the app is open.

/** Undefined for a push that is not our server's, such as a trial from Firebase's console. */
function pushOf({
  request: { identifier, content },
}: Notifications.Notification): Push | undefined {
  const { title, body, data } = content;
  if (!data?.channelId && !data?.notice && !data?.test) return undefined;
  const subject = data as PushSubject;
  // The system knows a notice by its tag, which a later one may share.
  const id = 'notice' in subject ? subject.notice.id : identifier;
  return { id, title: title ?? '', body: body ?? '', subject };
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
      const push = pushOf(response.notification);
      if (push) handler(push.subject);
    }
    take(Notifications.getLastNotificationResponse());
    return stopperOf(Notifications.addNotificationResponseReceivedListener(take));
  },

  showCount: (unread) => void Notifications.setBadgeCountAsync(unread).catch(console.warn),

  dismiss(matches) {
    async function dismissIfMatching(shown: Notifications.Notification): Promise<void> {
      const push = pushOf(shown);
      if (push && matches(push))
        await Notifications.dismissNotificationAsync(shown.request.identifier);
    }
    Notifications.getPresentedNotificationsAsync()
      .then((shown) => Promise.all(shown.map(dismissIfMatching)))
      .catch(console.warn);
  },

  clear() {
    void Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.setBadgeCountAsync(0),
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
          const push = pushOf(notification);
          if (push) handler(push);
        }),
      ),

    openSettings: () => Linking.openSettings(),
  },
};
