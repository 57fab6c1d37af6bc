import { addDays } from '@inhopp/contract/days';
import type { DateRange } from '@inhopp/contract/sessions';
import { firstOfMonth, isWithin, weekOf } from './days';

export type CalendarView = 'week' | 'month';

/** The whole weeks that cover the day's month. */
export const monthPageOf = (day: string): DateRange => ({
  from: weekOf(firstOfMonth(day)).from,
  to: weekOf(addDays(firstOfMonth(day, 1), -1)).to,
});

/** The day to select after turning the calendar: today if it is on the new page. */
export function turnPage(day: string, view: CalendarView, step: 1 | -1, today: string): string {
  if (view === 'month') {
    const first = firstOfMonth(day, step);
    return first === firstOfMonth(today) ? today : first;
  }
  const sameWeekday = addDays(day, 7 * step);
  return isWithin(today, weekOf(sameWeekday)) ? today : sameWeekday;
}
