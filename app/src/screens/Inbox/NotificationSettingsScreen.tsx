import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, ListCard, SectionTitle } from '@/components/common';
import { Loaded, Page } from '@/components/features/frame';
import { InstallRow } from '@/components/features/inbox/InstallRow';
import { topicLooks } from '@/components/features/inbox/looks';
import { useResource } from '@/store/loader';
import { pushPrefs } from '@/store/push/prefs';
import { myReach } from '@/store/push/reach';
import { PermissionNotice } from './PermissionNotice';
import { PushSwitch } from './PushSwitch';
import { ReachCard, UnreachableNotice } from './ReachCard';

const topics = ['chat', 'swaps', 'assigned'] as const;

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const prefsQuery = useResource(pushPrefs);
  const reachQuery = useResource(myReach);

  return (
    <Page offlineDetail={t('common.needsConnection')}>
      {reachQuery.data && prefsQuery.data && (
        <UnreachableNotice reach={reachQuery.data} prefs={prefsQuery.data} />
      )}
      <PermissionNotice />
      <Loaded query={prefsQuery}>
        {(prefs) => (
          <>
            <Loaded query={reachQuery}>
              {(reach) => <ReachCard reach={reach} prefs={prefs} />}
            </Loaded>
            <InstallRow />
            <SectionTitle title={t('inbox.settings.heading')} />
            <ListCard>
              {topics.map((topic) => (
                <PushSwitch
                  key={topic}
                  {...topicLooks[topic]}
                  choice={topic}
                  title={t(`inbox.topics.${topic}`)}
                  detail={t(`inbox.details.${topic}`)}
                  on={prefs[topic]}
                />
              ))}
            </ListCard>
            <Caption>{t('inbox.settings.footnote')}</Caption>
          </>
        )}
      </Loaded>
    </Page>
  );
}
