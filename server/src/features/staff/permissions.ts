import type { User } from '@inhopp/contract/directory';
import { managesAccount } from '@inhopp/contract/rights';
import { asAdmin, type Member } from '../../platform/callers';
import { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { prepared, sql, type Sql } from '../../platform/database/sql';
import { found, Problem } from '../../platform/problem';
import { afterLock } from '../directory/chainLock';
import { findUser, userColumns } from '../directory/users';

/** Locks the chain and reads the caller again, as they may have lost their rights while waiting. */
export async function lockAsAdmin(tx: Transaction, caller: Member): Promise<User> {
  const user = await afterLock(tx, caller.chainId, () => findUser(tx, caller.id));
  if (!user) throw new Problem('signed_out');
  if (!user.active) throw new Problem('deactivated');
  return asAdmin(user);
}

/**
 * A condition on `users u`. Someone who has lost their last gym can still sign in, so every admin
 * must be able to find them.
 */
export const isStaffOf = ({ chainId, adminGymIds }: Member): Sql =>
  sql`u.chain_id = ${chainId} and (u.gym_ids && ${adminGymIds} or u.gym_ids = '{}')`;

/** In a transaction the row stays locked, so that the coach cannot sign in before it ends. */
export async function findCoach(db: Queries, admin: Member, id: string): Promise<User> {
  const coach = await db.optional<User>(prepared`
    select ${userColumns} from users u where u.id = ${id} and ${isStaffOf(admin)}
    ${db instanceof Transaction ? sql`for no key update` : sql``}`);
  return found(coach);
}

export function requireAllGyms(admin: Member, coach: User): void {
  if (!managesAccount(admin, coach)) throw new Problem('other_gyms_too');
}
