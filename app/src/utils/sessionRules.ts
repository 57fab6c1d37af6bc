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

export const seeksCoach = ({ status }: Session): boolean =>
  status === 'unstaffed' || status === 'swap_requested';

/** Whether to offer Take. Only the server knows all my sessions, so it decides about overlap. */
export const canTake = (session: Session, me: Viewer, now: number): boolean =>
  seeksCoach(session) &&
  session.coachId !== me.id &&
  me.gymIds.includes(session.gymId) &&
  me.conceptIds.includes(session.conceptId) &&
  !hasStarted(session, now);

export const lacksOnlyConcept = (session: Session, me: Viewer, now: number): boolean =>
  !me.conceptIds.includes(session.conceptId) &&
  canTake(session, { ...me, conceptIds: [session.conceptId] }, now);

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

/** Of sessions in order of start: the first still to lead after the day, or else the first at all. */
export function nextToLead(sessions: Session[], day: string, now: number): Session | undefined {
  const ahead = sessions.filter((session) => isStillToLead(session, now));
  return ahead.find(({ date }) => date > day) ?? ahead[0];
}

export const byStart = (a: Session, b: Session): number =>
  Date.parse(a.start) - Date.parse(b.start) || (a.id < b.id ? -1 : 1);

/** How many would be notified of a swap: those who are away are not. */
export const countPresent = (candidates: Candidate[]): number =>
  candidates.filter(({ away }) => !away).length;

export const newerOf = (session: Session, other: Session | undefined): Session =>
  other && other.revision > session.revision ? other : session;
