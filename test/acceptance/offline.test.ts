import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { DEVICE_POSITION } from '../fakes/fakeServices';
import { buildHomePage } from '../fixtures/home';
import { buildClaim } from '../fixtures/offers';
import { mockRatings } from '../fixtures/ratings';
import { buildNearbyStore, buildStore } from '../fixtures/stores';
import { buildUser } from '../fixtures/users';
import { fillFields, pressControl } from '../interactions';
import { advanceTime } from '../launch';
import {
  createPage,
  createPendingReply,
  disconnectServer,
  getLastQueryParams,
  listRequestBodies,
  mockApi,
} from '../mockApi';
import { navigateTo, relaunchApp, renderApp } from '../renderApp';

const RETRY_MESSAGE = 'Qareeb cannot be reached. Check your connection and try again.';

async function viewHomeOnline(stores = [buildNearbyStore()]) {
  mockApi.onGet('/home').reply(200, buildHomePage(stores));
  const { services } = await renderApp();
  await screen.findByText('Jasmine House');
  return services;
}

async function openCachedStoreOffline() {
  mockApi.onGet('/stores/store-1').reply(200, buildStore());
  mockRatings([]);
  const { services } = await renderApp({ user: buildUser() });
  await navigateTo('StoreDetail', { storeId: 'store-1' });
  await advanceTime();

  disconnectServer();
  await relaunchApp(services);
  await navigateTo('StoreDetail', { storeId: 'store-1' });
}

async function submitRating(text) {
  await pressControl('Rate');
  await pressControl('5 stars', 'radio');
  await fillFields({ 'Your review (optional)': text });
  await pressControl('Post rating');
}

// Writes of the cache are throttled, and a pending one would overwrite the storage of the next test.
afterEach(() => advanceTime(2_000));

describe('acceptance check 10: offline', () => {
  it('shows a cached store under the offline bar after a relaunch', async () => {
    await openCachedStoreOffline();

    expect(screen.getByText('A Levantine kitchen in Neukölln.')).toBeOnTheScreen();
    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });

  it('blocks a rating with the retry message and preserves its text', async () => {
    await openCachedStoreOffline();

    await submitRating('Fresh bread');

    expect(screen.getByRole('alert')).toHaveTextContent(RETRY_MESSAGE);
    expect(screen.getByDisplayValue('Fresh bread')).toBeOnTheScreen();
  });

  it('does not send a blocked rating after reconnecting', async () => {
    await openCachedStoreOffline();
    await submitRating('Fresh bread');

    mockApi.resetHandlers();
    await advanceTime(10_000);

    expect(screen.queryByText('You are offline')).not.toBeOnTheScreen();
    expect(listRequestBodies('post', '/ratings')).toEqual([]);
  });
});

describe('cached Home', () => {
  it('is drawn before any request returns', async () => {
    const services = await viewHomeOnline();
    mockApi.reset();
    mockApi.onAny().reply(createPendingReply);

    await relaunchApp(services);

    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
  });

  it('stays on screen while the stores of a new position load', async () => {
    const services = await viewHomeOnline();
    services.geolocation.getCurrentPosition.mockResolvedValue({ lat: 52.49, lng: 13.44 });
    mockApi.onGet('/home').reply(createPendingReply);

    await relaunchApp(services);
    await advanceTime();

    expect(getLastQueryParams('/home')).toMatchObject({ lat: 52.49, lng: 13.44 });
    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
  });

  it('keeps its position after a drift of 20 m', async () => {
    const services = await viewHomeOnline();
    services.geolocation.getCurrentPosition.mockResolvedValue({
      ...DEVICE_POSITION,
      lat: DEVICE_POSITION.lat + 0.0002,
    });

    await relaunchApp(services);
    await advanceTime();

    expect(getLastQueryParams('/home')).toMatchObject(DEVICE_POSITION);
  });

  it('is shown offline after the device has moved', async () => {
    const services = await viewHomeOnline();
    services.geolocation.getCurrentPosition.mockResolvedValue({ lat: 52.6, lng: 13.2 });
    disconnectServer();

    await relaunchApp(services);
    await advanceTime();

    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
  });

  it('is refreshed on reconnection', async () => {
    const services = await viewHomeOnline();
    disconnectServer();
    await relaunchApp(services);

    mockApi.reset();
    mockApi.onGet('/home').reply(200, buildHomePage([buildNearbyStore({ name: 'Qamar Sweets' })]));
    await advanceTime(10_000);

    expect(screen.getAllByText('Qamar Sweets')).not.toHaveLength(0);
  });
});

describe('the Map tab offline', () => {
  async function openMapOffline(stores) {
    const services = await viewHomeOnline(stores);
    disconnectServer();
    await relaunchApp(services);
    await navigateTo('Tabs', { screen: 'Map' });
  }

  it("pins Home's cached stores", async () => {
    await openMapOffline();

    expect(screen.getByTestId('marker-store')).toHaveAccessibleName('Jasmine House');
  });

  it('clusters the cached stores whose pins would overlap', async () => {
    await openMapOffline([buildNearbyStore(), buildNearbyStore({ id: 'store-2', name: 'Qamar Sweets', lat: 52.487 })]);

    expect(screen.getByTestId(/^marker-/)).toHaveAccessibleName('2 stores');
  });

  it("lists Home's cached stores on the Radar", async () => {
    await openMapOffline();

    await pressControl(/Radar/);

    expect(screen.getByText('Jasmine House')).toBeOnTheScreen();
    expect(screen.getByText('North-east')).toBeOnTheScreen();
  });

  it('says when an area has no cached stores', async () => {
    await openMapOffline();

    await pressControl('25 km', 'radio');

    expect(screen.getByText('The stores here will appear when you are back online.')).toBeOnTheScreen();
  });
});

describe("a member's cached claims", () => {
  async function viewClaimsOnline() {
    mockApi.onGet('/me/claims').reply(200, createPage([buildClaim()]));
    const { services } = await renderApp({ user: buildUser() });
    await navigateTo('MyClaims');
    await advanceTime(2_000);
    return services;
  }

  it('open offline after a relaunch', async () => {
    const services = await viewClaimsOnline();
    disconnectServer();

    await relaunchApp(services);
    await navigateTo('MyClaims');

    expect(screen.getByText(buildClaim().offer.title)).toBeOnTheScreen();
  });

  it('leave the device at sign-out, with the rest of the account', async () => {
    await viewClaimsOnline();
    await navigateTo('Tabs', { screen: 'Account' });

    await pressControl('Sign out');
    await pressControl('Sign out');

    const storedText = JSON.stringify(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
    expect(storedText).not.toContain(buildClaim().code);
    expect(storedText).not.toContain(buildUser().email);
  });
});
