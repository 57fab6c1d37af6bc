import type { AttachedPlan } from '@inhopp/contract/planContent';
import type { DateRange, Session } from '@inhopp/contract/sessions';
import { useShallow } from 'zustand/react/shallow';
import { type QueryResult, usePrefetch, useResource } from '../loader';
import { selections, sessionPlans } from './sync';
import { isFetched, type Selection, sessionsIn, useSessionTable } from './table';

export { holdSessions, putSessions } from './sync';

function useSelection(selection: Selection | null): QueryResult<Session[]> {
  const query = useResource(selections, selection);
  const sessions = useHeldSessions(selection);
  const fetched = useSessionTable((table) => selection !== null && isFetched(table, selection));
  // My next sessions are always held, so they show at once in a month that was never opened.
  const known = fetched || (!selection?.gymId && sessions.length > 0);
  return { ...query, data: known && !query.error?.gone ? sessions : undefined };
}

/** By start, cancelled ones too. */
export const useMySessions = (days: DateRange | null): QueryResult<Session[]> =>
  useSelection(days && { from: days.from, to: days.to });

/** By start, cancelled ones too. */
export const useGymSessions = (
  gymId: string | undefined,
  { from, to }: DateRange,
): QueryResult<Session[]> => useSelection(gymId ? { gymId, from, to } : null);

export const useGymPrefetch = (gymId: string | undefined, { from, to }: DateRange): void =>
  usePrefetch(selections, gymId ? { gymId, from, to } : null);

/** Those that are held, by start. It fetches nothing. */
export const useHeldSessions = (selection: Selection | null): Session[] =>
  useSessionTable(useShallow(({ byId }) => (selection ? sessionsIn(byId, selection) : [])));

/** The newest copy that is held. It fetches nothing. */
export const useHeldSession = (id: string | undefined): Session | undefined =>
  useSessionTable(({ byId }) => (id ? byId.get(id) : undefined));

interface SessionQuery extends QueryResult<Session> {
  /** Null when no plan is attached. It can arrive after the session, which a list may have held. */
  plan: QueryResult<AttachedPlan | null>;
}

export function useSession(id: string | undefined): SessionQuery {
  const plan = useResource(sessionPlans, id ?? null);
  const session = useHeldSession(id);
  const summary = session?.planSummary;
  // A plan cached before another was attached is not this session's plan.
  const attached = summary && (plan.data?.title === summary.title ? plan.data : undefined);
  return { ...plan, data: session, plan: { ...plan, data: attached } };
}

/** For an action whose answer or refusal does not carry the session. It never rejects. */
export const refreshSession = (id: string): Promise<void> => sessionPlans.refresh(id);
