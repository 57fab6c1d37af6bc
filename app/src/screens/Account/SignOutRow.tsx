import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common';
import { useSignOut } from '@/hooks/account/useSignOut';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      icon="sign-out"
      hue="grey"
      title={t('account.signOut.action')}
      chevron={false}
      onPress={useSignOut()}
    />
  );
}
