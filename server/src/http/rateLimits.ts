import { sql } from 'kysely';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { DatabaseConnection, DatabaseTransaction } from '../database/connection.ts';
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

export function createRateLimitError({ name, maxCount, windowSeconds }: RateLimit, remainingMs: number): ApiError {
  const detail = `Rate limit ${name} allows ${maxCount} in ${windowSeconds} seconds`;
  return new ApiError('rate_limited', detail, { retryAfterSeconds: Math.ceil(remainingMs / 1000) });
}

/**
 * Counts one event for `key`, which is stored hashed, and returns the new count. Past `rateLimit.maxCount` it throws
 * `rate_limited`. It takes its own connection, so a call inside a transaction can exhaust the pool.
 */
export async function consumeRateLimit(
  connection: DatabaseConnection,
  rateLimit: RateLimit,
  key: string,
): Promise<number> {
  try {
    const { consumedPoints } = await createLimiter(connection, rateLimit).consume(computeSha256(key));
    return consumedPoints;
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) {
      throw error;
    }
    throw createRateLimitError(rateLimit, error.msBeforeNext);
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

/** Starts a new window for `key` with a count of 0. */
export async function restartCounter(connection: DatabaseConnection, rateLimit: RateLimit, key: string): Promise<void> {
  await createLimiter(connection, rateLimit).set(computeSha256(key), 0, rateLimit.windowSeconds);
}

export async function hasCounter(connection: DatabaseConnection, rateLimit: RateLimit, key: string): Promise<boolean> {
  return (await createLimiter(connection, rateLimit).get(computeSha256(key))) !== null;
}

/** Returns the new count of `key`, for a caller that enforces `rateLimit.maxCount` itself. */
export async function incrementCounter(
  connection: DatabaseConnection,
  rateLimit: RateLimit,
  key: string,
): Promise<number> {
  const { consumedPoints } = await createLimiter(connection, rateLimit).penalty(computeSha256(key));
  return consumedPoints;
}

/** Like incrementCounter, on the connection of `transaction`, whose rollback also reverts the count. */
export async function incrementCounterInTransaction(
  transaction: DatabaseTransaction,
  { name, windowSeconds }: RateLimit,
  key: string,
  now: Date,
): Promise<number> {
  const isExpired = sql`rate_limits.expire <= ${now.getTime()}`;
  const { points } = await transaction
    .insertInto('rateLimits')
    .values({ key: `${name}:${computeSha256(key)}`, points: 1, expire: now.getTime() + windowSeconds * 1000 })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        points: sql`CASE WHEN ${isExpired} THEN 1 ELSE rate_limits.points + 1 END`,
        expire: sql`CASE WHEN ${isExpired} THEN excluded.expire ELSE rate_limits.expire END`,
      }),
    )
    .returning('points')
    .executeTakeFirstOrThrow();
  return points;
}
