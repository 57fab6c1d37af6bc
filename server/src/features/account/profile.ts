import type { PasswordChange, Profile } from '@inhopp/contract/account';
import type { User } from '@inhopp/contract/directory';
import type { Caller } from '../../platform/callers';
import type { Database, Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { prepared } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { confirmPassword, hashNewPassword, replacePassword } from '../auth/passwords';
import { findUser, publishPerson, publishUser, userColumns } from '../directory/users';

export async function ownProfile(db: Queries, caller: Caller): Promise<User> {
  const user = await findUser(db, caller.id);
  if (!user) throw new Problem('signed_out');
  return user;
}

export async function changeProfile(
  tx: Transaction,
  caller: Caller,
  { name, language, phone, sharesPhone }: Profile,
): Promise<User> {
  const user = await tx.optional<User>(prepared`
    update users u set name = coalesce(${name}, name), language = coalesce(${language}, language),
      phone = case when ${phone === undefined} then phone else nullif(${phone}, '') end,
      shares_phone = coalesce(${sharesPhone}, shares_phone)
    where id = ${caller.id} returning ${userColumns}`);
  if (!user) throw new Problem('signed_out');
  publishUser(tx, user);
  if (name) publishPerson(tx, user);
  return user;
}

export async function changePassword(
  db: Database,
  caller: Caller,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const lockUser = await confirmPassword(db, caller, currentPassword);
  if (newPassword === currentPassword) throw new Problem('password_unchanged');
  const passwordHash = await hashNewPassword(newPassword);
  await db.transaction(async (tx) => {
    await lockUser(tx);
    await replacePassword(tx, { userId: caller.id, passwordHash }, { keepSignIn: caller.signInId });
  });
}
