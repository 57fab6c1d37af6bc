import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/common';
import { currentLanguage } from '@/i18n';
import { chooseLanguage } from '@/store/signIn';

/** For the screens before sign-in, where there is no account to hold a language. */
export function LanguageSwitch(): ReactElement {
  const { t } = useTranslation();

  return (
    <Chip
      white
      icon="globe"
      label={t('signIn.otherLanguage')}
      onPress={() => chooseLanguage(currentLanguage() === 'sv' ? 'en' : 'sv')}
    />
  );
}
