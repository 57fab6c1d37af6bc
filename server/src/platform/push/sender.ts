import { readFileSync } from 'node:fs';
import type { Device, DevicePush } from '@inhopp/contract/notifications';
import { clamp } from 'es-toolkit';
import { StartupError } from '../startupError';

/** A refusal is final, unless the service has said how long to wait. */
export type Outcome = 'sent' | 'dead token' | { refused: string; waitSeconds?: number };

export interface PushTarget extends Device {
  /** For a browser's push service: an https or mailto address of whoever runs this server. */
  contact?: string;
}

/** One of the devices' own push services. */
export interface PushSender {
  /** Throws where a later try may succeed. */
  send(target: PushTarget, push: DevicePush, signal: AbortSignal): Promise<Outcome>;
  close?(): void;
}

/** How long a service holds a push for a device that is switched off. */
export const ttlSeconds = 24 * 60 * 60;

/** The seconds that a Retry-After header asks for, as a number or a date. Without one, 0. */
export function retryAfter({ headers }: Response): number {
  const value = headers.get('retry-after') ?? '';
  const seconds = /^\d+$/.test(value) ? Number(value) : (Date.parse(value) - Date.now()) / 1000;
  return clamp(Math.ceil(seconds) || 0, 0, ttlSeconds);
}

export function refuseOrRetry(
  service: string,
  status: number,
  reason: string,
  waitSeconds = 0,
): Outcome {
  const refused = `${service} answered ${status} ${reason}`.trim();
  if (status !== 429 && status < 500) return { refused };
  if (waitSeconds > 0) return { refused, waitSeconds };
  throw new Error(refused);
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
