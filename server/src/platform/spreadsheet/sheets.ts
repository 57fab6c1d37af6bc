import { Problem } from '../problem';
import { readCsv } from './csv';
import type { Sheet } from './lines';
import { isWorkbook } from './workbook';
import { readXlsx } from './xlsx';

// An xls or a workbook with a password, a PDF, a PNG and a JPEG.
const otherFormats = /^(d0cf11e0|25504446|89504e47|ffd8ff)/;

/** The cells of a CSV or xlsx file. It blocks, so it belongs inside a `boundedReader`. */
export async function readSheets(
  file: Buffer,
  {
    maxLines,
    withHidden,
    separator,
  }: { maxLines: number; withHidden?: boolean; separator?: string },
): Promise<Sheet[]> {
  if (otherFormats.test(file.toString('hex', 0, 4))) throw new Problem('unreadable_file');
  try {
    const sheets = isWorkbook(file) ? await readXlsx(file) : [readCsv(file, maxLines, separator)];
    const visible = sheets.filter(({ hidden }) => !hidden);
    if (visible.some(({ lines }) => lines.length > maxLines)) {
      throw new Problem('too_many_rows', { limit: maxLines });
    }
    return [...visible, ...sheets.filter(({ hidden }) => hidden && withHidden)];
  } catch (cause) {
    throw cause instanceof Problem ? cause : new Problem('unreadable_file', {}, { cause });
  }
}
