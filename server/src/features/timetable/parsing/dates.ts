import { addDays, weekdayOf } from '@inhopp/contract/days';
import { dateOrders, type DateOrder } from '@inhopp/contract/timetableReading';
import { readTimes } from './times';

type Parts = [year: string | undefined, month: string | number, day: string];

/** A date as written, by what it would mean in each order. */
export type WrittenDate = Partial<Record<DateOrder, Parts>>;

/** How a file's dates are read. What it lacks is for the admin to say. */
export interface Calendar {
  today: string;
  order?: DateOrder;
  /** Dates with no year fall in the twelve months from this one. */
  year?: number;
  firstMonth?: number;
}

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
  // 10-11.30 is a range of times.
  if (!first || !second || readTimes(text)?.end) return undefined;
  return {
    dayFirst: [third, second, first],
    monthFirst: [third, first, second],
    ...(third?.length === 2 && !text.includes('/') && { yearFirst: [first, second, third] }),
  };
}

export const readDate = (text: string): WrittenDate | undefined =>
  inFigures(text) ?? withMonthName(text);

export const yearOf = (date: string): number => Number(date.slice(0, 4));

function calendarDate(year: number, month: number, day: number): string | undefined {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && year >= 2000 && year < 2100;
  return exists ? date.toISOString().slice(0, 10) : undefined;
}

const yearFor = (month: number, { year, firstMonth = 1 }: Calendar): number =>
  (year ?? NaN) + Number(month < firstMonth);

/** Nothing if there is no such day, or if the calendar does not tell which it is. */
export function dateIn(written: WrittenDate, calendar: Calendar): string | undefined {
  const order = written.dayFirst === written.monthFirst ? 'dayFirst' : calendar.order;
  const [year, month, day] = (order && written[order]) ?? [];
  const inYear = (full: number): string | undefined =>
    calendarDate(full, Number(month), Number(day));
  if (!year) return inYear(yearFor(Number(month), calendar));
  if (year.length === 4) return inYear(Number(year));
  const full = 2000 + Number(year);
  return Math.abs(full - yearOf(calendar.today)) <= yearsInReach ? inYear(full) : undefined;
}

const weekPattern = /^(?:(?:\D* )?(?:v|w|vecka|week))?\.? ?([0-4]?\d|5[0-3])(?:,? (\d{4}))?$/i;

/** Roughly, which is enough to tell on which side of New Year it lies. */
export const monthOfWeek = (text: string): number | undefined =>
  Math.ceil((Number(weekPattern.exec(text)?.[1]) * 12) / 53) || undefined;

/** That weekday of the ISO week with the number in "12" or "v. 12". */
export function dateInWeek(text: string, weekday: number, calendar: Calendar): string | undefined {
  const [, week, written] = weekPattern.exec(text) ?? [];
  const year = Number(written ?? yearFor(monthOfWeek(text) ?? 1, calendar));
  if (!week || !calendarDate(year, 1, 4)) return undefined;
  const inFirstWeek = `${year}-01-04`;
  const thursday = addDays(inFirstWeek, 4 - weekdayOf(inFirstWeek) + (Number(week) - 1) * 7);
  return yearOf(thursday) === year ? addDays(thursday, weekday - 4) : undefined;
}
