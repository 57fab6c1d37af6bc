import { readFileSync } from 'node:fs';
import type { Push } from '@inhopp/contract/notifications';
import { StartupError } from '../startupError';

/** A refusal is final. */
export type Outcome = 'sent' | 'dead token' | { refused: string };

/** One of the phones' own push services. */
export interface PushSender {
  /** Throws where a later try may succeed. */
  send(token: string, push: Push, signal: AbortSignal): Promise<Outcome>;
  close?(): void;
}

/** How long a service holds a push for a phone that is switched off. */
export const ttlSeconds = 24 * 60 * 60;

export function refuseOrRetry(service: string, status: number, reason: string): Outcome {
  const refused = `${service} answered ${status} ${reason}`.trim();
  if (status === 429 || status >= 500) throw new Error(refused);
  return { refused };
}

export function readKeyFile<Key>(
  setting: string,
  path: string,
  parse: (text: string) => Key,
  expected: string,
): Key {
  try {
    return parse(readFileSync(path, 'utf8'));
  } catch (error) {
    // A parser's own message could quote the key.
    const { syscall, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      syscall ? `${setting} cannot be read (${code})` : `${setting} must be ${expected}`,
    );
  }
}
