import { z } from 'zod';
import type { CallTable } from './callSpec';
import { conceptColors, conceptIcons, languages, roles } from './choices';
import { weeklyClassSchema } from './coachPage';
import { chainSchema, conceptSchema, gymSchema, userSchema } from './directory';
import { email, id, ids, instant, line, list, name, secret, timezone } from './fields';
import { limits } from './limits';
import { reachSchema } from './notifications';
import { dateRangeSchema } from './sessions';

const coachSchema = userSchema
  .extend({
    passwordExpiresAt: instant.nullable().describe('When a temporary password stops working'),
    lockedUntil: instant.nullable().describe('Set while failed sign-ins lock the account'),
    inviteState: z
      .enum(['sending', 'delayed', 'failed', 'needs_slip'])
      .nullable()
      .describe('Why an unused invite has not reached them. A `delayed` mail is tried again'),
    reach: reachSchema.describe('How news of sessions gets to them while the app is closed'),
    comingSessions: z
      .int()
      .describe(`In the next ${limits.outlookDays} days, at the caller's gyms`),
    away: dateRangeSchema.nullable().describe('Their current or next time away'),
  })
  .meta({ id: 'Coach' });
export type Coach = z.infer<typeof coachSchema>;

export const membershipSchema = z.object({ gymIds: ids, adminGymIds: ids, conceptIds: ids });
export type Membership = z.infer<typeof membershipSchema>;

export const inviteSchema = z.object({
  name,
  email,
  gymIds: ids.check(z.minLength(1)),
  conceptIds: ids.default([]),
  role: z.enum(roles).default('coach').describe('An admin runs all the gyms of the invite'),
  adminGymIds: ids.optional().describe('In place of `role`: which of `gymIds` they run'),
  language: z.enum(languages).optional().describe("Without it, the caller's own"),
});
export type Invite = z.infer<typeof inviteSchema>;

const successorSchema = z.object({ seriesId: id, gymId: id, coachId: id });
export type Successor = z.infer<typeof successorSchema>;

const successors = list(successorSchema, limits.successors).describe(
  'Who gets their weeks of a series at a gym that they leave, where free and not away',
);

const coachEditSchema = z
  .object({
    name,
    active: z.boolean(),
    role: z.enum(roles).describe('At all their gyms. `adminGymIds` goes before it'),
    conceptIds: ids,
    gymIds: ids.describe("Only the caller's own gyms are added or removed"),
    adminGymIds: ids.describe("Which of their gyms they run. Only the caller's own gyms change"),
    add: membershipSchema.partial().describe('Changes the lists without replacing them'),
    remove: membershipSchema.partial(),
    successors,
  })
  .partial();
export type CoachEdit = z.infer<typeof coachEditSchema>;

const passwordRenewalSchema = z.object({
  resend: z.boolean().optional().describe('Refuse with `invite_used` if they have signed in'),
  email: email.optional().describe('Resends to this address, which becomes theirs'),
});
export type PasswordRenewal = z.infer<typeof passwordRenewalSchema>;

const passwordDeliverySchema = z.object({
  user: userSchema,
  delivery: z
    .enum(['mailed', 'no_mail', 'mail_failed', 'unchanged'])
    .describe('`unchanged`: the account was there already, and keeps its password'),
  temporaryPassword: z.string().optional().describe('Only if it was not mailed, and only once'),
});
export type PasswordDelivery = z.infer<typeof passwordDeliverySchema>;

const workloadSchema = z.object({ futureSessions: z.int(), series: z.array(weeklyClassSchema) });
export type Workload = z.infer<typeof workloadSchema>;

export const renamingSchema = z.object({ name });

const chainUsageSchema = z.object({
  unusedGymIds: z.array(id).describe("Among the caller's own"),
  unusedConceptIds: z.array(id),
  gymIdsWithoutAdmin: z.array(id),
});
export type ChainUsage = z.infer<typeof chainUsageSchema>;

export const gymInputSchema = z.object({ name, timezone });
export type GymInput = z.infer<typeof gymInputSchema>;

