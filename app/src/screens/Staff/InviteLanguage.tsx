import { languages, type Language } from '@inhopp/contract/choices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, Segments } from '@/components/common';

interface Props {
  value: Language;
  onChange: (language: Language) => void;
}

export function InviteLanguage(choice: Props): ReactElement {
  const { t } = useTranslation();
  const options = languages.map((value) => ({ value, label: t(`coaches.languages.${value}`) }));

  return (
    <Field label={t('coaches.language')}>
      <Segments {...choice} label={t('coaches.language')} options={options} />
    </Field>
  );
}
