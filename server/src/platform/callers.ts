import { setTimeout as sleep } from 'node:timers/promises';
import type { User } from '@inhopp/contract/directory';
import pg from 'pg';
import type { Queries } from './database/queries';
import { prepared, sql, type Sql } from './database/sql';
import { Problem } from './problem';
import { digest } from './secrets';

/** Who is acting, and all that they may reach. */
export type Member = Pick<
  User,
  'id' | 'chainId' | 'role' | 'gymIds' | 'adminGymIds' | 'conceptIds'
>;

export interface Caller extends Member {
  signInId: string;
  /** Changes with every write to the chain's schedule. */
  scheduleVersion: string;
  /** Where the chain's admins last reached the server. */
  appUrl: string | null;
}

/** A sign-in ends after this long without use. */
export const signInIdleLimit = sql`interval '90 days'`;

const foreignKeyViolation = '23503';
const longestNotingMs = 200;

export const memberColumns = sql`u.id, u.chain_id, u.role, u.gym_ids, u.admin_gym_ids, u.concept_ids`;

export async function authenticate(db: Queries, authorization = ''): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw new Problem('signed_out');
  const caller = await db.optional<Caller & { active: boolean; usedToday: boolean }>(prepared`
    select ${memberColumns}, u.active, s.id as sign_in_id, c.schedule_version, c.app_url,
      s.used_at > now() - interval '1 day' as used_today
    from sign_ins s join users u on u.id = s.user_id join chains c on c.id = u.chain_id
    where s.token_hash = ${digest(token)} and s.used_at > now() - ${signInIdleLimit}`);
  if (!caller) throw new Problem('signed_out');
  if (!caller.active) throw new Problem('deactivated');
  if (!caller.usedToday) {
    const noting = db.run(sql`update sign_ins set used_at = now() where id = ${caller.signInId}`);
    // The day's first read must not wait with the writes for an import on the embedded database.
    await Promise.race([noting, sleep(longestNotingMs)]);
  }
  return caller;
}

/** A condition on `users u`. */
export const hasSignIn = (signInId: string): Sql =>
  sql`u.active and u.id = (select user_id from sign_ins where id = ${signInId})`;

/** A write breaks a foreign key if its caller is deleted meanwhile, which is no fault of ours. */
export async function explainFailure(
  db: Queries,
  signInId: string,
  error: unknown,
): Promise<unknown> {
  if (!(error instanceof pg.DatabaseError) || error.code !== foreignKeyViolation) return error;
  return db.run(sql`select from users u where ${hasSignIn(signInId)}`).then(
    (signedIn) => (signedIn ? error : new Problem('signed_out')),
    () => error,
  );
}

/** The member as an admin's call sees them: a gym where they only teach is out of reach. */
export function asAdmin<M extends Member>(member: M): M {
  if (member.role !== 'admin') throw new Problem('admin_only');
  return { ...member, gymIds: member.adminGymIds };
}

/** A gym outside the caller's own does not exist, as far as they can tell. */
export function requireGym(caller: Member, gymId: string): void {
  if (!caller.gymIds.includes(gymId)) throw new Problem('not_found');
}
