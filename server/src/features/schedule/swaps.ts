import { randomUUID } from 'node:crypto';
import type { Session } from '@inhopp/contract/sessions';
import type { SwapAsk, SwapRequest } from '@inhopp/contract/swaps';
import { difference, uniq } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import { found, Problem } from '../../platform/problem';
import type { ScheduleChange } from './change';
import { coachesToAsk } from './eligibility';
import { limitRepeats } from './history';
import { openToEveryone } from './openToEveryone';
import { edited, requireUpcoming, saveEdits } from './save';
import { idsOf, type StoredSession } from './storedSessions';
import { findSwap, insertSwaps } from './storedSwaps';
import { requireInReturn } from './trades';

/** Opens a swap on each session, in its coach's name. */
export async function openSwaps(
  change: ScheduleChange,
  sessions: StoredSession[],
  { byAdmin, ...ask }: SwapAsk & { byAdmin?: boolean },
): Promise<Session[]> {
  const { tx, actor } = change;
  const { toUserIds: chosenIds = [], inReturnId = null } = ask;
  await limitRepeats(tx, actor.id, 'withdrew', idsOf(sessions));
  const edits = sessions.map((session) => {
    const swapId = randomUUID();
    change.newSwapIds.add(swapId);
    return edited(session, { swapId, chosenIds, inReturnId });
  });
  insertSwaps(
    tx,
    edits.map(({ after }) => ({ id: after.swapId, sessionId: after.id, coachId: after.coachId })),
    ask,
  );
  for (const { id, coachId } of sessions)
    change.record({ id }, 'asked', byAdmin ? { coachId } : undefined);
  return saveEdits(change, edits);
}

/** Returns the swap's id. It has its tags once the change has finished. */
export async function requestSwap(
  change: ScheduleChange,
  caller: Member,
  session: StoredSession,
  ask: SwapAsk,
): Promise<string> {
  if (session.coachId !== change.actor.id) throw new Problem('not_your_session');
  requireUpcoming(change, session);
  if (session.swapId) throw new Problem('swap_already_open');
  const toUserIds = uniq(ask.toUserIds ?? []);
  if (ask.inReturnId)
    await requireInReturn(change, caller, session, { id: ask.inReturnId, coachId: toUserIds[0] });
  const [saved] = await openSwaps(change, [session], { ...ask, toUserIds });
  if (toUserIds.length > 0) {
    const able = await coachesToAsk(change.tx, caller.chainId, [session]);
    const userIds = difference(toUserIds, able(session));
    if (userIds.length > 0) throw new Problem('cannot_be_asked', { userIds });
  }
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

/** A request is managed by its requester and the gym's admins. Returns its id. */
async function requireOwnRequest(change: ScheduleChange, session: StoredSession): Promise<string> {
  if (!session.swapId) throw new Problem('swap_ended');
  const isActor = (id: string | null): boolean => id === change.actor.id;
  if (!isActor(session.coachId) && !(await change.adminsOf(session.gymId)).some(isActor))
    throw new Problem('not_your_session');
  requireUpcoming(change, session);
  return session.swapId;
}

export async function withdrawSwap(
  change: ScheduleChange,
  session: StoredSession,
): Promise<SwapRequest> {
  const swapId = await requireOwnRequest(change, session);
  await withdrawSwaps(change, [session]);
  return found(await findSwap(change.tx, swapId));
}

/** Returns the swap's id. It has its new tags once the change has finished. */
export async function askEveryone(change: ScheduleChange, session: StoredSession): Promise<string> {
  const swapId = await requireOwnRequest(change, session);
  if (session.inReturnId) throw new Problem('is_a_trade');
  if (session.chosenIds.length > 0) await openToEveryone(change, [session]);
  return swapId;
}
