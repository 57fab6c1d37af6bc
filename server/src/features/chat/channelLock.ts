import type { Transaction } from '../../platform/database/database';
import { prepared, sql, type Sql } from '../../platform/database/sql';

export interface LockedChannel {
  id: string;
  audience: { chainId: string; channelId: string };
}

/**
 * The first step of every write to messages, so that change numbers are given in commit order.
 * `which` is a condition on `channels c`. To lock more than one, hold the chain's lock.
 */
export function lockChannels(tx: Transaction, which: Sql): Promise<LockedChannel[]> {
  return tx.all(prepared`
    select c.id, json_build_object('chainId', c.chain_id, 'channelId', c.id) as audience
    from channels c where ${which} for no key update`);
}

/** A `with` query that moves each channel's counters past its rows in the query `written`. */
export const advanceCounters = sql`advanced as (
  update channels c
  set last_seq = w.seq, last_position = greatest(c.last_position, w.position)
  from (
    select channel_id, max(seq) as seq, max(position) as position from written group by channel_id
  ) w
  where c.id = w.channel_id
)`;
