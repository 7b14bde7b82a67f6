import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { INCOMPLETE_REQUEST, sendRawRequest, startMiddlewareServer } from '../test/middlewareServer.ts';
import { startHttpServer } from './server.ts';

describe('the HTTP server', () => {
  it("keeps an idle connection for longer than a load balancer's 60 seconds", async () => {
    const response = await fetch(await startMiddlewareServer());

    expect(response.headers.get('Keep-Alive')).toBe('timeout=65');
  });

  it('stops after 10 seconds although a request body is incomplete', async () => {
    const onRequest = vi.fn();
    const { url, stopServer } = await startHttpServer(onRequest, { host: '127.0.0.1', port: 0 });
    await sendRawRequest(url, INCOMPLETE_REQUEST);
    await expect.poll(() => onRequest).toHaveBeenCalled();
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());

    const shutdown = stopServer();
    vi.advanceTimersByTime(10_000);

    await expect(shutdown).resolves.toBeUndefined();
  });
});
