import { createPrivateKey } from 'node:crypto';
import { androidChannelOf } from '@inhopp/contract/pushSwitches';
import type { Device, DevicePush } from '@inhopp/contract/notifications';
import { SignJWT } from 'jose';
import { z } from 'zod';
import {
  readKeyFile,
  refuseOrRetry,
  retryAfter,
  ttlSeconds,
  type Outcome,
  type PushSender,
} from './sender';

export const fcmSettings = ['FCM_URL', 'FCM_KEY_FILE'] as const;

const scope = 'https://www.googleapis.com/auth/firebase.messaging';

// Google accepts an access token for an hour.
const renewMs = 50 * 60 * 1000;

// Google asks for at least a minute's wait after a quota error.
const quotaWaitSeconds = 60;

const accountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  token_uri: z.url(),
  private_key: z
    .string()
    .transform((pem) => createPrivateKey(pem))
    .refine((key) => key.asymmetricKeyType === 'rsa'),
});
type Account = z.infer<typeof accountSchema>;

async function fetchAccessToken(account: Account, signal: AbortSignal): Promise<string> {
  const assertion = await new SignJWT({ scope })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('30m')
    .sign(account.private_key);
  const body = new URLSearchParams({
    grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
    assertion,
  });
  const response = await fetch(account.token_uri, { method: 'POST', body, signal });
  if (!response.ok)
    throw new Error(`FCM's sign-in answered ${response.status} ${await response.text()}`);
  return ((await response.json()) as { access_token: string }).access_token;
}

// A data message in the fields that expo-notifications draws, also when the app is closed.
const payload = (token: string, { tag, title, body, subject, unread }: DevicePush): object => ({
  message: {
    token,
    android: { priority: 'high', ttl: `${ttlSeconds}s` },
    data: {
      title,
      message: body,
      body: JSON.stringify(subject),
      channelId: androidChannelOf(subject),
      tag,
      badge: String(unread),
    },
  },
});

export function createFcmSender(
  settings: Record<(typeof fcmSettings)[number], string>,
): PushSender {
  const account = readKeyFile(
    'FCM_KEY_FILE',
    settings.FCM_KEY_FILE,
    (json) => accountSchema.parse(JSON.parse(json)),
    "a Firebase service account's JSON key",
  );
  const url = new URL(`/v1/projects/${account.project_id}/messages:send`, settings.FCM_URL);
  let accessToken: Promise<string>;
  let renewAt = 0;

  async function send({ token }: Device, push: DevicePush, signal: AbortSignal): Promise<Outcome> {
    if (Date.now() >= renewAt) {
      renewAt = Date.now() + renewMs;
      accessToken = fetchAccessToken(account, signal);
      accessToken.catch(() => (renewAt = 0));
    }
    const response = await fetch(url, {
      method: 'POST',
      headers: { authorization: `Bearer ${await accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify(payload(token, push)),
      signal,
    });
    const answer = await response.text();
    if (response.ok) return 'sent';
    if (answer.includes('"UNREGISTERED"')) return 'dead token';
    const wait = Math.max(retryAfter(response), response.status === 429 ? quotaWaitSeconds : 0);
    if (response.status !== 401) return refuseOrRetry('FCM', response.status, answer, wait);
    renewAt = 0;
    throw new Error('FCM wants a new access token');
  }

  return { send };
}
