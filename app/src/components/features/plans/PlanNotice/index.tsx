import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '@/components/common';
import type { PlanEditor } from '@/hooks/usePlanEditor';

const kinds = {
  deletedElsewhere: 'warning',
  refused: 'error',
  draft: 'info',
  conflict: 'warning',
} as const;

function mostPressing(
  { plan, savesAsNew }: PlanEditor,
  restored: boolean,
): keyof typeof kinds | undefined {
  if (savesAsNew) return 'deletedElsewhere';
  if (plan?.sync === 'refused') return 'refused';
  if (restored) return 'draft';
  return plan?.fromConflict ? 'conflict' : undefined;
}

/** Says why the editor holds something other than a plan as it is saved. */
export function PlanNotice({ editor }: { editor: PlanEditor }): ReactElement | null {
  const { t } = useTranslation();
  const state = mostPressing(
    editor,
    useStore(editor.editing.store, ({ restored }) => restored),
  );
  if (!state) return null;

  return (
    <Notice
      kind={kinds[state]}
      title={t(`plans.state.${state}`)}
      text={t(`plans.editor.notice.${state}`)}
      action={
        state === 'conflict'
          ? undefined
          : { label: t('plans.editor.discard'), onPress: editor.discard }
      }
    />
  );
}
