import { z } from 'zod';
import type { CallTable } from './callSpec';
import { id, instant } from './fields';
import { limits } from './limits';
import { sessionSchema } from './sessions';

/** Most urgent first. */
export const noticeKinds = [
  // To the coach of a session. One who takes a session is the actor of their own `assigned`.
  'assigned',
  'take_undone',
  'restored',
  'unassigned',
  'cancelled',
  'removed',
  'moved',
  'swap_withdrawn',
  'excused',
  'restored_without_you',
  'swap_taken',
  // To admins; `swap_expired` to the requester too
  'swap_expired',
  'coach_left',
  'uncovered',
  // To the coach of a session whose plan was someone else's
  'plan_removed',
  // To coaches who could take it; `request_moved` to those who no longer can
  'tagged',
  'coach_needed',
  'swap_reminder',
  'request_moved',
  // With no session
  'two_step_off',
  'backup_failed',
] as const;
export type NoticeKind = (typeof noticeKinds)[number];
const kind = z.enum(noticeKinds);

const noticeSchema = z
  .object({
    id,
    kind: kind.describe('That of the first part'),
    actorId: id
      .nullable()
      .describe('Who did it. For coach_left who left, and for swap_taken who steps in'),
    session: sessionSchema
      .pick({ id: true, gymId: true, conceptId: true, start: true })
      .nullable()
      .describe("The first of the reader's own sessions concerned, or else of the first part"),
    count: z.int().describe('How many sessions it concerns'),
    sessionIds: z.array(id).describe('All the sessions that it concerns, soonest first'),
    parts: z
      .array(z.object({ kind, count: z.int() }))
      .describe('How many sessions each kind of news concerns, most urgent first'),
    previousStart: instant.nullable().describe('Where its only session started before a move'),
    read: z.boolean(),
    createdAt: instant,
  })
  .meta({ id: 'Notification' });
export type InboxNotice = z.infer<typeof noticeSchema>;

const noticeItemSchema = z.object({
  id: id.describe("The session's"),
  kind,
  was: sessionSchema
    .pick({ gymId: true, conceptId: true, room: true, date: true, start: true, end: true })
    .optional()
    .describe('The session before it was changed, or left the calendar'),
  session: sessionSchema
    .nullable()
    .describe("As it is now. Null if deleted, or not at the reader's gyms"),
});
export type NoticeItem = z.infer<typeof noticeItemSchema>;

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
  'GET /notifications/:id/sessions': {
    summary: 'A notification, with what happened to each of its sessions',
    access: 'member',
    answer: z.object({ notice: noticeSchema, items: z.array(noticeItemSchema) }),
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
  /** Replaced by a later one, or taken back. */
  | { type: 'notifications_removed'; ids: string[] }
  /** Their times have changed: fetch again what is shown. */
  | { type: 'notifications_stale' }
  | { type: 'notification_prefs_changed'; prefs: NotificationPrefs }
  /** Sent only where the preference is on. */
  | { type: 'push'; push: Push };
