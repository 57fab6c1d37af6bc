import { addDays, daysBetween } from '@inhopp/contract/days';
import { limits } from '@inhopp/contract/limits';
import type { NewSession } from '@inhopp/contract/planning';
import type { DateRange, Session } from '@inhopp/contract/sessions';
import { toInstant, toWallClock } from '../../platform/localTime';
import { Problem } from '../../platform/problem';

/** A session's time as the gym's clock shows it. */
export type Slot = Pick<NewSession, 'date' | 'startTime' | 'endTime' | 'endsNextDay'>;
export type Period = Pick<Session, 'date' | 'start' | 'end'>;

export const hourMs = 3_600_000;
const longestSessionMs = 24 * hourMs;

export function toPeriod(
  { date, startTime, endTime, endsNextDay }: Slot,
  timezone: string,
): Period {
  const start = toInstant({ date, time: startTime }, timezone);
  const end = toInstant({ date: endsNextDay ? addDays(date, 1) : date, time: endTime }, timezone);
  if (end <= start) throw new Problem('end_before_start', { date });
  if (Date.parse(end) - Date.parse(start) > longestSessionMs)
    throw new Problem('too_long', { date });
  return { date, start, end };
}

export function toSlot({ date, start, end }: Period, timezone: string): Slot {
  const ends = toWallClock(end, timezone);
  return {
    date,
    startTime: toWallClock(start, timezone).time,
    endTime: ends.time,
    endsNextDay: ends.date > date,
  };
}

export function checkRange({ from, to }: DateRange, days: number = limits.rangeDays): void {
  if (to < from) throw new Problem('range_reversed');
  if (daysBetween(from, to) > days) throw new Problem('range_too_long', { days });
}

/** `from`, and the same weekday up to and including `to`. */
export function weeklyDates(from: string, to: string): string[] {
  checkRange({ from, to }, limits.repeatDays);
  const length = Math.floor(daysBetween(from, to) / 7) + 1;
  return Array.from({ length }, (_, week) => addDays(from, week * 7));
}
