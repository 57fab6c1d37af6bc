import type { GymEvent } from '@inhopp/contract/events';
import type { DateRange } from '@inhopp/contract/sessions';
import { useMemo } from 'react';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useNow } from '@/hooks/time/useNow';
import { events } from '@/store/events';
import { useResource, type QueryResult } from '@/store/loader';
import { daysOf, isWithin } from '@/utils/days';
import { daysOfEvent } from '@/utils/eventDays';

/** Soonest first. An event goes when it ends, also from a list that was stored long ago. */
export function useUpcomingEvents(): QueryResult<GymEvent[]> {
  const query = useResource(events);
  const now = useNow();
  return useMemo(() => {
    const upcoming = query.data?.filter(({ end }) => Date.parse(end) > now);
    return { ...query, data: upcoming?.sort((a, b) => a.start.localeCompare(b.start)) };
  }, [query, now]);
}

/** A gym's upcoming events under each day of the range that they touch. */
export function useEventsByDay(
  gymId: string | null | undefined,
  { from, to }: DateRange,
): Partial<Record<string, GymEvent[]>> {
  const { data } = useUpcomingEvents();
  const { gym } = useDirectory();
  return useMemo(() => {
    const atGym = data?.filter((event) => event.gymId === gymId) ?? [];
    const on = (day: string): GymEvent[] =>
      atGym.filter((event) => isWithin(day, daysOfEvent(event, gym(event.gymId).timezone)));
    return Object.fromEntries(daysOf({ from, to }).map((day) => [day, on(day)]));
  }, [data, gym, gymId, from, to]);
}
