import type { Closure } from '@inhopp/contract/planning';
import type { Session } from '@inhopp/contract/sessions';
import { requireGym, type Member } from '../../platform/callers';
import { sql, type Sql } from '../../platform/database/sql';
import type { ScheduleChange } from './change';
import { checkRange } from './localTime';
import { sessionRecord } from './records';
import { edited, requireUpcoming, saveEdit, saveEdits } from './save';
import { notStarted, type StoredSession } from './storedSessions';

/** A cancelled session keeps its coach, whose calendar then shows what became of it. */
export function cancelSessions(
  change: ScheduleChange,
  sessions: StoredSession[],
): Promise<Session[]> {
  const standing = sessions.filter(({ cancelled }) => !cancelled);
  for (const session of standing) change.record(session, 'cancelled');
  return saveEdits(
    change,
    standing.map((session) => edited(session, { cancelled: true })),
  );
}

export async function restoreSession(
  change: ScheduleChange,
  session: StoredSession,
): Promise<Session> {
  if (!session.cancelled) return sessionRecord(change.tx, session.id);
  const edit = edited(session, { cancelled: false, coachId: null });
  requireUpcoming(change, edit.after);
  change.record(session, 'restored');
  return saveEdit(change, edit);
}

/** The sessions that closing those days cancels. */
export function closedBy(caller: Member, { gymId, from, to }: Closure): Sql {
  requireGym(caller, gymId);
  checkRange({ from, to });
  return sql`
    s.gym_id = ${gymId} and s.local_date between ${from} and ${to}
    and not s.cancelled and ${notStarted}`;
}
