import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Fab, IconButton, NoMatches, Row, type ScreenProps } from '@/components/common';
import { GymPicker } from '@/components/features/directory/GymPicker';
import { Loaded, Page } from '@/components/features/frame';
import { Bell } from '@/components/features/inbox/Bell';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import { useWideLayout } from '@/hooks/layout/useWideLayout';
import { usePlanningWeek } from '@/hooks/planning/usePlanningWeek';
import { useToday } from '@/hooks/time/useNow';
import { useRunsGym } from '@/store/signIn';
import {
  countByFilter,
  type Criteria,
  hasCriteria,
  meetsCriteria,
  type PlannedDay,
  type WeekFilter,
} from '@/utils/planningWeek';
import { BoardHeader } from './BoardHeader';
import { CriteriaPills } from './CriteriaPills';
import { EmptyWeek } from './EmptyWeek';
import { NeighbourWeeks } from './NeighbourWeeks';
import { PlanningMenu } from './PlanningMenu';
import { usePrintWeek } from './usePrintWeek';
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

const noCriteria: Criteria = {};

/** The same week and controls as a list on a phone, and as a board on a wide screen. */
export const GymWeek = memo(function GymWeek({
  gymId,
  date,
  onGymChange,
  onDateChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const wide = useWideLayout();
  const isAdmin = useRunsGym(gymId);
  const today = useToday(gymId);
  const day = date ?? today;
  const [filter, setFilter] = useState<WeekFilter>('all');
  // Undefined while the pills are put away, so that no hidden choice can narrow the week.
  const [chosen, setChosen] = useState<Criteria>();
  const criteria = chosen ?? noCriteria;
  const view = { gymId, day, filter, criteria };
  const { sessions, days } = usePlanningWeek(view);
  const hasEntries = !!days.data?.length;

  function showAll(): void {
    setFilter('all');
    setChosen(undefined);
  }

  const addOn = (on?: string): void => navigation.navigate('SessionForm', { gymId, date: on });
  // These stay the same, so that a change of week leaves their buttons alone.
  const add = { label: t('planning.add'), onPress: useStableCallback(() => addOn(date)) };
  const openImport = useStableCallback(() => navigation.navigate('ImportTimetable', { gymId }));
  const print = useStableCallback(usePrintWeek(view, days.data).run);
  const togglePills = useStableCallback(() => setChosen(chosen ? undefined : noCriteria));

  const gymPicker = <GymPicker value={gymId} onChange={onGymChange} />;
  const stepper = <WeekStepper day={day} today={today} onChange={onDateChange} grow={!wide} />;
  const counted = sessions.filter((session) => meetsCriteria(session, criteria));
  const filters = <WeekFilters {...countByFilter(counted)} value={filter} onChange={setFilter} />;
  const filterButton = (
    <IconButton
      icon={chosen ? 'filter-off' : 'filter'}
      hue={chosen && 'blue'}
      label={t(chosen ? 'planning.stopFiltering' : 'planning.filter')}
      onPress={togglePills}
    />
  );
  const pills = chosen && (
    <CriteriaPills sessions={sessions} value={chosen} onChange={setChosen} onClear={togglePills} />
  );
  const menu = <PlanningMenu gymId={gymId} onPrint={hasEntries ? print : undefined} />;
  const adminButtons = (
    <>
      <Button {...add} compact icon="add" />
      {menu}
    </>
  );

  const aroundBoard: ScreenProps = {
    span: 'full',
    header: (
      <BoardHeader
        gymPicker={gymPicker}
        stepper={stepper}
        filters={
          <>
            {filters}
            {filterButton}
          </>
        }
        shortcut={
          isAdmin && (
            <Button compact variant="secondary" label={t('planning.import')} onPress={openImport} />
          )
        }
        actions={isAdmin && adminButtons}
      >
        {pills}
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
          {filterButton}
          {isAdmin && menu}
        </Row>
        {filters}
        {pills}
      </>
    ),
    fab: isAdmin && <Fab {...add} />,
  };

  function draw(planned: PlannedDay[]): ReactElement {
    if (planned.length === 0 && hasCriteria(criteria)) {
      return (
        <NoMatches
          text={t('planning.noMatches')}
          action={{ variant: 'secondary', label: t('planning.showAll'), onPress: showAll }}
        />
      );
    }
    if (planned.length === 0) {
      return (
        <EmptyWeek
          filter={sessions.length > 0 ? filter : 'all'}
          onShowAll={showAll}
          onImport={isAdmin ? openImport : undefined}
        />
      );
    }
    if (wide)
      return (
        <WeekBoard gymId={gymId} days={planned} today={today} onAdd={isAdmin ? addOn : undefined} />
      );
    return (
      <WeekList
        view={view}
        days={planned}
        today={today}
        hasFab={isAdmin}
        onRefresh={days.refresh}
      />
    );
  }

  return (
    <Page {...(wide ? aroundBoard : aroundList)} scroll={!hasEntries} onRefresh={days.refresh}>
      <Loaded query={days}>{draw}</Loaded>
      {days.data && <NeighbourWeeks gymId={gymId} day={day} />}
    </Page>
  );
});
