import { z } from 'zod';
import type { CallTable } from './callSpec';
import { instant } from './fields';

const statusSchema = z
  .object({
    version: z.string(),
    address: z.string().describe('Where links in mail lead'),
    https: z.enum(['on', 'off', 'local']).describe('`local`: no other machine can use the address'),
    mail: z.enum(['on', 'off', 'failing']),
    push: z.object({ web: z.boolean(), ios: z.boolean(), android: z.boolean() }),
    backup: z.object({
      state: z
        .enum(['on', 'no_room', 'failing', 'off', 'external'])
        .describe('`external`: the data is in a PostgreSQL, which its operator backs up'),
      latest: z.object({ at: instant, bytes: z.int() }).nullable(),
      keep: z.int(),
    }),
    disk: z
      .object({
        state: z.enum(['fine', 'low', 'full']),
        freeBytes: z.number(),
        totalBytes: z.number(),
      })
      .nullable()
      .describe("The embedded database's"),
  })
  .meta({ id: 'ServerStatus' });
export type ServerStatus = z.infer<typeof statusSchema>;

const mailTestSchema = z.object({
  outcome: z.enum(['sent', 'unreachable', 'no_tls', 'wrong_login', 'refused']),
});
export type MailTest = z.infer<typeof mailTestSchema>;

export const statusCalls = {
  'GET /admin/status': {
    summary: 'How the server is set up, and how its backups and disk are doing',
    access: 'admin',
    answer: statusSchema,
  },
  'POST /admin/status/test-mail': {
    summary: 'Send a test mail to me, and say what stopped it if anything did',
    access: 'admin',
    answer: mailTestSchema,
  },
} as const satisfies CallTable;
