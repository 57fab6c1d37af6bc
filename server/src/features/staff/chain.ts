import type { Chain } from '@inhopp/contract/directory';
import type { ChainUsage } from '@inhopp/contract/staff';
import type { Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { sql } from '../../platform/database/sql';
import { isUnusedConcept } from '../schedule/unusedConcepts';
import { hasNoAdmin, isUnusedGym } from './gyms';
import { lockAsAdmin } from './permissions';

export async function renameChain(tx: Transaction, caller: Member, name: string): Promise<Chain> {
  const { chainId } = await lockAsAdmin(tx, caller);
  const chain = await tx.one<Chain>(
    sql`update chains set name = ${name} where id = ${chainId} returning id, name`,
  );
  tx.publish({ chainId }, { type: 'chain_changed', chain });
  return chain;
}

export function chainUsage(db: Queries, admin: Member): Promise<ChainUsage> {
  const { chainId, adminGymIds } = admin;
  return db.one(sql`
    select
      array(select id from gyms g where id = any(${adminGymIds}) and ${isUnusedGym(admin)})
        as unused_gym_ids,
      array(select id from concepts c where chain_id = ${chainId} and ${isUnusedConcept})
        as unused_concept_ids,
      array(select id from gyms g where chain_id = ${chainId} and ${hasNoAdmin})
        as gym_ids_without_admin`);
}
