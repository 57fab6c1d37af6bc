import { runsGym } from '@inhopp/contract/rights';
import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton } from '@/components/common';
import { Loaded, Page } from '@/components/features/frame';
import { useNow } from '@/hooks/time/useNow';
import type { RouteProps } from '@/navigation/types';
import { reportSeen } from '@/store/seenRequests';
import { useSession } from '@/store/sessions';
import { useMe } from '@/store/signIn';
import { canTake, hasStarted } from '@/utils/sessionRules';
import { AdminActions } from './AdminActions';
import { ConceptNotice } from './ConceptNotice';
import { HistorySheet } from './HistorySheet';
import { OpenRequest } from './OpenRequest';
import { SessionFacts } from './SessionFacts';
import { SessionNotice } from './SessionNotice';
import { SessionPlan } from './SessionPlan';
import { useMainActions } from './useMainActions';
import { WhoWasAsked } from './WhoWasAsked';

export function SessionScreen({ route }: RouteProps<'Session'>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const query = useSession(route.params.id);
  const actions = useMainActions(query.data);
  const [showsHistory, setShowsHistory] = useState(false);
  // A plan can be long, so the screen opens without waiting for it.
  const withPlan = useDeferredValue(true, false);
  const me = useMe();
  const openToMe = query.data && canTake(query.data, me, now) && query.data;

  useEffect(() => {
    if (openToMe) reportSeen([openToMe]);
  }, [openToMe]);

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
      footer={actions}
    >
      <Loaded query={query} cards={2}>
        {(session) => (
          <>
            <SessionFacts session={session} />
            <SessionNotice session={session} />
            <AdminActions session={session} />
            {session.swap && !hasStarted(session, now) && (
              <OpenRequest session={session} swap={session.swap} />
            )}
            {session.status === 'unstaffed' &&
              !hasStarted(session, now) &&
              runsGym(me, session.gymId) && (
                <Card animated tint="orange">
                  <WhoWasAsked session={session} />
                </Card>
              )}
            <ConceptNotice session={session} />
            {withPlan && <SessionPlan session={session} plan={query.plan} />}
            {showsHistory && (
              <HistorySheet session={session} onClose={() => setShowsHistory(false)} />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
