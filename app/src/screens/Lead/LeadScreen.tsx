import type { Block } from '@inhopp/contract/planContent';
import type { Session } from '@inhopp/contract/sessions';
import { type ReactElement, useState } from 'react';
import { Loaded, Page } from '@/components/features/frame';
import { useLastKnown } from '@/hooks/common/useLastKnown';
import { useTimeToLead } from '@/hooks/lead/useTimeToLead';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import type { RouteProps } from '@/navigation/types';
import { stopwatchIdOf } from '@/store/lead';
import { useSessionPlan } from '@/store/plans';
import { useSession } from '@/store/sessions';
import { minutesBetween } from '@/utils/days';
import { LeadView } from './LeadView';

interface Props {
  session: Session;
  attached: ReturnType<typeof useSession>['plan'];
}

function SessionLead({ session, attached }: Props): ReactElement {
  const { concept, zone } = useSessionWords()(session);
  const { plan } = useSessionPlan(session, attached);
  // Decided once, so that neither a rehearsal nor a class that overruns turns into the other.
  const [live] = useState(useTimeToLead(session));
  // The view stays up while a changed plan is fetched.
  const last = useLastKnown(plan.data);

  if (last === undefined)
    return (
      <Page>
        <Loaded query={plan}>{() => null}</Loaded>
      </Page>
    );

  // Without a plan, the class is one block.
  const blocks: Block[] = last?.blocks ?? [
    { title: concept.name, minutes: minutesBetween(session.start, session.end), notesHtml: '' },
  ];
  return (
    <LeadView
      id={live ? stopwatchIdOf(session) : `rehearsal:${session.id}`}
      blocks={blocks}
      zone={zone}
      scheduledStart={live ? Date.parse(session.start) : undefined}
    />
  );
}

/** Leads my session when it is time, and otherwise rehearses a session's plan. */
export function LeadScreen({ route }: RouteProps<'Lead'>): ReactElement {
  const query = useSession(route.params.id);
  if (query.data) return <SessionLead session={query.data} attached={query.plan} />;

  return (
    <Page>
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}
