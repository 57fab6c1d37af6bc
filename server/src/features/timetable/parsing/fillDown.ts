import type { Reading } from '@inhopp/contract/timetableReading';
import { nameKey } from '../../../platform/spreadsheet/nameKey';
import { isPartOfDay, isWeek } from './headers';
import type { SessionLine, Note } from './sessionLines';
import { readDay, type Day } from './moments';

/** Whether the file writes each day once. Where it does not, an empty day is a mistake. */
function writesDaysOnce(sessions: SessionLine[]): boolean {
  const repeats = sessions.some(({ day }, row) => day && day.text === sessions[row - 1]?.day?.text);
  const empty = sessions.filter(({ day, unreadableDay }) => !day && !unreadableDay);
  return !repeats && (empty.length > 1 || !sessions.some(({ day }) => day?.date));
}

/** "Tuesday" under "Tuesday 12 January" is that same day, and not every week's. */
const repeatsWeekday = (day: Day, above?: Day): boolean =>
  !day.date && day.weekdays.join() === above?.weekdays.join();

/**
 * Gives each session the day, week and gym that are written once above it: on an earlier session,
 * alone on a line, or as the name of the sheet. The notes are the lines that remain.
 */
export function fillDown(
  items: (SessionLine | Note)[],
  sheetName: string,
  gymNames: Set<string>,
  hasWeeks: boolean,
): { sessions: SessionLine[]; notes: Note[]; carried: Reading['carried'] } {
  const sessions = items.filter((item) => 'time' in item);
  const notes = new Set<Note>();
  const headings = new Map<string, Note>();
  const carried: Reading['carried'] = [];
  const daysCarry = writesDaysOnce(sessions);
  const sheetDay = readDay(sheetName);
  const sheetGym = gymNames.has(nameKey(sheetName)) ? sheetName : '';
  let heading = { day: sheetDay, gym: '' };
  let above: SessionLine | undefined;
  let week = isWeek(sheetName) ? sheetName : '';
  // A heading is meant for the rows below it. A cell on another row may not be, so that is reported.
  const isFromRow = { day: false, week: false };

  function fill(session: SessionLine): void {
    const { sheet, line, day, text, unreadableDay, dateMayStart } = session;
    if (day && !dateMayStart && repeatsWeekday(day, above?.day)) session.day = above?.day;
    if (day || unreadableDay) {
      heading.day = daysCarry ? session.day : undefined;
      isFromRow.day = true;
    } else session.day = heading.day;
    if (session.day && isFromRow.day && (!day || day.date !== session.day.date)) {
      carried.push({ sheet, line, what: 'day', text: session.day.text });
    }
    if (text.week) isFromRow.week = true;
    else if (isFromRow.week && !session.day?.date)
      carried.push({ sheet, line, what: 'week', text: week });
    text.gym ||= heading.gym || sheetGym;
    text.week ||= week;
    week = text.week;
    above = session;
    for (const [said, note] of headings) {
      if ([session.day?.text, text.week, text.gym].includes(said)) notes.delete(note);
    }
    headings.clear();
  }

  function follow(note: Note): void {
    const day = readDay(note.text);
    if (day) [heading.day, isFromRow.day] = [day, false];
    else if (hasWeeks && isWeek(note.text)) [week, isFromRow.week] = [note.text, false];
    else if (gymNames.has(nameKey(note.text))) heading.gym = note.text;
    else {
      notes.add(note);
      // It may be a misspelt day or gym, and what follows must not go to the one before it.
      if (above && !isPartOfDay(note.text.replace(/ .*/, '')))
        heading = { day: sheetDay, gym: heading.gym && note.text };
      return;
    }
    // A heading stays a note until a row takes it, but a day with no classes raises no doubt.
    const idle = headings.get(note.text) ?? { ...note, cells: [] };
    headings.set(note.text, idle);
    notes.add(idle);
  }

  for (const item of items) {
    if ('time' in item) fill(item);
    else follow(item);
  }
  return { sessions, notes: [...notes], carried };
}
