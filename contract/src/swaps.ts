import { z } from 'zod';
import type { CallTable } from './callSpec';
import { id, instant, list, localDate, text } from './fields';
import { limits } from './limits';
import { planSummarySchema } from './planContent';
import { dateRangeSchema, sessionSchema, sessionsSchema } from './sessions';

export const swapSchema = z
  .object({
    id,
    sessionId: id,
    requesterId: id,
    taggedUserIds: z.array(id).describe('Those who were asked, and still can take it'),
    toUserIds: z.array(id).describe('Only these may take it. Empty once everyone may'),
    inReturnId: id.nullable().describe('For a trade, the session that the requester takes'),
    status: z.enum(['open', 'taken', 'withdrawn', 'expired']),
    takenBy: id.nullable(),
    reason: z
      .enum([
        'assigned',
        'unassigned',
        'cancelled',
        'admin_withdrew',
        'trade_declined',
        'trade_lapsed',
      ])
      .nullable()
      .describe('What ended it, unless a take, the requester or its expiry did'),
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
    away: z.boolean().describe('A colleague who gave away another session at that time is too'),
    usuallyBusy: z.boolean().describe('It overlaps a busy part of their usual week'),
    atGymUntil: instant.nullable().describe('They lead a session at that gym just before'),
    atGymFrom: instant.nullable().describe('They lead a session at that gym just after'),
  })
  .meta({ id: 'Candidate' });
export type Candidate = z.infer<typeof candidateSchema>;

const openingSchema = candidateSchema
  .omit({ userId: true })
  .extend({ session: sessionSchema, declined: z.boolean() });
export type Opening = z.infer<typeof openingSchema>;

export const coverSchema = z.object({
  session: sessionSchema,
  candidates: z.array(candidateSchema),
  whyNobody: z.enum(['nobody_qualified', 'all_busy', 'all_away', 'all_declined']).nullable(),
});
export type Cover = z.infer<typeof coverSchema>;

const laterGapsSchema = z.object({
  session: sessionSchema,
  weeks: z
    .array(z.object({ id, date: localDate, status: z.enum(['unstaffed', 'swap_requested']) }))
    .describe('Each gap in order. The first is `session`'),
  restOfSeries: z.boolean().describe('From here on, no week of the series has a coach'),
});
export type LaterGaps = z.infer<typeof laterGapsSchema>;

const laterGapsPageSchema = z.object({
  after: instant.optional().describe("For the next page: the start of the last entry's session"),
  afterId: id.optional().describe("For the next page: the id of the last entry's session"),
});
export type LaterGapsPage = z.infer<typeof laterGapsPageSchema>;

export const timeAwaySchema = dateRangeSchema.extend({
  id,
  openSwaps: z.int(),
  byAdmin: z.boolean().describe('An admin entered it, and admins may change it'),
});
export type TimeAway = z.infer<typeof timeAwaySchema>;

const swapAskSchema = z
  .object({
    note: text(0, limits.swapNote).default(''),
    includePlan: z.boolean().default(true),
    toUserIds: list(id, limits.chosenColleagues).optional().describe('Everyone, if left out'),
    inReturnId: id.nullish().describe('A session of the one who is asked, which I take in return'),
  })
  .refine(({ toUserIds }) => toUserIds?.length !== 0, {
    path: ['toUserIds'],
    error: 'Name a colleague, or leave it out to ask everyone',
  })
  .refine(({ toUserIds, inReturnId }) => !inReturnId || toUserIds?.length === 1, {
    path: ['inReturnId'],
    error: 'A trade is offered to exactly one colleague',
  });
export type SwapAsk = z.infer<typeof swapAskSchema>;

export const answerSchema = z.enum(['seen', 'declined', 'taken_off']);
export type Answer = z.infer<typeof answerSchema>;

