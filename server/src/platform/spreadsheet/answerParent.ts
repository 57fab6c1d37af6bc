// It imports no code, since every child process waits for what it loads.
import type { Problem } from '../problem';

export type Answer = { result: unknown } | { refusal: Problem['body'] } | { error: unknown };

export function answerParent<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
): void {
  process.once('message', async (args: Args) => {
    const answer: Answer = await work(...args).then(
      (result) => ({ result }),
      (error: Partial<Problem>) => (error.body ? { refusal: error.body } : { error }),
    );
    process.send?.(answer, () => process.disconnect());
  });
}
