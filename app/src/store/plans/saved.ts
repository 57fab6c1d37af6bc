import type { Plan } from '@inhopp/contract/plans';
import { plansApi } from '@/api/services/plans';
import { cache } from '@/services/userStorage';
import { withItem, withoutId } from '@/utils/lists';
import { defineResource } from '../loader';

// Stored one plan a key, as a few long plans together are more than Android can read back.
const planPrefix = 'plan:';
const fetchedKey = 'plansFetched';

/** My plans as the server last told of them. */
export const savedPlans = defineResource({ name: 'plans', load: plansApi.mine, stored: false });

/** An answer that was on its way must not bring one of these back. */
const deletedIds = new Set<string>();

export function putPlan(plan: Plan): void {
  savedPlans.patch((plans) => {
    const outdated = plans.some(
      ({ id, updatedAt }) => id === plan.id && updatedAt > plan.updatedAt,
    );
    return outdated || deletedIds.has(plan.id) ? plans : withItem(plans, plan);
  });
}

export function dropPlan(id: string): void {
  deletedIds.add(id);
  savedPlans.patch((plans) => withoutId(plans, id));
}

function storeOnDevice(plans: Plan[], before: Plan[] = []): void {
  const keys = new Set(plans.map(({ id }) => planPrefix + id));
  const unchanged = new Set(before);
  for (const key of cache.keys(planPrefix)) if (!keys.has(key)) cache.remove(key);
  for (const plan of plans) if (!unchanged.has(plan)) cache.write(planPrefix + plan.id, plan);
  cache.write(fetchedKey, true);
}

export function mirrorPlansOnDevice(): () => void {
  if (cache.read(fetchedKey)) savedPlans.set(cache.readAll<Plan>(planPrefix));
  let before = savedPlans.peek();
  return savedPlans.entry().subscribe(() => {
    const plans = savedPlans.peek();
    if (plans) storeOnDevice(plans, before);
    before = plans;
  });
}

export const isPlanKey = (key: string): boolean => key.startsWith(planPrefix) || key === fetchedKey;
