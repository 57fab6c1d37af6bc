import type { Session } from '@inhopp/contract/sessions';
import type { SwapAsk, SwapRequest, TakenSeveral } from '@inhopp/contract/swaps';
import { asRequestError } from '@/api/requestError';
import { swapsApi } from '@/api/services/swaps';
import { defineResource } from './loader';
import { invalidateOpenings, myRequests, openings } from './openings';
import { rememberTake } from './recentTakes';
import { putSessions, refreshSession } from './sessions';
import { heldSessions } from './sessions/table';

// Each of these is keyed by a session's id.
export const openSwap = defineResource({ name: 'openSwap', load: swapsApi.open });
export const sessionHistory = defineResource({ name: 'history', load: swapsApi.history });
export const whoWasAsked = defineResource({ name: 'whoWasAsked', load: swapsApi.asked });
export const candidates = defineResource({
  name: 'candidates',
  stored: false,
  load: swapsApi.candidates,
});

export const tradeChoices = defineResource({
  name: 'trades',
  stored: false,
  load: swapsApi.trades,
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
export async function takeSession(
  id: string,
  swapId?: string,
  inReturnId?: string | null,
): Promise<Session> {
  const session = await catchingUpIfRefused(id, swapsApi.take(id, swapId));
  rememberTake(session);
  putSessions([session]);
  if (inReturnId) void refreshSession(inReturnId);
  return session;
}

export async function undoTake(id: string, key: string): Promise<Session> {
  const session = await catchingUpIfRefused(id, swapsApi.undoTake(id, key));
  putSessions([session]);
  if (session.swap?.inReturnId) void refreshSession(session.swap.inReturnId);
  // My time is free again, for whatever else it overlapped.
  invalidateOpenings();
  return session;
}

export async function takeSeveral(ids: string[], key: string): Promise<TakenSeveral> {
  const answer = await swapsApi.takeSeveral(ids, key);
  answer.taken.forEach(rememberTake);
  putSessions(answer.taken);
  if (answer.refused.length > 0) invalidateOpenings();
  return answer;
}

export async function undoSeveral(ids: string[], key: string): Promise<void> {
  putSessions(await swapsApi.undoSeveral(ids, key));
  invalidateOpenings();
}

/** Says that I can't make the sessions, or takes that back. */
export async function setDeclined(ids: string[], declined: boolean): Promise<void> {
  const tradeIds = ids.filter((id) => heldSessions().get(id)?.swap?.inReturnId);
  await (declined ? swapsApi.decline(ids) : swapsApi.undoDecline(ids));
  // A no to a trade is not kept: it ends the offer.
  const isAnswered = (id: string): boolean => ids.includes(id) && !tradeIds.includes(id);
  openings.patch((rows) => rows.map((row) => (isAnswered(row.id) ? { ...row, declined } : row)));
  openings.invalidate();
  await Promise.all(tradeIds.map(refreshSession));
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

export async function askEveryone(id: string): Promise<void> {
  await showSwap(await catchingUpIfRefused(id, swapsApi.askEveryone(id)));
}

export async function withdrawSwap(id: string, key: string): Promise<void> {
  await showSwap(await catchingUpIfRefused(id, swapsApi.withdraw(id, key)));
}

export function invalidateSwaps(sessions: Session[] | undefined): void {
  const changed = (id: string): boolean => sessions?.some((session) => session.id === id) ?? true;
  openSwap.invalidate(changed);
  sessionHistory.invalidate(changed);
  whoWasAsked.invalidate(changed);
  candidates.invalidate();
  tradeChoices.invalidate();
}
