import type { Queries } from '../../platform/database/queries';
import { jsonb, sql } from '../../platform/database/sql';
import type { Difference } from './differences';
import type { StoredSession } from './storedSessions';

const correctable = ['coachId', 'cancelled', 'start', 'end', 'gymId', 'conceptId', 'room'] as const;

/** The session's former coaches, once its coach has given it up. */
export const onceGivenUp = ({ coachId, formerCoachIds }: StoredSession): string[] =>
  coachId
    ? [...formerCoachIds.filter((id, place) => place === 0 || id !== coachId), coachId]
    : formerCoachIds;

/** Nobody steps in for a coach who has left, or whose series has passed to someone else. */
function formerCoaches({ before, after, cause }: Difference, handedOver?: boolean): string[] {
  const { coachId, formerCoachIds } = before;
  if (coachId === after.coachId) return formerCoachIds;
  if (handedOver) return [];
  if (cause === 'left')
    return formerCoachIds[0] === coachId ? [] : formerCoachIds.filter((id) => id !== coachId);
  return cause === 'undone' ? formerCoachIds : onceGivenUp(before);
}

/** A swap that expires late, because the server was down, is nobody's correction. */
const isCorrection = ({ before, after, cause }: Difference, now: string): boolean =>
  (before.end <= now || after.end <= now) &&
  cause !== 'expired' &&
  correctable.some((field) => before[field] !== after[field]);

/** What an edit leaves on its session, so that hours are summed without reading the history. */
export const hoursFacts = (
  edit: Difference & { handedOver?: boolean },
  now: string,
): Pick<StoredSession, 'formerCoachIds' | 'correctedAt'> => ({
  formerCoachIds: formerCoaches(edit, edit.handedOver),
  correctedAt: isCorrection(edit, now) ? now : edit.before.correctedAt,
});

const decideWhereItCounts = ['coachId', 'gymId', 'date'] as const;

/** A session takes its mark along, so the coach, gym and day that lose it get one of their own. */
export async function markWithdrawnHours(
  db: Queries,
  edits: Difference[],
  now: string,
): Promise<void> {
  const withdrawn = edits
    // A session whose swap is still open has not been counted.
    .filter(({ before }) => before.end <= now && before.coachId && !before.swapId)
    .filter(({ before, after }) => decideWhereItCounts.some((key) => before[key] !== after[key]))
    .map(({ before, after }) => ({
      ...before,
      reason: before.coachId === after.coachId ? 'moved' : 'taken_off',
    }));
  if (withdrawn.length === 0) return;
  await db.run(sql`
    insert into withdrawn_hours (
      coach_id, local_date, gym_id, session_id, concept_id, starts_at, reason, corrected_at)
    select *, ${now}::timestamptz from jsonb_to_recordset(${jsonb(withdrawn)}) as was (
      "coachId" uuid, date date, "gymId" uuid, id uuid, "conceptId" uuid, start timestamptz,
      reason text)
    on conflict (coach_id, local_date, gym_id, session_id) do update
    set concept_id = excluded.concept_id, starts_at = excluded.starts_at, reason = excluded.reason,
      corrected_at = excluded.corrected_at`);
}
