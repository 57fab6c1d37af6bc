import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, Segments } from '@/components/common';
import { useOnline } from '@/hooks/common/useOnline';
import { useAction } from '@/hooks/forms/useAction';
import { currentLanguage } from '@/i18n';
import { changeLanguage } from '@/store/account';

// Each in its own language, for someone who cannot read the other.
const options = [
  { value: 'sv', label: 'Svenska' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const change = useAction(changeLanguage, { inline: true });
  const label = t('account.language');

  return (
    <Field
      label={label}
      error={change.error}
      hint={online ? undefined : t('common.needsConnection')}
    >
      <Segments
        label={label}
        options={options}
        value={currentLanguage()}
        disabled={!online}
        onChange={change.run}
      />
    </Field>
  );
}
