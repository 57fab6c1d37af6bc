import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { useNow } from '@/hooks/useNow';
import { useSessionWords } from '@/hooks/useSessionWords';
import { useMe } from '@/store/signIn';
import { timeIn } from '@/utils/days';
import { hasEnded, hasStarted, isCancelled, seeksCoach } from '@/utils/sessionRules';

/** Says why there is nothing to do with a session. */
export function SessionNotice({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const me = useMe();
  const now = useNow();
  const { concept, zone } = useSessionWords()(session);

  if (isCancelled(session))
    return <Notice kind="neutral" icon="calendar-close" text={t('session.isCancelled')} />;
  if (hasEnded(session, now))
    return <Notice kind="neutral" icon="check-circle" text={t('session.isFinished')} />;
  if (hasStarted(session, now))
    return (
      <Notice icon="clock" text={t('session.isInProgress', { time: timeIn(session.end, zone) })} />
    );

  const lacksConcept = me.role === 'coach' && !me.conceptIds.includes(concept.id);
  if (lacksConcept && seeksCoach(session) && session.coachId !== me.id)
    return <Notice kind="neutral" text={t('session.lacksConcept', { concept: concept.name })} />;
  return null;
}
