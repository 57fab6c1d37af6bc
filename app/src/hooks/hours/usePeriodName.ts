import type { DateRange } from '@inhopp/contract/sessions';
import isEqual from 'fast-deep-equal';
import { useDateWords } from '@/hooks/time/useDateWords';
import { sameYear } from '@/utils/days';
import { noWrap } from '@/utils/dotted';
import { monthOf } from '@/utils/hours';

/** "December 2026" or "16 Nov – 15 Dec 2026" */
export function usePeriodName({ from, to }: DateRange): string {
  const words = useDateWords();
  if (!sameYear(from, to)) return [from, to].map((day) => noWrap(words.fullDate(day))).join(' – ');
  const days = isEqual({ from, to }, monthOf(from))
    ? words.month(from)
    : words.daySpan({ from, to });
  return `${days} ${from.slice(0, 4)}`;
}
