import type { Session } from '@inhopp/contract/sessions';
import { useMemo } from 'react';
import { useNow } from '@/hooks/time/useNow';
import type { QueryResult } from '@/store/loader';
import { hasStarted } from '@/utils/sessionRules';

/** Filters out sessions as they start. */
export function useNotStarted<Item extends { session: Session }>(
  query: QueryResult<Item[]>,
): QueryResult<Item[]> {
  const now = useNow();
  const data = useMemo(
    () => query.data?.filter(({ session }) => !hasStarted(session, now)),
    [query.data, now],
  );
  return { ...query, data };
}
