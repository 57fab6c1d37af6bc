import { limits, type Quota } from '@inhopp/contract/limits';
import type { Queries } from './database/queries';
import { prepared, type Sql } from './database/sql';
import { Problem } from './problem';

export function checkQuota(quota: Quota, used: number): void {
  if (used > limits[quota]) throw new Problem('limit_reached', { quota, limit: limits[quota] });
}

/** Call it after adding, in the same transaction. `rows` is a `from` clause with its condition. */
export async function checkRowQuota(db: Queries, quota: Quota, rows: Sql): Promise<void> {
  const { count } = await db.one<{ count: number }>(prepared`select count(*) ${rows}`);
  checkQuota(quota, count);
}
