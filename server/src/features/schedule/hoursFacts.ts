import type { Difference } from './differences';
import type { StoredSession } from './storedSessions';

const correctable = ['coachId', 'cancelled', 'start', 'end', 'gymId', 'conceptId', 'room'] as const;

/** Nobody steps in for a coach who has left, or whose series has passed to someone else. */
function formerCoaches({ before, after, cause }: Difference, handedOver?: boolean): string[] {
  const { coachId, formerCoachIds } = before;
  if (coachId === after.coachId) return formerCoachIds;
  if (handedOver) return [];
  if (!coachId || cause === 'undone' || cause === 'left') return formerCoachIds;
  return [...formerCoachIds.filter((id, place) => place === 0 || id !== coachId), coachId];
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
