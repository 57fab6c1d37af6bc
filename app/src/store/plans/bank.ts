import { limits } from '@inhopp/contract/limits';
import type { BankEntry, Plan } from '@inhopp/contract/plans';
import { plansApi } from '@/api/services/plans';
import { definePages, defineResource } from '../loader';
import type { PlanFilter } from './filter';
import { putPlan } from './saved';

export const bank = definePages<BankEntry, PlanFilter>({
  name: 'bank',
  stored: false,
  pageSize: limits.bankPage,
  loadPage: ({ conceptId, text }, last) =>
    plansApi.searchBank({
      concept: conceptId ?? undefined,
      q: text || undefined,
      before: last?.updatedAt,
      beforeId: last?.id,
    }),
});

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
