import type { Message } from '@inhopp/contract/chat';
import { moderatesChannel } from '@inhopp/contract/rights';
import type { Member } from '../../platform/callers';
import type { Transaction } from '../../platform/database/database';
import type { Queries } from '../../platform/database/queries';
import { prepared, sql, type Sql } from '../../platform/database/sql';
import { found, Problem } from '../../platform/problem';
import { advanceCounters, lockChannels, type LockedChannel } from './channelLock';
import { hasMember } from './membership';
import { messageColumns, publishMessage } from './messageRecord';

/** `with` queries that empty the messages that meet the condition, and leave them in `written`. */
const erasing = (which: Sql): Sql => sql`
  chosen as (
    select m.id, m.image_id,
      c.last_seq + row_number() over (partition by c.id order by m.position) as seq
    from messages m join channels c on c.id = m.channel_id
    where ${which} and not m.erased
  ), written as (
    update messages m
    set erased = true, text = '', image_id = null, swap_id = null, swap = null, seq = chosen.seq
    from chosen where m.id = chosen.id returning m.*
  ), dropped as (
    delete from images where id in (select image_id from chosen)
  ), ${advanceCounters}`;

/** An erased card looks like any erased message, so it leaves its readers unsure of their counts. */
const askToRecount = (tx: Transaction, { id, audience }: LockedChannel): void =>
  tx.publish(audience, { type: 'channel_stale', channelId: id });

export async function eraseMessage(tx: Transaction, caller: Member, id: string): Promise<Message> {
  const [locked] = await lockChannels(
    tx,
    sql`c.id = (select channel_id from messages where id = ${id}) and ${hasMember(caller.id)}`,
  );
  const channel = found(locked);
  const message = await tx.one<Message>(
    prepared`select ${messageColumns} from messages m where m.id = ${id}`,
  );
  if (message.senderId !== caller.id && !moderatesChannel(caller, channel.id)) {
    throw new Problem('not_your_message');
  }
  if (message.swap?.status === 'open') throw new Problem('card_still_open');
  if (message.erased) return message;

  const erased = await tx.one<Message>(
    prepared`with ${erasing(sql`m.id = ${id}`)} select ${messageColumns} from written m`,
  );
  publishMessage(tx, channel, 'message', erased);
  if (message.swap) askToRecount(tx, channel);
  return erased;
}

/** Erases the cards of requests whose sessions are deleted. The caller holds the chain's lock. */
export async function eraseSwapCards(tx: Transaction, swapIds: string[]): Promise<void> {
  const isCard = sql`m.swap_id = any(${swapIds})`;
  const channels = await lockChannels(
    tx,
    sql`c.id in (select m.channel_id from messages m where ${isCard})`,
  );
  const erased = await tx.all<Message>(
    sql`with ${erasing(isCard)} select ${messageColumns} from written m order by m.seq`,
  );
  for (const card of erased) {
    publishMessage(tx, found(channels.find(({ id }) => id === card.channelId)), 'message', card);
  }
  for (const channel of channels) askToRecount(tx, channel);
}

/**
 * Erases what a user wrote and uploaded. Their swap cards stay, as part of the schedule's record.
 * The caller holds the chain's lock.
 */
export async function eraseMessagesOf(
  tx: Transaction,
  chainId: string,
  userId: string,
): Promise<void> {
  // Every channel, so that a message on its way is either erased here or refused afterwards.
  const channels = await lockChannels(tx, sql`c.chain_id = ${chainId}`);
  const changedIds = await tx.column<string>(sql`
    with ${erasing(sql`m.sender_id = ${userId} and m.swap_id is null`)}
    select distinct channel_id from written`);
  tx.defer(prepared`delete from images where owner_id = ${userId}`);
  tx.defer(prepared`delete from channel_reads where user_id = ${userId}`);
  for (const { id, audience } of channels) {
    if (changedIds.includes(id)) tx.publish(audience, { type: 'channel_stale', channelId: id });
  }
}

/** What a user has written, oldest first. */
export function exportMessages(db: Queries, userId: string): Promise<Message[]> {
  return db.all(prepared`
    select ${messageColumns} from messages m
    where m.sender_id = ${userId} and not m.erased and m.swap_id is null order by m.created_at`);
}
