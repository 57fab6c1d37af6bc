import type { Session } from '@inhopp/contract/sessions';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, SectionTitle, TextLink } from '@/components/common';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { useDateWords } from '@/hooks/time/useDateWords';
import { usePlanSummary } from '@/store/plans';
import { dotted } from '@/utils/dotted';
import { BriefRow } from './BriefRow';

interface Props {
  sessions: Session[];
  /** The chosen one. Another day starts with a short list again. */
  day: string;
  today: string;
}

const shownAtFirst = 5;

function ComingRow({ session, today }: { session: Session; today: string }): ReactElement {
  const words = useDateWords();
  const { concept, hours, place } = useSessionWords()(session);
  const plan = usePlanSummary(session);

  return (
    <BriefRow
      session={session}
      concept={concept}
      title={dotted(words.day(session.date, today), hours)}
      detail={dotted(concept.name, place) + (plan ? `\n${plan.title}` : '')}
    />
  );
}

export function ComingSessions({ sessions, day, today }: Props): ReactElement {
  const { t } = useTranslation();
  const [unfoldedOn, setUnfoldedOn] = useState<string>();
  const shown = unfoldedOn === day ? sessions : sessions.slice(0, shownAtFirst);

  return (
    <>
      <SectionTitle title={t('mySessions.coming')} />
      <ListCard animated>
        {shown.map((session, index) => (
          // By place, so that another day reuses the rows.
          <ComingRow key={index} session={session} today={today} />
        ))}
      </ListCard>
      {shown.length < sessions.length && (
        <TextLink
          icon="chevron-down"
          label={t('mySessions.showMore')}
          onPress={() => setUnfoldedOn(day)}
        />
      )}
    </>
  );
}
