import type { Gym } from '@inhopp/contract/directory';
import { atOnce } from '../../platform/database/atOnce';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { prepared, sql } from '../../platform/database/sql';
import { checkRowQuota } from '../../platform/quota';

/** A Gym, from `gyms`. */
export const gymColumns = sql`id, chain_id, name, timezone`;

export function gymsOf(db: Queries, chainId: string): Promise<Gym[]> {
  return db.all(prepared`select ${gymColumns} from gyms where chain_id = ${chainId}`);
}

/** Adds the gym with its chat channel. */
export async function addGym(
  tx: Transaction,
  { chainId, name, timezone }: Omit<Gym, 'id'>,
): Promise<Gym> {
  const insert = prepared`
    with gym as (
      insert into gyms (chain_id, name, timezone) values (${chainId}, ${name}, ${timezone})
      returning ${gymColumns}
    ), channel as (
      insert into channels (id, chain_id, gym_id) select id, chain_id, id from gym
    )
    select * from gym`;
  const [gym] = await atOnce(
    tx.one<Gym>(insert),
    checkRowQuota(tx, 'gyms', sql`from gyms where chain_id = ${chainId}`),
  );
  tx.publish({ chainId }, { type: 'gym_changed', gym });
  return gym;
}
