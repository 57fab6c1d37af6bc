import { addDays, weekdayOf } from '@inhopp/contract/days';
import { limits } from '@inhopp/contract/limits';
import { rowProblems, type RowProblemCode } from '@inhopp/contract/rowProblems';
import type { ImportChoices, TimetableRow } from '@inhopp/contract/timetable';
import { dateIn, dateInWeek, monthOfWeek, type Calendar } from './dates';
import type { SessionLine } from './sessionLines';
import type { Day } from './moments';
import {
  clockText,
  dayMinutes,
  earliestUsualStart,
  latestUsualStart,
  longestUsual,
  readDuration,
} from './times';

export interface ReadRow extends TimetableRow {
  /** The coach's, where the file gives it beside the name or in its place. */
  email: string;
}

type Report = (code: RowProblemCode, value?: string) => undefined;
type Days = Pick<TimetableRow, 'date' | 'weekday'>[];

export const rowProblem = (code: RowProblemCode, value = ''): TimetableRow['problems'][number] => ({
  code,
  value,
  message: rowProblems[code].replace('{{value}}', () => value),
});

function dateOf(
  { date: written = {}, text }: Day,
  calendar: Calendar,
  report: Report,
): string | undefined {
  const date = dateIn(written, calendar);
  if (date) return date;
  if (!calendar.order) return report('ambiguous_date', text);
  return report(calendar.year ? 'unreadable_day' : 'ambiguous_year', text);
}

function daysOf(session: SessionLine, calendar: Calendar, report: Report): Days | undefined {
  const { day, unreadableDay, text } = session;
  if (unreadableDay) return report('unreadable_day', unreadableDay);
  if (!day) return report('missing_day');
  if (!day.date) {
    const days = day.weekdays.map((weekday) => ({
      date: dateInWeek(text.week, weekday, calendar) ?? null,
      weekday,
    }));
    if (!text.week || days[0]?.date) return days;
    return report(
      monthOfWeek(text.week) && !calendar.year ? 'ambiguous_year' : 'unreadable_week',
      text.week,
    );
  }
  const date = dateOf(day, calendar, report);
  if (!date) return undefined;
  if (day.weekdays.some((weekday) => weekday !== weekdayOf(date))) report('wrong_weekday', date);
  return [{ date, weekday: day.weekdays[0] ?? null }];
}

/** In minutes from the midnight before the start. */
function timesOf(
  { time, span, text, durationHeading }: SessionLine,
  { minutes }: ImportChoices,
  report: Report,
): [start: number, end?: number] | undefined {
  if (!span) return report(time ? 'unreadable_time' : 'missing_start', time);
  const { start, end } = span;
  const duration = readDuration(text.duration, durationHeading);
  if (end === undefined) {
    const length = text.duration ? duration : minutes;
    if (text.end) report('unreadable_time', text.end);
    else if (length) return [start, start + length];
    else report(text.duration ? 'unreadable_duration' : 'missing_end', text.duration);
    return [start];
  }
  const length = (end - start + dayMinutes) % dayMinutes;
  if (length === 0 || (end < start && length > limits.overnightMinutes)) report('end_before_start');
  else if (duration && duration !== length) report('wrong_duration', text.duration);
  return [start, start + length];
}

/** One row, or one for each weekday of "Mon, Wed". The ids and counts are filled in later. */
export function readRows(
  session: SessionLine,
  calendar: Calendar,
  choices: ImportChoices,
): ReadRow[] {
  const { sheet, line, email, text, unanswered } = session;
  const { concept, coach, gym } = text;
  const room = text.room.replace(/^\((.*)\)$/, '$1');
  const problems: TimetableRow['problems'] = [];
  const report: Report = (code, value) => void problems.push(rowProblem(code, value));

  if (session.isCancelled) report('marked_cancelled');
  if (session.hasExtraCells) report('extra_cells');
  const days = daysOf(session, calendar, report) ?? [{ date: null, weekday: null }];
  const [start, end] = timesOf(session, choices, report) ?? [];
  if (unanswered) report(unanswered, unanswered === 'ambiguous_time' ? session.time : text.date);
  const [from, until] = [session.from, session.until].map((day) =>
    day?.date && problems.length === 0 ? dateOf(day, calendar, report) : undefined,
  );
  const first = days[0]?.date;
  if (first && until && end !== undefined) {
    const fits = [first, addDays(first, Math.floor(end / dayMinutes))].includes(until);
    if (!fits) report('several_days', session.until?.text);
  }
  if (start !== undefined && end !== undefined && problems.length === 0 && !choices.confirmTimes) {
    // A late evening on the 24-hour clock cannot be a slip of AM for PM.
    const isPlain = session.span?.half === 'none';
    if (start < earliestUsualStart || (start > latestUsualStart && !isPlain)) report('at_night');
    else if (end - start > (isPlain ? limits.overnightMinutes : longestUsual)) report('very_long');
  }
  if (!concept) report('missing_concept');
  if (room.length > limits.room) report('long_room');

  return days.map(({ date, weekday }) => ({
    sheet,
    line,
    date,
    weekday,
    ...(!date && { from, until }),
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
