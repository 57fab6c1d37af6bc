import { createContext, type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import type { PlanEditor } from '@/hooks/plans/usePlanEditor';

const kinds = {
  deletedElsewhere: 'warning',
  refused: 'error',
  draft: 'info',
  conflict: 'warning',
} as const;

/** A context, so that the notice updates without redrawing the list of blocks. */
export const OpenEditor = createContext<PlanEditor | undefined>(undefined);

function noticeKindOf({ plan, savesAsNew, restored }: PlanEditor): keyof typeof kinds | undefined {
  if (savesAsNew) return 'deletedElsewhere';
  if (plan?.sync === 'refused') return 'refused';
  if (restored) return 'draft';
  return plan?.fromConflict ? 'conflict' : undefined;
}

/** Says why the editor holds something other than a plan as it is saved. */
export function PlanNotice(): ReactElement | null {
  const { t } = useTranslation();
  const editor = use(OpenEditor);
  const state = editor && noticeKindOf(editor);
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
