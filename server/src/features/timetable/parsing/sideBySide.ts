import type { ColumnRole, TimetableSheet } from '@inhopp/contract/timetableReading';
import { Problem } from '../../../platform/problem';
import type { Line } from '../../../platform/spreadsheet/lines';
import { nameKey } from '../../../platform/spreadsheet/nameKey';
import { distinctValues, filledColumns } from './cells';
import { readChart } from './chart';
import { findTable, isHeaderLine, linesSampled, type KnownNames, type Table } from './columns';
import { isBlankHeading, isHeading, isIgnored, isRoom, isWeek, roleByHeading } from './headers';
import { hasTime, holdsTime, isMoment, isWords, readDay } from './moments';
import { noteOf, type Note } from './sessionLines';
import { readTimes, timeInText } from './times';

/** A sheet as a list, with a row for each session. */
export interface Layout {
  across: TimetableSheet['across'];
  lines: Line[];
  table: Table;
  notes: Note[];
  mayBeRooms?: boolean;
  /** Why it cannot be read. */
  refusal?: Problem;
}

const hasSeveral = ({ cells }: Line, columns: number[], least = 2): boolean =>
  new Set(columns.map((column) => cells[column])).size >= least;

const headsWith = ({ cells }: Line, ...roles: ColumnRole[]): boolean =>
  cells.some((cell) => roles.some((role) => role === roleByHeading(cell)));

/** The header of a list that needs nothing above it to tell its days. */
const headsWholeList = (line: Line): boolean =>
  isHeaderLine(line) &&
  headsWith(line, 'date', 'weekday') &&
  headsWith(line, 'concept') &&
  distinctValues(line.cells).length === filledColumns(line).length &&
  !line.cells.some((cell) => readDay(cell) || isWeek(cell));

const isTimedClass = (cell: string): boolean => timeInText.test(cell) && isWords(cell);

/** The columns that a line heads with days or weeks. Two dates alone are a title's "from" and "to". */
function dayColumns(line: Line): number[] {
  if (line.cells.some(hasTime)) return [];
  const kinds: [(cell: string) => unknown, number][] = [
    [(cell) => readDay(cell)?.weekdays.length, 2],
    [readDay, 3],
    [isWeek, 2],
  ];
  const [test] =
    kinds.find(([fits, least]) => hasSeveral(line, filledColumns(line, fits), least)) ?? [];
  return test ? filledColumns(line, test) : [];
}

function hourColumns(line: Line, [next]: Line[]): number[] {
  const columns = filledColumns(line, readTimes);
  const isBare = line.cells.every((cell) => !isWords(cell) || isHeading(cell));
  const headsClasses = columns.some((column) => isWords(next?.cells[column] ?? ''));
  const isList = !next || next.cells.some(hasTime) || isHeaderLine(next);
  return isBare && headsClasses && !isList && hasSeveral(line, columns) ? columns : [];
}

/** Names that are not a list's headings, beside a column of times. They may be rooms. */
function roomColumns(
  line: Line,
  below: Line[],
  known: KnownNames,
): { columns: number[]; isLikely: boolean } | undefined {
  const timed = below.filter(({ cells }) => cells.some(holdsTime));
  const side = timed[0]?.cells.findLastIndex(isMoment) ?? -1;
  const columns = filledColumns(line, (cell) => !isIgnored(cell)).filter((column) => column > side);
  const names = columns.map((column) => line.cells[column] ?? '');
  if (line.cells.some(hasTime) || headsWith(line, 'concept') || !hasSeveral(line, columns))
    return undefined;
  if (names.every(isRoom)) return { columns, isLikely: true };
  const holding = (test: (cell: string) => boolean): number =>
    columns.filter((column) => timed.some(({ cells }) => test(cells[column] ?? ''))).length;
  const isList = names.some((name) => (isHeading(name) && !isRoom(name)) || isBlankHeading(name));
  if (isList || below.some((other) => isHeaderLine(other) && !other.cells.includes(names[0] ?? '')))
    return undefined;
  const hasDetails = holding((cell) => isRoom(cell) || known.coach.has(nameKey(cell))) > 0;
  const isLikely =
    holding((cell) => known.concept.has(nameKey(cell))) > 1 ||
    (holding(isWords) > 2 && !hasDetails && isHeading(line.cells[side] ?? ''));
  return { columns, isLikely };
}

/** Where each list begins, on a line that has the same headings several times. */
function listColumns(line: Line): number[] {
  const headings = isHeaderLine(line) ? line.cells.filter(isHeading) : [];
  const repeated = distinctValues(headings.filter((heading, at) => headings.indexOf(heading) < at));
  return repeated.length > 1 ? filledColumns(line, (cell) => cell === repeated[0]) : [];
}

