import type { ReactElement } from 'react';
import { WithRecord } from '@/components/features/frame/WithRecord';
import type { RouteProps } from '@/navigation/types';
import { coaches } from '@/store/coaches';
import { useResource } from '@/store/loader';
import { EditCoach } from './EditCoach';
import { InviteCoach } from './InviteCoach';

export function CoachScreen({ route: { params } }: RouteProps<'Coach'>): ReactElement {
  const reading = useResource(coaches);

  if (!params?.id) return <InviteCoach />;
  return (
    <WithRecord id={params.id} from={reading}>
      {(coach) => <EditCoach coach={coach} />}
    </WithRecord>
  );
}
