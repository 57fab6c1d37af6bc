import type { Opening } from '@inhopp/contract/swaps';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ViewToken } from 'react-native';
import { listContent, Notice } from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { Fold } from '@/components/features/schedule/Fold';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useOpeningCards } from '@/hooks/schedule/useOpeningCards';
import { type ListedOpening, useSteadyOpenings } from '@/hooks/schedule/useSteadyOpenings';
import type { QueryResult } from '@/store/loader';
import { reportSeen } from '@/store/seenRequests';
import type { OpeningCard } from '@/utils/openingCards';
import { SeriesCard } from './SeriesCard';
import { SingleCard } from './SingleCard';

const folds = ['usuallyBusy', 'declined'] as const;
type FoldName = (typeof folds)[number];
type Item = OpeningCard<ListedOpening> | FoldName;

const screensDrawn = 7;
const viewability = { itemVisiblePercentThreshold: 50 };

function reportViewable({ viewableItems }: { viewableItems: ViewToken<Item>[] }): void {
  const shown = viewableItems.flatMap(({ item }) => (typeof item === 'string' ? [] : item));
  reportSeen(shown.filter(({ closed }) => !closed).map(({ session }) => session));
}

/** What is put to me comes first. What I am usually busy for or have declined is folded away. */
export function OpeningList({ query }: { query: QueryResult<Opening[]> }): ReactElement {
  const { t } = useTranslation();
  const pull = usePullToRefresh(query.refresh);
  const rows = useSteadyOpenings(query.data);
  const [unfolded, setUnfolded] = useState<Partial<Record<FoldName, boolean>>>({});
  const { main, ...sections } = useOpeningCards(rows);

  const folded = folds.flatMap((name): Item[] => {
    const cards = sections[name];
    return cards.length > 0 ? [name, ...(unfolded[name] ? cards : [])] : [];
  });

  function renderItem({ item }: { item: Item }): ReactElement {
    if (typeof item !== 'string')
      return item.length > 1 ? <SeriesCard weeks={item} /> : <SingleCard opening={item[0]} />;
    return (
      <Fold
        label={t(`openings.folded.${item}`, { count: sections[item].length })}
        open={!!unfolded[item]}
        onChange={(open) => setUnfolded({ ...unfolded, [item]: open })}
      />
    );
  }

  return (
    <FlatList<Item>
      data={[...main, ...folded]}
      keyExtractor={(item) => (typeof item === 'string' ? item : item[0].session.id)}
      renderItem={renderItem}
      windowSize={screensDrawn}
      viewabilityConfig={viewability}
      onViewableItemsChanged={reportViewable}
      contentContainerStyle={listContent}
      {...pull}
      ListHeaderComponent={
        main.length === 0 && folded.length > 0 ? (
          <Notice kind="neutral" icon="take" text={t('openings.onlyFolded')} />
        ) : null
      }
      ListEmptyComponent={
        <Loaded
          query={query}
          empty={{
            icon: 'take',
            hue: 'green',
            title: t('openings.none'),
            text: t('openings.noneHint'),
          }}
        >
          {() => null}
        </Loaded>
      }
    />
  );
}
