import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/common';
import { useAction } from '@/hooks/forms/useAction';
import { allowPush, postponePush, usePushPermission } from '@/store/push/permission';

/** Gives the reason first, because iOS asks only once. Notification settings can ask later. */
export function PushInvitation(): ReactElement {
  const { t } = useTranslation();
  const { permission, reply } = usePushPermission();
  const allow = useAction(allowPush, { worksOffline: true });

  return (
    <ConfirmSheet
      visible={permission === 'unasked' && !reply}
      icon="bell"
      title={t('inbox.ask.title')}
      text={t('inbox.ask.text')}
      confirmLabel={t('inbox.ask.allow')}
      cancelLabel={t('inbox.ask.later')}
      busy={allow.busy}
      onConfirm={allow.run}
      onClose={postponePush}
    />
  );
}
