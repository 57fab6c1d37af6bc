import { addDays } from '@inhopp/contract/days';
import type { PlannedWeek } from '@inhopp/contract/timetable';

const busiest = (weeks: PlannedWeek[]): PlannedWeek | undefined =>
  weeks.reduce<PlannedWeek | undefined>(
    (best, week) => (best && best.sessions > week.sessions ? best : week),
    undefined,
  );

/**
 * The week to copy and the Monday to begin on, as the admin most likely wants them: a full week
 * from the end of what is planned, and the week after that end. A stray event later on is no term.
 */
export function likelyNextTerm(
  weeks: PlannedWeek[],
  nextMonday: string,
): { weekOf?: string; from: string } {
  const least = (busiest(weeks)?.sessions ?? 0) / 4;
  const lastWeeks = weeks.filter(({ sessions }) => sessions >= least).slice(-4);
  const after = lastWeeks.map(({ monday }) => addDays(monday, 7)).at(-1) ?? nextMonday;
  return { weekOf: busiest(lastWeeks)?.monday, from: after > nextMonday ? after : nextMonday };
}
