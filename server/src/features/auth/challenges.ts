import type { SignedIn } from '@inhopp/contract/auth';
import type { User } from '@inhopp/contract/directory';
import type { Database, Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { prepared, sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { rateLimit } from '../../platform/rateLimit';
import { digest, newToken } from '../../platform/secrets';
import type { Services } from '../../platform/services';
import { userColumns } from '../directory/users';
import { codeExpiry, codeHash, digitCode } from './codes';
import { withAttemptLimit } from './lock';
import { codeMail } from './mails/templates';
import { requireMail, trySending } from './mails/send';
import { startSignIn } from './signIns';
import { consumeTwoStepCode } from './twoStep';

type ChallengedUser = User & { mailedCodeHash: string | null };

const limitMailedCodes = rateLimit('sign-in-code', 5, 60 * 60);

export async function openChallenge(tx: Transaction, userId: string): Promise<string> {
  const challenge = newToken();
  await tx.run(prepared`
    insert into sign_in_challenges (token_hash, user_id, expires_at)
    values (${digest(challenge)}, ${userId}, ${codeExpiry})`);
  return challenge;
}

async function challengedUser(db: Queries, challenge: string): Promise<ChallengedUser> {
  const user = await db.optional<ChallengedUser>(prepared`
    select ${userColumns}, c.mailed_code_hash
    from sign_in_challenges c join users u on u.id = c.user_id
    where c.token_hash = ${digest(challenge)} and c.expires_at > now()`);
  if (!user) throw new Problem('challenge_expired');
  if (!user.active) throw new Problem('deactivated');
  return user;
}

export async function answerChallenge(
  db: Database,
  challenge: string,
  code: string,
): Promise<SignedIn> {
  const { id, email } = await challengedUser(db, challenge);
  return withAttemptLimit(db, email, 'wrong_code', () =>
    db.transaction(async (tx) => {
      // Read again under the lock: another answer or a new password may have ended the challenge.
      await tx.run(prepared`select from users where id = ${id} for no key update`);
      const { mailedCodeHash } = await challengedUser(tx, challenge);
      const isRight =
        mailedCodeHash === codeHash(challenge, code) || (await consumeTwoStepCode(tx, id, code));
      if (!isRight) return null;
      tx.defer(prepared`delete from sign_in_challenges where token_hash = ${digest(challenge)}`);
      return startSignIn(tx, id);
    }),
  );
}

/** The code replaces any earlier one, and the challenge lasts as long as it does. */
export async function mailSignInCode(services: Services, challenge: string): Promise<void> {
  requireMail(services);
  const { db } = services;
  const user = await challengedUser(db, challenge);
  await limitMailedCodes(db, user.id);
  const code = digitCode();
  await db.run(sql`
    update sign_in_challenges
    set mailed_code_hash = ${codeHash(challenge, code)}, expires_at = ${codeExpiry}
    where token_hash = ${digest(challenge)}`);
  const sent = await trySending(services, codeMail(user, 'signInCode', code));
  if (!sent) throw new Problem('mail_failed');
}
