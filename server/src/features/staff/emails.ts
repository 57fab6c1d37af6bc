import type { User } from '@inhopp/contract/directory';
import pg from 'pg';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { clearFailures, deleteAttempts } from '../auth/lock';
import { userColumns } from '../directory/users';

export async function requireFreeEmail(db: Queries, email: string): Promise<void> {
  if (await db.run(sql`select from users where email = ${email}`)) throw new Problem('email_taken');
}

function rethrowTaken(error: unknown): never {
  const isTaken = error instanceof pg.DatabaseError && error.constraint === 'users_email_key';
  throw isTaken ? new Problem('email_taken') : error;
}

/** Codes and links that were mailed to the old address stop working. */
export async function replaceEmail(tx: Transaction, before: User, email: string): Promise<User> {
  const { id } = before;
  const user = await tx
    .one<User>(sql`update users u set email = ${email} where id = ${id} returning ${userColumns}`)
    .catch(rethrowTaken);
  await tx.run(sql`
    with reset as (delete from password_resets where user_id = ${id}),
      link as (update mail_recipients set unsubscribe_token = default where user_id = ${id})
    delete from sign_in_challenges where user_id = ${id}`);
  await deleteAttempts(tx, before.email);
  await clearFailures(tx, email);
  return user;
}
