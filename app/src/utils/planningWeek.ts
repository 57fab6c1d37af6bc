import type { GymEvent } from '@inhopp/contract/events';
import type { ClosedDay } from '@inhopp/contract/planning';
import type { DateRange, Session } from '@inhopp/contract/sessions';
import { daysOf } from './days';
import { isCancelled } from './sessionRules';

export type WeekFilter = 'all' | 'unstaffed' | 'swap_requested';

export type DayItem = Session | GymEvent;

export type ClosedAt = ClosedDay & { gymId: string };

export interface PlannedDay {
  day: string;
  closed?: ClosedAt;
  /** In order of start. */
  entries: DayItem[];
}

export const isBlank = ({ entries, closed }: PlannedDay): boolean =>
  entries.length === 0 && !closed;

export const isSession = (entry: DayItem): entry is Session => 'status' in entry;

export const passesFilter = ({ status }: Session, filter: WeekFilter): boolean =>
  filter === 'all' || status === filter;

/** Cancelled sessions are shown, but not counted. */
export const countMatching = (sessions: Session[], filter: WeekFilter): number =>
  sessions.filter((session) => passesFilter(session, filter) && !isCancelled(session)).length;

/** The sessions are those that the filter shows. A filter also hides the events. */
export function plannedDays(
  range: DateRange,
  sessions: Session[],
  eventsByDay: Partial<Record<string, GymEvent[]>>,
  filter: WeekFilter,
): PlannedDay[] {
  return daysOf(range).map((day) => {
    const events = (filter === 'all' && eventsByDay[day]) || [];
    const entries = [...events, ...sessions.filter(({ date }) => date === day)];
    return { day, entries: entries.sort((a, b) => Date.parse(a.start) - Date.parse(b.start)) };
  });
}

export const withClosures = (days: PlannedDay[], closures: ClosedAt[]): PlannedDay[] =>
  days.map((planned) => ({
    ...planned,
    closed: closures.find(({ date }) => date === planned.day),
  }));

/** Tells a day's entries apart, and is the same for a repeating session from week to week. */
export function slotOf(entry: DayItem, entries: DayItem[]): string {
  if (!isSession(entry) || !entry.seriesId) return entry.id;
  const first = entries.find((other) => isSession(other) && other.seriesId === entry.seriesId);
  return entry === first ? entry.seriesId : entry.id;
}

/** With so few rows above it, a day is in view anyway. */
const fewRows = 2;

/** Whether a list must fold the days before one, to open at it. */
export function foldsBefore(days: PlannedDay[], opening: string): boolean {
  const earlier = days.flatMap(({ day, entries }) => (day < opening ? entries : []));
  return (
    earlier.length > fewRows &&
    days.some(({ day, entries }) => day >= opening && entries.length > 0)
  );
}
