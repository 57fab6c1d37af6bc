import { inBatches } from '../../platform/database/inBatches';
import type { Queries } from '../../platform/database/queries';
import { prepared } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { isNear } from './eligibility';
import { activeAmong } from './members';
import { slotRows } from './slotRows';
import { byStart, idsOf, type SessionDraft } from './storedSessions';

/**
 * The ids of those sessions, as they are about to be saved, whose coach would lead two at once.
 * Of two that clash with each other, the earlier stands.
 */
export async function findClashes(db: Queries, sessions: SessionDraft[]): Promise<Set<string>> {
  const staffed = sessions.filter(({ coachId, cancelled }) => coachId && !cancelled);
  if (staffed.length === 0) return new Set();
  const saved = new Set(idsOf(sessions));
  const overlaps = await inBatches(staffed, (batch) =>
    db.all<{ id: string; otherId: string }>(prepared`
      select s.id, o.id as other_id from ${slotRows(batch)} s, lateral (
        select id from sessions o where o.coach_id = s.coach_id and ${isNear(0)} offset 0
      ) o`),
  );
  const clashes = new Set(idsOf(overlaps.filter(({ otherId }) => !saved.has(otherId))));
  const busyUntil = new Map<string | null, string>();
  for (const { id, coachId, start, end } of staffed.sort(byStart)) {
    if (start < (busyUntil.get(coachId) ?? '')) clashes.add(id);
    if (!clashes.has(id)) busyUntil.set(coachId, end);
  }
  return clashes;
}

/** Refuses the save and names the dates, or takes the coach off the sessions that clash. */
export function refuseOrUnstaff(
  sessions: SessionDraft[],
  ids: Set<string>,
  leaveUnstaffed = false,
): void {
  const clashing = sessions.filter(({ id }) => ids.has(id));
  if (clashing.length > 0 && !leaveUnstaffed) {
    throw new Problem('overlap', { dates: [...new Set(clashing.map(({ date }) => date))].sort() });
  }
  for (const session of clashing) session.coachId = null;
}

export async function resolveClashes(
  db: Queries,
  sessions: SessionDraft[],
  leaveUnstaffed?: boolean,
): Promise<void> {
  refuseOrUnstaff(sessions, await findClashes(db, sessions), leaveUnstaffed);
}

type Staffing = Pick<SessionDraft, 'coachId' | 'gymId'>;

export async function withUnavailableCoach(db: Queries, sessions: Staffing[]): Promise<Staffing[]> {
  const coachIds = [...new Set(sessions.flatMap(({ coachId }) => coachId ?? []))];
  if (coachIds.length === 0) return [];
  const gymsOf = new Map((await activeAmong(db, coachIds)).map(({ id, gymIds }) => [id, gymIds]));
  return sessions.filter(({ coachId, gymId }) => coachId && !gymsOf.get(coachId)?.includes(gymId));
}

/** An admin may assign any active member of the gym, and nobody else. */
export async function requireActiveCoaches(db: Queries, sessions: SessionDraft[]): Promise<void> {
  const [refused] = await withUnavailableCoach(db, sessions);
  if (refused) throw new Problem('coach_unavailable', { coachId: refused.coachId });
}

/** For coaches whom the admin did not choose, and who may have left the gym since. */
export async function dropUnavailableCoaches(db: Queries, sessions: Staffing[]): Promise<void> {
  for (const session of await withUnavailableCoach(db, sessions)) session.coachId = null;
}
