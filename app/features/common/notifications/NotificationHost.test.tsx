import { act, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { createFakePush } from '../../../../test/fakes/fakePush';
import { buildNotification } from '../../../../test/fixtures/notifications';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { advanceTime } from '../../../../test/launch';
import { listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { useApiQuery } from '../../../services/api/queries';
import { LanguageChip } from '../session/LanguageChip';
import { useSignOut } from '../session/useSignOut';
import { BellButton } from './BellButton';
import { NotificationHost } from './NotificationHost';

const notification = buildNotification();

function HostScreen() {
  return (
    <>
      <BellButton />
      <LanguageChip />
      <Button title="Sign out" onPress={useSignOut()} />
      <NotificationHost />
    </>
  );
}

async function renderHost(pushOptions) {
  const push = createFakePush(pushOptions);
  const { onNavigate } = await renderScreen(HostScreen, { user: buildUser(), services: { push } });
  return { push, onNavigate };
}

async function emitMessage(push, message = { type: 'notification', notification }) {
  await act(async () => push.emitMessage(message));
  await advanceTime();
}

beforeEach(() => {
  mockApi.onPut('/me/push-token').reply(204);
  mockApi.onGet('/me/notifications/unread-count').reply(200, { unreadCount: 0 });
});

describe('push registration', () => {
  it("sends a member's token without a permission prompt", async () => {
    const { push } = await renderHost();

    expect(listRequestBodies('put', '/me/push-token')).toEqual([{ token: 'push-token', language: 'en' }]);
    expect(push.requestPermission).not.toHaveBeenCalled();
  });

  it('is repeated when the language changes', async () => {
    await renderHost();

    await pressControl('العربية');

    expect(listRequestBodies('put', '/me/push-token').at(-1)).toMatchObject({ language: 'ar' });
  });

  it('does not happen for a visitor', async () => {
    await renderScreen(HostScreen);

    expect(listRequestBodies('put', '/me/push-token')).toEqual([]);
  });

  it('is retried until the server is reachable', async () => {
    mockApi.onPut('/me/push-token').networkError();
    const { push } = await renderHost();
    mockApi.onPut('/me/push-token').reply(204);

    await advanceTime(16_000);

    expect(push.countListeners()).toBe(1);
  });

  it('ends with sign-out', async () => {
    const { push } = await renderHost();

    await pressControl('Sign out');

    expect(push.countListeners()).toBe(0);
    expect(push.deleteToken).toHaveBeenCalled();
  });
});

describe('the unread badge', () => {
  it.each([{ type: 'notification', notification }, { type: 'connected' }])('reloads after $type', async message => {
    const { push } = await renderHost();
    mockApi.onGet('/me/notifications/unread-count').reply(200, { unreadCount: 1 });

    await emitMessage(push, message);

    expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
  });
});

describe('the banner', () => {
  it('opens the subject of its notification', async () => {
    const { push, onNavigate } = await renderHost();
    await emitMessage(push);

    await pressControl(/Jasmine House/);

    expect(onNavigate).toHaveBeenCalledWith('StoreDetail', { storeId: 'store-1', tab: 'reviews' });
  });

  it.each([
    ['its close button', () => pressControl('Close')],
    ['8 seconds', () => advanceTime(8000)],
    ['sign-out', () => pressControl('Sign out')],
  ])('is gone after %s', async (_description, dismissBanner) => {
    const { push } = await renderHost();
    await emitMessage(push);
    const title = screen.getByText(notification.title);

    await dismissBanner();

    expect(title).not.toBeOnTheScreen();
  });

  it('does not appear while the permission is refused', async () => {
    const { push } = await renderHost({ isRefused: true });

    await emitMessage(push);

    expect(screen.queryByText(notification.title)).not.toBeOnTheScreen();
  });
});

describe('the open screen', () => {
  function StoreQueryScreen() {
    useApiQuery('/stores/{id}', { path: { id: 'store-1' } });
    return <NotificationHost />;
  }

  it('reloads when a notification arrives', async () => {
    const push = createFakePush();
    await renderScreen(StoreQueryScreen, { user: buildUser(), services: { push } });
    mockApi.resetHistory();

    await emitMessage(push);

    expect(mockApi.history.get.map(request => request.url)).toContain('/stores/store-1');
  });
});
