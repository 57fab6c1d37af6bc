import { randomUUID } from 'node:crypto';
import type { Session } from '@inhopp/contract/sessions';
import type { SwapAsk, SwapRequest } from '@inhopp/contract/swaps';
import { found, Problem } from '../../platform/problem';
import type { ScheduleChange } from './change';
import { limitRepeats } from './history';
import { edited, requireUpcoming, saveEdits } from './save';
import { idsOf, type StoredSession } from './storedSessions';
import { findSwap, insertSwaps } from './storedSwaps';

/** Opens a swap on each of the actor's sessions. */
export async function openSwaps(
  change: ScheduleChange,
  sessions: StoredSession[],
  ask: SwapAsk,
): Promise<Session[]> {
  const { tx, actor } = change;
  await limitRepeats(tx, actor.id, 'withdrew', idsOf(sessions));
  const edits = sessions.map((session) => edited(session, { swapId: randomUUID() }));
  const swaps = edits.map(({ after }) => ({ id: after.swapId, sessionId: after.id }));
  await insertSwaps(tx, actor.id, swaps, ask);
  for (const session of sessions) change.record(session, 'asked');
  return saveEdits(change, edits);
}

/** Returns the swap's id. It has its tags once the change has finished. */
export async function requestSwap(
  change: ScheduleChange,
  session: StoredSession,
  ask: SwapAsk,
): Promise<string> {
  if (session.coachId !== change.actor.id) throw new Problem('not_your_session');
  requireUpcoming(change, session);
  if (session.swapId) throw new Problem('swap_already_open');
  const [saved] = await openSwaps(change, [session], ask);
  return found(saved?.swap).id;
}

export async function withdrawSwaps(
  change: ScheduleChange,
  sessions: StoredSession[],
): Promise<void> {
  for (const session of sessions) change.record(session, 'withdrew');
  await saveEdits(
    change,
    sessions.map((session) => edited(session, { swapId: null })),
  );
}

export async function withdrawSwap(
  change: ScheduleChange,
  session: StoredSession,
): Promise<SwapRequest> {
  if (!session.swapId) throw new Problem('swap_ended');
  const allowed = [session.coachId, ...(await change.adminsOf(session.gymId))];
  if (!allowed.includes(change.actor.id)) throw new Problem('not_your_session');
  requireUpcoming(change, session);
  await withdrawSwaps(change, [session]);
  return found(await findSwap(change.tx, session.swapId));
}
