import { limits } from '@inhopp/contract/limits';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Card, TextField, ToggleRow } from '@/components/common';
import { counterOf } from '@/components/common/Field';
import { ConceptChips } from '@/components/features/directory/ConceptChips';
import { useQuickText } from '@/hooks/forms/useQuickText';
import { detailErrors, type DraftDetails } from '@/store/plans/draft';
import type { Editing } from '@/store/plans/editing';

interface Props {
  editing: Editing;
}

/** Each field follows its own part of the draft, so that a letter redraws only that. */
function useDetail<Name extends keyof DraftDetails>(
  { store }: Editing,
  name: Name,
): { value: DraftDetails[Name]; error?: string } {
  const value = useStore(store, ({ draft }) => draft[name]);
  const saveTried = useStore(store, (state) => state.saveTried);
  return { value, error: detailErrors(store.getState().draft, saveTried)[name] };
}

const textLimits = { title: limits.planTitle, format: limits.planFormat };

function PlanText({ editing, name }: Props & { name: keyof typeof textLimits }): ReactElement {
  const { t } = useTranslation();
  const { value, error } = useDetail(editing, name);
  const text = useQuickText(value, (typed) => editing.setDetails({ [name]: typed }));

  return (
    <TextField
      {...text}
      error={error}
      label={t(`plans.editor.${name}`)}
      placeholder={t(`plans.editor.${name}Example`)}
      counter={counterOf(value, textLimits[name])}
      autoComplete="off"
      enterKeyHint="done"
    />
  );
}

function PlanConcept({ editing }: Props): ReactElement {
  const choice = useDetail(editing, 'conceptId');
  return <ConceptChips {...choice} onChange={(conceptId) => editing.setDetails({ conceptId })} />;
}

/** The editor's fields above the blocks. */
export const PlanDetails = memo(function PlanDetails({ editing }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Card>
      <PlanText editing={editing} name="title" />
      <PlanConcept editing={editing} />
      <PlanText editing={editing} name="format" />
      <ToggleRow
        title={t('plans.editor.share')}
        value={useDetail(editing, 'shared').value}
        onChange={(shared) => editing.setDetails({ shared })}
      />
    </Card>
  );
});
