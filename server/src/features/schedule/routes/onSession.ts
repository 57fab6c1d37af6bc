import type { Member } from '../../../platform/callers';
import type { Transaction } from '../../../platform/database/database';
import { afterLock } from '../../directory/chainLock';
import { changeSchedule, type ScheduleChange } from '../change';
import { requireSession, requireSome, type StoredSession } from '../storedSessions';

interface SessionCall {
  tx: Transaction;
  caller: Member;
  params: { id: string };
}

/** Runs a rule on the session that a call's path names, read after the lock. */
export async function onSession<T>(
  { tx, caller, params }: SessionCall,
  rule: (change: ScheduleChange, session: StoredSession) => Promise<T>,
): Promise<T> {
  const session = await afterLock(tx, caller.chainId, () => requireSession(tx, caller, params.id));
  return changeSchedule(tx, caller, (change) => rule(change, session));
}

/** As `onSession`, for those of a body's sessions that the caller can see. */
export async function onSessions<T>(
  { tx, caller, body }: Omit<SessionCall, 'params'> & { body: { sessionIds: string[] } },
  rule: (change: ScheduleChange, sessions: StoredSession[]) => Promise<T>,
): Promise<T> {
  const sessions = await afterLock(tx, caller.chainId, () =>
    requireSome(tx, caller, body.sessionIds),
  );
  return changeSchedule(tx, caller, (change) => rule(change, sessions));
}
