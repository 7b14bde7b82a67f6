// These limits apply to every request, so they are counted in the instance's memory and need no database query.
import { setTimeout as sleep } from 'node:timers/promises';

import type { Request, RequestHandler, Response } from 'express';
import pLimit, { type LimitFunction } from 'p-limit';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { ApiError } from './apiError.ts';
import { getClientIp } from './clientIp.ts';
import { createRateLimitError, type RateLimit } from './rateLimits.ts';

const REQUEST_RATE_LIMIT: RateLimit = { name: 'requests', maxCount: 5000, windowSeconds: 10 };

/** `concurrency` is less than half of the database pool, so that one address cannot occupy it. */
const QUEUE_LIMITS = { concurrency: 4, maxRequestCount: 2000, maxWaitMs: 30_000 };

/** A slower request, such as an upload, continues without its slot, so that it does not block a shared address. */
const SLOT_TIMEOUT_MS = 1000;

/** A client that retries immediately would otherwise fill the event loop with refusals. */
const REFUSAL_DELAY_MS = 1000;

const MAX_WAITING_QUERY_COUNT = 200;

interface ClientQueue {
  runInSlot: LimitFunction;
  /** The requests that have a slot or wait for one. */
  requestCount: number;
}

/** The app goes offline when its health check times out or gets a 5xx status. */
function isHealthCheck(request: Request): boolean {
  return request.path === '/health';
}

function createOverloadError(detail: string): ApiError {
  return new ApiError('service_unavailable', detail, { retryAfterSeconds: 1 });
}

/** Returns a function that counts one request of `clientIp`, and throws `rate_limited` past `rateLimit.maxCount`. */
export function createAddressLimiter(rateLimit: RateLimit): (clientIp: string) => Promise<void> {
  const limiter = new RateLimiterMemory({ points: rateLimit.maxCount, duration: rateLimit.windowSeconds });

  return async clientIp => {
    const { consumedPoints, msBeforeNext } = await limiter.penalty(clientIp);
    if (consumedPoints > rateLimit.maxCount) {
      await sleep(REFUSAL_DELAY_MS);
      throw createRateLimitError(rateLimit, msBeforeNext);
    }
  };
}

export function createRequestRateLimiter(rateLimit = REQUEST_RATE_LIMIT): RequestHandler {
  const countRequest = createAddressLimiter(rateLimit);

  return async (request, _response, next) => {
    await countRequest(getClientIp(request));
    next();
  };
}

/** A disconnect does not release the slot, because the request's handler keeps running. */
function waitForSlotRelease(response: Response): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, SLOT_TIMEOUT_MS);
    response.once('finish', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

/** Gives each address its own queue, so that a burst delays only the address that sent it. */
export function createRequestQueue({ concurrency, maxRequestCount, maxWaitMs } = QUEUE_LIMITS): RequestHandler {
  const queues = new Map<string, ClientQueue>();

  return async (request, response, next) => {
    const queueKey = `${getClientIp(request)} ${isHealthCheck(request) ? 'health' : 'default'}`;
    const queue = queues.get(queueKey) ?? { runInSlot: pLimit(concurrency), requestCount: 0 };
    if (queue.requestCount >= maxRequestCount) {
      await sleep(REFUSAL_DELAY_MS);
      const detail = `An address may have ${maxRequestCount} concurrent requests`;
      throw new ApiError('rate_limited', detail, { retryAfterSeconds: 1 });
    }

    const deadline = performance.now() + maxWaitMs;
    queues.set(queueKey, queue);
    queue.requestCount++;
    await queue.runInSlot(async () => {
      if (request.socket.destroyed) {
        return;
      }
      const slotRelease = waitForSlotRelease(response);
      next(performance.now() > deadline ? createOverloadError(`The request waited over ${maxWaitMs} ms`) : undefined);
      await slotRelease;
    });
    queue.requestCount--;
    if (queue.requestCount === 0) {
      queues.delete(queueKey);
    }
  };
}

export function createLoadShedder(pool: { waitingCount: number }): RequestHandler {
  return (request, _response, next) => {
    if (pool.waitingCount > MAX_WAITING_QUERY_COUNT && !isHealthCheck(request)) {
      throw createOverloadError(`Over ${MAX_WAITING_QUERY_COUNT} queries are waiting for a database connection`);
    }
    next();
  };
}
