import type { ImportChoices, TimetablePreview, TimetableRow } from '@inhopp/contract/timetable';
import type { RowChoice } from '@inhopp/contract/timetableReview';

export interface ReviewRow extends TimetableRow {
  /** What the admin has said about it. It always names the row. */
  choice: RowChoice;
}

export function withChoices({ rows }: TimetablePreview, choices: ImportChoices): ReviewRow[] {
  const byRow = new Map(choices.rows?.map((choice) => [choice.row, choice]));
  return rows.map((row, index) => {
    const key = row.sessionId ?? index;
    return { ...row, choice: byRow.get(key) ?? { row: key } };
  });
}

export const withRowChoice = ({ rows = [] }: ImportChoices, choice: RowChoice): ImportChoices => ({
  rows: [...rows.filter(({ row }) => row !== choice.row), choice],
});

export const hasUndecidedChange = (preview: TimetablePreview, choices: ImportChoices): boolean =>
  !choices.changed &&
  withChoices(preview, choices).some(({ change, choice }) => change && !choice.changed);

/** Many files name no rooms, so a room that is kept is no reason to look at a row. */
export const hasWarning = ({ warnings, note, keeps, cancelled }: TimetableRow): boolean =>
  warnings.length > 0 || !!note || !!cancelled || !!keeps?.aspects.some((one) => one !== 'room');
