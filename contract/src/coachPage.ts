import { z } from 'zod';
import type { CallTable } from './callSpec';
import { id, localDate, localTime } from './fields';
import { limits } from './limits';
import { availabilitySchema } from './planning';
import { dateRangeSchema, sessionsSchema } from './sessions';
import { coverSchema, timeAwaySchema } from './swaps';
import { usualWeekSchema } from './usualWeek';

/** A coach's coming weeks of one series at one gym. */
export const weeklyClassSchema = z
  .object({
    seriesId: id,
    gymId: id,
    conceptId: id,
    room: z.string(),
    date: localDate.describe('The regular day of the first of the weeks'),
    startTime: localTime,
    endTime: localTime,
    lastDate: localDate,
    weeks: z.int().describe('Without the cancelled ones'),
    nextSessionId: id,
    regular: z.boolean().describe('False where they only step in'),
  })
  .meta({ id: 'WeeklyClass' });
export type WeeklyClass = z.infer<typeof weeklyClassSchema>;

const coachOverviewSchema = z.object({
  regularClasses: z.array(weeklyClassSchema),
  sessions: sessionsSchema.describe(`Those of the next ${limits.outlookDays} days`),
  timeAway: z.array(
    timeAwaySchema.extend({
      unasked: z.int().describe('Their sessions in it that no cover is asked for'),
    }),
  ),
  needlessSwaps: z.int().describe('Open requests that an admin made for time away that has ended'),
  usualWeek: usualWeekSchema,
});
export type CoachOverview = z.infer<typeof coachOverviewSchema>;

export const coachPageCalls = {
  'GET /admin/coaches/:id/overview': {
    summary: "A coach's classes and sessions at the caller's gyms, time away and usual week",
    access: 'admin',
    answer: coachOverviewSchema,
  },
  'GET /admin/coaches/:id/time-away/preview': {
    summary:
      "A coach's coming sessions on these days at the caller's gyms, with who could take each",
    access: 'admin',
    query: dateRangeSchema,
    answer: z.array(coverSchema),
  },
  'POST /admin/coaches/:id/time-away': {
    summary: "Enter time away for a coach, and request swaps in their name at the caller's gyms",
    access: 'admin',
    body: dateRangeSchema,
    answer: timeAwaySchema,
  },
  'PUT /admin/time-away/:id': {
    summary: 'Change the days of time away that an admin entered. Its requests follow',
    access: 'admin',
    body: dateRangeSchema,
    answer: timeAwaySchema,
  },
  'DELETE /admin/time-away/:id': {
    summary: "End time away that an admin entered, and withdraw its requests at the caller's gyms",
    access: 'admin',
  },
  'DELETE /admin/coaches/:id/needless-swaps': {
    summary: "Withdraw the requests at the caller's gyms that are left from a coach's time away",
    access: 'admin',
  },
  'GET /sessions/:id/successors': {
    summary: "How each colleague fits the coming weeks that a session's coach has of its series",
    access: 'admin',
    answer: availabilitySchema,
  },
} as const satisfies CallTable;
