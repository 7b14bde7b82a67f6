import type { WebSocket } from 'ws';

import type { Database } from '../../../../database/connection.ts';
import type { Dependencies } from '../../../../dependencies.ts';
import type { Language } from '../../../platform/users/schemas.ts';
import { selectVisibleNotifications, toNotification } from '../notificationRows.ts';
import type { Broadcast, NotificationBatch } from './broadcasts.ts';
import { CLOSE_CODES, sendMessage } from './protocol.ts';
import { findPushSession } from './pushTokens.ts';

interface Connection {
  socket: WebSocket;
  userId: string;
  /** The origin for the URLs in a notification. */
  baseUrl: string;
  /** The language that the device registered, if any. */
  language?: Language;
}

/** The authenticated connections of one server instance, by the id of their `auth_tokens` row. */
export type Connections = Map<string, Connection>;

function addConnection(connections: Connections, authTokenId: string, connection: Connection): void {
  connections.get(authTokenId)?.socket.close(CLOSE_CODES.connectionReplaced);
  connections.set(authTokenId, connection);
  connection.socket.once('close', () => {
    if (connections.get(authTokenId) === connection) {
      connections.delete(authTokenId);
    }
  });
}

export async function authenticateSocket(
  database: Database,
  connections: Connections,
  { socket, baseUrl, pushToken }: { socket: WebSocket; baseUrl: string; pushToken: string },
): Promise<void> {
  const session = await findPushSession(database, pushToken);
  if (!session || socket.readyState !== socket.OPEN) {
    socket.close(CLOSE_CODES.tokenInvalid);
    return;
  }
  addConnection(connections, session.authTokenId, {
    socket,
    baseUrl,
    userId: session.userId,
    language: session.language ?? undefined,
  });

  // A revocation that was broadcast during the first query found no connection to close.
  const currentSession = await findPushSession(database, pushToken);
  if (currentSession?.authTokenId === session.authTokenId) {
    sendMessage(socket, { type: 'connected' });
  } else {
    socket.close(CLOSE_CODES.tokenInvalid);
  }
}

async function pushNotifications(
  { database, getCurrentTime }: Dependencies,
  connections: Connections,
  { eventId, kind, userIds }: NotificationBatch,
): Promise<void> {
  const recipientIds = new Set(userIds);
  const recipientConnections = [...connections.values()].filter(connection => recipientIds.has(connection.userId));
  if (recipientConnections.length === 0) {
    return;
  }

  const connectedUserIds = recipientConnections.map(connection => connection.userId);
  const rows = await selectVisibleNotifications(database, getCurrentTime())
    .selectAll()
    .where('eventId', '=', eventId)
    .where('kind', '=', kind)
    .where('userId', 'in', connectedUserIds)
    .execute();
  for (const { socket, userId, baseUrl, language } of recipientConnections) {
    const recipientRow = rows.find(row => row.userId === userId);
    if (recipientRow) {
      sendMessage(socket, { type: 'notification', notification: toNotification(baseUrl, recipientRow, language) });
    }
  }
}

export async function handleBroadcast(
  dependencies: Dependencies,
  connections: Connections,
  broadcast: Broadcast,
): Promise<void> {
  if (broadcast.type === 'tokenRevoked') {
    connections.get(broadcast.authTokenId)?.socket.close(CLOSE_CODES.tokenInvalid);
  } else {
    await pushNotifications(dependencies, connections, broadcast);
  }
}
