import type { Cover } from '@inhopp/contract/swaps';
import { useNotStarted } from '@/hooks/schedule/useNotStarted';
import { attention } from '@/store/attention';
import { type QueryResult, useResource } from '@/store/loader';
import { useIsAdmin } from '@/store/signIn';

/** A coach gets no data. */
export function useAttention(): QueryResult<Cover[]> {
  return useNotStarted(useResource(attention, useIsAdmin() ? undefined : null));
}
