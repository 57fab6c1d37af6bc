import type { Session } from '@inhopp/contract/sessions';
import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { Problem } from '../../platform/problem';
import { findUser } from '../directory/users';
import type { ScheduleChange } from './change';
import { eligibilityOf } from './eligibility';
import { limitRepeats } from './history';
import { sessionRecord } from './records';
import { edited, requireUpcoming, saveEdit } from './save';
import type { StoredSession } from './storedSessions';
import { findSwap } from './storedSwaps';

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

  requireUpcoming(change, session);
  if (session.coachId === caller.id) throw new Problem('own_swap');
  const fit = await eligibilityOf(tx, caller.id, session.id);
  if (!fit?.qualified) throw new Problem('not_qualified');
  if (!fit.free) throw new Problem('overlap', { dates: [session.date] });
  await limitRepeats(tx, caller.id, 'undid', [session.id]);

  change.record(session, 'took', { coachId: session.coachId, planId: session.planId });
  return saveEdit(change, edited(session, { coachId: caller.id }), 'taken');
}
