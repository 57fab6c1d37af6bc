import type { EmailChange } from '@inhopp/contract/account';
import type { AnswerOf } from '@inhopp/contract/calls';
import type { User } from '@inhopp/contract/directory';
import { limits } from '@inhopp/contract/limits';
import type { Caller } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { rateLimit } from '../../platform/rateLimit';
import type { Services } from '../../platform/services';
import { codeExpiry, codeHash, digitCode } from '../auth/codes';
import { codeMail, emailChangedMail } from '../auth/mails/templates';
import { trySending } from '../auth/mails/send';
import { confirmPassword } from '../auth/passwords';
import { publishUser } from '../directory/users';
import { replaceEmail, requireFreeEmail } from '../staff/emails';
import { ownProfile } from './profile';

const limitCodes = rateLimit('email-code', 5, 60 * 60);
const limitTries = rateLimit('email-code-try', 5, limits.codeMinutes * 60);

async function moveAccount(tx: Transaction, before: User, email: string): Promise<User> {
  const user = await replaceEmail(tx, before, email);
  publishUser(tx, user);
  return user;
}

export async function changeEmail(
  services: Services,
  caller: Caller,
  { email, password }: EmailChange,
): Promise<AnswerOf<'POST /me/email'>> {
  const { db } = services;
  const codeRequired = services.mailer !== null;
  const lockUser = await confirmPassword(db, caller, password);
  if (codeRequired) await limitCodes(db, caller.id);
  const code = digitCode();

  const user = await db.transaction(async (tx) => {
    const before = await lockUser(tx);
    if (email === before.email) throw new Problem('email_unchanged');
    if (!codeRequired) return moveAccount(tx, before, email);
    await requireFreeEmail(tx, email);
    await tx.run(sql`
      insert into email_changes (sign_in_id, email, code_hash, expires_at)
      values (${caller.signInId}, ${email}, ${codeHash(caller.signInId, code)}, ${codeExpiry})
      on conflict (sign_in_id) do update
      set email = excluded.email, code_hash = excluded.code_hash, expires_at = excluded.expires_at`);
    return before;
  });

  if (codeRequired) {
    const sent = await trySending(services, codeMail({ ...user, email }, 'emailCode', code));
    if (!sent) throw new Problem('mail_failed');
  }
  return { codeRequired, user };
}

export async function confirmEmail(
  services: Services,
  caller: Caller,
  code: string,
): Promise<User> {
  await limitTries(services.db, caller.id);
  const { before, after } = await services.db.transaction(async (tx) => {
    await tx.run(sql`select from users where id = ${caller.id} for update`);
    const user = await ownProfile(tx, caller);
    const [email] = await tx.column<string>(sql`
      delete from email_changes
      where sign_in_id = ${caller.signInId} and code_hash = ${codeHash(caller.signInId, code)}
        and expires_at > now()
      returning email`);
    if (!email) throw new Problem('wrong_email_code');
    return { before: user, after: await moveAccount(tx, user, email) };
  });
  await trySending(services, emailChangedMail(before, after.email));
  return after;
}
