import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { HomeScreenSheet } from '@/components/features/inbox/HomeScreenSheet';
import { tray } from '@/services/push/tray';
import { allowPush, usePushPermission } from '@/store/push/permission';

/** Says what to do where the phone or browser does not yet let notifications through. */
export function PermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { permission } = usePushPermission();
  const [showsSteps, setShowsSteps] = useState(false);
  const { phone } = tray;

  if (permission === 'needsHomeScreen') {
    const action = { label: t('reach.homeScreen.how'), onPress: () => setShowsSteps(true) };
    return (
      <>
        <Notice
          icon="bell"
          title={t('inbox.ask.title')}
          text={t('reach.homeScreen.why')}
          action={action}
        />
        {showsSteps && <HomeScreenSheet onClose={() => setShowsSteps(false)} />}
      </>
    );
  }
  if (permission === 'unasked') {
    const action = { label: t('inbox.ask.allow'), onPress: allowPush };
    return (
      <Notice icon="bell" title={t('inbox.ask.title')} text={t('inbox.ask.text')} action={action} />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Notice
      kind="warning"
      icon="bell-off"
      title={t('inbox.denied.title')}
      text={t(phone ? 'inbox.denied.phone' : 'inbox.denied.browser')}
      action={phone && { label: t('inbox.denied.openSettings'), onPress: phone.openSettings }}
    />
  );
}
