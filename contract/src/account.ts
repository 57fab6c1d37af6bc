import { z } from 'zod';
import type { CallTable } from './callSpec';
import { languages } from './choices';
import { userSchema } from './directory';
import { name, newPassword, secret } from './fields';

export const profileSchema = z.object({ name, language: z.enum(languages) }).partial();
export type Profile = z.infer<typeof profileSchema>;

export const passwordChangeSchema = z.object({ currentPassword: secret, newPassword });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const passwordProofSchema = z.object({ password: secret });

const twoStepSetupSchema = z.object({ secret: z.string(), uri: z.string() });
export type TwoStepSetup = z.infer<typeof twoStepSetupSchema>;

const recoveryCodesSchema = z.object({ recoveryCodes: z.array(z.string()) });

export const accountCalls = {
  'GET /me': { summary: 'The signed-in user', access: 'member', answer: userSchema },
  'PATCH /me': {
    summary: 'Change name or language',
    access: 'member',
    body: profileSchema,
    answer: userSchema,
  },
  'POST /me/password': {
    summary: 'Change the password and end every other sign-in',
    access: 'member',
    body: passwordChangeSchema,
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
} as const satisfies CallTable;
