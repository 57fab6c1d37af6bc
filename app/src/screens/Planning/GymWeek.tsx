import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Fab, listContent, Loading, Row, type ScreenProps } from '@/components/common';
import { GymPicker } from '@/components/features/directory/GymPicker';
import { Loaded, Page, DeferredRender } from '@/components/features/frame';
import { Bell } from '@/components/features/inbox/Bell';
import { useWideLayout } from '@/hooks/layout/useWideLayout';
import { usePlanningWeek } from '@/hooks/planning/usePlanningWeek';
import { useToday } from '@/hooks/time/useNow';
import { useRunsGym } from '@/store/signIn';
import type { PlannedDay, WeekFilter } from '@/utils/planningWeek';
import { BoardHeader } from './BoardHeader';
import { EmptyWeek } from './EmptyWeek';
import { PlanningMenu } from './PlanningMenu';
import { WeekBoard } from './WeekBoard';
import { WeekFilters } from './WeekFilters';
import { WeekList } from './WeekList';
import { WeekStepper } from './WeekStepper';

interface Props {
  gymId: string;
  /** Undefined for today, so that the week moves on with the clock. */
  date: string | undefined;
  onGymChange: (gymId: string) => void;
  onDateChange: (date: string | undefined) => void;
}

const skeleton = (
  <View style={listContent}>
    <Loading />
  </View>
);

/** The same week and controls as a list on a phone, and as a board on a wide screen. */
export function GymWeek({ gymId, date, onGymChange, onDateChange }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wide = useWideLayout();
  const isAdmin = useRunsGym(gymId);
  const today = useToday(gymId);
  const day = date ?? today;
  const [filter, setFilter] = useState<WeekFilter>('all');
  const { sessions, days } = usePlanningWeek(gymId, day, filter);

  const addOn = (on?: string): void => navigation.navigate('SessionForm', { gymId, date: on });
  const add = { label: t('planning.add'), onPress: () => addOn(date) };
  const openImport = (): void => navigation.navigate('ImportTimetable', { gymId });

  const gymPicker = <GymPicker value={gymId} onChange={onGymChange} />;
  const stepper = <WeekStepper day={day} today={today} onChange={onDateChange} grow={!wide} />;
  const filters = <WeekFilters sessions={sessions} value={filter} onChange={setFilter} />;
  const adminButtons = (
    <>
      <Button compact variant="secondary" label={t('planning.import')} onPress={openImport} />
      <Button {...add} compact icon="add" />
      <PlanningMenu gymId={gymId} />
    </>
  );

  const aroundBoard: ScreenProps = {
    span: 'full',
    header: (
      <BoardHeader gymPicker={gymPicker} actions={isAdmin && adminButtons}>
        {stepper}
        {filters}
      </BoardHeader>
    ),
  };
  const aroundList: ScreenProps = {
    actions: (
      <>
        {gymPicker}
        <Bell />
      </>
    ),
    belowHeader: (
      <>
        <Row gap="xs">
          {stepper}
          {isAdmin && <PlanningMenu gymId={gymId} />}
        </Row>
        {filters}
      </>
    ),
    fab: isAdmin && <Fab {...add} />,
  };

  function draw(planned: PlannedDay[]): ReactElement {
    if (planned.length === 0) {
      return (
        <EmptyWeek
          filter={sessions.length > 0 ? filter : 'all'}
          onShowAll={() => setFilter('all')}
          onImport={isAdmin ? openImport : undefined}
        />
      );
    }
    if (wide) return <WeekBoard days={planned} today={today} onAdd={isAdmin ? addOn : undefined} />;
    return (
      <WeekList
        // Another view starts from its top.
        key={`${gymId} ${day} ${filter}`}
        gymId={gymId}
        days={planned}
        opening={day}
        today={today}
        filtered={filter !== 'all'}
        hasFab={isAdmin}
        onRefresh={days.refresh}
      />
    );
  }

  const hasEntries = !!days.data?.length;

  return (
    <Page {...(wide ? aroundBoard : aroundList)} scroll={!hasEntries} onRefresh={days.refresh}>
      <DeferredRender fallback={hasEntries ? skeleton : undefined}>
        <Loaded query={days}>{draw}</Loaded>
      </DeferredRender>
    </Page>
  );
}
