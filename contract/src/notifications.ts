import { z } from 'zod';
import type { CallTable } from './callSpec';
import { id, instant } from './fields';
import { sessionSchema } from './sessions';

const noticeSchema = z
  .object({
    id,
    kind: z.enum([
      // To the coach of a session. One who takes a session is the actor of their own `assigned`.
      'assigned',
      'unassigned',
      'moved',
      'cancelled',
      'swap_taken',
      // To coaches who could take it
      'tagged',
      'coach_needed',
      'swap_reminder',
      // To admins; `swap_expired` to the requester too
      'uncovered',
      'swap_expired',
      'coach_left',
      // About the account
      'two_step_off',
    ]),
    actorId: id.nullable().describe('Who did it, or for coach_left, who left'),
    session: sessionSchema
      .pick({ id: true, gymId: true, conceptId: true, start: true })
      .nullable()
      .describe('The first of the sessions concerned'),
    count: z.int().describe('How many sessions it concerns'),
    read: z.boolean(),
    createdAt: instant,
  })
  .meta({ id: 'Notification' });
export type InboxNotice = z.infer<typeof noticeSchema>;

export const notificationCalls = {
  'GET /notifications': {
    summary: 'The inbox, newest first',
    access: 'member',
    answer: z.array(noticeSchema),
  },
} as const satisfies CallTable;

export type NotificationEvent = { type: 'notification'; notification: InboxNotice };
