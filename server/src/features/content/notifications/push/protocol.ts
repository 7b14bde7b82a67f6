// The client's first and only message is its push token. The server's messages are JSON.
import type { WebSocket } from 'ws';

import type { Notification } from '../schemas.ts';

export const PUSH_PATH = '/push';

/** The client reconnects after every code below 4000. */
export const CLOSE_CODES = {
  shutdown: 1001,
  authenticationTimeout: 1008,
  serverError: 1011,
  tokenInvalid: 4401,
  connectionReplaced: 4409,
};

/** 'connected' confirms the token. Whatever was created before it is in the inbox only. */
type PushMessage = { type: 'connected' | 'heartbeat' } | { type: 'notification'; notification: Notification };

export function sendMessage(socket: WebSocket, message: PushMessage): void {
  socket.send(JSON.stringify(message));
}
