import { addDays, weekdayOf } from '@inhopp/contract/days';
import { limits } from '@inhopp/contract/limits';
import { rowProblems, type RowProblemCode } from '@inhopp/contract/rowProblems';
import type { TimetableRow } from '@inhopp/contract/timetable';
import type { DateOrder } from '@inhopp/contract/timetableReading';
import { distinctValues } from './cells';
import { dateIn, dateInWeek, type WrittenDate } from './dates';
import type { SessionLine } from './sessionLines';
import { readMoment } from './moments';
import {
  clockText,
  dayMinutes,
  minutesOf,
  noon,
  readClock,
  readDuration,
  readTimes,
} from './times';

export interface ReadRow extends TimetableRow {
  /** The coach's, where the file gives it beside the name or in its place. */
  email: string;
}

/** What the file as a whole says about how to read one row. */
interface FileConventions {
  today: string;
  orders: DateOrder[];
  twelveHour: boolean;
}

type Report = (code: RowProblemCode, value?: string) => undefined;
type Days = Pick<TimetableRow, 'date' | 'weekday'>[];

// 23:30–00:30 passes midnight, while 18:00–17:00 is a slip.
const longestOvernight = 6 * 60;
const earliestUsualStart = 5 * 60;

export const rowProblem = (code: RowProblemCode, value = ''): TimetableRow['problems'][number] => ({
  code,
  value,
  message: rowProblems[code].replace('{{value}}', () => value),
});

const possibleDates = (written: WrittenDate, { orders, today }: FileConventions): string[] =>
  distinctValues(orders.map((order) => dateIn(written, order, today) ?? ''));

function daysOf(
  session: SessionLine,
  conventions: FileConventions,
  report: Report,
): Days | undefined {
  const { day, unreadableDay, text } = session;
  if (unreadableDay) return report('unreadable_day', unreadableDay);
  if (!day) return report('missing_day');
  if (!day.date) {
    const days = day.weekdays.map((weekday) => ({
      date: dateInWeek(text.week, weekday, conventions.today) ?? null,
      weekday,
    }));
    return text.week && !days[0]?.date ? report('unreadable_week', text.week) : days;
  }
  const [date, another] = possibleDates(day.date, conventions);
  if (!date || another) return report(date ? 'ambiguous_date' : 'unreadable_day', day.text);
  if (day.weekdays.some((weekday) => weekday !== weekdayOf(date))) report('wrong_weekday', date);
  return [{ date, weekday: day.weekdays[0] ?? null }];
}

/** In minutes from the midnight before the start. */
function timesOf(
  session: SessionLine,
  { twelveHour }: FileConventions,
  report: Report,
): [start: number, end?: number] | undefined {
  const { time, text, durationHeading } = session;
  const times = readTimes(time);
  if (!times) return report(time ? 'unreadable_time' : 'missing_start', time);
  const endClock = text.end ? readClock(readMoment(text.end).time) : times.end;
  const [start, end] = endClock ? minutesOf(times.start, endClock) : [times.start.minutes];
  if (start >= dayMinutes) return report('unreadable_time', time);
  const lacksAmOrPm = times.start.half === 'open' && endClock?.half !== 'stated' && start < noon;
  if (lacksAmOrPm && (twelveHour || start < earliestUsualStart)) {
    return report('ambiguous_time', time);
  }

  const duration = readDuration(text.duration, durationHeading);
  if (end === undefined) {
    if (text.end) report('unreadable_time', text.end);
    else if (duration) return [start, start + duration];
    else report(text.duration ? 'unreadable_duration' : 'missing_end', text.duration);
    return [start];
  }
  const length = (end - start + dayMinutes) % dayMinutes;
  if (length === 0 || (end < start && length > longestOvernight)) report('end_before_start');
  else if (duration && duration !== length) report('wrong_duration', text.duration);
  return [start, start + length];
}

/** One row, or one for each weekday of "Mon, Wed". The ids and counts are filled in later. */
export function readRows(
  session: SessionLine,
  sheet: number,
  conventions: FileConventions,
): ReadRow[] {
  const { line, email, text } = session;
  const { concept, room, coach, gym } = text;
  const problems: TimetableRow['problems'] = [];
  const report: Report = (code, value) => void problems.push(rowProblem(code, value));

  if (session.isCancelled) report('marked_cancelled');
  if (session.hasExtraCells) report('extra_cells');
  const days = daysOf(session, conventions, report) ?? [{ date: null, weekday: null }];
  const [start, end] = timesOf(session, conventions, report) ?? [];
  const endDay = readMoment(text.endDate || text.end).day;
  if (endDay?.date && days[0]?.date && end !== undefined) {
    const expected = [days[0].date, addDays(days[0].date, Math.floor(end / dayMinutes))];
    const fits = possibleDates(endDay.date, conventions).some((date) => expected.includes(date));
    if (!fits) report('several_days', endDay.text);
  }
  if (!concept) report('missing_concept');
  if (room.length > limits.room) report('long_room');

  return days.map(({ date, weekday }) => ({
    sheet,
    line,
    date,
    weekday,
    startTime: start === undefined ? null : clockText(start),
    endTime: end === undefined ? null : clockText(end),
    concept,
    room,
    coach,
    email,
    gym,
    problems: [...problems],
    gymId: null,
    conceptId: null,
    coachId: null,
    sessions: 0,
    existing: 0,
    clashes: [],
    warnings: [],
  }));
}
