import type { Request } from 'express';
import { rateLimit } from '../../platform/rateLimit';
import type { Services } from '../../platform/services';

// A whole gym can share one address, so this stops only a flood. The account lock stops guessing.
const limitPublicCalls = rateLimit('address', 3_000, 60);

/** The first step of every public call that takes a password or a code, or sends a mail. */
export const limitAddress = ({ db, request }: Services & { request: Request }): Promise<void> =>
  limitPublicCalls(db, request.ip ?? '');
