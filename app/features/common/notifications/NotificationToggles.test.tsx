import { screen } from '@testing-library/react-native';

import { setAppState } from '../../../../test/appState';
import { createFakePush } from '../../../../test/fakes/fakePush';
import { createFakePermissions } from '../../../../test/fakes/fakeServices';
import { buildUser } from '../../../../test/fixtures/users';
import { pressControl } from '../../../../test/interactions';
import { createPendingReply, listRequestBodies, mockApi } from '../../../../test/mockApi';
import { renderScreen } from '../../../../test/renderScreen';
import { NotificationToggles } from './NotificationToggles';

const SETTINGS_PATH = '/me/notification-settings';
const NEWS_LABEL = 'News and videos';
const ACTIVITY_LABEL = 'Reviews, replies and promotions';

async function renderSettings(pushOptions, permissions = createFakePermissions()) {
  mockApi.onGet(SETTINGS_PATH).reply(200, { offers: false, news: false, activity: true });
  mockApi.onPatch(SETTINGS_PATH).reply(createPendingReply);
  const push = createFakePush(pushOptions);
  const { services } = await renderScreen(NotificationToggles, { user: buildUser(), services: { push, permissions } });
  return services;
}

describe('NotificationToggles', () => {
  it('requests no permission until a toggle is switched on', async () => {
    const { push } = await renderSettings();

    await pressControl(ACTIVITY_LABEL, 'switch');

    expect(push.requestPermission).not.toHaveBeenCalled();
  });

  it('offers to request a permission that is unanswered', async () => {
    const { push } = await renderSettings({}, createFakePermissions({ status: 'requestable' }));

    await pressControl('Turn on');

    expect(push.requestPermission).toHaveBeenCalled();
  });

  it('does not offer the request again after Android reports a refusal as requestable', async () => {
    await renderSettings({ isRefused: true }, createFakePermissions({ status: 'requestable' }));

    expect(screen.queryByText('Turn on')).not.toBeOnTheScreen();
  });

  it('saves only the toggle that changed', async () => {
    await renderSettings();

    await pressControl(NEWS_LABEL, 'switch');

    expect(listRequestBodies('patch', SETTINGS_PATH)).toEqual([{ news: true }]);
  });

  it('shows a change before the server has answered', async () => {
    await renderSettings();

    await pressControl(NEWS_LABEL, 'switch');

    expect(screen.getByRole('switch', { name: NEWS_LABEL })).toBeChecked();
  });

  it('reverts a toggle and shows the error when saving fails', async () => {
    await renderSettings();
    mockApi.onPatch(SETTINGS_PATH).networkError();

    await pressControl(NEWS_LABEL, 'switch');

    expect(screen.getByRole('switch', { name: NEWS_LABEL })).not.toBeChecked();
    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });

  it('leaves every toggle off when the prompt is refused', async () => {
    await renderSettings({ grantsPermission: false });

    await pressControl(NEWS_LABEL, 'switch');

    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(3);
    expect(listRequestBodies('patch', SETTINGS_PATH)).toEqual([]);
  });

  it('offers the system settings after a refusal', async () => {
    const { permissions } = await renderSettings({ isRefused: true });

    await pressControl('Open settings');

    expect(permissions.openSettings).toHaveBeenCalled();
  });

  it('says what still reaches the inbox after a refusal', async () => {
    await renderSettings({ isRefused: true });

    expect(screen.getByText(/still appear under the bell/)).toHaveTextContent(/^Reviews, replies and promotions/);
  });

  it('turns off what still reaches the inbox after a refusal', async () => {
    await renderSettings({ isRefused: true });

    await pressControl('Turn off');

    expect(listRequestBodies('patch', SETTINGS_PATH)).toEqual([{ activity: false }]);
  });

  it('restores the toggles once the permission is granted in the system settings', async () => {
    const { push } = await renderSettings({ isRefused: true });

    push.isPermissionRefused.mockResolvedValue(false);
    await setAppState('active');

    expect(screen.getByRole('switch', { name: ACTIVITY_LABEL })).toBeChecked();
  });

  it('offers a retry when loading fails', async () => {
    mockApi.onGet(SETTINGS_PATH).networkError();

    await renderScreen(NotificationToggles, { user: buildUser() });

    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});
