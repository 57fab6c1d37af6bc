import type { TwoStepSetup } from '@inhopp/contract/account';
import { TOTP } from 'otpauth';
import { normaliseCode } from './codes';

// The library's defaults are what every authenticator app reads: SHA-1, six digits, 30 seconds.

export function newAuthenticator(email: string): TwoStepSetup {
  const totp = new TOTP({ issuer: 'Inhopp', label: email });
  return { secret: totp.secret.base32, uri: totp.toString() };
}

/** The 30-second step that the code belongs to, allowing one either way. Null if it is wrong. */
export function stepOfCode(secret: string, code: string, timestamp = Date.now()): number | null {
  const totp = new TOTP({ secret });
  const drift = totp.validate({ token: normaliseCode(code), timestamp, window: 1 });
  return drift === null ? null : totp.counter({ timestamp }) + drift;
}
