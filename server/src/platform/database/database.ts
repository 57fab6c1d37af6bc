import type { ServerEvent } from '@inhopp/contract/socket';
import type pg from 'pg';
import { longWriteBytes, refuseIfFull } from '../disk';
import type { Job, JobQueue } from '../jobs/queue';
import type { Audience, Signal } from '../socket/signals';
import type { Bus } from './bus';
import { LongWrite } from './embedded/longWrite';
import { Queries, rethrowOutage } from './queries';
import { together, type Sql } from './sql';

export class Transaction extends Queries {
  readonly signals: Signal[] = [];
  /** Work for later, which is queued as part of the transaction. */
  readonly jobs: Job[] = [];
  private readonly deferred: Sql[] = [];

  constructor(
    client: pg.PoolClient,
    private readonly longWrite?: LongWrite,
  ) {
    super(client);
  }

  /** Sends the event to those sockets, on every server, if and when the transaction commits. */
  publish(to: Audience, event: ServerEvent): void {
    this.signals.push({ kind: 'event', to, event });
  }

  /**
   * Holds a write until the next statement or the commit. Writes that are held in a row share one
   * round trip, so they must not depend on each other.
   */
  defer(write: Sql): void {
    this.deferred.push(write);
  }

  async flush(): Promise<void> {
    if (this.deferred.length > 0) await this.run(together(this.deferred.splice(0)));
  }

  protected override async send(query: pg.QueryArrayConfig): Promise<pg.QueryArrayResult> {
    await this.flush();
    return this.longWrite?.inTurn(() => super.send(query)) ?? super.send(query);
  }
}

export class Database extends Queries {
  /** In the order in which they get the embedded database's connection. */
  private readonly longWrites = new Set<LongWrite>();

  constructor(
    readonly pool: pg.Pool,
    private readonly bus: Bus,
    readonly queue: JobQueue,
    /** Where the embedded database keeps its files. */
    readonly folder?: string,
  ) {
    super(pool);
  }

  /**
   * Inside `work`, use only `tx`: the embedded database has no second connection to give. There,
   * `isLong` lets other calls read meanwhile.
   */
  async transaction<T>(
    work: (tx: Transaction) => Promise<T>,
    { evenIfDiskIsFull = false, isLong = false } = {},
  ): Promise<T> {
    if (this.folder && !evenIfDiskIsFull) refuseIfFull(this.folder, isLong ? longWriteBytes : 0);
    if (!this.folder || !isLong) return this.runTransaction(work);
    const longWrite = new LongWrite();
    this.longWrites.add(longWrite);
    return this.runTransaction(work, longWrite).finally(() => this.longWrites.delete(longWrite));
  }

  protected override async send(query: pg.QueryArrayConfig): Promise<pg.QueryArrayResult> {
    for (const longWrite of this.longWrites) {
      const result = await longWrite.read(query);
      if (result) return result;
    }
    return super.send(query);
  }

  private async runTransaction<T>(
    work: (tx: Transaction) => Promise<T>,
    longWrite?: LongWrite,
  ): Promise<T> {
    const connecting = this.pool.connect().catch(rethrowOutage);
    const beginning =
      longWrite?.begin(connecting) ?? connecting.then((each) => each.query('begin'));
    await Promise.allSettled([connecting, beginning]);
    const client = await connecting;
    let broken = false;
    try {
      await beginning.catch(rethrowOutage);
      const tx = new Transaction(client, longWrite);
      const result = await work(tx);
      await tx.flush();
      await longWrite?.end().catch(rethrowOutage);
      if (tx.jobs.length > 0) await this.queue.add(client, tx.jobs).catch(rethrowOutage);
      await this.bus.commit(client, tx.signals).catch(rethrowOutage);
      if (tx.jobs.length > 0) this.queue.emit('added');
      return result;
    } catch (error) {
      await longWrite?.end().catch(() => {});
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }
}
