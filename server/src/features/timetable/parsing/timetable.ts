import { limits } from '@inhopp/contract/limits';
import type { ImportChoices, TimetablePreview } from '@inhopp/contract/timetable';
import { Problem } from '../../../platform/problem';

import { expandDittos, tooManySessions, type Sheet } from './cells';
import { findTable, isGrid, type KnownNames, type Table } from './columns';
import { readCsv } from './csv';
import { detectDateOrder } from './dateOrder';
import { readSessionLines, type SessionLine } from './sessionLines';
import { fillDown } from './fillDown';
import { hasTime } from './moments';
import { readRows, type ReadRow } from './rows';
import { readTimes } from './times';
import { isWorkbook } from './workbook';
import { readXlsx } from './xlsx';

export interface ParsedTimetable extends Pick<
  TimetablePreview,
  'sheets' | 'notes' | 'dateQuestion'
> {
  rows: ReadRow[];
}

export interface ParseOptions {
  known: KnownNames;
  today: string;
  /** The one that all the admin's gyms are in, if there is one. */
  timezone?: string;
  choices: ImportChoices;
}

// An xls or a workbook with a password, a PDF, a PNG and a JPEG.
const otherFormats = /^(d0cf11e0|25504446|89504e47|ffd8ff)/;

async function readSheets(file: Buffer): Promise<Sheet[]> {
  if (otherFormats.test(file.toString('hex', 0, 4))) throw new Problem('unreadable_file');
  try {
    return isWorkbook(file) ? await readXlsx(file) : [readCsv(file)];
  } catch (cause) {
    throw cause instanceof Problem ? cause : new Problem('unreadable_file', {}, { cause });
  }
}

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
  const parsed: Pick<ParsedTimetable, 'sheets' | 'notes'> = { sheets: [], notes: [] };
  const found: { sheet: number; session: SessionLine }[] = [];
  const sheets = await readSheets(file);

  for (const [sheet, { name, lines }] of sheets.entries()) {
    expandDittos(lines);
    const table = findTable(lines, known);
    const chosen = choices.sheets?.includes(sheet) ?? (holdsTimetable(table) && !isGrid(lines));
    const corrections = choices.columns?.filter((column) => column.sheet === sheet);
    for (const column of table.columns) {
      column.role = (corrections?.find(({ index }) => index === column.index) ?? column).role;
    }
    parsed.sheets.push({ name, chosen, columns: table.columns });
    const items = chosen ? readSessionLines(lines, table, timezone) : [];
    const { sessions, notes } = fillDown(items, name, known.gym);
    for (const session of sessions) found.push({ sheet, session });
    for (const note of notes) parsed.notes.push({ sheet, ...note });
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
