import { useTranslation } from 'react-i18next';
import { dayIn, sameYear } from '@/utils/days';
import { useDateWords } from './useDateWords';
import { useDirectory } from './useDirectory';
import { useToday } from './useNow';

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
