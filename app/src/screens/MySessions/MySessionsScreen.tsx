import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, TextLink } from '@/components/common';
import { Page } from '@/components/features/frame';
import { Bell } from '@/components/features/inbox/Bell';
import { AwayPill } from '@/components/features/schedule/AwayPill';
import { DayTitle } from '@/components/features/schedule/DayTitle';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import { useToday } from '@/hooks/time/useNow';
import type { RouteProps } from '@/navigation/types';
import { useResource } from '@/store/loader';
import { refreshMyCalendar } from '@/store/myCalendar';
import { invalidateOpenings } from '@/store/openings';
import { timeAway } from '@/store/timeAway';
import { isWithin } from '@/utils/days';
import { Agenda } from './Agenda';
import { AttentionCard } from './AttentionCard';
import { GettingStartedCard } from './GettingStartedCard';
import { Greeting } from './Greeting';
import { MonthPages } from './MonthPages';
import { MyCalendar } from './MyCalendar';
import { OpeningsCard } from './OpeningsCard';
import { OwnPasswordCard } from './OwnPasswordCard';

const Callouts = memo(function Callouts(): ReactElement {
  return (
    <>
      <OwnPasswordCard />
      <GettingStartedCard />
      <AttentionCard />
      <OpeningsCard />
    </>
  );
});

export function MySessionsScreen({ route, navigation }: RouteProps<'MySessions'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const day = route.params?.date ?? today;
  const away = useResource(timeAway).data?.some((period) => isWithin(day, period));

  // Today is no fixed date, so that the calendar moves on at midnight.
  const pick = useStableCallback((date: string) =>
    navigation.setParams({ date: date === today ? undefined : date }),
  );

  function refresh(): Promise<void> {
    invalidateOpenings();
    return refreshMyCalendar(day, today);
  }

  return (
    <Page
      onRefresh={refresh}
      header={
        <Row>
          <Greeting today={today} />
          <Bell />
        </Row>
      }
    >
      <Callouts />
      <MyCalendar day={day} today={today} onPick={pick} />
      <DayTitle
        day={day}
        today={today}
        badge={away && <AwayPill />}
        action={
          day !== today && (
            <TextLink
              icon="undo"
              label={t('common.today')}
              aria-label={t('mySessions.backToToday')}
              onPress={() => pick(today)}
            />
          )
        }
      />
      <MonthPages day={day} today={today}>
        {(page) => <Agenda {...page} />}
      </MonthPages>
    </Page>
  );
}
