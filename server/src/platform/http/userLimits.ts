import type { CallSpec } from '@inhopp/contract/callSpec';
import { limits } from '@inhopp/contract/limits';
import { Semaphore } from 'es-toolkit';
import type { Request } from 'express';
import type { Member } from '../callers';
import { Problem } from '../problem';
import { localRateLimit } from '../rateLimit';
import { toJsonText } from './jsonText';

type User = Pick<Member, 'id' | 'role'>;
type RunFor = <T>(userId: string, work: () => Promise<T>) => Promise<T>;

/** Runs that many of one user's calls at once. The others wait, with their bodies unread. */
function queuePerUser(atOnce: number): RunFor {
  const queues = new Map<string, { turns: Semaphore; size: number }>();
  return async (userId, work) => {
    const queue = queues.get(userId) ?? { turns: new Semaphore(atOnce), size: 0 };
    if (queue.size >= atOnce + limits.callsWaiting) {
      throw new Problem('too_many_requests', { seconds: 1 });
    }
    queues.set(userId, queue);
    queue.size++;
    await queue.turns.acquire();
    try {
      return await work();
    } finally {
      queue.turns.release();
      if (--queue.size === 0) queues.delete(userId);
    }
  };
}

const calls = queuePerUser(limits.callsAtOnce);
const uploads = queuePerUser(limits.uploadsAtOnce);

const writes = {
  coach: localRateLimit(limits.writesPerHour, 3600),
  admin: localRateLimit(limits.adminWritesPerHour, 3600),
};

/** A large write counts as several. */
export const limitWrites = ({ id, role }: User, bytes = 0): Promise<unknown> =>
  writes[role](id, 1 + Math.floor(bytes / limits.writeBytes));

/** A small request can have a large answer, which is stored for a day in case the call is repeated. */
async function countStoredAnswer({ id, role }: User, answer: unknown): Promise<void> {
  const count = Math.floor(toJsonText(answer).length / limits.writeBytes);
  // This call's work is done, so it is the next that is refused.
  if (count > 0) await writes[role](id, count).catch(() => {});
}

/** Keeps one user from filling the memory or the disk, or taking every place in line. */
export async function withinUserLimits<T>(
  user: User,
  { uploadBytes }: CallSpec,
  { method, headers }: Request,
  work: () => Promise<T>,
): Promise<T> {
  if (uploadBytes) return uploads(user.id, work);
  if (method === 'GET') return calls(user.id, work);
  await limitWrites(user, Math.min(Number(headers['content-length'] ?? 0), limits.bodyBytes));
  const answer = await calls(user.id, work);
  if (headers['idempotency-key']) await countStoredAnswer(user, answer);
  return answer;
}
