import './messageEventPolyfill';

import ReconnectingWebSocket from 'partysocket/ws';
import { AppState } from 'react-native';

import type { PushListener, PushMessage } from './push';

/** The server sends a heartbeat every 30 seconds. */
const HEARTBEAT_TIMEOUT_MS = 70_000;

/** From this close code up, the server has rejected the token or replaced the connection. */
const MIN_PERMANENT_CLOSE_CODE = 4000;

/** Keeps a connection to `url` while the app is in the foreground. Returns the function that closes it. */
export function openPushSocket(url: string, pushToken: string, listener: PushListener): () => void {
  const socket = new ReconnectingWebSocket(url, null, {
    connectionTimeout: 15_000,
    // The jitter spreads the reconnections of all devices after a server restart.
    minReconnectionDelay: 1000 + Math.random() * 4000,
    maxReconnectionDelay: 30_000,
    shouldReconnectOnClose: ({ code }) => code < MIN_PERMANENT_CLOSE_CODE,
  });
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

  // A change of network can end a connection without a close event.
  function restartHeartbeatTimer(): void {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(() => socket.reconnect(), HEARTBEAT_TIMEOUT_MS);
  }

  socket.onopen = () => {
    // Proxies log URLs, so the token is sent as a message.
    socket.send(pushToken);
    restartHeartbeatTimer();
  };
  socket.onmessage = ({ data }) => {
    restartHeartbeatTimer();
    const message: PushMessage | { type: 'heartbeat' } = JSON.parse(data);
    if (message.type !== 'heartbeat') {
      listener(message);
    }
  };
  socket.onclose = () => clearTimeout(heartbeatTimer);

  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'background') {
      socket.close();
    } else if (appState === 'active' && !socket.shouldReconnect) {
      socket.reconnect();
    }
  });

  return function closeSocket() {
    appStateSubscription.remove();
    socket.close();
  };
}
