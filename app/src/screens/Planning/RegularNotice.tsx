import type { WeekValues } from '@inhopp/contract/planning';
import type { ReactElement } from 'react';
import { Notice } from '@/components/common';
import { useWeekWords } from '@/components/features/planning/useWeekWords';
import { dotted } from '@/utils/dotted';

interface Props {
  regular: WeekValues | null | undefined;
  text: string;
}

/** What a regular week of the series is, once the form is saved. */
export function RegularNotice({ regular, text }: Props): ReactElement {
  const wordsOf = useWeekWords();
  const week = regular && wordsOf(regular);
  const title = week
    ? dotted(week.concept, `${week.day} ${week.time}`, regular.room, week.coach)
    : undefined;
  return <Notice icon="repeat" title={title} text={text} />;
}
