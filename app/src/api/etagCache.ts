import type { AxiosResponse } from 'axios';

interface CachedResponse {
  tag: string;
  data: unknown;
}

const maxKept = 20;

// In memory, and not in the system's HTTP cache, which a sign-out cannot wipe. An ETag includes its
// user's id, so another user never gets a 304 for it.
const answers = new Map<string, CachedResponse>();

export const cachedResponse = (key: string): CachedResponse | undefined => answers.get(key);

/** Keeps an answer that has an ETag, so that the server need not send it again unchanged. */
export function cacheResponse(key: string, { headers, data }: AxiosResponse): void {
  if (!headers.etag) return;
  answers.delete(key);
  answers.set(key, { tag: headers.etag, data });
  for (const oldest of [...answers.keys()].slice(0, -maxKept)) answers.delete(oldest);
}
