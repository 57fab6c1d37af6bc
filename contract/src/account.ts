import { z } from 'zod';
import { calendarLinkSchema } from './calendar';
import type { CallTable } from './callSpec';
import { messageSchema } from './chat';
import { languages } from './choices';
import { conceptSchema, gymSchema, userSchema } from './directory';
import { email, id, instant, name, newPassword, phone, secret } from './fields';
import { notificationCalls } from './notifications';
import { attachedPlanSchema } from './planContent';
import { planSchema } from './plans';
import { sessionsSchema } from './sessions';
import { answerSchema, swapSchema, timeAwaySchema } from './swaps';
import { usualWeekSchema } from './usualWeek';
import { batchSchema } from './timetableBatches';

export const profileSchema = z
  .object({ name, language: z.enum(languages), phone: phone.nullable(), sharesPhone: z.boolean() })
  .partial();
export type Profile = z.infer<typeof profileSchema>;

export const passwordChangeSchema = z.object({ currentPassword: secret, newPassword });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const passwordProofSchema = z.object({ password: secret });

export const emailChangeSchema = passwordProofSchema.extend({ email });
export type EmailChange = z.infer<typeof emailChangeSchema>;

const twoStepSetupSchema = z.object({ secret: z.string(), uri: z.string() });
export type TwoStepSetup = z.infer<typeof twoStepSetupSchema>;

const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });

const ownDataSchema = z.object({
  exportedAt: instant,
  profile: userSchema,
  plans: z.array(planSchema),
  sessionPlans: z
    .array(
      attachedPlanSchema
        .pick({ title: true, format: true, blocks: true })
        .extend({ sessionIds: z.array(id) }),
    )
    .describe('My plans as sessions hold them, also those since edited or deleted'),
  sessions: sessionsSchema.describe('Those that I have led or will lead'),
  swapRequests: z.array(swapSchema),
  timeAway: z.array(timeAwaySchema),
  usualWeek: usualWeekSchema,
  answers: z.array(z.object({ sessionId: id, answer: answerSchema })),
  messages: z.array(messageSchema),
  images: z.array(z.object({ id, dataUri: z.string().describe('A JPEG in base64') })),
  readPositions: z.array(z.object({ channelId: id, position: z.int() })),
  notifications: notificationCalls['GET /notifications'].answer,
  notificationPrefs: notificationCalls['GET /me/notification-prefs'].answer,
  devices: z.array(z.object({ platform: z.string(), updatedAt: instant })),
  calendarLinks: z.array(calendarLinkSchema.omit({ url: true })),
  timetableBatches: z
    .array(batchSchema.pick({ id: true, kind: true, gymIds: true, createdAt: true }))
    .describe('The imports and copies that I have made'),
  gyms: z.array(gymSchema).describe('The names behind the ids above'),
  concepts: z.array(conceptSchema),
});
export type OwnData = z.infer<typeof ownDataSchema>;

export const deletionWord = 'DELETE';
export const deletionSchema = passwordProofSchema.extend({ confirmation: z.literal(deletionWord) });
export type Deletion = z.infer<typeof deletionSchema>;

const deletionPreviewSchema = z.object({
  futureSessions: z.int().describe('How many would lose their coach'),
  lastAdminOf: z.string().nullable().describe('A gym that needs another admin first'),
});
export type DeletionPreview = z.infer<typeof deletionPreviewSchema>;

export const accountCalls = {
  'GET /me': { summary: 'The signed-in user', access: 'member', answer: userSchema },
  'PATCH /me': {
    summary: 'Change name, language or phone number',
    access: 'member',
    body: profileSchema,
    answer: userSchema,
  },
  'POST /me/password': {
    summary: 'Change the password and end every other sign-in',
    access: 'member',
    body: passwordChangeSchema,
  },
  'POST /me/email': {
    summary: 'Change my email. Where mail is set up, it waits for a code sent to the new address',
    access: 'member',
    body: emailChangeSchema,
    answer: z.object({ codeRequired: z.boolean(), user: userSchema }),
  },
  'POST /me/email/confirm': {
    summary: 'Finish changing my email with the mailed code',
    access: 'member',
    body: z.object({ code: secret }),
    answer: userSchema,
  },
  'POST /me/2fa': {
    summary: 'Start setting up two-step verification. It stays off until confirmed',
    access: 'member',
    body: passwordProofSchema,
    answer: twoStepSetupSchema,
  },
  'POST /me/2fa/confirm': {
    summary: "Turn two-step verification on with the authenticator's code",
    access: 'member',
    body: z.object({ code: secret }),
    answer: recoveryCodesSchema,
  },
  'POST /me/2fa/recovery-codes': {
    summary: 'Replace the recovery codes',
    access: 'member',
    body: passwordProofSchema,
    answer: recoveryCodesSchema,
  },
  'DELETE /me/2fa': {
    summary: 'Turn two-step verification off',
    access: 'member',
    body: passwordProofSchema,
  },
  'GET /me/export': {
    summary: 'My data, with no secret in it',
    access: 'member',
    answer: ownDataSchema,
  },
  'GET /me/deletion': {
    summary: 'What deleting my account would mean',
    access: 'member',
    answer: deletionPreviewSchema,
  },
  'DELETE /me': {
    summary: 'Delete my account, plans and messages, and leave my future sessions unstaffed',
    access: 'member',
    body: deletionSchema,
  },
} as const satisfies CallTable;
