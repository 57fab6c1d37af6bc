import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { SignedIn } from '@inhopp/contract/auth';
import type { Request, Response } from 'express';
import type { Member } from '../callers';
import type { Database } from '../database/database';
import { prepared, sql } from '../database/sql';
import { Problem } from '../problem';
import { digest } from '../secrets';
import { rawBodies } from './body';
import { JsonText, toJsonText } from './jsonText';

export interface Call {
  db: Database;
  caller?: Member;
  request: Request;
  response: Response;
}

/** A call that is still unanswered after this long was lost with its server. */
export const isRunning = sql`r.sealed_answer is null and r.created_at > now() - interval '1 minute'`;

const algorithm = 'aes-256-gcm';
const ivBytes = 12;
const tagBytes = 16;
const pollMs = 100;

function seal(secret: Buffer, text: string): Buffer {
  const iv = randomBytes(ivBytes);
  const cipher = createCipheriv(algorithm, secret, iv);
  return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]);
}

function unseal(secret: Buffer, sealed: Buffer): string {
  const decipher = createDecipheriv(algorithm, secret, sealed.subarray(0, ivBytes));
  decipher.setAuthTag(sealed.subarray(-tagBytes));
  const text = decipher.update(sealed.subarray(ivBytes, -tagBytes));
  return Buffer.concat([text, decipher.final()]).toString();
}

/** A hash of the whole request, random key and token included. It is never stored. Read the body first. */
function secretOf(request: Request): Buffer {
  const { method, url, headers } = request;
  const body = rawBodies.get(request)?.toString();
  const whole = [method, url, headers.authorization, headers['idempotency-key'], body];
  return hash('sha256', JSON.stringify(whole), 'buffer');
}

/** What exactly this request was answered before. It waits for a call that is still running. */
export async function earlierAnswer({
  db,
  request,
  response,
}: Call): Promise<JsonText | undefined> {
  const secret = secretOf(request);
  while (!response.closed) {
    const receipt = await db.optional<{ sealed: Buffer | null; running: boolean }>(prepared`
      select sealed_answer as sealed, ${isRunning} as running
      from receipts r where id = ${digest(secret)}`);
    if (receipt?.sealed?.length === 0) throw new Problem('already_done');
    if (receipt?.sealed) return new JsonText(unseal(secret, receipt.sealed));
    if (!receipt?.running) break;
    await sleep(pollMs);
  }
  return undefined;
}

function chainQuotedBy(answer: unknown, caller: Member | undefined): string | undefined {
  return answer ? (caller ?? (answer as Partial<SignedIn>).user)?.chainId : undefined;
}

/**
 * Does the work once, and gives an exact repeat of the request the same answer, even if the first
 * used up its password or code. Only that request can decrypt the answer.
 */
export async function withReceipt(call: Call, work: () => Promise<unknown>): Promise<unknown> {
  const { db, caller, request, response } = call;
  const secret = secretOf(request);
  const id = digest(secret);

  const claim = prepared`
    insert into receipts as r (id, key_hash)
    values (${id}, ${digest(String(request.get('Idempotency-Key')))})
    on conflict (id) do update set created_at = now()
    where r.sealed_answer is null and not (${isRunning})`;
  while (!(await db.run(claim))) {
    const earlier = await earlierAnswer(call);
    if (earlier || response.closed) return earlier;
  }

  const answer = await work().catch(async (error: unknown) => {
    await db.run(prepared`delete from receipts where id = ${id}`);
    throw error;
  });
  const store = prepared`
    update receipts
    set sealed_answer = ${seal(secret, toJsonText(answer))}, chain_id = ${chainQuotedBy(answer, caller)}
    where id = ${id}`;
  // The work is done, so its caller gets the answer even if the receipt cannot be stored.
  await db.run(store).catch(() => 0);
  return answer;
}
