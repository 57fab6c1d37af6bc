import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text, Title } from '@/components/common';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useGoBack } from '@/hooks/navigation/useGoBack';
import { useMe } from '@/store/signIn';

export function SignOutFirst(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'setup.signedIn' });

  return (
    <>
      <Title>{t('title')}</Title>
      <Text>{t('text', { name: useMe().name })}</Text>
      <Button label={t('signOut')} onPress={useSignOut()} />
      <Button variant="secondary" label={t('stay')} onPress={useGoBack()} />
    </>
  );
}
