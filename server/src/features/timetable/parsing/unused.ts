import type { TimetableSheet } from '@inhopp/contract/timetableReading';
import { nameKey } from '../../../platform/spreadsheet/nameKey';
import { distinctValues } from './cells';
import type { KnownNames, Table } from './columns';
import { monthOfWeek } from './dates';
import { isIgnored } from './headers';
import { hasTime, readDay } from './moments';
import { noteOf, type Note, type SessionLine } from './sessionLines';
import { readDuration, timeInText } from './times';

const examplesShown = 3;

const digitsOf = (text: string): string => text.replace(/\D/g, '');

/** Whether cells look like dates, times or classes. "Updated" and the like say that they are not. */
export const lookLikeSessions = (cells: string[], known: KnownNames): boolean =>
  !isIgnored(cells[0] ?? '') &&
  cells
    .flatMap((cell) => cell.split(' · '))
    .some(
      (cell) =>
        known.concept.has(nameKey(cell)) ||
        timeInText.test(cell) ||
        hasTime(cell) ||
        readDay(cell)?.date,
    );

/** The columns as the admin is shown them. One that only repeats the used ones raises no doubt. */
export function describeColumns(
  { columns }: Table,
  rows: { cells: string[] }[],
  known: KnownNames,
  isDecided: (index: number) => boolean,
): TimetableSheet['columns'] {
  const used = columns.filter(({ role }) => role);
  function saysMore(cells: string[], index: number): boolean {
    const [cell = '', others] = [cells[index], used.map((column) => cells[column.index])];
    const digits = digitsOf(cell);
    return !others.includes(cell) && !(digits && digitsOf(others.join()).includes(digits));
  }
  return columns.flatMap((column) => {
    const { index, header, role } = column;
    const valuesIn = (some: typeof rows): string[] =>
      distinctValues(some.map(({ cells }) => cells[index] ?? ''));
    const examples = valuesIn(rows).slice(0, examplesShown);
    const doubtful =
      !role &&
      !isDecided(index) &&
      lookLikeSessions(
        [header, ...valuesIn(rows.filter(({ cells }) => cells[index] && saysMore(cells, index)))],
        known,
      );
    return header || role || examples.length > 0 ? { ...column, examples, doubtful } : [];
  });
}

/** Cells that say nothing readable, on a row that does without them. */
export const unreadCells = ({
  line,
  text,
  day,
  until,
  span,
  durationHeading,
}: SessionLine): Note[] =>
  noteOf(line, [
    until ? '' : text.endDate,
    day?.date && !monthOfWeek(text.week) ? text.week : '',
    text.duration && span?.end && !readDuration(text.duration, durationHeading)
      ? text.duration
      : '',
  ]);
