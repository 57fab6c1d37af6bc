import { z } from 'zod';
import type { CallTable } from './callSpec';
import { languages } from './choices';
import { userSchema } from './directory';
import { name, newPassword, secret } from './fields';

export const profileSchema = z.object({ name, language: z.enum(languages) }).partial();
export const passwordChangeSchema = z.object({ currentPassword: secret, newPassword });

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
} as const satisfies CallTable;
