import { addDays, weekdayOf } from '@inhopp/contract/days';
import type { Gym } from '@inhopp/contract/directory';
import { limits } from '@inhopp/contract/limits';
import type { DateRange } from '@inhopp/contract/sessions';
import { forEachYielding } from '../../platform/forEachYielding';
import { Problem } from '../../platform/problem';
import { checkRange, toPeriod, weeklyDates, type Period } from '../schedule/localTime';
import { nameKey, tooManySessions } from './parsing/cells';
import { rowProblem, type ReadRow } from './parsing/rows';

/** One session that a row stands for. */
export interface Occurrence extends Period {
  row: ReadRow;
  gymId: string;
  /** What makes it the same session in another copy of the file: not its line, end or coach. */
  identity: string;
}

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

/** The sessions of the valid rows. A row that repeats another, or has no such time, gets a problem. */
export async function occurrencesOf(
  rows: ReadRow[],
  gyms: Gym[],
  term?: DateRange,
): Promise<Occurrence[]> {
  const weekly = datesByWeekday(term);
  const datesOf = ({ date, weekday, problems }: ReadRow): string[] => {
    if (problems.length > 0) return [];
    return date ? [date] : (weekly.get(weekday) ?? []);
  };
  const count = rows.reduce((sum, row) => sum + datesOf(row).length, 0);
  if (count > limits.sessionsPerSave) throw tooManySessions();

  const timezones = new Map(gyms.map(({ id, timezone }) => [id, timezone]));
  const firstLines = new Map<string, number>();
  const occurrences: Occurrence[] = [];

  await forEachYielding(rows, (row) => {
    const { gymId, startTime, endTime, problems } = row;
    const timezone = gymId && timezones.get(gymId);
    if (problems.length > 0 || !timezone || !startTime || !endTime) return;

    const what = JSON.stringify([gymId, startTime, nameKey(row.concept), nameKey(row.room)]);
    const whole = [
      row.date ?? row.weekday,
      what,
      endTime,
      row.coachId ?? nameKey(row.coach),
    ].join();
    const firstLine = firstLines.get(whole);
    if (firstLine) return void problems.push(rowProblem('duplicate', String(firstLine)));
    firstLines.set(whole, row.line);

    try {
      const times = { startTime, endTime, endsNextDay: endTime <= startTime };
      const periods = datesOf(row).map((date) => toPeriod({ date, ...times }, timezone));
      for (const { date, start, end } of periods) {
        occurrences.push({ date, start, end, row, gymId, identity: date + what });
      }
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      problems.push(rowProblem('time_does_not_exist', String(error.body.date)));
    }
  });
  return occurrences;
}
