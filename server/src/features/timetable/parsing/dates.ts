import { addDays, daysBetween, weekdayOf } from '@inhopp/contract/days';
import { dateOrders, type DateOrder } from '@inhopp/contract/timetableReading';

type Parts = [year: string | undefined, month: string | number, day: string];

/** A date as written, by what it would mean in each order. */
export type WrittenDate = Partial<Record<DateOrder, Parts>>;

const monthNames = [
  'january januari',
  'february februari',
  'march mars',
  'april',
  'may maj',
  'june juni',
  'july juli',
  'augusti',
  'september',
  'october oktober',
  'november',
  'december',
].map((names) => names.split(' '));

const excelDayZero = '1899-12-30';
const yearsInReach = 5;

const inAnyOrder = (parts: Parts): WrittenDate =>
  Object.fromEntries(dateOrders.map((order) => [order, parts]));

function withMonthName(text: string): WrittenDate | undefined {
  const words = text.replace(/(?<=\d)(st|nd|rd|th|:[ae])\b|\b(den|the|of)\b/g, '');
  const spaced = words.match(/\d+|[^\d\s.,/-]+/g)?.join(' ') ?? '';
  const { day, name, year } =
    (
      /^(?<year>\d{4}) (?<name>[a-z]{3,}) (?<day>\d\d?)$/.exec(spaced) ??
      /^(?<day>\d\d?) (?<name>[a-z]{3,})(?: (?<year>\d\d|\d{4}))?$/.exec(spaced) ??
      /^(?<name>[a-z]{3,}) (?<day>\d\d?)(?: (?<year>\d\d|\d{4}))?$/.exec(spaced)
    )?.groups ?? {};
  if (!day || !name) return undefined;
  const month = monthNames.findIndex((names) => names.some((full) => full.startsWith(name))) + 1;
  return month ? inAnyOrder([year, month, day]) : undefined;
}

function inFigures(text: string): WrittenDate | undefined {
  const [, year, month, day] =
    /^(\d{4})[-/. ](\d\d?)[-/. ](\d\d?)$/.exec(text) ?? /^(20\d\d)(\d\d)(\d\d)$/.exec(text) ?? [];
  if (month && day) return inAnyOrder([year, month, day]);
  if (/^[45]\d{4}$/.test(text)) return inFigures(addDays(excelDayZero, Number(text)));

  const [, first, second, third] =
    /^(\d\d?)[-/.] ?(\d\d?)(?:[-/.] ?| -?)(\d\d|\d{4})$/.exec(text) ??
    /^(\d\d?)\/(\d\d?)$/.exec(text) ??
    [];
  if (!first || !second) return undefined;
  return {
    dayFirst: [third, second, first],
    monthFirst: [third, first, second],
    ...(third?.length === 2 && !text.includes('/') && { yearFirst: [first, second, third] }),
  };
}

export const readDate = (text: string): WrittenDate | undefined =>
  inFigures(text) ?? withMonthName(text);

const yearOf = (date: string): number => Number(date.slice(0, 4));

function calendarDate(year: number, month: number, day: number): string | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && year >= 2000 && year < 2100;
  return exists ? date.toISOString().slice(0, 10) : undefined;
}

function nearestYear(
  today: string,
  inYear: (year: number) => string | undefined,
): string | undefined {
  return [1, 0, -1]
    .map((years) => inYear(yearOf(today) + years))
    .find((date) => date && Math.abs(daysBetween(today, date)) <= 186);
}

/** Nothing if there is no such day. A date without a year is the one nearest to today. */
export function dateIn(written: WrittenDate, order: DateOrder, today: string): string | undefined {
  const [year, month, day] = written[order] ?? [];
  const inYear = (full: number): string | undefined =>
    calendarDate(full, Number(month), Number(day));
  if (!year) return nearestYear(today, inYear);
  if (year.length === 4) return inYear(Number(year));
  const full = 2000 + Number(year);
  return Math.abs(full - yearOf(today)) <= yearsInReach ? inYear(full) : undefined;
}

/** That weekday of the nearest ISO week with the number in "12" or "v. 12". */
export function dateInWeek(text: string, weekday: number, today: string): string | undefined {
  const week = Number(/^(?:v|w|vecka|week)?\.? ?(\d\d?)$/i.exec(text)?.[1]);
  if (!week) return undefined;
  const thursday = nearestYear(today, (year) => {
    const inFirstWeek = `${year}-01-04`;
    const date = addDays(inFirstWeek, 4 - weekdayOf(inFirstWeek) + (week - 1) * 7);
    return yearOf(date) === year ? date : undefined;
  });
  return thursday && addDays(thursday, weekday - 4);
}
