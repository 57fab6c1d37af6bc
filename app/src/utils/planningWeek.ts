import type { GymEvent } from '@inhopp/contract/events';
import type { ClosedDay } from '@inhopp/contract/planning';
import type { DateRange, Session } from '@inhopp/contract/sessions';
import { daysOf } from './days';
import { isCancelled } from './sessionRules';

export type WeekFilter = 'all' | 'unstaffed' | 'swap_requested';

export const criteriaFields = ['coachId', 'conceptId', 'room'] as const;

/** What a session must have, to be shown. */
export type Criteria = Partial<Record<(typeof criteriaFields)[number], string | null>>;

export interface WeekView {
  gymId: string;
  /** Any day of the week. */
  day: string;
  filter: WeekFilter;
  criteria: Criteria;
}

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

export const hasCriteria = (criteria: Criteria): boolean => Object.values(criteria).some(Boolean);

export const meetsCriteria = (session: Session, criteria: Criteria): boolean =>
  criteriaFields.every((field) => !criteria[field] || session[field] === criteria[field]);

export const isFiltered = ({ filter, criteria }: WeekView): boolean =>
  filter !== 'all' || hasCriteria(criteria);

/** Cancelled sessions are shown, but not counted. */
export function countByFilter(sessions: Session[]): Record<WeekFilter, number> {
  const count = (filter: WeekFilter): number =>
    sessions.filter((session) => passesFilter(session, filter) && !isCancelled(session)).length;
  return {
    all: count('all'),
    unstaffed: count('unstaffed'),
    swap_requested: count('swap_requested'),
  };
}

export function plannedDays(
  range: DateRange,
  sessions: Session[],
  eventsByDay: Partial<Record<string, GymEvent[]>>,
): PlannedDay[] {
  return daysOf(range).map((day) => {
    const events = eventsByDay[day] ?? [];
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
