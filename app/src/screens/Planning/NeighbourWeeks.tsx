import { addDays } from '@inhopp/contract/days';
import { useDeferredValue } from 'react';
import { useGymPrefetch } from '@/store/sessions';
import { weekOf } from '@/utils/days';

/** Fetches them once this week shows, so that changing week waits for nothing. */
export function NeighbourWeeks({ gymId, day }: { gymId: string; day: string }): null {
  const shownDay = useDeferredValue(day);
  useGymPrefetch(gymId, weekOf(addDays(shownDay, 7)));
  useGymPrefetch(gymId, weekOf(addDays(shownDay, -7)));
  return null;
}
