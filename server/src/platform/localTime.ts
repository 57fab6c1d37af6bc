import { memoize } from 'es-toolkit';
import { Temporal } from 'temporal-polyfill';
import { Problem } from './problem';

export interface WallClock {
  date: string;
  time: string;
}

const maxCachedDays = 10_000;

// Temporal takes 40 µs a time, which would double an import. One look-up serves a whole day.
const zonedDay = memoize((dayInZone: string) => {
  const start = Temporal.ZonedDateTime.from(dayInZone);
  const clocksChange = start.hoursInDay !== 24 || !start.toPlainDateTime().equals(dayInZone);
  return { startMs: start.epochMilliseconds, clocksChange };
});

function dayIn(date: string, timezone: string): ReturnType<typeof zonedDay> {
  if (zonedDay.cache.size > maxCachedDays) zonedDay.cache.clear();
  return zonedDay(`${date}[${timezone}]`);
}

/** A time that exists twice means the first. One that the clocks skip is refused. */
export function toInstant({ date, time }: WallClock, timezone: string): string {
  const { startMs, clocksChange } = dayIn(date, timezone);
  if (!clocksChange) return new Date(startMs + Date.parse(`1970-01-01T${time}Z`)).toISOString();

  const shown = Temporal.PlainDateTime.from(`${date}T${time}`);
  const zoned = shown.toZonedDateTime(timezone);
  if (!shown.equals(zoned)) throw new Problem('time_does_not_exist', { date, time });
  return new Date(zoned.epochMilliseconds).toISOString();
}

export function toWallClock(instant: string, timeZone: string): WallClock {
  const day = instant.slice(0, 10);
  const { startMs, clocksChange } = dayIn(day, timeZone);
  const guess = new Date(Date.parse(day) + Date.parse(instant) - startMs).toISOString();
  const isRight = !clocksChange && guess.startsWith(day);
  const shown = isRight ? guess : Temporal.Instant.from(instant).toString({ timeZone });
  return { date: shown.slice(0, 10), time: shown.slice(11, 16) };
}
