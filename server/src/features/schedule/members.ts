import { requireGym, type Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { anyOf, prepared } from '../../platform/database/sql';
import { found } from '../../platform/problem';

export type GymMember = Pick<Member, 'id' | 'gymIds'>;

/** Each with the gyms that they run. */
export function activeAdmins(db: Queries, chainId: string): Promise<GymMember[]> {
  return db.all(prepared`
    select id, admin_gym_ids as gym_ids from users
    where chain_id = ${chainId} and active and role = 'admin'`);
}

export function activeAmong(db: Queries, ids: string[]): Promise<GymMember[]> {
  return db.all(prepared`select id, gym_ids from users where id = ${anyOf(ids)} and active`);
}

/** The time zone of one of the caller's gyms. */
export async function timezoneOf(db: Queries, caller: Member, gymId: string): Promise<string> {
  requireGym(caller, gymId);
  const [timezone] = await db.column<string>(
    prepared`select timezone from gyms where id = ${gymId}`,
  );
  return found(timezone);
}
