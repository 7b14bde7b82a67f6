import { act, screen } from '@testing-library/react-native';

import { setAppState } from '../../../../test/appState';
import { buildNotification } from '../../../../test/fixtures/notifications';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { createPage, createProblemReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { getCurrentRouteName, navigateTo, renderApp } from '../../../../test/renderApp';
import { navigationRef } from '../../../navigation/navigationRef';
import { registerInboxCheck } from './inboxCheck';

const notification = buildNotification();

function mockInbox(notifications) {
  mockApi.onGet('/me/notifications').reply(200, createPage(notifications));
}

async function launchMemberApp({ inbox = [] } = {}) {
  mockInbox(inbox);
  mockApi.onPut('/me/push-token').reply(204);
  const { services } = await renderApp({ user: buildUser() });
  await advanceTime();
  registerInboxCheck(services);
  return services;
}

/** Leaves the app, runs a check that finds `inbox`, and returns to the app. */
async function checkInBackground({ backgroundScheduler }, inbox) {
  await setAppState('background');
  mockInbox(inbox);
  await backgroundScheduler.registerTask.mock.lastCall[0](new AbortController().signal);
  await setAppState('active');
}

async function postAndTap(inbox) {
  const services = await launchMemberApp();
  await checkInBackground(services, inbox);
  const [{ payload }] = services.systemNotifications.listPosted();
  act(() => services.systemNotifications.emitTap(payload));
  await advanceTime();
}

async function rejectToken() {
  mockApi.onGet('/me/favorites').reply(...createProblemReply(401, 'unauthenticated'));
  await navigateTo('Favorites');
  await advanceTime();
}

describe('the check', () => {
  it('is scheduled for a member', async () => {
    const { backgroundScheduler } = await launchMemberApp();

    expect(backgroundScheduler.startSchedule).toHaveBeenCalled();
  });

  it('is not scheduled for a visitor', async () => {
    const { services } = await renderApp();

    expect(services.backgroundScheduler.startSchedule).not.toHaveBeenCalled();
  });

  it('does not post what the inbox held while the app was open', async () => {
    const services = await launchMemberApp({ inbox: [notification] });

    await checkInBackground(services, [notification]);

    expect(services.systemNotifications.listPosted()).toEqual([]);
  });

  it('does not post what a banner showed', async () => {
    const services = await launchMemberApp();
    await act(async () => services.push.emitMessage({ type: 'notification', notification }));

    await checkInBackground(services, [notification]);

    expect(services.systemNotifications.listPosted()).toEqual([]);
  });

  it('posts what the app reloaded in the background', async () => {
    const services = await launchMemberApp();
    await setAppState('background');
    mockInbox([notification]);
    await act(async () => services.push.emitMessage({ type: 'connected' }));
    await advanceTime();

    await checkInBackground(services, [notification]);

    expect(services.systemNotifications.listPosted()).toHaveLength(1);
  });
});

describe('a tap', () => {
  it('opens the subject', async () => {
    await postAndTap([notification]);

    expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'StoreDetail', params: { storeId: 'store-1' } });
  });

  it('marks the notification as read', async () => {
    await postAndTap([notification]);

    expect(listRequestBodies('post', '/me/notifications/notification-1/read')).toHaveLength(1);
  });

  it('says that a deleted subject is gone', async () => {
    mockApi.onGet('/stores/store-1').reply(...createProblemReply(404, 'not_found'));
    mockApi.onPost('/me/notifications/notification-1/read').reply(...createProblemReply(404, 'not_found'));

    await postAndTap([notification]);
    await advanceTime();

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });

  it.each([
    ['an unknown kind without a subject', [buildNotification({ kind: 'future_kind', storeId: null })]],
    ['a summary', ['1', '2', '3', '4'].map(id => buildNotification({ id }))],
  ])('opens the inbox for %s', async (_description, inbox) => {
    await postAndTap(inbox);

    expect(getCurrentRouteName()).toBe('Inbox');
  });
});

describe('the end of a session', () => {
  it('stops the check', async () => {
    const { backgroundScheduler } = await launchMemberApp();

    await rejectToken();

    expect(backgroundScheduler.stopSchedule).toHaveBeenCalled();
  });

  it('clears what a check posts while it is being stopped', async () => {
    const { backgroundScheduler, systemNotifications } = await launchMemberApp();
    backgroundScheduler.stopSchedule.mockImplementation(async () => {
      await new Promise(resolve => setTimeout(resolve, 100));
      await systemNotifications.postNotification({ id: 'late' });
    });

    await rejectToken();
    await advanceTime(100);

    expect(systemNotifications.listPosted()).toEqual([]);
  });
});

it('clears the system notifications when the inbox opens', async () => {
  const services = await launchMemberApp();
  await checkInBackground(services, [notification]);

  await navigateTo('Inbox');

  expect(services.systemNotifications.listPosted()).toEqual([]);
});

it("renames Android's channel when the language changes", async () => {
  const { services } = await renderApp();
  await navigateTo('SignIn');

  await pressControl('العربية');

  expect(services.systemNotifications.saveChannel).toHaveBeenLastCalledWith('العروض والأخبار والنشاط');
});

describe('a launch in the background', () => {
  it('sends no request', async () => {
    await setAppState('background');

    await launchMemberApp();

    expect(mockApi.history).toHaveLength(0);
  });

  it('shows Home when the app comes to the foreground', async () => {
    await setAppState('background');
    await launchMemberApp();

    await setAppState('active');
    await advanceTime();

    expect(getCurrentRouteName()).toBe('Home');
  });
});
