import { limits } from '@inhopp/contract/limits';
import { groupBy } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import { inBatches } from '../../platform/database/inBatches';
import type { Queries } from '../../platform/database/queries';
import { prepared, sql, type Sql } from '../../platform/database/sql';
import { decliners, hasConcept, isAway, isNear, usuallyBusy, worksAtGym } from './eligibility';
import { slotRows } from './slotRows';
import { idsOf, type SessionDraft } from './storedSessions';

/** A session's own coach, or all at its gym. */
export type Whom = 'own' | 'all';

/** How one coach fits one session. */
export interface CoachCheck {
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
function lookUp(db: Queries, caller: Member, drafts: SessionDraft[], whom: Whom): Promise<Row[]> {
  const [isChecked, isTheirs] =
    whom === 'own'
      ? [sql`u.id = s.coach_id`, sql`o.coach_id = s.coach_id`]
      : [worksAtGym, sql`o.coach_id = any(coaches.user_ids)`];
  return db.all(prepared`
    select s.id as session_id, s.local_date as date, coaches.*, (
        select ${decliners} from sessions s where s.id = draft.id and s.starts_at = draft.starts_at
      ) as taken_off, (
        select json_agg(json_build_object(
            'id', o.id, 'coachId', o.coach_id, 'overlaps', ${isNear(0)}, 'start', iso(o.starts_at),
            'conceptId', case when o.gym_id = any(${caller.gymIds}) then o.concept_id end
          ) order by o.starts_at)
        from sessions o
        where ${isTheirs} and ${isNear(limits.travelMinutes)}
          and (o.gym_id <> s.gym_id or (${isNear(0)}))
      ) as nearby
    from ${slotRows(drafts)} draft, lateral (select draft.*) s, lateral (
      select array_agg(u.id) as user_ids, ${idsWhere(sql`not ${hasConcept}`)} as unqualified,
        ${idsWhere(isAway)} as away, ${idsWhere(usuallyBusy)} as usually_busy
      from users u where u.chain_id = ${caller.chainId} and ${isChecked}
    ) coaches`);
}

function checksOf(row: Row, draftIds: Set<string>): CoachCheck[] {
  // No session clashes with its own old time, or with that of one that is saved with it.
  const others = row.nearby?.filter(({ id }) => !draftIds.has(id));
  const byCoach = others && groupBy(others, ({ coachId }) => coachId);
  const unqualified = row.unqualified && new Set(row.unqualified);
  return (row.userIds ?? []).map((userId) => {
    const nearby = byCoach?.[userId];
    const clash = nearby?.find(({ overlaps }) => overlaps);
    return {
      date: row.date,
      userId,
      unqualified: !!unqualified?.has(userId),
      away: !!row.away?.includes(userId),
      usuallyBusy: !!row.usuallyBusy?.includes(userId),
      takenOff: !!row.takenOff?.includes(userId),
      tight: !!nearby?.some(({ overlaps }) => !overlaps),
      clash: clash ? { start: clash.start, conceptId: clash.conceptId } : null,
    };
  });
}

/** Gives the checks by the id of their draft. */
export async function checkCoaches(
  db: Queries,
  caller: Member,
  drafts: SessionDraft[],
  whom: Whom,
): Promise<Map<string, CoachCheck[]>> {
  const draftIds = new Set(idsOf(drafts));
  const checked = whom === 'own' ? drafts.filter(({ coachId }) => coachId) : drafts;
  const rows = await inBatches(checked, (batch) => lookUp(db, caller, batch, whom));
  return new Map(rows.map((row) => [row.sessionId, checksOf(row, draftIds)]));
}
