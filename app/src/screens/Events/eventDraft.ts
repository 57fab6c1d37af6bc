import { addDays, daysBetween } from '@inhopp/contract/days';
import type { EventEdit, EventInput, GymEvent } from '@inhopp/contract/events';
import { changedFields } from '@/utils/changedFields';
import { dayIn, isDay, timeIn } from '@/utils/days';

export const blankDraft = (gymId: string, today: string): EventInput => ({
  gymId,
  title: '',
  date: addDays(today, 1),
  startTime: '18:00',
  endDate: undefined,
  endTime: '20:00',
  place: '',
  description: '',
});

export function draftOf({ id: _, start, end, ...fields }: GymEvent, zone: string): EventInput {
  const [date, endDate] = [dayIn(start, zone), dayIn(end, zone)];
  return {
    ...fields,
    date,
    startTime: timeIn(start, zone),
    endDate: endDate === date ? undefined : endDate,
    endTime: timeIn(end, zone),
  };
}

export function editOf(before: EventInput, after: EventInput): EventEdit {
  // JSON drops undefined, so going back to one day is sent as null.
  const sendable = (draft: EventInput): EventEdit => ({ ...draft, endDate: draft.endDate ?? null });
  return changedFields(sendable(before), sendable(after));
}

/** An event of several days keeps its length when its first day moves. */
export function startingOn(date: string, before: EventInput): Partial<EventInput> {
  const { endDate } = before;
  if (!endDate || ![date, before.date, endDate].every(isDay)) return { date };
  return { date, endDate: addDays(endDate, daysBetween(before.date, date)) };
}

export function lasting(severalDays: boolean, { date }: EventInput): Partial<EventInput> {
  if (!severalDays) return { endDate: undefined };
  return { endDate: isDay(date) ? addDays(date, 1) : '' };
}
