import type { Transaction } from '../../platform/database/database';
import { sql, type Sql } from '../../platform/database/sql';
import { deleteChannel, hasMessages } from '../chat/deleteChannel';

/** For `exists`, the planner would count on an early match, and read every session. */
const anySessionHas = (column: Sql, id: Sql): Sql => sql`coalesce(
  (select ${column} = ${id} from sessions where ${column} >= ${id} order by ${column} limit 1), false)`;

/** Whether a session, or the regular values of its series, has the gym or the concept. */
export const isScheduled = (column: Sql, id: Sql): Sql => sql`(
  ${anySessionHas(column, id)} or (${id} in (select distinct ${column} from series) and exists (
    select from series r
    where r.${column} = ${id} and ${anySessionHas(sql`series_id`, sql`r.id`)} offset 0)))`;

/** A condition on `concepts c`. */
export const isUnusedConcept = sql`not (
  ${hasMessages(sql`c.id`)} or ${isScheduled(sql`concept_id`, sql`c.id`)}
  or c.id in (select distinct concept_id from plans))`;

/** It must be unused and no coach's, and its channel must be locked. */
export async function eraseConcept(tx: Transaction, chainId: string, id: string): Promise<void> {
  await deleteChannel(tx, id);
  await tx.run(sql`delete from concepts where id = ${id}`);
  tx.publish({ chainId }, { type: 'concept_removed', id });
}
