import type { Cover } from '@inhopp/contract/swaps';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow, ListCard, Pill } from '@/components/common';
import { StatusPill } from '@/components/features/schedule/StatusPill';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { capitalised } from '@/utils/dateWords';
import { dotted } from '@/utils/dotted';
import { countPresent } from '@/utils/sessionRules';

interface Props {
  cover: Cover;
  /** I lead it although I am away. */
  kept: boolean;
  onToggle: () => void;
}

export function Outlook({ cover, kept }: { cover: Cover; kept?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { session, candidates, whyNobody } = cover;
  if (session.swap) return <StatusPill status={session.status} />;
  if (kept) return <Pill hue="blue" label={t('session.youLead')} />;
  if (whyNobody) return <Pill hue="red" label={t(`timeAway.whyNobody.${whyNobody}`)} />;
  return <Pill hue="green" label={t('timeAway.canTake', { count: countPresent(candidates) })} />;
}

/** A session in my time away, ticked if a swap is to be requested for it. */
export function AwaySession({ cover, kept, onToggle }: Props): ReactElement {
  const { concept, when, gymName } = useSessionWords()(cover.session);
  const alreadyAsked = cover.session.swap !== null;

  return (
    <ListCard>
      <ChoiceRow
        role="checkbox"
        bold
        icon={concept.icon}
        hue={concept.color}
        title={capitalised(when)}
        detail={dotted(concept.name, gymName)}
        trailing={<Outlook cover={cover} kept={kept} />}
        checked={alreadyAsked || !kept}
        disabled={alreadyAsked}
        onPress={onToggle}
      />
    </ListCard>
  );
}
