import type { Message } from '@inhopp/contract/chat';
import type { SwapCard } from '@inhopp/contract/swaps';
import { atOnce } from '../../platform/database/atOnce';
import type { Transaction } from '../../platform/database/database';
import { anyOf, jsonb, prepared, sql, type Sql } from '../../platform/database/sql';
import { advanceCounters, lockChannels } from './channelLock';
import { messageColumns, publishMessage } from './messageRecord';

const swapIdsOf = (cards: SwapCard[]): string[] => cards.map(({ id }) => id);

const cardRows = (cards: SwapCard[]): Sql => sql`(
  select card, ordinal, (card ->> 'id')::uuid as swap_id,
    (card ->> 'messageId')::uuid as message_id, (card ->> 'requesterId')::uuid as sender_id,
    (card -> 'session' ->> 'conceptId')::uuid as channel_id
  from jsonb_array_elements(${jsonb(cards)}) with ordinality as cards (card, ordinal)
)`;

function updateCards(tx: Transaction, cards: SwapCard[]): Promise<Message[]> {
  return tx.all(prepared`
    with changed as (
      select m.id, given.card,
        c.last_seq + row_number() over (partition by c.id order by m.position) as seq
      from ${cardRows(cards)} given
      join messages m on m.swap_id = given.swap_id and m.swap <> given.card
      join channels c on c.id = m.channel_id
      where m.swap_id = ${anyOf(swapIdsOf(cards))}
    ), written as (
      update messages m set swap = changed.card, seq = changed.seq
      from changed where m.id = changed.id returning m.*
    ), ${advanceCounters}
    select ${messageColumns} from written m order by m.seq`);
}

function postCards(tx: Transaction, cards: SwapCard[]): Promise<Message[]> {
  return tx.all(prepared`
    with written as (
      insert into messages (id, channel_id, position, seq, sender_id, swap_id, swap)
      select given.message_id, c.id, c.last_position + row_number() over in_channel,
        c.last_seq + row_number() over in_channel, given.sender_id, given.swap_id, given.card
      from ${cardRows(cards)} given join channels c on c.id = given.channel_id
      where not exists (select from messages where id = given.message_id)
      window in_channel as (partition by c.id order by given.ordinal)
      returning *
    ), ${advanceCounters}
    select ${messageColumns} from written m order by m.seq`);
}

async function writeCards(
  tx: Transaction,
  cards: SwapCard[],
  newIds?: Set<string>,
): Promise<Record<'updated' | 'posted', Message[]>> {
  const updated = cards.every(({ id }) => newIds?.has(id)) ? [] : await updateCards(tx, cards);
  const shown = new Set(updated.map(({ id }) => id));
  const areShown = cards.every(({ messageId }) => shown.has(messageId));
  return { updated, posted: areShown ? [] : await postCards(tx, cards) };
}

/**
 * Brings every message that shows one of these swaps up to date, and posts each card whose
 * `messageId` is new in its concept's channel. The caller holds the chain's lock.
 */
export async function showSwapCards(
  tx: Transaction,
  chainId: string,
  cards: SwapCard[],
  /** The swaps that no message can show yet. */
  newIds?: Set<string>,
): Promise<void> {
  if (cards.length === 0) return;
  const theirChannels = sql`c.chain_id = ${chainId} and (
    c.id = ${anyOf(cards.map((card) => card.session.conceptId))}
    or c.id in (select channel_id from messages where swap_id = ${anyOf(swapIdsOf(cards))}))`;
  const [channels, { updated, posted }] = await atOnce(
    lockChannels(tx, theirChannels),
    writeCards(tx, cards, newIds),
  );
  for (const channel of channels) {
    const isHere = (message: Message): boolean => message.channelId === channel.id;
    for (const card of updated.filter(isHere))
      publishMessage(tx, channel, 'swap_card_updated', card);
    for (const card of posted.filter(isHere)) publishMessage(tx, channel, 'message', card);
  }
}
