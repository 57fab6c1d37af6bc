import { z } from 'zod';
import { id, list, localDate, localTime } from './fields';
import { limits } from './limits';
import { aspectsSchema, weekValuesSchema } from './planning';

const decisionSchema = z
  .enum(['apply', 'skip', 'add'])
  .describe(
    'What to do with a row that has a `change`. `add`, the default, changes no session: it takes ' +
      'a row with another day, start, concept or room for a new class',
  );
export type Decision = z.infer<typeof decisionSchema>;

const rowChoiceSchema = z.object({
  row: z.union([z.int().min(0), id]).describe('Its index in `rows`, or in a copy its `sessionId`'),
  leftOut: z.boolean().optional(),
  startTime: localTime.optional(),
  endTime: localTime.optional(),
  coachId: id.nullable().optional(),
  changed: decisionSchema.optional(),
});
export type RowChoice = z.infer<typeof rowChoiceSchema>;

export const reviewedVersion = z
  .string()
  .max(limits.name)
  .describe("The preview's. If it is out of date, the call is refused with `review_outdated`");

/** What the admin can say in the review of an import or a copy. */
export const reviewChoices = {
  skipProblems: z.boolean(),
  leaveClashesUnstaffed: z.boolean(),
  changed: decisionSchema,
  rows: list(rowChoiceSchema, limits.sessionsPerSave),
  remove: list(id, limits.sessionsPerSave).describe('Those of `missing` to delete'),
  version: reviewedVersion,
};

export const rowChangeSchema = z
  .object({
    aspects: aspectsSchema,
    was: weekValuesSchema,
    sessions: z.int().describe('How many coming sessions differ from the row'),
    kept: z
      .array(localDate)
      .describe('The weeks that keep a substitute, time or room of their own'),
    moved: z.boolean().describe('It was matched by likeness, and may be another class'),
    lasting: z
      .boolean()
      .optional()
      .describe('Dated rows make the same change to the rest of the series, so it becomes regular'),
    decision: decisionSchema,
  })
  .describe('How the schedule differs from the row');

export const rowKeepsSchema = z
  .object({
    aspects: aspectsSchema,
    values: weekValuesSchema,
    dates: z.array(localDate).describe('Empty if it goes for every week'),
  })
  .describe(
    'Where the schedule differs from the row and stays so: the cell is empty, the coach has ' +
      'given the session away, or it has started',
  );

export const missingSchema = weekValuesSchema.extend({
  id: id.describe('Of the series, or of a single session'),
  dates: z.array(localDate),
  covered: z
    .boolean()
    .describe('The file has its room, its concept and all its days. Else it may be only a part'),
});
export type MissingClass = z.infer<typeof missingSchema>;
