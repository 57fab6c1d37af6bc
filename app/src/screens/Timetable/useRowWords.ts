import { addDays } from '@inhopp/contract/days';
import type { TimetableRow } from '@inhopp/contract/timetable';
import { useTranslation } from 'react-i18next';
import { useDirectory } from '@/hooks/common/useDirectory';
import { useDateWords } from '@/hooks/time/useDateWords';
import { capitalised } from '@/utils/dateWords';
import { dotted } from '@/utils/dotted';
import { useTimetableWords } from './useTimetableWords';

const aSunday = '2023-01-01';

export function useRowWords(row: TimetableRow): Record<'name' | 'when' | 'where', string> {
  const { t } = useTranslation();
  const words = useDateWords();
  const { gymName } = useTimetableWords();
  const { concept, personName } = useDirectory();
  const { date, weekday, gymId, conceptId, coachId } = row;

  const day = date
    ? `${words.weekday(date)} ${words.fullDate(date)}`
    : weekday && words.longWeekday(addDays(aSunday, weekday));
  const bounds = (['from', 'until'] as const).flatMap((end) =>
    row[end] ? t(`reading.${end}`, { date: words.dayAndMonth(row[end]) }) : [],
  );
  const times = [row.startTime, row.endTime].filter(Boolean).join('–');
  return {
    name: conceptId ? concept(conceptId).name : row.concept,
    when: dotted(capitalised(day || ''), times, bounds.join(' ')),
    where: dotted(gymId ? gymName(gymId) : row.gym, row.room, coachId && personName(coachId)),
  };
}
