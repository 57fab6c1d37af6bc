import { addDays, weekdayOf } from '@inhopp/contract/days';
import type { Gym } from '@inhopp/contract/directory';
import { limits } from '@inhopp/contract/limits';
import type { WeekValues } from '@inhopp/contract/planning';
import type { DateRange } from '@inhopp/contract/sessions';
import { forEachYielding } from '../../platform/forEachYielding';
import { Problem } from '../../platform/problem';
import { nameKey } from '../../platform/spreadsheet/nameKey';
import { checkRange, toPeriod, weeklyDates, type Period } from '../schedule/localTime';
import { tooManySessions } from './parsing/cells';
import { rowProblem, type ReadRow } from './parsing/rows';

/** One session that a row stands for. */
export interface Occurrence extends Period {
  row: ReadRow;
  values: WeekValues;
  /** What makes it the same session in another copy of the file: not its line, end or coach. */
  identity: string;
}

// Stands for a concept until the save has created it.
export const unsavedConceptId = '00000000-0000-0000-0000-000000000000';

/** These look like slips, but are none if the schedule has just such a session, as in an export. */
const seemingSlips: string[] = ['duplicate', 'end_before_start', 'at_night', 'very_long'];

export const mayBeRight = ({ date, problems }: ReadRow): boolean =>
  problems.every(({ code }) => date && seemingSlips.includes(code));

function datesByWeekday(term?: DateRange): Map<number | null, string[]> {
  if (!term) return new Map();
  checkRange(term, limits.repeatDays);
  const firstWeek = Array.from({ length: 7 }, (_, days) => addDays(term.from, days));
  return new Map(
    firstWeek
      .filter((date) => date <= term.to)
      .map((date) => [weekdayOf(date), weeklyDates(date, term.to)]),
  );
}

/** The rows' sessions. A row that repeats another, or has no such time, gets a problem. */
export async function occurrencesOf(
  rows: ReadRow[],
  gyms: Gym[],
  term?: DateRange,
): Promise<Occurrence[]> {
  const weekly = datesByWeekday(term);
  const datesOf = (row: ReadRow): string[] => {
    if (!mayBeRight(row)) return [];
    const isInForce = (day: string): boolean =>
      day >= (row.from ?? day) && day <= (row.until ?? day);
    return row.date ? [row.date] : (weekly.get(row.weekday) ?? []).filter(isInForce);
  };
  const count = rows.reduce((sum, row) => sum + datesOf(row).length, 0);
  if (count > limits.sessionsPerSave) throw tooManySessions();

  const timezones = new Map(gyms.map(({ id, timezone }) => [id, timezone]));
  const firstLines = new Map<string, number>();
  const occurrences: Occurrence[] = [];

  await forEachYielding(rows, (row) => {
    const { gymId, room, coachId, startTime, endTime, problems } = row;
    const timezone = gymId && timezones.get(gymId);
    if (!mayBeRight(row) || !timezone || !startTime || !endTime) return;

    const what = JSON.stringify([gymId, startTime, nameKey(row.concept), nameKey(row.room)]);
    const whole = [
      row.date ?? row.weekday,
      row.from,
      what,
      endTime,
      coachId ?? nameKey(row.coach),
      row.sessionId,
    ].join();
    const firstLine = firstLines.get(whole);
    if (firstLine) problems.push(rowProblem('duplicate', String(firstLine)));
    else if (!row.leftOut) firstLines.set(whole, row.line);

    try {
      const times = { startTime, endTime, endsNextDay: endTime <= startTime };
      const periods = datesOf(row).map((date) => toPeriod({ date, ...times }, timezone));
      const conceptId = row.conceptId ?? unsavedConceptId;
      for (const { date, start, end } of periods) {
        const values = { gymId, conceptId, room, date, startTime, endTime, coachId };
        occurrences.push({ date, start, end, row, values, identity: date + what });
      }
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      problems.push(rowProblem('time_does_not_exist', String(error.body.date)));
    }
  });
  return occurrences;
}
