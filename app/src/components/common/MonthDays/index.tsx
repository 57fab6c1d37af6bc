import { memo, type ReactElement } from 'react';
import { useDateWords } from '@/hooks/time/useDateWords';
import { daysOf, weekOf } from '@/utils/days';
import { Caption } from '../Caption';
import { deferred } from '../deferred';
import { Row } from '../Stack';

export const MonthDays = deferred(async () => (await import('./Grid')).Grid);

const anyWeek = daysOf(weekOf('2024-01-01'));

export const WeekdayNames = memo(function WeekdayNames(): ReactElement {
  const words = useDateWords();

  return (
    <Row aria-hidden gap="none">
      {anyWeek.map((day) => (
        <Caption key={day} align="center" grow>
          {words.weekday(day)}
        </Caption>
      ))}
    </Row>
  );
});
