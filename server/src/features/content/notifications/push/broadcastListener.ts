import pg from 'pg';

import type { Dependencies } from '../../../../dependencies.ts';
import { type Broadcast, BROADCAST_CHANNEL, broadcastSchema } from './broadcasts.ts';

const RECONNECT_DELAY_MS = 1000;

/** The connection sends no queries, so only TCP keepalive detects that the database is gone. */
const KEEPALIVE_OPTIONS = { keepAlive: true, keepAliveInitialDelayMillis: 30_000 };

interface BroadcastHandlers {
  onBroadcast: (broadcast: Broadcast) => Promise<void>;
  /** The broadcasts since the connection was lost have been missed. */
  onReconnect: () => void;
}

/** Listens on a connection of its own, outside the pool. Resolves to the function that stops listening. */
export async function startBroadcastListener(
  { pool, logger }: Dependencies,
  { onBroadcast, onReconnect }: BroadcastHandlers,
): Promise<() => Promise<void>> {
  let currentClient: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;

  function logError(error: unknown): void {
    logger.warn({ err: error }, 'Broadcast listener failed');
  }

  async function handleNotification({ payload = '' }: pg.Notification): Promise<void> {
    await onBroadcast(broadcastSchema.parse(JSON.parse(payload)));
  }

  function scheduleReconnect(): void {
    reconnectTimer = setTimeout(() => void connectClient().then(onReconnect, logError), RECONNECT_DELAY_MS);
  }

  async function connectClient(): Promise<void> {
    const client = new pg.Client({ ...pool.options, ...KEEPALIVE_OPTIONS });
    currentClient = client;
    client.on('error', logError);
    client.on('notification', notification => void handleNotification(notification).catch(logError));
    // pg emits 'end' after a failed connection attempt too.
    client.once('end', scheduleReconnect);

    try {
      await client.connect();
      await client.query(`LISTEN ${BROADCAST_CHANNEL}`);
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  await connectClient();

  return async function stopListener() {
    clearTimeout(reconnectTimer);
    currentClient.off('end', scheduleReconnect);
    await currentClient.end();
  };
}
