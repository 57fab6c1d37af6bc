import type { Aspect, WeekValues } from '@inhopp/contract/planning';
import type { DateRange } from '@inhopp/contract/sessions';
import type { TimetablePreview } from '@inhopp/contract/timetable';
import type { Batch } from '@inhopp/contract/timetableBatches';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { sameYear } from '@/utils/days';

interface TimetableWords {
  /** 11 Jan – 30 May 2027 */
  period: (range: DateRange) => string;
  /** Nothing for an admin of one gym. */
  gymName: (gymId: string) => string;
  aspects: (values: WeekValues) => Record<Aspect, string>;
}

export function useTimetableWords(): TimetableWords {
  const { t } = useTranslation();
  const { fullDate, dayAndMonth, longWeekday } = useDateWords();
  const { adminGyms, gym, concept, personName } = useDirectory();
  const gymName = (gymId: string): string => (adminGyms.length > 1 ? gym(gymId).name : '');

  return {
    period: ({ from, to }) =>
      from === to
        ? fullDate(to)
        : `${sameYear(from, to) ? dayAndMonth(from) : fullDate(from)} – ${fullDate(to)}`,
    gymName,
    aspects: ({ gymId, conceptId, room, date, startTime, endTime, coachId }) => ({
      gym: gymName(gymId),
      concept: concept(conceptId).name,
      room: room || t('terms.row.noRoom'),
      day: longWeekday(date),
      time: `${startTime}–${endTime}`,
      coach: coachId ? personName(coachId) : t('terms.row.noCoach'),
    }),
  };
}

/** Nothing while there is nothing to save. */
export function useSaveLabel(
  kind: Batch['kind'],
  preview: TimetablePreview | undefined,
): string | undefined {
  const { t } = useTranslation();
  if (!preview?.totals.span) return undefined;
  const { sessions: count, changed, removed } = preview.totals;
  if (changed + removed > 0) return t('terms.saveChanges');
  return t(kind === 'copy' ? 'terms.copy.save' : 'timetable.review.save', { count });
}
