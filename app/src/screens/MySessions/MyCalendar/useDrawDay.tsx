import type { Session } from '@inhopp/contract/sessions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { isCancelled } from '@/utils/sessionRules';
import { RoundDay } from './RoundDay';

export interface CalendarProps {
  /** The chosen one. */
  day: string;
  today: string;
  onPick: (day: string) => void;
}

const maxDots = 3;

/** Each session that I lead gets a dot in its concept's colour. */
export function useDrawDay(
  { day, today, onPick }: CalendarProps,
  sessions: Session[],
): (date: string) => ReactElement {
  const { t } = useTranslation();
  const words = useDateWords();
  const { concept } = useDirectory();

  return function drawDay(date) {
    const toLead = sessions.filter((session) => session.date === date && !isCancelled(session));
    const name = t('mySessions.dayName', { day: words.longDay(date), count: toLead.length });

    return (
      <RoundDay
        day={date}
        name={date === today ? `${t('common.today')}, ${name}` : name}
        selected={date === day}
        isToday={date === today}
        dots={toLead.slice(0, maxDots).map(({ conceptId }) => concept(conceptId).color)}
        onPick={onPick}
      />
    );
  };
}
