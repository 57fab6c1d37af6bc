import type { Aspect, WeekValues } from '@inhopp/contract/planning';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { capitalised } from '@/utils/dateWords';

/** Each value of a series' week in words. */
export function useWeekWords(): (week: WeekValues) => Record<Aspect, string> {
  const { t } = useTranslation();
  const { longWeekday } = useDateWords();
  const { concept, gym, personName } = useDirectory();

  return (week) => ({
    gym: gym(week.gymId).name,
    concept: concept(week.conceptId).name,
    room: week.room || t('sessionForm.noRoom'),
    day: capitalised(longWeekday(week.date)),
    time: `${week.startTime}–${week.endTime}`,
    coach: week.coachId ? personName(week.coachId) : t('session.noCoach'),
  });
}
