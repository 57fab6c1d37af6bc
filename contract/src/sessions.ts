import { z } from 'zod';
import type { CallTable } from './callSpec';
import { id, instant, localDate } from './fields';
import { limits } from './limits';
import { attachedPlanSchema, planSummarySchema, waitedMs } from './planContent';

export const sessionSchema = z
  .object({
    id,
    gymId: id,
    conceptId: id,
    room: z.string(),
    date: localDate.describe('The gym-local day of the start'),
    start: instant,
    end: instant,
    coachId: id.nullable(),
    planId: id.nullable(),
    status: z.enum(['unstaffed', 'staffed', 'swap_requested', 'cancelled']),
    cancelReason: z.string().optional(),
    gymClosed: z.boolean().optional().describe('Cancelled only because its day is closed'),
    createdBy: id,
    seriesId: id.nullable(),
    swap: z
      .object({
        id,
        asked: z.int().describe('How many coaches are tagged'),
        toUserIds: z
          .array(id)
          .optional()
          .describe('Only these may take it. Absent if everyone may'),
        inReturnId: id.nullish().describe('For a trade, the session that the requester takes'),
      })
      .nullable()
      .describe('The open swap request'),
    planSummary: planSummarySchema.nullable(),
    revision: z.int().describe('Rises with every change: of two copies, keep the higher'),
  })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;

export const sessionsSchema = z.array(sessionSchema);

const sessionDetailSchema = sessionSchema.extend({ plan: attachedPlanSchema.nullable() });
export type SessionDetail = z.infer<typeof sessionDetailSchema>;

const historyEntrySchema = z.object({
  action: z.enum([
    'added',
    'assigned',
    'unassigned',
    'asked',
    'opened',
    'withdrew',
    'took',
    'traded',
    'trade_ended',
    'undid',
    'expired',
    'moved',
    'changed',
    'cancelled',
    'restored',
  ]),
  actorId: id.nullable().describe('Null when the clock did it'),
  coachId: id.nullable().describe('Who was assigned, taken off or taken over from'),
  previousStart: instant.nullable().describe('Where a moved session started before'),
  at: instant,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const dateRangeSchema = z.object({ from: localDate, to: localDate });
export type DateRange = z.infer<typeof dateRangeSchema>;

export const scopeSchema = z.enum(['one', 'following']).default('one');
export type Scope = z.infer<typeof scopeSchema>;

export const sessionCalls = {
  'GET /sessions': {
    summary:
      "A gym's sessions, or without gymId the caller's own, by start. Cancelled ones too. " +
      `A period of over ${limits.rangeDays} days may hold at most ${limits.sessionsPerSave}`,
    access: 'member',
    query: dateRangeSchema.extend({ gymId: id.optional() }),
    answer: sessionsSchema,
  },
  'GET /sessions/:id': {
    summary: 'A session with its plan',
    access: 'member',
    answer: sessionDetailSchema,
  },
  'GET /sessions/:id/history': {
    summary: 'Who did what to a session, oldest first',
    access: 'member',
    answer: z.array(historyEntrySchema),
  },
  'PUT /sessions/:id/plan': {
    summary: 'Attach one of my plans to a session that I lead, or to my following ones too',
    access: 'member',
    query: z.object({ waitedMs }),
    body: z.object({ planId: id.nullable(), scope: scopeSchema }),
    answer: sessionDetailSchema.extend({
      keptDates: z.array(localDate).describe('The following weeks that keep a plan of their own'),
    }),
  },
  'GET /me/upcoming': {
    summary: 'My sessions of the next 14 days with their plans, for reading offline',
    access: 'member',
    answer: z.array(sessionDetailSchema),
  },
} as const satisfies CallTable;

/** Sent to a gym's members. */
export type SessionEvent =
  | { type: 'sessions_changed'; sessions: Session[] }
  /** They were deleted, or moved to a gym that the reader does not belong to. */
  | { type: 'sessions_left'; ids: string[] }
  | { type: 'closed_days_changed'; gymId: string }
  /** Too many changed to send: fetch again what is shown. */
  | { type: 'schedule_stale'; gymId: string };
