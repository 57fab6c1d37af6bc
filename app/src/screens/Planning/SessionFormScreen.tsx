import { type ReactElement, useState } from 'react';
import { Loaded, Page } from '@/components/features/frame';
import { Gone } from '@/components/features/frame/Loaded';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useAdminGym } from '@/hooks/planning/usePlanningGym';
import type { RouteProps } from '@/navigation/types';
import { directory } from '@/store/directory';
import { useResource } from '@/store/loader';
import { useSession } from '@/store/sessions';
import { useRunsGym } from '@/store/signIn';
import { draftOfSession, firstOpenDay, newDraft } from '@/utils/sessionDraft';
import { SessionEditor } from './SessionEditor';

export function SessionFormScreen({ route: { params } }: RouteProps<'SessionForm'>): ReactElement {
  const names = useResource(directory);
  const { concepts, gym, ready } = useDirectory();
  const gymId = useAdminGym(params?.gymId) ?? '';
  const edited = useSession(params?.id);
  const [openedAt] = useState(Date.now);
  const session = useRunsGym(edited.data?.gymId ?? '') ? edited.data : undefined;

  // No time can be shown before the gym's time zone is known.
  if (!ready || (params?.id && !session)) {
    return (
      <Page>
        <Loaded<unknown> query={ready ? edited : names}>{() => ready && <Gone />}</Loaded>
      </Page>
    );
  }
  const initial = session
    ? draftOfSession(session, gym(session.gymId).timezone)
    : newDraft({
        gymId,
        conceptId: concepts[0]?.id ?? '',
        date: params?.date ?? firstOpenDay(openedAt, gym(gymId).timezone),
      });
  return <SessionEditor key={session?.id} session={session} initial={initial} />;
}
