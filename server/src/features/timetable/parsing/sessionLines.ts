import { columnRoles, type ColumnRole } from '@inhopp/contract/timetableReading';
import { unzip } from 'es-toolkit';
import { toWallClock } from '../../../platform/localTime';
import type { Line } from '../../../platform/spreadsheet/lines';
import { nameKey } from '../../../platform/spreadsheet/nameKey';
import { distinctValues, maxLines, tooManySessions } from './cells';
import { isHeaderLine, type Table } from './columns';
import { isInstant, isMoment, isTimedInstant, readDay, readMoment, type Day } from './moments';
import { listedTimes, readSpan, type Span } from './times';

export interface ChartLine extends Line {
  /** The same for classes that take their times from one column at the side of a chart. */
  scale?: number;
}

/** A line that is meant as a session, with what it takes from the lines above it. */
export interface SessionLine extends ChartLine {
  sheet: number;
  text: Record<ColumnRole, string>;
  day?: Day;
  /** A cell that should hold a day and does not. */
  unreadableDay?: string;
  /** The first and last day of a weekly row. */
  from?: Day;
  until?: Day;
  /** The date stands under a heading such as "Starts". */
  dateMayStart: boolean;
  time: string;
  span?: Span;
  /** What the admin has yet to say about it. */
  unanswered?: 'ambiguous_time' | 'ambiguous_repeat';
  email: string;
  durationHeading?: string;
  hasExtraCells: boolean;
  isCancelled: boolean;
}

export interface Note {
  line: number;
  text: string;
  cells: string[];
  /** It stands where a class would. */
  isMisplaced?: boolean;
}

export function noteOf(line: number, texts: string[], isMisplaced?: boolean): Note[] {
  const cells = distinctValues(texts);
  return cells.length > 0 ? [{ line, text: cells.join(' '), cells, isMisplaced }] : [];
}

const emailPattern = /[<(]?([^\s<(]+@[^\s>)]+)[>)]?/;
const sumPattern = /^(total|sum|summa|antal)t?\b/i;
const cancelledPattern = /(^|· )(cancell?ed|inställ[dt])!?($| ·)/i;
const startsPattern = /start|from|från|börjar|first|första/i;

function onLocalClock(instant: string, timezone: string): string {
  const { date, time } = toWallClock(new Date(instant).toISOString(), timezone);
  return `${date} ${time}`;
}

function toSessionLine(
  { line, cells, scale }: ChartLine,
  { header, columns }: Table,
  sheet: number,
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
  const time = timed?.time ?? '';
  const end = readMoment(text.end);
  const headingOf = (wanted: ColumnRole): string =>
    columns.find(({ role }) => role === wanted)?.header ?? '';
  return {
    sheet,
    line,
    cells,
    scale,
    text,
    day: day && { ...day, weekdays: [...new Set(days.flatMap(({ weekdays }) => weekdays))] },
    unreadableDay: inDayColumns.find((moment) => !moment.day)?.time,
    until: text.endDate ? readMoment(text.endDate).day : end.day,
    dateMayStart: hasStartColumn && startsPattern.test(headingOf('date')),
    time,
    span: readSpan(time, text.end ? end.time : undefined),
    email: email.toLowerCase(),
    durationHeading: headingOf('duration'),
    isCancelled: cells.some((cell) => cancelledPattern.test(cell)),
    hasExtraCells: cells.slice(header?.cells.length ?? cells.length).some(Boolean),
  };
}

const isDayHeading = ([first = '', ...rest]: string[]): boolean =>
  readDay(first) !== undefined && rest.every(isMoment);

/** A line stands for a session on each of its dates, at each of its times. */
function oneForEachSession(line: ChartLine, { columns }: Table): ChartLine[] {
  const { cells } = line;
  const filled = (...roles: ColumnRole[]): number[] =>
    columns.flatMap(({ role, index }) =>
      role && roles.includes(role) && cells[index] ? index : [],
    );
  const [dated, timed] = [filled('date'), filled('start', 'end')];
  const lists = timed.map((index) => listedTimes(cells[index] ?? ''));
  const times = lists.every(({ length }) => length === lists[0]?.length) ? unzip(lists) : [];
  if (dated.length < 2 && times.length === 0) return [line];
  return (dated.length > 0 ? dated : [-1]).flatMap((date) =>
    (times.length > 0 ? times : [[]]).map((time) => ({
      ...line,
      cells: cells.map((cell, index) =>
        dated.includes(index) && index !== date ? '' : (time[timed.indexOf(index)] ?? cell),
      ),
    })),
  );
}

/** A line with a mistake in it is still a session, so that the mistake gets named. */
function isSession(
  { line, day, time, span, text }: SessionLine,
  values: string[],
  table: Table,
): boolean {
  const isTimed = span !== undefined;
  if (values.length < 2) return isTimed && /\D/.test(time);
  if (line < table.top) return isTimed && day !== undefined;
  if (isTimed && (day || text.concept)) return true;
  if (day && text.concept) return true;
  const isHeadingOrSum =
    (!time && isDayHeading(values)) ||
    readDay(values.join(' ')) ||
    sumPattern.test(values[0] ?? '');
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
  lines: ChartLine[],
  firstTable: Table,
  sheet: number,
  timezone?: string,
): (SessionLine | Note)[] {
  const items: (SessionLine | Note)[] = [];
  let table = firstTable;
  for (const line of lines) {
    if (line === firstTable.header) continue;
    const values = distinctValues(line.cells);
    const sessions = oneForEachSession(line, table).map((each) =>
      toSessionLine(each, table, sheet, timezone),
    );
    if (!sessions[0]?.day && line.line >= table.top && isHeaderLine(line)) {
      table = withHeader(line, firstTable);
      items.push(
        ...noteOf(
          line.line,
          values.filter((value) => !firstTable.header?.cells.includes(value)),
        ),
      );
    } else if (sessions.some((session) => isSession(session, values, table)))
      items.push(...sessions);
    else if (isDayHeading(values) && !readDay(values.join(' '))) {
      items.push(...noteOf(line.line, values.slice(1)), ...noteOf(line.line, values.slice(0, 1)));
    } else items.push(...noteOf(line.line, values));
    if (items.length > maxLines) throw tooManySessions();
  }
  return items;
}
