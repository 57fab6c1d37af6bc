import { fork } from 'node:child_process';
import { limits } from '@inhopp/contract/limits';
import { zipSync } from 'fflate';
import { Problem } from '../../../platform/problem';
import { mostLines, tidy, tooManySessions, type Line, type Sheet } from './cells';
import { layoutsOf, unpack, type Merge, type Parts } from './workbook';

type Value = string | number | boolean | Date | null;

interface SheetOfValues {
  name: string;
  lines: { line: number; cells: Value[] }[];
}

const minuteMs = 60_000;

function readValues(parts: Parts): Promise<SheetOfValues[]> {
  return new Promise((resolve, reject) => {
    fork(new URL('./xlsxProcess.js', import.meta.url), {
      execArgv: ['--max-old-space-size=192'],
      serialization: 'advanced',
      stdio: 'ignore',
      timeout: minuteMs / 2,
    })
      .once('message', (sheets) => resolve(sheets as SheetOfValues[]))
      .on('error', reject)
      // An exception ends it with 1. Running out of memory or time ends it otherwise.
      .once('close', (code) =>
        reject(new Problem(code === 1 ? 'unreadable_file' : 'workbook_too_large')),
      )
      .send({
        workbook: Buffer.from(zipSync(parts, { level: 0 })),
        mostColumns: limits.timetableColumns,
        mostLines,
      });
  });
}

/** Excel keeps a time of day as a moment on its day zero, in 1899 or 1904. */
function asText(value: Value): string {
  if (!(value instanceof Date)) return tidy(String(value ?? ''));
  const moment = new Date(Math.round(value.getTime() / minuteMs) * minuteMs).toISOString();
  const [date, time] = [moment.slice(0, 10), moment.slice(11, 16)];
  if (date < '1905') return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

/** Gives a cell that is merged downwards to every line that it covers. */
function spread(merges: Merge[], lines: Line[]): void {
  const positions = new Map(lines.map(({ line }, position) => [line, position]));
  for (const { column, firstLine, lastLine } of merges) {
    const first = positions.get(firstLine) ?? lines.length;
    const value = lines[first]?.cells[column];
    for (let position = first + 1; value; position++) {
      const below = lines[position];
      if (!below || below.line > lastLine || below.cells[column]) break;
      below.cells[column] = value;
    }
  }
}

async function readWorkbook(file: Buffer): Promise<Sheet[]> {
  const parts = await unpack(file);
  const layouts = layoutsOf(parts);
  const sheets = (await readValues(parts))
    .map((sheet, index) => ({ ...sheet, ...layouts[index] }))
    .filter(({ hidden, lines }) => !hidden && lines.length > 0);
  if (sheets.flatMap(({ lines }) => lines).length > mostLines) throw tooManySessions();
  return sheets.map(({ name, lines: values, merges = [] }) => {
    const lines = values
      .map(({ line, cells }) => ({ line, cells: cells.map(asText) }))
      .filter(({ cells }) => cells.some(Boolean));
    spread(merges, lines);
    return { name: tidy(name), lines };
  });
}

let lastInQueue: Promise<unknown> = Promise.resolve();

/** The visible sheets. Workbooks are read one at a time, which bounds the memory in use. */
export function readXlsx(file: Buffer): Promise<Sheet[]> {
  const sheets = lastInQueue.then(() => readWorkbook(file));
  lastInQueue = Promise.allSettled([sheets]).then(() => undefined);
  return sheets;
}
