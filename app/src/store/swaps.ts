import type { Session } from '@inhopp/contract/sessions';
import type { SwapAsk, SwapRequest } from '@inhopp/contract/swaps';
import { asRequestError } from '@/api/requestError';
import { swapsApi } from '@/api/services/swaps';
import { defineResource } from './loader';
import { invalidateOpenings, myRequests } from './openings';
import { rememberTake } from './recentTakes';
import { putSessions, refreshSession } from './sessions';

// Each of these is keyed by a session's id.
export const openSwap = defineResource({ name: 'openSwap', load: swapsApi.open });
export const sessionHistory = defineResource({ name: 'history', load: swapsApi.history });
export const candidates = defineResource({
  name: 'candidates',
  stored: false,
  load: swapsApi.candidates,
});

/** A refusal means that what was shown is out of date, so it is fetched again. */
async function catchingUpIfRefused<Answer>(id: string, call: Promise<Answer>): Promise<Answer> {
  try {
    return await call;
  } catch (error) {
    if (!asRequestError(error).retryable) {
      void refreshSession(id);
      invalidateOpenings();
    }
    throw error;
  }
}

/** With a swap's id, only that request can be taken, and never a later one. */
export async function takeSession(id: string, swapId?: string): Promise<Session> {
  const session = await catchingUpIfRefused(id, swapsApi.take(id, swapId));
  rememberTake(session);
  putSessions([session]);
  return session;
}

export async function undoTake(id: string, key: string): Promise<Session> {
  const session = await catchingUpIfRefused(id, swapsApi.undoTake(id, key));
  putSessions([session]);
  // My time is free again, for whatever else it overlapped.
  invalidateOpenings();
  return session;
}

/** The answer does not carry the session, and the socket that would may be down. */
async function showSwap(swap: SwapRequest): Promise<void> {
  openSwap.set(swap.status === 'open' ? swap : null, swap.sessionId);
  myRequests.invalidate();
  await refreshSession(swap.sessionId);
}

export async function requestSwap(id: string, ask: SwapAsk, key: string): Promise<void> {
  await showSwap(await catchingUpIfRefused(id, swapsApi.ask(id, ask, key)));
}

export async function withdrawSwap(id: string, key: string): Promise<void> {
  await showSwap(await catchingUpIfRefused(id, swapsApi.withdraw(id, key)));
}

export function invalidateSwaps(sessions: Session[] | undefined): void {
  const changed = (id: string): boolean => sessions?.some((session) => session.id === id) ?? true;
  openSwap.invalidate(changed);
  sessionHistory.invalidate(changed);
  candidates.invalidate();
}
