import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, TextLink } from '@/components/common';
import { Loaded, Page } from '@/components/features/frame';
import { Bell } from '@/components/features/inbox/Bell';
import { AwayPill } from '@/components/features/schedule/AwayPill';
import { DayTitle } from '@/components/features/schedule/DayTitle';
import { useMyCalendar } from '@/hooks/schedule/useMyCalendar';
import { useToday } from '@/hooks/time/useNow';
import type { RouteProps } from '@/navigation/types';
import { useResource } from '@/store/loader';
import { invalidateOpenings } from '@/store/openings';
import { timeAway } from '@/store/timeAway';
import { isWithin } from '@/utils/days';
import { Agenda } from './Agenda';
import { AttentionCard } from './AttentionCard';
import { GettingStartedCard } from './GettingStartedCard';
import { Greeting } from './Greeting';
import { MyCalendar } from './MyCalendar';
import { OpeningsCard } from './OpeningsCard';
import { OwnPasswordCard } from './OwnPasswordCard';

export function MySessionsScreen({ route, navigation }: RouteProps<'MySessions'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const day = route.params?.date ?? today;
  const { onPage, thisWeek, agenda } = useMyCalendar(day, today);
  const away = useResource(timeAway).data?.some((period) => isWithin(day, period));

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
          <Bell />
        </Row>
      }
    >
      <OwnPasswordCard />
      <GettingStartedCard />
      <AttentionCard />
      <OpeningsCard />
      <MyCalendar day={day} today={today} sessions={onPage} onPick={pick} />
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
      <Loaded query={agenda}>
        {(shown) => <Agenda {...shown} day={day} today={today} onPickDay={pick} />}
      </Loaded>
    </Page>
  );
}
