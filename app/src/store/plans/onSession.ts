import type { AttachedPlan } from '@inhopp/contract/planContent';
import type { Substitute } from '@inhopp/contract/plans';
import type { Session } from '@inhopp/contract/sessions';
import { countBy } from 'es-toolkit/array/countBy';
import { sum } from 'es-toolkit/math/sum';
import { useMemo } from 'react';
import { plansApi } from '@/api/services/plans';
import { isOnline } from '@/services/connectivity';
import { minutesOf } from '@/utils/blocks';
import { hasStarted, isCancelled } from '@/utils/sessionRules';
import type { QueryResult } from '../loader';
import { heldSessions } from '../sessions/table';
import { currentUser, useMe } from '../signIn';
import { type Attachment, type QueuedChange, queuedChanges, timeOfChange, useQueue } from './queue';

function isTarget(session: Session, { sessionId, scope }: Attachment): boolean {
  if (session.id === sessionId) return true;
  const first = heldSessions().get(sessionId);
  return (
    scope === 'following' &&
    !!first?.seriesId &&
    session.seriesId === first.seriesId &&
    session.start > first.start &&
    [null, first.planId].includes(session.planId)
  );
}

/** The last queued change that the server will apply to my session. */
function waitingChange(session: Session, changes: QueuedChange[]): QueuedChange | undefined {
  if (session.coachId !== currentUser()?.id) return undefined;
  const inTime = changes.filter(
    (change) => !change.refusal && timeOfChange(change) < session.start,
  );
  const attached = inTime.findLast(({ attachTo }) => attachTo && isTarget(session, attachTo));
  return inTime.findLast(({ planId }) => planId === (attached ?? session).planId);
}

export const showsOnSession = ({ id }: QueuedChange): boolean =>
  [...heldSessions().values()].some(
    (session) => waitingChange(session, queuedChanges())?.id === id,
  );

const useWaitingChange = (session: Session): QueuedChange | undefined =>
  useQueue((changes) => waitingChange(session, changes));

/** The session's summary, with my changes that wait to sync. */
export function usePlanSummary(session: Session): Session['planSummary'] {
  const edit = useWaitingChange(session)?.edit;
  if (edit === undefined) return session.planSummary;
  return edit && { title: edit.title, format: edit.format, blockMinutes: minutesOf(edit.blocks) };
}

interface SessionPlan {
  planId: string | null;
  summary: Session['planSummary'];
  plan: QueryResult<AttachedPlan | null>;
  waiting: boolean;
}

/** The session's plan as I have it, with my changes that wait to sync. */
export function useSessionPlan(session: Session, fetched: SessionPlan['plan']): SessionPlan {
  const ownerId = useMe().id;
  const change = useWaitingChange(session);
  const summary = usePlanSummary(session);
  const data = useMemo(() => {
    if (!change?.edit) return null;
    const { planId: id, edit } = change;
    return { ...edit, id, ownerId, totalMinutes: sum(minutesOf(edit.blocks)) };
  }, [change, ownerId]);

  return change
    ? { planId: data && data.id, summary, plan: { ...fetched, data }, waiting: true }
    : { planId: session.planId, summary, plan: fetched, waiting: false };
}

/** Who else leads coming sessions with my plan. With no answer, as far as this device knows. */
export async function substitutesWith(planId: string): Promise<Substitute[]> {
  const answer = isOnline() && (await plansApi.substitutes(planId).catch(() => undefined));
  if (answer) return answer;
  const coachIds = [...heldSessions().values()]
    .filter((held) => held.planId === planId && !isCancelled(held) && !hasStarted(held, Date.now()))
    .flatMap(({ coachId }) => (coachId && coachId !== currentUser()?.id ? coachId : []));
  const counts = countBy(coachIds, (id) => id);
  return Object.entries(counts).map(([coachId, sessions]) => ({ coachId, sessions }));
}
