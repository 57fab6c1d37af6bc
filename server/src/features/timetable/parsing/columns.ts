import type { NameChoice } from '@inhopp/contract/timetable';
import type { ColumnRole, TimetableSheet } from '@inhopp/contract/timetableReading';
import type { Line } from '../../../platform/spreadsheet/lines';
import { nameKey } from '../../../platform/spreadsheet/nameKey';
import { distinctValues } from './cells';
import {
  isBlankHeading,
  isHeading,
  isIgnored,
  isPartOfCoach,
  isRoom,
  likelyHeadings,
  sureHeadings,
} from './headers';
import { hasTime, isMoment, isWords, readDay, readMoment } from './moments';
import { readDuration, readTimes } from './times';

/** The chain's own names, each as its `nameKey`. */
export type KnownNames = Record<NameChoice['kind'], Set<string>>;

export interface Table {
  header?: Line;
  /** Titles stand above this line. */
  top: number;
  columns: TimetableSheet['columns'];
}

interface Column {
  index: number;
  header: string;
  values: string[];
  role: ColumnRole | null;
}

type Test = (column: Column) => boolean;

export const linesSampled = 60;
const longestUsualMinutes = 180;

export const isHeaderLine = ({ cells }: Line): boolean =>
  !cells.some(hasTime) && cells.filter(isHeading).length >= 2;

/** The line with most usual headings, or else a full line of words just above the first session. */
function findHeader(lines: Line[]): Line | undefined {
  const headings = ({ cells }: Line): number => cells.filter(isHeading).length;
  const [named] = lines.filter(isHeaderLine).sort((a, b) => headings(b) - headings(a));
  if (named) return named;
  const wide = lines.filter(({ cells }) => distinctValues(cells).length > 2);
  const first = wide.findIndex(({ cells }) => cells.some(hasTime));
  const above = wide[first - 1];
  if (!above || above.cells.some(isMoment)) return undefined;
  return above.cells.length === wide[first]?.cells.length ? above : undefined;
}

const mostly =
  (test: (value: string) => unknown): Test =>
  ({ values }) =>
    values.filter(test).length > values.length / 2;

const holdsDates = mostly((value) => readDay(value)?.date);
const holdsWeekdays = mostly((value) => readDay(value)?.weekdays.length);
const holdsTimes = mostly(hasTime);
const holdsWords = mostly(isWords);
const holdsRooms = mostly(isRoom);
const holdsFullNames = mostly((value) => /^\p{Lu}\S+( \p{Lu}\S*){1,2}$/u.test(value));
const holdsOneWordNames = mostly((value) => /^\p{Lu}[\p{L}-]+$/u.test(value));
const holdsRoundNumbers = mostly((value) => /^\d{1,2}[05]$/.test(value));
const holdsDurations = mostly(
  (value) => /\D/.test(value) && (readDuration(value) ?? Infinity) <= longestUsualMinutes,
);

function assignRoles(columns: Column[], known: KnownNames): void {
  const withRole = (role: ColumnRole): Column | undefined =>
    columns.find((column) => column.role === role);
  const free = (): Column[] => columns.filter(({ role, header }) => !role && !isIgnored(header));
  function give(role: ColumnRole, test: Test): void {
    const column = withRole(role) ? undefined : free().find(test);
    if (column) column.role = role;
  }
  const holdsKnown =
    (kind: keyof KnownNames): Test =>
    ({ values }) =>
      values.filter((value) => known[kind].has(nameKey(value))).length > values.length / 4;

  for (const [role, fits] of sureHeadings) {
    // "From" and "To" can head dates as well as times.
    const datesRole = { start: 'date', end: 'endDate' } as const;
    if (role === 'start' || role === 'end') {
      give(datesRole[role], (column) => fits(column.header) && holdsDates(column));
    }
    give(role, ({ header }) => fits(header));
  }
  // "Date 1" and "Date 2" each give a session.
  const stem = (column?: Column): string | undefined => column?.header.replace(/\d+$/, '').trim();
  for (const column of free()) {
    if (stem(column) === stem(withRole('date')) && holdsDates(column)) column.role = 'date';
  }
  for (const column of free().filter(({ header }) => isPartOfCoach(header))) column.role = 'coach';

  const hasNamedTimes = withRole('start') ?? withRole('end');
  // Beside a weekday, dates under another word may be exceptions, so they are asked about.
  const mayBeDates = ({ header }: Column): boolean =>
    !withRole('weekday') || isBlankHeading(header) || isHeading(header) || /dat[eu]/i.test(header);
  give('date', (column) => holdsDates(column) && mayBeDates(column));
  give('weekday', holdsWeekdays);
  give('duration', holdsDurations);
  give('start', holdsTimes);
  give('end', holdsTimes);
  if (!hasNamedTimes) putInOrder(withRole('start'), withRole('end'));

  for (const kind of ['gym', 'concept', 'coach'] as const) give(kind, holdsKnown(kind));
  for (const [role, fits] of likelyHeadings) give(role, ({ header }) => fits(header));
  give(
    'coach',
    mostly((value) => value.includes('@')),
  );
  give('room', holdsRooms);
  give('concept', holdsWords);

  // With no heading to go by, the coach usually stands after the room.
  const unnamed = free().filter(({ header }) => isBlankHeading(header));
  const coach = unnamed.findLast(holdsFullNames) ?? unnamed.findLast(holdsOneWordNames);
  give('coach', (column) => column === coach);
  give(
    'room',
    (column) =>
      unnamed.includes(column) &&
      mostly((value) => /^\S*\p{Lu}\S*$/u.test(value))(column) &&
      column.index < (withRole('coach')?.index ?? 0),
  );
  if (!withRole('end'))
    give('duration', (column) => unnamed.includes(column) && holdsRoundNumbers(column));
}

/** Of two columns of times without headings, the earlier times are the starts. */
function putInOrder(start?: Column, end?: Column): void {
  if (!start || !end) return;
  const minutes = (cell = ''): number => readTimes(readMoment(cell).time)?.start.minutes ?? NaN;
  const reversed = start.values.filter((cell, row) => minutes(cell) > minutes(end.values[row]));
  if (reversed.length > start.values.length / 2 && reversed.length > 1) {
    [start.role, end.role] = ['end', 'start'];
  }
}

/** Finds the header, and what each column holds: by its heading, or else by its content. */
export function findTable(lines: Line[], known: KnownNames): Table {
  const header = findHeader(lines.slice(0, linesSampled));
  const wide = lines.filter(({ cells }) => cells.filter(Boolean).length > 1);
  const top = (header ?? wide.find(({ cells }) => cells.some(isMoment)))?.line ?? 0;
  const body = wide.filter((line) => line.line >= top && line !== header);
  // A line of nothing but days and times is a heading, unless they all are.
  const worded = body.slice(0, linesSampled).some(({ cells }) => cells.some(isWords));
  const judged = body.filter(({ cells }) => !worded || cells.findLast(isWords));
  const width = lines.reduce((widest, { cells }) => Math.max(widest, cells.length), 0);
  const columns = Array.from({ length: width }, (_, index): Column => {
    const heading = header?.cells[index] ?? '';
    const values = judged
      .map(({ cells }) => cells[index] ?? '')
      .filter((value) => value && value !== heading);
    return { index, header: heading, values: values.slice(0, linesSampled), role: null };
  });
  assignRoles(columns, known);
  return {
    header,
    top,
    columns: columns.map(({ index, header, role }) => ({
      index,
      header,
      role,
      examples: [],
      doubtful: false,
    })),
  };
}
