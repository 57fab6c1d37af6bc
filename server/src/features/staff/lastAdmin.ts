import type { User } from '@inhopp/contract/directory';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { prepared, sql, type Sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';

/**
 * The name of the largest gym that only `user` runs, among the `gyms g` that meet the condition.
 * An admin who has never signed in does not count, as their invite may have gone astray.
 */
async function gymRunOnlyBy(db: Queries, user: User, which: Sql): Promise<string | undefined> {
  if (!user.active || user.role !== 'admin') return undefined;
  const [gym] = await db.column<string>(prepared`
    select g.name from gyms g
    where g.id = any(${user.adminGymIds}) and ${which} and not exists (
      select from users u
      where u.chain_id = g.chain_id and u.id <> ${user.id} and u.has_signed_in and runs_gym(u, g.id))
    order by (select count(*) from users where active and gym_ids @> array[g.id]) desc, g.name
    limit 1`);
  return gym;
}

/** Call it, with the chain locked, before `user` stops being an admin of these gyms. */
export async function requireAnotherAdmin(
  tx: Transaction,
  user: User,
  gymIds: string[],
): Promise<void> {
  const gym = await gymRunOnlyBy(tx, user, sql`g.id = any(${gymIds})`);
  if (gym) throw new Problem('last_admin', { gym });
}

/**
 * The name of a gym that needs another admin before `user` deletes their account. One who is alone
 * in a gym may go, if the chain has an admin left to take it over, or nobody left at all.
 */
export function gymLeftWithoutAdmin(db: Queries, user: User): Promise<string | undefined> {
  return gymRunOnlyBy(
    db,
    user,
    sql`(
      select bool_or(g.id = any(u.gym_ids)) or not bool_or(u.role = 'admin' and u.has_signed_in)
      from users u where u.chain_id = g.chain_id and u.active and u.id <> ${user.id})`,
  );
}
