// How days and times are written, on the screens and in notifications alike.
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { sv } from 'date-fns/locale/sv';
import { parseISO } from 'date-fns/parseISO';
import { memoize } from 'es-toolkit/function/memoize';
import type { Language } from './choices';
import { dayMs } from './days';

/** An ISO string, or milliseconds since 1970. */
export type Instant = string | number;

const offsetAt = (time: number, zone: string): number =>
  getTimezoneOffset(formatInTimeZone(time, zone, 'xxx'));

const midnightOffsets = memoize((zone: string) => memoize((time: number) => offsetAt(time, zone)));

/** Looking up an offset is slow, so one serves a week, or else a day, in which it stays the same. */
function sharedOffsetAt(time: number, zone: string): number {
  const atMidnight = midnightOffsets(zone);
  for (const span of [7 * dayMs, dayMs]) {
    const start = Math.floor(time / span) * span;
    const offset = atMidnight(start);
    if (offset === atMidnight(start + span)) return offset;
  }
  return offsetAt(time, zone);
}

// Formatting the time itself is an hour off when the device's own zone skips that hour.
function wallClock(instant: Instant, zone: string): string {
  const time = new Date(instant).getTime();
  return new Date(time + sharedOffsetAt(time, zone)).toISOString();
}

export const dayIn = (instant: Instant, zone: string): string =>
  wallClock(instant, zone).slice(0, 10);

/** `18:00` */
export const timeIn = (instant: Instant, zone: string): string =>
  wallClock(instant, zone).slice(11, 16);

const locales = { sv, en: enGB };

/** Writes a day by a date-fns pattern, without the full stop that ends a Swedish short month. */
export const dayFormat = (language: Language, pattern: string): ((day: string) => string) =>
  memoize((day: string) =>
    format(parseISO(day), pattern, { locale: locales[language] }).replace('.', ''),
  );

/** Tue 12 Jan */
export const shortDayFormat = memoize((language: Language) => dayFormat(language, 'EEE d MMM'));
