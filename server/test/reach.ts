import { afterAll, beforeAll, expect } from 'vitest';
import { startMailSink, type MailSink } from '../../dev/mailSink';
import { startWebPushService, type WebPushService } from '../../dev/webPushService';
import { mailChore } from '../src/features/notifications/mail/chore';
import { sql } from '../src/platform/database/sql';
import type { TestMember } from './chain';
import type { TestServer } from './server';

/** A push service and a mail server. Call before `useServer`, and give that its `env`. */
export function useRoutes() {
  let push: WebPushService;
  let mail: MailSink;
  beforeAll(async () => {
    [push, mail] = await Promise.all([startWebPushService(), startMailSink()]);
  });
  afterAll(() => Promise.all([push.stop(), mail.stop()]));

  return {
    env: () => ({ ...push.env, SMTP_URL: mail.url, PUBLIC_URL: 'https://puls.example' }),
    newBrowser: () => push.subscribe(),
    async subscribe(member: TestMember, browser = push.subscribe()) {
      await member.post('/devices', browser.device);
      return browser;
    },
    setMailDown: (down: boolean) => mail.setDown(down),
    mailsTo: ({ email }: TestMember) => mail.messages.filter(({ to }) => to.includes(email)),
  };
}

/**
 * Makes the servers' own mail timers fire more often. The function that it returns acts as if so
 * much time had passed, and waits until each server has had a whole round of mailing.
 */
export function useMailClock() {
  const rounds = new Map<unknown, number>();
  const { run } = mailChore;
  mailChore.everySeconds = 0.1;
  mailChore.run = (services) => {
    rounds.set(services.db, (rounds.get(services.db) ?? 0) + 1);
    return run(services);
  };

  return async (interval: string, ...servers: TestServer[]) => {
    async function wholeRound() {
      for (const { db } of servers) {
        const begun = rounds.get(db) ?? 0;
        await expect.poll(() => rounds.get(db)).toBeGreaterThan(begun + 1);
      }
    }
    await wholeRound();
    await servers[0].db.run(sql`
        with older as (update notifications set created_at = created_at - ${interval}::interval)
        update mail_recipients set next_mail_at = next_mail_at - ${interval}::interval`);
    await wholeRound();
  };
}
