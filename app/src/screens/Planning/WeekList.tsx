import { weekdayOf } from '@inhopp/contract/days';
import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type ListRenderItemInfo } from 'react-native';
import { Caption, listContent, listContentWithFab, Stack, TextLink } from '@/components/common';
import { DayTitle } from '@/components/features/schedule/DayTitle';
import { SessionRow } from '@/components/features/schedule/SessionRow';
import { usePullToRefresh } from '@/hooks/common/usePullToRefresh';
import { useOvernightSessions } from '@/hooks/schedule/useOvernightSessions';
import { spacing } from '@/theme';
import {
  type DayItem,
  foldsBefore,
  isBlank,
  isFiltered,
  isSession,
  type PlannedDay,
  slotOf,
  type WeekView,
} from '@/utils/planningWeek';
import { ClosedCard } from './ClosedCard';
import { EventRow } from './EventRow';

interface Props {
  /** The list starts at its day. Earlier days are one tap away. */
  view: WeekView;
  days: PlannedDay[];
  today: string;
  hasFab: boolean;
  onRefresh: () => Promise<void>;
}

/** Without an entry, the title of its day. */
interface WeekRow {
  key: string;
  day: string;
  empty?: boolean;
  closed?: PlannedDay['closed'];
  entry?: DayItem;
}

const rowsOnScreen = 10;
const screensDrawn = 3;

/** The week on a phone. Weeks are much alike, so the next reuses its rows. */
export function WeekList({ view, days, today, hasFab, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const pull = usePullToRefresh(onRefresh);
  const { gymId, day: opening } = view;
  // A filtered list shows all that its filter counts, and no empty days.
  const filtered = isFiltered(view);

  // Another view starts folded, and from its top.
  const viewKey = JSON.stringify(view);
  const list = useRef<FlatList<WeekRow>>(null);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [viewKey]);
  const [unfolded, setUnfolded] = useState<string>();
  if (unfolded && unfolded !== viewKey) setUnfolded(undefined);

  const folded = !filtered && !unfolded && foldsBefore(days, opening);
  const overnight = useOvernightSessions(today, gymId);
  // A class that is still going on stands under Today whenever its own day is out of view.
  const carriedOver = !filtered && (folded || days[0]?.day === today) ? overnight : [];
  const rows = days
    .map((planned) =>
      planned.day === today
        ? { ...planned, entries: [...carriedOver, ...planned.entries] }
        : planned,
    )
    .filter((planned) =>
      isBlank(planned) ? !filtered && planned.day >= opening : !folded || planned.day >= opening,
    )
    .flatMap(({ day, entries, closed }): WeekRow[] => [
      { key: `${weekdayOf(day)}`, day, closed, empty: entries.length === 0 && !closed },
      ...entries.map((entry) => ({
        key: `${weekdayOf(day)} ${slotOf(entry, entries)}`,
        day,
        entry,
      })),
    ]);

  function renderItem({
    item: { day, empty, closed, entry },
  }: ListRenderItemInfo<WeekRow>): ReactElement {
    if (entry)
      return isSession(entry) ? <SessionRow session={entry} /> : <EventRow event={entry} />;
    return (
      <Stack gap={closed ? 'list' : 'none'}>
        <DayTitle day={day} today={today} />
        {closed && <ClosedCard key={day} closed={closed} />}
        {empty && <Caption>{t('planning.freeDay')}</Caption>}
      </Stack>
    );
  }

  return (
    <FlatList
      ref={list}
      data={rows}
      renderItem={renderItem}
      initialNumToRender={rowsOnScreen}
      windowSize={screensDrawn}
      contentContainerStyle={hasFab ? listContentWithFab : listContent}
      {...pull}
      ListHeaderComponentStyle={styles.unfold}
      ListHeaderComponent={
        folded ? (
          <TextLink
            icon="chevron-up"
            label={t('planning.earlierDays')}
            onPress={() => setUnfolded(viewKey)}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  // The link's touch target reaches into the space around it.
  unfold: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginTop: -spacing.list,
    marginBottom: -spacing.list,
  },
});
