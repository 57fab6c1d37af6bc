import { z } from 'zod';
import type { CallTable } from './callSpec';
import { languages } from './choices';
import { userSchema } from './directory';
import { email, line, list, name, newPassword, secret, timezone } from './fields';
import { limits } from './limits';

const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const setupSchema = z.object({
  code: secret,
  chainName: name,
  gymName: name,
  timezone,
  name,
  email,
  password: newPassword,
  language: z.enum(languages),
  concepts: list(line(1, limits.conceptName), 100).default([]),
});

const language = z.enum(languages).optional().describe("Becomes the account's at a first sign-in");

export const credentialsSchema = z.object({ email, password: secret, language });
export type Credentials = z.infer<typeof credentialsSchema>;

export const resetRequestSchema = z.object({ email });

export const passwordResetSchema = z.object({
  email,
  code: secret,
  newPassword,
  twoStepCode: secret.optional().describe('An authenticator or recovery code'),
  language,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const authCalls = {
  'GET /about': {
    summary: 'What an app needs to know about this server before sign-in',
    access: 'public',
    answer: z.object({
      product: z.literal('inhopp'),
      mail: z.boolean(),
      webPushKey: z
        .string()
        .nullable()
        .describe('For `pushManager.subscribe`. Null where Web Push is off'),
    }),
  },
  'POST /setup': {
    summary: 'Create a chain, its first gym and its first admin with a one-time code',
    access: 'public',
    body: setupSchema,
    answer: signedInSchema,
  },
  'POST /auth/login': {
    summary: 'Sign in',
    access: 'public',
    body: credentialsSchema,
    answer: z.union([
      signedInSchema,
      z.object({ codeRequired: z.literal(true), challenge: z.string() }),
    ]),
  },
  'POST /auth/verify': {
    summary: 'Finish a sign-in with an authenticator, mailed or recovery code',
    access: 'public',
    body: z.object({ challenge: secret, code: secret }),
    answer: signedInSchema,
  },
  'POST /auth/mail-code': {
    summary: 'Mail a single-use code that finishes this sign-in',
    access: 'public',
    body: z.object({ challenge: secret }),
  },
  'POST /auth/forgot': {
    summary: 'Mail a password reset code. Known and unknown emails get the same answer',
    access: 'public',
    body: resetRequestSchema,
  },
  'POST /auth/reset': {
    summary: 'Set a new password with a mailed code, end every sign-in and start a new one',
    access: 'public',
    body: passwordResetSchema,
    answer: z.union([
      signedInSchema,
      z.object({ codeRequired: z.literal(true) }).describe('Send it again with twoStepCode'),
    ]),
  },
  'GET /auth/outcome': {
    summary: 'What became of the call that had this Idempotency-Key, which must be a random UUID',
    access: 'public',
    answer: z.object({ outcome: z.enum(['saved', 'running', 'not_saved']) }),
  },
  'POST /auth/logout': { summary: 'End this sign-in', access: 'member' },
  'POST /auth/socket-ticket': {
    summary: 'A single-use token for /ws?token=, valid for 30 seconds',
    access: 'member',
    answer: z.object({ token: z.string() }),
  },
} as const satisfies CallTable;
