import { type ReactElement, useState } from 'react';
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
  isSession,
  type PlannedDay,
} from '@/utils/planningWeek';
import { ClosedCard } from './ClosedCard';
import { EventRow } from './EventRow';

interface Props {
  gymId: string;
  days: PlannedDay[];
  /** The list starts here. Earlier days are one tap away. */
  opening: string;
  today: string;
  /** A filtered list shows all that its filter counts, and no empty days. */
  filtered: boolean;
  hasFab: boolean;
  onRefresh: () => Promise<void>;
}

/** Without an entry, the title of its day. */
interface WeekRow {
  day: string;
  empty?: boolean;
  closed?: PlannedDay['closed'];
  entry?: DayItem;
}

const rowsOnScreen = 14;
const rowsPerBatch = 4;
const screensDrawn = 5;

/** The week on a phone. */
export function WeekList({
  gymId,
  days,
  opening,
  today,
  filtered,
  hasFab,
  onRefresh,
}: Props): ReactElement {
  const { t } = useTranslation();
  const pull = usePullToRefresh(onRefresh);
  const [unfolded, setUnfolded] = useState(false);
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
      { day, closed, empty: entries.length === 0 && !closed },
      ...entries.map((entry) => ({ day, entry })),
    ]);

  function renderItem({
    item: { day, empty, closed, entry },
  }: ListRenderItemInfo<WeekRow>): ReactElement {
    if (entry)
      return isSession(entry) ? <SessionRow session={entry} /> : <EventRow event={entry} />;
    return (
      <Stack gap={closed ? 'list' : 'none'}>
        <DayTitle day={day} today={today} />
        {closed && <ClosedCard closed={closed} />}
        {empty && <Caption>{t('planning.freeDay')}</Caption>}
      </Stack>
    );
  }

  return (
    <FlatList
      data={rows}
      // An event can lie on several days.
      keyExtractor={({ day, entry }) => `${day} ${entry?.id}`}
      renderItem={renderItem}
      initialNumToRender={rowsOnScreen}
      maxToRenderPerBatch={rowsPerBatch}
      updateCellsBatchingPeriod={0}
      windowSize={screensDrawn}
      contentContainerStyle={hasFab ? listContentWithFab : listContent}
      {...pull}
      ListHeaderComponentStyle={styles.unfold}
      ListHeaderComponent={
        folded ? (
          <TextLink
            icon="chevron-up"
            label={t('planning.earlierDays')}
            onPress={() => setUnfolded(true)}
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
