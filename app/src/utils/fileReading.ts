import type { DateRange } from '@inhopp/contract/sessions';
import type { ImportChoices, TimetablePreview } from '@inhopp/contract/timetable';
import type { Guess, TimetableSheet } from '@inhopp/contract/timetableReading';
import { t } from '@/i18n';

/** The guesses that could have gone another way. */
export const questionsOf = ({ guesses }: TimetablePreview): Guess[] =>
  guesses.filter(({ options }) => options.length > 1);

export const answerTo = (
  { about, options, value }: Guess,
  choices: ImportChoices,
): Guess['value'] => options.find((option) => option.value === choices[about])?.value ?? value;

/** One answer can raise the next question, as a length does for the term. */
export const asksMore = (before: TimetablePreview | undefined, now: TimetablePreview): boolean =>
  questionsOf(now).some(({ value }) => value === null) || (now.needsTerm && !before?.needsTerm);

/** From the first to the last day that the file gives its weekly rows. */
export function termInFile({ rows }: TimetablePreview): DateRange | undefined {
  const [from] = rows.flatMap((row) => row.from ?? []).sort();
  const to = rows
    .flatMap((row) => row.until ?? [])
    .sort()
    .pop();
  return from && to ? { from, to } : undefined;
}

/** For a column with no heading. A chart's columns are the parts of its cells. */
export function columnName(
  { across, columns }: Pick<TimetableSheet, 'across' | 'columns'>,
  index: number,
): string {
  return across && across !== 'lists'
    ? t('reading.part', { number: columns.findIndex((column) => column.index === index) + 1 })
    : t('timetable.columns.unnamed', { number: index + 1 });
}
