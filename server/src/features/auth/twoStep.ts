import type { TwoStepSetup } from '@inhopp/contract/account';
import type { User } from '@inhopp/contract/directory';
import type { Caller } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import { prepared, sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { publishUser, userColumns } from '../directory/users';
import { newAuthenticator, stepOfCode } from './authenticator';
import { codeHash, readableCode } from './codes';

const recoveryCodeCount = 8;

/** The unconfirmed secret is stored per sign-in, so only the one that gave the password can confirm. */
export async function startTwoStep(
  tx: Transaction,
  user: User,
  signInId: string,
): Promise<TwoStepSetup> {
  if (user.twoStep) throw new Problem('two_step_already_on');
  const setup = newAuthenticator(user.email);
  await tx.run(sql`
    insert into two_step_setups (sign_in_id, secret, expires_at)
    select id, ${setup.secret}, now() + interval '1 hour'
    from sign_ins where id = ${signInId} for key share
    on conflict (sign_in_id) do update set secret = excluded.secret, expires_at = excluded.expires_at`);
  return setup;
}

export async function replaceRecoveryCodes(tx: Transaction, user: User): Promise<string[]> {
  if (!user.twoStep) throw new Problem('two_step_not_on');
  const codes = Array.from({ length: recoveryCodeCount }, () => readableCode(2, 5));
  tx.defer(prepared`delete from recovery_codes where user_id = ${user.id}`);
  tx.defer(prepared`
    insert into recovery_codes (user_id, code_hash)
    select ${user.id}, unnest(${codes.map((code) => codeHash(user.id, code))}::text[])`);
  return codes;
}

/** Turns it on, and returns the recovery codes. */
export async function confirmTwoStep(
  tx: Transaction,
  caller: Caller,
  code: string,
): Promise<string[]> {
  const [isOn] = await tx.column<boolean>(prepared`
    select totp_secret is not null from users where id = ${caller.id} for no key update`);
  if (isOn) throw new Problem('two_step_already_on');
  const [secret] = await tx.column<string>(prepared`
    delete from two_step_setups where sign_in_id = ${caller.signInId} and expires_at > now()
    returning secret`);
  if (!secret) throw new Problem('two_step_setup_expired');
  const step = stepOfCode(secret, code);
  if (step === null) throw new Problem('wrong_confirming_code');
  const user = await tx.one<User>(prepared`
    update users u set totp_secret = ${secret}, totp_step = ${step}
    where u.id = ${caller.id} returning ${userColumns}`);
  publishUser(tx, user);
  return replaceRecoveryCodes(tx, user);
}

export async function turnOffTwoStep(tx: Transaction, userId: string): Promise<User> {
  const user = await tx.one<User>(prepared`
    update users u set totp_secret = null, totp_step = null
    where u.id = ${userId} returning ${userColumns}`);
  await tx.run(sql`
    with codes as (delete from recovery_codes where user_id = ${userId})
    delete from sign_in_challenges where user_id = ${userId}`);
  publishUser(tx, user);
  return user;
}

async function consumeAuthenticatorCode(
  tx: Transaction,
  userId: string,
  code: string,
): Promise<boolean> {
  const [secret] = await tx.column<string | null>(
    prepared`select totp_secret from users where id = ${userId}`,
  );
  const step = secret ? stepOfCode(secret, code) : null;
  if (step === null) return false;
  const spent = await tx.run(prepared`
    update users set totp_step = ${step} where id = ${userId} and totp_step < ${step}`);
  return spent > 0;
}

/** Uses up an authenticator or recovery code. False if it is wrong or was used before. */
export async function consumeTwoStepCode(
  tx: Transaction,
  userId: string,
  code: string,
): Promise<boolean> {
  const spent = await tx.run(prepared`
    delete from recovery_codes where user_id = ${userId} and code_hash = ${codeHash(userId, code)}`);
  return spent > 0 || consumeAuthenticatorCode(tx, userId, code);
}
