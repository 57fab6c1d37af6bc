import type { DateRange } from '@inhopp/contract/sessions';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { getISOWeek } from 'date-fns/getISOWeek';
import { parseISO } from 'date-fns/parseISO';

// A day is a `yyyy-MM-dd` string. It has no time zone, and days compare as text.

/** An ISO string, or milliseconds since 1970. */
export type Instant = string | number;

const dayMs = 86_400_000;
const mostOffsets = 5_000;
const offsets = new Map<string, number>();

function offsetAt(time: number, zone: string): number {
  const key = `${zone} ${time}`;
  let offset = offsets.get(key);
  if (offset === undefined) {
    offset = getTimezoneOffset(formatInTimeZone(time, zone, 'xxx'));
    if (offsets.size >= mostOffsets) offsets.clear();
    offsets.set(key, offset);
  }
  return offset;
}

// Formatting the time itself is an hour off when the device's own zone skips that hour.
function wallClock(instant: Instant, zone: string): string {
  const time = new Date(instant).getTime();
  const midnight = Math.floor(time / dayMs) * dayMs;
  // Looking up an offset is slow, so one serves a whole day unless the clocks change in it.
  const steady = offsetAt(midnight, zone) === offsetAt(midnight + dayMs, zone);
  return new Date(time + offsetAt(steady ? midnight : time, zone)).toISOString();
}

export const dayIn = (instant: Instant, zone: string): string =>
  wallClock(instant, zone).slice(0, 10);

/** `18:00` */
export const timeIn = (instant: Instant, zone: string): string =>
  wallClock(instant, zone).slice(11, 16);

export const shiftDay = (day: string, days: number): string =>
  new Date(Date.parse(day) + days * dayMs).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / dayMs;

export const minutesBetween = (start: Instant, end: Instant): number =>
  Math.round((new Date(end).getTime() - new Date(start).getTime()) / 60_000);

export const daysOf = ({ from, to }: DateRange): string[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => shiftDay(from, index));

export const isWithin = (day: string, { from, to }: DateRange): boolean => day >= from && day <= to;

export const sameYear = (day: string, other: string): boolean =>
  day.slice(0, 4) === other.slice(0, 4);

/** Monday to Sunday. */
export function weekOf(day: string): DateRange {
  const from = shiftDay(day, -((new Date(day).getUTCDay() + 6) % 7));
  return { from, to: shiftDay(from, 6) };
}

export const weekNumber = (day: string): number => getISOWeek(parseISO(day));

export const isDay = (text: string): boolean =>
  /^20\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(parseISO(text).getTime());
