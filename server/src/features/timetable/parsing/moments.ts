import { memoize } from 'es-toolkit';
import { readDate, type WrittenDate } from './dates';
import { listedTimes, readTimes, timeInText } from './times';

export interface Day {
  text: string;
  /** Monday is 1. */
  weekdays: number[];
  date?: WrittenDate;
}

const weekdayNames = [
  'mondays måndagar mandag',
  'tuesdays tisdagar',
  'wednesdays weds onsdagar',
  'thursdays torsdagar',
  'fridays fredagar',
  'saturdays lördagar lordag',
  'sundays söndagar sondag',
];

/** Every name, and every way to cut one short down to two letters. */
const weekdayByName = new Map(
  weekdayNames.flatMap((names, index) =>
    names
      .split(' ')
      .flatMap((name) => [...name].map((_, end) => [name.slice(0, end + 2), index + 1] as const)),
  ),
);

const weekdayGroups: [RegExp, string][] = [
  [/weekdays|vardagar/, 'mon-fri'],
  [/weekends?|helg(er)?/, 'sat-sun'],
  [/daily|every day|dagligen|(alla|varje) dag(ar)?/, 'mon-sun'],
  [/^(every|varje) /, ''],
  [/\.? ?- ?| (to|till) /g, '-'],
];

/** "Monday", "Mon, Wed & Fri" or "mån–fre". */
function readWeekdays(text: string): number[] | undefined {
  const weekdays = new Set<number>();
  const list = weekdayGroups.reduce((sofar, [words, range]) => sofar.replace(words, range), text);
  for (const item of list.split(/[\s.,;:/&+]+/)) {
    if (['', 'and', 'och'].includes(item)) continue;
    const named = item.split('-').map((name) => weekdayByName.get(name) ?? 0);
    const [first = 0, last = first] = named;
    if (named.includes(0)) return undefined;
    const span = Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, days) => first + days);
    for (const day of named.length === 2 ? span : named) weekdays.add(((day - 1) % 7) + 1);
  }
  return weekdays.size > 0 ? [...weekdays] : undefined;
}

/** Weekdays, a date, or both, as in "tisdag 12 januari". A file repeats its cells a lot. */
export const readDay = memoize((text: string): Day | undefined => {
  if (!text) return undefined;
  const plain = text.toLowerCase().replace(/[\p{Pd}−]/gu, '-');
  if (!/\d/.test(plain)) {
    const weekdays = readWeekdays(plain);
    return weekdays && { text, weekdays };
  }
  const [word = ''] = plain.match(/\p{L}+/gu)?.filter((name) => weekdayByName.has(name)) ?? [];
  const weekday = weekdayByName.get(word);
  const date = readDate(plain.replace(word, '').replace(/^[ .,:()-]+|[ .,:()-]+$/g, ''));
  return date && { text, weekdays: weekday ? [weekday] : [], date };
});

const timeAfterDay = /(?: |(?<=\d)T)((?:kl\.? ?|at )?\d\d?(?:[:.]\d\d(?!\.\d)| ?[ap]\.?m\b).*)$/i;

const instant = /^\d{4}-\d\d-\d\d[T ][\d:.]+(Z|[+-]\d\d:?\d\d)$/;

/** As a booking system exports it. "2027-01-12 10:00-11:00" is a range, and not one of these. */
export const isInstant = (cell: string): boolean =>
  instant.test(cell) && !/ \d\d:\d\d-/.test(cell) && !Number.isNaN(Date.parse(cell));

/** Some programs write a mere date as its midnight. */
export const isTimedInstant = (cell: string): boolean =>
  isInstant(cell) && cell.slice(11, 16) !== '00:00';

/** Splits a cell such as "2027-01-12 18:00" or "Måndag 18.00–19.00". Either part can be missing. */
export function readMoment(cell: string): { day?: Day; time: string } {
  const whole = readDay(cell);
  if (whole) return { day: whole, time: '' };
  // In another zone, the time and perhaps the day are not the gym's.
  const match = isTimedInstant(cell) ? null : timeAfterDay.exec(cell);
  const day = match && readDay(cell.slice(0, match.index));
  return day ? { day, time: match[1] ?? '' } : { time: cell };
}

/** Whether a cell is clearly a time. A bare number is not. */
export function hasTime(cell: string): boolean {
  if (!/\d/.test(cell) || /^\d+$/.test(cell)) return false;
  return isTimedInstant(cell) || Boolean(readTimes(readMoment(cell).time) ?? listedTimes(cell)[0]);
}

export const holdsTime = (cell: string): boolean => timeInText.test(cell) || hasTime(cell);

export const isMoment = (cell: string): boolean => hasTime(cell) || readDay(cell) !== undefined;

export const isWords = (cell: string): boolean => /\p{L}{2}/u.test(cell) && !isMoment(cell);
