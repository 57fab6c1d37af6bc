import { addDays, daysBetween } from '@inhopp/contract/days';
import type { CoachHours, HoursEntry } from '@inhopp/contract/hours';
import type { DateRange } from '@inhopp/contract/sessions';
import { sumBy } from 'es-toolkit/math/sumBy';
import { firstOfMonth } from './days';

export const counts = ['sessions', 'steppedIn', 'gaveAway', 'cancelled'] as const;
export type Count = (typeof counts)[number];
export type Totals = Pick<CoachHours, Count | 'minutes'>;

const partsBehind: Record<Count, HoursEntry['part'][]> = {
  sessions: ['led', 'stepped_in'],
  steppedIn: ['stepped_in'],
  gaveAway: ['gave_away'],
  cancelled: ['cancelled'],
};

export const entriesBehind = (count: Count, entries: HoursEntry[]): HoursEntry[] =>
  entries.filter(({ part }) => partsBehind[count].includes(part));

const totalsBy = (rows: { minutes: number }[], countOf: (count: Count) => number): Totals => ({
  minutes: sumBy(rows, ({ minutes }) => minutes),
  sessions: countOf('sessions'),
  steppedIn: countOf('steppedIn'),
  gaveAway: countOf('gaveAway'),
  cancelled: countOf('cancelled'),
});

export const totalsOfCoach = (entries: HoursEntry[]): Totals =>
  totalsBy(entries, (count) => entriesBehind(count, entries).length);

export const totalsOfTeam = (coaches: CoachHours[]): Totals =>
  totalsBy(coaches, (count) => sumBy(coaches, (coach) => coach[count]));

/** 14:15 */
export const asHours = (minutes: number): string =>
  `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;

export const monthOf = (day: string): DateRange => ({
  from: firstOfMonth(day),
  to: addDays(firstOfMonth(day, 1), -1),
});

const monthsLater = (day: string, months: number): string =>
  addDays(firstOfMonth(day, months), Number(day.slice(8)) - 1);

/** The next period or the one before. One that runs from the 16th to the 15th keeps those days. */
export function stepPeriod({ from, to }: DateRange, step: 1 | -1): DateRange {
  if (from.slice(8) <= '28' && monthsLater(from, 1) === addDays(to, 1))
    return { from: monthsLater(from, step), to: addDays(monthsLater(from, step + 1), -1) };
  const days = step * (daysBetween(from, to) + 1);
  return { from: addDays(from, days), to: addDays(to, days) };
}
