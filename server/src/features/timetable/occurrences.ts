import type { Gym } from '@inhopp/contract/directory';
import { limits } from '@inhopp/contract/limits';
import type { DateRange } from '@inhopp/contract/sessions';
import { addDays, toInstant } from '../../platform/localTime';
import { Problem } from '../../platform/problem';
import { checkRange, hourMs, toPeriod, weeklyDates, type Period } from '../schedule/localTime';
import { inTurns } from './inTurns';
import { fold, tooManySessions } from './reading/cells';
import { weekdayOf } from './reading/dates';
import { rowProblem, type ReadRow } from './reading/rows';

/** One session that a row stands for. */
export interface Occurrence extends Period {
  row: ReadRow;
  gymId: string;
  /** What makes it the same session in another copy of the file: not its line, end or coach. */
  identity: string;
}

type ToPeriod = (date: string, startTime: string, endTime: string) => Period;

/** Asking the time zone is slow, so it is asked once a day, and each time only near a clock change. */
function periodsIn(timezone: string): ToPeriod {
  const steadyOffsets = new Map<string, number | null>();
  const offsetOn = (date: string): number =>
    Date.parse(toInstant({ date, time: '12:00' }, timezone)) - Date.parse(`${date}T12:00Z`);

  return (date, startTime, endTime) => {
    let offset = steadyOffsets.get(date);
    if (offset === undefined) {
      const before = offsetOn(addDays(date, -1));
      offset = before === offsetOn(addDays(date, 2)) ? before : null;
      steadyOffsets.set(date, offset);
    }
    const endsNextDay = endTime <= startTime;
    if (offset === null) return toPeriod({ date, startTime, endTime, endsNextDay }, timezone);
    const at = (time: string, shift: number): string =>
      new Date(Date.parse(`${date}T${time}Z`) + shift).toISOString();
    const end = at(endTime, offset + (endsNextDay ? 24 * hourMs : 0));
    return { date, start: at(startTime, offset), end };
  };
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

/** The sessions of the sound rows. A row that repeats another, or has no such time, gets a problem. */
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

  const clocks = new Map(gyms.map(({ id, timezone }) => [id, periodsIn(timezone)]));
  const firstLines = new Map<string, number>();
  const occurrences: Occurrence[] = [];

  await inTurns(rows, (row) => {
    const { gymId, startTime, endTime, problems } = row;
    const periodOn = gymId && clocks.get(gymId);
    if (problems.length > 0 || !periodOn || !startTime || !endTime) return;

    const what = JSON.stringify([gymId, startTime, fold(row.concept), fold(row.room)]);
    const whole = [row.date ?? row.weekday, what, endTime, row.coachId ?? fold(row.coach)].join();
    const firstLine = firstLines.get(whole);
    if (firstLine) return void problems.push(rowProblem('duplicate', String(firstLine)));
    firstLines.set(whole, row.line);

    try {
      const periods = datesOf(row).map((date) => periodOn(date, startTime, endTime));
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
