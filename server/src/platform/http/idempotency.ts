import type { AnswerOf } from '@inhopp/contract/calls';
import type { Request } from 'express';
import pg from 'pg';
import { z } from 'zod';
import type { Database, Transaction, TransactionOptions } from '../database/database';
import { prepared, sql, type Sql } from '../database/sql';
import { parseInput, Problem } from '../problem';
import { digest } from '../secrets';
import { toJsonText } from './jsonText';
import { isRunning } from './receipts';

export interface IdempotentRequest {
  userId: string;
  call: string;
  key: string;
  requestHash: string;
}

const headerSchema = z.object({ 'Idempotency-Key': z.string().max(255) });

const randomKeySchema = z.uuidv4();

/** Only a key that nobody can guess may unlock a receipt, or be asked about without a sign-in. */
export const randomKeyOf = (request: Request): string | undefined =>
  randomKeySchema.safeParse(request.get('Idempotency-Key')).data;

/** An advisory lock, which shows that a call is running before its transaction commits. */
const lockOf = (key: string): Sql => sql`hashtextextended(${key}, 0)`;

const isRepeat = (error: unknown): boolean =>
  error instanceof pg.DatabaseError && error.constraint === 'idempotency_keys_pkey';

/** Runs the transaction once. A repeat, even one that arrives meanwhile, gets the first result. */
export async function runIdempotently<T>(
  db: Database,
  attempt: IdempotentRequest,
  work: (tx: Transaction) => Promise<T>,
  options?: TransactionOptions,
): Promise<T> {
  const { userId, call, key, requestHash } = attempt;
  parseInput(headerSchema, { 'Idempotency-Key': key });
  const thisKey = sql`user_id = ${userId} and call = ${call} and key = ${key}`;
  try {
    return await db.transaction(async (tx) => {
      // For a repeat this fails, and with it the work's first statement.
      tx.defer(prepared`
        insert into idempotency_keys (user_id, call, key, request_hash, answer)
        select ${userId}, ${call}, ${key}, ${requestHash}, 'null'
        from pg_advisory_xact_lock_shared(${lockOf(key)})`);
      const result = await work(tx);
      if (result !== undefined)
        tx.defer(
          prepared`update idempotency_keys set answer = ${toJsonText(result)} where ${thisKey}`,
        );
      return result;
    }, options);
  } catch (error) {
    if (!isRepeat(error)) throw error;
  }
  const first = await db.one<{ requestHash: string; answer: string | null }>(sql`
    select request_hash, answer from idempotency_keys where ${thisKey}`);
  if (first.requestHash !== requestHash) throw new Problem('key_reused');
  if (first.answer === null) throw new Problem('already_done');
  return JSON.parse(first.answer) as T;
}

export async function outcomeOf(db: Database, key: string): Promise<AnswerOf<'GET /auth/outcome'>> {
  // The lock is tried first: a call that commits between the two statements is then seen as saved.
  // It takes a transaction, since a plain read may run inside the long write that holds the lock.
  const [idle] = await db.transaction(
    (tx) => tx.column<boolean>(sql`select pg_try_advisory_xact_lock(${lockOf(key)})`),
    { evenIfDiskIsFull: true },
  );
  const receipt = sql`select from receipts r where r.key_hash = ${digest(key)}`;
  return db.one(sql`
    select case
      when exists (${receipt} and ${isRunning}) then 'running'
      when exists (${receipt} and r.sealed_answer is not null)
        or exists (select from idempotency_keys where key = ${key}) then 'saved'
      when ${idle} then 'not_saved'
      else 'running'
    end as outcome`);
}

/** Any colleague's stored answer may quote a deleted user. The keys stay, so nothing runs twice. */
export async function eraseStoredAnswers(tx: Transaction, chainId: string): Promise<void> {
  await tx.run(sql`
    with sealed as (update receipts set sealed_answer = '', chain_id = null where chain_id = ${chainId})
    update idempotency_keys set answer = null
    where answer <> 'null' and user_id in (select id from users where chain_id = ${chainId})`);
}
