import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common';
import { confirm } from '@/store/feedback';
import { useUnsyncedPlanCount } from '@/store/plans';
import { signOut } from '@/store/signIn';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const unsynced = useUnsyncedPlanCount();

  async function askAndSignOut(): Promise<void> {
    const question =
      unsynced > 0
        ? {
            text: t('account.signOut.unsynced', { count: unsynced }),
            confirmLabel: t('account.signOut.anyway'),
            danger: true,
          }
        : { text: t('account.signOut.text'), confirmLabel: t('account.signOut.action') };
    if (await confirm({ title: t('account.signOut.question'), ...question })) await signOut();
  }

  return (
    <ListRow
      icon="sign-out"
      hue="grey"
      title={t('account.signOut.action')}
      chevron={false}
      onPress={askAndSignOut}
    />
  );
}
