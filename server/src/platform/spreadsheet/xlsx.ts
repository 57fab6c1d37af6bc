import { zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { cleanCell, toLine, type Line, type Sheet } from './lines';
import { layoutsOf, unpack, type Merge } from './workbook';

const minuteMs = 60_000;

/** Excel keeps a time of day as a moment on its day zero, in 1899 or 1904. */
function asText(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? '');
  const moment = new Date(Math.round(value.getTime() / minuteMs) * minuteMs).toISOString();
  const [date, time] = [moment.slice(0, 10), moment.slice(11, 16)];
  if (date < '1905') return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

/** Gives a cell that is merged downwards to every line that it covers. */
function spread(merges: Merge[], lines: Line[]): void {
  const positions = new Map(lines.map(({ line }, position) => [line, position]));
  for (const { column, lastColumn, firstLine, lastLine } of merges) {
    const first = positions.get(firstLine) ?? lines.length;
    const top = lines[first];
    const value = top?.cells[column];
    if (value && lastColumn > column) (top.mergedTo ??= {})[column] = lastColumn;
    for (let position = first + 1; value; position++) {
      const below = lines[position];
      if (!below || below.line > lastLine || below.cells[column]) break;
      below.cells[column] = value;
      (below.mergedUp ??= []).push(column);
    }
  }
}

/** The sheets that hold something. */
export async function readXlsx(file: Buffer): Promise<Sheet[]> {
  const parts = unpack(file);
  const layouts = layoutsOf(parts);
  // Packed anew, so that the library gets just what was measured.
  const sheets = await readXlsxFile(Buffer.from(zipSync(parts, { level: 0 })));
  return sheets.flatMap(({ sheet, data }, position) => {
    const { hidden, merges = [] } = layouts[position] ?? {};
    const lines = data.flatMap((values, index) => toLine(index + 1, values.map(asText)) ?? []);
    spread(merges, lines);
    return lines.length === 0 ? [] : { name: cleanCell(sheet), lines, hidden };
  });
}
