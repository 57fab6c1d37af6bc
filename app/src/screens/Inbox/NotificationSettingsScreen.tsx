import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, ListCard, SectionTitle } from '@/components/common';
import { Loaded, Page } from '@/components/features/frame';
import { useResource } from '@/store/loader';
import { pushPrefs } from '@/store/push/prefs';
import { PermissionNotice } from './PermissionNotice';
import { PushSwitch } from './PushSwitch';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useResource(pushPrefs);

  return (
    <Page offlineDetail={t('common.needsConnection')}>
      <PermissionNotice />
      <Loaded query={query}>
        {({ chat, swaps, assigned }) => (
          <>
            <SectionTitle title={t('inbox.settings.heading')} />
            <ListCard>
              <PushSwitch topic="chat" on={chat} />
              <PushSwitch topic="swaps" on={swaps} />
              <PushSwitch topic="assigned" on={assigned} />
            </ListCard>
            <Caption>{t('inbox.settings.footnote')}</Caption>
          </>
        )}
      </Loaded>
    </Page>
  );
}
