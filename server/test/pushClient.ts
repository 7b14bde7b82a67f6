import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { createApp } from '../src/app.ts';
import { connectDatabase } from '../src/database/connection.ts';
import { startServer } from '../src/server.ts';
import { dependencies } from './testServer.ts';

/** Starts a complete instance, with its own pool and job runner, on the test file's database. */
export async function startInstance() {
  const connection = connectDatabase(dependencies.pool.options.connectionString, dependencies.logger);
  const instanceDependencies = { ...dependencies, ...connection };
  const address = { host: '127.0.0.1', port: 0 };
  const server = await startServer(createApp(instanceDependencies), instanceDependencies, address);

  let shutdown;
  const stopInstance = () => (shutdown ??= server.stopServer().then(() => connection.pool.end()));
  onTestFinished(stopInstance);
  return { url: server.url, stopInstance };
}

/** `closeCode` is a promise. */
export async function openSocket(instance, options) {
  const socket = new WebSocket(`${instance.url}/push`, options);
  const closeCode = new Promise(resolve => socket.once('close', resolve));
  await once(socket, 'open');
  return { socket, closeCode };
}

export async function receiveMessage(socket) {
  const [data] = await once(socket, 'message');
  return JSON.parse(data);
}

export async function registerPushToken(user, token = randomUUID()) {
  await user.api.put('/me/push-token').send({ token }).expect(204);
  return token;
}

/** Registers a push token for the user's session, and authenticates a socket with it. */
export async function connectDevice(instance, user, options) {
  const pushToken = await registerPushToken(user);
  const { socket, closeCode } = await openSocket(instance, options);
  socket.send(pushToken);
  return { socket, closeCode, pushToken, firstMessage: await receiveMessage(socket) };
}
