import { sql } from '../../platform/database/sql';
import type { Services } from '../../platform/services';

export async function dropExpiredCodes({ db }: Pick<Services, 'db'>): Promise<void> {
  await db.run(sql`delete from setup_codes where expires_at < now()`);
  await db.run(sql`delete from sign_in_challenges where expires_at < now()`);
  await db.run(sql`delete from password_resets where expires_at < now()`);
  await db.run(sql`delete from email_changes where expires_at < now()`);
  await db.run(sql`delete from two_step_setups where expires_at < now()`);
  await db.run(sql`delete from sign_in_tries where tried_at < now() - interval '30 days'`);
}
