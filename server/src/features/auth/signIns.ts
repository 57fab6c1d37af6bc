import type { SignedIn } from '@inhopp/contract/auth';
import type { User } from '@inhopp/contract/directory';
import { limits } from '@inhopp/contract/limits';
import type { Transaction } from '../../platform/database/database';
import { prepared } from '../../platform/database/sql';
import { digest, newToken } from '../../platform/secrets';
import { publishToAdmins, userColumns } from '../directory/users';
import { clearFailures } from './lock';

/** At a first sign-in, the language that the user has chosen replaces the one that their admin did. */
export async function startSignIn(
  tx: Transaction,
  userId: string,
  language?: User['language'],
): Promise<SignedIn> {
  const token = newToken();
  const user = await tx.one<User>(prepared`
    with sign_in as (insert into sign_ins (token_hash, user_id) values (${digest(token)}, ${userId})),
      invite as (delete from waiting_invites where user_id = ${userId})
    update users u set
      has_signed_in = true,
      language = case when u.has_signed_in then u.language else coalesce(${language}, u.language) end
    where u.id = ${userId} returning ${userColumns}`);
  await clearFailures(tx, user.email);
  if (user.passwordIsTemporary) publishToAdmins(tx, user);
  await endSurplusSignIns(tx, userId);
  return { token, user };
}

/** Past the limit, the sign-ins that have been unused for longest end. */
async function endSurplusSignIns(tx: Transaction, userId: string): Promise<void> {
  const signInIds = await tx.column<string>(prepared`
    delete from sign_ins where id in (
      select id from sign_ins where user_id = ${userId}
      order by used_at desc offset ${limits.signIns})
    returning id`);
  if (signInIds.length > 0) tx.signals.push({ kind: 'signedOut', userId, signInIds });
}

/** Ends a user's sign-ins, all of them unless narrowed, and closes their sockets. */
export async function endSignIns(
  tx: Transaction,
  userId: string,
  { only, except }: { only?: string; except?: string } = {},
): Promise<void> {
  const signInIds = await tx.column<string>(prepared`
    delete from sign_ins
    where user_id = ${userId} and id = coalesce(${only}, id) and id is distinct from ${except}
    returning id`);
  tx.signals.push({ kind: 'signedOut', userId, signInIds });
}

/** Every app then drops its copy of the server's data, and keeps only its unsynced work. */
export async function endEverySignIn(tx: Transaction): Promise<void> {
  const ended = await tx.all<{ userId: string; signInIds: string[] }>(prepared`
    with ended as (delete from sign_ins returning id, user_id)
    select user_id, json_agg(id) as sign_in_ids from ended group by user_id`);
  for (const signIns of ended) tx.signals.push({ kind: 'signedOut', ...signIns });
}
