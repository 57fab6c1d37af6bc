import { Mutex } from 'es-toolkit';
import type pg from 'pg';

type Query = pg.QueryArrayConfig<unknown[]>;

// A cursor keeps seeing the data as it was when declared, whatever its own transaction then writes.
const declareBefore = `
  declare before_write no scroll cursor for
  select open_earlier_read(generate_series(1, 2000000000))`;

const beginRead = `
  savepoint reading; set local transaction_read_only = on; set local cursor_tuple_fraction = 1`;

/** Only a setting can reach into an open cursor, so PostgreSQL quotes the values into the text. */
const setRead = ({ text, values = [] }: Query): pg.QueryConfig => ({
  text: `select set_config('inhopp.read',
    format($1${values.map((_, index) => `, $${index + 2}::text`).join('')}), true) is null`,
  values: [text.replaceAll('%', '%%').replace(/\$(\d+)/g, '%$1$$L'), ...values],
});

const mayOnlyRead = ({ text, values = [] }: Query): boolean =>
  /^\s*(select|with)\b/.test(text) && !values.some((value) => Buffer.isBuffer(value));

/**
 * A transaction that would keep everyone from the one connection for seconds. Others may read
 * between its statements, and see the data as it was before it began. Their writes wait.
 */
export class LongWrite {
  private readonly turns = new Mutex();
  private client?: pg.PoolClient;

  /** Call it on joining the pool's queue, so that no read queues there behind the transaction. */
  begin(connecting: Promise<pg.PoolClient>): Promise<void> {
    return this.inTurn(async () => {
      const client = await connecting;
      await client.query(`begin; ${declareBefore}`);
      this.client = client;
    });
  }

  async inTurn<T>(work: () => Promise<T>): Promise<T> {
    await this.turns.acquire();
    return work().finally(() => this.turns.release());
  }

  /** Undefined for a statement that must wait for the connection, such as one that writes. */
  async read(query: Query): Promise<pg.QueryArrayResult | undefined> {
    if (!mayOnlyRead(query)) return undefined;
    return this.inTurn(async () => {
      const { client } = this;
      if (!client) return undefined;
      try {
        await client.query(beginRead);
        await client.query(setRead(query));
        await client.query('fetch before_write');
        const { types, rowMode } = query;
        return await client.query({ text: 'fetch all earlier_read', types, rowMode });
      } finally {
        await client.query('rollback to reading; release reading');
      }
    }).catch(() => undefined);
  }

  /** Call it before the commit or the rollback. It fails if the transaction has. */
  end(): Promise<void> {
    return this.inTurn(async () => {
      const { client } = this;
      this.client = undefined;
      await client?.query('close before_write');
    });
  }
}
