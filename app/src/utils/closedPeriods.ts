import { addDays } from '@inhopp/contract/days';
import type { ClosedDay } from '@inhopp/contract/planning';
import type { DateRange } from '@inhopp/contract/sessions';

type ClosedPeriod = DateRange & { reason: string };

/** Joins the days that follow one another and have the same reason. They must be in order. */
export function closedPeriods(days: ClosedDay[]): ClosedPeriod[] {
  const periods: ClosedPeriod[] = [];
  for (const { date, reason } of days) {
    const last = periods.at(-1);
    if (last?.reason === reason && addDays(last.to, 1) === date) last.to = date;
    else periods.push({ from: date, to: date, reason });
  }
  return periods;
}
