import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { prepared, sql, type Sql } from '../../platform/database/sql';
import { Problem } from '../../platform/problem';
import { digest, newToken } from '../../platform/secrets';

export async function hasChain(db: Queries): Promise<boolean> {
  return (await db.run(sql`select from chains limit 1`)) > 0;
}

/** An empty server prints a link at each start. All of those stop working once one is used. */
export async function createSetupLink(db: Queries, publicUrl: string): Promise<string> {
  const code = newToken();
  await db.run(sql`
    insert into setup_codes (code_hash, first_chain_only, expires_at)
    values (${digest(code)}, not exists (select from chains), now() + interval '7 days')`);
  return `${publicUrl}/app/setup#code=${code}`;
}

const stillWorks = (code: string): Sql => sql`
  code_hash = ${digest(code)} and expires_at > now()
  and not (first_chain_only and exists (select from chains))`;

export async function checkSetupCode(db: Queries, code: string): Promise<void> {
  const works = await db.run(prepared`select from setup_codes where ${stillWorks(code)}`);
  if (!works) throw new Problem('setup_code_invalid');
}

export async function redeemSetupCode(tx: Transaction, code: string): Promise<void> {
  // One set-up at a time, so that two links for the first chain cannot make one each.
  await tx.run(sql`lock table setup_codes in exclusive mode`);
  const redeemed = await tx.run(sql`delete from setup_codes where ${stillWorks(code)}`);
  if (!redeemed) throw new Problem('setup_code_invalid');
}
