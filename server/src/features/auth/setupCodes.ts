import type { Queries } from '../../platform/database/queries';
import { sql } from '../../platform/database/sql';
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

export async function redeemSetupCode(db: Queries, code: string): Promise<boolean> {
  const redeemed = await db.run(sql`
    delete from setup_codes
    where code_hash = ${digest(code)} and expires_at > now()
      and not (first_chain_only and exists (select from chains))`);
  return redeemed > 0;
}
