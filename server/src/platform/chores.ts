import { setTimeout as sleep } from 'node:timers/promises';
import { reportProblem } from './log';
import type { Services } from './services';

/** Work that every server does at start and then on a timer, so it must be safe to do twice. */
export interface Chore {
  name: string;
  everySeconds: number;
  run(services: Services, stopping: AbortSignal): Promise<void>;
}

/** Returns the function that stops them, once those under way have finished. */
export function startChores(chores: Chore[], services: Services): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const loops = chores.map(async ({ name, everySeconds, run }) => {
    while (!signal.aborted) {
      await run(services, signal).catch((error: unknown) =>
        reportProblem(services.log, error, name),
      );
      await sleep(everySeconds * 1000, undefined, { signal }).catch(() => undefined);
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
