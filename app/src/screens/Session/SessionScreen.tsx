import type { Session } from '@inhopp/contract/sessions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common';
import { Loaded, Page, DeferredRender } from '@/components/features/frame';
import { TakeButton } from '@/components/features/schedule/TakeButton';
import { WithdrawButton } from '@/components/features/schedule/WithdrawButton';
import { useNow } from '@/hooks/time/useNow';
import type { RouteProps } from '@/navigation/types';
import { useSession } from '@/store/sessions';
import { useMe } from '@/store/signIn';
import { canTake, hasStarted, isMineToChange, type Viewer } from '@/utils/sessionRules';
import { AdminActions } from './AdminActions';
import { ConceptNotice } from './ConceptNotice';
import { HistorySheet } from './HistorySheet';
import { OpenRequest } from './OpenRequest';
import { RequestSwapButton } from './RequestSwapButton';
import { SessionFacts } from './SessionFacts';
import { SessionNotice } from './SessionNotice';
import { SessionPlan } from './SessionPlan';

function mainActionOf(session: Session, me: Viewer, now: number): ReactElement | undefined {
  if (canTake(session, me, now))
    return <TakeButton sessionId={session.id} swapId={session.swap?.id} />;
  if (!isMineToChange(session, me, now)) return undefined;
  return session.swap ? (
    <WithdrawButton session={session} />
  ) : (
    <RequestSwapButton session={session} />
  );
}

export function SessionScreen({ route }: RouteProps<'Session'>): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const now = useNow();
  const query = useSession(route.params.id);
  const [showsHistory, setShowsHistory] = useState(false);

  return (
    <Page
      onRefresh={query.refresh}
      actions={
        query.data && (
          <IconButton
            icon="history"
            label={t('session.history.title')}
            onPress={() => setShowsHistory(true)}
          />
        )
      }
      footer={query.data && mainActionOf(query.data, me, now)}
    >
      <Loaded query={query} cards={2}>
        {(session) => (
          <DeferredRender fallback={null}>
            <SessionFacts session={session} />
            <SessionNotice session={session} />
            <AdminActions session={session} />
            <ConceptNotice session={session} />
            {session.swap && !hasStarted(session, now) && (
              <OpenRequest session={session} swap={session.swap} />
            )}
            <SessionPlan session={session} plan={query.plan} />
            {showsHistory && (
              <HistorySheet session={session} onClose={() => setShowsHistory(false)} />
            )}
          </DeferredRender>
        )}
      </Loaded>
    </Page>
  );
}
