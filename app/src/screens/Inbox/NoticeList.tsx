import type { InboxNotice } from '@inhopp/contract/notifications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { Blank, Button, listContent, SectionTitle, Stack } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useOnline } from '@/hooks/common/useOnline';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useAction } from '@/hooks/forms/useAction';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useToday } from '@/hooks/time/useNow';
import { inbox } from '@/store/inbox';
import type { Pages } from '@/store/loader';
import { dayIn } from '@/utils/days';
import { NoticeCard } from './NoticeCard';

interface Props extends Pages<InboxNotice> {
  onRefresh: () => Promise<void>;
}

export function NoticeList({ items: notices, more: hasOlder, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const { homeZone } = useDirectory();
  const words = useDateWords();
  const today = useToday();
  const online = useOnline();
  const pull = usePullToRefresh(onRefresh);
  const older = useAction(() => inbox.loadMore());

  function renderItem({ item, index }: ListRenderItemInfo<InboxNotice>): ReactElement {
    const day = dayIn(item.createdAt, homeZone);
    const above = notices[index - 1];
    const startsDay = !above || dayIn(above.createdAt, homeZone) !== day;
    return (
      <Stack>
        {startsDay && (
          <SectionTitle title={words.day(day, today)} tone={day === today ? 'blue' : undefined} />
        )}
        <NoticeCard notice={item} />
      </Stack>
    );
  }

  return (
    <FlatList
      data={notices}
      renderItem={renderItem}
      contentContainerStyle={listContent}
      {...pull}
      // After a failure only the button tries again, so that scrolling cannot loop.
      onEndReached={() => hasOlder && online && !older.failure && older.run()}
      ListEmptyComponent={
        <Blank icon="bell" title={t('inbox.empty.title')} text={t('inbox.empty.text')} />
      }
      ListFooterComponent={
        hasOlder ? (
          <Button
            variant="secondary"
            label={t('inbox.showOlder')}
            busy={older.busy}
            onPress={older.run}
          />
        ) : null
      }
    />
  );
}
