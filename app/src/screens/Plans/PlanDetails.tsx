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

  const textField = (name: 'title' | 'format', limit: number): ReactElement => (
    <TextField
      label={t(`plans.editor.${name}`)}
      placeholder={t(`plans.editor.${name}Example`)}
      limit={limit}
      autoComplete="off"
      enterKeyHint="done"
      value={details[name]}
      error={errors[name]}
      onChangeText={(text) => editing.setDetails({ [name]: text })}
    />
  );

  return (
    <Card>
      {textField('title', limits.planTitle)}
      <PlanConcept editing={editing} value={details.conceptId} error={errors.conceptId} />
      {textField('format', limits.planFormat)}
      <ToggleRow
        title={t('plans.editor.share')}
        value={details.shared}
        onChange={(shared) => editing.setDetails({ shared })}
      />
    </Card>
  );
});
