import { z } from 'zod';
import type { Transaction } from '../database/database';
import { sql } from '../database/sql';
import { parseInput, Problem } from '../problem';
import { toJsonText } from './jsonText';

export interface IdempotentRequest {
  userId: string;
  call: string;
  key: string;
  requestHash: string;
}

const headerSchema = z.object({ 'Idempotency-Key': z.string().max(255) });

/** Does the work once. A repeat, even one that arrives meanwhile, gets the first result. */
export async function runIdempotently<T>(
  tx: Transaction,
  attempt: IdempotentRequest,
  work: (tx: Transaction) => Promise<T>,
): Promise<T> {
  const { userId, call, key, requestHash } = attempt;
  parseInput(headerSchema, { 'Idempotency-Key': key });
  const thisKey = sql`user_id = ${userId} and call = ${call} and key = ${key}`;
  const isFirst = await tx.run(sql`
    insert into idempotency_keys (user_id, call, key, request_hash)
    values (${userId}, ${call}, ${key}, ${requestHash}) on conflict do nothing`);
  if (isFirst) {
    const result = await work(tx);
    await tx.run(sql`update idempotency_keys set answer = ${toJsonText(result)} where ${thisKey}`);
    return result;
  }
  const first = await tx.one<{ requestHash: string; answer: string }>(sql`
    select request_hash, answer from idempotency_keys where ${thisKey}`);
  if (first.requestHash !== requestHash) throw new Problem('key_reused');
  return JSON.parse(first.answer) as T;
}
