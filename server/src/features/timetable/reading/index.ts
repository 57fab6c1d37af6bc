import { limits } from '@inhopp/contract/limits';
import type { ImportChoices, TimetablePreview } from '@inhopp/contract/timetable';
import { Problem } from '../../../platform/problem';
import { inTurns } from '../inTurns';
import { tooManySessions, type Sheet } from './cells';
import { findTable, isGrid, type KnownNames, type Table } from './columns';
import { readCsv } from './csv';
import { judgeDateOrder } from './dateOrder';
import { readEntries, type Entry } from './entries';
import { fillDown } from './fillDown';
import { hasTime } from './moments';
import { readRows, type ReadRow } from './rows';
import { readXlsx } from './xlsx';

export interface Reading extends Pick<TimetablePreview, 'sheets' | 'notes' | 'dateQuestion'> {
  rows: ReadRow[];
}

interface Context {
  known: KnownNames;
  today: string;
  choices: ImportChoices;
}

const zipStart = '504b0304';
// An xls or a workbook with a password, a PDF, a PNG and a JPEG.
const otherFormats = /^(d0cf11e0|25504446|89504e47|ffd8ff)/;

async function readSheets(file: Buffer): Promise<Sheet[]> {
  const start = file.toString('hex', 0, 4);
  if (otherFormats.test(start)) throw new Problem('unreadable_file');
  try {
    return start === zipStart ? await readXlsx(file) : [readCsv(file)];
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
  { known, today, choices }: Context,
): Promise<Reading> {
  const reading: Reading = { rows: [], sheets: [], notes: [], dateQuestion: null };
  const found: { sheet: number; entry: Entry }[] = [];
  const sheets = await readSheets(file);

  for (const [sheet, { name, lines }] of sheets.entries()) {
    const table = findTable(lines, known);
    const chosen = choices.sheets?.includes(sheet) ?? (holdsTimetable(table) && !isGrid(lines));
    const corrections = choices.columns?.filter((column) => column.sheet === sheet);
    for (const column of table.columns) {
      column.role = (corrections?.find(({ index }) => index === column.index) ?? column).role;
    }
    reading.sheets.push({ name, chosen, columns: table.columns });
    const items = await readEntries(chosen ? lines : [], table);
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
  await inTurns(found, ({ sheet, entry }) => {
    reading.rows.push(...readRows(entry, sheet, { today, orders }));
    if (reading.rows.length > limits.sessionsPerSave) throw tooManySessions();
  });
  return { ...reading, dateQuestion: verdict.question };
}
