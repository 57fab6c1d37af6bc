import type { CoachHours } from '@inhopp/contract/hours';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, listContent, Row, Stack, Text } from '@/components/common';
import { FilterPill } from '@/components/common/FilterPill';
import { Page } from '@/components/features/frame';
import { MainFigures } from '@/components/features/hours/MainFigures';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useHoursScope } from '@/hooks/hours/useHoursScope';
import { useWideLayout } from '@/hooks/layout/useWideLayout';
import type { RouteProps } from '@/navigation/types';
import { teamHours } from '@/store/hours';
import { useResource } from '@/store/loader';
import { totalsOfTeam } from '@/utils/hours';
import { sortedByName } from '@/utils/lists';
import { CardList } from './CardList';
import { CoachRow } from './CoachRow';
import { ExportButton } from './ExportButton';
import { HoursTable } from './HoursTable';
import { NoHours } from './NoHours';
import { PeriodStepper } from './PeriodStepper';
import { SettleCallout } from './SettleCallout';

/** Until this day of a month, it is the month before that is being paid. */
const lastPayrollDay = 15;

export function HoursScreen({ route, navigation }: RouteProps<'Hours'>): ReactElement {
  const { t } = useTranslation();
  const wide = useWideLayout();
  const { adminGyms, personName } = useDirectory();
  const scope = useHoursScope(route.params, lastPayrollDay);
  const query = useResource(teamHours, scope);
  const coaches = sortedByName(
    (query.data ?? []).map((coach) => ({ ...coach, name: personName(coach.coachId) })),
  );
  const open = ({ coachId }: CoachHours): void =>
    navigation.navigate('CoachHours', { id: coachId, ...scope });

  const stepper = <PeriodStepper period={scope} onChange={navigation.setParams} />;
  const noHours = <NoHours query={query} period={scope} onChange={navigation.setParams} />;
  const gymFilter = adminGyms.length > 1 && (
    <FilterPill
      label={t('gyms.gym')}
      allLabel={t('hours.allGyms')}
      icon="gym"
      hue="teal"
      options={adminGyms.map(({ id, name }) => ({ value: id, label: name }))}
      value={scope.gymId}
      onChange={(gymId) => navigation.setParams({ gymId: gymId ?? undefined })}
    />
  );

  if (wide) {
    const header = (
      <Row gap="md" align="start">
        <Row wrap grow>
          <Text variant="display" heading={1}>
            {t('titles.Hours')}
          </Text>
          {stepper}
          {gymFilter}
        </Row>
        <ExportButton compact scope={scope} />
      </Row>
    );
    return (
      <Page scroll={false} span="full" header={header}>
        <Stack grow style={listContent}>
          <SettleCallout scope={scope} />
          {coaches.length > 0 ? <HoursTable coaches={coaches} onOpen={open} /> : noHours}
        </Stack>
      </Page>
    );
  }

  return (
    <Page scroll={false} actions={gymFilter} footer={<ExportButton scope={scope} />}>
      <CardList
        items={coaches}
        keyOf={({ coachId }) => coachId}
        empty={noHours}
        onRefresh={query.refresh}
        above={
          <>
            <Card compact gap="sm">
              {stepper}
              <MainFigures totals={query.data && totalsOfTeam(query.data)} />
            </Card>
            <SettleCallout scope={scope} />
          </>
        }
      >
        {(coach) => <CoachRow coach={coach} onPress={() => open(coach)} />}
      </CardList>
    </Page>
  );
}
