import { zipObject } from 'es-toolkit';

/**
 * For statements that need not wait for each other's answers. In a transaction they share a round
 * trip, and run in the order given. Unlike `Promise.all`, it leaves none running when one fails,
 * and throws the first failure in that order.
 */
export async function atOnce<Steps extends unknown[]>(
  ...steps: Steps
): Promise<{ [Index in keyof Steps]: Awaited<Steps[Index]> }> {
  await Promise.allSettled(steps);
  return Promise.all(steps);
}

/** The same, for steps that have names. */
export async function allNamed<Steps extends object>(
  steps: Steps,
): Promise<{ [Name in keyof Steps]: Awaited<Steps[Name]> }> {
  return zipObject(Object.keys(steps), await atOnce(...Object.values(steps))) as never;
}
