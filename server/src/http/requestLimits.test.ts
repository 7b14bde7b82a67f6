import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startMiddlewareServer } from '../../test/middlewareServer.ts';
import { server } from '../../test/testServer.ts';
import { createLoadShedder, createRequestQueue, createRequestRateLimiter } from './requestLimits.ts';

const CLIENT_IP = '203.0.113.1';
const OTHER_IP = '203.0.113.2';
const ONE_SLOT = { concurrency: 1, maxRequestCount: 10, maxWaitMs: 30_000 };

function sendRequest(url, clientIp = CLIENT_IP) {
  return fetch(url, { headers: { 'X-Forwarded-For': clientIp } });
}

function respondImmediately(_request, response) {
  response.sendStatus(204);
}

/** Returns the URL of a server whose only slot for CLIENT_IP is taken by a request that does not finish. */
async function startOccupiedServer(limits) {
  const handleRequest = vi
    .fn(respondImmediately)
    .mockImplementationOnce((_request, response) => response.flushHeaders());
  const url = await startMiddlewareServer(createRequestQueue({ ...ONE_SLOT, ...limits }), handleRequest);
  const { body } = await sendRequest(url);
  onTestFinished(() => body.cancel());
  return url;
}

describe('the default limits', () => {
  it('pass a burst of 1,000 requests from one address', async () => {
    const statuses = await Promise.all(
      Array.from({ length: 1000 }, async () => (await fetch(`${server.url}/news`)).status),
    );

    expect(new Set(statuses)).toEqual(new Set([200]));
  });
});

describe('the request rate limit', () => {
  async function startExhaustedServer() {
    const limiter = createRequestRateLimiter({ name: 'requests', maxCount: 1, windowSeconds: 60 });
    const url = await startMiddlewareServer(limiter, respondImmediately);
    await sendRequest(url);
    return url;
  }

  it('tells an address past its limit how long to wait', async () => {
    const response = await sendRequest(await startExhaustedServer());

    expect(await response.json()).toMatchObject({
      code: 'rate_limited',
      retryAfterSeconds: Number(response.headers.get('Retry-After')),
    });
  });

  it('serves another address', async () => {
    const response = await sendRequest(await startExhaustedServer(), OTHER_IP);

    expect(response.status).toBe(204);
  });
});

describe("an address's full queue", () => {
  it.each([
    ['refuses its next request', '/', CLIENT_IP, 429],
    ['does not affect its health check', '/health', CLIENT_IP, 204],
    ['does not affect another address', '/', OTHER_IP, 204],
  ])('%s', async (_description, path, clientIp, expectedStatus) => {
    const url = await startOccupiedServer({ maxRequestCount: 1 });

    const response = await sendRequest(url + path, clientIp);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('a queued request', () => {
  it('is served although an earlier one of its address has not finished', async () => {
    const response = await sendRequest(await startOccupiedServer());

    expect(response.status).toBe(204);
  });

  it('gets status 503 after maxWaitMs', async () => {
    const response = await sendRequest(await startOccupiedServer({ maxWaitMs: 200 }));

    expect(response.status).toBe(503);
  });
});

describe('an overloaded instance', () => {
  it.each([
    ['sheds a request', '/stores', 503],
    ['answers the health check, so that apps stay online', '/health', 204],
  ])('%s', async (_description, path, expectedStatus) => {
    const url = await startMiddlewareServer(createLoadShedder({ waitingCount: 201 }), respondImmediately);

    expect((await sendRequest(url + path)).status).toBe(expectedStatus);
  });
});
