import type { User } from '@inhopp/contract/directory';
import type { Transaction } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';

/**
 * Refuses to let `user` stop being an admin of these gyms if one of them would be left with
 * active members and nobody to run it. Call it with the chain locked.
 */
export async function requireAnotherAdmin(
  tx: Transaction,
  user: User,
  gymIds = user.gymIds,
): Promise<void> {
  if (user.role !== 'admin' || !user.active) return;
  const [gym] = await tx.column<string>(sql`
    select g.name from gyms g
    join users u on u.chain_id = g.chain_id and g.id = any(u.gym_ids)
    where g.id = any(${gymIds}) and u.active and u.id <> ${user.id}
    group by g.id having not bool_or(u.role = 'admin')
    order by g.name limit 1`);
  if (gym) throw new Problem('last_admin', { gym });
}
