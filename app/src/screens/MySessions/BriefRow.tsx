import type { Concept } from '@inhopp/contract/directory';
import type { Session } from '@inhopp/contract/sessions';
import { memo, type ReactElement } from 'react';
import { ListRow } from '@/components/common';
import { StatusPill } from '@/components/features/schedule/StatusPill';
import { useNarrowLayout } from '@/hooks/layout/useWideLayout';
import { useSessionPress } from '@/hooks/navigation/useSessionPress';
import { isCancelled } from '@/utils/sessionRules';

interface Props {
  session: Session;
  concept: Concept;
  title: string;
  detail: string;
}

/** A session as a line of a card. */
export const BriefRow = memo(function BriefRow({
  session,
  concept,
  ...texts
}: Props): ReactElement {
  const press = useSessionPress(() => session);
  const narrow = useNarrowLayout();
  const { status } = session;

  return (
    <ListRow
      {...press}
      {...texts}
      bold
      icon={narrow ? undefined : concept.icon}
      hue={isCancelled(session) ? 'grey' : concept.color}
      trailing={status !== 'staffed' && <StatusPill status={status} />}
      chevron={false}
    />
  );
});
