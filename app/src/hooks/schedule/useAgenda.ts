import { addDays } from '@inhopp/contract/days';
import type { Session } from '@inhopp/contract/sessions';
import { useNow } from '@/hooks/time/useNow';
import { type QueryResult, useResource } from '@/store/loader';
import { comingWeeks, distantSession } from '@/store/myCalendar';
import { useHeldSession, useMySessions } from '@/store/sessions';
import { monthPageOf } from '@/utils/calendarPages';
import { firstOfMonth, isWithin } from '@/utils/days';
import { byStart, comingAfter, isStillToLead } from '@/utils/sessionRules';
import { useOvernightSessions } from './useOvernightSessions';

export interface DayAgenda {
  sessions: Session[];
  coming: Session[];
  /** I am known to have no upcoming session at all. */
  nothingAhead: boolean;
}

/** What is coming covers at least four weeks, counted from the chosen day. */
const daysListed = 27;

export function useAgenda(day: string, today: string): QueryResult<DayAgenda> {
  const now = useNow();
  const [pageDays, nearDays] = [monthPageOf(day), comingWeeks(today)];
  const page = useMySessions(pageDays);
  const near = useMySessions(nearDays);
  const reachesFurther = [pageDays, nearDays].every(({ to }) => to < addDays(day, daysListed));
  const nextPage = useMySessions(reachesFurther ? monthPageOf(firstOfMonth(day, 1)) : null);
  const overnight = useOvernightSessions(today);

  const queries = [page, near, nextPage];
  const held = [...new Set(queries.flatMap(({ data }) => data ?? []))].sort(byStart);
  const noneHeld = !held.some((session) => isStillToLead(session, now));
  const distant = useResource(distantSession, near.data && noneHeld ? undefined : null);
  const far = useHeldSession(distant.data ?? undefined);
  const known = page.data ?? (isWithin(day, nearDays) ? near.data : undefined);

  return {
    data: known && {
      sessions: [...(day === today ? overnight : []), ...known.filter(({ date }) => date === day)],
      coming: comingAfter(far ? [far] : held, day, now),
      nothingAhead: distant.data === null,
    },
    error: page.error,
    async refresh() {
      await Promise.all([...queries, distant].map(({ refresh }) => refresh()));
    },
  };
}
