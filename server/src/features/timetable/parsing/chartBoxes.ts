import { limits } from '@inhopp/contract/limits';
import type { Line } from '../../../platform/spreadsheet/lines';
import { filledColumns, tooManySessions } from './cells';
import { labelOf, partsOf, type Part } from './chartCell';
import {
  findSides,
  isFrame,
  isFrameAtSide,
  labelsOver,
  readSide,
  serves,
  slotAmong,
  subdivides,
  type Sides,
} from './chartFrame';
import { linesSampled, type KnownNames } from './columns';
import { isHeading, isIgnored, isPartOfDay, isWeek } from './headers';
import { readDay } from './moments';
import { noteOf, type Note } from './sessionLines';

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
  let sides: Sides = new Map();
  let idle: number[] = [];
  let remarks: number[] = [];
  let side: (Part | undefined)[] = [];

  const isSide = (column: number): boolean =>
    (column < width && !remarks.includes(column)) || sides.has(column);

  function add(
    { line, cells, stacked, mergedUp }: Line,
    column: number,
    source: number,
    isNewSlot: boolean,
  ): void {
    const isWhole = stacked?.[source] !== undefined;
    const text = stacked?.[source]?.join('\n').trim() ?? cells[source] ?? '';
    const paragraphs = text.split(/\n\n+/).map((paragraph) => partsOf(paragraph, known));
    const near = side.flatMap((part, at) => (part && serves(sides, width, at, column) ? part : []));
    const { slot, beside } = slotAmong(near);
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
    if (remarks.includes(column) || (isWeek(text) && !isNewSlot) || isPartOfDay(text)) {
      notes.push(...noteOf(line.line, [text]));
    } else if (isDayInFull(text) && !headers[1]) {
      labels.set(column, [labelOf(text, known)]);
      margins.push(...noteOf(line.line, [text]));
    } else if (!unticked.test(text)) {
      const last = line.mergedTo?.[column];
      const headed = last ? filledColumns(headers.at(-1) ?? line) : [];
      const covered = headed.filter((other) => other > column && other <= (last ?? 0));
      for (const each of [column, ...covered]) add(line, each, column, isNewSlot);
    }
  }

  for (const [at, line] of lines.entries()) {
    const previous = lines[at - 1];
    const headed = headedBy(line, lines.slice(at + 1, at + 2));
    const [first] = headed;
    const isUnderHeader = previous !== undefined && previous === headers.at(-1);
    if (first !== undefined || (isUnderHeader && subdivides(line, previous, width))) {
      if (!isUnderHeader) {
        [headers, width, side] = [[], first ?? width, []];
        sides = findSides(line, headed, lines.slice(at + 1, at + linesSampled));
        idle = [...sides.keys()].filter(
          (one) => !headed.some((column) => serves(sides, width, one, column)),
        );
        remarks = filledColumns(line, isIgnored).filter((column) => column > 0);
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
          line.cells.filter((cell, column) => !isSide(column) && !isFrame(cell)),
        ),
      );
      continue;
    }
    const beside = line.cells.map((cell, column) => (isSide(column) ? cell : ''));
    const filled = filledColumns(line).filter((column) => !isSide(column));
    const own = readSide(beside, sides, known);
    const isNewSlot = beside.some((cell, column) => cell && !line.mergedUp?.includes(column));
    const keepsTime = !isNewSlot && previous?.line === line.line - 1;
    const isInChart =
      filled.length > 0 || (headers[0] && own.some((part) => part?.role === 'start'));
    // A wide chart repeats its times on the right.
    const named = beside.filter((cell, column) =>
      idle.includes(column)
        ? line.cells.indexOf(cell) === column
        : !isFrameAtSide(cell, sides.get(column)),
    );
    if (isInChart) margins.push(...noteOf(line.line, named));
    else notes.push(...noteOf(line.line, beside));
    side = own.map((part, column) => {
      // As in an outline, a label holds downwards until something to its left changes.
      const ends = side[column]?.role === 'start' ? !keepsTime : own.slice(0, column).some(Boolean);
      const kept = ends ? undefined : side[column];
      return (isInChart || (width < Infinity && part?.role) ? part : undefined) ?? kept;
    });
    for (const column of filled) readCell(line, column, isNewSlot);
  }
  return { boxes, notes, margins };
}
