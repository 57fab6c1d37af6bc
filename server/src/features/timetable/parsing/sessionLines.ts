import { columnRoles, type ColumnRole } from '@inhopp/contract/timetableReading';
import { toWallClock } from '../../../platform/localTime';
import type { Line } from '../../../platform/spreadsheet/lines';
import { distinctValues, nameKey } from './cells';
import { isHeaderLine, type Table } from './columns';
import { isInstant, isTimedInstant, readDay, readMoment, type Day } from './moments';
import { readTimes } from './times';

/** A line that is meant as a session, with what it takes from the lines above it. */
export interface SessionLine {
  line: number;
  text: Record<ColumnRole, string>;
  day?: Day;
  /** A cell that should hold a day and does not. */
  unreadableDay?: string;
  time: string;
  email: string;
  durationHeading?: string;
  hasExtraCells: boolean;
  isCancelled: boolean;
}

export interface Note {
  line: number;
  text: string;
}

const emailPattern = /[<(]?([^\s<(]+@[^\s>)]+)[>)]?/;
const sumPattern = /^(total|sum|summa|antal)t?\b/i;
const cancelledPattern = /^(cancell?ed|inställ[dt])!?$/i;

function onLocalClock(instant: string, timezone: string): string {
  const { date, time } = toWallClock(new Date(instant).toISOString(), timezone);
  return `${date} ${time}`;
}

function toSessionLine(
  { line, cells }: Line,
  { header, columns }: Table,
  timezone?: string,
): SessionLine {
  const text = {} as SessionLine['text'];
  for (const role of columnRoles) text[role] = '';
  for (const { role, index } of columns) {
    const cell = cells[index];
    if (!role || !cell) continue;
    const isZoned = role === 'start' || role === 'end' ? isInstant(cell) : isTimedInstant(cell);
    const local = timezone && isZoned ? onLocalClock(cell, timezone) : cell;
    // Several columns can share a role, as a first name, a surname and an email do.
    text[role] = `${text[role]} ${local}`.trim();
  }
  const [address = '', email = ''] =
    (text.coach.includes('@') && emailPattern.exec(text.coach)) || [];
  text.coach = text.coach.replace(address, '').trim() || email;

  const inDayColumns = [text.date, text.weekday].filter(Boolean).map(readMoment);
  const start = readMoment(text.start);
  const days = [...inDayColumns, start].flatMap(({ day }) => day ?? []);
  const day = days.find(({ date }) => date) ?? days[0];
  const hasStartColumn = columns.some(({ role }) => role === 'start');
  const timed = hasStartColumn ? start : inDayColumns.find((moment) => moment.day && moment.time);
  return {
    line,
    text,
    day: day && { ...day, weekdays: [...new Set(days.flatMap(({ weekdays }) => weekdays))] },
    unreadableDay: inDayColumns.find((moment) => !moment.day)?.time,
    time: timed?.time ?? '',
    email: email.toLowerCase(),
    durationHeading: columns.find(({ role }) => role === 'duration')?.header,
    isCancelled: cells.some((cell) => cancelledPattern.test(cell)),
    hasExtraCells: cells.slice(header?.cells.length ?? cells.length).some(Boolean),
  };
}

/** A line with a mistake in it is still a session, so that the mistake gets named. */
function isSession(
  { line, day, time, text }: SessionLine,
  values: string[],
  table: Table,
): boolean {
  const isTimed = readTimes(time) !== undefined;
  if (values.length < 2) return isTimed && /\D/.test(time);
  if (line < table.top) return isTimed && day !== undefined;
  if (isTimed && (day || text.concept)) return true;
  if (day && text.concept) return true;
  const isHeadingOrSum = readDay(values.join(' ')) || sumPattern.test(values[0] ?? '');
  return !isHeadingOrSum && (isTimed || values.length > 2 || Boolean(day && time));
}

/** A second table on the sheet can have the same headings in another order. */
function withHeader(header: Line, table: Table): Table {
  const headings = header.cells.map(nameKey);
  const columns = table.columns.map((column) => {
    const index = headings.indexOf(nameKey(column.header));
    const hasMoved = column.header && index >= 0 && headings[column.index] !== headings[index];
    return hasMoved ? { ...column, index } : column;
  });
  return { ...table, header, columns };
}

/** Separates a sheet's sessions from its titles, headings and notes. */
export function readSessionLines(
  lines: Line[],
  firstTable: Table,
  timezone?: string,
): (SessionLine | Note)[] {
  const items: (SessionLine | Note)[] = [];
  let table = firstTable;
  for (const line of lines) {
    if (line === firstTable.header) continue;
    const values = distinctValues(line.cells);
    const session = toSessionLine(line, table, timezone);
    if (!session.day && line.line > table.top && isHeaderLine(line))
      table = withHeader(line, firstTable);
    else if (isSession(session, values, table)) items.push(session);
    else items.push({ line: line.line, text: values.join(' ') });
  }
  return items;
}
