import { limits } from '@inhopp/contract/limits';
import type { RowChoice } from '@inhopp/contract/timetableReview';
import { Problem } from '../../platform/problem';
import { minutesOfDay } from './clock';
import type { Directory } from './names';
import { rowProblem, type ReadRow } from './parsing/rows';
import { dayMinutes } from './parsing/times';

function retime(row: ReadRow, choice: RowChoice): void {
  const { startTime = row.startTime, endTime = row.endTime } = choice;
  if (!startTime || !endTime || (startTime === row.startTime && endTime === row.endTime)) return;
  Object.assign(row, { startTime, endTime });
  const overnight = minutesOfDay(endTime) + dayMinutes - minutesOfDay(startTime);
  if (endTime <= startTime && overnight > limits.overnightMinutes)
    row.problems.push(rowProblem('end_before_start'));
}

/** Writes the admin's choices in the rows, and returns each row's. */
export function applyRowChoices(
  rows: ReadRow[],
  { coaches }: Directory,
  choices: RowChoice[] = [],
): Map<ReadRow, RowChoice> {
  const byKey = new Map(rows.map((row, index) => [row.sessionId ?? index, row]));
  const gymsOf = new Map(coaches.map(({ id, gymIds }) => [id, gymIds]));
  const chosen = new Map<ReadRow, RowChoice>();
  for (const choice of choices) {
    // A colleague may have deleted the session that a copy's row was made from.
    const row = byKey.get(choice.row);
    if (!row) continue;
    const { leftOut = row.leftOut, coachId = row.coachId } = choice;
    if (coachId && !gymsOf.get(coachId)?.includes(row.gymId ?? '')) {
      throw new Problem('coach_unavailable', { coachId });
    }
    Object.assign(row, { leftOut, coachId });
    retime(row, choice);
    chosen.set(row, choice);
  }
  return chosen;
}
