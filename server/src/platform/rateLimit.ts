import { memoize } from 'es-toolkit';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from './database/database';
import { rethrowOutage } from './database/queries';
import { Problem } from './problem';
import { digest } from './secrets';

/** Counts uses by `who`, and refuses with 429 past the limit. Call it outside transactions. */
export type RateLimit = (db: Database, who: string, count?: number) => Promise<void>;

function refuse(refusal: unknown): never {
  if (!(refusal instanceof RateLimiterRes)) rethrowOutage(refusal);
  throw new Problem('too_many_requests', { seconds: Math.ceil(refusal.msBeforeNext / 1000) });
}

/** A limit of so many uses in so many seconds, counted across all servers. */
export function rateLimit(name: string, uses: number, seconds: number): RateLimit {
  const limiterOn = memoize(
    (db: Database) =>
      new RateLimiterPostgres({
        storeClient: db.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points: uses,
        duration: seconds,
      }),
  );
  return async (db, who, count = 1) => {
    await limiterOn(db).consume(digest(who), count).catch(refuse);
  };
}

/** The same, counted by this server alone, which costs no query. */
export function localRateLimit(
  uses: number,
  seconds: number,
): (who: string, count: number) => Promise<unknown> {
  const limiter = new RateLimiterMemory({ points: uses, duration: seconds });
  return (who, count) => limiter.consume(who, count).catch(refuse);
}
