import { limits } from '@inhopp/contract/limits';
import type { ImportChoices } from '@inhopp/contract/timetable';
import { dateOrders, type Guess, type Reading } from '@inhopp/contract/timetableReading';
import { uniqBy } from 'es-toolkit';
import { Problem } from '../../../platform/problem';
import { readSheets } from '../../../platform/spreadsheet/sheets';
import { expandDittos, maxLines, tooManySessions } from './cells';
import type { KnownNames } from './columns';
import { guessCalendar } from './dateGuesses';
import { fillDown } from './fillDown';
import { guessClock, guessLength, guessRepeat } from './guesses';
import { isIgnored, isWeek } from './headers';
import { hasTime, readDay } from './moments';
import { readRows, type ReadRow } from './rows';
import { readSessionLines, type SessionLine } from './sessionLines';
import { layoutOf, type Layout } from './sideBySide';
import { timeInText } from './times';
import { describeColumns, isDoubtful, unreadCells } from './unused';

export interface ParsedTimetable extends Reading {
  rows: ReadRow[];
}

interface ParseOptions {
  known: KnownNames;
  today: string;
  /** The one that all the admin's gyms are in, if there is one. */
  timezone?: string;
  choices: ImportChoices;
}

export const emptyReading = (): Reading => ({
  sheets: [],
  notes: [],
  guesses: [],
  carried: [],
  dateQuestion: null,
});

function holdsTimetable({ table, lines, refusal }: Layout): boolean {
  const roles = new Set(table.columns.map(({ role }) => role));
  const hasDays = roles.has('date') || roles.has('weekday');
  const hasTimes = roles.has('start') || lines.some(({ cells }) => cells.some(hasTime));
  return !refusal && [hasDays, hasTimes, roles.has('concept')].filter(Boolean).length >= 2;
}

/** The sessions of the chosen sheets, and an account of everything else in the file. */
async function findSessions(
  file: Buffer,
  { known, timezone, choices }: ParseOptions,
): Promise<{ sessions: SessionLine[]; reading: Reading }> {
  const sheets = (await readSheets(file, { maxLines, withHidden: true })).map((source, sheet) => {
    expandDittos(source.lines);
    const layout = layoutOf(source.lines, known, choices.roomsAcross);
    const chosen = choices.sheets?.includes(sheet) ?? (!source.hidden && holdsTimetable(layout));
    if (chosen && layout.refusal) throw layout.refusal;
    const corrections = choices.columns?.filter((column) => column.sheet === sheet) ?? [];
    for (const column of layout.table.columns) {
      column.role = (corrections.find(({ index }) => index === column.index) ?? column).role;
    }
    const items = chosen
      ? [...layout.notes, ...readSessionLines(layout.lines, layout.table, sheet, timezone)]
      : [];
    if (layout.across !== 'lists') items.sort((a, b) => a.line - b.line);
    return { ...source, layout, chosen, corrections, items };
  });
  // One week in a title can be the first of many. Several weeks each date their own rows.
  const weeks = sheets.flatMap(({ items }) =>
    items.flatMap((item) => ('time' in item || !isWeek(item.text) ? [] : item.text)),
  );

  const reading = emptyReading();
  const sessions = sheets.flatMap(
    ({ name, lines, hidden, layout, chosen, corrections, items }, sheet) => {
      const filled = fillDown(items, name, known.gym, new Set(weeks).size > 1);
      const isDecided = (index: number): boolean =>
        !chosen || corrections.some((one) => one.index === index);
      const rows = chosen
        ? filled.sessions
        : layout.lines.filter((line) => line !== layout.table.header);
      const isPassedOver = !chosen && !hidden && !choices.sheets;
      reading.sheets.push({
        name,
        chosen,
        doubtful:
          isPassedOver &&
          (!!layout.refusal || lines.some(({ cells }) => timeInText.test(cells.join(' ')))),
        across: layout.across,
        mayBeRooms: !!layout.mayBeRooms,
        columns: describeColumns(layout.table, rows, known, isDecided),
      });
      for (const note of uniqBy(
        [...filled.notes, ...filled.sessions.flatMap(unreadCells)],
        (note) => `${note.line} ${note.text}`,
      )) {
        const doubtful = isDoubtful(note, layout.table, known);
        reading.notes.push({ sheet, line: note.line, text: note.text, doubtful });
      }
      reading.carried = reading.carried.concat(filled.carried);
      return filled.sessions;
    },
  );
  if (sessions.length === 0) {
    throw (
      sheets.find(({ layout }) => layout.refusal)?.layout.refusal ?? new Problem('no_timetable')
    );
  }
  if (sessions.length > limits.sessionsPerSave) throw tooManySessions();
  return { sessions, reading };
}

function asDateQuestion({ example, options }: Guess): Reading['dateQuestion'] {
  const readings = dateOrders.flatMap((order) => {
    const date = options.find(({ value }) => value === order)?.reads;
    return date ? { order, date } : [];
  });
  return options.length > 1 ? { example, readings } : null;
}

/** A CSV or xlsx file as rows of a timetable. It needs no database. */
export async function readTimetable(file: Buffer, options: ParseOptions): Promise<ParsedTimetable> {
  const { today, choices } = options;
  readDay.cache.clear();
  const { sessions, reading } = await findSessions(file, options);
  const titles = [
    ...reading.sheets.map(({ name }) => name),
    ...reading.notes.map(({ text }) => text).filter((text) => !isIgnored(text)),
  ];
  const headings = reading.sheets.flatMap(({ columns }) => columns.map(({ header }) => header));
  const hasChart = reading.sheets.some(({ chosen, across }) => chosen && across);

  const repeat = guessRepeat(sessions, choices);
  const {
    calendar,
    guesses: [order, year],
  } = guessCalendar(sessions, titles.join(' '), today, choices);
  const guesses = [
    order,
    year,
    repeat,
    guessClock(sessions, headings, choices),
    guessLength(sessions, choices, hasChart),
  ];
  const rows = sessions.flatMap((session) => readRows(session, calendar, choices));
  if (rows.length > limits.sessionsPerSave) throw tooManySessions();
  return {
    ...reading,
    rows,
    guesses: guesses.filter((guess) => guess !== undefined),
    dateQuestion: order && (!order.value || choices.dateOrder) ? asDateQuestion(order) : null,
  };
}
