import { addDays } from '@inhopp/contract/days';
import type { Session } from '@inhopp/contract/sessions';
import { useDeferredValue, useMemo } from 'react';
import type { QueryResult } from '@/store/loader';
import { useGymPrefetch, useGymSessions } from '@/store/sessions';
import { weekOf } from '@/utils/days';
import { type PlannedDay, plannedDays, type WeekFilter } from '@/utils/planningWeek';
import { useEventsByDay } from './useEvents';
import { useSteadyFilter } from './useSteadyFilter';

interface PlanningWeek {
  /** Whatever the filter. */
  sessions: Session[];
  /** All seven, or none when nothing passes the filter. */
  days: QueryResult<PlannedDay[]>;
}

/** A gym's week around a day. */
export function usePlanningWeek(gymId: string, day: string, filter: WeekFilter): PlanningWeek {
  const week = useMemo(() => weekOf(day), [day]);
  const query = useGymSessions(gymId, week);
  const events = useEventsByDay(gymId, week);
  const sessions = query.data;
  const shown = useSteadyFilter(sessions, filter, `${gymId} ${week.from}`);

  // The neighbours are fetched once this week shows, so that changing week waits for nothing.
  const shownDay = useDeferredValue(day);
  useGymPrefetch(sessions && gymId, weekOf(addDays(shownDay, 7)));
  useGymPrefetch(sessions && gymId, weekOf(addDays(shownDay, -7)));

  const data = useMemo(() => {
    const days = shown && plannedDays(week, shown, events, filter);
    return days?.every(({ entries }) => entries.length === 0) ? [] : days;
  }, [week, shown, events, filter]);

  return { sessions: sessions ?? [], days: { ...query, data } };
}
