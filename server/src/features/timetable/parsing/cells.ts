import { limits } from '@inhopp/contract/limits';
import { Problem } from '../../../platform/problem';

/** A row that holds something, with the number that a spreadsheet shows beside it. */
export interface Line {
  line: number;
  cells: string[];
}

export interface Sheet {
  name: string;
  lines: Line[];
}

export const tooManySessions = (): Problem =>
  new Problem('too_many_sessions', { limit: limits.sessionsPerSave });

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

/** What two spellings of one name have in common: "Body Pump" is "BODYPUMP®". */
export const nameKey = (name: string): string =>
  name
    .replace(/[\s\p{P}®™]/gu, '')
    .normalize('NFKC')
    .toLowerCase() || name;

export const distinctValues = (cells: string[]): string[] => [...new Set(cells.filter(Boolean))];

const dittoMark = /^([-–]? ?["”〃] ?[-–]?|ditt?o)$/i;

export function expandDittos(lines: Line[]): void {
  lines.forEach((line, position) => {
    const above = lines[position - 1]?.cells ?? [];
    line.cells = line.cells.map((cell, index) => (dittoMark.test(cell) && above[index]) || cell);
  });
}
