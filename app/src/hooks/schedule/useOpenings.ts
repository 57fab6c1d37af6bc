import type { Session } from '@inhopp/contract/sessions';
import type { Opening } from '@inhopp/contract/swaps';
import { useNow } from '@/hooks/time/useNow';
import { type QueryResult, useResource } from '@/store/loader';
import { myRequests, openings } from '@/store/openings';
import { useRows } from '@/store/sessions/lists';
import { useMe } from '@/store/signIn';
import { byStart, canTake, isMyRequest } from '@/utils/sessionRules';

/** What I can take, soonest first, with what I have declined. */
export function useOpenings(): QueryResult<Opening[]> {
  const me = useMe();
  const now = useNow();
  return useRows(useResource(openings), (session) => canTake(session, me, now));
}

/** My sessions with an open swap request, soonest first. */
export function useMyRequests(): QueryResult<Session[]> {
  const me = useMe();
  const rows = useRows(useResource(myRequests), (session) => isMyRequest(session, me));
  return { ...rows, data: rows.data?.map(({ session }) => session).sort(byStart) };
}
