import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';

type Props = { showLabel?: boolean; wrap?: boolean; hint?: string; error?: string | null } & (
  | {
      multiple?: false;
      withAll?: false;
      value: string | null | undefined;
      onChange: (id: string) => void;
    }
  /** As a filter, where null stands for "All". */
  | { multiple?: false; withAll: true; value: string | null; onChange: (id: string | null) => void }
  | { multiple: true; withAll?: false; value: readonly string[]; onChange: (ids: string[]) => void }
);

export function ConceptChips(props: Props): ReactElement {
  const { t } = useTranslation();
  const { concepts, retiredConcepts, ready } = useDirectory();
  // A retired concept is shown only where it is chosen already.
  const retired = retiredConcepts.filter(({ id }) => [props.value].flat().includes(id));
  const options = [...concepts, ...retired].map(({ id, name, icon }) => ({
    value: id,
    label: name,
    icon,
  }));
  const label = t(props.multiple ? 'gyms.concepts' : 'gyms.concept');

  if (props.withAll) {
    const all = { value: null, label: t('common.all') };
    return <ChipRow {...props} label={label} options={[all, ...options]} />;
  }
  const hint = ready && options.length === 0 ? t('gyms.noConceptsToChoose') : props.hint;
  return <ChipRow {...props} label={label} options={options} hint={hint} />;
}
