import { limits } from '@inhopp/contract/limits';
import { signInIdleLimit } from './callers';
import { prepared, sql } from './database/sql';
import { refuseIfFull } from './disk';
import type { Feature } from './feature';
import { outcomeOf, randomKeyOf } from './http/idempotency';
import { route } from './http/route';
import { Problem } from './problem';
import type { Services } from './services';
import { issueTicket } from './socket/tickets';

const oldestKey = sql`now() - make_interval(hours => ${limits.keyHours})`;

async function dropExpired({ db }: Services): Promise<void> {
  await db.run(sql`delete from socket_tickets where expires_at < now()`);
  await db.run(sql`delete from idempotency_keys where created_at < ${oldestKey}`);
  await db.run(sql`delete from receipts where created_at < ${oldestKey}`);
  await db.run(sql`delete from rate_limits where expire < ${Date.now()}`);
  await db.run(sql`delete from sign_ins where used_at < now() - ${signInIdleLimit}`);
}

/** The platform's own calls, frames and chores. */
export const platformFeature: Feature = {
  routes: [
    route('GET /health', async ({ db }) => {
      if (db.folder) refuseIfFull(db.folder);
      await db.run(prepared`select 1`);
    }),
    route('GET /auth/outcome', ({ db, request }) => {
      const key = randomKeyOf(request);
      if (key) return outcomeOf(db, key);
      throw new Problem('invalid_input', { reason: 'Idempotency-Key must be a random UUID' });
    }),
    route('POST /auth/socket-ticket', async ({ db, caller }) => ({
      token: await issueTicket(db, caller.signInId),
    })),
  ],
  frames: { ping: async ({ reply }) => reply({ type: 'pong' }) },
  chores: [{ name: 'drop expired rows', everySeconds: 600, run: dropExpired }],
};
