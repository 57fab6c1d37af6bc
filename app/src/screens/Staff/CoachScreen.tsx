import type { ReactElement } from 'react';
import { WithRecord } from '@/components/features/frame/WithRecord';
import type { RouteProps } from '@/navigation/types';
import { coaches } from '@/store/coaches';
import { useResource } from '@/store/loader';
import { EditCoach } from './EditCoach';
import { InviteCoach } from './InviteCoach';

export function CoachScreen({ route: { params } }: RouteProps<'Coach'>): ReactElement {
  const query = useResource(coaches);

  if (!params?.id) return <InviteCoach />;
  return (
    <WithRecord id={params.id} from={query}>
      {(coach) => <EditCoach coach={coach} team={query.data ?? []} />}
    </WithRecord>
  );
}
