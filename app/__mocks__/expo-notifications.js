import { createSignal } from '@/utils/signal';

/** The phone's side of notifications, for tests to set and to read. */
export const system = {
  tapped: createSignal(),
  arrived: createSignal(),
  newToken: createSignal(),
  reset() {
    Object.assign(system, {
      permission: { granted: true, canAskAgain: true },
      answer: { granted: true, canAskAgain: true },
      timesAsked: 0,
      token: 'device-token',
      launchedBy: null,
      channels: {},
      badge: 0,
      shown: [],
      cleared: false,
      unregistered: false,
    });
  },
};
system.reset();

const subscribeTo = (signal) => (listener) => ({ remove: signal.listen(listener) });

export const AndroidImportance = { HIGH: 6 };
export const addNotificationResponseReceivedListener = subscribeTo(system.tapped);
export const addNotificationReceivedListener = subscribeTo(system.arrived);
export const addPushTokenListener = subscribeTo(system.newToken);
export const getPermissionsAsync = async () => system.permission;
export const getLastNotificationResponse = () => system.launchedBy;
export const clearLastNotificationResponse = () => (system.launchedBy = null);
export const setNotificationChannelAsync = async (id, { name }) => (system.channels[id] = name);
export const setBadgeCountAsync = async (count) => (system.badge = count);
export const getPresentedNotificationsAsync = async () => system.shown;
export const dismissNotificationAsync = async (id) =>
  (system.shown = system.shown.filter(({ request }) => request.identifier !== id));
export const dismissAllNotificationsAsync = async () => (system.cleared = true);
export const unregisterForNotificationsAsync = async () => (system.unregistered = true);

export async function requestPermissionsAsync() {
  system.timesAsked += 1;
  return (system.permission = system.answer);
}

export async function getDevicePushTokenAsync() {
  if (!system.token) throw new Error('This build has no push service');
  return { data: system.token };
}
