import isEqual from 'fast-deep-equal';
import { Activity, memo, type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, Text } from '@/components/common';
import { Loaded } from '@/components/features/frame';
import { useDirectory } from '@/hooks/common/useDirectory';
import { type DayAgenda, useAgenda } from '@/hooks/schedule/useAgenda';
import { useNow } from '@/hooks/time/useNow';
import { isStillToLead } from '@/utils/sessionRules';
import { AgendaCard } from './AgendaCard';
import { ComingSessions } from './ComingSessions';
import { DayAtMyGyms } from './DayAtMyGyms';
import type { PageProps } from './MonthPages';

interface Props extends DayAgenda {
  day: string;
  today: string;
}

function NothingAhead({ day }: { day: string }): ReactElement {
  const { t } = useTranslation();
  const { adminGyms } = useDirectory();

  if (adminGyms.length > 0) return <DayAtMyGyms gyms={adminGyms} day={day} />;
  return (
    <Blank icon="sessions-fill" title={t('mySessions.none')} text={t('mySessions.noneHint')} />
  );
}

const Cards = memo(function Cards({
  sessions,
  coming,
  nothingAhead,
  day,
  today,
}: Props): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const empty = sessions.length === 0;
  // The day's own cards are painted first.
  const withComing = useDeferredValue(true, empty);
  const doneForToday = day === today && !sessions.some((session) => isStillToLead(session, now));

  return (
    <>
      {sessions.map((session) => (
        <AgendaCard key={session.id} session={session} />
      ))}
      {empty && !nothingAhead && <Text tone="muted">{t('mySessions.freeDay')}</Text>}
      {(empty || doneForToday) && nothingAhead && <NothingAhead day={day} />}
      {withComing && coming.length > 0 && (
        <ComingSessions sessions={coming} day={day} today={today} />
      )}
    </>
  );
}, isEqual);

/** The cards of one day, and what comes after it. */
export const Agenda = memo(function Agenda({ day, today, mode }: PageProps): ReactElement {
  const agenda = useAgenda(day, today);

  return (
    <Activity mode={mode}>
      <Loaded query={agenda}>{(shown) => <Cards {...shown} day={day} today={today} />}</Loaded>
    </Activity>
  );
});
