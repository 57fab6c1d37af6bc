import type { User } from '@inhopp/contract/directory';
import type { Session } from '@inhopp/contract/sessions';
import type { Candidate } from '@inhopp/contract/swaps';
import { minutesBetween } from './days';

export type Viewer = Pick<User, 'id' | 'gymIds' | 'conceptIds'>;

export const hasStarted = ({ start }: Pick<Session, 'start'>, now: number): boolean =>
  Date.parse(start) <= now;

export const hasEnded = ({ end }: Session, now: number): boolean => Date.parse(end) <= now;

export const isCancelled = ({ status }: Session): boolean => status === 'cancelled';

export const isStillToLead = (session: Session, now: number): boolean =>
  !isCancelled(session) && !hasEnded(session, now);

const seeksCoach = ({ status }: Session): boolean =>
  status === 'unstaffed' || status === 'swap_requested';

interface WithRequest {
  swap: { toUserIds?: string[] } | null;
}

/** I am chosen by name. */
export const isPutTo = ({ swap }: WithRequest, me: Viewer): boolean =>
  !!swap?.toUserIds?.includes(me.id);

/** Why I may not take over a session. Only the server knows all of mine, so it checks overlap. */
export function whyNotEligible(
  {
    coachId,
    gymId,
    conceptId,
    swap,
  }: Pick<Session, 'coachId' | 'gymId' | 'conceptId'> & WithRequest,
  me: Viewer,
): 'ownRequest' | 'otherGym' | 'otherConcept' | 'othersChosen' | undefined {
  if (coachId === me.id) return 'ownRequest';
  if (!me.gymIds.includes(gymId)) return 'otherGym';
  if (swap?.toUserIds?.length && !isPutTo({ swap }, me)) return 'othersChosen';
  return me.conceptIds.includes(conceptId) ? undefined : 'otherConcept';
}

export const isOpen = (session: Session, now: number): boolean =>
  seeksCoach(session) && !hasStarted(session, now);

export const canTake = (session: Session, me: Viewer, now: number): boolean =>
  isOpen(session, now) && !whyNotEligible(session, me);

export const lacksOnlyConcept = (session: Session, me: Viewer, now: number): boolean =>
  isOpen(session, now) && whyNotEligible(session, me) === 'otherConcept';

export const isMyRequest = ({ coachId, swap }: Session, me: Viewer): boolean =>
  swap !== null && coachId === me.id;

/** Until it starts, a session's coach chooses its plan and may ask for a swap. */
export const isMineToChange = (session: Session, me: Viewer, now: number): boolean =>
  session.coachId === me.id && !isCancelled(session) && !hasStarted(session, now);

export function workloadOf(sessions: Session[]): { count: number; minutes: number } {
  const held = sessions.filter((session) => !isCancelled(session));
  return {
    count: held.length,
    minutes: held.reduce((sum, { start, end }) => sum + minutesBetween(start, end), 0),
  };
}

/** Those still to lead after the day. From a day beyond the last of them, all are. */
export function comingAfter(sessions: Session[], day: string, now: number): Session[] {
  const ahead = sessions.filter((session) => isStillToLead(session, now));
  return ahead.some(({ date }) => date >= day) ? ahead.filter(({ date }) => date > day) : ahead;
}

/** Instants are in UTC, so they sort as text. */
export const byStart = (a: Session, b: Session): number =>
  (a.start === b.start ? a.id < b.id : a.start < b.start) ? -1 : 1;

/** Those who are away or usually busy are asked only by name. */
export const wouldBeAsked = ({ away, usuallyBusy }: Candidate): boolean => !away && !usuallyBusy;

/** How many would be notified of a swap. */
export const countPresent = (candidates: Candidate[]): number =>
  candidates.filter(wouldBeAsked).length;
