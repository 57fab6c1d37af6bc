import type { Session } from '@inhopp/contract/sessions';
import type { ScheduleChange } from './change';
import { edited, saveEdits } from './save';
import { idsOf, type Cancellation, type StoredSession } from './storedSessions';

/**
 * Returns those that were standing. A cancelled session keeps its coach, whose calendar then shows
 * what became of it. One on a closed day takes the new cancellation too, so that reopening the day
 * does not bring back a week of a series that has been ended.
 */
export async function cancelSessions(
  change: ScheduleChange,
  sessions: StoredSession[],
  cancellation: Cancellation,
): Promise<Session[]> {
  const standing = sessions.filter(({ cancelled }) => !cancelled);
  const affected = sessions.filter(({ cancelled, gymClosed }) => !cancelled || gymClosed);
  for (const session of cancellation.gymClosed ? standing : affected)
    change.record(session, 'cancelled');
  const saved = await saveEdits(
    change,
    affected.map((session) => edited(session, cancellation)),
  );
  const ids = new Set(idsOf(standing));
  return saved.filter(({ id }) => ids.has(id));
}
