import type { Session } from '@inhopp/contract/sessions';
import type { ComponentProps, ReactElement } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';
import { type Blank, listContent, Stack } from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useToday } from '@/hooks/time/useNow';
import type { QueryResult } from '@/store/loader';
import { DayTitle } from './DayTitle';

interface Props<Item> {
  /** In order of start. */
  query: QueryResult<Item[]>;
  sessionOf: (item: Item) => Session;
  empty: ComponentProps<typeof Blank>;
  children: (item: Item) => ReactElement;
}

const screensDrawn = 7;

/** A list of any length, with a title over each day. */
export function DayList<Item>({ query, sessionOf, empty, children }: Props<Item>): ReactElement {
  const today = useToday();
  const pull = usePullToRefresh(query.refresh);

  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const { date } = sessionOf(item);
    const above = query.data?.[index - 1];
    return (
      <Stack>
        {(!above || sessionOf(above).date !== date) && <DayTitle day={date} today={today} />}
        {children(item)}
      </Stack>
    );
  }

  return (
    <FlatList
      data={query.data}
      keyExtractor={(item) => sessionOf(item).id}
      renderItem={renderItem}
      windowSize={screensDrawn}
      contentContainerStyle={listContent}
      {...pull}
      ListEmptyComponent={
        <Loaded query={query} empty={empty}>
          {() => null}
        </Loaded>
      }
    />
  );
}
