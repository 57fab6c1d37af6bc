import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/common';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useTextWidth } from '@/hooks/layout/useWideLayout';
import { useDateWords } from '@/hooks/time/useDateWords';
import { layout } from '@/theme';
import { capitalised } from '@/utils/dateWords';
import { hourBands } from '@/utils/hourBands';
import { type DayItem, isSession, type PlannedDay, slotOf } from '@/utils/planningWeek';
import { ClosedCard } from '../ClosedCard';
import { EventRow } from '../EventRow';
import { BoardCard } from './BoardCard';
import { styles } from './styles';

interface Props {
  gymId: string;
  days: PlannedDay[];
  today: string;
  /** Given for an admin. */
  onAdd?: (day: string) => void;
}

/**
 * The week on a wide screen: a column a day, with the same time of day on the same row.
 * Weeks are much alike, so the next reuses its cards.
 */
export function WeekBoard({ gymId, days, today, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const { timezone } = useDirectory().gym(gymId);
  const roomy = useTextWidth() >= layout.board.roomyColumnsFrom;
  const columns = roomy ? styles.columns : styles.narrowColumns;

  const drawCell = (entries: DayItem[], weekday: string): ReactElement => (
    <View
      key={weekday}
      {...(entries.length > 0 && { role: 'group', 'aria-label': weekday })}
      style={styles.column}
    >
      {entries.map((entry) =>
        isSession(entry) ? (
          <BoardCard key={slotOf(entry, entries)} session={entry} roomy={roomy} />
        ) : (
          <EventRow key={entry.id} event={entry} compact />
        ),
      )}
    </View>
  );

  return (
    <ScrollView stickyHeaderIndices={[0]} contentContainerStyle={styles.board}>
      <View aria-hidden>
        <View style={[columns, styles.indented, styles.dayNames]}>
          {days.map(({ day }, weekday) => (
            <View key={weekday} style={styles.column}>
              <Text
                variant="heading"
                tone={day === today ? 'blue' : 'default'}
                style={styles.inset}
              >
                {`${capitalised(words.weekday(day))} ${Number(day.slice(8))}`}
              </Text>
            </View>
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
        <View key={hour} style={styles.band}>
          <Text
            aria-hidden
            variant="badge"
            tone="muted"
            maxFontSizeMultiplier={1}
            style={styles.hour}
          >
            {hour}
          </Text>
          {rows.map((row, index) => (
            <View key={index} style={columns}>
              {days.map(({ day }, weekday) => drawCell(row[weekday] ?? [], words.longWeekday(day)))}
            </View>
          ))}
        </View>
      ))}
      {onAdd && (
        <View style={[columns, styles.indented]}>
          {days.map(({ day }, weekday) => (
            <Tappable
              key={weekday}
              aria-label={t('planning.addOn', { day: words.longDay(day) })}
              onPress={() => onAdd(day)}
              style={styles.add}
            >
              <Icon name="add" tone="muted" />
            </Tappable>
          ))}
        </View>
      )}
    </ScrollView>
  );
}
