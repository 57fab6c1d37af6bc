import { addDays } from '@inhopp/contract/days';
import type { PlannedWeek, WeekCopy } from '@inhopp/contract/timetable';
import { useState } from 'react';
import { useToday } from '@/hooks/time/useNow';
import { useResource, type QueryResult } from '@/store/loader';
import { copyWeek, plannedWeeks, previewCopy } from '@/store/timetable';
import { weekOf } from '@/utils/days';
import { likelyNextTerm } from '@/utils/nextTerm';
import { useReview, type Review } from './useReview';

export interface WeekCopying extends Review {
  weeks: QueryResult<PlannedWeek[]>;
  /** What is not known yet is empty. */
  copy: WeekCopy;
  set: (change: Partial<WeekCopy>) => void;
}

export function useWeekCopy(firstGymId: string | undefined): WeekCopying {
  const [chosen, setChosen] = useState<Partial<WeekCopy>>({ gymId: firstGymId });
  const { gymId } = chosen;
  const weeks = useResource(plannedWeeks, { gymId });
  const likely = likelyNextTerm(weeks.data ?? [], addDays(weekOf(useToday(gymId)).to, 1));
  const week = weeks.data?.find(({ monday }) => monday === chosen.weekOf);
  const copy = {
    gymId,
    weekOf: week?.monday ?? likely.weekOf ?? '',
    term: chosen.term ?? { from: likely.from, to: '' },
  };
  const review = useReview({
    preview: (choices) => previewCopy({ ...copy, choices }),
    save: (choices, key) => copyWeek({ ...copy, choices }, key),
  });

  return {
    ...review,
    weeks,
    copy,
    set(change) {
      if (review.busy) return;
      setChosen({ ...chosen, ...change });
      review.show({ choices: review.choices });
    },
  };
}
