import type { User } from '@inhopp/contract/directory';
import type { Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { sql, type Sql } from '../../platform/database/sql';
import { found, Problem } from '../../platform/problem';
import { lockChain } from '../directory/chainLock';
import { findUser, userColumns } from '../directory/users';

/** Locks the chain and reads the caller again, as they may have lost their rights while waiting. */
export async function lockAsAdmin(tx: Transaction, caller: Member): Promise<User> {
  await lockChain(tx, caller.chainId);
  const admin = await findUser(tx, caller.id);
  if (!admin) throw new Problem('signed_out');
  if (!admin.active) throw new Problem('deactivated');
  if (admin.role !== 'admin') throw new Problem('admin_only');
  return admin;
}

// Someone who has lost their last gym can still sign in, so every admin must be able to find them.
const staffOf = (admin: Member): Sql => sql`
  select ${userColumns} from users u
  where u.chain_id = ${admin.chainId} and (u.gym_ids && ${admin.gymIds} or u.gym_ids = '{}')`;

export const listStaff = (db: Queries, admin: Member): Promise<User[]> => db.all(staffOf(admin));

export async function findCoach(db: Queries, admin: Member, id: string): Promise<User> {
  return found(await db.optional<User>(sql`${staffOf(admin)} and u.id = ${id}`));
}

/** What affects a whole account needs an admin of all that person's gyms. */
export function requireAllGyms(admin: Member, coach: User): void {
  if (!coach.gymIds.every((id) => admin.gymIds.includes(id))) throw new Problem('other_gyms_too');
}
