import { limits } from '@inhopp/contract/limits';
import { groupBy } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import { inBatches } from '../../platform/database/inBatches';
import type { Queries } from '../../platform/database/queries';
import { prepared, sql, type Sql } from '../../platform/database/sql';
import { hasConcept, hasDeclined, isAway, isNear, usuallyBusy } from './eligibility';
import { draftRows, idsOf, type SessionDraft } from './storedSessions';

/** How one coach fits one session. */
export interface CoachCheck {
  sessionId: string;
  date: string;
  userId: string;
  unqualified: boolean;
  away: boolean;
  usuallyBusy: boolean;
  takenOff: boolean;
  /** Too little time to or from another gym. */
  tight: boolean;
  /** The first stored session that they lead at that time. */
  clash: { start: string; conceptId: string | null } | null;
}

/** The ids of a session's possible coaches, and of those among them whom each warning concerns. */
interface Row extends Record<
  'userIds' | 'unqualified' | 'away' | 'usuallyBusy' | 'takenOff',
  string[] | null
> {
  sessionId: string;
  date: string;
  /** What they lead at that time, or too close to it at another gym. */
  nearby:
    | (NonNullable<CoachCheck['clash']> & { id: string; coachId: string; overlaps: boolean })[]
    | null;
}

const idsWhere = (condition: Sql): Sql => sql`array_agg(u.id) filter (where ${condition})`;

/** One search for all of a session's coaches costs far less than one for each. */
function lookUp(db: Queries, caller: Member, drafts: SessionDraft[], which: Sql): Promise<Row[]> {
  return db.all(prepared`
    select s.id as session_id, s.local_date as date, coaches.*, (
        select array_agg(u.id)
        from sessions s, lateral (select user_id as id from gap_answers where session_id = s.id) u
        where s.id = draft.id and s.starts_at = draft.starts_at and ${hasDeclined}
      ) as taken_off, (
        select json_agg(json_build_object(
            'id', o.id, 'coachId', o.coach_id, 'overlaps', ${isNear(0)}, 'start', iso(o.starts_at),
            'conceptId', case when o.gym_id = any(${caller.gymIds}) then o.concept_id end
          ) order by o.starts_at)
        from sessions o
        where o.coach_id = any(coaches.user_ids) and ${isNear(limits.travelMinutes)}
          and (o.gym_id <> s.gym_id or (${isNear(0)}))
      ) as nearby
    from ${draftRows(drafts)} draft, lateral (select draft.*) s, lateral (
      select array_agg(u.id) as user_ids, ${idsWhere(sql`not ${hasConcept}`)} as unqualified,
        ${idsWhere(isAway)} as away, ${idsWhere(usuallyBusy)} as usually_busy
      from users u where u.chain_id = ${caller.chainId} and ${which}
    ) coaches`);
}

/** Checks each draft `s` with each user `u` that `which` lets through. */
export async function checkCoaches(
  db: Queries,
  caller: Member,
  drafts: SessionDraft[],
  which: Sql,
): Promise<CoachCheck[]> {
  const draftIds = new Set(idsOf(drafts));
  const rows = await inBatches(drafts, (batch) => lookUp(db, caller, batch, which));
  return rows.flatMap(({ sessionId, date, userIds, nearby, ...warned }) => {
    // No session clashes with its own old time, or with that of one that is saved with it.
    const others = (nearby ?? []).filter(({ id }) => !draftIds.has(id));
    const byCoach = groupBy(others, ({ coachId }) => coachId);
    const unqualified = new Set(warned.unqualified);
    return (userIds ?? []).map((userId) => {
      const clash = byCoach[userId]?.find(({ overlaps }) => overlaps);
      return {
        sessionId,
        date,
        userId,
        unqualified: unqualified.has(userId),
        away: !!warned.away?.includes(userId),
        usuallyBusy: !!warned.usuallyBusy?.includes(userId),
        takenOff: !!warned.takenOff?.includes(userId),
        tight: !!byCoach[userId]?.some(({ overlaps }) => !overlaps),
        clash: clash ? { start: clash.start, conceptId: clash.conceptId } : null,
      };
    });
  });
}
