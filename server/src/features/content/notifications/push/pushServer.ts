import type { IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';

import pLimit from 'p-limit';
import resolveProxiedAddress from 'proxy-addr';
import { type WebSocket, WebSocketServer } from 'ws';

import type { Dependencies } from '../../../../dependencies.ts';
import { getClientIp } from '../../../../http/clientIp.ts';
import type { RateLimit } from '../../../../http/rateLimits.ts';
import { createAddressLimiter } from '../../../../http/requestLimits.ts';
import { startBroadcastListener } from './broadcastListener.ts';
import { authenticateSocket, type Connections, handleBroadcast } from './connections.ts';
import { startHeartbeat } from './heartbeat.ts';
import { CLOSE_CODES, PUSH_PATH } from './protocol.ts';

export const AUTHENTICATION_TIMEOUT_MS = 10_000;

/** An upgrade does not pass through Express, and therefore not through its limits. */
const UPGRADE_RATE_LIMIT: RateLimit = { name: 'upgrades', maxCount: 600, windowSeconds: 60 };
const RATE_LIMITED_RESPONSE = 'HTTP/1.1 429 Too Many Requests\r\nConnection: close\r\n\r\n';

/** Many sockets that connect at once must not occupy the database pool. */
const TOKEN_LOOKUP_CONCURRENCY = 2;

/** closeTimeout bounds how long an unreachable client delays a shutdown. */
const SOCKET_OPTIONS = { noServer: true, path: PUSH_PATH, maxPayload: 16 * 1024, closeTimeout: 2000 };

export type UpgradeListener = (request: IncomingMessage, stream: Duplex, head: Buffer) => void;

interface PushServer {
  handleUpgrade: UpgradeListener;
  stopServer: () => Promise<void>;
}

export async function startPushServer(dependencies: Dependencies, rateLimit = UPGRADE_RATE_LIMIT): Promise<PushServer> {
  const { database, logger, settings } = dependencies;
  const webSocketServer = new WebSocketServer(SOCKET_OPTIONS);
  const connections: Connections = new Map();
  const limitTokenLookups = pLimit(TOKEN_LOOKUP_CONCURRENCY);
  const countUpgrade = createAddressLimiter(rateLimit);

  function acceptSocket(socket: WebSocket, request: IncomingMessage): void {
    const baseUrl = settings.publicUrl ?? `http://${request.headers.host}`;
    const timer = setTimeout(() => socket.close(CLOSE_CODES.authenticationTimeout), AUTHENTICATION_TIMEOUT_MS);

    socket.on('error', error => logger.debug({ err: error }, 'Push socket failed'));
    socket.once('close', () => clearTimeout(timer));
    socket.once('message', (data: Buffer) => {
      clearTimeout(timer);
      const connection = { socket, baseUrl, pushToken: data.toString() };
      limitTokenLookups(() => authenticateSocket(database, connections, connection)).catch(error => {
        logger.error({ err: error }, 'Push token lookup failed');
        socket.close(CLOSE_CODES.serverError);
      });
    });
    startHeartbeat(socket);
  }

  const handleUpgrade: UpgradeListener = (request, stream, head) => {
    // Node has removed its own listener, and an unhandled connection reset would end the process.
    stream.on('error', error => logger.debug({ err: error }, 'Push upgrade failed'));
    countUpgrade(getClientIp({ ip: resolveProxiedAddress(request, settings.trustedProxies) })).then(
      () => webSocketServer.handleUpgrade(request, stream, head, acceptSocket),
      () => stream.end(RATE_LIMITED_RESPONSE, () => stream.destroy()),
    );
  };

  function closeAllSockets(closeCode: number): void {
    webSocketServer.clients.forEach(socket => socket.close(closeCode));
  }

  const stopListener = await startBroadcastListener(dependencies, {
    onBroadcast: broadcast => handleBroadcast(dependencies, connections, broadcast),
    // A client that reconnects is authenticated again and reloads its inbox, which covers every missed broadcast.
    onReconnect: () => closeAllSockets(CLOSE_CODES.serverError),
  });

  return {
    handleUpgrade,
    async stopServer() {
      webSocketServer.close();
      closeAllSockets(CLOSE_CODES.shutdown);
      await stopListener();
    },
  };
}
