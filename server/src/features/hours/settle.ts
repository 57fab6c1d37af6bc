import type { Session } from '@inhopp/contract/sessions';
import type { Queries } from '../../platform/database/queries';
import { found, Problem } from '../../platform/problem';
import { findUser } from '../directory/users';
import { cancelSessions } from '../schedule/cancel';
import type { ScheduleChange } from '../schedule/change';
import { resolveClashes } from '../schedule/clashes';
import { sessionRecord } from '../schedule/records';
import { edited, saveEdits } from '../schedule/save';
import type { StoredSession } from '../schedule/storedSessions';

/** Whoever led it must be paid, also if they have been deactivated or have left since. */
async function couldHaveLed(
  db: Queries,
  coachId: string,
  session: StoredSession,
): Promise<boolean> {
  if (session.formerCoachIds.includes(coachId)) return true;
  return (await findUser(db, coachId))?.gymIds.includes(session.gymId) ?? false;
}

async function credit(
  change: ScheduleChange,
  session: StoredSession,
  coachId: string,
): Promise<Session[]> {
  const edit = edited(session, { coachId });
  await resolveClashes(change.tx, [edit.after]);
  change.record(session, 'assigned', { coachId });
  return saveEdits(change, [edit]);
}

/** Without a coach, the session was cancelled. It never overrules another admin's answer. */
export async function settle(
  change: ScheduleChange,
  session: StoredSession,
  coachId: string | null,
): Promise<Session> {
  const { tx, now } = change;
  if (coachId && !(await couldHaveLed(tx, coachId, session)))
    throw new Problem('coach_unavailable', { coachId });
  if (session.end > now) throw new Problem('not_ended');
  if (session.cancelled || session.coachId) {
    if (coachId !== (session.cancelled ? null : session.coachId))
      throw new Problem('already_settled');
    return sessionRecord(tx, session.id);
  }
  const [settled] = await (coachId
    ? credit(change, session, coachId)
    : cancelSessions(change, [session], { cancelled: true, cancelReason: '', gymClosed: false }));
  return found(settled);
}
