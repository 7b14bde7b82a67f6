import NetInfo from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native';

import { createFakePermissions } from '../fakes/fakeServices';
import { MUNICH } from '../fixtures/cities';
import { advanceTime } from '../launch';
import { disconnectServer } from '../mockApi';
import { navigateTo, relaunchApp, renderApp } from '../renderApp';

/** Android goes on reporting a denied permission as 'requestable', so only `locationAsked` prevents a second prompt. */
function createDenyingPermissions() {
  return createFakePermissions({ status: 'requestable' });
}

async function denyLocationAndPickMunich() {
  await renderApp({ preferences: { locationAsked: false }, services: { permissions: createDenyingPermissions() } });
  await advanceTime();
  fireEvent.changeText(screen.getByPlaceholderText('Search for a city or country'), 'München');
  fireEvent.press(screen.getByText('Munich'));
  await advanceTime();
}

describe('acceptance check 2: location denied', () => {
  it('shows no prompt after a relaunch', async () => {
    await denyLocationAndPickMunich();
    const permissions = createDenyingPermissions();

    await relaunchApp({ permissions });

    expect(permissions.requestPermission).not.toHaveBeenCalled();
  });

  it('centres the map on the profile city, with the enable banner', async () => {
    await denyLocationAndPickMunich();
    await relaunchApp({ permissions: createDenyingPermissions() });

    await navigateTo('Tabs', { screen: 'Map' });

    expect(screen.getByTestId('map').props.region).toMatchObject({ lat: MUNICH.lat, lng: MUNICH.lng });
    expect(screen.getByText('Turn on location to see what is nearest')).toBeOnTheScreen();
  });

  it('prompts once if the connection is lost before the answer', async () => {
    const permissions = createDenyingPermissions();
    permissions.requestPermission.mockReturnValue(new Promise(() => {}));
    await renderApp({ preferences: { locationAsked: false }, services: { permissions } });

    disconnectServer();
    NetInfo.addEventListener.mock.calls.forEach(([handleNetworkChange]) => handleNetworkChange());
    await screen.findByText('You are offline');

    expect(permissions.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('prompts again if the app was terminated before the answer', async () => {
    const unansweredPermissions = { ...createDenyingPermissions(), requestPermission: () => new Promise(() => {}) };
    await renderApp({ preferences: { locationAsked: false }, services: { permissions: unansweredPermissions } });
    const permissions = createDenyingPermissions();

    await relaunchApp({ permissions });

    expect(permissions.requestPermission).toHaveBeenCalledWith('location');
  });
});
