import assert from 'node:assert';
import { createPrivateKey } from 'node:crypto';
import { createRequire } from 'node:module';
import net from 'node:net';
import tls from 'node:tls';
import type { Device, DevicePush } from '@inhopp/contract/notifications';
import type * as Apn from '@parse/node-apn';
import { readKeyFile, refuseOrRetry, ttlSeconds, type Outcome, type PushSender } from './sender';

export const apnsSettings = [
  'APNS_URL',
  'APNS_KEY_FILE',
  'APNS_KEY_ID',
  'APNS_TEAM_ID',
  'APNS_TOPIC',
] as const;

function checkKey(pem: string): string {
  assert(createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === 'prime256v1');
  return pem;
}

const openSocket = ({ protocol, hostname, port }: URL): net.Socket =>
  protocol === 'https:'
    ? tls.connect(Number(port || 443), hostname, { servername: hostname, ALPNProtocols: ['h2'] })
    : net.connect(Number(port || 80), hostname);

export function createApnsSender(
  settings: Record<(typeof apnsSettings)[number], string>,
): PushSender {
  const { APNS_URL, APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID, APNS_TOPIC } = settings;
  const key = readKeyFile('APNS_KEY_FILE', APNS_KEY_FILE, checkKey, 'a .p8 key from Apple');
  const url = new URL(APNS_URL);
  // It is slow to load, and most servers have no key.
  const { Notification, Provider } = createRequire(import.meta.url)(
    '@parse/node-apn',
  ) as typeof Apn;
  // The library cannot cancel a request, and keeps a connection that has gone silent.
  let socket: net.Socket | undefined;
  const disconnect = (): void => void socket?.destroy();
  const options = {
    token: { key, keyId: APNS_KEY_ID, teamId: APNS_TEAM_ID },
    address: url.hostname,
    // The job queue retries, and its own time-out comes first.
    connectionRetryLimit: 0,
    requestTimeout: 60_000,
    // Passed on to http2.connect. Apple allows one stream until it has accepted a request.
    peerMaxConcurrentStreams: 1,
    createConnection: () => (socket = openSocket(url)),
  };
  const provider = new Provider(options);

  async function send({ token }: Device, push: DevicePush, signal: AbortSignal): Promise<Outcome> {
    const { tag, title, body, subject, unread } = push;
    const notification = new Notification({
      topic: APNS_TOPIC,
      pushType: 'alert',
      expiry: Math.floor(Date.now() / 1000) + ttlSeconds,
      collapseId: tag,
      badge: unread,
      alert: { title, body },
      sound: 'default',
      threadId: 'channelId' in subject ? subject.channelId : 'inbox',
      // expo-notifications hands the app only what is under a top-level `body`.
      payload: { body: subject },
    });
    signal.throwIfAborted();
    signal.addEventListener('abort', disconnect);
    const [failure] = (await provider.send(notification, token)).failed;
    signal.removeEventListener('abort', disconnect);
    if (!failure) return 'sent';
    if (failure.error) throw failure.error;
    if (failure.status === 410) return 'dead token';
    return refuseOrRetry('APNs', Number(failure.status), failure.response?.reason ?? '');
  }

  return { send, close: disconnect };
}
