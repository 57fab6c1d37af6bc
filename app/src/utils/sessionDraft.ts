import { addDays, daysBetween } from '@inhopp/contract/days';
import { limits } from '@inhopp/contract/limits';
import type { Session } from '@inhopp/contract/sessions';
import { dayIn, isDay, timeIn } from './days';

/** A session as its form holds it: in the gym's own time, with '' for what is not filled in. */
export interface SessionDraft {
  gymId: string;
  conceptId: string;
  room: string;
  date: string;
  startTime: string;
  endTime: string;
  endsNextDay: boolean;
  repeatUntil: string | null;
  coachId: string | null;
}

type Hours = Pick<SessionDraft, 'startTime' | 'endTime' | 'endsNextDay'>;

const defaultHours: Hours = { startTime: '18:00', endTime: '19:00', endsNextDay: false };
const defaultTermWeeks = 20;
const dayMinutes = 24 * 60;

export const newDraft = (
  given: Pick<SessionDraft, 'gymId' | 'conceptId' | 'date'>,
): SessionDraft => ({ ...given, ...defaultHours, room: '', repeatUntil: null, coachId: null });

/** The first day on which a new draft's hours are still to come. */
export const firstOpenDay = (now: number, zone: string): string =>
  addDays(dayIn(now, zone), timeIn(now, zone) < defaultHours.startTime ? 0 : 1);

export function draftOfSession(session: Session, zone: string): SessionDraft {
  const { gymId, conceptId, room, date, start, end, coachId } = session;
  return {
    gymId,
    conceptId,
    room,
    date,
    startTime: timeIn(start, zone),
    endTime: timeIn(end, zone),
    endsNextDay: dayIn(end, zone) > date,
    repeatUntil: null,
    coachId,
  };
}

const minuteOf = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const timeAt = (minute: number): string => new Date(minute * 60_000).toISOString().slice(11, 16);

/** Minutes by the clock, or 0 while the hours make no session. */
export function lengthOf({ startTime, endTime, endsNextDay }: Hours): number {
  if (!startTime || !endTime) return 0;
  return Math.max(0, minuteOf(endTime) + (endsNextDay ? dayMinutes : 0) - minuteOf(startTime));
}

/** A session keeps its length when its start moves, also past midnight. */
export function startingAt(startTime: string, before: Hours): Partial<Hours> {
  const length = lengthOf(before);
  if (!startTime) return { startTime };
  if (!length) return { startTime, ...endingAt(before.endTime, { ...before, startTime }) };
  const end = minuteOf(startTime) + length;
  return { startTime, endTime: timeAt(end % dayMinutes), endsNextDay: end >= dayMinutes };
}

/** An early end may be a slip, so it never turns "ends next day" on by itself. */
export const endingAt = (endTime: string, before: Hours): Partial<Hours> => ({
  endTime,
  endsNextDay: before.endsNextDay && endTime <= before.startTime,
});

export const couldEndNextDay = ({ startTime, endTime }: Hours): boolean =>
  endTime !== '' && endTime <= startTime;

export const startsInPast = (
  { date, startTime }: SessionDraft,
  now: number,
  zone: string,
): boolean =>
  !!date && !!startTime && `${date} ${startTime}` < `${dayIn(now, zone)} ${timeIn(now, zone)}`;

/** The days that a series from this date may end on. */
export const repeatRange = (date: string): { min: string; max: string } | undefined =>
  isDay(date) ? { min: addDays(date, 7), max: addDays(date, limits.repeatDays) } : undefined;

function canRepeatUntil(date: string, until: string): boolean {
  const range = repeatRange(date);
  return !!range && until >= range.min && until <= range.max;
}

export function suggestedEnd(date: string, termEnd = ''): string {
  if (canRepeatUntil(date, termEnd)) return termEnd;
  return isDay(date) ? addDays(date, (defaultTermWeeks - 1) * 7) : '';
}

/** How many sessions a new draft makes. */
export const weeklyCount = ({ date, repeatUntil }: SessionDraft): number =>
  repeatUntil && canRepeatUntil(date, repeatUntil)
    ? Math.floor(daysBetween(date, repeatUntil) / 7) + 1
    : 1;

/** Typing narrows the suggestions. Once a room is chosen, the others are one tap away. */
export function roomsLike(typed: string, rooms: string[]): string[] {
  const sought = typed.trim().toLowerCase();
  return rooms.includes(typed)
    ? rooms
    : rooms.filter((room) => room.toLowerCase().includes(sought));
}
