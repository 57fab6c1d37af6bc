import { hash, randomBytes } from 'node:crypto';

export const newToken = (): string => randomBytes(32).toString('base64url');

/** For random tokens and request bodies. Passwords need Argon2. */
export const digest = (value: string | Buffer): string => hash('sha256', value, 'base64url');
