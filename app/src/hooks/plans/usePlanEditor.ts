import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { type Action, useAction } from '@/hooks/forms/useAction';
import { confirmDiscard, useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { useDirectory } from '@/hooks/common/useDirectory';
import type { RouteProps } from '@/navigation/types';
import { newId } from '@/services/ids';
import { confirm, toast } from '@/store/feedback';
import {
  type Attachment,
  discardRefusedChanges,
  type OwnPlan,
  queueDeletion,
  queueEdit,
  substitutesWith,
  syncChange,
} from '@/store/plans';
import { blankDraft, draftOf, fieldsOf, firstInvalidBlock } from '@/store/plans/draft';
import { Editing, hasUnsaved } from '@/store/plans/editing';
import { findDraft, unnamedDraftId } from '@/store/plans/keptDrafts';

interface Options {
  /** Nothing for a new plan. */
  id?: string;
  /** The draft of a new plan to go on with. */
  draftId?: string;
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

export function usePlanEditor({
  id,
  draftId,
  plans,
  conceptId,
  attachTo,
  onInvalid,
}: Options): PlanEditor {
  const { t } = useTranslation();
  const { personName } = useDirectory();
  const navigation = useNavigation<RouteProps<'PlanEditor'>['navigation']>();
  const [keptId] = useState(() => id ?? (draftId && findDraft(draftId) ? draftId : newId()));
  const [planId, setPlanId] = useState(() => (keptId === unnamedDraftId ? newId() : keptId));
  const plan = plans?.find((own) => own.id === planId);
  const [editing] = useState(
    () => new Editing(keptId, plan ? draftOf(plan) : blankDraft(conceptId), plan?.updatedAt),
  );
  const dropDraft = (): void => editing.discard(plan?.updatedAt);
  const unsaved = useStore(editing.store, hasUnsaved);
  const leave = useLeaveGuard(unsaved, askToDropDraft);
  const gone = plan ? plan.sync === 'deletedElsewhere' : planId === id && plans !== undefined;

  useEffect(() => editing.keepOnDevice(), [editing]);
  useEffect(() => {
    if (plan) editing.follow(draftOf(plan), plan.updatedAt);
  }, [editing, plan]);
  // The address names a new plan's draft, so that a reload comes back to it.
  useEffect(() => {
    if (!id && unsaved) navigation.setParams({ draftId: keptId });
  }, [navigation, id, unsaved, keptId]);

  async function askToDropDraft(): Promise<boolean> {
    const agreed = await confirmDiscard();
    if (agreed) dropDraft();
    return agreed;
  }

  async function savePlan(): Promise<void> {
    const { draft, saved, baseUpdatedAt } = editing.state;
    const fields = fieldsOf(draft);
    if (!fields) {
      editing.markSaveTried();
      return onInvalid(firstInvalidBlock(draft));
    }
    // Another browser tab may have queued the plan's deletion.
    const asNew = gone || plan?.sync === 'deleting';
    const settled = plan && !asNew && !plan.fromConflict && plan.sync !== 'refused';
    if (settled && !hasUnsaved(editing.state)) return leave();

    const targetId = asNew ? newId() : planId;
    const edit = {
      ...fields,
      updatedAt: new Date().toISOString(),
      ...(!asNew && baseUpdatedAt && { baseUpdatedAt, baseConceptId: saved.conceptId }),
    };
    const change = await queueEdit(targetId, edit, attachTo);
    if (!change) return toast.error(t('planSync.deviceFull'));
    if (gone) discardRefusedChanges(planId);
    setPlanId(targetId);
    editing.markSaved(draft, edit.updatedAt);

    const outcome = await syncChange(change);
    if (outcome === 'synced')
      toast.success(t(attachTo ? 'planSync.attached' : 'plans.editor.saved'));
    if (outcome === 'waiting') toast.info(t('plans.editor.savedOnDevice'));
    if (outcome !== 'refused') leave();
  }

  async function removePlan(): Promise<void> {
    const losses = (await substitutesWith(planId)).map(({ coachId, sessions }) =>
      t('plans.editor.substituteLoses', { name: personName(coachId), count: sessions }),
    );
    const question = {
      title: t('plans.editor.deleteQuestion'),
      text: [...losses, t('plans.editor.deleteText')].join('\n\n'),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    const change = await queueDeletion(planId, plan?.updatedAt);
    if (!change) return toast.error(t('planSync.deviceFull'));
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
      const title = t('plans.editor.discardQuestion');
      if (!(await confirmDiscard({ title, confirmLabel: t('plans.editor.discardConfirm') })))
        return;
      dropDraft();
      discardRefusedChanges(planId);
      if (gone) leave();
    },
  };
}
