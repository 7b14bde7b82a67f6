import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { DatabaseConnection } from '../database/connection.ts';
import { computeSha256 } from '../hashing.ts';
import { ApiError } from './apiError.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

function createLimiter({ pool }: DatabaseConnection, rateLimit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: rateLimit.name,
    points: rateLimit.maxCount,
    duration: rateLimit.windowSeconds,
  });
}

/**
 * Counts one event for `key`, which is stored hashed, and throws `rate_limited` past `rateLimit.maxCount`.
 * It takes its own connection, so a call inside a transaction can exhaust the pool.
 */
export async function consumeRateLimit(
  connection: DatabaseConnection,
  rateLimit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await createLimiter(connection, rateLimit).consume(computeSha256(key));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) {
      throw error;
    }
    const detail = `Rate limit ${rateLimit.name} allows ${rateLimit.maxCount} in ${rateLimit.windowSeconds} seconds`;
    throw new ApiError('rate_limited', detail, { retryAfterSeconds: Math.ceil(error.msBeforeNext / 1000) });
  }
}

/** Runs `attempt` and counts it only if it throws. It is counted in advance, so that concurrent attempts are limited too. */
export async function limitFailedAttempts<Result>(
  connection: DatabaseConnection,
  rateLimit: RateLimit,
  key: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  await consumeRateLimit(connection, rateLimit, key);
  const result = await attempt();
  await createLimiter(connection, rateLimit).reward(computeSha256(key));
  return result;
}

export async function clearRateLimit(connection: DatabaseConnection, rateLimit: RateLimit, key: string): Promise<void> {
  await createLimiter(connection, rateLimit).delete(computeSha256(key));
}
