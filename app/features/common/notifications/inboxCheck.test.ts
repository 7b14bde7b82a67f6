// No component is mounted, as in Android's headless task.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { setAppState } from '../../../../test/appState';
import { createFakePermissions, createFakeServices } from '../../../../test/fakes/fakeServices';
import { buildNotification } from '../../../../test/fixtures/notifications';
import { buildUser } from '../../../../test/fixtures/users';
import { createPage, createProblemReply, disconnectServer, mockApi } from '../../../../test/mockApi';
import { markAsAnnounced } from './announcedTime';
import { registerInboxCheck } from './inboxCheck';

const INBOX_PATH = '/me/notifications';

/** Newest first, a minute apart. */
function buildNotifications(count) {
  return Array.from({ length: count }, (_, index) =>
    buildNotification({
      id: `notification-${index}`,
      title: `Title ${index}`,
      createdAt: new Date(Date.now() - index * 60_000).toISOString(),
    }),
  );
}

function mockInbox(notifications) {
  mockApi.onGet(INBOX_PATH).reply(200, createPage(notifications));
}

/** `announced` is what the inbox held when the app was last open, or `null` if the app has not loaded it. */
async function createDevice({ language = 'en', announced = [], services: overrides } = {}) {
  const services = createFakeServices(overrides);
  await AsyncStorage.setItem('state.currentUser', JSON.stringify(buildUser()));
  await AsyncStorage.setItem('state.preferences', JSON.stringify({ language }));
  await services.tokenStorage.writeToken('test-token');
  if (announced) {
    await markAsAnnounced(announced);
  }
  await setAppState('background');
  registerInboxCheck(services);

  return {
    services,
    runCheck: (signal = new AbortController().signal) =>
      services.backgroundScheduler.registerTask.mock.lastCall[0](signal),
    listPosted: services.systemNotifications.listPosted,
  };
}

async function checkOnce(inbox, deviceOptions) {
  const { runCheck, listPosted } = await createDevice(deviceOptions);
  mockInbox(inbox);
  await runCheck();
  return listPosted();
}

describe('a check posts', () => {
  it('a new review with its stars', async () => {
    expect(await checkOnce([buildNotification({ stars: 4 })])).toMatchObject([
      { title: 'Review of Jasmine House by Samer', body: '★★★★ The best falafel in town.' },
    ]);
  });

  it('three notifications separately, the newest last', async () => {
    const posted = await checkOnce(buildNotifications(3));

    expect(posted.map(({ title }) => title)).toEqual(['Title 2', 'Title 1', 'Title 0']);
  });

  it.each([
    [4, 'en', '4 new notifications'],
    [4, 'ar', '4 إشعارات جديدة'],
    [50, 'en', 'Many new notifications'],
  ])('%i notifications as one summary in the language %s', async (count, language, expectedTitle) => {
    expect(await checkOnce(buildNotifications(count), { language })).toMatchObject([
      { title: expectedTitle, body: 'Title 0\nTitle 1\nTitle 2' },
    ]);
  });

  it('a notification only once', async () => {
    const { runCheck, listPosted } = await createDevice();
    mockInbox([buildNotification()]);

    await runCheck();
    await runCheck();

    expect(listPosted()).toHaveLength(1);
  });

  it('only what is newer than the announced notifications', async () => {
    const inbox = buildNotifications(3);

    expect(await checkOnce(inbox, { announced: [inbox[1]] })).toMatchObject([{ title: 'Title 0' }]);
  });

  it('what an offline check missed', async () => {
    const { runCheck, listPosted } = await createDevice();
    disconnectServer();
    await expect(runCheck()).rejects.toMatchObject({ code: 'network_failure' });
    mockApi.reset();
    mockInbox([buildNotification()]);

    await runCheck();

    expect(listPosted()).toHaveLength(1);
  });
});

describe('a check posts nothing', () => {
  it('that was read on another device', async () => {
    expect(await checkOnce([buildNotification({ isRead: true })])).toEqual([]);
  });

  it("when it is the first to load the session's inbox", async () => {
    expect(await checkOnce([buildNotification()], { announced: null })).toEqual([]);
  });

  it('without the permission', async () => {
    const permissions = createFakePermissions({ status: 'blocked' });

    expect(await checkOnce([buildNotification()], { services: { permissions } })).toEqual([]);
  });

  it('when the app is opened during its request', async () => {
    const { runCheck, listPosted } = await createDevice();
    mockApi.onGet(INBOX_PATH).reply(async () => {
      await setAppState('active');
      return [200, createPage([buildNotification()])];
    });

    await runCheck();

    expect(listPosted()).toEqual([]);
  });

  it('when it was aborted before its request', async () => {
    const { runCheck, listPosted } = await createDevice();
    mockInbox([buildNotification()]);

    await runCheck(AbortSignal.abort());

    expect(listPosted()).toEqual([]);
  });
});

describe("a check's request", () => {
  it("has the stored token and the app's language", async () => {
    await checkOnce([], { language: 'ar' });

    expect(mockApi.history.get).toMatchObject([
      { headers: { Authorization: 'Bearer test-token' }, params: { language: 'ar' } },
    ]);
  });

  it('is not sent while the app is open', async () => {
    const { runCheck } = await createDevice();
    await setAppState('active');

    await runCheck();

    expect(mockApi.history.get).toEqual([]);
  });
});

describe('a check without a session', () => {
  it.each([
    ['the device is signed out', ({ tokenStorage }) => tokenStorage.writeToken(null)],
    ['the token remains from an earlier installation', () => AsyncStorage.clear()],
    ['the token has expired', () => mockApi.onGet(INBOX_PATH).reply(...createProblemReply(401, 'unauthenticated'))],
  ])('stops the schedule when %s', async (_description, endSession) => {
    const { services, runCheck } = await createDevice();
    await endSession(services);

    expect(await runCheck()).toBe('stop');
  });

  it('clears what earlier checks posted', async () => {
    const { runCheck, listPosted } = await createDevice();
    mockInbox([buildNotification()]);
    await runCheck();
    mockApi.onGet(INBOX_PATH).reply(...createProblemReply(401, 'unauthenticated'));

    await runCheck();

    expect(listPosted()).toEqual([]);
  });
});
