import type { ColumnRole } from '@inhopp/contract/timetableReading';
import type { Line } from '../../../platform/spreadsheet/lines';
import { labelOf, type Part } from './chartCell';
import type { KnownNames } from './columns';
import { isHeading, isPartOfDay, isRoom, roleByHeading } from './headers';
import { hasTime, holdsTime, isMoment, isWords, readDay } from './moments';
import { readTimes } from './times';

/** The columns of a chart that say something of the classes beside them, with what each says. */
export type Sides = Map<number, ColumnRole>;

const namedRoles = ['week', 'concept', 'room', 'coach', 'gym'];

/** They are known by a heading such as "Coach", or as times just before a column of classes. */
export function findSides({ cells }: Line, headed: number[], below: Line[]): Sides {
  const [first = 0] = headed;
  function holdsTimes(column: number): boolean {
    const values = below.map((line) => line.cells[column] ?? '');
    return (
      headed.includes(column + 1) &&
      values.some(hasTime) &&
      (column < first || !values.some(isWords))
    );
  }
  const isScale = (column: number): boolean =>
    holdsTimes(column) && (column < first || (!cells[column] && holdsTimes(first - 1)));
  return new Map(
    cells.flatMap((heading, column) => {
      const role = isHeading(heading) ? roleByHeading(heading) : isScale(column) && 'start';
      return role && !headed.includes(column) ? [[column, role]] : [];
    }),
  );
}

/** Of several sides that say the same thing, a class takes the nearest, on the hand of the first. */
export function serves(sides: Sides, width: number, side: number, column: number): boolean {
  const alike = [...sides.keys()].filter((other) => sides.get(other) === sides.get(side));
  if (alike.length < 2 || alike.every((other) => other < width)) return true;
  const standsBefore = alike.some((other) => other < width);
  return (
    side ===
    (standsBefore
      ? alike.findLast((other) => other < column)
      : alike.find((other) => other > column))
  );
}

/** What a line has at the side, by column. */
export const readSide = (cells: string[], sides: Sides, known: KnownNames): (Part | undefined)[] =>
  cells.map((text, column) => {
    if (!text || isPartOfDay(text)) return undefined;
    const role = sides.get(column);
    return role && (role === 'duration' || (namedRoles.includes(role) && !hasTime(text)))
      ? { text, role }
      : labelOf(text, known);
  });

/** The slot is a range, or a start and an end. Any other time at the side is left unused. */
export function slotAmong(parts: Part[]): { slot: string; beside: Part[] } {
  const times = parts.filter(({ role }) => role === 'start');
  const range = times.find(({ text }) => readTimes(text)?.end);
  const slot = range ? [range] : times.slice(0, 2);
  const beside = parts
    .filter((part) => !slot.includes(part))
    .map((part): Part => (times.includes(part) ? { ...part, role: 'other' } : part));
  return { slot: slot.map(({ text }) => text).join('-'), beside };
}

/** Days and times are there whether or not they have a class. */
export const isFrame = (text: string): boolean =>
  isMoment(text) || isPartOfDay(text) || /^\d+$/.test(text);

/** A day among the times, or any value among the names, is out of place and must be accounted for. */
export function isFrameAtSide(text: string, role: ColumnRole | undefined): boolean {
  if (namedRoles.includes(role ?? '')) return false;
  return (
    isFrame(text) && !((role === 'start' || role === 'end') && !hasTime(text) && readDay(text))
  );
}

/** A heading holds for the columns up to the next, as when it is merged over them. */
export const labelsOver = (
  headers: Line[],
  width: number,
  column: number,
  known: KnownNames,
): Part[] =>
  headers.flatMap(({ cells }) => {
    const text = cells.slice(width, column + 1).findLast(Boolean);
    if (!text || isPartOfDay(text)) return [];
    // A misspelt day is still a day, so that it gets named.
    const role = labelOf(text, known).role ?? (readDay(cells[width] ?? '') ? 'weekday' : 'room');
    return { text, role };
  });

/** Whether a line under the headings divides them further, as days into rooms. */
export function subdivides({ cells }: Line, header: Line, width: number): boolean {
  const names = cells.slice(width).filter(Boolean);
  if (names.length < 2 || cells.some(holdsTime)) return false;
  return names.every(isRoom) || names.length > header.cells.slice(width).filter(Boolean).length;
}
