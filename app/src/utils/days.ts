import type { Instant } from '@inhopp/contract/dateText';
import { addDays, daysBetween, weekdayOf } from '@inhopp/contract/days';
import type { DateRange } from '@inhopp/contract/sessions';
import { getISOWeek } from 'date-fns/getISOWeek';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export { dayIn, type Instant, timeIn } from '@inhopp/contract/dateText';

/** The day by the device's own clock, which is what its pickers go by. */
export const deviceDay = (date = new Date()): string => lightFormat(date, 'yyyy-MM-dd');

/** Noon exists on every day in every zone, which midnight does not. */
export const noonOf = (day: string): Date => new Date(`${day}T12:00:00`);

export const minutesBetween = (start: Instant, end: Instant): number =>
  Math.round((new Date(end).getTime() - new Date(start).getTime()) / 60_000);

export const daysOf = ({ from, to }: DateRange): string[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

export const isWithin = (day: string, { from, to }: DateRange): boolean => day >= from && day <= to;

export const sameYear = (day: string, other: string): boolean =>
  day.slice(0, 4) === other.slice(0, 4);

/** Monday to Sunday. */
export function weekOf(day: string): DateRange {
  const from = addDays(day, 1 - weekdayOf(day));
  return { from, to: addDays(from, 6) };
}

export function firstOfMonth(day: string, monthsAhead = 0): string {
  const first = new Date(`${day.slice(0, 7)}-01`);
  first.setUTCMonth(first.getUTCMonth() + monthsAhead);
  return first.toISOString().slice(0, 10);
}

export const weekNumber = (day: string): number => getISOWeek(parseISO(day));

export const isDay = (text: string): boolean =>
  /^20\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(parseISO(text).getTime());
