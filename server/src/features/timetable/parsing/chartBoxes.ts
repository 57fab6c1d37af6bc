import { limits } from '@inhopp/contract/limits';
import type { Line } from '../../../platform/spreadsheet/lines';
import { filledColumns, tooManySessions } from './cells';
import { labelOf, partsOf, type Part } from './chartCell';
import type { KnownNames } from './columns';
import { isHeading, isIgnored, isPartOfDay, isRoom, isWeek, roleByHeading } from './headers';
import { hasTime, readDay } from './moments';
import { noteOf, type Note } from './sessionLines';
import { timeInText } from './times';

export interface Chart {
  lines: Line[];
  known: KnownNames;
  /** The columns that a line heads, if it is a line of headings. */
  headedBy: (line: Line, below: Line[]) => number[];
  /** How many columns stand left of the classes, where no headings tell. */
  sideWidth?: number;
}

/** Cells under each other that belong together, as a class with its coach on the next row. */
export interface Box {
  line: number;
  lastLine: number;
  /** The line of the headings that it stands under. */
  top: number;
  /** An empty line in a cell begins another paragraph. */
  paragraphs: Part[][];
  labels: Part[];
  /** A cell with several lines says all there is to say. */
  isWhole: boolean;
  /** The times at the side of the rows that it covers. */
  slots: string[];
}

const unticked = /^(0|no|nej|false|falskt)$/i;
// Tor and Fred are coaches too.
const isDayInFull = (text: string): boolean => text.length > 5 && readDay(text) !== undefined;

/** What stands beside the classes, by column. A start and an end become one range. */
function readSide(cells: string[], headers: Line[], known: KnownNames): (Part | undefined)[] {
  const parts = cells.map((text, column) => {
    if (!text || isPartOfDay(text)) return undefined;
    const role = roleByHeading(
      headers.map((line) => line.cells[column] ?? '').find(isHeading) ?? '',
    );
    const isNamed = role && ['week', 'duration', 'concept', 'room', 'coach', 'gym'].includes(role);
    const label = labelOf(text, known);
    return isNamed && !hasTime(text) ? { text, role } : label;
  });
  const [start, end] = parts.filter((part) => part?.role === 'start');
  if (start && end) start.text += `-${end.text}`;
  return parts.map((part) => (part === end ? undefined : part));
}

/** A heading holds for the columns up to the next, as when it is merged over them. */
const labelsOver = (headers: Line[], width: number, column: number, known: KnownNames): Part[] =>
  headers.flatMap(({ cells }) => {
    const text = cells.slice(width, column + 1).findLast(Boolean);
    if (!text || isPartOfDay(text)) return [];
    // A misspelt day is still a day, so that it gets named.
    const role = labelOf(text, known).role ?? (readDay(cells[width] ?? '') ? 'weekday' : 'room');
    return { text, role };
  });

/** Whether a line under the headings divides them further, as days into rooms. */
function subdivides({ cells }: Line, header: Line, width: number): boolean {
  const names = cells.slice(width).filter(Boolean);
  if (names.length < 2 || cells.some((cell) => hasTime(cell) || timeInText.test(cell)))
    return false;
  return names.every(isRoom) || names.length > header.cells.slice(width).filter(Boolean).length;
}

