import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon, Row, Stack, Tappable, Text } from '@/components/common';
import { useTextWidth } from '@/hooks/layout/useWideLayout';
import { useDateWords } from '@/hooks/time/useDateWords';
import { layout } from '@/theme';
import { capitalised } from '@/utils/dateWords';
import { isSession, type PlannedDay, slotOf } from '@/utils/planningWeek';
import { ClosedCard } from '../ClosedCard';
import { EventRow } from '../EventRow';
import { BoardCard } from './BoardCard';
import { styles } from './styles';

interface Props {
  days: PlannedDay[];
  today: string;
  /** Given for an admin. */
  onAdd?: (day: string) => void;
}

/** The week on a wide screen: a column a day. Weeks are much alike, so the next reuses its cards. */
export function WeekBoard({ days, today, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const roomy = useTextWidth() >= layout.board.roomyColumnsFrom;
  const gap = roomy ? 'sm' : 'xs';

  return (
    <ScrollView stickyHeaderIndices={[0]} contentContainerStyle={styles.board}>
      <View aria-hidden>
        <Row gap={gap} style={styles.dayNames}>
          {days.map(({ day }) => (
            <Text
              key={day}
              variant="heading"
              tone={day === today ? 'blue' : 'default'}
              style={[styles.column, styles.dayName]}
            >
              {capitalised(words.weekday(day))} {Number(day.slice(8))}
            </Text>
          ))}
        </Row>
      </View>
      <Row gap={gap} align="start">
        {days.map(({ day, entries, closed }, weekday) => (
          <Stack
            key={weekday}
            role="group"
            aria-label={words.longDay(day)}
            gap={gap}
            style={styles.column}
          >
            {closed && <ClosedCard key={day} closed={closed} compact />}
            {entries.map((entry) =>
              isSession(entry) ? (
                <BoardCard key={slotOf(entry, entries)} session={entry} roomy={roomy} />
              ) : (
                <EventRow key={entry.id} event={entry} compact />
              ),
            )}
            {onAdd && (
              <Tappable
                aria-label={t('planning.addOn', { day: words.longDay(day) })}
                onPress={() => onAdd(day)}
                style={styles.add}
              >
                <Icon name="add" tone="muted" />
              </Tappable>
            )}
          </Stack>
        ))}
      </Row>
    </ScrollView>
  );
}
