import { addDays } from '@inhopp/contract/days';
import { limits } from '@inhopp/contract/limits';
import type { AttachedPlan } from '@inhopp/contract/planContent';
import type { DateRange, Session, SessionDetail } from '@inhopp/contract/sessions';
import { isRefusal } from '@/api/requestError';
import { sessionsApi } from '@/api/services/sessions';
import { capacity } from '@/config/capacity';
import { isWithin, weekOf } from '@/utils/days';
import { createSignal } from '@/utils/signal';
import { cacheKeyOf, defineResource } from '../loader/resource';
import { currentUser } from '../signIn';
import {
  dayPrefix,
  heldSessions,
  mergeAnswer,
  mergeSessions,
  removeSessions,
  type Selection,
} from './table';

const scheduleChanged = createSignal<Session[] | undefined>();

/** Gets the sessions that an event or an action has changed, or nothing where any may have. */
export const onScheduleChange = scheduleChanged.listen;

const hasPlan = (session: Session): session is SessionDetail => 'plan' in session;

function withoutPlan(session: Session): Session {
  if (!hasPlan(session)) return session;
  const { plan, ...rest } = session;
  return rest;
}

/** The sessions go to the table, so the loader holds only that there has been an answer. */
export const selections = defineResource({
  name: 'sessions',
  live: true,
  async load(selection: Selection): Promise<true> {
    const asked = heldSessions();
    mergeAnswer(await sessionsApi.list(selection), asked, selection);
    return true;
  },
});

const planName = 'sessionPlan';

export const sessionPlans = defineResource({
  name: planName,
  async load(id: string): Promise<AttachedPlan | null> {
    const asked = heldSessions();
    try {
      const detail = await sessionsApi.detail(id);
      mergeAnswer([withoutPlan(detail)], asked);
      return detail.plan;
    } catch (error) {
      if (isRefusal(error, 'not_found')) removeSessions([id]);
      throw error;
    }
  },
});

function keepPlans(details: SessionDetail[]): void {
  for (const { id, revision, plan } of details) {
    if (heldSessions().get(id)?.revision === revision) sessionPlans.set(plan, id);
  }
}

/** The ids of my next sessions. Fetching them stores each with its plan, for reading offline. */
export const upcoming = defineResource({
  name: 'upcoming',
  async load(): Promise<string[]> {
    const asked = heldSessions();
    const details = await sessionsApi.upcoming();
    mergeAnswer(details.map(withoutPlan), asked);
    keepPlans(details);
    return details.map(({ id }) => id);
  },
});

/** A day wider at each end, so that it holds in every time zone. */
function upcomingDays(): DateRange {
  const today = new Date().toISOString().slice(0, 10);
  return { from: addDays(today, -1), to: addDays(today, limits.upcomingDays + 1) };
}

const isUpcoming = (day: string): boolean => isWithin(day, upcomingDays());

/** Shows sessions from an action's answer everywhere. Of two copies, the higher revision wins. */
export function putSessions(sessions: Session[]): void {
  const before = heldSessions();
  holdSessions(sessions);
  if (heldSessions() !== before) scheduleChanged.emit(sessions.map(withoutPlan));
}

/** As `putSessions`, for sessions that came with a read: `onScheduleChange` is not run. */
export function holdSessions(sessions: Session[]): void {
  const before = heldSessions();
  mergeSessions(sessions.map(withoutPlan));
  keepPlans(sessions.filter(hasPlan));

  const planMayDiffer = sessions.filter(
    (session) =>
      session.planSummary &&
      !hasPlan(session) &&
      heldSessions().get(session.id) !== before.get(session.id),
  );
  const ids = new Set(planMayDiffer.map(({ id }) => id));
  sessionPlans.invalidate((id) => ids.has(id));
  if (planMayDiffer.some(({ coachId, date }) => coachId === currentUser()?.id && isUpcoming(date)))
    upcoming.invalidate();
}

/** My calendar and this week's planning can then be read offline without having been opened. */
export function prefetchSessions(): void {
  const days = upcomingDays();
  const week = { from: weekOf(days.from).from, to: weekOf(addDays(days.from, 2)).to };
  const gymIds = currentUser()?.gymIds.slice(0, capacity.gymsStoredUnasked) ?? [];
  [days, ...gymIds.map((gymId) => ({ ...week, gymId }))].forEach(selections.refresh);
}

export function receiveSessions(sessions: Session[]): void {
  holdSessions(sessions);
  scheduleChanged.emit(sessions);
}

export function dropSessions(ids: string[]): void {
  removeSessions(ids);
  sessionPlans.invalidate((id) => ids.includes(id));
  selections.invalidate();
  scheduleChanged.emit(undefined);
}

export function invalidateGym(gymId: string): void {
  selections.invalidate((selection) => (selection.gymId ?? gymId) === gymId);
  sessionPlans.invalidate();
  upcoming.invalidate();
  scheduleChanged.emit(undefined);
}

/** Whether the cache key holds one of the coming days, or the plan of one of my next sessions. */
export const isUpcomingKey = (key: string): boolean =>
  key.startsWith(planName)
    ? (upcoming.peek() ?? []).some((id) => key === cacheKeyOf(planName, id))
    : key.startsWith(dayPrefix) && isUpcoming(key.slice(dayPrefix.length));
