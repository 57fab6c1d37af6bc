import type { User } from '@inhopp/contract/directory';
import { appUrl } from '../../platform/appUrl';
import type { Transaction } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';
import type { Mail } from '../../platform/mail';
import type { Services } from '../../platform/services';
import { readableCode } from './codes';
import { temporaryPasswordMail } from './mails/templates';
import { hashPassword, replacePassword } from './passwords';

export async function makeTemporaryPassword(): Promise<{ password: string; hash: string }> {
  const password = readableCode(3, 4);
  return { password, hash: await hashPassword(password) };
}

/** For an account that exists. It ends every sign-in and lifts a lock. */
export function setTemporaryPassword(
  tx: Transaction,
  userId: string,
  passwordHash: string,
): Promise<User> {
  return replacePassword(tx, { userId, passwordHash }, { temporary: true });
}

export async function composePasswordMail(
  services: Services,
  user: User,
  password: string,
): Promise<Mail> {
  const { chain } = await services.db.one<{ chain: string }>(sql`
    select name as chain from chains where id = ${user.chainId}`);
  const publicUrl = await appUrl(services.db, services, user.chainId);
  return temporaryPasswordMail(user, { chain, password, publicUrl });
}
