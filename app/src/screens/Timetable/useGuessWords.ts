import type { Guess } from '@inhopp/contract/timetableReading';
import { useTranslation } from 'react-i18next';
import { useDateWords } from '@/hooks/time/useDateWords';

/** What an answer makes of the guess's example, and the rule that it stands for. One can be empty. */
export function useGuessWords(): (
  guess: Guess,
  value: Guess['value'],
) => { meaning: string; rule: string } {
  const { t } = useTranslation();
  const words = useDateWords();

  return ({ about, options }, value) => {
    const reads = options.find((option) => option.value === value)?.reads ?? '';
    const rule = typeof value === 'string' ? t(`reading.option.${value}`) : '';
    if (about === 'minutes') return { meaning: words.duration(Number(value)), rule };
    const isDate = reads && about !== 'clock';
    return { meaning: isDate ? `${words.weekday(reads)} ${words.fullDate(reads)}` : reads, rule };
  };
}
