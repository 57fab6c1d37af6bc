import type { Language } from '@inhopp/contract/choices';
import { dayFormat, shortDayFormat } from '@inhopp/contract/dateText';
import { daysBetween } from '@inhopp/contract/days';
import type { DateRange } from '@inhopp/contract/sessions';
import type { TFunction } from 'i18next';
import { dayIn, type Instant, minutesBetween, sameYear, timeIn, weekNumber } from './days';

export interface DateWords {
  /** 18:00 */
  time: (instant: Instant, zone: string) => string;
  /** 18:00–18:45 */
  timeSpan: (span: { start: Instant; end: Instant }, zone: string) => string;
  /** Tuesday 12 January */
  longDay: (day: string) => string;
  /** To stand alone: Tuesday 12 January, with the year unless it is this one */
  fullDay: (day: string, today: string) => string;
  /** Sat 16 Jan */
  shortDay: (day: string) => string;
  /** 9 Jan */
  dayAndMonth: (day: string) => string;
  /** 9 Jan 2027 */
  fullDate: (day: string) => string;
  /** Mon */
  weekday: (day: string) => string;
  /** Monday */
  longWeekday: (day: string) => string;
  /** January, with a capital in Swedish too */
  month: (day: string) => string;
  /** Week 2 */
  week: (day: string) => string;
  /** 11–17 January, or 28 Dec – 3 Jan */
  daySpan: (range: DateRange) => string;
  /** Today, Tomorrow, Yesterday or nothing */
  nearDay: (day: string, today: string) => string | undefined;
  /** Today, or Sat 16 Jan */
  day: (day: string, today: string) => string;
  /** To stand alone: "Today, 18:00" or "Sat 16 Jan, 10:00" */
  moment: (instant: Instant, zone: string, now: Instant) => string;
  /** Within a sentence: "tomorrow 06:30" or "Sat 16 Jan 10:00" */
  momentInText: (instant: Instant, zone: string, now: Instant) => string;
  /** 4 h 15 min */
  duration: (minutes: number) => string;
  /** In 2 h, Now, or 5 min ago */
  relative: (instant: Instant, now: Instant) => string;
}

const nearDays = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export function dateWordsIn(language: Language, t: TFunction): DateWords {
  const written = (pattern: string): ((day: string) => string) => dayFormat(language, pattern);
  const longDay = written('EEEE d MMMM');
  const shortDay = shortDayFormat(language);
  const dayAndMonth = written('d MMM');
  const dayAndLongMonth = written('d MMMM');
  const month = written('LLLL');

  const nearDay: DateWords['nearDay'] = (day, today) => {
    const key = nearDays[daysBetween(today, day) + 1];
    return key && t(key);
  };
  const day: DateWords['day'] = (date, today) =>
    nearDay(date, today) ?? capitalised(shortDay(date));

  const roughly = (minutes: number): string => {
    if (minutes < 60) return t('common.minutes', { count: minutes });
    const hours = Math.round(minutes / 60);
    return hours < 24
      ? t('dates.hours', { hours })
      : t('dates.days', { count: Math.round(hours / 24) });
  };

  return {
    time: timeIn,
    timeSpan: ({ start, end }, zone) => `${timeIn(start, zone)}–${timeIn(end, zone)}`,
    longDay,
    fullDay: (date, today) =>
      capitalised(longDay(date)) + (sameYear(date, today) ? '' : ` ${date.slice(0, 4)}`),
    shortDay,
    dayAndMonth,
    fullDate: written('d MMM yyyy'),
    weekday: written('EEE'),
    longWeekday: written('EEEE'),
    month: (date) => capitalised(month(date)),
    week: (date) => t('dates.week', { number: weekNumber(date) }),
    daySpan({ from, to }) {
      if (from === to) return dayAndLongMonth(to);
      return from.slice(0, 7) === to.slice(0, 7)
        ? `${Number(from.slice(8))}–${dayAndLongMonth(to)}`
        : `${dayAndMonth(from)} – ${dayAndMonth(to)}`;
    },
    nearDay,
    day,
    moment: (instant, zone, now) =>
      `${day(dayIn(instant, zone), dayIn(now, zone))}, ${timeIn(instant, zone)}`,
    momentInText(instant, zone, now) {
      const date = dayIn(instant, zone);
      return `${nearDay(date, dayIn(now, zone))?.toLowerCase() ?? shortDay(date)} ${timeIn(instant, zone)}`;
    },
    duration(total) {
      const hours = Math.floor(total / 60);
      const minutes = total % 60;
      if (!hours) return t('common.minutes', { count: minutes });
      return minutes ? t('dates.hoursAndMinutes', { hours, minutes }) : t('dates.hours', { hours });
    },
    relative(instant, now) {
      const minutes = minutesBetween(now, instant);
      if (minutes === 0) return t('dates.now');
      return t(minutes > 0 ? 'dates.ahead' : 'dates.ago', { span: roughly(Math.abs(minutes)) });
    },
  };
}
