import type { Transaction } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';

/**
 * The first step of every write to a chain's sessions, or to who may lead them. Such writes then
 * run one at a time, and every cached week goes stale. Returns the database's clock once locked.
 */
export async function lockChain(tx: Transaction, chainId: string): Promise<string> {
  const { now } = await tx.one<{ now: string }>(sql`
    update chains set schedule_version = gen_random_uuid() where id = ${chainId}
    returning clock_timestamp() as now`);
  return now;
}
