import { requireGym, type Member } from '../../platform/callers';
import type { Queries } from '../../platform/database/queries';
import { sql } from '../../platform/database/sql';

export type GymMember = Pick<Member, 'id' | 'gymIds'>;

export function activeAdmins(db: Queries, chainId: string): Promise<GymMember[]> {
  return db.all(sql`
    select id, gym_ids from users where chain_id = ${chainId} and active and role = 'admin'`);
}

export function activeAmong(db: Queries, ids: string[]): Promise<GymMember[]> {
  return db.all(sql`select id, gym_ids from users where id = any(${ids}) and active`);
}

/** The time zone of one of the caller's gyms. */
export async function timezoneOf(db: Queries, caller: Member, gymId: string): Promise<string> {
  requireGym(caller, gymId);
  return (await db.one<{ timezone: string }>(sql`select timezone from gyms where id = ${gymId}`))
    .timezone;
}
