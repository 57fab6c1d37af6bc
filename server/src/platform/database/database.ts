import type { ServerEvent } from '@inhopp/contract/socket';
import type pg from 'pg';
import { refuseIfFull } from '../disk';
import type { Job, JobQueue } from '../jobs/queue';
import type { Audience, Signal } from '../socket/signals';
import type { Bus } from './bus';
import { Queries, rethrowOutage } from './queries';

export class Transaction extends Queries {
  readonly signals: Signal[] = [];
  /** Work for later, which is queued as part of the transaction. */
  readonly jobs: Job[] = [];

  /** Sends the event to those sockets, on every server, if and when the transaction commits. */
  publish(to: Audience, event: ServerEvent): void {
    this.signals.push({ kind: 'event', to, event });
  }
}

export class Database extends Queries {
  constructor(
    readonly pool: pg.Pool,
    private readonly bus: Bus,
    readonly queue: JobQueue,
    /** Where the embedded database keeps its files. */
    readonly folder?: string,
  ) {
    super(pool);
  }

  /** Inside `work`, use only `tx`: the embedded database has no second connection to give. */
  async transaction<T>(
    work: (tx: Transaction) => Promise<T>,
    { evenIfDiskIsFull = false } = {},
  ): Promise<T> {
    if (this.folder && !evenIfDiskIsFull) refuseIfFull(this.folder);
    const client = await this.pool.connect().catch(rethrowOutage);
    let broken = false;
    try {
      await client.query('begin').catch(rethrowOutage);
      const tx = new Transaction(client);
      const result = await work(tx);
      if (tx.jobs.length > 0) await this.queue.add(client, tx.jobs).catch(rethrowOutage);
      await this.bus.commit(client, tx.signals).catch(rethrowOutage);
      if (tx.jobs.length > 0) this.queue.emit('added');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }
}
