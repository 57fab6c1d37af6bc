import type { Session } from '@inhopp/contract/sessions';
import { useMemo } from 'react';
import { closedDays } from '@/store/closedDays';
import { type QueryResult, useResource } from '@/store/loader';
import { useGymSessions } from '@/store/sessions';
import { weekOf } from '@/utils/days';
import {
  isBlank,
  isFiltered,
  type PlannedDay,
  plannedDays,
  type WeekView,
  withClosures,
} from '@/utils/planningWeek';
import { useEventsByDay } from './useEvents';
import { useSteadyFilter } from './useSteadyFilter';

interface PlanningWeek {
  /** Whatever the filter. */
  sessions: Session[];
  /** All seven, or none when nothing passes the filter. */
  days: QueryResult<PlannedDay[]>;
}

/** A gym's week around a day. A filter also hides the events and closed days. */
export function usePlanningWeek(view: WeekView): PlanningWeek {
  const { gymId, day } = view;
  const filtered = isFiltered(view);
  const week = useMemo(() => weekOf(day), [day]);
  const query = useGymSessions(gymId, week);
  const events = useEventsByDay(gymId, week);
  const closed = useResource(closedDays, gymId).data;
  const sessions = query.data;
  const shown = useSteadyFilter(sessions, view);

  const data = useMemo(() => {
    const closures = (!filtered && closed?.map((each) => ({ ...each, gymId }))) || [];
    const days = shown && withClosures(plannedDays(week, shown, filtered ? {} : events), closures);
    return days?.every(isBlank) ? [] : days;
  }, [gymId, week, shown, events, closed, filtered]);

  return { sessions: sessions ?? [], days: { ...query, data } };
}
