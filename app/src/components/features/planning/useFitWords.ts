import { limits } from '@inhopp/contract/limits';
import type { Session } from '@inhopp/contract/sessions';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { type CoachFit, type Objection, verdictOn } from '@/utils/coachFit';
import { useDayList } from './useDayList';

/** What a coach is being chosen for. */
export type Subject = Pick<Session, 'gymId' | 'conceptId'>;

interface FitWords {
  /** "Tue 12 Jan", or "12 Jan, 19 Jan, 26 Jan" */
  dates: (days: string[]) => string;
  /** For a pill, where `count` sessions are being staffed: "Free all 20", "Leads Dance 17:30" */
  briefly: (fit: CoachFit, count: number) => string;
  /** "Hugo Ek is away on Tue 12 Jan." */
  sentence: (fit: CoachFit, objection: Objection) => string;
}

export function useFitWords({ gymId, conceptId }: Subject): FitWords {
  const { t } = useTranslation();
  const words = useDateWords();
  const dates = useDayList();
  const { concept, gym, personName } = useDirectory();

  function facts(fit: CoachFit, objection: Objection): { days: string[]; what: string } {
    if (objection === 'away') return { days: fit.awayDates, what: '' };
    if (objection === 'usuallyBusy') return { days: fit.usuallyBusyDates, what: '' };
    if (objection === 'takenOff') return { days: fit.takenOffDates, what: '' };
    if (objection === 'tight')
      return { days: fit.tightDates, what: words.duration(limits.travelMinutes) };
    if (objection === 'unqualified') return { days: [], what: concept(conceptId).name };
    const led = fit.clashes.map(({ start, conceptId: other }) => {
      const time = words.time(start, gym(gymId).timezone);
      return other ? `${concept(other).name} ${time}` : t('coachFit.elsewhere', { time });
    });
    return {
      days: fit.clashes.map(({ date }) => date),
      what: (new Set(led).size === 1 && led[0]) || t('coachFit.otherSessions'),
    };
  }

  return {
    dates,
    briefly(fit, count) {
      const verdict = verdictOn(fit);
      if (verdict === 'free') return t('coachFit.free', { count });
      const { days, what } = facts(fit, verdict);
      return verdict !== 'unqualified' && days.length < count
        ? t(`coachFit.onSome.${verdict}`, { number: days.length, total: count })
        : t(`coachFit.onAll.${verdict}`, { what });
    },
    sentence(fit, objection) {
      const { days, what } = facts(fit, objection);
      const name = personName(fit.userId);
      return t(`coachFit.sentence.${objection}`, { name, what, dates: dates(days) });
    },
  };
}
