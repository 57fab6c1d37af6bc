import type { Credentials } from '@inhopp/contract/auth';
import type { AnswerOf } from '@inhopp/contract/calls';
import type { User } from '@inhopp/contract/directory';
import type { Database, Transaction } from '../../platform/database/database';
import { prepared } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { openChallenge } from './challenges';
import { withAttemptLimit } from './lock';
import {
  isRightPassword,
  lockIfUnchanged,
  passwordColumns,
  type StoredPassword,
} from './passwords';
import { startSignIn } from './signIns';

type LoginResult = AnswerOf<'POST /auth/login'>;

async function finishLogin(
  tx: Transaction,
  user: User,
  passwordExpired: boolean,
  language: Credentials['language'],
): Promise<LoginResult> {
  if (!user.active) throw new Problem('deactivated');
  if (passwordExpired) throw new Problem('temporary_password_expired');
  if (user.twoStep) return { codeRequired: true, challenge: await openChallenge(tx, user.id) };
  return startSignIn(tx, user.id, language);
}

/** Only someone who knows the password learns anything about the account. */
export function logIn(
  db: Database,
  { email, password, language }: Credentials,
): Promise<LoginResult> {
  return withAttemptLimit(db, email, 'wrong_credentials', async () => {
    const stored = await db.optional<StoredPassword & { expired: boolean }>(prepared`
      select ${passwordColumns}, (temporary_password_until < now()) is true as expired
      from users where email = ${email}`);
    const isRight = await isRightPassword(password, stored);
    if (!stored || !isRight) return null;
    return db.transaction(async (tx) => {
      const user = await lockIfUnchanged(tx, stored);
      return user ? finishLogin(tx, user, stored.expired, language) : null;
    });
  });
}
