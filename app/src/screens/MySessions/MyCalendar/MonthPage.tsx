import type { Session } from '@inhopp/contract/sessions';
import { Activity, memo, type ReactElement } from 'react';
import { MonthDays } from '@/components/common';
import { useHeldSessions } from '@/store/sessions';
import { monthPageOf } from '@/utils/calendarPages';
import { firstOfMonth } from '@/utils/days';
import type { PageProps } from '../MonthPages';
import { type CalendarProps, useDrawDay } from './useDrawDay';

const Days = memo(function Days({
  sessions,
  ...calendar
}: CalendarProps & { sessions: Session[] }): ReactElement {
  return <MonthDays month={firstOfMonth(calendar.day)} drawDay={useDrawDay(calendar, sessions)} />;
});

/** It shows the sessions that the same month's agenda fetches. */
export const MonthPage = memo(function MonthPage({
  mode,
  ...calendar
}: CalendarProps & PageProps): ReactElement {
  const sessions = useHeldSessions(monthPageOf(calendar.day));

  return (
    <Activity mode={mode}>
      <Days {...calendar} sessions={sessions} />
    </Activity>
  );
});
