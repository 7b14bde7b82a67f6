import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createFakePermissions, DEVICE_POSITION } from '../fakes/fakeServices';
import { MUNICH } from '../fixtures/cities';
import { buildNotification } from '../fixtures/notifications';
import { buildNearbyStore, buildStore } from '../fixtures/stores';
import { buildUser } from '../fixtures/users';
import { fillFields, pressControl } from '../interactions';
import { advanceTime } from '../launch';
import { createPage, disconnectServer, getLastQueryParams, listRequestBodies, mockApi } from '../mockApi';
import { navigateTo, relaunchApp, renderApp } from '../renderApp';

const PROFILE_CITY = { city: 'Munich', lat: MUNICH.lat, lng: MUNICH.lng };

async function pickCity(cityName, purpose = 'browse') {
  await navigateTo('CityPicker', { purpose });
  await pressControl(cityName);
  await advanceTime();
}

async function relaunchOffline(services) {
  await advanceTime();
  disconnectServer();
  await relaunchApp(services);
}

// Writes of the cache are throttled, and a pending one would overwrite the storage of the next test.
afterEach(() => advanceTime(2_000));

describe('the city', () => {
  it('leaves the device when its member signs out', async () => {
    await renderApp({ user: buildUser(PROFILE_CITY), preferences: { cityId: MUNICH.id } });
    await pickCity('Paris');
    await navigateTo('Tabs', { screen: 'Account' });

    await pressControl('Sign out');
    await pressControl('Sign out');

    const storedText = JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
    expect(storedText).not.toContain(MUNICH.id);
    expect(storedText).not.toContain('pickedCity');
  });

  it('of a visitor is sent with a sign-up', async () => {
    await renderApp({ preferences: { cityId: MUNICH.id } });
    await navigateTo('SignUp');
    await fillFields({ Name: 'Reem', 'E-mail': 'reem@example.com', Password: 'correct horse' });

    await pressControl('Create account');

    expect(listRequestBodies('post', '/auth/signup')).toMatchObject([{ profileCity: PROFILE_CITY }]);
  });

  it('that a member chose offline is saved after a relaunch', async () => {
    disconnectServer();
    const { services } = await renderApp({ user: buildUser(PROFILE_CITY) });
    await pickCity('Paris', 'profile');
    mockApi.reset();
    mockApi.onPatch('/me').reply(({ data }) => [200, buildUser(JSON.parse(data))]);

    await relaunchApp(services);

    expect(listRequestBodies('patch', '/me')).toMatchObject([{ city: 'Paris' }]);
  });

  it('that was picked last without location is the origin after a relaunch', async () => {
    const { services } = await renderApp({ services: { permissions: createFakePermissions({ status: 'blocked' }) } });
    await pickCity('Paris');
    await pickCity('London');

    await relaunchApp(services);

    expect(screen.getByText('Showing results around central London.')).toBeOnTheScreen();
  });

  it("that was browsed is replaced by the device's position at an online launch", async () => {
    const { services } = await renderApp();
    await pickCity('Paris');

    await relaunchApp(services);

    expect(getLastQueryParams('/home')).toMatchObject(DEVICE_POSITION);
  });
});

describe('an offline launch', () => {
  function mockStoresWhere(isMatch) {
    mockApi.onGet('/home').reply(({ params }) => [200, createPage(isMatch(params) ? [buildNearbyStore()] : [])]);
  }

  async function relaunchWithUnopenedFavorite() {
    mockApi.onGet('/me/favorites').reply(200, createPage([buildNearbyStore()]));
    mockApi.onGet('/stores/store-1').reply(200, buildStore());
    const { services } = await renderApp({ user: buildUser() });
    await relaunchOffline(services);
  }

  it('shows the feed of the city that was viewed last', async () => {
    mockStoresWhere(({ lat }) => lat !== DEVICE_POSITION.lat);
    const { services } = await renderApp();
    await pickCity('Paris');

    await relaunchOffline(services);

    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
  });

  it('shows the feed of a widened radius', async () => {
    mockStoresWhere(({ radius }) => radius === 10);
    const { services } = await renderApp();
    await advanceTime();
    await pressControl(/10 km/);

    await relaunchOffline(services);

    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
  });

  it('opens an inbox that was never viewed', async () => {
    mockApi.onGet('/me/notifications').reply(200, createPage([buildNotification()]));
    const { services } = await renderApp({ user: buildUser() });
    await relaunchOffline(services);

    await navigateTo('Inbox');

    expect(screen.getByText(buildNotification().title)).toBeOnTheScreen();
  });

  it('opens a favourite that was never viewed', async () => {
    await relaunchWithUnopenedFavorite();

    await navigateTo('StoreDetail', { storeId: 'store-1' });

    expect(screen.getByText(buildStore().description)).toBeOnTheScreen();
  });

  it('does not list that favourite as recently viewed', async () => {
    await relaunchWithUnopenedFavorite();

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
    expect(screen.queryByText('Jasmine House')).not.toBeOnTheScreen();
  });
});
