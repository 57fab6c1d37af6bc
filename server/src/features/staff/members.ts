import type { User } from '@inhopp/contract/directory';
import type { Membership, Successor } from '@inhopp/contract/staff';
import { intersection, isEqual, union } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import { sql, type Sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { checkRowQuota } from '../../platform/quota';
import { rescopeSockets } from '../../platform/socket/scope';
import { publishPerson, publishToAdmins, publishUser, userColumns } from '../directory/users';
import { followCoachChange } from '../schedule/people';

interface NewMember extends Membership, Pick<User, 'chainId' | 'email' | 'name' | 'language'> {
  passwordHash: string;
  /** When the password stops working, if it is a temporary one. */
  passwordUntil?: Sql;
}

export async function addMember(tx: Transaction, member: NewMember): Promise<User> {
  const user = await tx.optional<User>(sql`
    insert into users as u (
      chain_id, email, name, language, admin_gym_ids, gym_ids, concept_ids,
      password_hash, temporary_password_until
    ) values (
      ${member.chainId}, ${member.email}, ${member.name}, ${member.language}, ${member.adminGymIds},
      ${member.gymIds}, ${member.conceptIds}, ${member.passwordHash}, ${member.passwordUntil}
    ) on conflict (email) do nothing returning ${userColumns}`);
  if (!user) throw new Problem('email_taken');
  await checkRowQuota(tx, 'staff', sql`from users where chain_id = ${user.chainId}`);
  publishPerson(tx, user);
  publishToAdmins(tx, user);
  return user;
}

/** The one way to change what a user belongs to. Call it with the chain locked. */
export async function saveMembership(
  tx: Transaction,
  admin: Member,
  before: User,
  changes: Partial<Membership & Pick<User, 'active'>>,
  successors?: Successor[],
): Promise<User> {
  const { id, active, gymIds, adminGymIds, conceptIds } = { ...before, ...changes };
  const user = await tx.one<User>(sql`
    update users u set active = ${active}, gym_ids = ${gymIds}, concept_ids = ${conceptIds},
      admin_gym_ids = ${intersection(adminGymIds, gymIds)}
    where u.id = ${id} returning ${userColumns}`);
  await rescopeSockets(tx, sql`u.id = ${id}`);
  publishUser(tx, user);
  if (!isEqual(before.gymIds, gymIds)) publishToAdmins(tx, before);
  await followCoachChange(tx, admin, before, user, successors);
  return user;
}

export function extendMembership(
  tx: Transaction,
  admin: Member,
  before: User,
  added: Membership,
): Promise<User> {
  return saveMembership(tx, admin, before, {
    gymIds: union(before.gymIds, added.gymIds),
    adminGymIds: union(before.adminGymIds, added.adminGymIds),
    conceptIds: union(before.conceptIds, added.conceptIds),
  });
}