export const conceptInputSchema = z.object({
  name: line(1, limits.conceptName),
  color: z.enum(conceptColors).optional(),
  icon: z.enum(conceptIcons).optional(),
});
export type ConceptInput = z.infer<typeof conceptInputSchema>;

const conceptEditSchema = conceptInputSchema.extend({ retired: z.boolean() }).partial();
export type ConceptEdit = z.infer<typeof conceptEditSchema>;

export const staffCalls = {
  'POST /setup/check': {
    summary: 'Whether a set-up code still works. Does not use it up',
    access: 'public',
    body: z.object({ code: secret }),
  },
  'GET /setup/timezones': {
    summary: 'The time zones to choose from, which a phone cannot list by itself',
    access: 'public',
    answer: z.array(z.string()),
  },
  'GET /admin/first-steps': {
    summary: "Whether the caller's gyms have any other member, and any session, yet",
    access: 'admin',
    answer: z.object({ hasCoaches: z.boolean(), hasSessions: z.boolean() }),
  },
  'GET /admin/coaches': {
    summary: "The members of the caller's gyms, and those of the chain who have no gym",
    access: 'admin',
    answer: z.array(coachSchema),
  },
  'POST /admin/coaches': {
    summary: 'Invite a coach. A colleague from the same chain only gains gyms, rights and concepts',
    access: 'admin',
    body: inviteSchema,
    answer: passwordDeliverySchema,
  },
  'PATCH /admin/coaches/:id': {
    summary: "Change a coach. `role` and `active` need an admin of all that person's gyms",
    access: 'admin',
    body: coachEditSchema,
    answer: userSchema,
  },
  'DELETE /admin/coaches/:id': {
    summary: "Withdraw an unused invite from the caller's gyms. With no other gym, it is erased",
    access: 'admin',
    body: z.object({ successors }).partial(),
  },
  'POST /admin/coaches/:id/workload': {
    summary: 'What would lose this coach if they left these gyms. Writes nothing',
    access: 'admin',
    body: z.object({ gymIds: ids }),
    answer: workloadSchema,
  },
  'POST /admin/coaches/:id/temporary-password': {
    summary: 'Resend an invite, or replace a forgotten password. Signs the coach out',
    access: 'admin',
    body: passwordRenewalSchema,
    answer: passwordDeliverySchema,
  },
  'DELETE /admin/coaches/:id/2fa': {
    summary: 'Turn off two-step verification for a coach, and tell them',
    access: 'admin',
    answer: userSchema,
  },
  'PATCH /admin/chain': {
    summary: 'Rename the chain',
    access: 'admin',
    body: renamingSchema,
    answer: chainSchema,
  },
  'GET /admin/chain/usage': {
    summary: 'The gyms and concepts that nothing uses, and the gyms that nobody runs',
    access: 'admin',
    answer: chainUsageSchema,
  },
  'POST /admin/gyms': {
    summary: 'Add a gym to the chain, and become its admin',
    access: 'admin',
    body: gymInputSchema,
    answer: gymSchema,
  },
  'PATCH /admin/gyms/:id': {
    summary: 'Change a gym. In a new time zone, future sessions and events keep their local times',
    access: 'admin',
    body: gymInputSchema.partial(),
    answer: gymSchema,
  },
  'DELETE /admin/gyms/:id': {
    summary: 'Delete a gym that has no sessions, events, messages or other members',
    access: 'admin',
  },
  'POST /admin/gyms/:id/take-over': {
    summary: 'Become the admin of a gym that has none, as after its last one deleted their account',
    access: 'admin',
    answer: userSchema,
  },
  'POST /admin/concepts': {
    summary: 'Add a concept to the chain, with its chat channel',
    access: 'admin',
    body: conceptInputSchema,
    answer: conceptSchema,
  },
  'PATCH /admin/concepts/:id': {
    summary: 'Change the name, colour or icon of a concept, retire it or bring it back',
    access: 'admin',
    body: conceptEditSchema,
    answer: conceptSchema,
  },
  'DELETE /admin/concepts/:id': {
    summary: 'Delete a concept that has no sessions, plans or messages',
    access: 'admin',
  },
} as const satisfies CallTable;
