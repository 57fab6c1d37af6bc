import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Row } from '@/components/common';
import { useHeldSessions } from '@/store/sessions';
import { daysOf, weekOf } from '@/utils/days';
import { styles } from './styles';
import { type CalendarProps, useDrawDay } from './useDrawDay';

export function WeekPage(calendar: CalendarProps): ReactElement {
  const week = weekOf(calendar.day);
  const drawDay = useDrawDay(calendar, useHeldSessions(week));

  return (
    <Row gap="none">
      {daysOf(week).map((date, weekday) => (
        <View key={weekday} style={styles.column}>
          {drawDay(date)}
        </View>
      ))}
    </Row>
  );
}
