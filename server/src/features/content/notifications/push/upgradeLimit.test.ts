import { beforeEach, expect, it } from 'vitest';
import { WebSocket } from 'ws';

import { openSocket } from '../../../../../test/pushClient.ts';
import { dependencies } from '../../../../../test/testServer.ts';
import { startHttpServer } from '../../../../server.ts';
import { startPushServer } from './pushServer.ts';

let instance;

beforeEach(async () => {
  const settings = { ...dependencies.settings, trustedProxies: ['127.0.0.1'] };
  const rateLimit = { name: 'upgrades', maxCount: 1, windowSeconds: 60 };
  const pushServer = await startPushServer({ ...dependencies, settings }, rateLimit);
  instance = await startHttpServer(() => {}, { host: '127.0.0.1', port: 0 }, pushServer.handleUpgrade);
  await openSocketFrom('203.0.113.1');
  return () => Promise.all([pushServer.stopServer(), instance.stopServer()]);
});

function openSocketFrom(clientIp) {
  return openSocket(instance, { headers: { 'X-Forwarded-For': clientIp } });
}

it("answers 429 past an address's limit", async () => {
  await expect(openSocketFrom('203.0.113.1')).rejects.toThrow('Unexpected server response: 429');
});

it('accepts another address behind the same proxy', async () => {
  const { socket } = await openSocketFrom('203.0.113.2');

  expect(socket.readyState).toBe(WebSocket.OPEN);
});
