import { z } from 'zod';
import type { CallTable } from './callSpec';
import { id, instant } from './fields';
import { limits } from './limits';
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

const switchesSchema = z.object({ chat: z.boolean(), swaps: z.boolean(), assigned: z.boolean() });
export type PushSwitches = z.infer<typeof switchesSchema>;

const prefsSchema = switchesSchema.extend({ userId: id }).meta({ id: 'NotificationPrefs' });
export type NotificationPrefs = z.infer<typeof prefsSchema>;

const deviceSchema = z.object({
  // APNs takes the token as part of a path, so nothing else may be in it.
  token: z.string().regex(/^[\w:-]{1,1024}$/, 'Not a device token'),
  platform: z.enum(['ios', 'android']),
});
export type Device = z.infer<typeof deviceSchema>;

export const notificationCalls = {
  'GET /notifications': {
    summary: `The inbox, newest first, ${limits.inboxPage} at a time`,
    access: 'member',
    query: z.object({ before: id.optional().describe('The last id of the previous page') }),
    answer: z.array(noticeSchema),
  },
  'GET /notifications/unread': {
    summary: 'How many notifications are unread',
    access: 'member',
    answer: z.object({ unread: z.int() }),
  },
  'POST /notifications/:id/read': {
    summary: 'Mark a notification as read, or it and all older ones',
    access: 'member',
    body: z.object({ andOlder: z.boolean().default(false) }),
  },
  'GET /me/notification-prefs': {
    summary: 'What is pushed to me',
    access: 'member',
    answer: prefsSchema,
  },
  'PATCH /me/notification-prefs': {
    summary: 'Choose what is pushed to me. The inbox gets everything regardless',
    access: 'member',
    body: switchesSchema.partial(),
    answer: prefsSchema,
  },
  'POST /devices': {
    summary: "Push to this phone for as long as this sign-in lasts, and no longer anyone else's",
    access: 'member',
    body: deviceSchema,
  },
  'DELETE /devices': { summary: "Stop pushing to this sign-in's phone", access: 'member' },
} as const satisfies CallTable;

/** What a tap on a push opens. */
export type PushSubject = { channelId: string } | { notice: InboxNotice };

/** What a banner shows, in the app or on the lock screen. Its id is its notification's or message's. */
export interface Push {
  id: string;
  title: string;
  body: string;
  subject: PushSubject;
}

export type NotificationEvent =
  | { type: 'notification'; notification: InboxNotice }
  | { type: 'notifications_read'; ids: string[] }
  | { type: 'notification_prefs_changed'; prefs: NotificationPrefs }
  /** Sent only where the preference is on. */
  | { type: 'push'; push: Push };
