import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, SectionTitle, Text, TextLink } from '@/components/common';
import type { DayAgenda } from '@/hooks/schedule/useMyCalendar';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useNow } from '@/hooks/time/useNow';
import { isStillToLead } from '@/utils/sessionRules';
import { AgendaCard } from './AgendaCard';

interface Props extends DayAgenda {
  day: string;
  today: string;
  onPickDay: (day: string) => void;
}

function WhatIsNext({ next, today, onPickDay }: Omit<Props, 'sessions' | 'day'>): ReactNode {
  const { t } = useTranslation();
  const words = useDateWords();

  if (next === undefined) return null;
  if (next === null)
    return (
      <Blank icon="sessions-fill" title={t('mySessions.none')} text={t('mySessions.noneHint')} />
    );
  return (
    <>
      <SectionTitle
        title={t('mySessions.next')}
        detail={words.day(next.date, today)}
        action={<TextLink label={t('mySessions.showDay')} onPress={() => onPickDay(next.date)} />}
      />
      <AgendaCard key={next.id} session={next} />
    </>
  );
}

/** The cards of one day. An empty day, or a today that is done, also shows what comes next. */
export function Agenda({ sessions, day, ...ahead }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const empty = sessions.length === 0;
  const doneForToday =
    day === ahead.today && !sessions.some((session) => isStillToLead(session, now));

  return (
    <>
      {sessions.map((session) => (
        <AgendaCard key={session.id} session={session} />
      ))}
      {empty && ahead.next !== null && <Text tone="muted">{t('mySessions.freeDay')}</Text>}
      {(empty || doneForToday) && <WhatIsNext {...ahead} />}
    </>
  );
}
