import type { User } from '@inhopp/contract/directory';
import { limits } from '@inhopp/contract/limits';
import { hash, verify } from '@node-rs/argon2';
import type { Caller } from '../../platform/callers';
import type { Database, Transaction } from '../../platform/database/database';
import { prepared, sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { rateLimit } from '../../platform/rateLimit';
import { publishUser, userColumns } from '../directory/users';
import { isCommonPassword } from './commonPasswords';
import { clearFailures } from './lock';
import { endSignIns } from './signIns';

export interface StoredPassword {
  userId: string;
  passwordHash: string;
  isTemporary?: boolean;
}

/** A StoredPassword, from `users`. */
export const passwordColumns = sql`
  id as user_id, password_hash, temporary_password_until is not null as is_temporary`;

export const temporaryPasswordUntil = sql`
  now() + make_interval(days => ${limits.temporaryPasswordDays})`;

// Counted by sign-in, so that a stolen phone cannot use up the tries that the owner needs.
const limitPasswordChecks = rateLimit('password-check', 10, 15 * 60);

/** Argon2id. Normalised, because keyboards differ in how they encode å, ä and ö. */
export const hashPassword = (password: string): Promise<string> => hash(password.normalize());

export async function hashNewPassword(password: string): Promise<string> {
  if (await isCommonPassword(password)) throw new Problem('password_too_common');
  return hashPassword(password);
}

/** Takes equally long without an account, so that timing does not reveal which emails have one. */
export async function isRightPassword(password: string, stored?: StoredPassword): Promise<boolean> {
  // A temporary password has no spaces, but picks some up when it is copied from a mail.
  const typed = stored?.isTemporary ? password.replace(/[\s\p{Cf}]/gu, '') : password;
  if (stored) return verify(stored.passwordHash, typed.normalize());
  await hashPassword(password);
  return false;
}

/** Locks the user, unless the password was replaced while it was being checked. */
export function lockIfUnchanged(
  tx: Transaction,
  { userId, passwordHash }: StoredPassword,
): Promise<User | undefined> {
  return tx.optional(prepared`
    select ${userColumns} from users u
    where u.id = ${userId} and u.password_hash = ${passwordHash} for no key update`);
}

/**
 * Checks a signed-in user's password, which is too slow to do in a transaction. Call the returned
 * function inside one: it locks the user's row, and refuses if the password has changed since.
 */
export async function confirmPassword(
  db: Database,
  caller: Caller,
  password: string,
): Promise<(tx: Transaction) => Promise<User>> {
  await limitPasswordChecks(db, caller.signInId);
  const stored = await db.optional<StoredPassword>(prepared`
    select ${passwordColumns} from users where id = ${caller.id}`);
  if (!stored) throw new Problem('signed_out');
  if (!(await isRightPassword(password, stored))) throw new Problem('wrong_password');
  return async (tx) => {
    const user = await lockIfUnchanged(tx, stored);
    if (!user) throw new Problem('wrong_password');
    return user;
  };
}

/** Stores a password, and revokes the user's sign-ins, challenges, reset code and waiting invite. */
export async function replacePassword(
  tx: Transaction,
  { userId, passwordHash }: StoredPassword,
  { temporary = false, keepSignIn }: { temporary?: boolean; keepSignIn?: string } = {},
): Promise<User> {
  const user = await tx.one<User>(prepared`
    update users u set
      password_hash = ${passwordHash},
      temporary_password_until = case when ${temporary} then ${temporaryPasswordUntil} end
    where u.id = ${userId} returning ${userColumns}`);
  tx.defer(prepared`
    with reset as (delete from password_resets where user_id = ${userId}),
      invite as (delete from waiting_invites where user_id = ${userId})
    delete from sign_in_challenges where user_id = ${userId}`);
  await endSignIns(tx, userId, { except: keepSignIn });
  await clearFailures(tx, user.email);
  publishUser(tx, user);
  return user;
}
