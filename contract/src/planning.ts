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

const sessionEditSchema = newSessionSchema.partial().extend({ scope: scopeSchema });
export type SessionEdit = z.infer<typeof sessionEditSchema>;

const availabilitySchema = z.object({
  count: z.int().describe('How many sessions the save would make or change'),
  roomInUseDates: z.array(localDate),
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
      takenOffDates: z.array(localDate).describe('An admin took them off, as at a sick call'),
      tightDates: z.array(localDate).describe('Under 30 minutes to or from another gym'),
    }),
  ),
});
export type Availability = z.infer<typeof availabilitySchema>;

const closureSchema = dateRangeSchema.extend({ gymId: id });
export type Closure = z.infer<typeof closureSchema>;

export const planningCalls = {
  'POST /sessions': {
    summary: 'Add a session, or a weekly series',
    access: 'admin',
    body: newSessionSchema,
    answer: sessionsSchema,
    idempotent: true,
  },
  'PATCH /sessions/:id': {
    summary:
      'Change only the given fields. A new date shifts following sessions by as many days; ' +
      'repeatUntil adds weeks after the last session of the series',
    access: 'admin',
    body: sessionEditSchema,
    answer: sessionsSchema,
    idempotent: true,
  },
  'POST /sessions/:id/cancel': {
    summary: 'Cancel a session, or it and the following ones that have not started',
    access: 'admin',
    body: z.object({ scope: scopeSchema }),
    answer: sessionsSchema,
    idempotent: true,
  },
  'POST /sessions/:id/restore': {
    summary: 'Bring back a cancelled future session, as unstaffed',
    access: 'admin',
    answer: sessionSchema,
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
    body: sessionEditSchema.omit({ coachId: true }),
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
    summary: "Cancel a gym's sessions on these days, except those that have started",
    access: 'admin',
    body: closureSchema,
    answer: sessionsSchema,
    idempotent: true,
  },
} as const satisfies CallTable;
