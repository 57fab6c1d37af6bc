import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Request, Response } from 'express';
import type { Queries } from '../database/queries';
import { sql } from '../database/sql';
import { digest } from '../secrets';
import { JsonText, toJsonText } from './jsonText';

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

/**
 * Does the work once, and gives an exact repeat of the request the same answer, even if the first
 * used up its password, code or sign-in. The answer is encrypted with a hash of the whole request,
 * random key and token included, which the server does not store.
 */
export async function withReceipt(
  db: Queries,
  request: Request,
  response: Response,
  work: () => Promise<unknown>,
): Promise<unknown> {
  const { method, url, headers, body } = request;
  const whole = [method, url, headers.authorization, headers['idempotency-key'], body];
  const secret = hash('sha256', JSON.stringify(whole), 'buffer');
  const id = digest(secret);

  const claim = sql`
    insert into receipts as r (id, key_hash)
    values (${id}, ${digest(String(headers['idempotency-key']))})
    on conflict (id) do update set created_at = now()
    where r.sealed_answer is null and not (${isRunning})`;
  while (!(await db.run(claim))) {
    const [sealed] = await db.column<Buffer | null>(
      sql`select sealed_answer from receipts where id = ${id}`,
    );
    if (sealed) return new JsonText(unseal(secret, sealed));
    await sleep(pollMs);
    if (response.closed) return undefined;
  }

  const answer = await work().catch(async (error: unknown) => {
    await db.run(sql`delete from receipts where id = ${id}`);
    throw error;
  });
  const sealed = seal(secret, toJsonText(answer));
  // The work is done, so its caller gets the answer even if the receipt cannot be stored.
  await db.run(sql`update receipts set sealed_answer = ${sealed} where id = ${id}`).catch(() => 0);
  return answer;
}
