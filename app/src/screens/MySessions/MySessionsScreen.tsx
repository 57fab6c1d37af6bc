import type { ReactElement } from 'react';
import { Row } from '@/components/common';
import { Loaded, Page } from '@/components/features/frame';
import { Agenda } from '@/components/features/schedule/Agenda';
import { DayTitle } from '@/components/features/schedule/DayTitle';
import { Greeting } from '@/components/features/schedule/Greeting';
import { MyCalendar } from '@/components/features/schedule/MyCalendar';
import { OpeningsCard } from '@/components/features/schedule/OpeningsCard';
import { useMyCalendar } from '@/hooks/useMyCalendar';
import { useToday } from '@/hooks/useNow';
import type { RouteProps } from '@/navigation/types';
import { invalidateOpenings } from '@/store/openings';
import { isDay } from '@/utils/days';

export function MySessionsScreen({ route, navigation }: RouteProps<'MySessions'>): ReactElement {
  const today = useToday();
  const picked = route.params?.date;
  const day = picked && isDay(picked) ? picked : today;
  const { onPage, thisWeek, agenda } = useMyCalendar(day, today);

  // Today is no fixed date, so that the calendar moves on at midnight.
  const pick = (date: string): void =>
    navigation.setParams({ date: date === today ? undefined : date });

  function refresh(): Promise<void> {
    invalidateOpenings();
    return agenda.refresh();
  }

  return (
    <Page
      onRefresh={refresh}
      header={
        <Row>
          <Greeting thisWeek={thisWeek} />
        </Row>
      }
    >
      <OpeningsCard />
      <MyCalendar day={day} today={today} sessions={onPage} onPick={pick} />
      <DayTitle day={day} today={today} />
      <Loaded reading={agenda}>
        {(shown) => <Agenda {...shown} today={today} onPickDay={pick} />}
      </Loaded>
    </Page>
  );
}
