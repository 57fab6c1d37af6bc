import { findBoxes, type Box, type Chart } from './chartBoxes';
import { cellsOf, chartRoles, splitClasses, type Part } from './chartCell';
import type { Table } from './columns';
import { noteOf, type ChartLine, type Note } from './sessionLines';
import { noon, rangeDash, readTimes } from './times';

const noClass = /^(stängt|closed|lunch|paus|break|vila|rest( day)?|no class(es)?|inga pass)$/i;

const hasStart = (parts: Part[]): boolean => parts.some(({ role }) => role === 'start');
const isTimed = ({ slots, labels }: Box, parts: Part[]): boolean =>
  slots.length > 0 || hasStart(labels) || hasStart(parts);

/** A class that is merged over several slots lasts to the end of the last. */
function slotParts({ slots }: Box, parts: Part[]): Part[] {
  const [first, last = ''] = [slots[0], slots.at(-1)];
  if (!first) return [];
  const [start = first] = first.split(rangeDash);
  if (parts.some(({ role }) => role === 'duration')) {
    return [{ role: 'start', text: /[ap]\.?m/i.test(first) ? first : start }];
  }
  const [, end] = last.split(rangeDash);
  if (end || slots.length === 1) return [{ role: 'start', text: end ? `${start}-${end}` : first }];
  const [from = 0, before = 0, to = 0] = [first, slots.at(-2), last].map(
    (slot) => readTimes(slot ?? '')?.start.minutes,
  );
  const untilNextSlot = (to - from + (to - before) + 4 * noon) % noon;
  return [
    { role: 'start', text: first },
    { role: 'duration', text: `${untilNextSlot} min` },
  ];
}

/**
 * An unknown name after a class may be a coach, a room, a level or a second class. They are coaches
 * if half the classes have one in place of a known coach. Otherwise the admin is asked.
 */
function columnsOf(lines: ChartLine[]): Table['columns'] {
  const having = (part: (typeof chartRoles)[number], some = lines): ChartLine[] =>
    some.filter(({ cells }) => cells[chartRoles.indexOf(part)]);
  const named = having('name');
  const areCoaches = named.length >= lines.length / 2 && having('coach', named).length === 0;
  const ofNames = areCoaches ? 'coach' : null;
  return chartRoles.flatMap((part, index) => {
    const role = part === 'name' ? ofNames : part === 'other' ? null : part;
    const values = having(part).flatMap(({ cells }) => cells[index]?.split(' · ') ?? []);
    const doubtful = !role && values.some((value) => /^\p{Lu}\D*$/u.test(value));
    return values.length > 0 ? { index, header: '', examples: [], role, doubtful } : [];
  });
}

/** Where most boxes hold only times, it is the class that stands beside them. */
function nameFromSide(boxes: Box[]): void {
  const bare = boxes.filter(({ paragraphs }) =>
    paragraphs.flat().every(({ role }) => role === 'start'),
  );
  if (bare.length <= boxes.length / 2) return;
  for (const { labels } of boxes) {
    const name = labels.find(({ role }) => role === 'concept') ?? labels.find(({ role }) => !role);
    if (name) name.role = 'concept';
  }
}

/** A wall chart as a list: a row for each class, with what stands above and beside it. */
export function readChart(chart: Chart): { lines: ChartLine[]; table: Table; notes: Note[] } {
  const { boxes, notes, margins } = findBoxes(chart);
  nameFromSide(boxes);
  const lastLine = boxes.findLast((box) => isTimed(box, box.paragraphs.flat()))?.line ?? 0;
  const lines = boxes.flatMap((box) =>
    splitClasses(box.paragraphs).flatMap((parts) => {
      const texts = parts.map(({ text }) => text);
      const isClass = !noClass.test(texts.join(' '));
      if (isClass && isTimed(box, parts)) {
        const cells = cellsOf(parts, [...slotParts(box, parts), ...box.labels]);
        return {
          line: box.line,
          cells,
          scale: box.slots[0] && !hasStart(parts) ? box.top : undefined,
        };
      }
      // Further down, it is more likely a legend.
      notes.push(...noteOf(box.line, texts, isClass && box.top > 0 && box.line <= lastLine + 1));
      return [];
    }),
  );
  const used = new Set(lines.flatMap(({ cells }) => cells.flatMap((cell) => cell.split(' · '))));
  for (const { line, cells } of margins) {
    const unused = cells.filter((cell) => !used.has(cell));
    notes.push(...noteOf(line, unused));
  }
  return {
    lines,
    table: { top: boxes.find(({ top }) => top)?.top ?? 0, columns: columnsOf(lines) },
    notes,
  };
}
