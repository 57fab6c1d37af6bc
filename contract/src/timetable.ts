import { z } from 'zod';
import type { CallTable } from './callSpec';
import { languages } from './choices';
import { id, jsonField, list, localDate, localTime } from './fields';
import { limits } from './limits';
import { workbookType } from './mediaTypes';
import { rowProblems, type RowProblemCode } from './rowProblems';
import { dateRangeSchema } from './sessions';
import { place, readingChoices, readingSchema } from './timetableReading';
import { missingSchema, reviewChoices, rowChangeSchema, rowKeepsSchema } from './timetableReview';

export const rowWarnings = [
  'closed',
  'roomInUse',
  'unqualified',
  'away',
  'usuallyBusy',
  'tight',
] as const;

const nameChoiceSchema = z.object({
  kind: z.enum(['gym', 'concept', 'coach']),
  name: z.string().max(limits.timetableName).describe('As the file has it'),
  gymId: id.nullable().describe('A coach is picked for each gym'),
  id: id.nullable().describe("Null creates the concept, or leaves the coach's sessions unstaffed"),
});
export type NameChoice = z.infer<typeof nameChoiceSchema>;

const choicesSchema = z
  .object({
    ...readingChoices,
    term: dateRangeSchema.describe('The days over which rows with only a weekday repeat'),
    names: list(nameChoiceSchema, limits.sessionsPerSave),
    ...reviewChoices,
  })
  .partial();
export type ImportChoices = z.infer<typeof choicesSchema>;

const importSchema = z.object({
  gymId: id.describe('The gym of rows that name none'),
  choices: jsonField(choicesSchema).optional().describe('As JSON'),
});

const someGym = id.optional().describe('Without it, every gym that the caller runs');

const copySchema = z.object({
  gymId: someGym,
  weekOf: localDate.describe('A day in the week to copy'),
  term: dateRangeSchema,
  choices: z.object(reviewChoices).partial().optional(),
});
export type WeekCopy = z.infer<typeof copySchema>;

const plannedWeekSchema = z.object({ monday: localDate, sessions: z.int() });
export type PlannedWeek = z.infer<typeof plannedWeekSchema>;

const rowSchema = z.object({
  ...place,
  date: localDate.nullable(),
  weekday: z.int().nullable().describe('Monday is 1. A line with several gives a row for each'),
  from: localDate.optional().describe('Where the file gives a weekly row a first day'),
  until: localDate.optional(),
  startTime: localTime.nullable(),
  endTime: localTime.nullable(),
  concept: z.string(),
  room: z.string(),
  coach: z.string(),
  gym: z.string(),
  problems: z.array(
    z.object({
      code: z.enum(Object.keys(rowProblems) as RowProblemCode[]),
      value: z.string(),
      message: z.string(),
    }),
  ),
  gymId: id.nullable(),
  conceptId: id.nullable(),
  coachId: id.nullable(),
  sessions: z.int().describe('How many sessions the row adds'),
  existing: z.int().describe('How many of its sessions the schedule already has'),
  clashes: z.array(localDate).describe('The days on which the coach leads another session'),
  warnings: z.array(
    z.object({
      code: z.enum(rowWarnings),
      dates: z.array(localDate),
      coachId: id.nullish().describe("Whom it is about, where that is not the row's coach"),
    }),
  ),
  change: rowChangeSchema.optional(),
  keeps: rowKeepsSchema.optional(),
  cancelled: z.array(localDate).optional().describe('Those of `existing` that stay cancelled'),
  leftOut: z.boolean().optional(),
  sessionId: id.optional().describe('In a copy, the session that the row is made from'),
  note: z
    .enum(['retired', 'ended', 'cancelled', 'coachLeft', 'takenOver', 'single'])
    .optional()
    .describe('In a copy, what is unusual about that session. The first three leave the row out'),
});
export type TimetableRow = z.infer<typeof rowSchema>;

const totalsSchema = z.object({
  sessions: z.int(),
  existing: z.int().describe('Those that are left as they are'),
  changed: z.int(),
  removed: z.int(),
  unstaffed: z.int().describe('With those that clash'),
  clashes: z.int(),
  closed: z.int().describe('Those on closed days, which are added as cancelled'),
  past: z.int(),
  newConcepts: z.array(z.string()),
  span: dateRangeSchema.extend({ gymId: id }).nullable().describe('With the gym of the first'),
});
export type ImportTotals = z.infer<typeof totalsSchema>;

const savedSchema = totalsSchema.extend({
  batchId: id.nullable().describe('For undoing it. Null if there was nothing to save'),
});
export type SavedImport = z.infer<typeof savedSchema>;

const previewSchema = z.object({
  rows: z.array(rowSchema),
  ...readingSchema.shape,
  needsTerm: z.boolean(),
  unmatched: z.array(nameChoiceSchema.extend({ rows: z.int() })),
  missing: z
    .array(missingSchema)
    .describe('What the schedule has in those days, and the file lacks'),
  totals: totalsSchema,
  version: z.string().describe('Changes whenever saving would do something else'),
});
export type TimetablePreview = z.infer<typeof previewSchema>;

export const timetableCalls = {
  'GET /admin/timetable/sample': {
    summary: 'A timetable to fill in',
    access: 'admin',
    query: z.object({ language: z.enum(languages).default('en') }),
    download: 'text/csv',
  },
  'POST /admin/timetable/preview': {
    summary: 'A CSV or xlsx file as read, and what importing it would do. Writes nothing',
    access: 'admin',
    uploadBytes: limits.timetableBytes,
    body: importSchema,
    answer: previewSchema,
  },
  'POST /admin/timetable': {
    summary:
      'Add the sessions of a file that the schedule lacks, and make the chosen changes. All or none',
    access: 'admin',
    uploadBytes: limits.timetableBytes,
    body: importSchema,
    answer: savedSchema,
  },
  'GET /admin/timetable/weeks': {
    summary: 'The weeks that have sessions, from a year ago on',
    access: 'admin',
    query: z.object({ gymId: someGym }),
    answer: z.array(plannedWeekSchema),
  },
  'POST /admin/timetable/copy/preview': {
    summary: 'A week as weekly rows, and what copying it would do. Writes nothing',
    access: 'admin',
    body: copySchema,
    answer: previewSchema,
  },
  'POST /admin/timetable/copy': {
    summary: "Repeat a week's classes over a term, each with its regular time and coach",
    access: 'admin',
    body: copySchema,
    answer: savedSchema,
  },
  'GET /admin/timetable.xlsx': {
    summary:
      'The sessions of a period, less the cancelled ones, in a form that imports as unchanged',
    access: 'admin',
    query: dateRangeSchema.extend({ gymId: someGym }),
    download: workbookType,
  },
} as const satisfies CallTable;
