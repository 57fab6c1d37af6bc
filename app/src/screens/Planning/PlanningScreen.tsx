import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank } from '@/components/common';
import { Page } from '@/components/features/frame';
import { useStableCallback } from '@/hooks/common/useStableCallback';
import { usePlanningGym } from '@/hooks/planning/usePlanningGym';
import type { RouteProps } from '@/navigation/types';
import { setPlanningDefaults } from '@/store/planning';
import { GymWeek } from './GymWeek';
import { useShownDate } from './useShownDate';

export function PlanningScreen({ route, navigation }: RouteProps<'Planning'>): ReactElement {
  const { t } = useTranslation();
  const gymId = usePlanningGym(route.params?.gymId);
  const [date, setDate] = useShownDate({ route, navigation });

  const chooseGym = useStableCallback((id: string) => {
    setPlanningDefaults({ gymId: id });
    navigation.setParams({ gymId: id });
  });

  if (!gymId) {
    return (
      <Page>
        <Blank icon="gym" hue="teal" title={t('planning.noGym')} text={t('planning.noGymHint')} />
      </Page>
    );
  }
  return <GymWeek gymId={gymId} date={date} onGymChange={chooseGym} onDateChange={setDate} />;
}
