import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { type Action, useAction } from '@/hooks/forms/useAction';
import { confirmDiscard, useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { newId } from '@/services/ids';
import { confirm, toast } from '@/store/feedback';
import {
  type Attachment,
  discardRefusedChanges,
  type OwnPlan,
  queueDeletion,
  queueEdit,
  syncChange,
} from '@/store/plans';
import { blankDraft, draftOf, fieldsOf, firstInvalidBlock } from '@/store/plans/draft';
import { Editing, hasUnsaved } from '@/store/plans/editing';
import { newPlanDraftId } from '@/store/plans/keptDrafts';

interface Options {
  /** Nothing for a new plan. */
  id?: string;
  plans: OwnPlan[] | undefined;
  /** What a new plan starts with. */
  conceptId: string | null;
  attachTo?: Attachment;
  /** Gets the position of the first invalid block, or -1 for the details. */
  onInvalid: (position: number) => void;
}

export interface PlanEditor {
  editing: Editing;
  plan: OwnPlan | undefined;
  /** The plan was deleted on another device, so saving makes a new one. */
  savesAsNew: boolean;
  /** The draft was left from an earlier visit. */
  restored: boolean;
  save: Action<void>;
  remove: Action<void>;
  /** Gives up the draft, and any change that the server refused. */
  discard: () => Promise<void>;
}

export function usePlanEditor({ id, plans, conceptId, attachTo, onInvalid }: Options): PlanEditor {
  const { t } = useTranslation();
  const [planId, setPlanId] = useState(() => id ?? newId());
  const plan = plans?.find((own) => own.id === planId);
  const [editing] = useState(
    () =>
      new Editing(
        id ?? newPlanDraftId,
        plan ? draftOf(plan) : blankDraft(conceptId),
        plan?.updatedAt,
      ),
  );
  const dropDraft = (): void => editing.discard(plan?.updatedAt);
  const leave = useLeaveGuard(useStore(editing.store, hasUnsaved), askToDropDraft);
  const gone = plan ? plan.sync === 'deletedElsewhere' : planId === id && plans !== undefined;

  useEffect(() => editing.keepOnDevice(), [editing]);
  useEffect(() => {
    if (plan) editing.follow(draftOf(plan), plan.updatedAt);
  }, [editing, plan]);

  async function askToDropDraft(): Promise<boolean> {
    const agreed = await confirmDiscard();
    if (agreed) dropDraft();
    return agreed;
  }

  async function savePlan(): Promise<void> {
    const { draft, baseUpdatedAt } = editing.state;
    const fields = fieldsOf(draft);
    if (!fields) {
      editing.markSaveTried();
      return onInvalid(firstInvalidBlock(draft));
    }
    const settled = plan && !gone && !plan.fromConflict && plan.sync !== 'refused';
    if (settled && !hasUnsaved(editing.state)) return leave();

    const targetId = gone ? newId() : planId;
    const edit = {
      ...fields,
      updatedAt: new Date().toISOString(),
      baseUpdatedAt: gone ? undefined : baseUpdatedAt,
    };
    const change = await queueEdit(targetId, edit, attachTo);
    if (!change) return toast.error(t('plans.sync.deviceFull'));
    if (gone) discardRefusedChanges(planId);
    setPlanId(targetId);
    editing.markSaved(draft, edit.updatedAt);

    const outcome = await syncChange(change);
    if (outcome === 'synced')
      toast.success(t(attachTo ? 'plans.picker.attached' : 'plans.editor.saved'));
    if (outcome === 'waiting') toast.info(t('plans.editor.savedOnDevice'));
    if (outcome !== 'refused') leave();
  }

  async function removePlan(): Promise<void> {
    const question = {
      title: t('plans.editor.deleteQuestion'),
      text: t('plans.editor.deleteText'),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    const change = await queueDeletion(planId, plan?.updatedAt);
    if (!change) return toast.error(t('plans.sync.deviceFull'));
    dropDraft();
    leave();
    const outcome = await syncChange(change);
    if (outcome === 'synced') toast.success(t('plans.editor.deleted'));
    if (outcome === 'waiting') toast.info(t('plans.editor.deletedOnDevice'));
  }

  return {
    editing,
    plan,
    savesAsNew: gone,
    restored: useStore(editing.store, ({ restored }) => restored),
    save: useAction(savePlan, { worksOffline: true }),
    remove: useAction(removePlan, { worksOffline: true }),
    async discard() {
      if (!(await askToDropDraft())) return;
      discardRefusedChanges(planId);
      if (gone) leave();
    },
  };
}
