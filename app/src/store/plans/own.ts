import type { Plan, PlanFields } from '@inhopp/contract/plans';
import { useMemo } from 'react';
import { type QueryResult, useResource } from '../loader';
import { useKeptDrafts } from './keptDrafts';
import { type QueuedChange, useQueue } from './queue';
import { savedPlans } from './saved';

type SyncState = 'synced' | 'waiting' | 'deleting' | 'deletedElsewhere' | 'refused';

/** One of my plans as I last saved it, whether or not the server has heard. */
export interface OwnPlan extends PlanFields, Pick<Plan, 'id' | 'updatedAt' | 'fromConflict'> {
  sync: SyncState;
}

function syncStateOf({ refusal }: QueuedChange): SyncState {
  if (!refusal) return 'waiting';
  return refusal === 'plan_deleted' ? 'deletedElsewhere' : 'refused';
}

function withChanges(saved: Plan[], changes: QueuedChange[]): OwnPlan[] {
  const plans = new Map<string, OwnPlan>(
    saved.map((plan) => [plan.id, { ...plan, sync: 'synced' }]),
  );
  for (const change of changes) {
    const { planId: id, edit } = change;
    const before = plans.get(id);
    if (edit) plans.set(id, { ...edit, id, fromConflict: false, sync: syncStateOf(change) });
    else if (before) plans.set(id, { ...before, sync: 'deleting' });
  }
  const isSynced = ({ sync }: OwnPlan): number => Number(sync === 'synced');
  return [...plans.values()].sort(
    (a, b) => isSynced(a) - isSynced(b) || Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );
}

/** Unsynced ones first, then the last changed. */
export function useOwnPlans(): QueryResult<OwnPlan[]> {
  const query = useResource(savedPlans);
  const saved = query.data;
  const changes = useQueue();
  const data = useMemo(
    () => (saved || changes.length ? withChanges(saved ?? [], changes) : undefined),
    [saved, changes],
  );
  return { ...query, data };
}

/** How many plans have a change or a draft that a sign-out would lose. */
export function useUnsyncedPlanCount(): number {
  const changes = useQueue();
  const drafts = useKeptDrafts();
  return new Set([...changes.map(({ planId }) => planId), ...drafts.map(({ id }) => id)]).size;
}
