import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import isEqual from 'fast-deep-equal';
import { Platform } from 'react-native';
import { timing } from '@/config/timing';
import { createSignal, stopAll } from '@/utils/signal';
import { isInBackground, onForeground } from './foreground';
import { serverAddress } from './serverAddress';

// Online means that our server answers. What the device says about its network only prompts a
// probe: a gym's Wi-Fi can be up with no server behind it, and a local server needs no internet.
let online = true;
let reports = 0;
let probesInFlight = 0;
let watching = false;
let nextProbe: ReturnType<typeof setTimeout> | undefined;
const changed = createSignal<boolean>();

export const isOnline = (): boolean => online;
export const onConnectivityChange = changed.listen;
export const onBackOnline = (listener: () => void): (() => void) =>
  changed.listen((now) => now && listener());

const healthUrl = (): string => `${serverAddress()}/health`;

export function reportServer(answers: boolean): void {
  reports += 1;
  clearTimeout(nextProbe);
  if (!answers && watching && !isInBackground())
    nextProbe = setTimeout(probeServer, timing.betweenProbes);
  if (online === answers) return;
  online = answers;
  changed.emit(online);
}

function probeServer(): void {
  if (!serverAddress()) return;
  const reportsBefore = reports;
  probesInFlight += 1;
  axios
    .get(healthUrl(), { timeout: timing.probe, validateStatus: (status) => status === 204 })
    .then(
      () => reportServer(true),
      // Ignores the failure if a newer report arrived during the probe.
      () => reports === reportsBefore && reportServer(false),
    )
    .finally(() => (probesInFlight -= 1));
}

/** For an answer that is slow to come. Many slow calls share one probe. */
export function checkServer(): void {
  if (online && !probesInFlight) probeServer();
}

function onNetworkChange(listener: () => void): () => void {
  // Left to itself, NetInfo polls a third party's address.
  NetInfo.configure({ reachabilityUrl: healthUrl(), reachabilityShouldRun: () => false });
  let known: unknown;
  // As it starts, NetInfo reports the same network several times.
  const stop = NetInfo.addEventListener(({ type, isConnected, details }) => {
    const network = { type, isConnected, details };
    if (!isEqual(network, known)) listener();
    known = network;
  });
  // In Chromium, NetInfo listens to the kind of connection and can miss these two.
  const events = Platform.OS === 'web' ? ['online', 'offline'] : [];
  events.forEach((event) => window.addEventListener(event, listener));
  return () => {
    stop();
    events.forEach((event) => window.removeEventListener(event, listener));
  };
}

export function watchConnectivity(): () => void {
  watching = true;
  return stopAll(onNetworkChange(probeServer), onForeground(probeServer), () => {
    watching = false;
    clearTimeout(nextProbe);
  });
}
