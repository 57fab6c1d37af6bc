import type { OwnPlan } from '@/store/plans';
import type { KeptDraft } from '@/store/plans/keptDrafts';
import { minutesOf } from '@/utils/blocks';
import type { PlanState } from '../PlanCard';

export interface PlanRow {
  id: string;
  /** The draft of a plan that has never been saved. */
  isNew?: boolean;
  title: string;
  conceptId: string | null;
  shared: boolean;
  blockMinutes: number[];
  updatedAt?: string;
  states: PlanState[];
}

/** My plans, after the drafts that have no plan: a new one's, or one's that was deleted elsewhere. */
export function rowsOf(plans: OwnPlan[], drafts: KeptDraft[]): PlanRow[] {
  const draftRows = drafts
    .filter((draft) => !plans.some(({ id }) => id === draft.id))
    .map(({ id, draft, baseUpdatedAt }): PlanRow => ({
      ...draft,
      id,
      isNew: !baseUpdatedAt,
      shared: false,
      blockMinutes: minutesOf(draft.blocks),
      states: ['draft'],
    }));

  const planRows = plans.map((plan): PlanRow => {
    const states: PlanState[] = plan.sync === 'synced' ? [] : [plan.sync];
    if (plan.fromConflict) states.push('conflict');
    if (drafts.some(({ id }) => id === plan.id)) states.push('draft');
    return { ...plan, blockMinutes: minutesOf(plan.blocks), states };
  });
  return [...draftRows, ...planRows];
}
