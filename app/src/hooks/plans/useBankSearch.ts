import type { BankEntry } from '@inhopp/contract/plans';
import { useLastKnown } from '@/hooks/common/useLastKnown';
import { useOnline } from '@/hooks/common/useOnline';
import { useDebounced } from '@/hooks/common/useDebounced';
import { type Action, useAction } from '@/hooks/forms/useAction';
import { type Pages, type QueryResult, useResource } from '@/store/loader';
import { bank } from '@/store/plans/bank';
import type { PlanFilter } from '@/store/plans/filter';

/** Searches when typing pauses, and shows the last result until the next has come. */
export function useBankSearch({ conceptId, text: typed }: PlanFilter): {
  query: QueryResult<Pages<BankEntry>>;
  loadMore: Action<void>;
} {
  const text = useDebounced(typed.trim());
  const query = useResource(bank, { conceptId, text });
  const last = useLastKnown(query.data);
  const onItsWay = useOnline() && !query.error && !!last?.items.length;

  return {
    query: { ...query, data: query.data ?? (onItsWay ? last : undefined) },
    loadMore: useAction(() => bank.loadMore({ conceptId, text }), { inline: true }),
  };
}
