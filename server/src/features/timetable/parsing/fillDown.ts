import { nameKey } from './cells';
import type { SessionLine, Note } from './sessionLines';
import { readDay, type Day } from './moments';

const partOfDay = /^(morning|lunch|afternoon|evening|morgon|förmiddag|eftermiddag|kväll)/i;

const weekHeading = /^(v|vecka|week)\.? ?\d\d?$/i;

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
): { sessions: SessionLine[]; notes: Note[] } {
  const sessions = items.filter((item) => 'time' in item);
  const notes: Note[] = [];
  const daysCarry = writesDaysOnce(sessions);
  const sheetDay = readDay(sheetName);
  const sheetGym = gymNames.has(nameKey(sheetName)) ? sheetName : '';
  let heading = { day: sheetDay, gym: '' };
  let above: SessionLine | undefined;
  // One week in a title can be the first of many. Several weeks each date their own rows.
  const hasWeeks =
    items.filter((item) => !('time' in item) && weekHeading.test(item.text)).length > 1;
  let week = weekHeading.test(sheetName) ? sheetName : '';

  function fill(session: SessionLine): void {
    const { day, text, unreadableDay } = session;
    if (day && repeatsWeekday(day, above?.day)) session.day = above?.day;
    if (day || unreadableDay) heading.day = daysCarry ? session.day : undefined;
    else session.day = heading.day;
    text.gym ||= heading.gym || sheetGym;
    text.week ||= week;
    week = text.week;
    above = session;
  }

  function follow(note: Note): void {
    const day = readDay(note.text);
    if (day) heading.day = day;
    else if (hasWeeks && weekHeading.test(note.text)) week = note.text;
    else if (gymNames.has(nameKey(note.text))) heading.gym = note.text;
    else {
      notes.push(note);
      // It may be a misspelt day or gym, and what follows must not go to the one before it.
      if (above && !partOfDay.test(note.text))
        heading = { day: sheetDay, gym: heading.gym && note.text };
    }
  }

  for (const item of items) {
    if ('time' in item) fill(item);
    else follow(item);
  }
  return { sessions, notes };
}
