import type { Transaction } from '../../platform/database/database';
import { sql, type Sql } from '../../platform/database/sql';

export const hasMessages = (channelId: Sql): Sql =>
  sql`(
  select max(position) is not null from messages where channel_id = ${channelId} and not erased)`;

/** For a locked channel that has no messages but erased ones. */
export async function deleteChannel(tx: Transaction, id: string): Promise<void> {
  await tx.run(sql`delete from messages where channel_id = ${id} and erased`);
  await tx.run(sql`delete from channel_reads where channel_id = ${id}`);
  await tx.run(sql`delete from channels where id = ${id}`);
}
