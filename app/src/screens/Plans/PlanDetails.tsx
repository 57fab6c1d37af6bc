import { limits } from '@inhopp/contract/limits';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Card, TextField, ToggleRow } from '@/components/common';
import { ConceptChips } from '@/components/features/directory/ConceptChips';
import { detailErrors } from '@/store/plans/draft';
import type { Editing } from '@/store/plans/editing';

interface Props {
  editing: Editing;
}

/** Memoised, so that typing a title does not redraw the chips. */
const PlanConcept = memo(function PlanConcept({
  editing,
  ...choice
}: Props & { value: string | null; error?: string }): ReactElement {
  return <ConceptChips {...choice} onChange={(conceptId) => editing.setDetails({ conceptId })} />;
});

/** The editor's fields above the blocks. */
export const PlanDetails = memo(function PlanDetails({ editing }: Props): ReactElement {
  const { t } = useTranslation();
  const { saveTried, ...details } = useStore(
    editing.store,
    useShallow(({ draft: { blocks, ...rest }, saveTried }) => ({ ...rest, saveTried })),
  );
  const errors = detailErrors(details, saveTried);

  return (
    <Card>
      <TextField
        label={t('plans.editor.title')}
        placeholder={t('plans.editor.titleExample')}
        limit={limits.planTitle}
        autoComplete="off"
        enterKeyHint="done"
        value={details.title}
        error={errors.title}
        onChangeText={(title) => editing.setDetails({ title })}
      />
      <PlanConcept editing={editing} value={details.conceptId} error={errors.conceptId} />
      <TextField
        label={t('plans.editor.format')}
        placeholder={t('plans.editor.formatExample')}
        limit={limits.planFormat}
        autoComplete="off"
        enterKeyHint="done"
        value={details.format}
        error={errors.format}
        onChangeText={(format) => editing.setDetails({ format })}
      />
      <ToggleRow
        title={t('plans.editor.share')}
        value={details.shared}
        onChange={(shared) => editing.setDetails({ shared })}
      />
    </Card>
  );
});
