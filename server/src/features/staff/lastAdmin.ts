import type { User } from '@inhopp/contract/directory';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';

/** The name of a gym that, without `user`, would have active members and nobody to run it. */
export async function gymLeftWithoutAdmin(
  db: Queries,
  user: User,
  gymIds = user.gymIds,
): Promise<string | undefined> {
  if (user.role !== 'admin' || !user.active) return undefined;
  const [gym] = await db.column<string>(sql`
    select g.name from gyms g
    join users u on u.chain_id = g.chain_id and g.id = any(u.gym_ids)
    where g.id = any(${gymIds}) and u.active and u.id <> ${user.id}
    group by g.id having not bool_or(u.role = 'admin')
    order by g.name limit 1`);
  return gym;
}

/** Call it, with the chain locked, before `user` stops being an admin of these gyms. */
export async function requireAnotherAdmin(
  tx: Transaction,
  user: User,
  gymIds = user.gymIds,
): Promise<void> {
  const gym = await gymLeftWithoutAdmin(tx, user, gymIds);
  if (gym) throw new Problem('last_admin', { gym });
}
