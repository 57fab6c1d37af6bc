import { EventEmitter } from 'node:events';
import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

/** `data` is stored, so it holds ids and never names, text or secrets. */
export interface Job {
  kind: string;
  data: object;
  /** It does not run sooner than this. */
  afterSeconds?: number;
}

export interface ClaimedJob extends Job {
  id: string;
}

const name = 'jobs';

// The wait doubles from a second or two, so the last try comes within about two hours.
const retryPolicy = { retryLimit: 12, retryDelay: 1, retryBackoff: true, expireInSeconds: 60 };

const asBossDb = (client: pg.Pool | pg.PoolClient): PgBoss.Db => ({
  executeSql: (text, values) => client.query(text, values),
});

/** Creates or upgrades pg-boss's tables. The lock keeps servers that start together from deadlocking. */
async function install(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('inhopp jobs'))`);
    const installer = new PgBoss({ db: asBossDb(client), schedule: false, supervise: false });
    await installer.start();
    await installer.createQueue(name);
    await client.query(`select pg_advisory_unlock(hashtext('inhopp jobs'))`);
    client.release();
  } catch (error) {
    client.release(true);
    throw error;
  }
}

/** Jobs in PostgreSQL, shared by all servers. `added` fires when this process has committed some. */
export class JobQueue extends EventEmitter<{ added: [] }> {
  private readonly boss: PgBoss;

  constructor(
    private readonly pool: pg.Pool,
    log: Logger,
  ) {
    super();
    this.boss = new PgBoss({ db: asBossDb(pool), schedule: false, migrate: false });
    this.boss.on('error', (err) => log.warn({ err }, 'Could not tidy the job queue'));
  }

  async open(): Promise<void> {
    await install(this.pool);
    await this.boss.start();
  }

  close(): Promise<void> {
    return this.boss.stop({ graceful: false });
  }

  async add(client: pg.PoolClient, jobs: Job[]): Promise<void> {
    const rows = jobs.map(({ afterSeconds = 0, ...data }) => ({
      name,
      data,
      startAfter: String(afterSeconds),
      ...retryPolicy,
    }));
    await this.boss.insert(rows, { db: asBossDb(client) });
  }

  /** Jobs that are due. No other server gets them, unless this one dies before it has answered. */
  async claim(batchSize: number): Promise<ClaimedJob[]> {
    const rows = await this.boss.fetch<Job>(name, { batchSize, priority: false });
    return rows.map(({ id, data }) => ({ id, ...data }));
  }

  async remove(client: pg.Pool | pg.PoolClient, { id }: ClaimedJob): Promise<void> {
    await this.boss.deleteJob(name, id, { db: asBossDb(client) });
  }

  async retryLater({ id }: ClaimedJob): Promise<void> {
    await this.boss.fail(name, id);
  }
}
