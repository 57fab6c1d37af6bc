import { addDays } from '@inhopp/contract/days';
import { limits } from '@inhopp/contract/limits';
import type { Session } from '@inhopp/contract/sessions';
import { sessionsApi } from '@/api/services/sessions';
import { cache } from '@/services/userStorage';
import type { CalendarView } from '@/utils/calendarPages';
import { isCancelled } from '@/utils/sessionRules';
import { createUserStore } from './lifecycle';
import { defineResource } from './loader';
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

/** For so many days ahead, My sessions fetches all that I lead. */
export const comingDays = 35;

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

export function updateDistantSession(sessions: Session[] | undefined): void {
  const concernsMe = ({ id, coachId }: Session): boolean =>
    coachId === currentUser()?.id || id === distantSession.peek();
  if (!sessions || sessions.some(concernsMe)) distantSession.invalidate();
}
