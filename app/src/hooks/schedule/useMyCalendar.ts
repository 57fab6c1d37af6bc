import { addDays } from '@inhopp/contract/days';
import type { Session } from '@inhopp/contract/sessions';
import { useNow } from '@/hooks/time/useNow';
import { type QueryResult, useResource } from '@/store/loader';
import { comingDays, distantSession } from '@/store/myCalendar';
import { useHeldSession, useMySessions } from '@/store/sessions';
import { monthPageOf } from '@/utils/calendarPages';
import { isWithin, weekOf } from '@/utils/days';
import { byStart, nextToLead } from '@/utils/sessionRules';
import { useOvernightSessions } from './useOvernightSessions';

export interface DayAgenda {
  sessions: Session[];
  /** Null when I have no upcoming session at all, and undefined until that is known. */
  next: Session | null | undefined;
}

interface MyCalendar {
  /** My sessions in the weeks of the day's month. */
  onPage: Session[];
  thisWeek: Session[] | undefined;
  agenda: QueryResult<DayAgenda>;
}

export function useMyCalendar(day: string, today: string): MyCalendar {
  const now = useNow();
  const week = weekOf(today);
  const comingRange = { from: week.from, to: addDays(week.to, comingDays) };
  const page = useMySessions(monthPageOf(day));
  const coming = useMySessions(comingRange);
  const overnight = useOvernightSessions(today);

  const near = nextToLead([...(page.data ?? []), ...(coming.data ?? [])].sort(byStart), day, now);
  const distant = useResource(distantSession, coming.data && !near ? undefined : null);
  const far = useHeldSession(distant.data ?? undefined);
  const known = page.data ?? (isWithin(day, comingRange) ? coming.data : undefined);

  return {
    onPage: page.data ?? [],
    thisWeek: coming.data?.filter(({ date }) => isWithin(date, week)),
    agenda: {
      data: known && {
        sessions: [
          ...(day === today ? overnight : []),
          ...known.filter(({ date }) => date === day),
        ],
        next: near ?? (distant.data === null ? null : far),
      },
      error: page.error,
      async refresh() {
        await Promise.all([page.refresh(), coming.refresh(), distant.refresh()]);
      },
    },
  };
}
