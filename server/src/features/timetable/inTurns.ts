import { setImmediate as breathe } from 'node:timers/promises';

const turnMs = 10;

/** Works through a long list in short turns, so that other requests are served meanwhile. */
export async function inTurns<Item>(items: Item[], work: (item: Item) => void): Promise<void> {
  let turnEnds = performance.now() + turnMs;
  for (const item of items) {
    work(item);
    if (performance.now() < turnEnds) continue;
    await breathe();
    turnEnds = performance.now() + turnMs;
  }
  await breathe();
}
