import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Caption,
  Card,
  IconButton,
  MonthDays,
  Row,
  Segments,
  Stack,
  Text,
  WeekdayNames,
} from '@/components/common';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import { useDateWords } from '@/hooks/time/useDateWords';
import { chooseCalendarView, useCalendarView } from '@/store/myCalendar';
import { turnPage } from '@/utils/calendarPages';
import { daysOf, firstOfMonth, weekOf } from '@/utils/days';
import { RoundDay } from './RoundDay';
import { styles } from './styles';
import { useSideSwipe } from './useSideSwipe';

const views = ['week', 'month'] as const;

interface Props {
  day: string;
  today: string;
  /** Each gets a dot in its concept's colour. */
  sessions: Session[];
  onPick: (day: string) => void;
}

export function MyCalendar({ day, today, sessions, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const { view } = useCalendarView();
  const narrow = useNarrowLayout();
  const week = weekOf(day);
  const turn = (step: 1 | -1): void => onPick(turnPage(day, view, step, today));
  const swipe = useSideSwipe(turn);

  const drawDay = (date: string): ReactElement => (
    <RoundDay
      day={date}
      selected={date === day}
      isToday={date === today}
      sessions={sessions.filter((session) => session.date === date)}
      onPress={() => onPick(date)}
    />
  );

  return (
    <Card padding={narrow ? 'xs' : 'sm'} gap="none">
      <Row gap="none" wrap style={styles.header}>
        <Row gap="none" style={styles.stepper}>
          <IconButton
            plain
            hue="grey"
            icon="chevron-left"
            label={t(`mySessions.${view}.previous`)}
            onPress={() => turn(-1)}
          />
          <Stack gap="none" align="center" style={styles.pageName}>
            <Text variant="heading" heading={2} aria-live="polite">
              {view === 'week' ? words.week(day) : words.month(day)}
            </Text>
            <Caption>{view === 'week' ? words.month(day) : day.slice(0, 4)}</Caption>
          </Stack>
          <IconButton
            plain
            hue="grey"
            icon="chevron-right"
            label={t(`mySessions.${view}.next`)}
            onPress={() => turn(1)}
          />
        </Row>
        <Segments
          label={t('mySessions.view')}
          options={views.map((value) => ({ value, label: t(`mySessions.${value}.name`) }))}
          value={view}
          onChange={chooseCalendarView}
          style={styles.views}
        />
      </Row>
      <WeekdayNames />
      <View role="radiogroup" aria-label={t('common.pickDay')} {...swipe}>
        {view === 'week' ? (
          <Row gap="none">
            {daysOf(week).map((date) => (
              <View key={date} style={styles.column}>
                {drawDay(date)}
              </View>
            ))}
          </Row>
        ) : (
          <MonthDays month={firstOfMonth(day)} drawDay={drawDay} />
        )}
      </View>
    </Card>
  );
}
