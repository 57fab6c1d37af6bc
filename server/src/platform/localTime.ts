import { Problem } from './problem';
import { remembered } from './remembered';

export interface WallClock {
  date: string;
  time: string;
}

const dayMs = 86_400_000;

export const addDays = (date: string, days: number): string =>
  new Date(Date.parse(date) + days * dayMs).toISOString().slice(0, 10);

export const daysBetween = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / dayMs;

const offsetFormat = remembered(
  (timeZone) =>
    new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset', second: 'numeric' }),
);

/** How far the zone's clocks are ahead of UTC at that moment, in milliseconds. */
function offsetAt(epochMs: number, timezone: string): number {
  const [, offset] = offsetFormat(timezone).format(epochMs).split('GMT');
  return offset ? -Date.parse(`1970-01-01T00:00${offset}`) : 0;
}

/** A time that exists twice means the first. One that the clocks skip is refused. */
export function toInstant({ date, time }: WallClock, timezone: string): string {
  const shown = Date.parse(`${date}T${time}Z`);
  // Around a change of the clocks, these give the old offset and then the new.
  for (const nearby of [shown - dayMs, shown + dayMs]) {
    const offset = offsetAt(nearby, timezone);
    if (offsetAt(shown - offset, timezone) === offset)
      return new Date(shown - offset).toISOString();
  }
  throw new Problem('time_does_not_exist', { date, time });
}

export function toWallClock(instant: string, timezone: string): WallClock {
  const epochMs = Date.parse(instant);
  const shown = new Date(epochMs + offsetAt(epochMs, timezone)).toISOString();
  return { date: shown.slice(0, 10), time: shown.slice(11, 16) };
}
