import { atOnce } from '../../platform/database/atOnce';
import type { Transaction } from '../../platform/database/database';
import { prepared } from '../../platform/database/sql';

const held = new WeakMap<Transaction, { chainId: string; now: string }>();

/**
 * The first step of every write to a chain's sessions, or to who may lead them, so that such writes
 * run one at a time. Returns the database's clock, read after the wait for the lock.
 */
export async function lockChain(tx: Transaction, chainId: string): Promise<string> {
  const lock = held.get(tx);
  if (lock?.chainId === chainId) return lock.now;
  const { now } = await tx.one<{ now: string }>(prepared`
    with locked as (select from chains where id = ${chainId} for no key update)
    select clock_timestamp() as now from locked`);
  held.set(tx, { chainId, now });
  return now;
}

/** Takes the lock, and sends what is read under it in the same round trip. */
export async function afterLock<T>(
  tx: Transaction,
  chainId: string,
  read: () => Promise<T>,
): Promise<T> {
  const [, result] = await atOnce(lockChain(tx, chainId), read());
  return result;
}
