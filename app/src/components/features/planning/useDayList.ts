import { useTranslation } from 'react-i18next';
import { useDateWords } from '@/hooks/time/useDateWords';
import { noWrap } from '@/utils/dotted';

const maxDatesNamed = 10;

/** "Tue 12 Jan", or "12 Jan, 19 Jan, 26 Jan" */
export function useDayList(): (days: string[]) => string {
  const { t } = useTranslation();
  const words = useDateWords();

  return (days) => {
    const spell = days.length === 1 ? words.shortDay : words.dayAndMonth;
    const named = days.slice(0, maxDatesNamed).map(spell).map(noWrap).join(', ');
    const more = days.length - maxDatesNamed;
    return more > 0 ? t('coachFit.andMore', { named, more }) : named;
  };
}
