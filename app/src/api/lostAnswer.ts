import type { AnswerOf } from '@inhopp/contract/calls';
import { limits } from '@inhopp/contract/limits';
import { timing } from '@/config/timing';
import { isOnline, onBackOnline } from '@/services/connectivity';
import { newId } from '@/services/ids';
import { exchange, pause } from './exchange';
import type { LostAnswer } from './requestError';

/** By request, the key that its next sending must have. */
const reservedKeys = new Map<string, string>();

export const keyFor = (write: string): string => reservedKeys.get(write) ?? newId();

const untilOnline = (): Promise<void> =>
  new Promise((resolve) => {
    if (isOnline()) return resolve();
    const stop = onBackOnline(() => {
      stop();
      resolve();
    });
  });

async function wasSaved(key: string): Promise<boolean | undefined> {
  const question = { url: '/auth/outcome', headers: { 'Idempotency-Key': key } };
  const forgottenAt = Date.now() + limits.keyHours * 3_600_000;
  for (const ms of timing.outcomeChecks) {
    await pause(ms);
    await untilOnline();
    // The server would call it unsaved, whatever happened.
    if (Date.now() > forgottenAt) break;
    const response = await exchange(question, timing.request).catch(() => undefined);
    if (response?.status !== 200) continue;
    const { outcome } = response.data as AnswerOf<'GET /auth/outcome'>;
    if (outcome !== 'running') return outcome === 'saved';
  }
  return undefined;
}

export function lostAnswer(write: string, key: string): LostAnswer {
  let saved: Promise<boolean | undefined> | undefined;
  return {
    wasSaved: () => (saved ??= wasSaved(key)),
    repeating(work) {
      reservedKeys.set(write, key);
      return work().finally(() => reservedKeys.delete(write));
    },
  };
}
