import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { useSessionWords } from '@/hooks/schedule/useSessionWords';
import { useNow } from '@/hooks/time/useNow';
import { timeIn } from '@/utils/days';
import { hasEnded, hasStarted, isCancelled } from '@/utils/sessionRules';

/** Says why there is nothing to do with a session. */
export function SessionNotice({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const { zone } = useSessionWords()(session);

  if (isCancelled(session))
    return (
      <Notice
        kind="neutral"
        icon="calendar-close"
        title={session.cancelReason}
        text={t(session.gymClosed ? 'session.gymClosed' : 'session.isCancelled')}
      />
    );
  if (hasEnded(session, now))
    return <Notice kind="neutral" icon="check-circle" text={t('session.isFinished')} />;
  if (hasStarted(session, now))
    return (
      <Notice icon="clock" text={t('session.isInProgress', { time: timeIn(session.end, zone) })} />
    );
  return null;
}
