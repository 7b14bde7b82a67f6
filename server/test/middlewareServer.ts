import { once } from 'node:events';
import { connect } from 'node:net';

import express from 'express';
import { onTestFinished } from 'vitest';

import { handleError } from '../src/http/errorHandler.ts';
import { createRequestLogger } from '../src/http/requestLogger.ts';
import { createLogger } from '../src/logger.ts';
import { startHttpServer } from '../src/server.ts';

/** Serves `handlers` alone, without a database, and returns the URL. It trusts X-Forwarded-For. */
export async function startMiddlewareServer(...handlers) {
  const app = express().set('trust proxy', 'loopback');
  app.use(createRequestLogger(createLogger('silent')), ...handlers, handleError);
  const { url, stopServer } = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  onTestFinished(stopServer);
  return url;
}

/** Sends `requestText` as it is, and reads nothing until the caller resumes the returned socket. */
export async function sendRawRequest(url, requestText) {
  const socket = connect(Number(new URL(url).port), '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  await once(socket, 'connect');
  socket.write(requestText);
  return socket;
}

export const INCOMPLETE_REQUEST =
  'POST / HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: 100\r\n\r\n{';
