import { AppState } from 'react-native';

import { createFakePermissions } from '../../../../test/fakes/fakeServices';
import { buildNotification } from '../../../../test/fixtures/notifications';

// Node defines MessageEvent and a phone does not.
delete globalThis.MessageEvent;
const { createWebSocketPush } = require('./webSocketPush');

const MAX_RECONNECTION_DELAY_MS = 5000;
const sockets = [];

class FakeWebSocket extends EventTarget {
  readyState = 0;
  send = jest.fn();
  close = jest.fn(() => {
    this.readyState = 3;
  });

  constructor(url) {
    super();
    this.url = url;
    sockets.push(this);
  }

  emitEvent(type, properties) {
    this.readyState = type === 'close' ? 3 : 1;
    this.dispatchEvent(Object.assign(new Event(type), properties));
  }
}

function createPush(permissionOptions) {
  return createWebSocketPush('https://api.example.com', createFakePermissions(permissionOptions));
}

async function connectPush() {
  const push = createPush();
  const listener = jest.fn();
  const unsubscribe = push.onMessage(listener);
  await jest.advanceTimersByTimeAsync(1);
  sockets[0].emitEvent('open');
  return { push, listener, unsubscribe, socket: sockets[0] };
}

async function changeAppState(appState) {
  AppState.addEventListener.mock.lastCall[1](appState);
  await jest.advanceTimersByTimeAsync(1);
}

beforeEach(() => {
  jest.clearAllTimers();
  sockets.length = 0;
  globalThis.WebSocket = FakeWebSocket;
});

describe('the push connection', () => {
  it('sends the token as a message and not in the URL', async () => {
    const { push, socket } = await connectPush();

    expect(socket.url).toBe('wss://api.example.com/push');
    expect(socket.send).toHaveBeenCalledWith(await push.getToken());
  });

  it('delivers every message except heartbeats', async () => {
    const { listener, socket } = await connectPush();
    const message = { type: 'notification', notification: buildNotification() };

    socket.emitEvent('message', { data: '{"type":"heartbeat"}' });
    socket.emitEvent('message', { data: JSON.stringify(message) });

    expect(listener.mock.calls).toEqual([[message]]);
  });

  it('authenticates a new connection after a server restart', async () => {
    const { push, socket } = await connectPush();

    socket.emitEvent('close', { code: 1001 });
    await jest.advanceTimersByTimeAsync(MAX_RECONNECTION_DELAY_MS);
    sockets[1].emitEvent('open');

    expect(sockets[1].send).toHaveBeenCalledWith(await push.getToken());
  });

  it('does not reconnect with a rejected token', async () => {
    const { socket } = await connectPush();

    socket.emitEvent('close', { code: 4401 });
    await jest.runAllTimersAsync();

    expect(sockets).toHaveLength(1);
  });

  it('reconnects when the heartbeats stop', async () => {
    await connectPush();

    await jest.advanceTimersByTimeAsync(71_000);

    expect(sockets).toHaveLength(2);
  });

  it('disconnects in the background', async () => {
    const { socket } = await connectPush();

    await changeAppState('background');

    expect(socket.close).toHaveBeenCalled();
  });

  it('reconnects on return to the foreground', async () => {
    await connectPush();
    await changeAppState('background');

    await changeAppState('active');

    expect(sockets).toHaveLength(2);
  });

  it('stays closed after unsubscribing', async () => {
    const { socket, unsubscribe } = await connectPush();

    unsubscribe();
    await jest.runAllTimersAsync();

    expect(socket.close).toHaveBeenCalled();
    expect(sockets).toHaveLength(1);
  });
});

describe('the push token', () => {
  it('changes after deleteToken', async () => {
    const push = createPush();
    const firstToken = await push.getToken();

    push.deleteToken();

    expect(await push.getToken()).not.toBe(firstToken);
  });
});

describe('the notifications permission', () => {
  it.each([
    ['requestable', false],
    ['granted', false],
    ['blocked', true],
  ])('with the status %s has isPermissionRefused %s', async (status, expectedResult) => {
    expect(await createPush({ status }).isPermissionRefused()).toBe(expectedResult);
  });

  it('stays refused after a relaunch although Android reports it as requestable', async () => {
    await createPush({ status: 'requestable' }).requestPermission();

    expect(await createPush({ status: 'requestable' }).isPermissionRefused()).toBe(true);
  });
});
