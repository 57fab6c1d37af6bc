import { limits } from '@inhopp/contract/limits';

/** A row that holds something, with the number that a spreadsheet shows beside it. */
export interface Line {
  line: number;
  cells: string[];
  /** By column, the lines of each cell that has several. */
  stacked?: Record<number, string[]>;
  /** The columns whose cell is merged with the one above. */
  mergedUp?: number[];
  /** By column, the last column of each cell that is merged sideways. */
  mergedTo?: Record<number, number>;
}

export interface Sheet {
  name: string;
  lines: Line[];
  hidden?: boolean;
}

const placeholder = /^([-–—?]+|#?n\/a|null)$/i;

/** A cell on one line, without invisible characters or the marks that force it to be text. */
export function cleanCell(cell: string): string {
  if (!cell) return cell;
  const text = cell
    .trim()
    .slice(0, limits.email)
    .normalize()
    .replace(/[\u00AD\u200B\u200E\u200F\u2060\uFEFF\p{Cs}]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/^=?"([^"]*)"$|^'(?=\d)/, '$1')
    .trim();
  return placeholder.test(text) ? '' : text;
}

/** Nothing for an empty row. What lies past the last column shares one cell, so that it is seen. */
export function toLine(line: number, texts: string[]): Line | undefined {
  const kept = texts.slice(0, limits.timetableColumns);
  if (texts.length > kept.length) kept.push(texts.slice(kept.length).join(' '));
  const read: Line = { line, cells: kept.map(cleanCell) };
  kept.forEach((text, index) => {
    if (!text.includes('\n')) return;
    (read.stacked ??= {})[index] = text.split('\n').map(cleanCell);
  });
  return read.cells.some(Boolean) ? read : undefined;
}
