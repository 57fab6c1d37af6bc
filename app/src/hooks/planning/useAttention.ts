import type { Cover } from '@inhopp/contract/swaps';
import { useNow } from '@/hooks/time/useNow';
import { attention } from '@/store/attention';
import { type QueryResult, useResource } from '@/store/loader';
import { useRows } from '@/store/sessions/lists';
import { useIsAdmin } from '@/store/signIn';
import { isOpen } from '@/utils/sessionRules';

/** A coach gets no data. */
export function useAttention(): QueryResult<Cover[]> {
  const now = useNow();
  const query = useResource(attention, useIsAdmin() ? undefined : null);
  return useRows(query, (session) => isOpen(session, now));
}
