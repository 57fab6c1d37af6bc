import type { AttachedPlan } from '@inhopp/contract/planContent';
import type { DateRange, Session } from '@inhopp/contract/sessions';
import { useShallow } from 'zustand/react/shallow';
import { type Reading, usePrefetch, useResource } from '../loader';
import { selections, sessionPlans } from './sync';
import { isFetched, type Selection, sessionsIn, useSessionTable } from './table';

export { holdSessions, onScheduleChange, putSessions } from './sync';

function useSelection(selection: Selection | null): Reading<Session[]> {
  const reading = useResource(selections, selection);
  const sessions = useSessionTable(
    useShallow(({ byId }) => (selection ? sessionsIn(byId, selection) : [])),
  );
  const fetched = useSessionTable((table) => selection !== null && isFetched(table, selection));
  // My next sessions are always held, so they show at once in a month that was never opened.
  const known = fetched || (!selection?.gymId && sessions.length > 0);
  return { ...reading, data: known && !reading.error?.gone ? sessions : undefined };
}

/** By start, cancelled ones too. */
export const useMySessions = ({ from, to }: DateRange): Reading<Session[]> =>
  useSelection({ from, to });

/** By start, cancelled ones too. */
export const useGymSessions = (
  gymId: string | undefined,
  { from, to }: DateRange,
): Reading<Session[]> => useSelection(gymId ? { gymId, from, to } : null);

export const useGymPrefetch = (gymId: string | undefined, { from, to }: DateRange): void =>
  usePrefetch(selections, gymId ? { gymId, from, to } : null);

/** The newest copy that is held. It fetches nothing. */
export const useHeldSession = (id: string | undefined): Session | undefined =>
  useSessionTable(({ byId }) => (id ? byId.get(id) : undefined));

interface SessionReading extends Reading<Session> {
  /** Null when no plan is attached. It can arrive after the session, which a list may have held. */
  plan: Reading<AttachedPlan | null>;
}

export function useSession(id: string | undefined): SessionReading {
  const plan = useResource(sessionPlans, id ?? null);
  const session = useHeldSession(id);
  const summary = session?.planSummary;
  // A plan cached before another was attached is not this session's plan.
  const attached = summary && (plan.data?.title === summary.title ? plan.data : undefined);
  return { ...plan, data: session, plan: { ...plan, data: attached } };
}

/** For an action whose answer or refusal does not carry the session. It never rejects. */
export const refreshSession = (id: string): Promise<void> => sessionPlans.refresh(id);
