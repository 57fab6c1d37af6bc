import type { Transaction } from '../../platform/database/database';
import { sql } from '../../platform/database/sql';
import { deleteChannel, hasMessages } from '../chat/deleteChannel';

/** A condition on `concepts c`. */
export const isUnusedConcept = sql`not (
  ${hasMessages(sql`c.id`)}
  or exists (select from series r join sessions s on s.series_id = r.id where r.concept_id = c.id)
  or exists (select from plans where concept_id = c.id)
  or c.id in (select distinct concept_id from sessions))`;

/** It must be unused and no coach's, and its channel must be locked. */
export async function eraseConcept(tx: Transaction, chainId: string, id: string): Promise<void> {
  await deleteChannel(tx, id);
  await tx.run(sql`delete from concepts where id = ${id}`);
  tx.publish({ chainId }, { type: 'concept_removed', id });
}
