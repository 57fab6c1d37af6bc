import { daysBetween, weekdayOf } from '@inhopp/contract/days';
import type { ImportChoices } from '@inhopp/contract/timetable';
import { dateOrders, type DateOrder, type Guess } from '@inhopp/contract/timetableReading';
import { maxBy, minBy, uniq, uniqBy } from 'es-toolkit';
import { dateIn, dateInWeek, monthOfWeek, yearOf, type Calendar } from './dates';
import type { SessionLine } from './sessionLines';

// A timetable is more likely to lie ahead, so a day in the past counts as three.
const pastWeight = 3;
const nearDays = 240;

const dateOf = ({ day, text }: SessionLine, calendar: Calendar): string | undefined =>
  day?.date ? dateIn(day.date, calendar) : dateInWeek(text.week, day?.weekdays[0] ?? 1, calendar);

const namesWeekday = ({ day }: SessionLine): boolean => Boolean(day?.date && day.weekdays[0]);

const weekdaysFit = (sessions: SessionLine[], calendar: Calendar): boolean =>
  sessions.some(namesWeekday) &&
  sessions.filter(namesWeekday).every((session) => {
    const date = dateOf(session, calendar);
    return !date || session.day?.weekdays.includes(weekdayOf(date));
  });

/** The month of a date or week that is written with no year. */
function yearlessMonth({ day, text }: SessionLine, order: DateOrder): number | undefined {
  if (!day?.date) return monthOfWeek(text.week);
  const [year, month] = day.date[order] ?? [];
  return !year && Number(month) <= 12 ? Number(month) : undefined;
}

/** Last year, this and the next. The file begins after its longest run of months with no date. */
function calendarsFor(sessions: SessionLine[], order: DateOrder, today: string): Calendar[] {
  const months = uniq(sessions.flatMap((session) => yearlessMonth(session, order) ?? []));
  const gapBefore = (month: number): number =>
    Math.min(...months.map((other) => (month - other + 12) % 12 || 12));
  const firstMonth = maxBy(months, gapBefore) ?? 1;
  return [-1, 0, 1].map((years) => ({ today, order, firstMonth, year: yearOf(today) + years }));
}

function daysAway(sessions: SessionLine[], calendar: Calendar): number {
  const dates = sessions.flatMap((session) => dateOf(session, calendar) ?? []).sort();
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return Infinity;
  return Math.max(
    daysBetween(calendar.today, first),
    daysBetween(last, calendar.today) * pastWeight,
  );
}

const nearestCalendar = (sessions: SessionLine[], order: DateOrder, today: string): Calendar =>
  minBy(calendarsFor(sessions, order, today), (calendar) => daysAway(sessions, calendar)) ?? {
    today,
  };

/** Settles 01/02 by the dates that exist, or by weekdays that all fit. One could fit by luck. */
function guessOrder(
  sessions: SessionLine[],
  today: string,
  chosen?: DateOrder,
): [DateOrder | undefined, Guess?] {
  const open = sessions.filter(({ day }) => day?.date?.dayFirst !== day?.date?.monthFirst);
  const readings = dateOrders.map((order) => {
    const calendar = nearestCalendar(open, order, today);
    return { order, calendar, dates: open.map((session) => dateOf(session, calendar)) };
  });
  const partial = readings.filter(({ dates }) => dates.some(Boolean));
  const whole = partial.filter(({ dates }) =>
    dates.every((date, row) => date || !partial.some((other) => other.dates[row])),
  );
  const possible = uniqBy(whole.length > 0 ? whole : partial, ({ dates }) => dates.join());
  const row = maxBy(
    [...open.keys()],
    (at) => uniq(possible.flatMap(({ dates }) => dates[at] ?? [])).length,
  );
  if (row === undefined || possible.length === 0) return ['dayFirst'];

  const witnesses = open.filter(namesWeekday);
  const isThin = witnesses.length < 2 && witnesses.every((one) => !one.day?.date?.dayFirst?.[0]);
  const [fitting, another] = possible.filter(
    ({ calendar }) => possible.length === 1 || (!isThin && weekdaysFit(open, calendar)),
  );
  const { order } =
    possible.find((one) => one.order === chosen) ?? (another ? undefined : fitting) ?? {};
  const options = possible.map((one) => ({ value: one.order, reads: one.dates[row] ?? '' }));
  return [
    order,
    { about: 'dateOrder', example: open[row]?.day?.text ?? '', options, value: order ?? null },
  ];
}

/** The nearest year, unless it is far off or the weekdays or a title speak for another. */
function guessYear(
  sessions: SessionLine[],
  order: DateOrder,
  today: string,
  titles: string,
  chosen?: number,
): [Calendar, Guess?] {
  const open = sessions.filter((session) => yearlessMonth(session, order));
  const calendars = calendarsFor(open, order, today);
  const nearest = nearestCalendar(open, order, today);
  const dates = open.map((session) => dateOf(session, nearest));
  const first = open[dates.indexOf(dates.filter(Boolean).sort()[0] ?? '')];
  if (!first) return [nearest];

  const named = titles.match(/\b20\d\d\b/g);
  const isNamed = named?.some((year) => dates.some((date) => date?.startsWith(year)));
  const isSure = calendars.some((calendar) => weekdaysFit(open, calendar))
    ? weekdaysFit(open, nearest)
    : (isNamed ?? daysAway(open, nearest) <= nearDays);
  const options = calendars.flatMap((calendar) => {
    const reads = dateOf(first, calendar);
    return reads && calendar.year ? { value: calendar.year, reads } : [];
  });
  const year = chosen ?? (isSure || options.length === 1 ? nearest.year : undefined);
  const example = [first.day?.text, !first.day?.date && first.text.week].filter(Boolean).join(', ');
  return [
    { ...nearest, year },
    { about: 'year', example, options, value: year ?? null },
  ];
}

/** One order of day and month, and one year, for the whole file. */
export function guessCalendar(
  sessions: SessionLine[],
  titles: string,
  today: string,
  choices: ImportChoices,
): { calendar: Calendar; guesses: (Guess | undefined)[] } {
  const distinct = uniqBy(
    sessions,
    ({ day, text }) => `${day?.text} ${day?.weekdays} ${text.week}`,
  );
  // The first and last day of a series need not fall on its weekday.
  const bounds = uniqBy(sessions, ({ from, until }) => `${from?.text} ${until?.text}`).flatMap(
    (session) =>
      [session.from, session.until].flatMap((day) =>
        day ? { ...session, day: { ...day, weekdays: [] } } : [],
      ),
  );
  const dated = [...distinct, ...bounds];
  const [order, ofOrder] = guessOrder(dated, today, choices.dateOrder);
  const [calendar, ofYear] = order
    ? guessYear(dated, order, today, titles, choices.year)
    : [{ today }];
  return { calendar, guesses: [ofOrder, ofYear] };
}
