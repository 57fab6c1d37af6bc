import { useTranslation } from 'react-i18next';
import { useDirectory } from '@/hooks/common/useDirectory';
import { type Action, useAction } from '@/hooks/forms/useAction';
import { useDateWords, useLanguage } from '@/hooks/time/useDateWords';
import { printPage } from '@/services/print';
import { hues } from '@/theme';
import { capitalised } from '@/utils/dateWords';
import { weekOf } from '@/utils/days';
import { dotted } from '@/utils/dotted';
import { daysOfEvent } from '@/utils/eventDays';
import { hourBands } from '@/utils/hourBands';
import {
  criteriaFields,
  type DayItem,
  isSession,
  type PlannedDay,
  type WeekView,
} from '@/utils/planningWeek';
import { type ChartEntry, wallChart } from '@/utils/wallChart';
import { useCriterionName } from './useCriterionName';

/** Prints the week as it is shown, and names any filter in the heading. */
export function usePrintWeek(
  { gymId, day, filter, criteria }: WeekView,
  days: PlannedDay[] = [],
): Action<void> {
  const { t } = useTranslation();
  const language = useLanguage();
  const words = useDateWords();
  const nameOf = useCriterionName();
  const { gym, concept, personName } = useDirectory();
  const { name, timezone } = gym(gymId);

  function describe(entry: DayItem): ChartEntry {
    const hours = words.timeSpan(entry, timezone);
    if (!isSession(entry)) {
      const span = daysOfEvent(entry, timezone);
      const when = span.from === span.to ? hours : words.daySpan(span);
      return { when, title: entry.title, detail: entry.place, hue: hues.pink };
    }
    const { conceptId, coachId, room, status } = entry;
    const cancelled = status === 'cancelled';
    return {
      when: hours,
      title: concept(conceptId).name,
      detail: dotted(!cancelled && coachId && personName(coachId), room),
      warning: status === 'staffed' ? undefined : t(`session.status.${status}`),
      hue: hues[cancelled ? 'grey' : concept(conceptId).color],
      struck: cancelled,
    };
  }

  function print(): Promise<void> {
    const week = weekOf(day);
    const title = dotted(name, words.week(day));
    const subtitle = dotted(
      `${words.daySpan(week)} ${week.to.slice(0, 4)}`,
      filter !== 'all' && t(`session.status.${filter}`),
      ...criteriaFields.map((field) => criteria[field] && nameOf(field, criteria[field])),
    );
    const heads = days.map(({ day: date, closed }) => ({
      title: capitalised(`${words.longWeekday(date)} ${words.dayAndMonth(date)}`),
      note: closed && dotted(t('closeDays.isClosed'), closed.reason),
    }));
    const rows = hourBands(days, timezone)
      .flatMap((band) => band.rows)
      .map((row) => row.map((entries) => entries.map(describe)));
    return printPage({ title, language, ...wallChart({ title, subtitle, heads, rows }) });
  }

  return useAction(print, { worksOffline: true });
}
