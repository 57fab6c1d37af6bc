import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/features/frame';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useHoursScope } from '@/hooks/hours/useHoursScope';
import type { RouteProps } from '@/navigation/types';
import { coachHours } from '@/store/hours';
import { useResource } from '@/store/loader';
import { dotted } from '@/utils/dotted';
import { EntryList } from './EntryList';

export function CoachHoursScreen({ route, navigation }: RouteProps<'CoachHours'>): ReactElement {
  const { t } = useTranslation();
  const { personName, gym } = useDirectory();
  const { id } = route.params;
  const scope = useHoursScope(route.params);
  const query = useResource(coachHours, { id, ...scope });

  return (
    <Page
      scroll={false}
      title={personName(id)}
      subtitle={dotted(t('titles.Hours'), scope.gymId && gym(scope.gymId).name)}
    >
      <EntryList query={query} period={scope} onChange={navigation.setParams} />
    </Page>
  );
}
