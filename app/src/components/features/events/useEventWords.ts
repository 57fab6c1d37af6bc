import type { GymEvent } from '@inhopp/contract/events';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useToday } from '@/hooks/time/useNow';
import { capitalised } from '@/utils/dateWords';
import { dayIn, sameYear } from '@/utils/days';
import { daysOfEvent } from '@/utils/eventDays';

interface EventWords {
  /** Under a heading that gives the day: "18:00–20:00", or "16–17 January". */
  briefly: string;
  /** The day, or for several days, both ends with their times. */
  when: string;
  hours?: string;
}

export function useEventWords(event: GymEvent): EventWords {
  const words = useDateWords();
  const { timezone } = useDirectory().gym(event.gymId);
  const today = useToday(event.gymId);
  const days = daysOfEvent(event, timezone);
  const dated = (day: string, write: (day: string) => string): string =>
    sameYear(day, today) ? write(day) : words.fullDate(day);

  if (days.from === days.to) {
    const hours = words.timeSpan(event, timezone);
    return { briefly: hours, when: capitalised(dated(days.from, words.longDay)), hours };
  }
  const moments = [event.start, event.end].map(
    (at) => `${dated(dayIn(at, timezone), words.shortDay)} ${words.time(at, timezone)}`,
  );
  return { briefly: words.daySpan(days), when: capitalised(moments.join(' – ')) };
}
