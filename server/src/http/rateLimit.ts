import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../context.js';
import type { Database } from '../database/pool.js';
import { RateLimitError } from './errors.js';

/** Allows `max` uses per subject in each window. Limits with the same `name` share a counter. */
export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

/** Counts one use by `subject` (an account id, email hash or IP address); throws 429 past `max`. */
export async function enforceRateLimit(database: Database, limit: RateLimit, subject: string) {
  const limiter = new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.max,
    duration: limit.windowMs / 1000,
  });
  try {
    await limiter.consume(subject);
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) throw new RateLimitError(rejection.msBeforeNext);
    throw rejection;
  }
}

export async function deleteExpiredRateLimits({ database, clock }: Context): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE expire < $1', [clock.now().getTime()]);
}
