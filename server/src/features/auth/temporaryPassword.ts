import type { User } from '@inhopp/contract/directory';
import { appUrl } from '../../platform/appUrl';
import type { Transaction } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';
import type { Services } from '../../platform/services';
import { readableCode } from './codes';
import { temporaryPasswordMail } from './mails/templates';
import { trySending } from './mails/send';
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

/** Call after the commit. Where no mail went out, the password comes back for the admin to see. */
export async function deliverTemporaryPassword(
  services: Services,
  user: User,
  password: string,
): Promise<{ temporaryPassword?: string }> {
  const { chain } = await services.db.one<{ chain: string }>(sql`
    select name as chain from chains where id = ${user.chainId}`);
  const publicUrl = await appUrl(services.db, services, user.chainId);
  const mail = temporaryPasswordMail(user, { chain, password, publicUrl });
  return (await trySending(services, mail)) ? {} : { temporaryPassword: password };
}
