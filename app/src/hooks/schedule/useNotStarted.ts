import type { Session } from '@inhopp/contract/sessions';
import { useMemo } from 'react';
import { useNow } from '@/hooks/time/useNow';
import type { Reading } from '@/store/loader';
import { hasStarted } from '@/utils/sessionRules';

/** A list that each session leaves as it starts. */
export function useNotStarted<Item extends { session: Session }>(
  reading: Reading<Item[]>,
): Reading<Item[]> {
  const now = useNow();
  const data = useMemo(
    () => reading.data?.filter(({ session }) => !hasStarted(session, now)),
    [reading.data, now],
  );
  return { ...reading, data };
}
