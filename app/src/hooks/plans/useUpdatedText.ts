import { useTranslation } from 'react-i18next';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { useToday } from '@/hooks/time/useNow';
import { dayIn, sameYear } from '@/utils/days';

/** "Updated today", "Updated 9 Jan" or, from another year, "Updated 9 Jan 2026". */
export function useUpdatedText(): (updatedAt: string) => string {
  const { t } = useTranslation();
  const words = useDateWords();
  const { homeZone } = useDirectory();
  const today = useToday();

  return (updatedAt) => {
    const day = dayIn(updatedAt, homeZone);
    const date = sameYear(day, today) ? words.dayAndMonth(day) : words.fullDate(day);
    return t('plans.updated', { day: words.nearDay(day, today)?.toLowerCase() ?? date });
  };
}
