import type { CoachOverview } from '@inhopp/contract/coachPage';
import type { Coach } from '@inhopp/contract/staff';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption, Card, ListCard, Row, SectionTitle, Stack } from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { HoursThisMonth } from '@/components/features/hours/HoursThisMonth';
import { UsualWeekGrid } from '@/components/features/schedule/UsualWeekGrid';
import { useWideLayout } from '@/hooks/layout/useWideLayout';
import type { QueryResult } from '@/store/loader';
import { firstName } from '@/utils/firstName';
import { ClassRow } from '../ClassRow';
import { ComingSessions } from './ComingSessions';
import { LeaveCard } from './LeaveCard';
import { NeedlessSwaps } from './NeedlessSwaps';

function RegularClasses({ regularClasses }: CoachOverview): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionTitle title={t('coachPage.regular.title')} />
      {regularClasses.length > 0 ? (
        <ListCard>
          {regularClasses.map((weekly) => (
            <ClassRow
              key={weekly.nextSessionId}
              weekly={weekly}
              onPress={() => navigation.navigate('Session', { id: weekly.nextSessionId })}
            />
          ))}
        </ListCard>
      ) : (
        <Card>
          <Caption>{t('coachPage.regular.none')}</Caption>
        </Card>
      )}
    </>
  );
}

function UsualWeek({ name, busy }: CoachOverview['usualWeek'] & { name: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle title={t('usualWeek.title')} />
      <Card>
        <Caption>
          {t(`coachPage.usualWeek.${busy.length > 0 ? 'hint' : 'always'}`, { name })}
        </Caption>
        {busy.length > 0 && <UsualWeekGrid busy={busy} />}
      </Card>
    </>
  );
}

/** A coach's work at the gyms that I run. */
export function Overview({
  coach,
  query,
}: {
  coach: Coach;
  query: QueryResult<CoachOverview>;
}): ReactElement {
  const { t } = useTranslation();
  const wide = useWideLayout();
  const Columns = wide ? Row : Stack;

  return (
    <Loaded query={query}>
      {(overview) => (
        <Columns align={wide ? 'start' : 'stretch'} gap={wide ? 'md' : 'list'}>
          <Stack grow={wide}>
            {overview.timeAway.length > 0 && <SectionTitle title={t('usualWeek.timeAway')} />}
            {overview.timeAway.map((period) => (
              <LeaveCard key={period.id} coach={coach} period={period} />
            ))}
            {overview.needlessSwaps > 0 && (
              <NeedlessSwaps coach={coach} count={overview.needlessSwaps} />
            )}
            <RegularClasses {...overview} />
            <ComingSessions sessions={overview.sessions} />
          </Stack>
          <Stack grow={wide}>
            <HoursThisMonth coachId={coach.id} />
            {coach.active && <UsualWeek {...overview.usualWeek} name={firstName(coach.name)} />}
          </Stack>
        </Columns>
      )}
    </Loaded>
  );
}
