import { limits } from '@inhopp/contract/limits';
import type { ImportChoices } from '@inhopp/contract/timetable';
import type { Reading } from '@inhopp/contract/timetableReading';
import { Problem } from '../../../platform/problem';
import { readSheets } from '../../../platform/spreadsheet/sheets';
import { expandDittos, tooManySessions } from './cells';
import { findTable, isGrid, type KnownNames, type Table } from './columns';
import { detectDateOrder } from './dateOrder';
import { readSessionLines, type SessionLine } from './sessionLines';
import { fillDown } from './fillDown';
import { hasTime } from './moments';
import { readRows, type ReadRow } from './rows';
import { readTimes } from './times';

export interface ParsedTimetable extends Reading {
  rows: ReadRow[];
}

export interface ParseOptions {
  known: KnownNames;
  today: string;
  /** The one that all the admin's gyms are in, if there is one. */
  timezone?: string;
  choices: ImportChoices;
}

// Leaves room for headings and notes between the sessions.
const maxLines = limits.sessionsPerSave * 2;

export const emptyReading = (): Reading => ({
  sheets: [],
  notes: [],
  guesses: [],
  carried: [],
  dateQuestion: null,
});

function holdsTimetable({ columns }: Table): boolean {
  const roles = new Set(columns.map(({ role }) => role));
  const hasDays = roles.has('date') || roles.has('weekday');
  const hasTimes = roles.has('start') || columns.some(({ examples }) => examples.some(hasTime));
  return [hasDays, hasTimes, roles.has('concept')].filter(Boolean).length >= 2;
}

/** A CSV or xlsx file as rows of a timetable. It needs no database. */
export async function readTimetable(
  file: Buffer,
  { known, today, timezone, choices }: ParseOptions,
): Promise<ParsedTimetable> {
  const parsed = emptyReading();
  const found: { sheet: number; session: SessionLine }[] = [];
  const sheets = await readSheets(file, { maxLines });

  for (const [sheet, { name, lines }] of sheets.entries()) {
    expandDittos(lines);
    const table = findTable(lines, known);
    const chosen = choices.sheets?.includes(sheet) ?? (holdsTimetable(table) && !isGrid(lines));
    const corrections = choices.columns?.filter((column) => column.sheet === sheet);
    for (const column of table.columns) {
      column.role = (corrections?.find(({ index }) => index === column.index) ?? column).role;
    }
    parsed.sheets.push({ name, chosen, doubtful: false, across: null, columns: table.columns });
    const items = chosen ? readSessionLines(lines, table, timezone) : [];
    const { sessions, notes } = fillDown(items, name, known.gym);
    for (const session of sessions) found.push({ sheet, session });
    for (const note of notes) parsed.notes.push({ sheet, ...note, doubtful: false });
  }
  if (found.length === 0) {
    const hasGrid = sheets.some(({ lines }) => isGrid(lines));
    throw new Problem(hasGrid ? 'timetable_is_grid' : 'no_timetable');
  }
  if (found.length > limits.sessionsPerSave) throw tooManySessions();

  const dateOrder = detectDateOrder(
    found.flatMap(({ session }) => session.day ?? []),
    today,
  );
  const orders = dateOrder.question && choices.dateOrder ? [choices.dateOrder] : dateOrder.orders;
  const withAmOrPm = found.filter(({ session }) => {
    const { start, end } = readTimes(session.time) ?? {};
    return (end ?? start)?.half === 'stated';
  });
  const conventions = { today, orders, twelveHour: withAmOrPm.length > found.length / 2 };
  const rows = found.flatMap(({ sheet, session }) => readRows(session, sheet, conventions));
  if (rows.length > limits.sessionsPerSave) throw tooManySessions();
  return { ...parsed, rows, dateQuestion: dateOrder.question };
}
