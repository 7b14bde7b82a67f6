import type { RequestHandler } from 'express';

const STALL_TIMEOUT_MS = 20_000;

/** Disconnects a client that has stopped sending its body, or reading the response, for `timeoutMs`. */
export function createStallTimeout(timeoutMs = STALL_TIMEOUT_MS): RequestHandler {
  return (request, response, next) => {
    const { socket } = request;
    response.setTimeout(timeoutMs, () => {
      // The socket is also inactive while a slow handler runs.
      if (!request.complete || socket.writableLength > 0) {
        socket.destroy();
      }
    });
    next();
  };
}
