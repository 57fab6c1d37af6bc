import { limits } from '@inhopp/contract/limits';
import type { BankEntry, Plan } from '@inhopp/contract/plans';
import { plansApi } from '@/api/services/plans';
import { withItem } from '@/utils/lists';
import { defineResource } from '../loader';
import type { PlanFilter } from './filter';
import { putPlan } from './saved';

export interface BankPages {
  entries: BankEntry[];
  more: boolean;
}

const fetchPageAfter = ({ conceptId, text }: PlanFilter, last?: BankEntry): Promise<BankEntry[]> =>
  plansApi.searchBank({
    concept: conceptId ?? undefined,
    q: text || undefined,
    before: last?.updatedAt,
    beforeId: last?.id,
  });

const withPage = (entries: BankEntry[], page: BankEntry[]): BankPages => ({
  entries: page.reduce(withItem, entries),
  more: page.length === limits.bankPage,
});

export const bank = defineResource<BankPages, PlanFilter>({
  name: 'bank',
  stored: false,
  // As many pages as were shown, so that the list keeps its place.
  async load(filter, previous) {
    let pages = withPage([], await fetchPageAfter(filter));
    while (pages.more && pages.entries.length < (previous?.entries.length ?? 0)) {
      pages = withPage(pages.entries, await fetchPageAfter(filter, pages.entries.at(-1)));
    }
    return pages;
  },
});

export async function loadMoreOfBank(filter: PlanFilter): Promise<void> {
  const page = await fetchPageAfter(filter, bank.peek(filter)?.entries.at(-1));
  bank.patch(({ entries }) => withPage(entries, page), filter);
}

export const bankPlans = defineResource({
  name: 'bankPlan',
  stored: false,
  load: (id: string) => plansApi.read(id),
});

export async function copyFromBank(id: string, idempotencyKey: string): Promise<Plan> {
  const copy = await plansApi.copy(id, idempotencyKey);
  putPlan(copy);
  return copy;
}
