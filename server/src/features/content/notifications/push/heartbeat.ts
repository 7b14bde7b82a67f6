import type { WebSocket } from 'ws';

import { sendMessage } from './protocol.ts';

/** Shorter than the usual 60-second idle timeout of a reverse proxy. */
export const HEARTBEAT_INTERVAL_MS = 30_000;

/** Terminates `socket` when it leaves a ping unanswered for one interval. */
export function startHeartbeat(socket: WebSocket): void {
  let isPongPending = false;

  const timer = setInterval(() => {
    if (isPongPending) {
      socket.terminate();
      return;
    }
    isPongPending = true;
    socket.ping();
    // A client's JavaScript cannot observe pings, so it needs a message to detect a dead connection.
    sendMessage(socket, { type: 'heartbeat' });
  }, HEARTBEAT_INTERVAL_MS);

  socket.on('pong', () => {
    isPongPending = false;
  });
  socket.once('close', () => clearInterval(timer));
}
