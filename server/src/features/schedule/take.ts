import type { ProblemCode } from '@inhopp/contract/problems';
import type { Session } from '@inhopp/contract/sessions';
import type { TakenSeveral } from '@inhopp/contract/swaps';
import { difference, sortBy, uniq } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import { atOnce } from '../../platform/database/atOnce';
import type { Queries } from '../../platform/database/queries';
import { found, Problem } from '../../platform/problem';
import { findUser } from '../directory/users';
import type { ScheduleChange } from './change';
import { whyUnfit } from './eligibility';
import { limitRepeats, overRepeated } from './history';
import { sessionRecord } from './records';
import { edited, saveEdits } from './save';
import { findSessions, idsOf, type StoredSession } from './storedSessions';
import { findSwap } from './storedSwaps';
import { acceptTrade } from './trades';

/** Who has already taken the session, or that swap of it. */
async function alreadyTakenBy(
  db: Queries,
  session: StoredSession,
  swapId?: string | null,
): Promise<string | null> {
  if (!swapId || swapId === session.swapId) return session.swapId ? null : session.coachId;
  // The card of an ended swap must never take a later one.
  const swap = await findSwap(db, swapId);
  if (swap?.sessionId !== session.id || !swap.takenBy) throw new Problem('swap_ended');
  return swap.takenBy;
}

/** Why the session is not there for the actor to take or say no to, whatever they can lead. */
export function whyClosed(
  { actor, now }: ScheduleChange,
  session: StoredSession,
): ProblemCode | undefined {
  const { coachId, chosenIds } = session;
  if (session.cancelled) return 'session_cancelled';
  if (coachId && !session.swapId) return 'already_taken';
  if (session.start <= now) return 'already_started';
  if (coachId === actor.id) return 'own_swap';
  return chosenIds.length > 0 && !chosenIds.some((id) => id === actor.id)
    ? 'not_chosen'
    : undefined;
}

async function requireFit(db: Queries, caller: Member, session: StoredSession): Promise<void> {
  const code = (await whyUnfit(db, caller.id, [session], session.inReturnId))(session);
  if (code) throw new Problem(code, code === 'overlap' ? { dates: [session.date] } : {});
}

function saveTakes(change: ScheduleChange, sessions: StoredSession[]): Promise<Session[]> {
  for (const { id, coachId, planId } of sessions)
    change.record({ id }, 'took', { coachId, planId });
  const edits = sessions.map((session) => edited(session, { coachId: change.actor.id }));
  return saveEdits(change, edits, 'taken');
}

export async function takeSession(
  change: ScheduleChange,
  caller: Member,
  session: StoredSession,
  swapId?: string | null,
): Promise<Session> {
  const { tx } = change;
  if (session.cancelled) throw new Problem('session_cancelled');
  const winnerId = await alreadyTakenBy(tx, session, swapId);
  if (winnerId === caller.id) {
    // A second tap or a retry succeeds, unless the session has passed on since.
    if (session.coachId !== caller.id) throw new Problem('swap_ended');
    return sessionRecord(tx, session.id);
  }
  if (winnerId) {
    const winner = await findUser(tx, winnerId);
    if (winner) throw new Problem('already_taken', { name: winner.name, takenBy: winnerId });
    // A deleted account is left only on ended swaps and past sessions.
    throw new Problem(swapId ? 'swap_ended' : 'already_started');
  }

  const code = whyClosed(change, session);
  if (code) throw new Problem(code);
  await atOnce(requireFit(tx, caller, session), limitRepeats(tx, caller.id, 'undid', [session.id]));

  if (session.inReturnId) return acceptTrade(change, session);
  return found((await saveTakes(change, [session]))[0]);
}

/** Takes what the caller can, in one save. Of two that overlap each other, the earlier is taken. */
export async function takeSeveral(
  change: ScheduleChange,
  caller: Member,
  ids: string[],
): Promise<TakenSeveral> {
  const { tx } = change;
  const sessions = await findSessions(tx, caller, ids);
  const unfit = await whyUnfit(tx, caller.id, sessions);
  const overused = idsOf(await overRepeated(tx, caller.id, 'undid', ids));
  const toTake: StoredSession[] = [];
  const alreadyMine: Session[] = [];
  const refused = difference(uniq(ids), idsOf(sessions)).map((id) => ({ id, code: 'not_found' }));

  function whyNot(session: StoredSession): ProblemCode | undefined {
    // A trade also gives a session away, so it takes a press of its own.
    if (session.inReturnId) return 'is_a_trade';
    if (overused.includes(session.id)) return 'too_many_withdrawals';
    return unfit(session) ?? (session.start < (toTake.at(-1)?.end ?? '') ? 'overlap' : undefined);
  }

  for (const session of sessions) {
    const code = whyClosed(change, session) ?? whyNot(session);
    if (!code) toTake.push(session);
    else if (code === 'already_taken' && session.coachId === caller.id)
      alreadyMine.push(await sessionRecord(tx, session.id));
    else refused.push({ id: session.id, code });
  }
  return {
    taken: sortBy([...alreadyMine, ...(await saveTakes(change, toTake))], ['start']),
    refused,
  };
}
