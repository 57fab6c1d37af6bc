import { setTimeout as sleep } from 'node:timers/promises';
import type { ProblemCode } from '@inhopp/contract/problems';
import type { Database } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { prepared, sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { digest } from '../../platform/secrets';
import { publishToAdmins } from '../directory/users';

const maxFailures = 5;
const lockTime = sql`interval '15 minutes'`;
// Attempts being checked now. After a minute they no longer count: their server must have crashed.
const inProgress = sql`
  case when t.tried_at > now() - interval '1 minute' then t.checking else 0 end`;
// An hour without an attempt forgets the failures. Guessing that slowly gains nothing over the lock.
const recentFailures = sql`
  case when t.tried_at > now() - interval '1 hour' then t.failures else 0 end`;
const firstWaitMs = 20;
const longestWaitMs = 500;

/** For `users u`: when their lock ends, or null. The hash is spelled as `digest` spells it. */
export const lockedUntil = sql`(
  select locked_until from sign_in_tries
  where locked_until > now()
    and email_hash = translate(encode(sha256(convert_to(u.email, 'UTF8')), 'base64'), '+/=', '-_')
)`;

function publishLock(db: Database, email: string): Promise<void> {
  return db.transaction(async (tx) => {
    const locked = await tx.optional<{ chainId: string; gymIds: string[] }>(sql`
      select chain_id, gym_ids from users u where email = ${email} and ${lockedUntil} is not null`);
    if (locked) publishToAdmins(tx, locked);
  });
}

async function refuseIfLocked(db: Queries, emailHash: string): Promise<void> {
  const lock = await db.optional<{ minutes: number }>(sql`
    select ceil(extract(epoch from locked_until - clock_timestamp()) / 60)::int as minutes
    from sign_in_tries where email_hash = ${emailHash} and locked_until > clock_timestamp()`);
  if (lock) throw new Problem('locked', lock);
}

/** Waits while the attempts in progress would lock the account if they all failed. */
async function beginAttempt(db: Queries, emailHash: string): Promise<void> {
  for (let waitMs = firstWaitMs; ; waitMs = Math.min(waitMs * 2, longestWaitMs)) {
    const taken = await db.run(prepared`
      insert into sign_in_tries as t (email_hash) values (${emailHash})
      on conflict (email_hash) do update
      set failures = ${recentFailures}, checking = ${inProgress} + 1, tried_at = now()
      where (t.locked_until > now()) is not true
        and ${recentFailures} + ${inProgress} < ${maxFailures}`);
    if (taken) return;
    await refuseIfLocked(db, emailHash);
    await sleep(waitMs * (0.5 + Math.random()));
  }
}

/** The fifth failure locks the account and resets the count. */
async function finishAttempt(db: Queries, emailHash: string, failed: boolean): Promise<void> {
  const failures = sql`(failures + ${Number(failed)})`;
  await db.run(prepared`
    update sign_in_tries set
      checking = greatest(checking - 1, 0),
      failures = ${failures} % ${maxFailures},
      locked_until = case when ${failures} = ${maxFailures} then now() + ${lockTime} else locked_until end
    where email_hash = ${emailHash}`);
}

/**
 * Checks a password or code as one of the email's five attempts. `check` returns null for a wrong
 * one. The attempt is counted before the check, so parallel guesses are limited to five too.
 */
export async function withAttemptLimit<T>(
  db: Database,
  email: string,
  ifWrong: ProblemCode,
  check: () => Promise<T | null>,
): Promise<T> {
  const emailHash = digest(email);
  await beginAttempt(db, emailHash);
  const result = await check().catch(async (error: unknown) => {
    await finishAttempt(db, emailHash, false);
    throw error;
  });
  await finishAttempt(db, emailHash, result === null);
  if (result !== null) return result;
  await publishLock(db, email);
  await refuseIfLocked(db, emailHash);
  throw new Problem(ifWrong);
}

export async function clearFailures(db: Queries, ...emails: string[]): Promise<void> {
  await db.run(prepared`
    update sign_in_tries set failures = 0, locked_until = null
    where email_hash = any(${emails.map((email) => digest(email))})`);
}

export async function deleteAttempts(db: Queries, email: string): Promise<void> {
  await db.run(sql`delete from sign_in_tries where email_hash = ${digest(email)}`);
}
