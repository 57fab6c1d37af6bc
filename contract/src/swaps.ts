import { z } from 'zod';
import type { CallTable } from './callSpec';
import { id, instant, list, text } from './fields';
import { limits } from './limits';
import { planSummarySchema } from './planContent';
import { dateRangeSchema, sessionSchema, sessionsSchema } from './sessions';

export const swapSchema = z
  .object({
    id,
    sessionId: id,
    requesterId: id,
    taggedUserIds: z.array(id).describe('Those who were asked, and still can take it'),
    status: z.enum(['open', 'taken', 'withdrawn', 'expired']),
    takenBy: id.nullable(),
    reason: z
      .enum(['assigned', 'unassigned', 'cancelled', 'admin_withdrew'])
      .nullable()
      .describe('What ended it, unless a take, the requester or the clock did'),
    messageId: id,
    note: z.string(),
    includePlan: z.boolean().describe('Whether the plan stays attached for whoever takes it'),
    createdAt: instant,
  })
  .meta({ id: 'SwapRequest' });
export type SwapRequest = z.infer<typeof swapSchema>;

/** A swap request as its chat message shows it. */
export const swapCardSchema = swapSchema.extend({
  session: sessionSchema.pick({ gymId: true, conceptId: true, room: true, start: true, end: true }),
  note: z.string().describe("Empty for those outside the session's gym"),
  plan: planSummarySchema.nullable().describe("While open, and to the gym's members only"),
});
export type SwapCard = z.infer<typeof swapCardSchema>;

const candidateSchema = z
  .object({
    userId: id,
    away: z.boolean(),
    usuallyBusy: z.boolean().describe('It overlaps a busy part of their usual week'),
    atGymUntil: instant.nullable().describe('They lead a session at that gym just before'),
    atGymFrom: instant.nullable().describe('They lead a session at that gym just after'),
  })
  .meta({ id: 'Candidate' });
export type Candidate = z.infer<typeof candidateSchema>;

const openingSchema = candidateSchema.omit({ userId: true }).extend({ session: sessionSchema });
export type Opening = z.infer<typeof openingSchema>;

const coverSchema = z.object({
  session: sessionSchema,
  candidates: z.array(candidateSchema),
  whyNobody: z.enum(['nobody_qualified', 'all_busy', 'all_away']).nullable(),
});
export type Cover = z.infer<typeof coverSchema>;

export const timeAwaySchema = dateRangeSchema.extend({ id, openSwaps: z.int() });
export type TimeAway = z.infer<typeof timeAwaySchema>;

const swapAskSchema = z.object({
  note: text(0, limits.swapNote).default(''),
  includePlan: z.boolean().default(true),
});
export type SwapAsk = z.infer<typeof swapAskSchema>;

export const swapCalls = {
  'POST /sessions/:id/take': {
    summary: 'Take an unstaffed session or an open swap. With swapId, only that swap',
    access: 'member',
    body: z.object({ swapId: id.nullish() }),
    answer: sessionSchema,
  },
  'DELETE /sessions/:id/take': {
    summary: `Undo my take within ${limits.undoSeconds} seconds. A swap that it ended is open again`,
    access: 'member',
    answer: sessionSchema,
  },
  'GET /sessions/:id/candidates': {
    summary: 'The coaches who could take a session now',
    access: 'member',
    answer: z.array(candidateSchema),
  },
  'GET /sessions/:id/swap': {
    summary: "A session's open swap request, or null",
    access: 'member',
    answer: swapSchema.nullable(),
  },
  'POST /sessions/:id/swap': {
    summary: 'Ask the eligible coaches to take my session',
    access: 'member',
    body: swapAskSchema,
    answer: swapSchema,
  },
  'DELETE /sessions/:id/swap': {
    summary: "Withdraw my swap request or, as the gym's admin, a coach's",
    access: 'member',
    answer: swapSchema,
  },
  'GET /me/openings': {
    summary: 'Every unstaffed session and open swap that I can take, soonest first',
    access: 'member',
    answer: z.array(openingSchema),
  },
  'GET /me/swaps': {
    summary: 'My sessions with an open swap request, soonest first',
    access: 'member',
    answer: sessionsSchema,
  },
  'GET /admin/attention': {
    summary: 'Unstaffed sessions and open swaps of the next 14 days, with who is free',
    access: 'admin',
    answer: z.array(coverSchema),
  },
  'GET /me/time-away': {
    summary: 'My current and coming time away',
    access: 'member',
    answer: z.array(timeAwaySchema),
  },
  'GET /me/time-away/preview': {
    summary: 'My coming sessions on these days, with who could take each',
    access: 'member',
    query: dateRangeSchema,
    answer: z.array(coverSchema),
  },
  'POST /me/time-away': {
    summary: 'Be away, and request swaps for my sessions on those days but the ones I keep',
    access: 'member',
    body: dateRangeSchema.extend({
      keepSessionIds: list(id, limits.sessionsPerSave).default([]),
      includePlan: swapAskSchema.shape.includePlan,
    }),
    answer: timeAwaySchema,
  },
  'DELETE /me/time-away/:id': {
    summary: 'End time away, and withdraw the swaps in it that are still open',
    access: 'member',
    body: z.object({ withdrawSwaps: z.boolean().default(true) }),
  },
} as const satisfies CallTable;
