import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { MINUTE_MS } from '../clock.js';
import type { Config } from '../config.js';
import type { Context } from '../context.js';
import type { Database } from '../database/pool.js';
import { runStatement } from '../database/query.js';
import { RateLimitError } from './errors.js';

/** Allows `max` uses per subject in each window. Limits with the same `name` share a counter. */
export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

/** All of an account's writes share the counter `write`, over HTTP and the socket. */
export function getWriteLimit(config: Config, name = 'write'): RateLimit {
  return { name, max: config.WRITES_PER_MINUTE, windowMs: MINUTE_MS };
}

function createLimiter(database: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.max,
    duration: limit.windowMs / 1000,
  });
}

/** Counts one use by `subject` (an account id, email hash or IP address); throws 429 past `max`. */
export async function enforceRateLimit(database: Database, limit: RateLimit, subject: string) {
  try {
    await createLimiter(database, limit).consume(subject);
  } catch (rejection) {
    if (rejection instanceof RateLimiterRes) throw new RateLimitError(rejection.msBeforeNext);
    throw rejection;
  }
}

/** Takes back one use that `enforceRateLimit` counted. */
export async function refundRateLimit(database: Database, limit: RateLimit, subject: string) {
  await createLimiter(database, limit).reward(subject);
}

export async function deleteExpiredRateLimits({ database, clock }: Context): Promise<void> {
  await runStatement(database, 'DELETE FROM rate_limits WHERE expire < $1', [
    clock.now().getTime(),
  ]);
}
