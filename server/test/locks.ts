import pg from 'pg';
import { expect, onTestFinished } from 'vitest';

/** Holds a chain's lock, so that a test decides who waits for it, and in which order. */
export async function holdChain(databaseUrl: string, chainId: string) {
  const client = new pg.Client(databaseUrl);
  client.on('error', () => undefined);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin');
  await client.query('select from chains where id = $1 for no key update', [chainId]);

  async function countWaiting() {
    await client.query('select pg_stat_clear_snapshot()');
    const { rowCount } = await client.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount;
  }

  return {
    untilWaiting: (count: number) => expect.poll(countWaiting).toBe(count),
    release: () => client.query('commit'),
  };
}
