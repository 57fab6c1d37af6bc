import { z } from 'zod';
import type { CallTable } from './callSpec';
import { id, instant, line, localDate, localTime } from './fields';
import { limits } from './limits';
import { dateRangeSchema, scopeSchema, sessionSchema, sessionsSchema } from './sessions';

const slotSchema = z.object({
  gymId: id,
  conceptId: id,
  room: line(0, limits.room).optional(),
  date: localDate,
  startTime: localTime,
  endTime: localTime,
  endsNextDay: z.boolean().optional(),
  repeatUntil: localDate.nullish().describe('Repeat weekly up to and including this day'),
});

export const newSessionSchema = slotSchema.extend({
  coachId: id.nullish(),
  leaveClashesUnstaffed: z
    .boolean()
    .optional()
    .describe('Without it, a clash refuses the whole save with `overlap` and its `dates`'),
});
export type NewSession = z.infer<typeof newSessionSchema>;

const sessionEditSchema = newSessionSchema.partial().extend({
  scope: scopeSchema,
  includeExceptions: z
    .boolean()
    .optional()
    .describe('Without it, a week that differs from its series keeps its difference'),
});
export type SessionEdit = z.infer<typeof sessionEditSchema>;

export const weekValuesSchema = z.object({
  gymId: id,
  conceptId: id,
  room: z.string(),
  date: localDate,
  startTime: localTime,
  endTime: localTime.describe('On the next day, unless it is after the start'),
  coachId: id.nullable(),
});
/** What a week of a series has, or would have if it were regular. */
export type WeekValues = z.infer<typeof weekValuesSchema>;

export const aspectsSchema = z.array(z.enum(['gym', 'concept', 'room', 'day', 'time', 'coach']));

const exceptionSchema = weekValuesSchema.extend({
  id,
  differences: aspectsSchema,
});
export type SeriesException = z.infer<typeof exceptionSchema>;
export type Aspect = SeriesException['differences'][number];

export const availabilitySchema = z.object({
  count: z.int().describe('How many sessions the save would make or change'),
  roomInUseDates: z.array(localDate),
  closedDates: z.array(localDate).describe('A single session would be held on a closed day'),
  skippedDates: z.array(localDate).describe('Closed days, on which the series would be cancelled'),
  restoredDates: z.array(localDate).describe('Weeks that would leave a closed day, and come back'),
  exceptions: z.array(exceptionSchema).describe('Weeks that differ in what the edit changes'),
  regular: weekValuesSchema
    .nullable()
    .describe(
      "The series' values after the edit: for its first new week, or else its first in scope",
    ),
  coaches: z.array(
    z.object({
      userId: id,
      qualified: z.boolean(),
      clashes: z.array(
        z.object({
          date: localDate,
          start: instant,
          conceptId: id.nullable().describe('Null at a gym that the caller does not belong to'),
        }),
      ),
      awayDates: z.array(localDate),
      usuallyBusyDates: z.array(localDate).describe('It overlaps a busy part of their usual week'),
      takenOffDates: z.array(localDate).describe('An admin took them off, as at a sick call'),
      tightDates: z.array(localDate).describe('Under 30 minutes to or from another gym'),
    }),
  ),
});
export type Availability = z.infer<typeof availabilitySchema>;

const closureSchema = dateRangeSchema.extend({ gymId: id });
export type Closure = z.infer<typeof closureSchema>;

const reason = line(0, limits.cancelReason).default('').describe("Shown to the gym's members");
const withCoach = z.boolean().describe('With the former coach, where they are still free');

const closedDaySchema = z.object({ date: localDate, reason: z.string() });
export type ClosedDay = z.infer<typeof closedDaySchema>;

const restorableSchema = sessionSchema
  .pick({ id: true, date: true, conceptId: true, coachId: true })
  .extend({
    coachIsFree: z.boolean(),
    roomInUse: z.boolean(),
    unqualified: z.boolean().describe('The coach does not have the concept'),
    tight: z.boolean().describe('Under 30 minutes to or from another gym'),
  });
export type Restorable = z.infer<typeof restorableSchema>;

export const planningCalls = {
  'POST /sessions': {
    summary: 'Add a session, or a weekly series, whose weeks on closed days are added as cancelled',
    access: 'admin',
    body: newSessionSchema,
    answer: sessionsSchema,
  },
  'PATCH /sessions/:id': {
    summary:
      'Change only the given fields. A new date moves the following sessions along; ' +
      'repeatUntil adds regular weeks after the last of the series',
    access: 'admin',
    body: sessionEditSchema,
    answer: sessionsSchema,
  },
  'POST /sessions/:id/cancel': {
    summary: 'Cancel a session, or it and the following ones that have not started',
    access: 'admin',
    body: z.object({ scope: scopeSchema, reason }),
    answer: sessionsSchema,
  },
  'GET /sessions/:id/restore/preview': {
    summary: 'The sessions that restoring would bring back, with their warnings',
    access: 'admin',
    query: z.object({ scope: scopeSchema }),
    answer: z.array(restorableSchema),
  },
  'POST /sessions/:id/restore': {
    summary:
      'Bring back a cancelled session, or it and the following ones that have not started and ' +
      'are neither on closed days nor cancelled before it. Answers with that session',
    access: 'admin',
    body: z.object({ scope: scopeSchema, withCoach: withCoach.default(false) }),
    answer: sessionSchema,
  },
  'GET /sessions/:id/following': {
    summary: 'The sessions that deleting this and the following ones would remove',
    access: 'admin',
    answer: z.object({ ids: z.array(id) }),
  },
  'DELETE /sessions/:id': {
    summary: 'Delete a session that has not started, or it and the following ones, for good',
    access: 'admin',
    body: z.object({ scope: scopeSchema }),
    answer: z.object({ ids: z.array(id) }),
  },
  'POST /admin/availability': {
    summary: "How each of the gym's coaches fits sessions about to be added. Writes nothing",
    access: 'admin',
    body: slotSchema,
    answer: availabilitySchema,
  },
  'POST /sessions/:id/availability': {
    summary: "How each of the gym's coaches fits a session after an edit. Writes nothing",
    access: 'admin',
    body: sessionEditSchema,
    answer: availabilitySchema,
  },
  'GET /admin/gyms/:id/rooms': {
    summary: 'The rooms in use at a gym, most used first',
    access: 'admin',
    answer: z.array(z.string()),
  },
  'GET /admin/closures/preview': {
    summary: 'The sessions that closing these days would cancel',
    access: 'admin',
    query: closureSchema,
    answer: sessionsSchema,
  },
  'POST /admin/closures': {
    summary: 'Close a gym on these days, and cancel its sessions that have not started',
    access: 'admin',
    body: closureSchema.extend({ reason }),
    answer: sessionsSchema,
  },
  'GET /admin/closures/reopening': {
    summary: 'The sessions that reopening these days would bring back',
    access: 'admin',
    query: closureSchema,
    answer: z.array(restorableSchema),
  },
  'DELETE /admin/closures': {
    summary: 'Reopen these days, and bring back the coming sessions that closing them cancelled',
    access: 'admin',
    body: closureSchema.extend({ withCoach: withCoach.default(true) }),
    answer: sessionsSchema,
  },
  'GET /gyms/:id/closed-days': {
    summary: 'The days on which a gym is closed, in order',
    access: 'member',
    answer: z.array(closedDaySchema),
  },
} as const satisfies CallTable;
