import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../services';
import type { ClaimedJob, Job } from './queue';

/** One kind of job. Any server may get it, and one that throws is tried again later. */
export interface JobKind<Data extends object = object> {
  name: string;
  /** The jobs that it returns are queued in the same transaction as this one is removed. */
  run(data: Data, services: Services, deadline: AbortSignal): Promise<Job[] | undefined>;
}

export const job = <Data extends object>({ name }: JobKind<Data>, data: Data): Job => ({
  kind: name,
  data,
});

const mostAtOnce = 16;
// A job that runs longer is waiting for someone else, and gives up its place.
const slowMs = 1_000;
const longestMs = 20_000;
// New jobs wake the worker. It polls only for retries and others' leftovers, ever more seldom.
const pollMs = { first: 1_000, longest: 60_000 };
const stopGraceMs = 1_000;

/** Returns the function that stops it. Jobs that outlast a short grace go back in the queue. */
export function startWorker(kinds: JobKind[], services: Services): () => Promise<void> {
  const { db, log } = services;
  const underWay = new Map<Promise<void>, { since: number; deadline: AbortController }>();
  let stopped = false;
  let alarm = new AbortController();
  const wake = (): void => alarm.abort();

  async function perform(claimed: ClaimedJob, deadline: AbortSignal): Promise<void> {
    const kind = kinds.find(({ name }) => name === claimed.kind);
    if (!kind) throw new Error('This version has no such job');
    const following = await kind.run(claimed.data, services, deadline);
    if (!following) return db.queue.remove(db.pool, claimed);
    await db.transaction(async (tx) => {
      tx.jobs.push(...following);
      await db.queue.remove(tx.client, claimed);
    });
  }

  function begin(claimed: ClaimedJob): void {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), longestMs);
    const running = perform(claimed, deadline.signal)
      .catch(async (err: unknown) => {
        log.warn({ err, during: claimed.kind }, 'A job failed');
        // Should this fail too, the claim runs out, which has the same effect.
        await db.queue.retryLater(claimed).catch(() => undefined);
      })
      .finally(() => {
        clearTimeout(timer);
        underWay.delete(running);
        wake();
      });
    underWay.set(running, { since: performance.now(), deadline });
  }

  async function work(): Promise<void> {
    let pause = pollMs.first;
    while (!stopped) {
      alarm = new AbortController();
      const lately = performance.now() - slowMs;
      const busy = [...underWay.values()].filter(({ since }) => since > lately).length;
      const due = busy < mostAtOnce ? await db.queue.claim(mostAtOnce - busy) : [];
      due.forEach(begin);
      if (due.length > 0) pause = pollMs.first;
      const longer = Math.min(pause * 2, pollMs.longest);
      pause = await sleep(pause, longer, { signal: alarm.signal }).catch(() => pollMs.first);
    }
  }

  db.queue.on('added', wake);
  const working = work();

  return async () => {
    stopped = true;
    wake();
    await working;
    const grace = setTimeout(
      () => underWay.forEach(({ deadline }) => deadline.abort()),
      stopGraceMs,
    );
    await Promise.all(underWay.keys());
    clearTimeout(grace);
  };
}
