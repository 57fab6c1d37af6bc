import { z } from 'zod';
import type { CallTable } from './callSpec';
import { languages } from './choices';
import { id, list, localDate, localTime } from './fields';
import { limits } from './limits';
import { rowProblems, type RowProblemCode } from './rowProblems';
import { dateRangeSchema } from './sessions';
import { place, readingChoices, readingSchema } from './timetableReading';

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
    skipProblems: z.boolean(),
    leaveClashesUnstaffed: z.boolean(),
  })
  .partial();
export type ImportChoices = z.infer<typeof choicesSchema>;

function fromJson(field: unknown): unknown {
  try {
    return typeof field === 'string' ? JSON.parse(field) : field;
  } catch {
    return field;
  }
}

const importSchema = z.object({
  gymId: id.describe('The gym of rows that name none'),
  choices: z.preprocess(fromJson, choicesSchema).optional().describe('As JSON'),
});

const rowSchema = z.object({
  ...place,
  date: localDate.nullable(),
  weekday: z.int().nullable().describe('Monday is 1. A line with several gives a row for each'),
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
    }),
  ),
});
export type TimetableRow = z.infer<typeof rowSchema>;

const totalsSchema = z.object({
  sessions: z.int(),
  existing: z.int(),
  unstaffed: z.int().describe('With those that clash'),
  clashes: z.int(),
  closed: z.int().describe('Those on closed days, which are added as cancelled'),
  past: z.int(),
  newConcepts: z.array(z.string()),
  span: dateRangeSchema.extend({ gymId: id }).nullable().describe('With the gym of the first'),
});
export type ImportTotals = z.infer<typeof totalsSchema>;

const previewSchema = z.object({
  rows: z.array(rowSchema),
  ...readingSchema.shape,
  needsTerm: z.boolean(),
  unmatched: z.array(nameChoiceSchema.extend({ rows: z.int() })),
  totals: totalsSchema,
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
    summary: 'A CSV or xlsx file as read, and what importing it would add. Writes nothing',
    access: 'admin',
    uploadBytes: limits.timetableBytes,
    body: importSchema,
    answer: previewSchema,
  },
  'POST /admin/timetable': {
    summary: 'Add all the sessions of a file that the schedule lacks, or none',
    access: 'admin',
    uploadBytes: limits.timetableBytes,
    body: importSchema,
    answer: totalsSchema,
  },
} as const satisfies CallTable;
