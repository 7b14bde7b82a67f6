import { once } from 'node:events';

import supertest from 'supertest';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { createMemberApi } from '../../../../../test/apiClient.ts';
import { createNewsPost } from '../../../../../test/factories/content.ts';
import { enqueueNewsEvent } from '../../../../../test/factories/notifications.ts';
import { createRating, createRatingTarget } from '../../../../../test/factories/ratings.ts';
import { createUser } from '../../../../../test/factories/users.ts';
import {
  connectDevice,
  openSocket,
  receiveMessage,
  registerPushToken,
  startInstance,
} from '../../../../../test/pushClient.ts';
import { database, dependencies } from '../../../../../test/testServer.ts';
import { issueBearerToken } from '../../../../http/authentication.ts';
import { HEARTBEAT_INTERVAL_MS } from './heartbeat.ts';
import { CLOSE_CODES } from './protocol.ts';
import { AUTHENTICATION_TIMEOUT_MS } from './pushServer.ts';

async function createSecondSession(user) {
  return { api: createMemberApi(await issueBearerToken(database, user.id, new Date())) };
}

async function getCloseCodeForToken(pushToken) {
  const { socket, closeCode } = await openSocket(await startInstance());
  socket.send(pushToken);
  return closeCode;
}

function terminateListenerConnection() {
  return dependencies.pool.query(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query = 'LISTEN push'",
  );
}

afterEach(() => {
  vi.useRealTimers();
});

describe('push delivery', () => {
  it('sends a review that one instance received to the owner who is connected to another', async () => {
    const [firstInstance, secondInstance] = [await startInstance(), await startInstance()];
    const { owner, target } = await createRatingTarget();
    const author = await createUser();
    const { socket } = await connectDevice(secondInstance, owner);
    const message = receiveMessage(socket);

    await supertest(firstInstance.url)
      .post('/ratings')
      .auth(author.token, { type: 'bearer' })
      .send({ ...target, stars: 5, text: 'Delicious' })
      .expect(200);

    expect(await message).toMatchObject({ type: 'notification', notification: { kind: 'review', body: 'Delicious' } });
  });

  it("reaches each of a member's devices, whichever instance runs the job", async () => {
    const { owner, target } = await createRatingTarget();
    const phone = await connectDevice(await startInstance(), owner);
    const tablet = await connectDevice(await startInstance(), await createSecondSession(owner));
    const messages = Promise.all([receiveMessage(phone.socket), receiveMessage(tablet.socket)]);

    await createRating(target);

    expect(await messages).toMatchObject([{ type: 'notification' }, { type: 'notification' }]);
  });

  it.each([
    ["the device's language", 'en', /^Review of/],
    ["the profile's language if the device registered none", undefined, /^تقييم من/],
  ])('uses %s', async (_description, language, expectedTitle) => {
    const { owner, target } = await createRatingTarget();
    await owner.api.patch('/me').send({ language: 'ar' }).expect(200);
    await owner.api.put('/me/push-token').send({ token: 'push-token', language }).expect(204);
    const { socket } = await openSocket(await startInstance());
    socket.send('push-token');
    await receiveMessage(socket);
    const message = receiveMessage(socket);

    await createRating(target);

    expect((await message).notification.title).toMatch(expectedTitle);
  });

  it("does not send one member's notification to another", async () => {
    const instance = await startInstance();
    const { owner, target } = await createRatingTarget();
    const ownerDevice = await connectDevice(instance, owner);
    const otherDevice = await connectDevice(instance, await createUser({ newsNotifications: true }));
    const otherMessage = receiveMessage(otherDevice.socket);

    await Promise.all([receiveMessage(ownerDevice.socket), createRating(target)]);
    await enqueueNewsEvent(await createNewsPost());

    expect((await otherMessage).notification.kind).toBe('article');
  });

  it('makes clients reconnect after the database connection was lost', async () => {
    const { closeCode } = await connectDevice(await startInstance(), await createUser());

    await terminateListenerConnection();

    expect(await closeCode).toBe(CLOSE_CODES.serverError);
  });

  it('resumes after the database connection was lost', async () => {
    const instance = await startInstance();
    const { owner, target } = await createRatingTarget();
    const { closeCode } = await connectDevice(instance, owner);
    await terminateListenerConnection();
    await closeCode;
    const message = receiveMessage((await connectDevice(instance, owner)).socket);

    await createRating(target);

    expect((await message).notification.kind).toBe('review');
  });
});

describe('a push token', () => {
  it('authenticates a socket once it is registered', async () => {
    const { firstMessage } = await connectDevice(await startInstance(), await createUser());

    expect(firstMessage).toEqual({ type: 'connected' });
  });

  it('is rejected if it was never registered', async () => {
    expect(await getCloseCodeForToken('unknown')).toBe(CLOSE_CODES.tokenInvalid);
  });

  it('is rejected after its device has registered another', async () => {
    const member = await createUser();
    const firstToken = await registerPushToken(member);

    await registerPushToken(member);

    expect(await getCloseCodeForToken(firstToken)).toBe(CLOSE_CODES.tokenInvalid);
  });

  it('is rejected after sign-out', async () => {
    const member = await createUser();
    const pushToken = await registerPushToken(member);

    await member.api.post('/auth/logout').expect(204);

    expect(await getCloseCodeForToken(pushToken)).toBe(CLOSE_CODES.tokenInvalid);
  });

  it('stops serving the first member when a second registers it', async () => {
    const { pushToken, closeCode } = await connectDevice(await startInstance(), await createUser());

    await registerPushToken(await createUser(), pushToken);

    expect(await closeCode).toBe(CLOSE_CODES.tokenInvalid);
  });
});

describe('a push socket', () => {
  it.each([
    ['sign-out', member => member.api.post('/auth/logout')],
    ['account deletion', member => member.api.delete('/me').expect(204)],
  ])('closes on %s', async (_description, revokeToken) => {
    const member = await createUser();
    const { closeCode } = await connectDevice(await startInstance(), member);

    await revokeToken(member);

    expect(await closeCode).toBe(CLOSE_CODES.tokenInvalid);
  });

  it('is replaced by the next socket of the same device', async () => {
    const instance = await startInstance();
    const member = await createUser();
    const { closeCode } = await connectDevice(instance, member);

    await connectDevice(instance, member);

    expect(await closeCode).toBe(CLOSE_CODES.connectionReplaced);
  });

  it('closes when no token arrives in time', async () => {
    const instance = await startInstance();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const { closeCode } = await openSocket(instance);

    vi.advanceTimersByTime(AUTHENTICATION_TIMEOUT_MS);

    expect(await closeCode).toBe(CLOSE_CODES.authenticationTimeout);
  });

  it('closes on an oversized message', async () => {
    expect(await getCloseCodeForToken('a'.repeat(20_000))).toBe(1009);
  });

  it('receives a heartbeat after each interval', async () => {
    const instance = await startInstance();
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const { socket } = await connectDevice(instance, await createUser());

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(await receiveMessage(socket)).toEqual({ type: 'heartbeat' });
  });

  it('is terminated when it leaves a ping unanswered', async () => {
    const instance = await startInstance();
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const { socket, closeCode } = await connectDevice(instance, await createUser(), { autoPong: false });
    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);
    await once(socket, 'ping');

    vi.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

    expect(await closeCode).toBe(1006);
  });

  it('closes when its instance shuts down', async () => {
    const instance = await startInstance();
    const { closeCode } = await connectDevice(instance, await createUser());

    await instance.stopInstance();

    expect(await closeCode).toBe(CLOSE_CODES.shutdown);
  });
});
