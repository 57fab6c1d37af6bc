import type { ServerEvent } from '@inhopp/contract/socket';
import type pg from 'pg';
import type { Audience, Signal } from '../socket/signals';
import type { Bus } from './bus';
import { Queries, rethrowOutage } from './queries';

export class Transaction extends Queries {
  readonly signals: Signal[] = [];

  /** Sends the event to those sockets, on every server, if and when the transaction commits. */
  publish(to: Audience, event: ServerEvent): void {
    this.signals.push({ kind: 'event', to, event });
  }
}

export class Database extends Queries {
  constructor(
    readonly pool: pg.Pool,
    private readonly bus: Bus,
  ) {
    super(pool);
  }

  /** Inside `work`, use only `tx`: the embedded database has no second connection to give. */
  async transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    const client = await this.pool.connect().catch(rethrowOutage);
    let broken = false;
    try {
      await client.query('begin').catch(rethrowOutage);
      const tx = new Transaction(client);
      const result = await work(tx);
      await this.bus.commit(client, tx.signals).catch(rethrowOutage);
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }
}
