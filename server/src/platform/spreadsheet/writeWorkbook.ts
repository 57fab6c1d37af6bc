import type { Response } from 'express';
import type { Cell, CellObject } from 'write-excel-file/node';

const minutesPerDay = 24 * 60;

/** Typed cells. A missing value gives an empty one. */
export const cell = {
  /** The Text format keeps `=1+1` and `007` as they are, also after an edit in Excel. */
  text: (value?: string | null): CellObject | null =>
    value ? { value, type: String, format: '@' } : null,
  number: (value: number, format = '0'): CellObject => ({ value, type: Number, format }),
  /** From `yyyy-MM-dd`. */
  date: (day?: string | null): CellObject | null =>
    day ? { value: new Date(day), type: Date, format: 'yyyy-mm-dd' } : null,
  /** From `HH:mm`. */
  time(time: string): CellObject {
    const minutes = Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
    return { value: minutes / minutesPerDay, type: Number, format: 'hh:mm' };
  },
  /** Shown as hours and minutes, also past 24 hours. */
  duration: (minutes: number): CellObject => ({
    value: minutes / minutesPerDay,
    type: Number,
    format: '[h]:mm',
  }),
};

export interface Worksheet {
  /** Our own word: Excel refuses some characters in it, and more than 31. */
  name: string;
  /** A width is in characters. */
  columns: { title: string; width: number }[];
  rows: Cell[][];
}

/** The answer of a call whose `download` is `workbookType`. Each sheet's header stays in view. */
export async function writeWorkbook(
  response: Response,
  fileName: string,
  sheets: Worksheet[],
): Promise<Buffer> {
  // Loaded here, since most days nobody exports anything.
  const { default: writeXlsxFile } = await import('write-excel-file/node');
  const workbook = await writeXlsxFile(
    sheets.map(({ name, columns, rows }) => ({
      sheet: name,
      columns: columns.map(({ width }) => ({ width })),
      stickyRowsCount: 1,
      data: [columns.map(({ title }): Cell => ({ value: title, fontWeight: 'bold' })), ...rows],
    })),
  ).toBuffer();
  response.attachment(fileName);
  return workbook;
}
