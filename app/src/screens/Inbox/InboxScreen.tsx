import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common';
import { Loaded, OnlineButton, Page } from '@/components/features/frame';
import { useAction } from '@/hooks/forms/useAction';
import type { RouteProps } from '@/navigation/types';
import { inbox, markInboxRead, unreadNotices } from '@/store/inbox';
import { useResource } from '@/store/loader';
import { NoticeList } from './NoticeList';

export function InboxScreen({ navigation }: RouteProps<'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const query = useResource(inbox);
  const count = useResource(unreadNotices).data?.unread ?? 0;
  const markAll = useAction(markInboxRead);

  return (
    <Page
      scroll={!query.data}
      subtitle={count ? t('frame.unread', { count }) : undefined}
      actions={
        <IconButton
          icon="settings"
          label={t('titles.NotificationSettings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
      footer={
        count > 0 &&
        !!query.data && (
          <OnlineButton
            variant="secondary"
            label={t('inbox.markAllRead')}
            busy={markAll.busy}
            onPress={markAll.run}
          />
        )
      }
    >
      <Loaded query={query}>{(held) => <NoticeList {...held} onRefresh={query.refresh} />}</Loaded>
    </Page>
  );
}
