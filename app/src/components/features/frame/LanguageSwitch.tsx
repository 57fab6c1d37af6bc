import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common';
import { currentLanguage, showLanguage } from '@/i18n';

/** For the screens before sign-in, where there is no account to hold a language. */
export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();

  return (
    <Chip
      white
      icon="globe"
      label={t('signIn.otherLanguage')}
      onPress={() => showLanguage(currentLanguage() === 'sv' ? 'en' : 'sv')}
    />
  );
}
