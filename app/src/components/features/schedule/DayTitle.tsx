import type { ComponentProps, ReactElement } from 'react';
import { SectionTitle } from '@/components/common';
import { useDateWords } from '@/hooks/time/useDateWords';
import { capitalised } from '@/utils/dateWords';
import { sameYear } from '@/utils/days';

interface Props extends Pick<ComponentProps<typeof SectionTitle>, 'badge' | 'action'> {
  day: string;
  today: string;
}

/** "Today  Tuesday 12 January", or "Friday  15 January". */
export function DayTitle({ day, today, ...extras }: Props): ReactElement {
  const words = useDateWords();
  const near = words.nearDay(day, today);
  if (near)
    return <SectionTitle {...extras} tone="blue" title={near} detail={words.longDay(day)} />;

  return (
    <SectionTitle
      {...extras}
      tone="blue"
      title={capitalised(words.longWeekday(day))}
      detail={sameYear(day, today) ? words.daySpan({ from: day, to: day }) : words.fullDate(day)}
    />
  );
}
