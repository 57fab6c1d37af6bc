import type { User } from '@inhopp/contract/directory';
import type { Membership, Successor } from '@inhopp/contract/staff';
import { intersection, isEqual, union, uniq } from 'es-toolkit';
import type { Member } from '../../platform/callers';
import { atOnce } from '../../platform/database/atOnce';
import type { Transaction } from '../../platform/database/database';
import { anyOf, jsonb, prepared, sql, type Sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { checkRowQuota } from '../../platform/quota';
import { rescopeSockets } from '../../platform/socket/scope';
import { publishPerson, publishToAdmins, publishUser, userColumns } from '../directory/users';
import { followCoachChange } from '../schedule/people';

interface NewMember extends Membership, Pick<User, 'email' | 'name' | 'language'> {
  phone?: string | null;
}

interface NewAccount {
  chainId: string;
  passwordHash: string;
  /** When the password stops working, if it is a temporary one. */
  passwordUntil?: Sql;
}

const membershipFields = sql`"gymIds" uuid[], "adminGymIds" uuid[], "conceptIds" uuid[]`;

/** Someone without a gym is on every admin's list. */
function publishToTheirAdmins(tx: Transaction, users: User[]): void {
  const isForAll = users.some(({ gymIds }) => gymIds.length === 0);
  const gymIds = isForAll ? [] : uniq(users.flatMap((user) => user.gymIds));
  if (users[0]) publishToAdmins(tx, { chainId: users[0].chainId, gymIds });
}

export async function addMembers(
  tx: Transaction,
  { chainId, passwordHash, passwordUntil }: NewAccount,
  members: NewMember[],
): Promise<User[]> {
  if (members.length === 0) return [];
  const users = await tx.all<User>(prepared`
    insert into users as u (
      chain_id, password_hash, temporary_password_until,
      email, name, phone, language, gym_ids, admin_gym_ids, concept_ids
    )
    select ${chainId}, ${passwordHash}, ${passwordUntil}, m.*
    from jsonb_to_recordset(${jsonb(members)})
      m (email text, name text, phone text, language text, ${membershipFields})
    on conflict (email) do nothing returning ${userColumns}`);
  const [first, second] = users;
  if (!first || users.length < members.length) throw new Problem('email_taken');
  await checkRowQuota(tx, 'staff', sql`from users where chain_id = ${chainId}`);
  if (second) tx.publish({ chainId }, { type: 'people_stale' });
  else publishPerson(tx, first);
  publishToTheirAdmins(tx, users);
  return users;
}

/** Changes what a user belongs to, and what follows from it. Call it with the chain locked. */
export async function saveMembership(
  tx: Transaction,
  admin: Member,
  before: User,
  changes: Partial<Membership & Pick<User, 'active'>>,
  successors?: Successor[],
): Promise<User> {
  const { id, active, gymIds, adminGymIds, conceptIds } = { ...before, ...changes };
  const update = prepared`
    update users u set active = ${active}, gym_ids = ${gymIds}, concept_ids = ${conceptIds},
      admin_gym_ids = ${intersection(adminGymIds, gymIds)}
    where u.id = ${id} returning ${userColumns}`;
  const [user] = await atOnce(tx.one<User>(update), rescopeSockets(tx, sql`u.id = ${id}`));
  publishUser(tx, user);
  if (!isEqual(before.gymIds, gymIds)) publishToAdmins(tx, before);
  await followCoachChange(tx, admin, before, user, successors);
  return user;
}

/** Call it with the chain locked, and then `followArrivals`. */
export async function extendMemberships(
  tx: Transaction,
  extensions: { before: User; added: Membership }[],
): Promise<User[]> {
  if (extensions.length === 0) return [];
  const memberships = extensions.map(({ before, added }) => ({
    id: before.id,
    gymIds: union(before.gymIds, added.gymIds),
    adminGymIds: union(before.adminGymIds, added.adminGymIds),
    conceptIds: union(before.conceptIds, added.conceptIds),
  }));
  const isListed = sql`u.id = ${anyOf(memberships.map(({ id }) => id))}`;
  const update = prepared`
    update users u
    set gym_ids = m."gymIds", admin_gym_ids = m."adminGymIds", concept_ids = m."conceptIds"
    from jsonb_to_recordset(${jsonb(memberships)}) m (id uuid, ${membershipFields})
    where u.id = m.id and ${isListed} returning ${userColumns}`;
  const [users] = await atOnce(tx.all<User>(update), rescopeSockets(tx, isListed));
  for (const user of users) tx.publish({ userIds: [user.id] }, { type: 'me_changed', user });
  publishToTheirAdmins(tx, [...extensions.map(({ before }) => before), ...users]);
  return users;
}
