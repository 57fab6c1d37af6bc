import type { BankEntry } from '@inhopp/contract/plans';
import { useLastKnown } from '@/hooks/common/useLastKnown';
import { useOnline } from '@/hooks/common/useOnline';
import { useSettled } from '@/hooks/common/useSettled';
import { type Action, useAction } from '@/hooks/forms/useAction';
import { type Pages, type Reading, useResource } from '@/store/loader';
import { bank } from '@/store/plans/bank';
import type { PlanFilter } from '@/store/plans/filter';

/** Searches when typing pauses, and shows the last result until the next has come. */
export function useBankSearch({ conceptId, text: typed }: PlanFilter): {
  reading: Reading<Pages<BankEntry>>;
  loadMore: Action<void>;
} {
  const text = useSettled(typed.trim());
  const reading = useResource(bank, { conceptId, text });
  const last = useLastKnown(reading.data);
  const onItsWay = useOnline() && !reading.error && !!last?.items.length;

  return {
    reading: { ...reading, data: reading.data ?? (onItsWay ? last : undefined) },
    loadMore: useAction(() => bank.loadMore({ conceptId, text }), { inline: true }),
  };
}
