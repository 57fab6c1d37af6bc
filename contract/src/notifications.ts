import { z } from 'zod';
import type { CallTable } from './callSpec';
import { id, instant } from './fields';
import { limits } from './limits';
import { dateRangeSchema, sessionSchema } from './sessions';

/** Most urgent first. */
export const noticeKinds = [
  // To the coach of a session. One who takes a session is the actor of their own `assigned`.
  'assigned',
  'take_undone',
  'restored',
  'unassigned',
  'cancelled',
  'removed',
  'moved_without_plan',
  'moved',
  'swap_withdrawn',
  'excused',
  'restored_without_you',
  'swap_taken',
  'traded_away',
  'given_back',
  // To a requester; `trade_ended` to their colleague too
  'trade_ended',
  'all_declined',
  'swap_opened',
  // To admins; `swap_expired` to the requester too
  'swap_expired',
  'coach_left',
  'uncovered',
  // To the coach of a session whose plan was someone else's
  'plan_removed',
  // To coaches who could take it; `request_moved` to those who no longer can
  'trade_offered',
  'tagged',
  'coach_needed',
  'swap_reminder',
  'request_moved',
  // With no session
  'concepts_lost',
  'coach_lost_concepts',
  'away_entered',
  'away_ended',
  'coach_away',
  'coach_back',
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
    removal: z
      .object({ coachId: id, conceptIds: z.array(id) })
      .nullish()
      .describe('Whose concepts were removed, and which'),
    away: dateRangeSchema
      .extend({ id, coachId: id })
      .nullish()
      .describe('The time away that an admin entered, changed or ended'),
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

const choicesSchema = switchesSchema.extend({
  email: z.boolean().describe('Whether what no push has brought to me is mailed'),
});
export type PrefsChange = Partial<z.infer<typeof choicesSchema>>;

const prefsSchema = choicesSchema.extend({ userId: id }).meta({ id: 'NotificationPrefs' });
export type NotificationPrefs = z.infer<typeof prefsSchema>;

// APNs takes the token as part of a path, so nothing else may be in it.
const phoneToken = /^[\w:-]{1,1024}$/;
const webEndpoint = /^https:\/\/[!-~]{1,2040}$/;

const deviceSchema = z
  .object({
    token: z.string().describe("A phone's token, or the endpoint of a browser's subscription"),
    platform: z.enum(['ios', 'android', 'web']),
    keys: z
      .object({
        p256dh: z.string().regex(/^[\w-]{87}=?$/, 'Not a public key'),
        auth: z.string().regex(/^[\w-]{22}(==)?$/, 'Not a 16-byte secret'),
      })
      .optional()
      .describe("For `web`: the subscription's keys, in base64url"),
  })
  .refine(({ token, platform }) => (platform === 'web' ? webEndpoint : phoneToken).test(token), {
    path: ['token'],
    error: 'Not a device token or an https endpoint',
  })
  .refine(({ platform, keys }) => platform !== 'web' || keys, {
    path: ['keys'],
    error: 'A browser must send its keys',
  });
export type Device = z.infer<typeof deviceSchema>;

export const reachSchema = z.enum(['push', 'email', 'none']);
export type Reach = z.infer<typeof reachSchema>;

const myReachSchema = z.object({
  reach: reachSchema.describe('Also `none` while both `swaps` and `assigned` are off'),
  devices: z.int().describe('How many devices can be pushed to'),
  thisDevice: z.boolean().describe("Whether this sign-in's is one of them"),
  email: z
    .enum(['on', 'off', 'failing', 'down', 'unavailable'])
    .describe(
      '`failing`: my address was refused. `down`: the mail server fails. `unavailable`: there is none',
    ),
});
export type MyReach = z.infer<typeof myReachSchema>;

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
    body: choicesSchema.partial(),
    answer: prefsSchema,
  },
  'GET /me/reach': {
    summary: 'How news reaches me while the app is closed',
    access: 'member',
    answer: myReachSchema,
  },
  'POST /me/reach/test': {
    summary: 'Push a test to my devices, or mail it if none accepts it',
    access: 'member',
    answer: z.object({ sentBy: reachSchema }),
  },
  'POST /unsubscribe': {
    summary: "Switch `email` off with the token in a mail's List-Unsubscribe header (RFC 8058)",
    access: 'public',
    query: z.object({ token: z.string().regex(/^[\w-]{1,64}$/, 'Not a token') }),
  },
  'GET /unsubscribe': {
    summary: 'Redirects to Notification settings, and changes nothing',
    access: 'public',
  },
  'POST /devices': {
    summary: "Push to this device for as long as this sign-in lasts, and no longer anyone else's",
    access: 'member',
    body: deviceSchema,
  },
  'DELETE /devices': { summary: "Stop pushing to this sign-in's device", access: 'member' },
} as const satisfies CallTable;

/** What a tap on a push opens. */
export type PushSubject =
  { channelId: string; position?: number } | { notice: InboxNotice } | { test: true };

/** What a banner shows, in the app or on the lock screen. Its id is its notification's or message's. */
export interface Push {
  id: string;
  title: string;
  body: string;
  subject: PushSubject;
}

/** A push to a closed app. This is the JSON that a browser's service worker gets. */
export interface DevicePush extends Push {
  userId: string;
  /** A push replaces an earlier one with the same tag. */
  tag: string;
  /** Unread notifications and messages together, for the app's icon. */
  unread: number;
  /** The path that a press opens. */
  url: string;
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
