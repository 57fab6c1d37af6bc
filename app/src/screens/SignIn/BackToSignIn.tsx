import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack, TextLink } from '@/components/common';
import { useGoBack } from '@/hooks/navigation/useGoBack';

export function BackToSignIn(): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <Stack align="center">
      <TextLink icon="chevron-left" label={t('signIn.back')} onPress={goBack} />
    </Stack>
  );
}
