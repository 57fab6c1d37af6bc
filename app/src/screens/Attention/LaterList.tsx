import { limits } from '@inhopp/contract/limits';
import type { LaterGaps } from '@inhopp/contract/swaps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { listContent, SectionTitle, Stack } from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { NextPage } from '@/components/features/frame/NextPage';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useAction } from '@/hooks/forms/useAction';
import { useDateWords } from '@/hooks/time/useDateWords';
import { laterGaps } from '@/store/attention';
import { useResource } from '@/store/loader';
import { LaterCard } from './LaterCard';

const screensDrawn = 7;

/** The gaps beyond the next two weeks, each series under the month of its first. */
export function LaterList({ onAssign }: { onAssign: (gaps: LaterGaps) => void }): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const query = useResource(laterGaps);
  const pull = usePullToRefresh(query.refresh);
  const loadMore = useAction(() => laterGaps.loadMore(), { inline: true });
  const { items, more } = query.data ?? {};

  function renderItem({ item, index }: ListRenderItemInfo<LaterGaps>): ReactElement {
    const { date } = item.session;
    const opensMonth = !items?.[index - 1]?.session.date.startsWith(date.slice(0, 7));
    return (
      <Stack>
        {opensMonth && (
          <SectionTitle tone="blue" title={words.month(date)} detail={date.slice(0, 4)} />
        )}
        <LaterCard gaps={item} onAssign={() => onAssign(item)} />
      </Stack>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      windowSize={screensDrawn}
      contentContainerStyle={listContent}
      {...pull}
      onEndReached={more ? () => loadMore.run() : undefined}
      ListFooterComponent={more ? <NextPage loadMore={loadMore} /> : null}
      ListEmptyComponent={
        <Loaded
          query={{ ...query, data: items }}
          empty={{
            icon: 'check-circle',
            hue: 'green',
            title: t('attention.noneLater'),
            text: t('attention.noneLaterHint', { days: limits.upcomingDays }),
          }}
        >
          {() => null}
        </Loaded>
      }
    />
  );
}
