import { setImmediate } from 'node:timers/promises';
import { serialize } from 'node:v8';
import { limitAsync } from 'es-toolkit';
import type { Response } from 'express';
import type { Cell, CellObject } from 'write-excel-file/node';
import { inChildProcess } from './bounded';

const minutesPerDay = 24 * 60;
const rowsPerSlice = 250;

/** Typed cells. A missing value gives an empty one. */
export const cell = {
  text: (value?: string | null): Cell => value || null,
  number: (value: number, format = '0'): CellObject => ({ value, format }),
  /** From `yyyy-MM-dd`. */
  date: (day?: string | null): CellObject | null =>
    day ? { value: new Date(day), format: 'yyyy-mm-dd' } : null,
  /** From `HH:mm`. */
  time(time: string): CellObject {
    const minutes = Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
    return { value: minutes / minutesPerDay, format: 'hh:mm' };
  },
  /** Shown as hours and minutes, also past 24 hours. */
  duration: (minutes: number): CellObject => ({
    value: minutes / minutesPerDay,
    format: '[h]:mm',
  }),
};

export interface Worksheet {
  /** Our own word: Excel refuses some characters in it, and more than 31. */
  name: string;
  /** A width is in characters. */
  columns: { title: string; width: number }[];
  rows: Iterable<Cell[]>;
}

export type PackedSheet = Omit<Worksheet, 'rows'> & { slices: Buffer[] };

/** Other calls are answered between the slices. */
async function pack({ rows, ...sheet }: Worksheet): Promise<PackedSheet> {
  const slices: Buffer[] = [];
  const slice: Cell[][] = [];
  for (const row of rows) {
    if (slice.push(row) < rowsPerSlice) continue;
    slices.push(serialize(slice.splice(0)));
    await setImmediate();
  }
  return { ...sheet, slices: [...slices, serialize(slice)] };
}

interface Workbook {
  fileName: string;
  sheets: Worksheet[];
}

/**
 * The answer of a call whose `download` is `workbookType`. Writing blocks, so a child process does
 * it. The rows are read only when their turn comes, so that waiting exports fill no memory.
 */
export const writeWorkbook = limitAsync(
  async (response: Response, read: () => Promise<Workbook>): Promise<Buffer> => {
    // Nobody waits for a download that was broken off.
    if (response.closed) return Buffer.alloc(0);
    const { fileName, sheets } = await read();
    const packed = await Promise.all(sheets.map(pack));
    const tooMuch = new Error('The workbook ran out of memory or time');
    const file = await inChildProcess(import.meta.url, 'writerProcess', [packed], tooMuch);
    response.attachment(fileName);
    return file as Buffer;
  },
  1,
);
