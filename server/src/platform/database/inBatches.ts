import { chunk } from 'es-toolkit';

/** Few enough that one statement keeps nobody waiting for the embedded database. */
export const batchRows = 500;

/** Runs a statement for each batch of the items in turn, and joins the results. */
export async function inBatches<Item, Result>(
  items: Item[],
  run: (batch: Item[]) => Promise<Result | Result[]>,
): Promise<Result[]> {
  let results: Result[] = [];
  for (const batch of chunk(items, batchRows)) results = results.concat(await run(batch));
  return results;
}
