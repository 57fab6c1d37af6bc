import type { ColumnRole } from '@inhopp/contract/timetableReading';
import { nameKey } from '../../../platform/spreadsheet/nameKey';
import type { KnownNames } from './columns';
import { isRoom, isWeek, mayBePerson } from './headers';
import { readDay } from './moments';
import { readDuration, readTimes, timeInText } from './times';

/** One thing that a chart says of a class. Without a role, it is a name that is not known. */
export interface Part {
  text: string;
  role?: ColumnRole | 'other';
}

export const chartRoles = [
  'weekday',
  'date',
  'week',
  'start',
  'duration',
  'concept',
  'room',
  'coach',
  'gym',
  'name',
  'other',
] as const;

const divider =
  /[()[\]|•·;]| [-–—/@] | (?=(?:with|med|w\/) \p{Lu})|(?<=\p{L}{4}) (?=\d+ ?min)|(?<=\d ?min)\b/u;
const comma = /,(?!\d)/;
const conjunction = / (&|och|and) /;
const mostPartsOfName = 4;
const bareRange =
  /((?:^|\bkl\.? ?|\b(?=\d\d[0-5][05] ?[-–] ?\d\d[0-5][05]))\d{1,4} ?[-–] ?\d{1,4})(?!\d| ?(?:år|y(?:ea)?rs))/i;
const withCoach = /^(with|med|w\/) (?=\p{Lu})/u;
const tick = /^(x|✓|✔|ja|yes|1|true|sant)$/i;
const remark = /^\*|=|^(\S+ ){5}|^\P{L}*$/u;

function roleOf(text: string, known: KnownNames): Part['role'] {
  const named = (['concept', 'coach', 'gym'] as const).find((kind) =>
    known[kind].has(nameKey(text)),
  );
  if (named) return named;
  if (/\d ?(m|h|t|['′])/i.test(text) && readDuration(text)) return 'duration';
  if (/^\d\d?$/.test(text)) return Number(text) > 24 ? 'duration' : 'other';
  if (readTimes(text)) return 'start';
  if (remark.test(text)) return 'other';
  return isRoom(text) ? 'room' : undefined;
}

/** A heading, above or beside the classes, can also be a day, a week or a bare hour. */
export function labelOf(text: string, known: KnownNames): Part {
  const day = readDay(text);
  if (day) return { text, role: day.date ? 'date' : 'weekday' };
  if (isWeek(text)) return { text, role: 'week' };
  return { text, role: readTimes(text) ? 'start' : roleOf(text, known) };
}

/** "Yoga Anna Berg" can only be divided by knowing Anna. */
function apartFromCoach(text: string, known: KnownNames): string[] {
  const [, rest, name] = /^(.+) (\S+ \S+)$/.exec(text) ?? [];
  const isCoach = (words: string): boolean => known.coach.has(nameKey(words));
  return rest && name && isCoach(name) && !isCoach(text) ? [rest, name] : [text];
}

/** Commas divide, but not in a known concept or in a name that is a list: "Legs, bums & tums". */
function splitAtCommas(text: string, known: KnownNames): string[] {
  const pieces = text.split(comma).flatMap((piece) => piece.trim() || []);
  const isList = ([first = '', ...rest]: string[]): boolean =>
    (conjunction.test(rest.at(-1) ?? '') ||
      (rest.length > 1 && rest.every((piece) => /^\p{Ll}/u.test(piece)))) &&
    [first, ...rest].every((piece) => !roleOf(piece, known));

  for (let count = Math.min(pieces.length, mostPartsOfName); count > 1; count--) {
    const parts = pieces.slice(0, count);
    const name = parts.join(', ');
    if (known.concept.has(nameKey(name)) || isList(parts)) return [name, ...pieces.slice(count)];
  }
  return pieces;
}

/** "18:00-19:00 Yoga (Anna)" has three parts, on one line or several. A tick has none. */
export const partsOf = (cell: string, known: KnownNames): Part[] =>
  cell
    .split('\n')
    .flatMap((line) => line.split(timeInText.test(line) ? timeInText : bareRange))
    .flatMap((piece) =>
      readTimes(piece) || known.concept.has(nameKey(piece))
        ? piece
        : piece.split(divider).flatMap((text) => splitAtCommas(text, known)),
    )
    .map((piece) => piece.replace(/^[\s,:/–—-]+|^\*+(?=[^ *])|[\s,:*/–—-]+$/g, ''))
    .filter((text) => text && !tick.test(text))
    .flatMap((piece): Part | Part[] =>
      withCoach.test(piece)
        ? { text: piece.replace(withCoach, ''), role: 'coach' }
        : apartFromCoach(piece, known).map((text) => ({ text, role: roleOf(text, known) })),
    );

/** Several classes are written alike, so each begins as far before its time as the first does. */
export function splitClasses(paragraphs: Part[][]): Part[][] {
  function splitAt(role: ColumnRole, parts: Part[]): Part[][] {
    const marks = [...parts.keys()].filter((at) => parts[at]?.role === role);
    const starts = marks.map((at) => at - (marks[0] ?? 0));
    return marks.length > 1 ? starts.map((at, next) => parts.slice(at, starts[next + 1])) : [parts];
  }
  const timed = paragraphs.filter((parts) => parts.some(({ role }) => role === 'start')).length;
  if (timed > 0 && timed < paragraphs.length) return splitAt('start', paragraphs.flat());
  return paragraphs.flatMap((parts) => splitAt(timed > 0 ? 'start' : 'concept', parts));
}

/** The cells of a row, in the order of `chartRoles`. What the class says goes before its headings. */
export function cellsOf(own: Part[], labels: Part[]): string[] {
  const cells = new Map<string, string>();
  const other: string[] = [];
  function place({ text }: Part, roles: string[]): void {
    const free = roles.find((role) => role !== 'other' && !cells.has(role));
    if (free) cells.set(free, text);
    else other.push(text);
  }
  const hasOwnTime = own.some(({ role }) => role === 'start');
  const headings = labels.filter(({ role }) => role !== 'start' || !hasOwnTime);
  // "Futsal" looks like a room, so the first name is the class if none is known.
  const name = own.find(({ role, text }) => !role || (role === 'room' && !/\d/.test(text)));
  const concept = [...own, ...headings].find(({ role }) => role === 'concept') ?? name;
  if (concept) place(concept, ['concept']);
  for (const part of [...own, ...headings])
    if (part.role && part !== concept) place(part, [part.role]);
  for (const part of own)
    if (!part.role && part !== concept) place(part, mayBePerson(part.text) ? ['name'] : []);
  for (const part of headings) if (!part.role) place(part, ['concept', 'room']);
  return chartRoles.map((role) => (role === 'other' ? other.join(' · ') : (cells.get(role) ?? '')));
}
