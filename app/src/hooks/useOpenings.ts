import type { Opening } from '@inhopp/contract/swaps';
import { useMemo } from 'react';
import { type Reading, useResource } from '@/store/loader';
import { openings } from '@/store/openings';
import { hasStarted } from '@/utils/sessionRules';
import { useNow } from './useNow';

/** What I can take. A session leaves the list as it starts. */
export function useOpenings(): Reading<Opening[]> {
  const reading = useResource(openings);
  const now = useNow();
  const data = useMemo(
    () => reading.data?.filter(({ session }) => !hasStarted(session, now)),
    [reading.data, now],
  );
  return { ...reading, data };
}
