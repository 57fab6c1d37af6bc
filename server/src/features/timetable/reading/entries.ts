import { columnRoles, type ColumnRole } from '@inhopp/contract/timetable';
import { inTurns } from '../inTurns';
import { distinctValues, fold, type Line } from './cells';
import { isHeaderLine, type Table } from './columns';
import { readMoment, type Day } from './moments';
import { readTimes } from './times';

/** A line that is meant as a session, with what it takes from the lines above it. */
export interface Entry {
  line: number;
  text: Record<ColumnRole, string>;
  day?: Day;
  /** A cell that should hold a day and does not. */
  unreadableDay?: string;
  time: string;
  email: string;
  durationHeading?: string;
  hasExtraCells: boolean;
}

export interface Note {
  line: number;
  text: string;
}

const emailPattern = /[<(]?([^\s<(]+@[^\s>)]+)[>)]?/;
const sumPattern = /^(total|sum|summa|antal)t?\b/i;
const partOfDay = /^(morning|lunch|afternoon|evening|morgon|förmiddag|eftermiddag|kväll)/i;

function toEntry({ line, cells }: Line, { header, columns }: Table): Entry {
  const text = {} as Entry['text'];
  for (const role of columnRoles) text[role] = '';
  for (const { role, index } of columns) {
    if (role && cells[index]) text[role] = `${text[role]} ${cells[index]}`.trim();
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
    hasExtraCells: cells.slice(header?.cells.length ?? cells.length).some(Boolean),
  };
}

/** A line with a mistake in it is still a session, so that the mistake gets named. */
function isSession({ line, day, time, text }: Entry, values: string[], table: Table): boolean {
  if (values.length < 2) return /\D/.test(time) && readTimes(time) !== undefined;
  if (line < (table.header?.line ?? 0)) return Boolean(day && readTimes(time));
  if (day) return Boolean(time || text.concept) || values.length > 2;
  if (text.concept && readTimes(time)) return true;
  return !sumPattern.test(values[0] ?? '') && (values.length > 2 || readTimes(time) !== undefined);
}

/** A second table on the sheet can have the same headings in another order. */
function under(header: Line, table: Table): Table {
  const headings = header.cells.map(fold);
  const columns = table.columns.map((column) => {
    const index = headings.indexOf(fold(column.header));
    const hasMoved = column.header && index >= 0 && headings[column.index] !== headings[index];
    return hasMoved ? { ...column, index } : column;
  });
  return { header, columns };
}

/** Parts a sheet's sessions from its titles, headings and notes. */
export async function readEntries(lines: Line[], firstTable: Table): Promise<(Entry | Note)[]> {
  const items: (Entry | Note)[] = [];
  let table = firstTable;
  await inTurns(lines, (line) => {
    if (line === firstTable.header) return;
    const values = distinctValues(line.cells);
    const entry = toEntry(line, table);
    const isBelowHeader = line.line > (firstTable.header?.line ?? 0);
    if (!entry.day && isBelowHeader && isHeaderLine(line)) table = under(line, firstTable);
    else if (isSession(entry, values, table)) items.push(entry);
    else items.push({ line: line.line, text: values.join(' ') });
  });
  return items;
}
