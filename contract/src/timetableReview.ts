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
    decision: decisionSchema,
  })
  .describe('How the schedule differs from the row');

export const missingSchema = weekValuesSchema.extend({
  id: id.describe('Of the series, or of a single session'),
  dates: z.array(localDate),
});
export type MissingClass = z.infer<typeof missingSchema>;
