import type { TimetableSheet } from '@inhopp/contract/timetableReading';
import { nameKey } from '../../../platform/spreadsheet/nameKey';
import { distinctValues } from './cells';
import type { KnownNames, Table } from './columns';
import { monthOfWeek } from './dates';
import { isIgnored } from './headers';
import { holdsTime, isWords, readDay } from './moments';
import { noteOf, type Note, type SessionLine } from './sessionLines';
import { readDuration } from './times';

const examplesShown = 3;

const digitsOf = (text: string): string => text.replace(/\D/g, '');

const someWeeks =
  /\b(v|w|vecka|weeks?)\.? ?\d|(jämna|udda) v|varannan|(odd|even|other|alternate) week|fortnight|(?<![\d/])\d\d?\/\d\d?\b|\d{4}-\d\d-\d\d|\d(st|nd|rd|th)? (jan|feb|mar|apr|ma[jy]|ju[nl]|aug|sep|o[ck]t|nov|dec)/i;

const looksLikeSession = (cell: string, known: KnownNames): boolean =>
  cell
    .split(' · ')
    .some((part) => known.concept.has(nameKey(part)) || holdsTime(part) || readDay(part)?.date);

/** A title may name a date or a class. "Updated" and the like say that a line is no session. */
export function isDoubtful(
  { line, cells, isMisplaced }: Note,
  { top }: Table,
  known: KnownNames,
): boolean {
  if (isMisplaced) return true;
  if (isIgnored(cells[0] ?? '')) return false;
  return cells.some((cell) => (line < top ? holdsTime(cell) : looksLikeSession(cell, known)));
}

/** The columns as the admin is shown them. One that only repeats the used ones raises no doubt. */
export function describeColumns(
  { columns }: Table,
  rows: Pick<SessionLine, 'cells' | 'day'>[],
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
    const isRemark = isIgnored(header);
    const valuesIn = (some: typeof rows): string[] =>
      distinctValues(some.map(({ cells }) => cells[index] ?? ''));
    // A remark such as "odd weeks" changes when a weekly class is held, under any heading.
    const suspect = valuesIn(
      role
        ? []
        : rows.filter(({ cells, day }) => {
            const cell = cells[index];
            if (!cell) return false;
            if (!day?.date && someWeeks.test(cell) && isWords(cell)) return true;
            return !isRemark && looksLikeSession(cell, known) && saysMore(cells, index);
          }),
    );
    const examples = distinctValues([...suspect, ...valuesIn(rows)]).slice(0, examplesShown);
    const doubtful =
      !isDecided(index) &&
      (column.doubtful || (!role && looksLikeSession(header, known)) || suspect.length > 0);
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
