import { setTimeout as sleep } from 'node:timers/promises';
import type { Services } from '../services';
import type { ClaimedJob, Job } from './queue';

/** One kind of job. Any server may get it, and one that throws is tried again later. */
export interface JobKind<Data extends object = object> {
  name: string;
  /** The jobs that it returns are queued in the same transaction as this one is removed. */
  run(data: Data, services: Services, signal: AbortSignal): Promise<Job[] | undefined>;
}

export const job = <Data extends object>({ name }: JobKind<Data>, data: Data): Job => ({
  kind: name,
  data,
});

const concurrency = 16;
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
  let wakeUp = new AbortController();
  const wake = (): void => wakeUp.abort();

  async function runJob(claimed: ClaimedJob, signal: AbortSignal): Promise<void> {
    const kind = kinds.find(({ name }) => name === claimed.kind);
    if (!kind) throw new Error('This version has no such job');
    const nextJobs = await kind.run(claimed.data, services, signal);
    if (!nextJobs) return db.queue.remove(db.pool, claimed);
    await db.transaction(async (tx) => {
      tx.jobs.push(...nextJobs);
      await db.queue.remove(tx.client, claimed);
    });
  }

  function startJob(claimed: ClaimedJob): void {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const done = runJob(claimed, controller.signal)
      .catch(async (err: unknown) => {
        log.warn({ err, during: claimed.kind }, 'A job failed');
        // Should this fail too, the claim runs out, which has the same effect.
        await db.queue.retryLater(claimed).catch(() => undefined);
      })
      .finally(() => {
        clearTimeout(timer);
        running.delete(done);
        wake();
      });
    running.set(done, { startedAt: performance.now(), controller });
  }

  async function work(): Promise<void> {
    let pause = pollMs.min;
    while (!stopped) {
      wakeUp = new AbortController();
      const slowBefore = performance.now() - slowMs;
      const busy = [...running.values()].filter(({ startedAt }) => startedAt > slowBefore).length;
      const due = busy < concurrency ? await db.queue.claim(concurrency - busy) : [];
      due.forEach(startJob);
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
