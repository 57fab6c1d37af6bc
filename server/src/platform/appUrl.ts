import type { Request } from 'express';
import type { Caller } from './callers';
import type { Queries } from './database/queries';
import { sql } from './database/sql';
import { isLoopback } from './loopback';
import type { Services } from './services';

const maxUrlLength = 300;

/**
 * Where a chain's people reach the server, with no trailing slash: PUBLIC_URL, or else the address
 * that its admins use.
 */
export async function appUrl(
  db: Queries,
  { settings, publicUrl }: Pick<Services, 'settings' | 'publicUrl'>,
  chainId: string,
): Promise<string> {
  if (settings.PUBLIC_URL) return settings.PUBLIC_URL;
  const [url] = await db.column<string>(sql`select app_url from chains where id = ${chainId}`);
  return url ?? publicUrl;
}

const webUrl = (text = ''): URL | undefined =>
  text.length <= maxUrlLength && /^https?:\/\//.test(text) && URL.canParse(text)
    ? new URL(text)
    : undefined;

function addressOf(request: Request): URL | undefined {
  const asked = webUrl(`${request.protocol}://${request.host ?? ''}`);
  const page = webUrl(request.get('Origin'));
  if (!asked || !page) return asked;
  // A proxy can hide the scheme and the host, which our own page knows. Another site's does not.
  const site = request.get('Sec-Fetch-Site');
  const isOwnPage = site
    ? site === 'same-origin'
    : page.hostname === asked.hostname || isLoopback(asked.hostname);
  return isOwnPage ? page : asked;
}

/** Only for a signed-in admin's call, since anyone can send any `Host`. */
export async function recordAppUrl(db: Queries, admin: Caller, request: Request): Promise<void> {
  const url = addressOf(request);
  if (!url || url.origin === admin.appUrl || isLoopback(url.hostname)) return;
  // An admin who goes round the proxy must not send everyone else that way.
  if (url.protocol === 'http:' && admin.appUrl?.startsWith('https:')) return;
  await db.run(sql`update chains set app_url = ${url.origin} where id = ${admin.chainId}`);
}
