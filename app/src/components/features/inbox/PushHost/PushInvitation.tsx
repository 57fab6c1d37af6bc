import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/common';
import { useAction } from '@/hooks/forms/useAction';
import { tray } from '@/services/push/tray';
import { useFeedback } from '@/store/feedback';
import { useResource } from '@/store/loader';
import { allowPush, postponePush, usePushPermission } from '@/store/push/permission';
import { aboutServer } from '@/store/signInCodes';
import { HomeScreenSheet } from '../HomeScreenSheet';
import { InstallRow } from '../InstallRow';
import { UntilThen } from '../UntilThen';

/** Gives the reason first, because iOS asks only once. Notification settings can ask later. */
export function PushInvitation(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, reply, canPush } = usePushPermission();
  const fullScreen = useFeedback((state) => state.fullScreen);
  const allow = useAction(allowPush, { worksOffline: true });
  const isDue =
    !reply && (permission === 'needsHomeScreen' || (permission === 'unasked' && canPush));
  const about = useResource(aboutServer, isDue && !tray.phone ? undefined : null).data;

  if (!isDue || fullScreen || !(tray.phone || about?.webPushKey)) return null;
  if (permission === 'needsHomeScreen') return <HomeScreenSheet onClose={postponePush} />;
  return (
    <ConfirmSheet
      icon="bell"
      title={t('inbox.ask.title')}
      text={t('inbox.ask.text')}
      confirmLabel={t('inbox.ask.allow')}
      cancelLabel={t('inbox.ask.later')}
      busy={allow.busy}
      onConfirm={allow.run}
      onClose={postponePush}
    >
      <InstallRow />
      <UntilThen />
    </ConfirmSheet>
  );
}
