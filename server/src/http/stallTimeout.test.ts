import express from 'express';
import { describe, expect, it, vi } from 'vitest';

import { INCOMPLETE_REQUEST, sendRawRequest, startMiddlewareServer } from '../../test/middlewareServer.ts';
import { createStallTimeout } from './stallTimeout.ts';

describe('the stall timeout', () => {
  it('disconnects a client that stops sending its body', async () => {
    const url = await startMiddlewareServer(createStallTimeout(50), express.json());

    const socket = (await sendRawRequest(url, INCOMPLETE_REQUEST)).resume();

    await expect.poll(() => socket.closed).toBe(true);
  });

  it('disconnects a client that stops reading the response', async () => {
    const onClose = vi.fn();
    const url = await startMiddlewareServer(createStallTimeout(50), (_request, response) => {
      response.on('close', onClose).end(Buffer.alloc(32 * 1024 * 1024));
    });

    await sendRawRequest(url, 'GET / HTTP/1.1\r\nHost: localhost\r\n\r\n');

    await expect.poll(() => onClose).toHaveBeenCalled();
  });

  it('waits for a slow handler', async () => {
    const url = await startMiddlewareServer(createStallTimeout(50), (_request, response) => {
      setTimeout(() => response.sendStatus(204), 200);
    });

    expect((await fetch(url)).status).toBe(204);
  });
});
