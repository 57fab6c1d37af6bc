import type { User } from '@inhopp/contract/directory';
import type { Transaction } from '../../platform/database/database';
import { sql, type Sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { rescopeSockets } from '../../platform/socket/scope';
import { publishPerson, publishUser, userColumns } from '../directory/users';

type Membership = Pick<User, 'gymIds' | 'conceptIds'>;

interface NewMember
  extends Membership, Pick<User, 'chainId' | 'email' | 'name' | 'language' | 'role'> {
  passwordHash: string;
  /** When the password stops working, if it is a temporary one. */
  passwordUntil?: Sql;
}

export async function addMember(tx: Transaction, member: NewMember): Promise<User> {
  const user = await tx.optional<User>(sql`
    insert into users as u (
      chain_id, email, name, language, role, gym_ids, concept_ids,
      password_hash, temporary_password_until
    ) values (
      ${member.chainId}, ${member.email}, ${member.name}, ${member.language}, ${member.role},
      ${member.gymIds}, ${member.conceptIds}, ${member.passwordHash}, ${member.passwordUntil}
    ) on conflict (email) do nothing returning ${userColumns}`);
  if (!user) throw new Problem('email_taken');
  publishPerson(tx, user);
  return user;
}

/** For a mistyped invite. Once someone has signed in, the address is theirs. */
export async function correctEmail(tx: Transaction, userId: string, email: string): Promise<void> {
  if (await tx.run(sql`select from users where email = ${email}`)) throw new Problem('email_taken');
  const corrected = await tx.run(sql`
    update users set email = ${email} where id = ${userId} and not has_signed_in`);
  if (!corrected) throw new Problem('invite_used');
}

export async function extendMembership(
  tx: Transaction,
  before: User,
  added: Membership,
): Promise<User> {
  const gymIds = [...new Set([...before.gymIds, ...added.gymIds])];
  const conceptIds = [...new Set([...before.conceptIds, ...added.conceptIds])];
  const user = await tx.one<User>(sql`
    update users u set gym_ids = ${gymIds}, concept_ids = ${conceptIds}
    where u.id = ${before.id} returning ${userColumns}`);
  await rescopeSockets(tx, sql`u.id = ${user.id}`);
  publishUser(tx, user);
  return user;
}
