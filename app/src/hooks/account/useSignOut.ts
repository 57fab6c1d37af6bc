import { useTranslation } from 'react-i18next';
import { confirm } from '@/store/feedback';
import { useUnsyncedPlanCount } from '@/store/plans';
import { signOut } from '@/store/signIn';

/** Signs out after a question, which warns of plan edits that would be lost. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const unsynced = useUnsyncedPlanCount();

  return async () => {
    const question =
      unsynced > 0
        ? {
            text: t('account.signOut.unsynced', { count: unsynced }),
            confirmLabel: t('account.signOut.anyway'),
            danger: true,
          }
        : { text: t('account.signOut.text'), confirmLabel: t('account.signOut.action') };
    if (await confirm({ title: t('account.signOut.question'), ...question })) await signOut();
  };
}
