import type { Answer, Candidate, Cover } from '@inhopp/contract/swaps';
import type { Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { prepared, type Sql } from '../../platform/database/sql';
import { found } from '../../platform/problem';
import { candidateList, hasDeclined, isQualified } from './eligibility';
import { uncovered, visibleSession } from './storedSessions';

function whyNobody(candidates: Candidate[], anyQualified: boolean): Cover['whyNobody'] {
  if (!anyQualified) return 'nobody_qualified';
  if (candidates.length === 0) return 'all_busy';
  return candidates.every(({ away, usuallyBusy }) => away || usuallyBusy) ? 'all_away' : null;
}

type CoverRow = Omit<Cover, 'whyNobody'> & {
  noes: Record<string, Answer> | null;
  anyQualified: boolean;
};

/** Sessions, each with who could take it or why nobody can. */
export async function coverWhere(
  db: Queries,
  { chainId }: Member,
  condition: Sql,
): Promise<Cover[]> {
  const rows = await db.all<CoverRow>(prepared`
    select s.record as session, ${candidateList(chainId)} as candidates,
      (select json_object_agg(user_id, answer) from gap_answers
        where session_id = s.id and answer <> 'seen' and ${uncovered}) as noes,
      exists (
        select from users u
        where u.chain_id = ${chainId} and ${isQualified} and not ${hasDeclined}
      ) as any_qualified
    from sessions s where ${condition} order by s.starts_at, s.id`);
  return rows.map(({ session, candidates: eligible, noes, anyQualified }) => {
    const candidates = eligible.filter(({ userId }) => !noes?.[userId]);
    const why = whyNobody(candidates, anyQualified);
    const anySaidNo = eligible.some(({ userId }) => noes?.[userId] === 'declined');
    return { session, candidates, whyNobody: why && anySaidNo ? 'all_declined' : why };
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
