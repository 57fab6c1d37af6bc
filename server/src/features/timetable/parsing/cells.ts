import { limits } from '@inhopp/contract/limits';
import { Problem } from '../../../platform/problem';
import type { Line } from '../../../platform/spreadsheet/lines';

// Leaves room for headings and notes between the sessions.
export const maxLines = limits.sessionsPerSave * 2;

export const tooManySessions = (): Problem =>
  new Problem('too_many_sessions', { limit: limits.sessionsPerSave });

export const distinctValues = (cells: string[]): string[] => [...new Set(cells.filter(Boolean))];

export const filledColumns = (
  { cells }: Line,
  test: (cell: string) => unknown = Boolean,
): number[] => cells.flatMap((cell, column) => (cell && test(cell) ? column : []));

const dittoMark = /^([-–]? ?["”〃] ?[-–]?|ditt?o)$/i;

export function expandDittos(lines: Line[]): void {
  lines.forEach((line, position) => {
    const above = lines[position - 1]?.cells ?? [];
    line.cells = line.cells.map((cell, index) => (dittoMark.test(cell) && above[index]) || cell);
  });
}
