import type { ReactElement } from 'react';
import { WithRecord } from '@/components/features/frame/WithRecord';
import type { RouteProps } from '@/navigation/types';
import { coaches } from '@/store/coaches';
import { useResource } from '@/store/loader';
import { CoachPage } from './CoachPage';
import { InviteCoach } from './InviteCoach';

export function CoachScreen({ route: { params }, navigation }: RouteProps<'Coach'>): ReactElement {
  const query = useResource(coaches);

  if (!params?.id) return <InviteCoach />;
  return (
    <WithRecord id={params.id} from={query}>
      {(coach) => (
        <CoachPage
          coach={coach}
          team={query.data ?? []}
          view={params.view === 'settings' ? 'settings' : 'overview'}
          onView={(view) => navigation.setParams({ view })}
        />
      )}
    </WithRecord>
  );
}
