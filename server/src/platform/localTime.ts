import { Temporal } from 'temporal-polyfill';
import { Problem } from './problem';

export interface WallClock {
  date: string;
  time: string;
}

const dayMs = 86_400_000;

export const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * dayMs).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / dayMs;

/** A time that exists twice means the first. One that the clocks skip is refused. */
export function toInstant({ date, time }: WallClock, timezone: string): string {
  const wanted = Temporal.PlainDateTime.from(`${date}T${time}`);
  const zoned = wanted.toZonedDateTime(timezone, { disambiguation: 'earlier' });
  if (!wanted.equals(zoned)) throw new Problem('time_does_not_exist', { date, time });
  return new Date(zoned.epochMilliseconds).toISOString();
}

export function toWallClock(instant: string, timezone: string): WallClock {
  const local = Temporal.Instant.from(instant).toZonedDateTimeISO(timezone).toString();
  return { date: local.slice(0, 10), time: local.slice(11, 16) };
}
