import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Caption,
  Card,
  IconButton,
  Row,
  Segments,
  Stack,
  Text,
  WeekdayNames,
} from '@/components/common';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import { useDateWords } from '@/hooks/time/useDateWords';
import { chooseCalendarView, useCalendarView } from '@/store/myCalendar';
import { type CalendarView, turnPage } from '@/utils/calendarPages';
import { MonthPages } from '../MonthPages';
import { MonthPage } from './MonthPage';
import { styles } from './styles';
import type { CalendarProps } from './useDrawDay';
import { useSideSwipe } from './useSideSwipe';
import { WeekPage } from './WeekPage';

const views = ['week', 'month'] as const;

const ViewChoice = memo(function ViewChoice({ view }: { view: CalendarView }): ReactElement {
  const { t } = useTranslation();

  return (
    <Segments
      label={t('mySessions.view')}
      options={views.map((value) => ({ value, label: t(`mySessions.${value}.name`) }))}
      value={view}
      onChange={chooseCalendarView}
      style={styles.views}
    />
  );
});

export const MyCalendar = memo(function MyCalendar({
  day,
  today,
  onPick,
}: CalendarProps): ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const { view } = useCalendarView();
  const narrow = useNarrowLayout();
  const turn = (step: 1 | -1): void => onPick(turnPage(day, view, step, today));
  const turnBack = useStableCallback(() => turn(-1));
  const turnForward = useStableCallback(() => turn(1));
  const swipe = useSideSwipe(turn);

  return (
    <Card padding={narrow ? 'xs' : 'sm'} gap="none">
      <Row gap="none" wrap style={styles.header}>
        <Row gap="none" style={styles.stepper}>
          <IconButton
            plain
            hue="grey"
            icon="chevron-left"
            label={t(`mySessions.${view}.previous`)}
            onPress={turnBack}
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
            onPress={turnForward}
          />
        </Row>
        <ViewChoice view={view} />
      </Row>
      <WeekdayNames />
      <View role="radiogroup" aria-label={t('common.pickDay')} {...swipe}>
        {view === 'week' ? (
          <WeekPage day={day} today={today} onPick={onPick} />
        ) : (
          <MonthPages day={day} today={today}>
            {(page) => <MonthPage {...page} onPick={onPick} />}
          </MonthPages>
        )}
      </View>
    </Card>
  );
});
