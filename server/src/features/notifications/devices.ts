import type { Device } from '@inhopp/contract/notifications';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';

/** The sign-ins of `users u` that have a phone to push to. */
export const phoneSignIns = sql`
  select s.id from sign_ins s join device_tokens d on d.sign_in_id = s.id where s.user_id = u.id`;

/** A sign-in has one token, and a token one sign-in: whoever registered it last. */
export async function registerDevice(
  tx: Transaction,
  signInId: string,
  { token, platform }: Device,
): Promise<void> {
  const signedIn = await tx.run(sql`select from sign_ins where id = ${signInId} for no key update`);
  if (!signedIn) throw new Problem('signed_out');
  await unregisterDevice(tx, signInId);
  await tx.run(sql`
    insert into device_tokens (token, sign_in_id, platform) values (${token}, ${signInId}, ${platform})
    on conflict (token) do update
    set sign_in_id = excluded.sign_in_id, platform = excluded.platform, updated_at = now()`);
}

export async function unregisterDevice(db: Queries, signInId: string): Promise<void> {
  await db.run(sql`delete from device_tokens where sign_in_id = ${signInId}`);
}

export async function dropDeadToken(db: Queries, token: string): Promise<void> {
  await db.run(sql`delete from device_tokens where token = ${token}`);
}

export function deviceOf(
  db: Queries,
  signInId: string,
): Promise<(Device & { userId: string }) | undefined> {
  return db.optional(sql`
    select d.token, d.platform, s.user_id
    from device_tokens d join sign_ins s on s.id = d.sign_in_id where s.id = ${signInId}`);
}

/** For the user's data export, which holds no token. */
export function exportDevices(
  db: Queries,
  userId: string,
): Promise<{ platform: Device['platform']; updatedAt: string }[]> {
  return db.all(sql`
    select d.platform, d.updated_at from device_tokens d join sign_ins s on s.id = d.sign_in_id
    where s.user_id = ${userId} order by d.updated_at`);
}
