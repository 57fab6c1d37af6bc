import type { PasswordReset } from '@inhopp/contract/auth';
import type { AnswerOf } from '@inhopp/contract/calls';
import type { User } from '@inhopp/contract/directory';
import type { ProblemCode } from '@inhopp/contract/problems';
import type { Database, Transaction } from '../../platform/database/database';
import { prepared, sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { rateLimit } from '../../platform/rateLimit';
import type { Services } from '../../platform/services';
import { userColumns } from '../directory/users';
import { codeExpiry, codeHash, readableCode } from './codes';
import { codeMail } from './mails/templates';
import { requireMail, trySending } from './mails/send';
import { hashNewPassword, replacePassword } from './passwords';
import { startSignIn } from './signIns';
import { consumeTwoStepCode } from './twoStep';

type ResetAnswer = AnswerOf<'POST /auth/reset'>;

const triesPerCode = 5;
const limitResetCodes = rateLimit('reset-code', 3, 60 * 60);
// Above the 15 tries that an hour's codes allow, but too few for a timing attack on the email.
const limitResets = rateLimit('reset', 30, 60 * 60);

export async function mailResetCode(services: Services, email: string): Promise<void> {
  requireMail(services);
  await limitResetCodes(services.db, email);
  const code = readableCode(1, 10).toUpperCase();
  const user = await services.db.optional<User>(prepared`
    with owner as (
      select ${userColumns} from users u where u.email = ${email} and u.active for key share
    ), reset as (
      insert into password_resets (user_id, code_hash, expires_at)
      select id, ${codeHash(email, code)}, ${codeExpiry} from owner
      on conflict (user_id) do update
      set code_hash = excluded.code_hash, expires_at = excluded.expires_at, failures = 0
    )
    select * from owner`);
  // Not awaited: the wait for the mail server would show which emails have an account.
  if (user) void trySending(services, codeMail(user, 'resetCode', code));
}

/** Returns its refusals, since throwing one would roll back the count of failures. */
async function redeem(
  tx: Transaction,
  { email, code, twoStepCode, language }: PasswordReset,
  passwordHash: string,
): Promise<ResetAnswer | Problem> {
  const user = await tx.optional<User>(sql`
    select ${userColumns} from users u where u.email = ${email} and u.active for no key update`);
  // An unknown email runs the same statements, so that it takes as long.
  const fail = async (refusal: ProblemCode): Promise<Problem> => {
    await tx.run(sql`
      update password_resets set failures = failures + 1 where user_id = ${user?.id}`);
    return new Problem(refusal);
  };

  const isRight = await tx.run(sql`
    select from password_resets
    where user_id = ${user?.id} and code_hash = ${codeHash(email, code)}
      and expires_at > now() and failures < ${triesPerCode}`);
  if (!user || !isRight) return fail('wrong_reset_code');
  if (user.twoStep) {
    if (!twoStepCode) return { codeRequired: true };
    if (!(await consumeTwoStepCode(tx, user.id, twoStepCode))) return fail('wrong_code');
  }
  await replacePassword(tx, { userId: user.id, passwordHash });
  return startSignIn(tx, user.id, language);
}

export async function resetPassword(db: Database, reset: PasswordReset): Promise<ResetAnswer> {
  await limitResets(db, reset.email);
  const passwordHash = await hashNewPassword(reset.newPassword);
  const outcome = await db.transaction((tx) => redeem(tx, reset, passwordHash));
  if (outcome instanceof Problem) throw outcome;
  return outcome;
}
