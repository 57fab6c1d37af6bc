import { randomInt } from 'node:crypto';
import { limits } from '@inhopp/contract/limits';
import { sql } from '../../platform/database/sql';
import { digest } from '../../platform/secrets';

// Without 0, 1, i, l and o, which are mistaken for each other.
const readable = 'abcdefghjkmnpqrstuvwxyz23456789';

const randomString = (alphabet: string, length: number): string =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** Such as `k7mp-x2ra-9dwe`. */
export const readableCode = (groups: number, groupLength: number): string =>
  Array.from({ length: groups }, () => randomString(readable, groupLength)).join('-');

export const digitCode = (): string => randomString('0123456789', limits.signInCodeDigits);

/** A code counts however it was typed: in either case, with or without spaces and dashes. */
export const normaliseCode = (typed: string): string =>
  typed.toLowerCase().replace(/[^a-z\d]/g, '');

/** What is stored of a code. It matches only for the user or challenge that it was made for. */
export const codeHash = (owner: string, code: string): string =>
  digest(`${owner} ${normaliseCode(code)}`);

export const codeExpiry = sql`now() + make_interval(mins => ${limits.codeMinutes})`;
