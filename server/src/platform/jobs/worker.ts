import { setTimeout as sleep } from 'node:timers/promises';
import { groupBy } from 'es-toolkit';
import type { Services } from '../services';
import type { ClaimedJob, Job } from './queue';

interface Runner<Data> {
  /** The jobs that it returns are queued in the same transaction as this one is removed. */
  run(data: Data, signal: AbortSignal): Promise<Job[] | undefined>;
}

/** One kind of job. Any server may get it, and one that throws is tried again later. */
export interface JobKind<Data extends object = object> {
  name: string;
  /** Reads at once what the jobs that were claimed together need. Each then runs by itself. */
  prepare(services: Services, batch: Data[]): Promise<Runner<Data>>;
}

export const job = <Data extends object>({ name }: JobKind<Data>, data: Data): Job => ({
  kind: name,
  data,
});

const concurrency = 64;
// A job that runs longer is waiting on the network, and no longer counts towards `concurrency`.
const slowMs = 1_000;
const timeoutMs = 20_000;
// New jobs wake the worker. It polls, with backoff, only for retries and other servers' jobs.
const pollMs = { min: 1_000, max: 60_000 };
const stopGraceMs = 1_000;

/**
 * Returns the function that stops it. Jobs that outlast a short grace go back in the queue.
 * Not pg-boss's `work`: there one hanging job blocks the next, and a database outage ends the process.
 */
export function startWorker(kinds: JobKind[], services: Services): () => Promise<void> {
  const { db, log } = services;
  const running = new Map<Promise<void>, { startedAt: number; controller: AbortController }>();
  let stopped = false;
  /** More jobs may be due than the last claim had room for. */
  let isFull = false;
  let wakeUp = new AbortController();
  const wake = (): void => wakeUp.abort();

  function countBusy(): number {
    const slowBefore = performance.now() - slowMs;
    return [...running.values()].filter(({ startedAt }) => startedAt > slowBefore).length;
  }

  async function prepare(name: string, batch: ClaimedJob[]): Promise<Runner<object>> {
    const kind = kinds.find((each) => each.name === name);
    if (!kind) throw new Error('This version has no such job');
    return kind.prepare(
      services,
      batch.map(({ data }) => data),
    );
  }

  async function finish(claimed: ClaimedJob, nextJobs?: Job[]): Promise<void> {
    if (!nextJobs) return db.queue.remove(db.pool, claimed);
    await db.transaction(async (tx) => {
      tx.jobs.push(...nextJobs);
      await db.queue.remove(tx.client, claimed);
    });
  }

  function startJob(claimed: ClaimedJob, prepared: Promise<Runner<object>>): void {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const done = prepared
      .then((runner) => runner.run(claimed.data, controller.signal))
      .then((nextJobs) => finish(claimed, nextJobs))
      .catch(async (err: unknown) => {
        log.warn({ err, during: claimed.kind }, 'A job failed');
        // Should this fail too, the claim runs out, which has the same effect.
        await db.queue.retryLater(claimed).catch(() => undefined);
        wake();
      })
      .finally(() => {
        clearTimeout(timer);
        running.delete(done);
        if (isFull && countBusy() <= concurrency / 2) wake();
      });
    running.set(done, { startedAt: performance.now(), controller });
  }

  async function work(): Promise<void> {
    let pause = pollMs.min;
    while (!stopped) {
      wakeUp = new AbortController();
      const busy = countBusy();
      const due = busy < concurrency ? await db.queue.claim(concurrency - busy) : [];
      isFull = busy + due.length >= concurrency;
      for (const [name, batch] of Object.entries(groupBy(due, ({ kind }) => kind))) {
        const prepared = prepare(name, batch);
        for (const claimed of batch) startJob(claimed, prepared);
      }
      if (due.length > 0) pause = pollMs.min;
      const longer = Math.min(pause * 2, pollMs.max);
      pause = await sleep(pause, longer, { signal: wakeUp.signal }).catch(() => pollMs.min);
    }
  }

  db.queue.on('added', wake);
  const working = work();

  return async () => {
    stopped = true;
    wake();
    await working;
    const grace = setTimeout(
      () => running.forEach(({ controller }) => controller.abort()),
      stopGraceMs,
    );
    await Promise.all(running.keys());
    clearTimeout(grace);
  };
}
