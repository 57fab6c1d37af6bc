import type { StaffListPreview, StaffRow } from '@inhopp/contract/invites';
import { limits } from '@inhopp/contract/limits';
import { sumBy, uniq } from 'es-toolkit';
import { Problem } from '../../../platform/problem';
import { decodeText } from '../../../platform/spreadsheet/csv';
import type { Line, Sheet } from '../../../platform/spreadsheet/lines';
import { readSheets } from '../../../platform/spreadsheet/sheets';
import { isWorkbook } from '../../../platform/spreadsheet/workbook';
import { nameKey } from '../../../platform/spreadsheet/nameKey';
import { hasEmail } from './cells';
import { columnsOf, isHeader, type Column, type ReadOptions } from './columns';
import { readPerson, type Person } from './person';
import { isAddressList, readAddressList, separatorOf } from './text';

export type ListedPerson = Person & Pick<StaffRow, 'sheet' | 'line'>;

export interface StaffList extends Omit<StaffListPreview, 'rows' | 'unmatched'> {
  people: ListedPerson[];
}

interface Table {
  header: string[];
  lines: Line[];
}

// Leaves room for titles and notes between the people.
const maxLines = limits.staffListRows + 200;
const maxNames = limits.staffListRows * 50;

const tooManyRows = (): Problem => new Problem('too_many_rows', { limit: limits.staffListRows });

/** Counts a text's lines with an email, which takes far less time than starting the reader. */
export function refuseLongText(file: Buffer): void {
  const lines = file.toString('latin1').match(/@[\w.-]+\.[a-z]{2}.*/gi) ?? [];
  if (lines.length > limits.staffListRows) throw tooManyRows();
}

async function sheetsOf(file: Buffer): Promise<Sheet[]> {
  const text = isWorkbook(file) ? '' : decodeText(file);
  if (hasEmail(text) && isAddressList(text)) {
    if (text.split('@').length > 2 * maxLines) throw tooManyRows();
    return [readAddressList(text)];
  }
  return readSheets(file, { maxLines, separator: separatorOf(text) }).catch((error: Problem) => {
    throw error.body.code === 'too_many_rows' ? tooManyRows() : error;
  });
}

/** Each header starts a table. What comes before the first is one too, without headings. */
function tablesOf({ lines }: Sheet): Table[] {
  let table: Table = { header: [], lines: [] };
  const tables = [table];
  for (const line of lines) {
    if (!isHeader(line, tables.length === 1)) table.lines.push(line);
    else tables.push((table = { header: line.cells, lines: [] }));
  }
  return tables;
}

const filled = ({ cells }: Line): string[] => cells.filter(Boolean);

/** A title, a sum or a comment. A lone name further down is someone without an email. */
function isNote(line: Line, isAboveEveryone: boolean): boolean {
  const [first = '', second] = filled(line);
  if (line.cells.some(hasEmail)) return false;
  if (isAboveEveryone || /^(#|(totalt?|summa|sum|antal|count)\b)/i.test(first)) return true;
  return !second && /[\d:]|^\P{L}+$/u.test(first);
}

function readSheet(sheet: Sheet, label: string, options: ReadOptions, list: StaffList): Column[] {
  const isGym = (name: string): boolean => options.known.gym.has(nameKey(name));
  // A sheet or a subheading may be named after the gym of those under it.
  let gym = [sheet.name].filter(isGym);

  return tablesOf(sheet).flatMap(({ header, lines }, position, tables) => {
    const columns = columnsOf(header, lines, options);
    const isPreamble = position === 0 && tables.length > 1;
    let hasBegun = header.length > 0;
    for (const line of lines) {
      const place = { sheet: label, line: line.line };
      const cells = filled(line);
      const isAlone = cells.length === 1;
      const isSubheading = isAlone && cells.every(isGym);
      if (isSubheading) gym = cells;
      if (
        isSubheading ||
        (isPreamble && isAlone) ||
        isNote(line, !hasBegun && (isAlone || isPreamble))
      ) {
        list.notes.push({ ...place, text: cells.join(' · ').slice(0, limits.email) });
        continue;
      }
      hasBegun = true;
      const person = readPerson(line, columns, options);
      if (person.names.gym.length === 0) person.names.gym = gym;
      list.people.push({ ...place, ...person });
    }
    return hasBegun ? columns : [];
  });
}

/** It blocks, so it belongs inside a `boundedReader`. */
export async function readStaffList(file: Buffer, options: ReadOptions): Promise<StaffList> {
  const countEmails = ({ lines }: Sheet): number =>
    lines.filter(({ cells }) => cells.some(hasEmail)).length;
  const sheets = (await sheetsOf(file)).filter(countEmails);
  if (sumBy(sheets, countEmails) > limits.staffListRows) throw tooManyRows();
  if (sumBy(sheets, ({ lines }) => lines.length) > maxLines) throw tooManyRows();

  const list: StaffList = { people: [], notes: [], unusedColumns: [], guessedNameOrder: false };
  const columns = sheets.flatMap((sheet) =>
    readSheet(sheet, sheets.length > 1 ? sheet.name : '', options, list),
  );
  if (list.people.length === 0) throw new Problem('no_staff_list');
  if (list.people.length > limits.staffListRows) throw tooManyRows();
  if (sumBy(list.people, ({ names }) => names.gym.length + names.concept.length) > maxNames) {
    throw new Problem('too_much_to_read');
  }
  const unused = columns.filter(({ role, values }) => !role && values.length > 0);
  return {
    ...list,
    unusedColumns: uniq(unused.flatMap(({ heading, values }) => heading || values.slice(0, 1))),
    guessedNameOrder: columns.some(({ isGuessed }) => isGuessed),
  };
}
