import { addDays } from '@inhopp/contract/days';
import { limits } from '@inhopp/contract/limits';
import type { DateRange, Session } from '@inhopp/contract/sessions';
import { sessionsApi } from '@/api/services/sessions';
import { cache } from '@/services/userStorage';
import { type CalendarView, monthPageOf } from '@/utils/calendarPages';
import { weekOf } from '@/utils/days';
import { isCancelled } from '@/utils/sessionRules';
import { createUserStore } from './lifecycle';
import { defineResource } from './loader';
import { selections } from './sessions/sync';
import { heldSessions, mergeAnswer } from './sessions/table';
import { currentUser } from './signIn';

const viewKey = 'calendarView';

export const useCalendarView = createUserStore(() => ({
  view: cache.read<CalendarView>(viewKey) ?? 'week',
}));

export function chooseCalendarView(view: CalendarView): void {
  useCalendarView.setState({ view });
  cache.write(viewKey, view);
}

const comingDays = 35;

/** For these days, My sessions always fetches all that I lead. */
export function comingWeeks(today: string): DateRange {
  const { from, to } = weekOf(today);
  return { from, to: addDays(to, comingDays) };
}

/** The id of my first session beyond those days. It is asked for only when they hold none. */
export const distantSession = defineResource({
  name: 'distantSession',
  async load(): Promise<string | null> {
    const from = addDays(new Date().toISOString().slice(0, 10), comingDays);
    const asked = heldSessions();
    const sessions = await sessionsApi.list({ from, to: addDays(from, limits.rangeDays - 1) });
    const first = sessions.find((session) => !isCancelled(session));
    if (first) mergeAnswer([first], asked);
    return first?.id ?? null;
  },
});

export async function refreshMyCalendar(day: string, today: string): Promise<void> {
  distantSession.invalidate();
  // An admin may be looking at the gyms' day.
  selections.invalidate(({ gymId }) => !!gymId);
  await Promise.all([monthPageOf(day), comingWeeks(today)].map(selections.refresh));
}

export function updateDistantSession(sessions: Session[] | undefined): void {
  const concernsMe = ({ id, coachId }: Session): boolean =>
    coachId === currentUser()?.id || id === distantSession.peek();
  if (!sessions || sessions.some(concernsMe)) distantSession.invalidate();
}
