import assert from 'node:assert';
import { createPrivateKey, type KeyObject } from 'node:crypto';
import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import type { Push } from '@inhopp/contract/notifications';
import { SignJWT } from 'jose';
import { Bearer } from './bearer';
import { keepSeconds, readKeyFile, refuseOrRetry, type Outcome, type PushSender } from './sender';

export const apnsSettings = [
  'APNS_URL',
  'APNS_KEY_FILE',
  'APNS_KEY_ID',
  'APNS_TEAM_ID',
  'APNS_TOPIC',
] as const;

function parseKey(pem: string): KeyObject {
  const key = createPrivateKey(pem);
  assert(key.asymmetricKeyDetails?.namedCurve === 'prime256v1');
  return key;
}

// expo-notifications hands the app only what stands under a top-level `body`.
const payload = ({ title, body, subject }: Push): object => ({
  aps: {
    alert: { title, body },
    sound: 'default',
    'thread-id': 'channelId' in subject ? subject.channelId : 'inbox',
  },
  body: subject,
});

export function createApnsSender(
  settings: Record<(typeof apnsSettings)[number], string>,
): PushSender {
  const key = readKeyFile(
    'APNS_KEY_FILE',
    settings.APNS_KEY_FILE,
    parseKey,
    'a .p8 key from Apple',
  );
  const bearer = new Bearer(() =>
    new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: settings.APNS_KEY_ID })
      .setIssuer(settings.APNS_TEAM_ID)
      .setIssuedAt()
      .sign(key),
  );
  // Apple wants one lasting connection. It is made by the first push, and again once lost.
  let connection: ClientHttp2Session | undefined;

  async function post(
    headers: OutgoingHttpHeaders,
    body: object,
    signal: AbortSignal,
  ): Promise<{ status: number; answer: string }> {
    if (!connection || connection.closed || connection.destroyed) {
      // Its errors also reach its requests, which report them.
      connection = connect(settings.APNS_URL).on('error', () => undefined);
    }
    const used = connection;
    try {
      let status = 0;
      const request = used.request({ ':method': 'POST', ...headers }, { signal });
      request
        .on('response', (head) => (status = Number(head[':status'])))
        .end(JSON.stringify(body));
      const answer = await text(request);
      if (!status) throw new Error('APNs hung up without an answer');
      return { status, answer };
    } catch (error) {
      // The network may have dropped it in silence. Other requests on it get to finish.
      used.close();
      throw error;
    }
  }

  async function send(token: string, push: Push, signal: AbortSignal): Promise<Outcome> {
    const headers = {
      ':path': `/3/device/${token}`,
      authorization: await bearer.header(signal),
      'apns-topic': settings.APNS_TOPIC,
      'apns-push-type': 'alert',
      'apns-expiration': Math.floor(Date.now() / 1000) + keepSeconds,
      // A retry after a lost answer replaces the first copy.
      'apns-collapse-id': push.id,
    };
    const { status, answer } = await post(headers, payload(push), signal);
    if (status === 200) return 'sent';
    if (status === 410) return 'dead token';
    if (!answer.includes('ExpiredProviderToken')) return refuseOrRetry('APNs', status, answer);
    bearer.forget();
    throw new Error('APNs wants a new access token');
  }

  return { send, close: () => connection?.destroy() };
}