/** Puts lists under each other. What stands left of the first belongs to them all. */
function stackLists(lines: Line[], top: number, starts: number[], known: KnownNames): Layout {
  const [side = 0] = starts;
  const isShared = (line: Line): boolean =>
    line.line < top || !line.cells.slice(side).some(Boolean);
  const notes = lines
    .filter(({ line }) => line === top)
    .flatMap((line) =>
      isHeaderLine(line)
        ? []
        : noteOf(
            line.line,
            line.cells.slice(0, side).filter((cell) => !isHeading(cell)),
          ),
    );
  const stacked = starts.flatMap((start, list) =>
    lines.flatMap((line) => {
      if (isShared(line)) return line;
      const own = line.cells.slice(start, starts[list + 1]);
      const isTitle = line.line === top && !isHeaderLine(line);
      const shared = line.cells.slice(0, side).map((cell) => (isTitle ? '' : cell));
      return own.some(Boolean) ? { line: line.line, cells: [...shared, ...own] } : [];
    }),
  );
  return { across: 'lists', lines: stacked, table: findTable(stacked, known), notes };
}

/** Whether a line counts the days of a month, as 4, 5 and 6 side by side. */
function countsDays({ cells }: Line): boolean {
  const numbers = cells
    .filter(Boolean)
    .map((cell) => Number(/^\d\d?(?= (?![ap]m|[-–])|$)/i.exec(cell)?.[0]));
  return numbers.some(
    (number, at) => numbers[at + 1] === number + 1 && numbers[at + 2] === number + 2,
  );
}

/** Finds what a sheet has side by side, if anything, and turns that into rows. */
export function layoutOf(lines: Line[], known: KnownNames, roomsAcross?: boolean): Layout {
  const sample = lines.slice(0, linesSampled);
  let mayBeRooms = false;
  for (const [at, line] of sample.entries()) {
    const below = sample.slice(at + 1);
    const days = dayColumns(line);
    const list = below.find((other) => headsWholeList(other) && other.cells[days[0] ?? -1]);
    // Days just above such a list are its title's first and last.
    if (list && !below.some((other) => other.line < list.line && other.cells.some(holdsTime)))
      continue;
    const lists = listColumns(line);
    const underTitles = below[0] ? listColumns(below[0]) : [];
    const isTitles = filledColumns(line).some((column) => column >= (underTitles[1] ?? Infinity));
    if (lists[1] || isTitles)
      return stackLists(lines, line.line, isTitles ? underTitles : lists, known);
    const hasOwnTimes = below.some(({ cells }) => {
      const own = cells.slice(days[0], days[1]);
      return own.some(hasTime) && own.some(isWords) && !hasTime(cells[(days[0] ?? 0) - 1] ?? '');
    });
    if (days[1] && hasOwnTimes && !list) return stackLists(lines, line.line, days, known);

    const named = days[1] ? undefined : roomColumns(line, below, known);
    const rooms = named && (roomsAcross ?? named.isLikely) ? named.columns : [];
    mayBeRooms ||= named !== undefined;
    const isRoomName = (cell: string): boolean =>
      isRoom(cell) || line.cells.includes(cell, rooms[0]);
    const finders = {
      days: dayColumns,
      hours: hourColumns,
      rooms(other: Line): number[] {
        const columns = filledColumns(other).filter((column) => column >= (rooms[0] ?? Infinity));
        const isHeader = columns.every((column) => isRoomName(other.cells[column] ?? ''));
        return isHeader && columns[1] && !other.cells.some(hasTime) ? columns : [];
      },
    };
    const across = (['days', 'hours', 'rooms'] as const).find(
      (kind) => finders[kind](line, below)[1],
    );
    if (across) {
      const chart = {
        across,
        mayBeRooms: across === 'rooms',
        ...readChart({ lines, known, headedBy: finders[across] }),
      };
      if (across === 'days' && below.some(countsDays))
        return { ...chart, refusal: new Problem('timetable_is_calendar') };
      if (list)
        return { ...chart, refusal: new Problem('timetable_is_mixed', { line: line.line }) };
      if (chart.lines.length > 0) return chart;
      if (across === 'days') return { ...chart, refusal: new Problem('timetable_is_grid') };
    }
    if (isHeaderLine(line) || (line.cells.some(hasTime) && distinctValues(line.cells).length > 2))
      break;
  }
  const timed = sample.flatMap((line) => filledColumns(line, isTimedClass).slice(0, 1));
  if (timed.length > 1 && !sample.some(({ cells }) => cells.some(hasTime))) {
    const sideWidth = Math.min(...timed);
    return { across: 'classes', ...readChart({ lines, known, headedBy: dayColumns, sideWidth }) };
  }
  const chart = lines.find(
    (line) =>
      !line.cells.some((cell) => /\d[:.]\d|^\d{3,4}$/.test(cell)) && dayColumns(line).length > 2,
  );
  const refusal = chart && new Problem('timetable_is_mixed', { line: chart.line });
  return { across: null, mayBeRooms, lines, table: findTable(lines, known), notes: [], refusal };
}
