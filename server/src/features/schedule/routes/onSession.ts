import type { Member } from '../../../platform/callers';
import type { Transaction } from '../../../platform/database/database';
import { changeSchedule, type ScheduleChange } from '../change';
import { requireSession, requireSome, type StoredSession } from '../storedSessions';

interface SessionCall {
  tx: Transaction;
  caller: Member;
  params: { id: string };
}

/** Runs a rule on the session that a call's path names, read after the lock. */
export function onSession<T>(
  { tx, caller, params }: SessionCall,
  rule: (change: ScheduleChange, session: StoredSession) => Promise<T>,
): Promise<T> {
  return changeSchedule(tx, caller, async (change) =>
    rule(change, await requireSession(tx, caller, params.id)),
  );
}

/** As `onSession`, for those of a body's sessions that the caller can see. */
export function onSessions<T>(
  { tx, caller, body }: Omit<SessionCall, 'params'> & { body: { sessionIds: string[] } },
  rule: (change: ScheduleChange, sessions: StoredSession[]) => Promise<T>,
): Promise<T> {
  return changeSchedule(tx, caller, async (change) =>
    rule(change, await requireSome(tx, caller, body.sessionIds)),
  );
}