const whoWasAskedSchema = z.object({
  askedAt: instant.nullable().describe('Null while nobody is asked, as for a new session'),
  coaches: z.array(
    z.object({
      userId: id,
      answer: answerSchema.nullable(),
      reachable: z.boolean().describe('Whether requests reach them by push or mail'),
      phone: z.string().nullable().describe('Null unless the caller may see it'),
    }),
  ),
});
export type WhoWasAsked = z.infer<typeof whoWasAskedSchema>;

const severalSchema = z.object({ sessionIds: list(id, limits.sessionsPerAnswer) });

const takenSeveralSchema = z.object({
  taken: sessionsSchema,
  refused: z.array(z.object({ id, code: z.string().describe('As a take of it alone would give') })),
});
export type TakenSeveral = z.infer<typeof takenSeveralSchema>;

export const swapCalls = {
  'POST /sessions/:id/take': {
    summary:
      'Take an unstaffed session or an open swap, or accept a trade. With swapId, only that one',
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
    summary: 'Ask the eligible coaches, or some of them, to take my session, or offer one a trade',
    access: 'member',
    body: swapAskSchema,
    answer: swapSchema,
  },
  'POST /sessions/:id/swap/open': {
    summary: 'Open a request that was put to chosen colleagues to everyone',
    access: 'member',
    answer: swapSchema,
  },
  'GET /sessions/:id/trades': {
    summary:
      `What I could take in return for my session: a colleague's next ${limits.tradeChoices} or, ` +
      "without coachId, anyone's that overlap it",
    access: 'member',
    query: z.object({ coachId: id.optional() }),
    answer: sessionsSchema,
  },
  'DELETE /sessions/:id/swap': {
    summary: "Withdraw my swap request or, as the gym's admin, a coach's",
    access: 'member',
    answer: swapSchema,
  },
  'POST /sessions/:id/decline': {
    summary: "Say that I can't make it. That ends a trade which I was offered",
    access: 'member',
  },
  'DELETE /sessions/:id/decline': { summary: 'Take back my no', access: 'member' },
  'GET /sessions/:id/asked': {
    summary: "Who was asked to take a session, for its requester and its gym's admins",
    access: 'member',
    answer: whoWasAskedSchema,
  },
  'GET /me/openings': {
    summary: 'Every unstaffed session and open swap that I can take, soonest first',
    access: 'member',
    query: z.object({ include: z.enum(['declined']).optional() }),
    answer: z.array(openingSchema),
  },
  'POST /me/openings/take': {
    summary: 'Take those of the sessions that I can. A trade is refused',
    access: 'member',
    body: severalSchema,
    answer: takenSeveralSchema,
  },
  'DELETE /me/openings/take': {
    summary: 'Undo my take of all the sessions, or of none',
    access: 'member',
    body: severalSchema,
    answer: sessionsSchema,
  },
  'POST /me/openings/decline': {
    summary: "Say that I can't make those of the sessions that are open to me",
    access: 'member',
    body: severalSchema,
  },
  'DELETE /me/openings/decline': {
    summary: 'Take back my no to the sessions',
    access: 'member',
    body: severalSchema,
  },
  'POST /me/openings/seen': {
    summary: 'Say that I have seen those of the sessions that I am asked to take',
    access: 'member',
    body: severalSchema,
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
  'GET /admin/attention/later': {
    summary:
      'Unstaffed sessions and open swaps beyond 14 days, grouped by series or else by weekly ' +
      `slot. Soonest first, ${limits.gapPage} groups at a time`,
    access: 'admin',
    query: laterGapsPageSchema,
    answer: z.array(laterGapsSchema),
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

export type SwapEvent =
  /** To a requester and the gym's admins: someone has seen the sessions, or answered. */
  | { type: 'answers_changed'; sessionIds: string[] }
  /** To the one who has said no, or taken it back. */
  | { type: 'declines_changed' }
  /** To the one whose time away it is. */
  | { type: 'time_away_changed' };
