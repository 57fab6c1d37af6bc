import { z } from 'zod';
import type { CallTable } from './callSpec';
import { id, instant } from './fields';
import { limits } from './limits';
import { workbookType } from './mediaTypes';
import { dateRangeSchema, sessionSchema } from './sessions';

const hoursQuerySchema = dateRangeSchema.extend({
  gymId: id.optional().describe('Without it, all the gyms that the caller runs'),
});
export type HoursQuery = z.infer<typeof hoursQuerySchema>;

const lateChangesSchema = z.object({
  correctedAt: instant
    .nullable()
    .describe('The last change to a session that had ended, also one that then left these hours'),
  addedAt: instant.nullable().describe('When a session was added, if it had ended by then'),
});
export type LateChanges = z.infer<typeof lateChangesSchema>;

const coachHoursSchema = z.object({
  coachId: id.describe("A deleted account's too"),
  sessions: z.int().describe('How many they led'),
  minutes: z.int(),
  steppedIn: z
    .int()
    .describe(
      'Of those, how many another coach had first. Taking over a series, or from someone who has left, is not stepping in',
    ),
  gaveAway: z.int().describe('How many they had, and another coach stepped in for'),
  cancelled: z.int(),
  ...lateChangesSchema.shape,
});
export type CoachHours = z.infer<typeof coachHoursSchema>;

const hoursEntrySchema = z.object({
  session: sessionSchema.pick({
    id: true,
    gymId: true,
    conceptId: true,
    date: true,
    start: true,
    coachId: true,
  }),
  part: z
    .enum(['led', 'stepped_in', 'gave_away', 'cancelled', 'unsettled', 'moved', 'taken_off'])
    .describe(
      "The coach's part in it. Unsettled: they had it last, and it ended with no coach. Moved and taken off: it counted here until a correction, and is shown as it was",
    ),
  minutes: z.int().describe('What it adds to their hours'),
  forCoachId: id.nullable().describe('Who had it first, if someone stepped in'),
  ...lateChangesSchema.shape,
});
export type HoursEntry = z.infer<typeof hoursEntrySchema>;

const unsettledSchema = z.object({
  count: z.int(),
  rows: z
    .array(z.object({ session: sessionSchema, formerCoachId: id.nullable() }))
    .describe(`The first ${limits.unsettledPage}, each with the coach who had it last`),
});
export type Unsettled = z.infer<typeof unsettledSchema>;

export const hoursCalls = {
  'GET /admin/hours': {
    summary: "Each coach's hours, from the sessions that began in the period and have ended",
    access: 'admin',
    query: hoursQuerySchema,
    answer: z.array(coachHoursSchema),
  },
  'GET /admin/hours.xlsx': {
    summary: "The hours as a workbook in the caller's language: a summary, and every session",
    access: 'admin',
    query: hoursQuerySchema,
    download: workbookType,
  },
  'GET /admin/hours/unsettled': {
    summary: 'The sessions that ended with no coach',
    access: 'admin',
    query: hoursQuerySchema,
    answer: unsettledSchema,
  },
  'POST /sessions/:id/settle': {
    summary: 'Say who led a session that ended with no coach, or with null that it was cancelled',
    access: 'admin',
    body: z.object({ coachId: id.nullable() }),
    answer: sessionSchema,
  },
  'GET /admin/coaches/:id/hours': {
    summary: "The sessions behind a coach's hours, by start",
    access: 'admin',
    query: hoursQuerySchema,
    answer: z.array(hoursEntrySchema),
  },
  'GET /me/hours': {
    summary: 'The sessions behind my hours, by start, also at gyms that I have left',
    access: 'member',
    query: dateRangeSchema,
    answer: z.array(hoursEntrySchema),
  },
} as const satisfies CallTable;
