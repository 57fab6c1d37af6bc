import type { ServerEvent } from '@inhopp/contract/socket';
import type pg from 'pg';
import { longWriteBytes, refuseIfFull } from '../disk';
import type { Job, JobQueue } from '../jobs/queue';
import type { Audience, Signal } from '../socket/signals';
import { atOnce } from './atOnce';
import type { Bus } from './bus';
import { LongWrite } from './embedded/longWrite';
import { Queries, rethrowOutage } from './queries';
import { sql, type Sql } from './sql';

export class Transaction extends Queries {
  readonly signals: Signal[] = [];
  /** Work for later, which is queued as part of the transaction. */
  readonly jobs: Job[] = [];
  private lastDeferred?: Promise<unknown>;
  private firstFailure?: unknown;

  constructor(
    override readonly client: pg.PoolClient,
    private readonly longWrite?: LongWrite,
  ) {
    super(client);
  }

  /** Sends the event to those sockets, on every server, if and when the transaction commits. */
  publish(to: Audience, event: ServerEvent): void {
    this.signals.push({ kind: 'event', to, event });
  }

  /**
   * Sends a write without waiting for its answer, so it costs no round trip. Later statements see
   * what it did. If it fails, they and the transaction fail with its error.
   */
  defer(write: Sql): void {
    this.lastDeferred = this.run(write);
    this.lastDeferred.catch(() => {});
  }

  /** Waits for the deferred writes. */
  async flush(): Promise<void> {
    await this.lastDeferred;
  }

  protected override send(query: pg.QueryArrayConfig): Promise<pg.QueryArrayResult> {
    // The statements of one tick leave in one packet.
    const { stream } = this.client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    const sending = this.longWrite?.inTurn(() => super.send(query)) ?? super.send(query);
    // After a failure, PostgreSQL says only that the transaction is aborted.
    return sending.catch((error: unknown) => Promise.reject((this.firstFailure ??= error)));
  }
}

export interface TransactionOptions {
  evenIfDiskIsFull?: boolean;
  /** Lets other calls read the embedded database meanwhile. */
  isLong?: boolean;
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

  /** Inside `work`, use only `tx`: the embedded database has no second connection to give. */
  async transaction<T>(
    work: (tx: Transaction) => Promise<T>,
    { evenIfDiskIsFull = false, isLong = false }: TransactionOptions = {},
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
    const beginning = longWrite?.begin(connecting);
    await Promise.allSettled([connecting, beginning]);
    const client = await connecting;
    const tx = new Transaction(client, longWrite);
    let broken = false;
    try {
      if (beginning) await beginning.catch(rethrowOutage);
      else tx.defer(sql`begin`);
      const result = await work(tx);
      await longWrite?.end().catch(rethrowOutage);
      if (tx.jobs.length > 0) await this.queue.add(client, tx.jobs).catch(rethrowOutage);
      await atOnce(tx.flush(), this.bus.commit(client, tx.signals).catch(rethrowOutage));
      if (tx.jobs.length > 0) this.queue.emit('added');
      return result;
    } catch (error) {
      await longWrite?.end().catch(() => {});
      await client.query('rollback').catch(() => (broken = true));
      // A deferred write that failed did so first.
      await tx.flush();
      throw error;
    } finally {
      client.release(broken);
    }
  }
}
