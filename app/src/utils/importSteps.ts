import { hasDoubts } from '@inhopp/contract/doubts';
import type {
  ImportChoices,
  NameChoice,
  TimetablePreview,
  TimetableRow,
} from '@inhopp/contract/timetable';
import type { ColumnRole, TimetableSheet } from '@inhopp/contract/timetableReading';
import { hasUndecidedChange } from './reviewRows';
import { answerTo, asksMore, questionsOf } from './fileReading';

export const importSteps = ['file', 'columns', 'dates', 'names', 'review'] as const;
export type ImportStep = (typeof importSteps)[number];

/** What a step that asks the admin something is given. */
export interface StepProps {
  preview: TimetablePreview;
  choices: ImportChoices;
  onChoose: (change: ImportChoices) => void;
}

export interface RevisingProps extends StepProps {
  /** For a choice after which the file is read again. */
  onRevise: (change: ImportChoices) => void;
}

/** The steps that have something to ask about this file. */
export function stepsFor(preview: TimetablePreview): ImportStep[] {
  const { needsTerm, unmatched } = preview;
  return importSteps.filter((step) => {
    if (step === 'dates') return needsTerm || questionsOf(preview).length > 0;
    return step !== 'names' || unmatched.length > 0;
  });
}

export const isBefore = (step: ImportStep, other: ImportStep): boolean =>
  importSteps.indexOf(step) < importSteps.indexOf(other);

/** Leaves out later steps' choices, so that an error appears on the step that can fix it. */
export function choicesUpTo(step: ImportStep, choices: ImportChoices): ImportChoices {
  return {
    ...choices,
    term:
      isBefore(step, 'dates') || !choices.term?.from || !choices.term.to ? undefined : choices.term,
    names: isBefore(step, 'names') ? undefined : choices.names,
  };
}

export const nameKey = ({ kind, gymId, name }: NameChoice): string => `${kind} ${gymId} ${name}`;

/** Picking a gym can bring up the names on its rows, which keeps the admin on that step. */
export function stepAfter(
  step: ImportStep,
  before: TimetablePreview | undefined,
  now: TimetablePreview,
): ImportStep {
  if (step === 'dates' && asksMore(before, now)) return step;
  const asked = new Set(before?.unmatched.map(nameKey));
  if (step === 'names' && now.unmatched.some((name) => !asked.has(nameKey(name)))) return step;
  return stepsFor(now).find((next) => isBefore(step, next)) ?? step;
}

/** The sheets as the admin has corrected them. */
export function correctedSheets(
  { sheets }: TimetablePreview,
  choices: ImportChoices,
): TimetableSheet[] {
  return sheets.map(({ chosen, columns, ...rest }, sheet) => ({
    ...rest,
    chosen: choices.sheets?.includes(sheet) ?? chosen,
    columns: columns.map((column) => {
      const choice = choices.columns?.find(
        (one) => one.sheet === sheet && one.index === column.index,
      );
      return choice ? { ...column, role: choice.role, doubtful: false } : column;
    }),
  }));
}

const essentials = ['missing_day', 'missing_start', 'missing_concept'] as const;

/** The fields that every row lacks, which suggests a missing or unassigned column. */
export function lackedByAll({ rows }: TimetablePreview): (typeof essentials)[number][] {
  return essentials.filter((lack) =>
    rows.every(({ problems }) => problems.some(({ code }) => code === lack)),
  );
}

export function withRole(
  { columns = [] }: ImportChoices,
  choice: { sheet: number; index: number; role: ColumnRole | null },
): ImportChoices {
  const others = columns.filter(
    ({ sheet, index }) => sheet !== choice.sheet || index !== choice.index,
  );
  return { columns: [...others, choice] };
}

export const hasProblem = ({ problems }: TimetableRow): boolean => problems.length > 0;
export const hasClash = ({ clashes }: TimetableRow): boolean => clashes.length > 0;

/** What the admin must still say before the step is done. */
export function openQuestion(
  step: ImportStep,
  preview: TimetablePreview,
  choices: ImportChoices,
): 'sheet' | 'answer' | 'term' | 'changes' | 'doubts' | 'problems' | 'clashes' | undefined {
  if (step === 'columns' && choices.sheets?.length === 0) return 'sheet';
  if (step === 'dates') {
    if (questionsOf(preview).some((guess) => answerTo(guess, choices) === null)) return 'answer';
    if (preview.needsTerm && !choicesUpTo(step, choices).term) return 'term';
  }
  if (step !== 'review') return undefined;
  if (hasUndecidedChange(preview, choices)) return 'changes';
  if (hasDoubts(preview) && !choices.skipDoubtful) return 'doubts';
  if (preview.rows.some(hasProblem) && !choices.skipProblems) return 'problems';
  return preview.totals.clashes > 0 && !choices.leaveClashesUnstaffed ? 'clashes' : undefined;
}
