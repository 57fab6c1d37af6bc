import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import { useTextWidth } from '@/hooks/layout/useWideLayout';
import { useSessionPress } from '@/hooks/navigation/useSessionPress';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useMe } from '@/store/signIn';
import { layout } from '@/theme';
import { capitalised } from '@/utils/dateWords';
import { hourBands } from '@/utils/hourBands';
import { type DayItem, isSession, type PlannedDay, slotOf } from '@/utils/planningWeek';
import { ClosedCard } from '../ClosedCard';
import { AddButton } from './AddButton';
import { Band, type CellFacts } from './Band';
import type { CardFacts } from './BoardCard';
import { columnsFor, styles } from './styles';

interface Props {
  gymId: string;
  days: PlannedDay[];
  today: string;
  /** Given for an admin. */
  onAdd?: (day?: string) => void;
}

/**
 * The week on a wide screen: a column a day, with the same time of day on the same row.
 * Weeks are much alike, so the next reuses its cards.
 */
export function WeekBoard({ gymId, days, today, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const me = useMe();
  const { gym, concept, personName } = useDirectory();
  const { timezone } = gym(gymId);
  const roomy = useTextWidth() >= layout.board.roomyColumnsFrom;
  const columns = columnsFor(roomy);
  const weekdays = days.map(({ day }) => words.longWeekday(day));
  const slots = new Map(
    days.flatMap(({ entries }, column) =>
      entries
        .filter(isSession)
        .map((each) => [each, `${column} ${slotOf(each, entries)}`] as const),
    ),
  );
  const press = useSessionPress((slot: string) => [...slots].find(([, its]) => its === slot)?.[0]);
  const addIn = useStableCallback((column: number) => onAdd?.(days[column]?.day));

  const you = t('common.you');
  const factsOf = (session: Session): CardFacts => ({
    slot: slots.get(session) ?? session.id,
    hours: words.timeSpan(session, timezone),
    concept: concept(session.conceptId),
    room: session.room,
    status: session.status,
    coachName: session.coachId === me.id ? you : session.coachId && personName(session.coachId),
    mine: session.coachId === me.id,
  });
  const cellsOf = (row: DayItem[][]): CellFacts[] =>
    weekdays.map((weekday, column) => ({
      weekday,
      items: row[column]?.map((entry) => (isSession(entry) ? factsOf(entry) : entry)) ?? [],
    }));

  return (
    <ScrollView stickyHeaderIndices={[0]} contentContainerStyle={styles.board}>
      <View aria-hidden>
        <View style={[columns, styles.indented, styles.dayNames]}>
          {days.map(({ day }, weekday) => (
            <Text
              key={weekday}
              variant="heading"
              tone={day === today ? 'blue' : 'default'}
              style={[styles.column, styles.inset]}
            >
              {`${capitalised(words.weekday(day))} ${Number(day.slice(8))}`}
            </Text>
          ))}
        </View>
      </View>
      {days.some(({ closed }) => closed) && (
        <View style={[styles.band, columns]}>
          {days.map(({ day, closed }) => (
            <View key={day} style={styles.column}>
              {closed && <ClosedCard closed={closed} compact />}
            </View>
          ))}
        </View>
      )}
      {hourBands(days, timezone).map(({ hour, rows }) => (
        <Band key={hour} hour={hour} rows={rows.map(cellsOf)} roomy={roomy} {...press} />
      ))}
      {onAdd && (
        <View style={[columns, styles.indented]}>
          {weekdays.map((weekday, column) => (
            <AddButton key={column} weekday={weekday} column={column} onAdd={addIn} />
          ))}
        </View>
      )}
    </ScrollView>
  );
}
