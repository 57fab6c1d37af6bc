import { setImmediate } from 'node:timers/promises';

const sliceMs = 10;

/** A `forEach` that yields to the event loop, so that other requests are served meanwhile. */
export async function forEachYielding<Item>(
  items: Item[],
  work: (item: Item) => void,
): Promise<void> {
  let sliceEnds = performance.now() + sliceMs;
  for (const item of items) {
    work(item);
    if (performance.now() < sliceEnds) continue;
    await setImmediate();
    sliceEnds = performance.now() + sliceMs;
  }
  await setImmediate();
}
