import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Blank, SectionTitle, Text, TextLink } from '@/components/common';
import { useDateWords } from '@/hooks/useDateWords';
import type { DayAgenda } from '@/hooks/useMyCalendar';
import { AgendaCard } from '../AgendaCard';

interface Props extends DayAgenda {
  today: string;
  onPickDay: (day: string) => void;
}

/** The cards of one day. An empty day shows the next session instead. */
export function Agenda({ sessions, next, today, onPickDay }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useDateWords();

  if (sessions.length > 0)
    return sessions.map((session) => <AgendaCard key={session.id} session={session} />);
  if (next === null)
    return (
      <Blank icon="sessions-fill" title={t('mySessions.none')} text={t('mySessions.noneHint')} />
    );

  return (
    <>
      <Text tone="muted">{t('mySessions.freeDay')}</Text>
      {next && (
        <>
          <SectionTitle
            title={t('mySessions.next')}
            detail={words.day(next.date, today)}
            action={
              <TextLink label={t('mySessions.showDay')} onPress={() => onPickDay(next.date)} />
            }
          />
          <AgendaCard key={next.id} session={next} />
        </>
      )}
    </>
  );
}
