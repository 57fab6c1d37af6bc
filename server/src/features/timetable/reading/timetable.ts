import { limits } from '@inhopp/contract/limits';
import type { ImportChoices, TimetablePreview } from '@inhopp/contract/timetable';
import { Problem } from '../../../platform/problem';

import { spellOutDittos, tooManySessions, type Sheet } from './cells';
import { findTable, isGrid, type KnownNames, type Table } from './columns';
import { readCsv } from './csv';
import { judgeDateOrder } from './dateOrder';
import { readEntries, type Entry } from './entries';
import { fillDown } from './fillDown';
import { hasTime } from './moments';
import { readRows, type ReadRow } from './rows';
import { readTimes } from './times';
import { isWorkbook } from './workbook';
import { readXlsx } from './xlsx';

export interface Reading extends Pick<TimetablePreview, 'sheets' | 'notes' | 'dateQuestion'> {
  rows: ReadRow[];
}

export interface Context {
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
  { known, today, timezone, choices }: Context,
): Promise<Reading> {
  const reading: Pick<Reading, 'sheets' | 'notes'> = { sheets: [], notes: [] };
  const found: { sheet: number; entry: Entry }[] = [];
  const sheets = await readSheets(file);

  for (const [sheet, { name, lines }] of sheets.entries()) {
    spellOutDittos(lines);
    const table = findTable(lines, known);
    const chosen = choices.sheets?.includes(sheet) ?? (holdsTimetable(table) && !isGrid(lines));
    const corrections = choices.columns?.filter((column) => column.sheet === sheet);
    for (const column of table.columns) {
      column.role = (corrections?.find(({ index }) => index === column.index) ?? column).role;
    }
    reading.sheets.push({ name, chosen, columns: table.columns });
    const items = chosen ? readEntries(lines, table, timezone) : [];
    const { entries, notes } = fillDown(items, name, known.gym);
    for (const entry of entries) found.push({ sheet, entry });
    for (const note of notes) reading.notes.push({ sheet, ...note });
  }
  if (found.length === 0) {
    const hasGrid = sheets.some(({ lines }) => isGrid(lines));
    throw new Problem(hasGrid ? 'timetable_is_grid' : 'no_timetable');
  }
  if (found.length > limits.sessionsPerSave) throw tooManySessions();

  const verdict = judgeDateOrder(
    found.flatMap(({ entry }) => entry.day ?? []),
    today,
  );
  const orders = verdict.question && choices.dateOrder ? [choices.dateOrder] : verdict.orders;
  const withAmOrPm = found.filter(({ entry }) => {
    const { start, end } = readTimes(entry.time) ?? {};
    return (end ?? start)?.half === 'stated';
  });
  const habits = { today, orders, twelveHour: withAmOrPm.length > found.length / 2 };
  const rows = found.flatMap(({ sheet, entry }) => readRows(entry, sheet, habits));
  if (rows.length > limits.sessionsPerSave) throw tooManySessions();
  return { ...reading, rows, dateQuestion: verdict.question };
}