/** Finds the boxes of a chart, its notes, and everything that stands above or beside the boxes. */
export function findBoxes({ lines, known, headedBy, sideWidth = Infinity }: Chart): {
  boxes: Box[];
  notes: Note[];
  margins: Note[];
} {
  const [boxes, notes, margins]: [Box[], Note[], Note[]] = [[], [], []];
  const open = new Map<number, Box>();
  const labels = new Map<number, Part[]>();
  let headers: Line[] = [];
  let width = sideWidth;
  let namedSides: number[] = [];
  let remarks: number[] = [];
  let side: (Part | undefined)[] = [];

  const isSide = (column: number): boolean => column < width || namedSides.includes(column);

  function add(
    { line, cells, stacked, mergedUp }: Line,
    column: number,
    source: number,
    isNewSlot: boolean,
  ): void {
    const isWhole = stacked?.[source] !== undefined;
    const text = stacked?.[source]?.join('\n').trim() ?? cells[source] ?? '';
    const paragraphs = text.split(/\n\n+/).map((paragraph) => partsOf(paragraph, known));
    const slot = side.find((part) => part?.role === 'start')?.text;
    const above = open.get(column);
    const [[before = []], [parts = []]] = [above?.paragraphs ?? [], paragraphs];
    const follows = above?.lastLine === line - 1 && !isNewSlot && !above.isWhole && !isWhole;
    if (above && mergedUp?.includes(source)) {
      if (slot && slot !== above.slots.at(-1)) above.slots.push(slot);
      above.lastLine = line;
    } else if (follows && (parts.length < 2 || before.length < 2)) {
      before.push(...parts);
      above.lastLine = line;
    } else {
      const over = labels.get(column) ?? labelsOver(headers, width, column, known);
      const beside = side.flatMap((part) => (part && part.role !== 'start' ? part : []));
      const place = { line, lastLine: line, top: headers[0]?.line ?? 0 };
      const box = {
        ...place,
        paragraphs,
        labels: [...over, ...beside],
        isWhole,
        slots: slot ? [slot] : [],
      };
      labels.set(column, over);
      open.set(column, box);
      if (boxes.push(box) > limits.sessionsPerSave) throw tooManySessions();
    }
  }

  function readCell(line: Line, column: number, isNewSlot: boolean): void {
    const text = line.cells[column] ?? '';
    if (remarks.includes(column) || isWeek(text) || isPartOfDay(text)) {
      notes.push(...noteOf(line.line, [text]));
    } else if (isDayInFull(text) && !headers[1]) labels.set(column, [labelOf(text, known)]);
    else if (!unticked.test(text)) {
      const last = line.mergedTo?.[column];
      const headed = last ? filledColumns(headers.at(-1) ?? line) : [];
      const covered = headed.filter((other) => other > column && other <= (last ?? 0));
      for (const each of [column, ...covered]) add(line, each, column, isNewSlot);
    }
  }

  for (const [at, line] of lines.entries()) {
    const previous = lines[at - 1];
    const [first] = headedBy(line, lines.slice(at + 1, at + 2));
    const isUnderHeader = previous !== undefined && previous === headers.at(-1);
    if (first !== undefined || (isUnderHeader && subdivides(line, previous, width))) {
      if (!isUnderHeader) {
        [headers, width, side] = [[], first ?? width, []];
        namedSides = filledColumns(line, (heading) => isHeading(heading) && !isRoom(heading));
        remarks = filledColumns(line, isIgnored);
      }
      headers = [...headers.slice(-2), line];
      open.clear();
      labels.clear();
      notes.push(
        ...noteOf(
          line.line,
          line.cells.slice(0, width).filter((cell) => !isHeading(cell)),
        ),
      );
      margins.push(
        ...noteOf(
          line.line,
          line.cells.filter((_, column) => !isSide(column)),
        ),
      );
      continue;
    }
    // A wide chart repeats its times on the right.
    const beside = line.cells.map((cell, column) =>
      isSide(column) && (column < width || line.cells.indexOf(cell) >= width) ? cell : '',
    );
    const filled = filledColumns(line).filter((column) => !isSide(column));
    const own = readSide(beside, headers, known);
    const isNewSlot = beside.some((cell, column) => cell && !line.mergedUp?.includes(column));
    const keepsTime = !isNewSlot && previous?.line === line.line - 1;
    const isInChart =
      filled.length > 0 || (headers[0] && own.some((part) => part?.role === 'start'));
    (isInChart ? margins : notes).push(...noteOf(line.line, beside));
    side = own.map((part, column) => {
      const kept = side[column]?.role === 'start' && !keepsTime ? undefined : side[column];
      return (isInChart || (width < Infinity && part?.role) ? part : undefined) ?? kept;
    });
    for (const column of filled) readCell(line, column, isNewSlot);
  }
  return { boxes, notes, margins };
}
