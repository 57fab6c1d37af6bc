import assert from 'node:assert';
import { ECDH } from 'node:crypto';
import type { Device, DevicePush } from '@inhopp/contract/notifications';
import { attempt } from 'es-toolkit';
import {
  generateRequestDetails,
  generateVAPIDKeys,
  getVapidHeaders,
  type VapidKeys,
} from 'web-push';
import type { Settings } from '../../settings';
import type { Queries } from '../database/queries';
import { sql } from '../database/sql';
import {
  refuseOrRetry,
  retryAfter,
  ttlSeconds,
  type Outcome,
  type PushSender,
  type PushTarget,
} from './sender';
import { isAllowedEndpoint } from './webPushHosts';

export interface WebPushSender extends PushSender {
  publicKey: string;
  /** Why nothing could be sent to that subscription, if so. */
  faultIn(subscription: Device): string | undefined;
}

// A signature lasts twelve hours, and making one costs more than encrypting a push.
const renewMs = 60 * 60 * 1000;

/** Of servers that start together, the first one's keys win. */
async function loadKeys(db: Queries): Promise<VapidKeys> {
  const { publicKey, privateKey } = generateVAPIDKeys();
  await db.run(sql`
    insert into web_push_keys (public_key, private_key) values (${publicKey}, ${privateKey})
    on conflict do nothing`);
  return db.one(sql`select public_key, private_key from web_push_keys`);
}

/** Null where the operator has turned Web Push off. Contacts nobody until there is a push. */
export async function createWebPushSender(
  db: Queries,
  { WEB_PUSH_HOSTS }: Settings,
): Promise<WebPushSender | null> {
  if (WEB_PUSH_HOSTS?.includes('none')) return null;
  const { publicKey, privateKey } = await loadKeys(db);
  const signatures = new Map<string, string>();
  let renewAt = 0;

  function authorization(origin: string, contact: string): string {
    if (Date.now() >= renewAt) {
      renewAt = Date.now() + renewMs;
      signatures.clear();
    }
    const key = `${origin} ${contact}`;
    const header =
      signatures.get(key) ??
      getVapidHeaders(origin, contact, publicKey, privateKey, 'aes128gcm').Authorization;
    signatures.set(key, header);
    return header;
  }

  function faultIn({ token, keys }: Device): string | undefined {
    if (!isAllowedEndpoint(token, WEB_PUSH_HOSTS))
      return 'token: Not a push service that this server uses';
    const [error] = attempt(() => ECDH.convertKey(keys?.p256dh ?? '', 'prime256v1', 'base64url'));
    return error ? 'keys.p256dh: Not a public key' : undefined;
  }

  async function send(
    { token: endpoint, keys, contact }: PushTarget,
    push: DevicePush,
    signal: AbortSignal,
  ): Promise<Outcome> {
    assert(keys && contact);
    // The operator may have narrowed the hosts since the browser subscribed.
    if (!isAllowedEndpoint(endpoint, WEB_PUSH_HOSTS)) return 'dead token';
    const { origin, hostname } = new URL(endpoint);
    const { method, headers, body } = generateRequestDetails(
      { endpoint, keys },
      JSON.stringify(push),
      {
        TTL: ttlSeconds,
        urgency: 'high',
        headers: { Authorization: authorization(origin, contact) },
      },
    );
    // The library's own request cannot be cancelled.
    const response = await fetch(endpoint, {
      method,
      headers,
      body: new Uint8Array(body),
      signal,
      redirect: 'manual',
    });
    // The answer may quote the endpoint, which must stay out of the log.
    await response.body?.cancel();
    if (response.ok) return 'sent';
    if (response.status === 404 || response.status === 410) return 'dead token';
    return refuseOrRetry(hostname, response.status, '', retryAfter(response));
  }

  return { publicKey, faultIn, send };
}
