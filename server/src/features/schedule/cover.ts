import { limits } from '@inhopp/contract/limits';
import type { Candidate, Cover } from '@inhopp/contract/swaps';
import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { sql, type Sql } from '../../platform/database/sql';
import { found } from '../../platform/problem';
import { candidateList, isQualified, takenOff } from './eligibility';
import { notStarted, uncovered, visibleSession } from './storedSessions';

function whyNobody(candidates: Candidate[], anyQualified: boolean): Cover['whyNobody'] {
  if (!anyQualified) return 'nobody_qualified';
  if (candidates.length === 0) return 'all_busy';
  return candidates.every(({ away, usuallyBusy }) => away || usuallyBusy) ? 'all_away' : null;
}

type CoverRow = Omit<Cover, 'whyNobody'> & { takenOffId: string | null; anyQualified: boolean };

/** Sessions, each with who could take it or why nobody can. */
export async function coverWhere(
  db: Queries,
  { chainId }: Member,
  condition: Sql,
): Promise<Cover[]> {
  const rows = await db.all<CoverRow>(sql`
    select s.record as session, ${candidateList(chainId)} as candidates,
      taken_off.coach_id as taken_off_id, exists (
        select from users u
        where u.chain_id = ${chainId} and ${isQualified} and u.id is distinct from taken_off.coach_id
      ) as any_qualified
    from sessions s left join lateral ${takenOff} taken_off on true
    where ${condition} order by s.starts_at, s.id`);
  return rows.map(({ session, candidates: eligible, takenOffId, anyQualified }) => {
    const candidates = eligible.filter(({ userId }) => userId !== takenOffId);
    return { session, candidates, whyNobody: whyNobody(candidates, anyQualified) };
  });
}

export async function candidatesFor(
  db: Queries,
  caller: Member,
  sessionId: string,
): Promise<Candidate[]> {
  const [cover] = await coverWhere(db, caller, visibleSession(caller, sessionId));
  return found(cover).candidates;
}

export function needingAttention(db: Queries, caller: Member): Promise<Cover[]> {
  return coverWhere(
    db,
    caller,
    sql`
    s.gym_id = any(${caller.gymIds}) and ${uncovered} and ${notStarted}
    and s.starts_at <= now() + make_interval(days => ${limits.upcomingDays})`,
  );
}
